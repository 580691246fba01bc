import {StyleSheet} from 'react-native';
import {layout} from '../styles/layout';
import {radius, sizes, spacing} from '../styles/tokens';
import {Artwork} from './Artwork';
import {Text} from './Text';
import {type PressHandler, Touchable} from './Touchable';
import {useSelectionStyles} from './useSelectionStyles';

interface Props {
    label: string;
    onPress: PressHandler;
    accessibilityLabel?: string;
    role?: 'radio' | 'checkbox' | 'button';
    isSelected?: boolean;
    imageName?: string;
}

export function Chip({label, onPress, accessibilityLabel = label, role = 'radio', isSelected, imageName}: Props) {
    const selectionStyles = useSelectionStyles();

    return (
        <Touchable
            role={role}
            aria-label={accessibilityLabel}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.chip, isSelected ? selectionStyles.selected : selectionStyles.unselected]}>
            {imageName !== undefined && <Artwork name={imageName} size={sizes.icon} />}
            <Text variant="label" numberOfLines={1} style={[layout.shrink, isSelected && selectionStyles.selectedText]}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        flexShrink: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        minHeight: sizes.touchTarget,
        minWidth: sizes.touchTarget,
        paddingHorizontal: spacing.md,
        borderRadius: radius.round,
    },
});
