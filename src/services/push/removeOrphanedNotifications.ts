import type {Device, Unsubscribe} from '../device';
import type {AppStore} from '../store/appState';

/** Removes the displayed alerts of each child that leaves the store, by revocation, deletion or sign-out. */
export function removeOrphanedNotifications(store: AppStore, device: Device): Unsubscribe {
    return store.subscribe(({children}, previousState) => {
        const childIds = new Set(children.map(child => child.id));
        if (previousState.children.some(child => !childIds.has(child.id))) {
            device.localNotifications
                .removeNotifications([...childIds])
                .catch(error => device.crashReporter.reportError(error));
        }
    });
}
