import {makeStyles} from '@rneui/themed';
import {View, type ViewProps} from 'react-native';
import {radius, sizes, spacing} from '../styles/tokens';

export function Card({style, ...viewProps}: ViewProps) {
    const styles = useStyles();
    return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = makeStyles(({colors}) => ({
    card: {
        gap: spacing.md,
        padding: spacing.md,
        borderRadius: radius.card,
        borderWidth: sizes.border,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
}));
