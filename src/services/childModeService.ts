import {ApiError} from './errors';
import type {PinService} from './pin/pinService';
import type {SessionManager} from './session/SessionManager';

/** The store holds `childModeChildId`. It survives a restart and an expired session, and only the PIN clears it. */
export interface ChildModeService {
    /** False until the keychain holds the PIN's hash, which creating or verifying the PIN stores. */
    canStartChildMode(): boolean;
    /** Rejects with `pinNotSet` unless `canStartChildMode()`. */
    startChildMode(childId: string): Promise<void>;
    /** Works offline. Rejects as `verifyPin` does. */
    leaveChildMode(pin: string): Promise<void>;
}

export function createChildModeService(
    sessions: SessionManager,
    pinService: PinService,
    onLeave: () => void,
): ChildModeService {
    const canStartChildMode = (): boolean => Boolean(sessions.currentSession?.sessionStorage.record.pinHash);
    return {
        canStartChildMode,
        async startChildMode(childId) {
            if (!canStartChildMode()) {
                throw new ApiError(409, 'pinNotSet');
            }
            await sessions.getSession().sessionStorage.updateRecord({childModeChildId: childId});
        },
        async leaveChildMode(pin) {
            const {sessionStorage} = sessions.getSession();
            await pinService.verifyPin(pin);
            await sessionStorage.updateRecord({childModeChildId: null});
            onLeave();
        },
    };
}
