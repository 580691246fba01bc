import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {FakeServer} from '../../dev/fakes/server/FakeServer';
import {createServices} from '../../src/services/createServices';
import {createPushService} from '../../src/services/push/createPushService';
import {selectChild, selectHistory} from '../../src/services/store/selectors';

let runningApps = [];

beforeEach(() => {
    jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask']});
});

afterEach(async () => {
    await Promise.all(runningApps.map(app => app.stop()));
    runningApps = [];
    jest.useRealTimers();
});

/** Resolves when all work that needs no timer has finished. */
export function waitUntilIdle() {
    return new Promise(resolve => setImmediate(resolve));
}

export function createApp(server, device = createFakeDevice()) {
    const {apiUrl, fetch, createWebSocket} = server;
    const services = createServices({apiUrl, device, fetch, createWebSocket, createPushService});
    const app = {
        ...services,
        device,
        getState: services.store.getState,
        getBalance: child => selectChild(services.store.getState(), child.id)?.balance,
        getAwards: child => selectHistory(services.store.getState(), child.id).awards,
    };
    runningApps.push(app);
    return app;
}

export async function signIn(app, identityToken) {
    app.device.providerSignIn.requestCredential = async () => ({identityToken});
    await app.session.signInWithProvider('apple');
    await waitUntilIdle();
}

export async function startSignedInApp(server, identityToken) {
    const app = createApp(server);
    await app.start();
    await signIn(app, identityToken);
    return app;
}

/** Returns a new app on the same device. */
export async function restartApp(server, app) {
    await app.stop();
    const restartedApp = createApp(server, app.device);
    await restartedApp.start();
    await waitUntilIdle();
    return restartedApp;
}

export async function setOnline(app, isOnline) {
    await waitUntilIdle();
    app.device.connectivity.setValue(isOnline);
    await waitUntilIdle();
}

/** Signs in Alex, whose PIN is 1234 and whose child is Mia. */
export async function setUpFamily(childFields = {}) {
    const server = new FakeServer();
    const parent = server.addUser('parent');
    const child = server.addChild(parent, childFields);
    server.setPin(parent, '1234');
    return {server, parent, child, app: await startSignedInApp(server, 'parent')};
}

/** As `setUpFamily`, with the carer Gran signed in on a second device. */
export async function setUpSharedChild() {
    const family = await setUpFamily();
    const carer = family.server.addUser('carer', {displayName: 'Gran'});
    const membership = family.server.addMember(family.child, carer);
    return {...family, carer, membership, carerApp: await startSignedInApp(family.server, 'carer')};
}

/** Adds an award on the server, and returns a copy once the apps have pulled it. */
export async function seedAward(server, child, fields = {}) {
    const award = {...server.addAward(child, fields)};
    await waitUntilIdle();
    return award;
}

export function createCarrotAward(app, child, fields = {}) {
    return app.awards.createAward({childId: child.id, badgeId: 'carrot', baseAmount: 10, ...fields});
}

/** Returns a list that receives each distinct value of `selectValue`, starting with the current one. */
export function recordValues(app, selectValue) {
    const values = [selectValue(app.getState())];
    app.store.subscribe(state => {
        if (selectValue(state) !== values.at(-1)) {
            values.push(selectValue(state));
        }
    });
    return values;
}

export function listStoredKeys(app, prefix) {
    return [...app.device.storage.entries.keys()].filter(key => key.startsWith(prefix));
}
