import {setImmediate as waitForPendingPromises} from 'node:timers/promises';
import {Platform} from 'react-native';
import notifee, {AuthorizationStatus, EventType} from 'react-native-notify-kit';

import {createLocalNotifications} from '../../src/native/localNotifications';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('../../src/native/crashReporter', () => ({crashReporter: {reportError: jest.fn()}}));

const MIA_NOTIFICATION = {id: 'first', data: {childId: 'mia'}};
const PRESS_EVENT = {type: EventType.PRESS, detail: {notification: MIA_NOTIFICATION}};

async function recordPresses(localNotifications) {
    const childIds = [];
    localNotifications.subscribeToPress(childId => childIds.push(childId));
    await waitForPendingPromises();
    return childIds;
}

beforeEach(() => {
    jest.clearAllMocks();
    notifee.getInitialNotification.mockResolvedValue(null);
});

test.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
])('reports the authorization %s as %s', async (statusName, expected) => {
    notifee.getNotificationSettings.mockResolvedValue({authorizationStatus: AuthorizationStatus[statusName]});

    expect(await createLocalNotifications().getPermission()).toBe(expected);
});

test.each([
    ['android', 'Mia &lt;3 &amp; Leo'],
    ['ios', 'Mia <3 & Leo'],
])('keeps a name with markup as text on %s', async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const text = 'Mia <3 & Leo';

    await createLocalNotifications().showNotification({id: 'first', childId: 'mia', title: text, body: text});

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({title: expected, body: expected});
});

test('removes the notifications of children that are not kept', async () => {
    notifee.getDisplayedNotifications.mockResolvedValue([
        {id: 'first', notification: MIA_NOTIFICATION},
        {id: 'second', notification: {data: {childId: 'ava'}}},
    ]);

    await createLocalNotifications().removeNotifications(['mia']);

    expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([['second']]);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', async eventSource => {
    const childIds = await recordPresses(createLocalNotifications());

    await notifee[eventSource].mock.lastCall[0](PRESS_EVENT);

    expect(childIds).toEqual(['mia']);
});

test('ignores a dismissed notification', async () => {
    const childIds = await recordPresses(createLocalNotifications());

    await notifee.onBackgroundEvent.mock.lastCall[0]({...PRESS_EVENT, type: EventType.DISMISSED});

    expect(childIds).toEqual([]);
});

test('reports a press that arrived before the subscription', async () => {
    const localNotifications = createLocalNotifications();
    await notifee.onBackgroundEvent.mock.lastCall[0](PRESS_EVENT);

    expect(await recordPresses(localNotifications)).toEqual(['mia']);
});

test('reports the notification that launched the app', async () => {
    notifee.getInitialNotification.mockResolvedValue({notification: MIA_NOTIFICATION});

    expect(await recordPresses(createLocalNotifications())).toEqual(['mia']);
});

test('reports the launch notification once when it also arrives as an event', async () => {
    notifee.getInitialNotification.mockResolvedValue({notification: MIA_NOTIFICATION});
    const childIds = await recordPresses(createLocalNotifications());

    await notifee.onBackgroundEvent.mock.lastCall[0](PRESS_EVENT);

    expect(childIds).toEqual(['mia']);
});
