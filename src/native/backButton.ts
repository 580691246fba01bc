import {BackHandler} from 'react-native';

import type {BackButton} from '../services/device';

export const backButton: BackButton = {
    subscribe(handler) {
        const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
        return () => subscription.remove();
    },
};
