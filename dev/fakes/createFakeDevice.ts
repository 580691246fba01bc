import type {Device} from '../../src/services/device';
import {FakeBackButton} from './FakeBackButton';
import {FakeCamera} from './FakeCamera';
import {FakeDeepLinks} from './FakeDeepLinks';
import {FakeDialogs} from './FakeDialogs';
import {FakeFlag} from './FakeFlag';
import {FakeLocalNotifications} from './FakeLocalNotifications';
import {FakeSecureStorage} from './FakeSecureStorage';
import {FakeShareSheet} from './FakeShareSheet';
import {FakeStorage} from './FakeStorage';

export interface FakeDevice extends Device {
    storage: FakeStorage;
    secureStorage: FakeSecureStorage;
    connectivity: FakeFlag;
    appLifecycle: FakeFlag;
    deepLinks: FakeDeepLinks;
    backButton: FakeBackButton;
    dialogs: FakeDialogs;
    shareSheet: FakeShareSheet;
    camera: FakeCamera;
    localNotifications: FakeLocalNotifications;
}

/** An in-memory device. A test replaces any of the stateless members by assignment or with a spy. */
export function createFakeDevice(): FakeDevice {
    return {
        storage: new FakeStorage(),
        secureStorage: new FakeSecureStorage(),
        connectivity: new FakeFlag(),
        appLifecycle: new FakeFlag(),
        deepLinks: new FakeDeepLinks(),
        backButton: new FakeBackButton(),
        dialogs: new FakeDialogs(),
        shareSheet: new FakeShareSheet(),
        camera: new FakeCamera(),
        localNotifications: new FakeLocalNotifications(),
        providerSignIn: {requestCredential: async provider => ({identityToken: `${provider}-user`})},
        imagePicker: {pickSquareImage: async () => ({status: 'canceled'})},
        imageCache: {prefetchImage: async () => {}},
        WebView: () => null,
        backgroundFetch: {registerTask: () => {}},
        soundPlayer: {playSound: () => {}},
        haptics: {playHaptic: () => {}},
        systemSettings: {openAppSettings: async () => {}},
        crashReporter: {reportError: error => console.error(error)},
    };
}
