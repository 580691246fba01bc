import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Intro} from '../../components/Intro';
import {Notice} from '../../components/Notice';
import {PermissionNotice} from '../../components/PermissionNotice';
import {parseLink} from '../../entities/links';
import {useServices} from '../../hooks/useApp';
import {useFeedback} from '../../hooks/useFeedback';
import {useIsForeground} from '../../hooks/useIsForeground';
import {useIsScreenVisible} from '../../hooks/useScreen';
import {brandColors, radius} from '../../styles/tokens';

type ScannerState = 'idle' | 'scanning' | 'foundUnrelatedCode' | 'denied' | 'unavailable';

/** Asks for the camera only when the user chooses to scan. */
export function BadgeScanner({onCode}: {onCode: (shareCode: string) => void}) {
    const {camera} = useServices().device;
    const playFeedback = useFeedback();
    const isScreenVisible = useIsScreenVisible();
    const isForeground = useIsForeground();
    const [state, setState] = useState<ScannerState>('idle');

    async function startScanning() {
        setState((await camera.requestPermission()) === 'granted' ? 'scanning' : 'denied');
    }

    function handleScan(text: string) {
        const link = parseLink(text);
        if (link?.type !== 'badge') {
            setState('foundUnrelatedCode');
            return;
        }
        playFeedback('success', 'scan');
        setState('idle');
        onCode(link.code);
    }

    if (state === 'scanning' || state === 'foundUnrelatedCode') {
        return (
            <>
                <View style={styles.viewfinder}>
                    <camera.QrScanner
                        isActive={isScreenVisible && isForeground}
                        onScan={handleScan}
                        onUnavailable={() => setState('unavailable')}
                    />
                    <View style={styles.guide} />
                </View>
                {state === 'scanning' ? (
                    <Notice message="Point the camera at a badge's QR code." />
                ) : (
                    <Notice tone="warning" message="That QR code isn't a Nibblecrate badge. Try another." />
                )}
            </>
        );
    }
    return (
        <>
            <Intro
                picture="reward-ticket"
                title="Got a badge code?"
                message="Scan or type it to see the badge first."
            />
            {state === 'denied' && <PermissionNotice message="The camera isn't allowed, so type the code below." />}
            {state === 'unavailable' && <Notice message="The camera isn't available, so type the code below." />}
            <Button label="Scan a QR code" icon={ScanQrCode} variant="secondary" onPress={startScanning} />
        </>
    );
}

const styles = StyleSheet.create({
    viewfinder: {aspectRatio: 1.2, borderRadius: radius.card, overflow: 'hidden', backgroundColor: brandColors.ink},
    guide: {
        position: 'absolute',
        top: '14%',
        right: '20%',
        bottom: '14%',
        left: '20%',
        borderRadius: radius.card,
        borderWidth: 4,
        borderColor: brandColors.accent,
        pointerEvents: 'none',
    },
});
