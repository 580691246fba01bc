import {StyleSheet, TextInput, View} from 'react-native';
import type {Camera, PermissionStatus, QrScannerProps} from '../../../src/services/device';
import {brandColors, typography} from '../../../src/styles/tokens';
import {requestChoice} from './Sheet';

/** Takes the text of a QR code from the keyboard. */
function QrScanner({isActive, onScan}: QrScannerProps) {
    return (
        <View style={styles.viewfinder}>
            <TextInput
                aria-label="QR code content"
                placeholder="Paste a QR code’s text"
                placeholderTextColor={brandColors.white}
                readOnly={!isActive}
                onSubmitEditing={event => onScan(event.nativeEvent.text)}
                style={[typography.caption, styles.input]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    viewfinder: {flex: 1, justifyContent: 'center'},
    input: {height: 44, color: brandColors.white, textAlign: 'center'},
});

export const camera: Camera = {
    QrScanner,
    requestPermission: () =>
        requestChoice<PermissionStatus>('Use the camera?', 'This stands in for the system’s question.', [
            {label: 'Allow', value: 'granted'},
            {label: 'Don’t allow', value: 'denied'},
        ]),
};
