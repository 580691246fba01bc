import * as Sentry from '@sentry/react-native';
import Config from 'react-native-config';

import {startCrashReporting} from '../../src/native/crashReporter';

jest.mock('react-native-config', () => ({}));
jest.mock('@sentry/react-native', () => ({init: jest.fn()}));

function startAndGetOptions() {
    Config.SENTRY_DSN = 'https://key@sentry.example/1';
    startCrashReporting();
    return Sentry.init.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('does not start Sentry without a DSN', () => {
    Config.SENTRY_DSN = '';

    startCrashReporting();

    expect(Sentry.init).not.toHaveBeenCalled();
});

test('records no breadcrumbs or failed requests', () => {
    expect(startAndGetOptions()).toMatchObject({maxBreadcrumbs: 0, enableCaptureFailedRequests: false});
});

test('keeps only the type and stack trace of an event with user data', () => {
    const {beforeSend} = startAndGetOptions();
    const stacktrace = {frames: [{function: 'parseNote', lineno: 12}]};

    const event = beforeSend({
        exception: {values: [{type: 'SyntaxError', value: 'Unexpected "Mia liked it"', stacktrace}]},
        breadcrumbs: [{data: {url: 'nibblecrate://links/sign-in?code=ABCD1234'}}],
        extra: {sessionToken: 'secret'},
        logentry: {message: 'Mia'},
        message: 'Mia',
        request: {headers: {Authorization: 'Bearer secret'}},
        user: {email: 'alex@example.com'},
    });

    expect(event).toEqual({exception: {values: [{type: 'SyntaxError', stacktrace}]}});
});
