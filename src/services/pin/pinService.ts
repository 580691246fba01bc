import type {Schemas} from '../../entities/types';
import type {Device} from '../device';
import {ApiError, hasErrorCode, isTransientError} from '../errors';
import type {SessionManager} from '../session/SessionManager';
import type {UserSession} from '../session/UserSession';
import {applyUser} from '../sync/serverState';
import {runPinAttempt, storeAcceptedPin} from './pinAttempts';
import {matchesPinHash} from './pinHash';

/** On a weak signal, the stored hash answers after this long. */
const FALLBACK_TIMEOUT_MS = 2500;

/**
 * A wrong entry rejects with `wrongPin` (`details.attemptsRemaining`), and any entry during a lockout with `pinLocked`.
 * The store holds `user.hasPin` and `pinLockedUntil`.
 */
export interface PinService {
    /** Sets the account's first PIN. */
    createPin(pin: string): Promise<void>;
    changePin(currentPin: string, newPin: string): Promise<void>;
    /** Works offline once a PIN has been entered correctly, or set, on this device. */
    verifyPin(pin: string): Promise<void>;
    /** "Forgot PIN", for an account with an email address. */
    requestResetCode(): Promise<void>;
    resetPinWithCode(verificationCode: string, newPin: string): Promise<void>;
    /** "Forgot PIN", for an account without an address. Resolves to false when the user cancels the provider's flow. */
    resetPinWithProvider(newPin: string): Promise<boolean>;
}

async function checkPin({api, sessionStorage}: UserSession, pin: string): Promise<void> {
    const {pinHash} = sessionStorage.record;
    try {
        const timeoutMs = pinHash ? FALLBACK_TIMEOUT_MS : undefined;
        await api.sendRequest(client => client.POST('/account/pin/verify', {body: {pin}}), timeoutMs);
    } catch (error) {
        if (!pinHash || !isTransientError(error) || hasErrorCode(error, 'pinLocked')) {
            throw error;
        }
        if (!matchesPinHash(pin, pinHash)) {
            throw new ApiError(422, 'wrongPin');
        }
    }
}

async function storeNewPin(session: UserSession, pin: string): Promise<void> {
    await storeAcceptedPin(session.sessionStorage, pin);
    await session.applyWriteResponse(state => applyUser(state, {hasPin: true}));
}

async function resetPin(session: UserSession, body: Schemas['PinReset']): Promise<void> {
    await session.api.sendRequest(client => client.POST('/account/pin/reset', {body}));
    await storeNewPin(session, body.pin);
}

export function createPinService(sessions: SessionManager, device: Device): PinService {
    return {
        async createPin(pin) {
            const session = sessions.getSession();
            // The server ignores `currentPin` while no PIN is set, and requires it in a retry after a lost response.
            await session.api.sendRequest(client => client.PUT('/account/pin', {body: {pin, currentPin: pin}}));
            await storeNewPin(session, pin);
        },
        async changePin(currentPin, pin) {
            const session = sessions.getSession();
            await runPinAttempt(session.sessionStorage, () =>
                session.api.sendRequest(client => client.PUT('/account/pin', {body: {pin, currentPin}})),
            );
            await storeNewPin(session, pin);
        },
        async verifyPin(pin) {
            const session = sessions.getSession();
            await runPinAttempt(session.sessionStorage, () => checkPin(session, pin));
            await storeAcceptedPin(session.sessionStorage, pin);
        },
        async requestResetCode() {
            await sessions.getSession().api.sendRequest(client => client.POST('/account/pin/reset-code'));
        },
        async resetPinWithCode(verificationCode, pin) {
            await resetPin(sessions.getSession(), {pin, verificationCode});
        },
        async resetPinWithProvider(pin) {
            const session = sessions.getSession();
            const {provider} = session.cache.state.user;
            if (provider === 'email') {
                throw new Error('resetPinWithProvider was called for an account whose provider is email');
            }
            session.api.assertConnected();
            const credential = await device.providerSignIn.requestCredential(provider);
            if (!credential) {
                return false;
            }
            await resetPin(session, {pin, provider, identityToken: credential.identityToken, nonce: credential.nonce});
            return true;
        },
    };
}
