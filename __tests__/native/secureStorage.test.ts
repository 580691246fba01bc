import * as Keychain from 'react-native-keychain';

import {createSecureStorage} from '../../src/native/secureStorage';

const mockKeychainItems = new Map();
const mockAppFiles = new Map();

jest.mock('@react-native-async-storage/async-storage', () => ({
    createAsyncStorage: () => ({
        getItem: async key => mockAppFiles.get(key) ?? null,
        setItem: async (key, value) => mockAppFiles.set(key, value),
    }),
}));
jest.mock('react-native-keychain', () => ({
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
    getAllGenericPasswordServices: jest.fn(async () => [...mockKeychainItems.keys()]),
    getGenericPassword: async ({service}) => mockKeychainItems.get(service) ?? false,
    setGenericPassword: jest.fn(async (_, password, options) =>
        mockKeychainItems.set(options.service, {password, ...options}),
    ),
    resetGenericPassword: async ({service}) => mockKeychainItems.delete(service),
}));

beforeEach(() => {
    mockKeychainItems.clear();
    mockAppFiles.clear();
});

test('keeps an item across a restart', async () => {
    await createSecureStorage().setItem('session', 'token');

    expect(await createSecureStorage().getItem('session')).toBe('token');
});

test('discards the items of a previous installation', async () => {
    await createSecureStorage().setItem('session', 'token');

    mockAppFiles.clear();

    expect(await createSecureStorage().getItem('session')).toBeNull();
});

test('removes only the named item', async () => {
    const secureStorage = createSecureStorage();
    await Promise.all([secureStorage.setItem('session', 'token'), secureStorage.setItem('pin', 'hash')]);

    await secureStorage.removeItem('session');

    expect([...mockKeychainItems.keys()]).toEqual(['pin']);
});

test('stores an item for this device only, readable in the background', async () => {
    await createSecureStorage().setItem('session', 'token');

    expect(mockKeychainItems.get('session')).toMatchObject({
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
    });
});

test('recovers after the keychain was locked at the first call', async () => {
    const secureStorage = createSecureStorage();
    Keychain.getAllGenericPasswordServices.mockRejectedValueOnce(new Error('locked'));
    await expect(secureStorage.getItem('session')).rejects.toThrow('locked');

    expect(await secureStorage.getItem('session')).toBeNull();
});

test('rejects when the keychain does not store the item', async () => {
    Keychain.setGenericPassword.mockResolvedValueOnce(false);

    await expect(createSecureStorage().setItem('pin', 'hash')).rejects.toThrow('keychain did not store key pin');
});
