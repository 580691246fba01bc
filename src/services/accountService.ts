import type {SessionManager} from './session/SessionManager';
import {applyUser} from './sync/serverState';

export interface AccountService {
    renameAccount(displayName: string): Promise<void>;
    /** Resolves signed out, with nothing of the account left on the device. */
    deleteAccount(): Promise<void>;
}

export function createAccountService(sessions: SessionManager): AccountService {
    return {
        async renameAccount(displayName) {
            const session = sessions.getSession();
            const user = await session.api.sendRequest(client => client.PATCH('/account', {body: {displayName}}));
            await session.applyWriteResponse(state => applyUser(state, user));
        },
        async deleteAccount() {
            const session = sessions.getSession();
            await session.api.createDetachedClient().sendRequest(client => client.DELETE('/account'));
            await sessions.endSession(session, 'accountDeleted');
        },
    };
}
