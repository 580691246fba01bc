import type {LocalNotification, LocalNotifications, PermissionStatus, Unsubscribe} from '../../src/services/device';
import {Emitter} from './Emitter';

export class FakeLocalNotifications implements LocalNotifications {
    /** Emits the child id of a pressed notification. */
    readonly presses = new Emitter<string>();
    displayedNotifications: LocalNotification[] = [];
    permission: PermissionStatus = 'undetermined';

    async getPermission(): Promise<PermissionStatus> {
        return this.permission;
    }

    async requestPermission(): Promise<PermissionStatus> {
        if (this.permission === 'undetermined') {
            this.permission = 'granted';
        }
        return this.permission;
    }

    async showNotification(notification: LocalNotification): Promise<void> {
        this.displayedNotifications.push(notification);
    }

    async removeNotifications(keptChildIds: string[]): Promise<void> {
        this.displayedNotifications = this.displayedNotifications.filter(({childId}) => keptChildIds.includes(childId));
    }

    subscribeToPress(listener: (childId: string) => void): Unsubscribe {
        return this.presses.subscribe(listener);
    }
}
