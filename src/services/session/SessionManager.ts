import type {Schemas} from '../../entities/types';
import {SessionEndedError} from '../errors';
import {Mutex} from '../Mutex';
import {CACHE_ROOT_PREFIX, getCachePrefix, getChildModeKey, getQueuePrefix, SESSION_KEY} from '../storage/storageKeys';
import {StorageNamespace} from '../storage/StorageNamespace';
import {EMPTY_USER_STATE} from '../store/appState';
import {
    createSessionRecord,
    readChildModeRecord,
    readSessionRecord,
    writeChildModeRecord,
    writeSessionRecord,
    type SessionRecord,
} from './SessionStorage';
import {UserSession, type SessionDependencies} from './UserSession';

/** `expired` and `renewed` keep the queue for the user's next session. `expired` also keeps child mode. */
type EndReason = 'signedOut' | 'accountDeleted' | 'expired' | 'renewed';

/** Owns the current `UserSession`, and runs the transitions between sessions one at a time. */
export class SessionManager {
    currentSession: UserSession | null = null;

    private isForeground = true;
    private hasRestoreFailed = false;
    private readonly mutex = new Mutex();

    constructor(private readonly dependencies: SessionDependencies) {}

    getSession(): UserSession {
        if (!this.currentSession) {
            throw new SessionEndedError();
        }
        return this.currentSession;
    }

    restoreSession(): Promise<void> {
        const {device, store, reportError} = this.dependencies;
        return this.mutex.runExclusive(async () => {
            this.hasRestoreFailed = false;
            try {
                const record = await readSessionRecord(device.secureStorage);
                if (record && !this.currentSession) {
                    await this.openSession(record);
                }
                await this.removeOtherCaches();
            } catch (error) {
                this.hasRestoreFailed = true;
                reportError(error);
            }
            if (!this.currentSession) {
                store.setState({sessionStatus: 'signedOut'});
            }
        });
    }

    /** Replaces the current session, if there is one. */
    beginSession(credentials: Schemas['SessionRead']): Promise<void> {
        const {secureStorage} = this.dependencies.device;
        const userId = credentials.user.id;
        return this.mutex.runExclusive(async () => {
            const session = this.currentSession;
            if (session) {
                await this.closeSession(session, session.userId === userId ? 'renewed' : 'signedOut');
            }
            const childModeRecord = await readChildModeRecord(secureStorage, userId);
            const record = {...createSessionRecord(credentials), ...childModeRecord};
            await writeSessionRecord(secureStorage, record);
            await secureStorage.removeItem(getChildModeKey(userId));
            await this.openSession(record);
        });
    }

    endSession(session: UserSession, reason: EndReason): Promise<void> {
        return this.mutex.runExclusive(async () => {
            // A pull can receive its 401 before the response to the deletion arrives.
            const isDeletionAfterExpiry = reason === 'accountDeleted' && this.currentSession === null;
            if (session === this.currentSession || isDeletionAfterExpiry) {
                await this.closeSession(session, reason);
            }
        });
    }

    /** Stops all activity and leaves storage as it is. */
    suspendSession(): Promise<void> {
        return this.mutex.runExclusive(async () => {
            const session = this.currentSession;
            this.currentSession = null;
            await session?.close();
        });
    }

    setOnline(isOnline: boolean): void {
        if (isOnline !== this.dependencies.store.getState().isOnline) {
            this.dependencies.store.setState({isOnline});
            this.updateActivity(true);
        }
    }

    setForeground(isForeground: boolean): void {
        if (isForeground !== this.isForeground) {
            this.isForeground = isForeground;
            this.updateActivity(isForeground);
        }
        // The keychain is unreadable when the system starts the app before the first unlock after a reboot.
        if (isForeground && this.hasRestoreFailed) {
            this.restoreSession();
        }
    }

    private updateActivity(shouldSync: boolean): void {
        this.currentSession?.liveUpdates.setEnabled(this.isForeground && this.dependencies.connection.isOnline());
        if (shouldSync) {
            this.currentSession?.syncLoop.requestCycle();
        }
    }

    private async openSession(record: SessionRecord): Promise<void> {
        const session: UserSession = new UserSession(this.dependencies, record, () => {
            this.endSession(session, 'expired').catch(this.dependencies.reportError);
        });
        await session.loadStoredData();
        this.currentSession = session;
        session.open();
        this.updateActivity(true);
    }

    private async closeSession(session: UserSession, reason: EndReason): Promise<void> {
        const {device, store, reportError} = this.dependencies;
        this.currentSession = null;
        await session.close();
        store.setState({...EMPTY_USER_STATE, sessionStatus: 'signedOut', hasSessionExpired: reason === 'expired'});
        if (reason === 'signedOut' || reason === 'renewed') {
            // Not awaited: signing out works without the server, where the token then expires unused.
            session.api
                .createDetachedClient()
                .sendRequest(client => client.POST('/auth/sign-out'))
                .catch(reportError);
        }
        const {record} = session.sessionStorage;
        if (reason === 'expired' && record.childModeChildId !== null) {
            // A provider signs its remembered account in with one tap, which would bypass the PIN.
            await writeChildModeRecord(device.secureStorage, record);
        }
        await device.secureStorage.removeItem(SESSION_KEY);
        if (reason === 'signedOut' || reason === 'accountDeleted') {
            await new StorageNamespace(device.storage, getQueuePrefix(session.userId)).removeAllKeys();
        }
        await this.removeOtherCaches();
    }

    /** Deletes every cache but the current session's, including those in the formats of earlier builds. */
    private async removeOtherCaches(): Promise<void> {
        const caches = new StorageNamespace(this.dependencies.device.storage, CACHE_ROOT_PREFIX);
        const keptPrefix = this.currentSession && getCachePrefix(this.currentSession.userId);
        const keys = await caches.listKeys();
        await caches.removeKeys(keys.filter(key => !keptPrefix || !(CACHE_ROOT_PREFIX + key).startsWith(keptPrefix)));
    }
}
