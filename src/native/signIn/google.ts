import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {Platform} from 'react-native';

import type {ProviderCredential} from '../../services/device';
import {requireSetting} from '../config';

export async function requestGoogleCredential(): Promise<ProviderCredential | null> {
    GoogleSignin.configure({
        webClientId: requireSetting('GOOGLE_WEB_CLIENT_ID'),
        iosClientId: Platform.OS === 'ios' ? requireSetting('GOOGLE_IOS_CLIENT_ID') : undefined,
    });
    await GoogleSignin.hasPlayServices();
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') {
        return null;
    }
    // With a remembered account, Android would skip the account chooser at the next sign-in.
    await GoogleSignin.signOut();
    if (response.data.idToken === null) {
        throw new Error('Google sign-in returned no idToken: check GOOGLE_WEB_CLIENT_ID');
    }
    return {identityToken: response.data.idToken};
}
