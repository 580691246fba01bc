import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

import type {SecureStorage} from '../services/device';

const INSTALLATION_MARKER_KEY = 'isKeychainPrepared';

/** The iOS keychain outlives an uninstall and the app's files do not, so a missing marker means a new installation. */
async function removeItemsOfPreviousInstallation(): Promise<void> {
    const installationStorage = createAsyncStorage('installation');
    if ((await installationStorage.getItem(INSTALLATION_MARKER_KEY)) !== null) {
        return;
    }
    const services = await Keychain.getAllGenericPasswordServices();
    await Promise.all(services.map(service => Keychain.resetGenericPassword({service})));
    await installationStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
}

export function createSecureStorage(): SecureStorage {
    let preparation: Promise<void> | null = null;

    async function prepareKeychain(): Promise<void> {
        preparation ??= removeItemsOfPreviousInstallation();
        try {
            await preparation;
        } catch (error) {
            // The keychain is unreadable until the first unlock after a reboot, so the next call tries again.
            preparation = null;
            throw error;
        }
    }

    return {
        async getItem(key) {
            await prepareKeychain();
            const credentials = await Keychain.getGenericPassword({service: key});
            return credentials ? credentials.password : null;
        },
        async setItem(key, value) {
            await prepareKeychain();
            // The background fetch reads the session token while the screen is locked.
            const result = await Keychain.setGenericPassword(key, value, {
                service: key,
                accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
                storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
            });
            if (!result) {
                throw new Error(`keychain did not store key ${key}`);
            }
        },
        async removeItem(key) {
            await prepareKeychain();
            await Keychain.resetGenericPassword({service: key});
        },
    };
}
