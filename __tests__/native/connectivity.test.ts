import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import {createConnectivity} from '../../src/native/connectivity';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

beforeEach(() => jest.clearAllMocks());

test('never runs the reachability check', () => {
    createConnectivity();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
    [true, true],
    [false, false],
    [null, true],
])('reports isConnected %p as isOnline %p', (isConnected, expected) => {
    const listener = jest.fn();
    createConnectivity().subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({isConnected, isInternetReachable: false});

    expect(listener).toHaveBeenLastCalledWith(expected);
});

test('refreshes the network state when the app becomes active', () => {
    createConnectivity();

    AppState.addEventListener.mock.lastCall[1]('active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
