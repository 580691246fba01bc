import {Linking, Platform} from 'react-native';

import type {DeepLinks} from '../services/device';

export const deepLinks: DeepLinks = {
    getInitialUrl: () => Linking.getInitialURL(),
    subscribe(listener) {
        // On iOS, react-native-navigation replays the launch URL as an event after the first screen appears.
        let isReplayExpected = Platform.OS === 'ios';
        const subscription = Linking.addEventListener('url', async ({url}) => {
            const canBeReplay = isReplayExpected;
            isReplayExpected = false;
            if (canBeReplay && url === (await Linking.getInitialURL())) {
                return;
            }
            listener(url);
        });
        return () => subscription.remove();
    },
};
