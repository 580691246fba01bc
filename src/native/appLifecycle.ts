import {AppState} from 'react-native';

import type {AppLifecycle} from '../services/device';

/** iOS reports `inactive` under a system dialog or the app switcher, which counts as the foreground. */
export const appLifecycle: AppLifecycle = {
    subscribe(listener) {
        let wasForeground = AppState.currentState !== 'background';
        listener(wasForeground);
        const subscription = AppState.addEventListener('change', state => {
            const isForeground = state !== 'background';
            if (isForeground !== wasForeground) {
                wasForeground = isForeground;
                listener(isForeground);
            }
        });
        return () => subscription.remove();
    },
};
