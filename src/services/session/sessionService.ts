import {ApiClient, type Connection} from '../ApiClient';
import type {Device, IdentityProvider} from '../device';
import type {SessionManager} from './SessionManager';

/** After a sign-in resolves, `sessionStatus` is `signedIn`, and `sync.hasLoaded` follows with the first pull. */
export interface SessionService {
    /** Resolves to false, without a request, when the user cancels the provider's flow. */
    signInWithProvider(provider: IdentityProvider): Promise<boolean>;
    requestEmailCode(email: string): Promise<void>;
    /** Takes the code as typed. While another account is signed in, a correct code signs that account out first. */
    signInWithEmailCode(email: string, verificationCode: string): Promise<void>;
    /** Works offline. Deletes the cache and the queue: warn first when `selectUnsentCount` is above 0. */
    signOut(): Promise<void>;
}

export function createSessionService(sessions: SessionManager, connection: Connection, device: Device): SessionService {
    const api = new ApiClient(connection);
    return {
        async signInWithProvider(provider) {
            api.assertConnected();
            const credential = await device.providerSignIn.requestCredential(provider);
            if (!credential) {
                return false;
            }
            await sessions.beginSession(
                await api.sendRequest(client =>
                    client.POST('/auth/{provider}', {params: {path: {provider}}, body: credential}),
                ),
            );
            return true;
        },
        async requestEmailCode(email) {
            await api.sendRequest(client => client.POST('/auth/email', {body: {email: email.trim()}}));
        },
        async signInWithEmailCode(email, verificationCode) {
            const body = {email: email.trim(), verificationCode};
            await sessions.beginSession(await api.sendRequest(client => client.POST('/auth/email/verify', {body})));
        },
        async signOut() {
            await sessions.endSession(sessions.getSession(), 'signedOut');
        },
    };
}
