import Share from 'lucide-react-native/icons/share';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {BadgeMedal} from '../../components/badges/BadgeMedal';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CodeText} from '../../components/CodeText';
import {Intro} from '../../components/Intro';
import {Notice} from '../../components/Notice';
import {ScrollScreen} from '../../components/Screen';
import {useToastedAction} from '../../hooks/useAction';
import {useAppState, useCatalog, useServices} from '../../hooks/useApp';
import {useIsShortScreen} from '../../hooks/useScreenSize';
import type {RouteProps} from '../../navigation/routeProps';
import {brandColors, radius, spacing} from '../../styles/tokens';
import {ItemUnavailable} from '../Errors/ItemUnavailable';

export function ShareBadge({badgeId}: RouteProps['Badges/Share']) {
    const {shareSheet} = useServices().device;
    const runWithToast = useToastedAction();
    const isShortScreen = useIsShortScreen();
    const hasSharedChild = useAppState(state => state.children.some(child => child.role !== 'familyOwner'));
    const badge = useCatalog().customBadges.find(({id}) => id === badgeId);
    if (!badge?.shareCode || !badge.shareUrl) {
        return <ItemUnavailable />;
    }
    const shareText = `Add our “${badge.name}” badge in Nibblecrate with the code ${badge.shareCode}, or open ${badge.shareUrl}`;

    return (
        <ScrollScreen
            footer={
                <Button
                    label="Share"
                    icon={Share}
                    onPress={() => runWithToast(() => shareSheet.shareText(shareText))}
                />
            }>
            <Intro
                picture={<BadgeMedal badge={badge} size={isShortScreen ? 72 : 140} />}
                title={badge.name}
                message="Other families can scan or type this code."
            />
            <Card style={styles.card}>
                <View accessible role="img" aria-label="QR code" style={styles.qrCode}>
                    <QRCode value={badge.shareUrl} size={isShortScreen ? 150 : 210} color={brandColors.ink} />
                </View>
                <CodeText code={badge.shareCode} />
            </Card>
            {hasSharedChild && (
                <Notice message="To award it to a child who is shared with you, send this code to their parent." />
            )}
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    card: {paddingVertical: spacing.lg},
    qrCode: {
        alignSelf: 'center',
        padding: spacing.lg,
        borderRadius: radius.control,
        backgroundColor: brandColors.white,
    },
});
