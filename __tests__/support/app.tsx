/** Runs the whole app on the navigation library's mock, with a new server, device and clock for each test. */
import './libraryMocks';
import './textGuard';
import {render} from '@testing-library/react-native';
import {ApplicationMock, mockNativeComponents} from 'react-native-navigation/Mock';
import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {FakePushService} from '../../dev/fakes/FakePushService';
import {FakeServer} from '../../dev/fakes/server/FakeServer';
import {startApp} from '../../src/startApp';
import {createTestNavigator} from './navigator';
import {runUntilIdle} from './screen';

/** Wednesday 13 January 2027, 18:00 in the local time zone. */
const START_TIME = new Date(2027, 0, 13, 18);

// React captures a stack for each element, and Jest's depth of 100 makes that a large part of every render.
Error.stackTraceLimit = 10;

export let server;
export let device;
export let pushService;
/** Alex, whose identity token is `parent`. The account has no child and no PIN. */
export let parent;
let services;
let renderResult;

async function quitApp() {
    renderResult?.unmount();
    await services?.stop();
    renderResult = services = undefined;
}

beforeEach(() => {
    jest.useFakeTimers({now: START_TIME, doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask']});
    server = new FakeServer();
    device = createFakeDevice();
    pushService = new FakePushService();
    parent = server.addUser('parent');
});

afterEach(async () => {
    await quitApp();
    jest.useRealTimers();
});

/** Starts the app with whatever the device has stored, after quitting a running one. */
export async function launchApp() {
    await quitApp();
    mockNativeComponents();
    const {apiUrl, fetch, createWebSocket} = server;
    const dependencies = {apiUrl, fetch, createWebSocket, device, createPushService: () => pushService};
    const runEntryPoint = () => (services = startApp({...dependencies, navigator: createTestNavigator()}));
    renderResult = render(<ApplicationMock entryPoint={runEntryPoint} />);
    await runUntilIdle();
}

export function signIn(identityToken = 'parent') {
    device.providerSignIn.requestCredential = async () => ({identityToken});
    return runUntilIdle(() => services.session.signInWithProvider('apple'));
}

export async function launchSignedIn(identityToken = 'parent') {
    await launchApp();
    await signIn(identityToken);
}

/** Signs in Gran, with whom `child` is shared, and returns her user and membership. */
export async function launchAsMember(child, role = 'carer') {
    const user = server.addUser('member', {displayName: 'Gran'});
    const membership = server.addMember(child, user, role);
    await launchSignedIn('member');
    return {user, membership};
}

export function setOnline(isOnline) {
    return runUntilIdle(() => device.connectivity.setValue(isOnline));
}

export function openLink(path) {
    return runUntilIdle(() => device.deepLinks.emitValue(`${server.apiUrl}/links/${path}`));
}

export function pressNotification(child) {
    return runUntilIdle(() => device.localNotifications.presses.emitValue(child.id));
}
