import {makeStyles} from '@rneui/themed';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useIsScreenVisible} from '../hooks/useScreen';
import {layout} from '../styles/layout';
import {brandColors, radius, spacing} from '../styles/tokens';
import type {IconComponent} from './IconComponent';
import {Text} from './Text';

interface Props {
    message: string;
    icon?: IconComponent;
    children?: ReactNode;
}

/** A dark strip for news about the app as a whole. */
export function Banner({message, icon: Icon, children}: Props) {
    const styles = useStyles();
    useAnnouncement(useIsScreenVisible() ? message : undefined);

    return (
        <View style={[layout.tightRow, styles.banner]}>
            {Icon && <Icon size={18} color={brandColors.white} />}
            <Text role="status" variant="label" tone="white" style={styles.message}>
                {message}
            </Text>
            {children}
        </View>
    );
}

const useStyles = makeStyles(({colors, mode}) => ({
    banner: {
        marginHorizontal: spacing.lg,
        marginVertical: spacing.xs,
        paddingHorizontal: spacing.md,
        borderRadius: radius.compactControl,
        backgroundColor: mode === 'dark' ? colors.border : brandColors.ink,
    },
    message: {flex: 1, paddingVertical: spacing.sm},
}));
