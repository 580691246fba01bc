import {appleAuth, appleAuthAndroid} from '@invertase/react-native-apple-authentication';
import {Platform} from 'react-native';

import {requestAppleCredential} from '../../../src/native/signIn/apple';

jest.mock('react-native-config', () => ({
    APPLE_SERVICES_ID: 'app.nibblecrate.web',
    APPLE_REDIRECT_URI: 'https://api.example.com/apple',
}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
    appleAuth: {performRequest: jest.fn(), Error: {CANCELED: '1001'}, Operation: {}, Scope: {}},
    appleAuthAndroid: {
        configure: jest.fn(),
        signIn: jest.fn(),
        Error: {SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR'},
        ResponseType: {},
        Scope: {},
    },
}));

describe('on iOS', () => {
    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', 'ios');
        appleAuth.performRequest.mockResolvedValue({
            identityToken: 'jwt',
            authorizationCode: 'code',
            fullName: {givenName: 'Alex', familyName: 'Kim'},
        });
    });

    test('returns the token with the nonce of its request', async () => {
        const credential = await requestAppleCredential();

        const {nonce} = appleAuth.performRequest.mock.lastCall[0];
        expect(credential).toEqual({identityToken: 'jwt', authorizationCode: 'code', displayName: 'Alex Kim', nonce});
    });

    test('uses a new nonce for each request', async () => {
        const firstCredential = await requestAppleCredential();
        const secondCredential = await requestAppleCredential();

        expect(secondCredential.nonce).not.toBe(firstCredential.nonce);
    });

    test('omits the name when Apple withholds it', async () => {
        appleAuth.performRequest.mockResolvedValue({
            identityToken: 'jwt',
            fullName: {givenName: null, familyName: null},
        });

        expect((await requestAppleCredential()).displayName).toBeUndefined();
    });

    test('resolves a cancel to null', async () => {
        appleAuth.performRequest.mockRejectedValue({code: '1001'});

        expect(await requestAppleCredential()).toBeNull();
    });

    test('rejects a response without a token', async () => {
        appleAuth.performRequest.mockResolvedValue({identityToken: null});

        await expect(requestAppleCredential()).rejects.toThrow('Apple sign-in returned no identityToken');
    });
});

describe('on Android', () => {
    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', 'android');
    });

    test('returns the token of the web flow with its nonce', async () => {
        appleAuthAndroid.signIn.mockResolvedValue({id_token: 'jwt', code: 'code', user: {name: {firstName: 'Alex'}}});

        const credential = await requestAppleCredential();

        const {nonce} = appleAuthAndroid.configure.mock.lastCall[0];
        expect(credential).toEqual({identityToken: 'jwt', authorizationCode: 'code', displayName: 'Alex', nonce});
    });

    test('resolves a cancel to null', async () => {
        appleAuthAndroid.signIn.mockRejectedValue(new Error('E_SIGNIN_CANCELLED_ERROR'));

        expect(await requestAppleCredential()).toBeNull();
    });
});
