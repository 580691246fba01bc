import {appleAuth, appleAuthAndroid} from '@invertase/react-native-apple-authentication';
import {Platform} from 'react-native';
import {v4 as createUuid} from 'uuid';

import type {ProviderCredential} from '../../services/device';
import {requireSetting} from '../config';
import {hasNativeErrorCode} from '../hasNativeErrorCode';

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

/** The library puts the constant in the error's `code` on iOS and in its `message` on Android. */
function isCancellation(error: unknown): boolean {
    return Platform.OS === 'ios'
        ? hasNativeErrorCode(error, appleAuth.Error.CANCELED)
        : error instanceof Error && error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
}

/** The library sends Apple the SHA-256 of the nonce on both platforms. The server receives the raw value. */
export async function requestAppleCredential(): Promise<ProviderCredential | null> {
    const runFlow = Platform.OS === 'ios' ? runSystemFlow : runWebFlow;
    const nonce = createUuid();
    try {
        const {identityToken, authorizationCode, nameParts} = await runFlow(nonce);
        if (!identityToken) {
            throw new Error('Apple sign-in returned no identityToken');
        }
        const displayName = nameParts.filter(Boolean).join(' ') || undefined;
        return {identityToken, nonce, authorizationCode: authorizationCode ?? undefined, displayName};
    } catch (error) {
        if (isCancellation(error)) {
            return null;
        }
        throw error;
    }
}
