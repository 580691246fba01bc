import {GoogleSignin} from '@react-native-google-signin/google-signin';

import {requestGoogleCredential} from '../../../src/native/signIn/google';

jest.mock('react-native-config', () => ({GOOGLE_WEB_CLIENT_ID: 'web-id', GOOGLE_IOS_CLIENT_ID: 'ios-id'}));
jest.mock('@react-native-google-signin/google-signin', () => ({
    GoogleSignin: {configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn(), signOut: jest.fn()},
}));

beforeEach(() => {
    jest.clearAllMocks();
    GoogleSignin.signIn.mockResolvedValue({type: 'success', data: {idToken: 'jwt'}});
});

test('returns the identity token', async () => {
    expect(await requestGoogleCredential()).toEqual({identityToken: 'jwt'});
});

test('leaves no Google session on the device', async () => {
    await requestGoogleCredential();

    expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
});

test('resolves a cancel to null', async () => {
    GoogleSignin.signIn.mockResolvedValue({type: 'cancelled', data: null});

    expect(await requestGoogleCredential()).toBeNull();
});

test('rejects a response without a token', async () => {
    GoogleSignin.signIn.mockResolvedValue({type: 'success', data: {idToken: null}});

    await expect(requestGoogleCredential()).rejects.toThrow('check GOOGLE_WEB_CLIENT_ID');
});
