import type {KeyValueStorage} from './device';
import {PREFERENCES_PREFIX} from './storage/storageKeys';
import {StorageNamespace} from './storage/StorageNamespace';
import type {AppStore, Preferences} from './store/appState';

/** The store holds `preferences`. */
export interface PreferenceService {
    setPreference(name: keyof Preferences, value: boolean): Promise<void>;
}

export async function restorePreferences(store: AppStore, storage: KeyValueStorage): Promise<void> {
    const entries = await new StorageNamespace(storage, PREFERENCES_PREFIX).readEntries();
    const storedValues = Object.fromEntries([...entries].map(([name, text]) => [name, text === 'true']));
    store.setState(({preferences}) => ({preferences: {...preferences, ...storedValues}}));
}

export function createPreferenceService(store: AppStore, storage: KeyValueStorage): PreferenceService {
    const namespace = new StorageNamespace(storage, PREFERENCES_PREFIX);
    return {
        async setPreference(name, value) {
            await namespace.writeEntries([[name, String(value)]]);
            store.setState(({preferences}) => ({preferences: {...preferences, [name]: value}}));
        },
    };
}
