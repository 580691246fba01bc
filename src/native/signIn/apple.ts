import {appleAuth, appleAuthAndroid} from '@invertase/react-native-apple-authentication';
import {Platform} from 'react-native';
import {v4 as createUuid} from 'uuid';

import type {ProviderCredential} from '../../services/device';
import {requireSetting} from '../config';
import {hasErrorCode} from '../hasErrorCode';

interface AppleResponse {
    identityToken?: string | null;
    authorizationCode: string | null;
    nameParts: (string | null | undefined)[];
}

async function runSystemFlow(nonce: string): Promise<AppleResponse> {
    const {identityToken, authorizationCode, fullName} = await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
        nonce,
    });
    return {identityToken, authorizationCode, nameParts: [fullName?.givenName, fullName?.familyName]};
}

async function runWebFlow(nonce: string): Promise<AppleResponse> {
    appleAuthAndroid.configure({
        clientId: requireSetting('APPLE_SERVICES_ID'),
        redirectUri: requireSetting('APPLE_REDIRECT_URI'),
        responseType: appleAuthAndroid.ResponseType.ALL,
        scope: appleAuthAndroid.Scope.ALL,
        state: createUuid(),
        nonce,
    });
    const {id_token: identityToken, code, user} = await appleAuthAndroid.signIn();
    return {identityToken, authorizationCode: code, nameParts: [user?.name?.firstName, user?.name?.lastName]};
}

/** The library sends Apple the SHA-256 of the nonce on both platforms. The server receives the raw value. */
export async function requestAppleCredential(): Promise<ProviderCredential | null> {
    const isIos = Platform.OS === 'ios';
    const nonce = createUuid();
    try {
        const {identityToken, authorizationCode, nameParts} = await (isIos ? runSystemFlow(nonce) : runWebFlow(nonce));
        if (!identityToken) {
            throw new Error('Apple sign-in returned no identityToken');
        }
        const displayName = nameParts.filter(Boolean).join(' ') || undefined;
        return {identityToken, nonce, authorizationCode: authorizationCode ?? undefined, displayName};
    } catch (error) {
        if (hasErrorCode(error, isIos ? appleAuth.Error.CANCELED : appleAuthAndroid.Error.SIGNIN_CANCELLED)) {
            return null;
        }
        throw error;
    }
}
