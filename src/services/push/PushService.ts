import type {BackgroundFetch, LocalNotification, LocalNotifications, Unsubscribe} from '../device';

export interface PushPayload {
    awardId: string;
}

/** Alerts between the members of a shared child. The app works unchanged when any of these calls fails. */
export interface PushService {
    /** Asks for notification permission. Resolves to true when it is granted. */
    register(): Promise<boolean>;
    /** Delivers alerts for as long as `listener` is subscribed. */
    onReceive(listener: (notification: LocalNotification) => void): Unsubscribe;
    /** Alerts `userIds` to a confirmed award. Repeating a call alerts nobody twice. */
    send(userIds: string[], payload: PushPayload): Promise<void>;
}

/** What `createServices` passes to the `createPushService` of an entry point. */
export interface PushContext {
    localNotifications: LocalNotifications;
    backgroundFetch: BackgroundFetch;
    postNotification(userIds: string[], payload: PushPayload): Promise<void>;
    /** Resolves to the unacknowledged alerts: none when signed out, and in child mode only those about that child. */
    fetchNotifications(): Promise<LocalNotification[]>;
    acknowledgeNotifications(ids: string[]): Promise<void>;
    /** Calls `listener` when the WebSocket connects or announces an alert. */
    subscribeToAnnouncements(listener: () => void): Unsubscribe;
    areAlertsEnabled(): boolean;
    /** Sends unexpected errors to the crash reporter, and ignores network and API failures. */
    reportError(error: unknown): void;
}
