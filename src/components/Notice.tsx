import {useTheme} from '@rneui/themed';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {layout} from '../styles/layout';
import {radius, spacing} from '../styles/tokens';
import {Text} from './Text';
import {TextButton} from './TextButton';
import type {PressHandler} from './Touchable';

interface Props {
    /** Without a message nothing is drawn. */
    message: string | undefined;
    tone?: 'info' | 'success' | 'warning' | 'danger';
    action?: {label: string; onPress: PressHandler};
}

export function Notice({message, tone = 'info', action}: Props) {
    const {colors} = useTheme().theme;
    useAnnouncement(tone === 'danger' ? message : undefined);
    if (message === undefined) {
        return null;
    }
    const {Icon, color, backgroundColor} = {
        info: {Icon: Info, color: colors.infoText, backgroundColor: colors.infoSurface},
        success: {Icon: CircleCheck, color: colors.primaryText, backgroundColor: colors.primarySurface},
        warning: {Icon: TriangleAlert, color: colors.warningText, backgroundColor: colors.warningSurface},
        danger: {Icon: TriangleAlert, color: colors.dangerText, backgroundColor: colors.dangerSurface},
    }[tone];

    return (
        <View style={[layout.tightRow, styles.notice, {backgroundColor}]}>
            <Icon size={18} color={color} />
            <Text role="alert" variant="caption" style={[styles.message, {color}]}>
                {message}
            </Text>
            {action && <TextButton {...action} color={color} />}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        rowGap: 0,
        paddingHorizontal: spacing.md,
        borderRadius: radius.compactControl,
    },
    message: {flexGrow: 1, flexBasis: '60%', paddingVertical: spacing.sm},
});
