import {useEffect, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Camera as VisionCamera, useCameraDevice, useCodeScanner} from 'react-native-vision-camera';

import type {Camera, QrScannerProps} from '../services/device';

function QrScanner({isActive, onScan, onUnavailable}: QrScannerProps): ReactNode {
    const device = useCameraDevice('back');
    const codeScanner = useCodeScanner({
        codeTypes: ['qr'],
        onCodeScanned(codes) {
            const text = codes.find(code => code.value)?.value;
            // Frames that were being analyzed still arrive after the camera is deactivated.
            if (isActive && text) {
                onScan(text);
            }
        },
    });

    useEffect(() => {
        if (device === undefined) {
            onUnavailable();
        }
    }, [device, onUnavailable]);

    if (device === undefined) {
        return null;
    }
    return (
        <VisionCamera
            style={StyleSheet.absoluteFill}
            device={device}
            isActive={isActive}
            codeScanner={codeScanner}
            // The default surface view ignores its parent's rounded corners and the screen transitions.
            androidPreviewViewType="texture-view"
            onError={() => onUnavailable()}
        />
    );
}

export const camera: Camera = {
    requestPermission: () => VisionCamera.requestCameraPermission(),
    QrScanner,
};
