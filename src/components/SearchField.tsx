import {useTheme} from '@rneui/themed';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../styles/tokens';
import {PlainIconButton} from './PlainIconButton';
import {TextField} from './TextField';

interface Props {
    label: string;
    query: string;
    onChange: (query: string) => void;
}

export function SearchField({label, query, onChange}: Props) {
    const color = useTheme().theme.colors.textSecondary;

    return (
        <TextField
            label={label}
            placeholder={label}
            value={query}
            onChangeText={onChange}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            leading={
                <View style={styles.icon}>
                    <Search size={sizes.icon} color={color} />
                </View>
            }
            trailing={
                query !== '' && (
                    <PlainIconButton label="Clear search" icon={X} color={color} onPress={() => onChange('')} />
                )
            }
        />
    );
}

const styles = StyleSheet.create({icon: {paddingLeft: spacing.md}});
