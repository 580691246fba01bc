import {Linking} from 'react-native';

import type {SystemSettings} from '../services/device';

export const systemSettings: SystemSettings = {
    openAppSettings: () => Linking.openSettings(),
};
