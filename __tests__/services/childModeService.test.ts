import {createApp, recordValues, restartApp, setOnline, setUpFamily, signIn, waitUntilIdle} from './harness';

const selectIsAdultMode = state => state.sessionStatus === 'signedIn' && state.childModeChildId === null;

async function setUpChildMode() {
    const family = await setUpFamily();
    await family.app.pin.verifyPin('1234');
    await family.app.childMode.startChildMode(family.child.id);
    return family;
}

async function setUpExpiredChildMode() {
    const family = await setUpChildMode();
    family.server.expireSessions();
    await waitUntilIdle();
    return family;
}

test('child mode does not start before the keychain holds the hash of the PIN', async () => {
    const {app, child} = await setUpFamily();

    await expect(app.childMode.startChildMode(child.id)).rejects.toMatchObject({errorCode: 'pinNotSet'});
});

test('a restart never passes through adult mode', async () => {
    const {server, app, child} = await setUpChildMode();
    await app.stop();
    const restartedApp = createApp(server, app.device);
    const adultModeValues = recordValues(restartedApp, selectIsAdultMode);

    await restartedApp.start();

    expect(adultModeValues).toEqual([false]);
    expect(restartedApp.getState().childModeChildId).toBe(child.id);
});

test('child mode survives the loss of the cache', async () => {
    const {server, app, child} = await setUpChildMode();
    app.device.storage.entries.clear();

    const restartedApp = await restartApp(server, app);

    expect(restartedApp.getState().childModeChildId).toBe(child.id);
});

test.each([
    ['the removal of the child', ({server, child}) => server.deleteChild(child)],
    ['a 401', ({server}) => server.expireSessions()],
])('%s does not lead to adult mode', async (_name, changeServer) => {
    const family = await setUpChildMode();
    const adultModeValues = recordValues(family.app, selectIsAdultMode);

    changeServer(family);
    await waitUntilIdle();

    expect(family.app.getState().children).toEqual([]);
    expect(adultModeValues).toEqual([false]);
});

test('signing in again after a 401 and a restart resumes child mode', async () => {
    const {server, app, child} = await setUpExpiredChildMode();
    const restartedApp = await restartApp(server, app);

    await signIn(restartedApp, 'parent');

    expect(restartedApp.getState().childModeChildId).toBe(child.id);
});

test('another account does not inherit the child mode of an expired session', async () => {
    const {app} = await setUpExpiredChildMode();

    await signIn(app, 'other-parent');

    expect(app.getState().childModeChildId).toBeNull();
});

test('the PIN leaves a resumed child mode offline', async () => {
    const {app} = await setUpExpiredChildMode();
    await signIn(app, 'parent');
    await setOnline(app, false);

    await app.childMode.leaveChildMode('1234');

    expect(app.getState().childModeChildId).toBeNull();
});

test('a resumed child mode leaves no second keychain item', async () => {
    const {app} = await setUpExpiredChildMode();

    await signIn(app, 'parent');

    expect([...app.device.secureStorage.entries.keys()]).toEqual(['session.v1']);
});

test('a wrong PIN does not leave child mode', async () => {
    const {app, child} = await setUpChildMode();

    await expect(app.childMode.leaveChildMode('0000')).rejects.toMatchObject({errorCode: 'wrongPin'});

    expect(app.getState().childModeChildId).toBe(child.id);
});

test('the PIN leaves child mode offline', async () => {
    const {app} = await setUpChildMode();
    await setOnline(app, false);

    await app.childMode.leaveChildMode('1234');

    expect(app.getState().childModeChildId).toBeNull();
});
