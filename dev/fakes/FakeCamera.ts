import {useEffect} from 'react';
import type {Camera, PermissionStatus, QrScannerProps} from '../../src/services/device';
import {Emitter} from './Emitter';

function createQrScanner(scans: Emitter<string>): Camera['QrScanner'] {
    return function FakeQrScanner({isActive, onScan}: QrScannerProps) {
        useEffect(() => (isActive ? scans.subscribe(onScan) : undefined), [isActive, onScan]);
        return null;
    };
}

export class FakeCamera implements Camera {
    /** Emits the text of a QR code in front of the camera. */
    readonly scans = new Emitter<string>();
    readonly QrScanner = createQrScanner(this.scans);
    permission: PermissionStatus = 'granted';

    async requestPermission(): Promise<PermissionStatus> {
        return this.permission;
    }
}
