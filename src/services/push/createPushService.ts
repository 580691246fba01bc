import type {LocalNotification} from '../device';
import {Mutex} from '../Mutex';
import type {PushContext, PushService} from './PushService';

/** Uses no hosted push service: the server stores each alert, and the app fetches it and shows it as a local one. */
export function createPushService(context: PushContext): PushService {
    const {localNotifications} = context;
    const listeners = new Set<(notification: LocalNotification) => void>();
    // Overlapping deliveries would both fetch an alert that neither has acknowledged yet.
    const mutex = new Mutex();

    async function deliverNotifications(): Promise<void> {
        const isPermitted = (await localNotifications.getPermission()) === 'granted';
        const notifications = await context.fetchNotifications();
        if (notifications.length === 0) {
            return;
        }
        if (isPermitted && context.areAlertsEnabled()) {
            await Promise.all(notifications.map(notification => localNotifications.showNotification(notification)));
        }
        notifications.forEach(notification => listeners.forEach(listener => listener(notification)));
        await context.acknowledgeNotifications(notifications.map(({id}) => id));
    }

    const runDelivery = (): Promise<void> => mutex.runExclusive(deliverNotifications).catch(context.reportError);
    context.subscribeToAnnouncements(runDelivery);
    context.backgroundFetch.registerTask(runDelivery);

    return {
        register: async () => (await localNotifications.requestPermission()) === 'granted',
        onReceive(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        send: context.postNotification,
    };
}
