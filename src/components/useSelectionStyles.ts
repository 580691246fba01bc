import {makeStyles} from '@rneui/themed';
import {sizes} from '../styles/tokens';

/** The outline and fill that every selectable control shares. */
export const useSelectionStyles = makeStyles(({colors}) => ({
    unselected: {borderWidth: sizes.border, borderColor: colors.border, backgroundColor: colors.surface},
    selected: {borderWidth: sizes.border, borderColor: colors.primaryText, backgroundColor: colors.primarySurface},
    excluded: {borderWidth: sizes.border, borderColor: colors.danger, backgroundColor: colors.dangerSurface},
    selectedText: {color: colors.primaryText},
}));
