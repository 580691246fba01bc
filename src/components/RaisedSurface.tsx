import {type Colors, type Theme, useTheme} from '@rneui/themed';
import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {brandColors, radius, sizes} from '../styles/tokens';
import {type PressHandler, Touchable} from './Touchable';

function getVariantColors({colors, mode}: Theme & {colors: Colors}) {
    return {
        primary: {face: brandColors.primary, edge: brandColors.primaryShadow, content: brandColors.white},
        secondary: {face: colors.surface, edge: colors.border, content: colors.text},
        selected: {face: colors.primarySurface, edge: colors.primaryText, content: colors.primaryText},
        accent: {face: brandColors.accent, edge: brandColors.accentShadow, content: brandColors.ink},
        crate: {face: brandColors.crate, edge: brandColors.crateShadow, content: brandColors.white},
        danger: {face: brandColors.alert, edge: brandColors.alertShadow, content: brandColors.white},
        apple:
            mode === 'dark'
                ? {face: brandColors.white, edge: colors.textSecondary, content: brandColors.apple}
                : {face: brandColors.apple, edge: brandColors.appleShadow, content: brandColors.white},
        facebook: {face: brandColors.facebook, edge: brandColors.facebookShadow, content: brandColors.white},
        disabled: {face: colors.disabledSurface, edge: colors.disabledSurface, content: colors.textSecondary},
    };
}

export type SurfaceVariant = Exclude<keyof ReturnType<typeof getVariantColors>, 'disabled'>;

interface Props {
    label: string;
    variant: SurfaceVariant;
    onPress: PressHandler;
    isDisabled?: boolean;
    cornerRadius?: number;
    style?: StyleProp<ViewStyle>;
    faceStyle?: StyleProp<ViewStyle>;
    children: (contentColor: string) => ReactNode;
}

/** A pressable face on a lower edge that collapses while pressed. */
export function RaisedSurface(props: Props) {
    const {label, variant, onPress, isDisabled = false, cornerRadius = radius.control, style, faceStyle} = props;
    const {face, edge, content} = getVariantColors(useTheme().theme)[isDisabled ? 'disabled' : variant];
    const borderColor = variant === 'secondary' || variant === 'selected' ? edge : face;

    return (
        <Touchable
            aria-label={label}
            onPress={onPress}
            disabled={isDisabled}
            style={[styles.container, style]}
            pressedStyle={styles.pressedContainer}>
            <View style={[styles.edge, {backgroundColor: edge, borderRadius: cornerRadius}]} />
            <View style={[styles.face, {backgroundColor: face, borderColor, borderRadius: cornerRadius}, faceStyle]}>
                {props.children(content)}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    container: {paddingBottom: sizes.buttonEdge},
    pressedContainer: {paddingBottom: 0, paddingTop: sizes.buttonEdge},
    edge: {position: 'absolute', top: sizes.buttonEdge, right: 0, bottom: 0, left: 0},
    face: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderWidth: sizes.border},
});
