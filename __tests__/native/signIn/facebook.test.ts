import {Platform} from 'react-native';
import Config from 'react-native-config';
import {LoginManager, Settings} from 'react-native-fbsdk-next';

import {requestFacebookCredential} from '../../../src/native/signIn/facebook';

jest.mock('react-native-config', () => ({FACEBOOK_CLIENT_TOKEN: 'client-token'}));
jest.mock('react-native-fbsdk-next', () => ({
    AccessToken: {getCurrentAccessToken: async () => ({accessToken: 'access-token'})},
    AuthenticationToken: {getAuthenticationTokenIOS: async () => ({authenticationToken: 'jwt'})},
    LoginManager: {logInWithPermissions: jest.fn(), logOut: jest.fn()},
    Settings: {initializeSDK: jest.fn()},
}));

beforeEach(() => {
    jest.clearAllMocks();
    Config.FACEBOOK_APP_ID = '1234';
    LoginManager.logInWithPermissions.mockResolvedValue({isCancelled: false});
});

test('returns the Limited Login token with its nonce on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    const credential = await requestFacebookCredential();

    const [, loginTracking, nonce] = LoginManager.logInWithPermissions.mock.lastCall;
    expect(loginTracking).toBe('limited');
    expect(credential).toEqual({identityToken: 'jwt', nonce});
});

test('returns the access token on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(await requestFacebookCredential()).toEqual({identityToken: 'access-token'});
});

test('leaves no Facebook session on the device', async () => {
    await requestFacebookCredential();

    expect(LoginManager.logOut).toHaveBeenCalledTimes(1);
});

test('resolves a cancel to null', async () => {
    LoginManager.logInWithPermissions.mockResolvedValue({isCancelled: true});

    expect(await requestFacebookCredential()).toBeNull();
});

test('does not initialize the SDK without FACEBOOK_APP_ID', async () => {
    Config.FACEBOOK_APP_ID = '';

    await expect(requestFacebookCredential()).rejects.toThrow('FACEBOOK_APP_ID is not set');

    expect(Settings.initializeSDK).not.toHaveBeenCalled();
});
