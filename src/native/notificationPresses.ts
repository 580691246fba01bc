import notifee, {EventType, type Event, type Notification} from 'react-native-notify-kit';

import type {LocalNotifications} from '../services/device';
import {crashReporter} from './crashReporter';

/** Starts listening at once, because the library needs its background handler before the first event arrives. */
export function createPressSubscriber(): LocalNotifications['subscribeToPress'] {
    const listeners = new Set<(childId: string) => void>();
    // A press that launches the app arrives both as an event and as the initial notification.
    const reportedIds = new Set<string | undefined>();
    let pendingNotification: Notification | undefined;

    function reportPress(notification: Notification | undefined): void {
        const childId = notification?.data?.childId;
        if (typeof childId !== 'string' || reportedIds.has(notification?.id)) {
            return;
        }
        if (listeners.size === 0) {
            pendingNotification = notification;
            return;
        }
        reportedIds.add(notification?.id);
        listeners.forEach(listener => listener(childId));
    }

    async function handleEvent({type, detail}: Event): Promise<void> {
        if (type === EventType.PRESS) {
            reportPress(detail.notification);
        }
    }

    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);

    return listener => {
        listeners.add(listener);
        reportPress(pendingNotification);
        notifee
            .getInitialNotification()
            .then(initial => reportPress(initial?.notification))
            .catch(crashReporter.reportError);
        return () => listeners.delete(listener);
    };
}
