import {makeStyles, useTheme} from '@rneui/themed';
import {type ReactNode, type Ref, useState} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';
import {fonts, maxFontScales, radius, sizes, spacing, typography} from '../styles/tokens';
import {FieldError} from './FieldError';

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
    label: string;
    errorMessage?: string;
    leading?: ReactNode;
    trailing?: ReactNode;
    ref?: Ref<TextInput>;
}

export function TextField({label, errorMessage, leading, trailing, style, ...inputProps}: TextFieldProps) {
    const {colors} = useTheme().theme;
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);

    return (
        <View style={styles.field}>
            <View
                style={[
                    styles.box,
                    inputProps.multiline && styles.multilineBox,
                    isFocused && styles.focusedBox,
                    errorMessage !== undefined && styles.invalidBox,
                ]}>
                {leading}
                <TextInput
                    aria-label={label}
                    placeholderTextColor={colors.textSecondary}
                    maxFontSizeMultiplier={maxFontScales[fonts.regular]}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    style={[styles.input, inputProps.multiline ? styles.multilineInput : styles.lineInput, style]}
                    {...inputProps}
                />
                {trailing}
            </View>
            <FieldError message={errorMessage} />
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    field: {gap: spacing.xs},
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: radius.control,
        borderWidth: sizes.border,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    multilineBox: {flexDirection: 'column', alignItems: 'stretch'},
    focusedBox: {borderColor: colors.primaryText},
    invalidBox: {borderColor: colors.danger},
    input: {
        padding: spacing.md,
        fontFamily: fonts.regular,
        fontSize: typography.body.fontSize,
        color: colors.text,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    lineInput: {flex: 1, minWidth: 0, minHeight: sizes.touchTarget},
    multilineInput: {minHeight: 68, textAlignVertical: 'top'},
}));
