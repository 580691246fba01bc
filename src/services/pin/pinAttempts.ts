import {addPinFailure, getRemainingAttempts, getRemainingLockoutSeconds, NO_LOCKOUT} from '../../entities/pinLockout';
import {ApiError, hasErrorCode} from '../errors';
import type {SessionStorage} from '../session/SessionStorage';
import {hashPin} from './pinHash';

/** Counts `refusal`, and returns it with the stricter of the device's and the server's lockout. */
async function recordRefusal(sessionStorage: SessionStorage, refusal: ApiError): Promise<ApiError> {
    const now = Date.now();
    const {pinLockout} = sessionStorage.record;
    const lockout = refusal.errorCode === 'wrongPin' ? addPinFailure(pinLockout, now) : pinLockout;
    const retryAfterSeconds = Math.max(
        getRemainingLockoutSeconds(lockout.lockedUntil, now),
        refusal.details.retryAfterSeconds ?? 0,
    );
    const lockedUntil = retryAfterSeconds > 0 ? now + retryAfterSeconds * 1000 : null;
    await sessionStorage.updateRecord({pinLockout: {...lockout, lockedUntil}});

    const attemptsRemaining = Math.min(getRemainingAttempts(lockout), refusal.details.attemptsRemaining ?? Infinity);
    const details = lockedUntil === null ? {attemptsRemaining} : {attemptsRemaining: 0, retryAfterSeconds};
    return new ApiError(refusal.status, refusal.errorCode, details);
}

/** Stores the hash of a PIN that is known to be the account's, and ends any lockout. */
export function storeAcceptedPin(sessionStorage: SessionStorage, pin: string): Promise<void> {
    return sessionStorage.updateRecord({pinHash: hashPin(pin), pinLockout: NO_LOCKOUT});
}

/** Runs `checkPin` under the device's lockout, which counts wrong entries online and offline alike. */
export async function runPinAttempt<T>(sessionStorage: SessionStorage, checkPin: () => Promise<T>): Promise<T> {
    const retryAfterSeconds = getRemainingLockoutSeconds(sessionStorage.record.pinLockout.lockedUntil, Date.now());
    if (retryAfterSeconds > 0) {
        throw new ApiError(429, 'pinLocked', {retryAfterSeconds});
    }
    try {
        return await checkPin();
    } catch (error) {
        throw hasErrorCode(error, 'wrongPin', 'pinLocked') ? await recordRefusal(sessionStorage, error) : error;
    }
}
