import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import type {Connectivity} from '../services/device';

export function createConnectivity(): Connectivity {
    // NetInfo's reachability check polls a Google URL. Without it, only `isConnected` is meaningful.
    NetInfo.configure({reachabilityShouldRun: () => false});

    // iOS sends no network events to a suspended app, so the last known state can be stale.
    AppState.addEventListener('change', state => {
        if (state === 'active') {
            NetInfo.refresh();
        }
    });

    return {
        // `isConnected` is null while the state is unknown, which is no evidence of being offline.
        subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
    };
}
