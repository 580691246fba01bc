import type {SessionManager} from '../session/SessionManager';
import type {PushContext} from './PushService';

type NotificationRequests = Pick<PushContext, 'postNotification' | 'fetchNotifications' | 'acknowledgeNotifications'>;

/** `startServices` restores the session when the system runs the background fetch in a closed app. */
export function createNotificationRequests(
    sessions: SessionManager,
    startServices: () => Promise<void>,
): NotificationRequests {
    return {
        async postNotification(userIds, {awardId}) {
            const {api} = sessions.getSession();
            await api.sendRequest(client => client.POST('/notifications', {body: {awardId, userIds}}));
        },
        async fetchNotifications() {
            await startServices();
            const session = sessions.currentSession;
            if (!session) {
                return [];
            }
            const notifications = await session.api.sendRequest(client => client.GET('/notifications'));
            const {childModeChildId} = session.sessionStorage.record;
            return notifications.filter(({childId}) => childModeChildId === null || childId === childModeChildId);
        },
        async acknowledgeNotifications(ids) {
            const {api} = sessions.getSession();
            await api.sendRequest(client => client.POST('/notifications/acknowledge', {body: {ids}}));
        },
    };
}
