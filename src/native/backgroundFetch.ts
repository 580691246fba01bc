import {AppRegistry, NativeModules, Platform} from 'react-native';
import NativeBackgroundFetch from 'react-native-background-fetch';

import type {BackgroundFetch} from '../services/device';
import {crashReporter} from './crashReporter';
import {hasNativeErrorCode} from './hasNativeErrorCode';

// The shortest interval that either system allows.
const FETCH_INTERVAL_MINUTES = 15;

function handleConfigurationError(error: unknown): void {
    // iOS rejects with this code when the user has switched off Background App Refresh, which is not a fault.
    if (!hasNativeErrorCode(error, 'configure')) {
        crashReporter.reportError(error);
    }
}

/** While the Android activity is paused, `fetch` settles only inside a headless task. See HeadlessFetchModule.kt. */
function startHeadlessFetch(taskId: string): void {
    NativeModules.HeadlessFetch.startTask(taskId);
}

export const backgroundFetch: BackgroundFetch = {
    registerTask(task) {
        async function runTask(taskId: string): Promise<void> {
            try {
                await task();
            } catch (error) {
                crashReporter.reportError(error);
            } finally {
                NativeBackgroundFetch.finish(taskId);
            }
        }

        // Android runs this task, in place of the callbacks below, after the app has been closed.
        NativeBackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
            timeout ? NativeBackgroundFetch.finish(taskId) : runTask(taskId),
        );
        AppRegistry.registerHeadlessTask('HeadlessFetch', () => event => runTask(event.taskId));
        NativeBackgroundFetch.configure(
            {
                minimumFetchInterval: FETCH_INTERVAL_MINUTES,
                requiredNetworkType: NativeBackgroundFetch.NETWORK_TYPE_ANY,
                enableHeadless: true,
                startOnBoot: true,
                stopOnTerminate: false,
            },
            Platform.OS === 'android' ? startHeadlessFetch : runTask,
            taskId => NativeBackgroundFetch.finish(taskId),
        ).catch(handleConfigurationError);
    },
};
