import {Platform} from 'react-native';
import notifee, {AndroidImportance, AuthorizationStatus, type NotificationSettings} from 'react-native-notify-kit';

import type {LocalNotifications, PermissionStatus} from '../services/device';
import {createPressSubscriber} from './notificationPresses';

const ANDROID_CHANNEL = {id: 'crates', name: 'New crates', importance: AndroidImportance.DEFAULT, sound: 'default'};

function getPermissionStatus({authorizationStatus}: NotificationSettings): PermissionStatus {
    switch (authorizationStatus) {
        case AuthorizationStatus.NOT_DETERMINED:
            return 'undetermined';
        case AuthorizationStatus.DENIED:
            return 'denied';
        default:
            return 'granted';
    }
}

/** On Android the library parses the title and body as HTML, and they hold names that users typed. */
function escapeText(text: string): string {
    return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

export function createLocalNotifications(): LocalNotifications {
    return {
        async getPermission() {
            return getPermissionStatus(await notifee.getNotificationSettings());
        },
        async requestPermission() {
            return getPermissionStatus(
                await notifee.requestPermission({alert: true, sound: true, badge: false, carPlay: false}),
            );
        },
        async showNotification({id, childId, title, body}) {
            await notifee.createChannel(ANDROID_CHANNEL);
            await notifee.displayNotification({
                id,
                title: escapeText(title),
                body: escapeText(body),
                data: {childId},
                android: {channelId: ANDROID_CHANNEL.id, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
                ios: {sound: 'default', threadId: childId},
            });
        },
        async removeNotifications(keptChildIds) {
            for (const {id, notification} of await notifee.getDisplayedNotifications()) {
                const isKept = keptChildIds.some(childId => childId === notification.data?.childId);
                if (id !== undefined && !isKept) {
                    await notifee.cancelDisplayedNotification(id);
                }
            }
        },
        subscribeToPress: createPressSubscriber(),
    };
}
