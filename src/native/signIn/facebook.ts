import {Platform} from 'react-native';
import {v4 as createUuid} from 'uuid';

import type {ProviderCredential} from '../../services/device';
import {requireSetting} from '../config';

type FacebookSdk = typeof import('react-native-fbsdk-next');

/** Importing the library starts its native modules, so the import waits until the user chooses Facebook. */
function loadFacebookSdk(): FacebookSdk {
    // The SDK reads both from the native project, and crashes the app when one is missing.
    requireSetting('FACEBOOK_APP_ID');
    requireSetting('FACEBOOK_CLIENT_TOKEN');
    const sdk: FacebookSdk = require('react-native-fbsdk-next');
    sdk.Settings.initializeSDK();
    return sdk;
}

/** Limited Login on iOS yields a JWT with a nonce claim. Android yields an access token. */
async function readCredential(sdk: FacebookSdk, nonce: string): Promise<ProviderCredential | null> {
    if (Platform.OS === 'ios') {
        const token = await sdk.AuthenticationToken.getAuthenticationTokenIOS();
        return token && {identityToken: token.authenticationToken, nonce};
    }
    const token = await sdk.AccessToken.getCurrentAccessToken();
    return token && {identityToken: token.accessToken};
}

export async function requestFacebookCredential(): Promise<ProviderCredential | null> {
    const sdk = loadFacebookSdk();
    const nonce = createUuid();
    const {isCancelled} = await sdk.LoginManager.logInWithPermissions(['public_profile', 'email'], 'limited', nonce);
    if (isCancelled) {
        return null;
    }
    const credential = await readCredential(sdk, nonce);
    // This deletes the SDK's stored copy of the token. The token stays valid for the server's check.
    sdk.LoginManager.logOut();
    if (credential === null) {
        throw new Error('Facebook sign-in returned no token');
    }
    return credential;
}
