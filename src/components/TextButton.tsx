import {useTheme} from '@rneui/themed';
import {StyleSheet} from 'react-native';
import {layout} from '../styles/layout';
import {sizes, spacing} from '../styles/tokens';
import {Text} from './Text';
import {type PressHandler, Touchable} from './Touchable';

interface Props {
    label: string;
    onPress: PressHandler;
    accessibilityLabel?: string;
    isDestructive?: boolean;
    /** For a button on a surface that does not follow the theme. */
    color?: string;
}

export function TextButton({label, onPress, accessibilityLabel = label, isDestructive = false, color}: Props) {
    const {colors} = useTheme().theme;
    const themeColor = isDestructive ? colors.danger : colors.primaryText;

    return (
        <Touchable aria-label={accessibilityLabel} onPress={onPress} style={[layout.centered, styles.button]}>
            <Text variant="subheading" isCentered style={{color: color ?? themeColor}}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: spacing.sm},
});
