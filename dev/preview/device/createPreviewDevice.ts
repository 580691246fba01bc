import type {Device} from '../../../src/services/device';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {camera} from './camera';
import {dialogs} from './dialogs';
import {imagePicker} from './imagePicker';
import {providerSignIn} from './providerSignIn';
import {shareSheet} from './shareSheet';
import {secureStorage, storage} from './storage';
import {WebView} from './WebView';

/** The in-memory device, connected to the browser where a person needs to see or keep something. */
export function createPreviewDevice(): Device {
    const device = createFakeDevice();

    device.connectivity.setValue(navigator.onLine);
    window.addEventListener('online', () => device.connectivity.setValue(true));
    window.addEventListener('offline', () => device.connectivity.setValue(false));
    device.deepLinks.initialUrl = new URLSearchParams(window.location.search).get('link');

    return {...device, camera, dialogs, imagePicker, providerSignIn, secureStorage, shareSheet, storage, WebView};
}
