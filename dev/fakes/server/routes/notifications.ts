import {getRow} from '../FakeDatabase';
import {defineRoute} from '../route';

export const notificationRoutes = [
    defineRoute('get', '/notifications', ({account}) => account.notifications),
    defineRoute('post', '/notifications', ({database, user, body}) => {
        const child = database.readChild(getRow(database.awards, body.awardId).childId, user);
        for (const userId of body.userIds) {
            const id = `${body.awardId}:${userId}`;
            if (database.findActiveMembership(child.id, userId) && !database.sentNotificationIds.has(id)) {
                database.sentNotificationIds.add(id);
                database.findAccount(userId)?.notifications.push({
                    id,
                    childId: child.id,
                    title: `A new crate for ${child.name}`,
                    body: `${user.displayName} packed a crate.`,
                    createdAt: new Date().toISOString(),
                });
            }
        }
    }),
    defineRoute('post', '/notifications/acknowledge', ({account, body}) => {
        account.notifications = account.notifications.filter(({id}) => !body.ids.includes(id));
    }),
];
