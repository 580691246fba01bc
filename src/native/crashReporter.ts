import * as Sentry from '@sentry/react-native';

import type {CrashReporter} from '../services/device';
import {getOptionalSetting} from './config';

/**
 * Removes every field that can hold free text. An exception's message can quote a name or a note, which no pattern
 * recognizes, so only its type and stack trace are kept.
 */
function removeUserData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
    return {
        ...event,
        breadcrumbs: undefined,
        exception: {values: event.exception?.values?.map(exception => ({...exception, value: undefined}))},
        extra: undefined,
        logentry: undefined,
        message: undefined,
        request: undefined,
        user: undefined,
    };
}

/** Installs the handlers of unhandled errors. Without `SENTRY_DSN`, nothing is sent. */
export function startCrashReporting(): void {
    const dsn = getOptionalSetting('SENTRY_DSN');
    if (dsn === undefined) {
        return;
    }
    Sentry.init({
        dsn,
        sendDefaultPii: false,
        // Native events bypass `beforeSend`. These options keep request URLs and view labels out of them.
        maxBreadcrumbs: 0,
        enableCaptureFailedRequests: false,
        enableAutoSessionTracking: false,
        enableAutoPerformanceTracing: false,
        beforeSend: removeUserData,
    });
}

export const crashReporter: CrashReporter = {
    reportError(error) {
        Sentry.captureException(error);
    },
};
