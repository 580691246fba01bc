import type {Device} from '../services/device';
import {appLifecycle} from './appLifecycle';
import {backButton} from './backButton';
import {backgroundFetch} from './backgroundFetch';
import {camera} from './camera';
import {createConnectivity} from './connectivity';
import {crashReporter} from './crashReporter';
import {deepLinks} from './deepLinks';
import {dialogs} from './dialogs';
import {haptics} from './haptics';
import {imageCache} from './imageCache';
import {imagePicker} from './imagePicker';
import {createLocalNotifications} from './localNotifications';
import {createSecureStorage} from './secureStorage';
import {shareSheet} from './shareSheet';
import {providerSignIn} from './signIn/providerSignIn';
import {createSoundPlayer} from './soundPlayer';
import {storage} from './storage';
import {systemSettings} from './systemSettings';
import {WebView} from './WebView';

export function createNativeDevice(): Device {
    return {
        storage,
        secureStorage: createSecureStorage(),
        connectivity: createConnectivity(),
        appLifecycle,
        deepLinks,
        backButton,
        providerSignIn,
        dialogs,
        shareSheet,
        imagePicker,
        imageCache,
        camera,
        WebView,
        localNotifications: createLocalNotifications(),
        backgroundFetch,
        soundPlayer: createSoundPlayer(),
        haptics,
        systemSettings,
        crashReporter,
    };
}
