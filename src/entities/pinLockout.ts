const ALLOWED_FAILURE_COUNT = 5;
const FIRST_LOCKOUT_MS = 60 * 1000;
const MAX_LOCKOUT_MS = 24 * 60 * 60 * 1000;

export interface PinLockout {
    /** Wrong entries since the last correct one. */
    failureCount: number;
    /** In milliseconds since the epoch. */
    lockedUntil: number | null;
}

export const NO_LOCKOUT: PinLockout = {failureCount: 0, lockedUntil: null};

/** The fifth wrong entry locks the PIN for a minute, and each further one doubles that. */
export function addPinFailure(lockout: PinLockout, now: number): PinLockout {
    const failureCount = lockout.failureCount + 1;
    if (failureCount < ALLOWED_FAILURE_COUNT) {
        return {failureCount, lockedUntil: null};
    }
    const durationMs = Math.min(FIRST_LOCKOUT_MS * 2 ** (failureCount - ALLOWED_FAILURE_COUNT), MAX_LOCKOUT_MS);
    return {failureCount, lockedUntil: now + durationMs};
}

export function getRemainingAttempts({failureCount}: PinLockout): number {
    return Math.max(0, ALLOWED_FAILURE_COUNT - failureCount);
}

/** Returns 0 when the PIN is not locked at `now`. */
export function getRemainingLockoutSeconds(lockedUntil: number | null, now: number): number {
    return lockedUntil === null ? 0 : Math.max(0, Math.ceil((lockedUntil - now) / 1000));
}
