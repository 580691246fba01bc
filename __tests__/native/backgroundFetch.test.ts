import {setImmediate as waitForPendingPromises} from 'node:timers/promises';
import {AppRegistry, NativeModules, Platform} from 'react-native';
import NativeBackgroundFetch from 'react-native-background-fetch';

import {backgroundFetch} from '../../src/native/backgroundFetch';
import {crashReporter} from '../../src/native/crashReporter';

jest.mock('react-native-background-fetch', () => ({
    configure: jest.fn(),
    finish: jest.fn(),
    registerHeadlessTask: jest.fn(),
}));
jest.mock('../../src/native/crashReporter', () => ({crashReporter: {reportError: jest.fn()}}));

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

function registerTask(platform, task) {
    jest.replaceProperty(Platform, 'OS', platform);
    backgroundFetch.registerTask(task);
    const [, onEvent, onTimeout] = NativeBackgroundFetch.configure.mock.lastCall;
    const [onHeadlessEvent] = NativeBackgroundFetch.registerHeadlessTask.mock.lastCall;
    return {onEvent, onTimeout, onHeadlessEvent};
}

beforeEach(() => {
    jest.clearAllMocks();
    NativeBackgroundFetch.configure.mockResolvedValue(2);
});

test('does not finish the fetch while the task is running', async () => {
    const {onEvent} = registerTask('ios', () => new Promise(() => {}));

    onEvent('fetch');
    await waitForPendingPromises();

    expect(NativeBackgroundFetch.finish).not.toHaveBeenCalled();
});

test('finishes the fetch when the task fails', async () => {
    const {onEvent} = registerTask('ios', () => Promise.reject(new Error('disk full')));

    await onEvent('fetch');

    expect(NativeBackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('finishes the fetch at the system timeout', () => {
    const {onTimeout} = registerTask('ios', jest.fn());

    onTimeout('fetch');

    expect(NativeBackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test.each([
    [1, false],
    [0, true],
])('runs the task %i times for a headless event with timeout %p', async (expectedRunCount, timeout) => {
    const task = jest.fn();
    const {onHeadlessEvent} = registerTask('android', task);

    await onHeadlessEvent({taskId: 'fetch', timeout});

    expect(task).toHaveBeenCalledTimes(expectedRunCount);
    expect(NativeBackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('starts a headless task while the Android activity is paused', () => {
    NativeModules.HeadlessFetch = {startTask: jest.fn()};
    const {onEvent} = registerTask('android', jest.fn());

    onEvent('fetch');

    expect(NativeModules.HeadlessFetch.startTask).toHaveBeenCalledWith('fetch');
});

test('runs the task under the name that HeadlessFetchModule starts', async () => {
    const task = jest.fn();
    registerTask('android', task);
    const [, provideTask] = registerHeadlessTask.mock.calls.find(([name]) => name === 'HeadlessFetch');

    await provideTask()({taskId: 'fetch'});

    expect(task).toHaveBeenCalledTimes(1);
});

test('does not report disabled Background App Refresh as a fault', async () => {
    NativeBackgroundFetch.configure.mockRejectedValue({code: 'configure'});

    registerTask('ios', jest.fn());
    await waitForPendingPromises();

    expect(crashReporter.reportError).not.toHaveBeenCalled();
});
