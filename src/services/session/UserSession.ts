import type {Award} from '../../entities/types';
import {ApiClient, type Connection} from '../ApiClient';
import type {Device} from '../device';
import type {PushPayload} from '../push/PushService';
import {RequestIds} from '../RequestIds';
import {getCachePrefix, getQueuePrefix} from '../storage/storageKeys';
import {StorageNamespace} from '../storage/StorageNamespace';
import type {AppStore} from '../store/appState';
import {UserStateBuilder} from '../store/UserStateBuilder';
import {LiveUpdates, type LiveSocket} from '../sync/LiveUpdates';
import {OperationQueue} from '../sync/OperationQueue';
import {pullChanges} from '../sync/pullChanges';
import {sendOperations} from '../sync/sendOperations';
import {ServerCache, type StateUpdate} from '../sync/ServerCache';
import {findRecord} from '../sync/serverState';
import {SyncLoop} from '../sync/SyncLoop';
import {SessionStorage, type SessionRecord} from './SessionStorage';

export interface SessionDependencies {
    connection: Connection;
    device: Device;
    store: AppStore;
    createWebSocket(url: string): LiveSocket;
    sendAlert(userIds: string[], payload: PushPayload): Promise<void>;
    announceNotifications(): void;
    reportError(error: unknown): void;
}

/** Everything that runs for one signed-in user. Once closed, it reaches neither the store, storage nor the server. */
export class UserSession {
    readonly userId: string;
    readonly api: ApiClient;
    readonly cache: ServerCache;
    readonly queue: OperationQueue;
    readonly sessionStorage: SessionStorage;
    readonly syncLoop: SyncLoop;
    readonly liveUpdates: LiveUpdates;
    readonly requestIds = new RequestIds();

    private readonly namespaces: StorageNamespace[];
    private readonly stateBuilder = new UserStateBuilder();
    private isOpen = false;

    constructor(
        private readonly dependencies: SessionDependencies,
        record: SessionRecord,
        onUnauthorized: () => void,
    ) {
        const {connection, device, createWebSocket, announceNotifications, reportError} = dependencies;
        const {sessionToken, user} = record;
        const publishState = (): void => this.publishState();
        const cacheNamespace = new StorageNamespace(device.storage, getCachePrefix(user.id));
        const queueNamespace = new StorageNamespace(device.storage, getQueuePrefix(user.id));

        this.userId = user.id;
        this.namespaces = [cacheNamespace, queueNamespace];
        this.api = new ApiClient(connection, {sessionToken, onUnauthorized});
        this.cache = new ServerCache(cacheNamespace, user, publishState);
        this.queue = new OperationQueue(queueNamespace, publishState);
        this.sessionStorage = new SessionStorage(device.secureStorage, record, publishState);
        this.syncLoop = new SyncLoop({
            sendOperations: () => sendOperations(this.api, this.queue, award => this.alertMembers(award)),
            pullChanges: () => pullChanges(this),
            onStatusChange: publishState,
            reportError,
        });
        this.liveUpdates = new LiveUpdates({
            sessionToken,
            createSocket: () => createWebSocket(`${connection.apiUrl.replace(/^http/, 'ws')}/live`),
            requestPull: () => this.syncLoop.requestCycle(),
            announceNotifications,
        });
    }

    async loadStoredData(): Promise<void> {
        const {reportError} = this.dependencies;
        const [damagedCount] = await Promise.all([this.queue.loadEntries(), this.cache.loadState().catch(reportError)]);
        if (damagedCount > 0) {
            reportError(new Error(`${damagedCount} stored queue entries are damaged`));
        }
    }

    /** Shows the user, the stored data and child mode in one state change. */
    open(): void {
        this.isOpen = true;
        this.publishState();
    }

    /** Stops at once, and resolves when the writes that were under way have finished. */
    async close(): Promise<void> {
        this.isOpen = false;
        this.api.close();
        this.syncLoop.stop();
        this.liveUpdates.setEnabled(false);
        await Promise.all([this.sessionStorage, ...this.namespaces].map(storage => storage.close()));
    }

    /** Shows the response of an online write at once, and pulls its side effects in the background. */
    async applyWriteResponse(update: StateUpdate): Promise<void> {
        await this.cache.applyWriteResponse(update);
        this.syncLoop.requestCycle();
    }

    /** Rejects unless every pending operation has been sent. Writes that depend on the balance call this first. */
    async flushQueue(): Promise<void> {
        if (this.queue.findNextPending()) {
            const error = await this.syncLoop.requestCycle();
            if (error && this.queue.findNextPending()) {
                throw error;
            }
        }
    }

    private async alertMembers(award: Award): Promise<void> {
        const memberships = findRecord(this.cache.state, award.childId)?.memberships ?? [];
        const userIds = memberships.flatMap(({userId, status}) =>
            status === 'active' && userId !== null && userId !== this.userId ? [userId] : [],
        );
        if (userIds.length > 0) {
            await this.dependencies.sendAlert(userIds, {awardId: award.id}).catch(this.dependencies.reportError);
        }
    }

    private publishState(): void {
        if (!this.isOpen) {
            return;
        }
        const userState = this.stateBuilder.buildState({
            serverState: this.cache.state,
            entries: this.queue.entries,
            sessionRecord: this.sessionStorage.record,
            isSyncing: this.syncLoop.isSyncing,
            syncError: this.syncLoop.error,
        });
        this.dependencies.store.setState({...userState, sessionStatus: 'signedIn', hasSessionExpired: false});
    }
}
