import {StyleSheet} from 'react-native';
import {layout} from '../styles/layout';
import {radius, spacing} from '../styles/tokens';
import {Artwork} from './Artwork';
import {Tag} from './Tag';
import {Text} from './Text';
import {type PressHandler, Touchable} from './Touchable';
import {useSelectionStyles} from './useSelectionStyles';

interface Props {
    label: string;
    imageName: string;
    onPress: PressHandler;
    role: 'radio' | 'checkbox' | 'tab' | 'button';
    isSelected?: boolean;
    /** Draws a selection as "left out" rather than "chosen". */
    isExclusion?: boolean;
}

export function OptionTile({label, imageName, onPress, role, isSelected, isExclusion = false}: Props) {
    const selectionStyles = useSelectionStyles();
    const selectedStyle = isExclusion ? selectionStyles.excluded : selectionStyles.selected;
    const selectionProps = role === 'tab' ? {'aria-selected': isSelected} : {'aria-checked': isSelected};

    return (
        <Touchable
            role={role}
            aria-label={label}
            {...selectionProps}
            onPress={onPress}
            style={[layout.centered, styles.tile, isSelected ? selectedStyle : selectionStyles.unselected]}>
            <Artwork name={imageName} size={30} />
            <Text variant="smallLabel" isCentered numberOfLines={1} adjustsFontSizeToFit>
                {label}
            </Text>
            {isExclusion && isSelected && <Tag label="Avoid" color="alert" style={styles.tag} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: {flex: 1, gap: 2, paddingVertical: spacing.sm, borderRadius: radius.control},
    tag: {position: 'absolute', top: -spacing.sm, right: -spacing.xs},
});
