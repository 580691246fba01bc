import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/tokens';
import {OptionTile} from './OptionTile';

export interface PictureOption<Value> {
    value: Value;
    label: string;
    imageName: string;
}

interface Props<Value> {
    options: readonly PictureOption<Value>[];
    value: Value | null;
    onSelect: (value: Value) => void;
    role?: 'radio' | 'tab';
}

export function OptionTileRow<Value extends string>({options, value, onSelect, role = 'radio'}: Props<Value>) {
    return (
        <View role={role === 'tab' ? 'tablist' : 'radiogroup'} style={styles.row}>
            {options.map(option => (
                <OptionTile
                    key={option.value}
                    role={role}
                    label={option.label}
                    imageName={option.imageName}
                    isSelected={option.value === value}
                    onPress={() => onSelect(option.value)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({row: {flexDirection: 'row', gap: spacing.xs}});
