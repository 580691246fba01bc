import {AppState} from 'react-native';

import {appLifecycle} from '../../src/native/appLifecycle';

function recordValues(initialState, laterStates) {
    const values = [];
    AppState.currentState = initialState;
    appLifecycle.subscribe(isForeground => values.push(isForeground));
    laterStates.forEach(AppState.addEventListener.mock.lastCall[1]);
    return values;
}

test('reports a background start at once', () => {
    expect(recordValues('background', [])).toEqual([false]);
});

test('stays in the foreground under a system dialog', () => {
    expect(recordValues('active', ['inactive', 'active'])).toEqual([true]);
});

test('reports leaving and returning once each', () => {
    expect(recordValues('active', ['inactive', 'background', 'active'])).toEqual([true, false, true]);
});
