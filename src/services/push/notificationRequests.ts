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
            return sessions.currentSession?.api.sendRequest(client => client.GET('/notifications')) ?? [];
        },
        async acknowledgeNotifications(ids) {
            const {api} = sessions.getSession();
            await api.sendRequest(client => client.POST('/notifications/acknowledge', {body: {ids}}));
        },
    };
}
