import {useTheme} from '@rneui/themed';
import {Text as NativeText, type TextProps, StyleSheet} from 'react-native';
import {brandColors, maxFontScales, typography} from '../styles/tokens';

interface Props extends TextProps {
    variant?: keyof typeof typography;
    tone?: 'default' | 'secondary' | 'danger' | 'white' | 'ink';
    isCentered?: boolean;
}

export function Text({variant = 'body', tone = 'default', isCentered = false, style, ...textProps}: Props) {
    const {colors} = useTheme().theme;
    const color = {
        default: colors.text,
        secondary: colors.textSecondary,
        danger: colors.danger,
        white: brandColors.white,
        ink: brandColors.ink,
    }[tone];
    const font = typography[variant];

    return (
        <NativeText
            maxFontSizeMultiplier={maxFontScales[font.fontFamily]}
            style={[font, {color}, isCentered && styles.centered, style]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({centered: {textAlign: 'center'}});
