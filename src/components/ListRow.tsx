import {useTheme} from '@rneui/themed';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowScreen} from '../hooks/useScreenSize';
import {layout} from '../styles/layout';
import {RowContent, type RowContentProps} from './RowContent';
import {Text} from './Text';
import {type PressHandler, Touchable} from './Touchable';

interface Props extends Omit<RowContentProps, 'children'> {
    value?: string;
    /** Set for a row that shows and hides content below it. */
    isExpanded?: boolean;
    onPress: PressHandler;
}

/** A row that leads to another screen or starts an action. */
export function ListRow({value, isExpanded, onPress, ...contentProps}: Props) {
    const {colors} = useTheme().theme;
    const isNarrowScreen = useIsNarrowScreen();
    const Chevron = isExpanded ? ChevronDown : ChevronRight;

    return (
        <Touchable aria-expanded={isExpanded} onPress={onPress}>
            <RowContent subtitle={isNarrowScreen ? value : undefined} {...contentProps}>
                <View style={[layout.tightRow, styles.trailing]}>
                    {!isNarrowScreen && value !== undefined && (
                        <Text variant="caption" tone="secondary" numberOfLines={2} style={styles.value}>
                            {value}
                        </Text>
                    )}
                    {!contentProps.isDestructive && <Chevron size={20} color={colors.textSecondary} />}
                </View>
            </RowContent>
        </Touchable>
    );
}

const styles = StyleSheet.create({trailing: {maxWidth: '40%'}, value: {flexShrink: 1, textAlign: 'right'}});
