import {createAccountService, type AccountService} from './accountService';
import type {Connection} from './ApiClient';
import {createAwardService, type AwardService} from './awardService';
import {createBadgeService, type BadgeService} from './badgeService';
import {createChildModeService, type ChildModeService} from './childModeService';
import {createChildService, type ChildService} from './childService';
import type {Device, Unsubscribe} from './device';
import {ServiceError} from './errors';
import {createMembershipService, type MembershipService} from './membershipService';
import {createPinService, type PinService} from './pin/pinService';
import {createPreferenceService, restorePreferences, type PreferenceService} from './preferenceService';
import {prefetchBadgeImages} from './prefetchBadgeImages';
import {createNotificationRequests} from './push/notificationRequests';
import type {PushContext, PushService} from './push/PushService';
import {removeOrphanedNotifications} from './push/removeOrphanedNotifications';
import {createRewardService, type RewardService} from './rewardService';
import {SessionManager} from './session/SessionManager';
import {createSessionService, type SessionService} from './session/sessionService';
import {createAppStore, type AppStore} from './store/appState';
import type {LiveSocket} from './sync/LiveUpdates';

export interface ServiceDependencies {
    apiUrl: string;
    device: Device;
    fetch: Connection['fetch'];
    createWebSocket: (url: string) => LiveSocket;
    createPushService: (context: PushContext) => PushService;
}

/**
 * The app's data layer. Unless a method says that it works offline, it rejects at once with `OfflineError` without a
 * connection, and resolves once `store` shows its effect. `describeError` words every rejection.
 */
export interface Services {
    device: Device;
    store: AppStore;
    session: SessionService;
    sync: {
        /** Sends the queue and pulls. Never rejects: a failure is in the store's `sync.error`. */
        refreshData(): Promise<void>;
    };
    awards: AwardService;
    children: ChildService;
    rewards: RewardService;
    pin: PinService;
    childMode: ChildModeService;
    memberships: MembershipService;
    badges: BadgeService;
    account: AccountService;
    preferences: PreferenceService;
    push: PushService;
    /** Restores the session, cache and child mode without a request, then syncs in the background. Runs only once. */
    start(): Promise<void>;
    /** Ends every request, timer and subscription, and leaves storage as it is, as quitting the app does. */
    stop(): Promise<void>;
}

export function createServices(dependencies: ServiceDependencies): Services {
    const {device, fetch, createWebSocket, createPushService} = dependencies;
    const apiUrl = dependencies.apiUrl.replace(/\/+$/, '');
    const store = createAppStore();
    const connection = {apiUrl, fetch, isOnline: () => store.getState().isOnline};
    const announcementListeners = new Set<() => void>();
    let subscriptions: Unsubscribe[] = [];
    let startup: Promise<void> | undefined;

    function reportError(error: unknown): void {
        if (!(error instanceof ServiceError)) {
            device.crashReporter.reportError(error);
        }
    }

    function announceNotifications(): void {
        announcementListeners.forEach(listener => listener());
    }

    const sessions = new SessionManager({
        connection,
        device,
        store,
        createWebSocket,
        sendAlert: (userIds, payload) => push.send(userIds, payload),
        announceNotifications,
        reportError,
    });
    const start = (): Promise<void> => (startup ??= restoreAndSubscribe());
    const areAlertsEnabled = (): boolean => store.getState().preferences.areAlertsEnabled;
    const push: PushService = createPushService({
        ...createNotificationRequests(sessions, start),
        localNotifications: device.localNotifications,
        backgroundFetch: device.backgroundFetch,
        subscribeToAnnouncements(listener) {
            announcementListeners.add(listener);
            return () => announcementListeners.delete(listener);
        },
        areAlertsEnabled,
        reportError,
    });
    const pin = createPinService(sessions, device);
    const badges = createBadgeService(sessions, apiUrl);

    async function refreshData(): Promise<void> {
        await sessions.currentSession?.syncLoop.requestCycle();
    }

    function registerForAlerts(): void {
        if (areAlertsEnabled()) {
            push.register().catch(reportError);
        }
    }

    async function restoreAndSubscribe(): Promise<void> {
        subscriptions = [
            device.connectivity.subscribe(isOnline => sessions.setOnline(isOnline)),
            device.appLifecycle.subscribe(isForeground => sessions.setForeground(isForeground)),
            push.onReceive(refreshData),
            removeOrphanedNotifications(store, device),
            prefetchBadgeImages(store, device.imageCache, badges),
        ];
        await Promise.all([restorePreferences(store, device.storage).catch(reportError), sessions.restoreSession()]);
    }

    return {
        device,
        store,
        session: createSessionService(sessions, connection, device),
        sync: {refreshData},
        awards: createAwardService(sessions, store),
        children: createChildService(sessions),
        rewards: createRewardService(sessions),
        pin,
        childMode: createChildModeService(sessions, pin, announceNotifications),
        memberships: createMembershipService(sessions, registerForAlerts),
        badges,
        account: createAccountService(sessions),
        preferences: createPreferenceService(store, device.storage),
        push,
        start,
        stop() {
            subscriptions.forEach(unsubscribe => unsubscribe());
            return sessions.suspendSession();
        },
    };
}
