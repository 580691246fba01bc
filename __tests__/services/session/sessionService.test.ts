import {FakeServer} from '../../../dev/fakes/server/FakeServer';
import {OfflineError, SessionEndedError} from '../../../src/services/errors';
import {
    createApp,
    createCarrotAward,
    listStoredKeys,
    recordValues,
    restartApp,
    setOnline,
    setUpFamily,
    signIn,
    waitUntilIdle,
} from '../harness';

async function startSignedOutApp() {
    const server = new FakeServer();
    const app = createApp(server);
    await app.start();
    return {server, app};
}

async function setUpExpiredSessionWithQueuedAward() {
    const family = await setUpFamily();
    await setOnline(family.app, false);
    await createCarrotAward(family.app, family.child);
    family.server.expireSessions();
    await setOnline(family.app, true);
    family.server.network.requests.length = 0;
    return family;
}

test('a session that was unreadable in the background is restored in the foreground', async () => {
    const {server, app} = await setUpFamily();
    app.device.crashReporter.reportError = jest.fn();
    app.device.appLifecycle.setValue(false);
    jest.spyOn(app.device.secureStorage, 'getItem').mockRejectedValueOnce(new Error('keychain is locked'));
    const restartedApp = await restartApp(server, app);
    const statuses = recordValues(restartedApp, state => state.sessionStatus);

    app.device.appLifecycle.setValue(true);
    await waitUntilIdle();

    expect(statuses).toEqual(['signedOut', 'signedIn']);
});

describe('signing in', () => {
    test('a cancelled provider flow sends no request', async () => {
        const {server, app} = await startSignedOutApp();
        app.device.providerSignIn.requestCredential = async () => null;

        const isSignedIn = await app.session.signInWithProvider('google');

        expect(isSignedIn).toBe(false);
        expect(server.network.requests).toEqual([]);
    });

    test('the provider flow does not open offline', async () => {
        const {app} = await startSignedOutApp();
        const requestSpy = jest.spyOn(app.device.providerSignIn, 'requestCredential');
        await setOnline(app, false);

        await expect(app.session.signInWithProvider('google')).rejects.toBeInstanceOf(OfflineError);

        expect(requestSpy).not.toHaveBeenCalled();
    });

    test('an emailed code signs in', async () => {
        const {server, app} = await startSignedOutApp();
        await app.session.requestEmailCode(' Gran@Example.com ');

        await app.session.signInWithEmailCode('gran@example.com', server.getEmailCode('gran@example.com'));

        expect(app.getState()).toMatchObject({sessionStatus: 'signedIn', user: {email: 'gran@example.com'}});
    });

    test("a wrong code for another account keeps the current account's session", async () => {
        const {app} = await setUpFamily();

        const attempt = app.session.signInWithEmailCode('gran@example.com', 'ZZZZZZZZ');

        await expect(attempt).rejects.toMatchObject({errorCode: 'invalidVerificationCode'});
        expect(app.getState().user.email).toBe('alex@example.com');
    });

    test("a correct code for another account deletes the current account's data", async () => {
        const {server, app} = await setUpFamily();
        await app.session.requestEmailCode('gran@example.com');

        await app.session.signInWithEmailCode('gran@example.com', server.getEmailCode('gran@example.com'));

        expect(app.getState()).toMatchObject({user: {email: 'gran@example.com'}, children: []});
        expect(JSON.stringify([...app.device.storage.entries])).not.toContain('Mia');
    });
});

describe('signing out', () => {
    test('deletes the token, the cache and the queue, also offline', async () => {
        const {app, child} = await setUpFamily();
        await setOnline(app, false);
        await createCarrotAward(app, child);

        await app.session.signOut();

        expect([...app.device.storage.entries, ...app.device.secureStorage.entries]).toEqual([]);
    });

    test('ends the session on the server', async () => {
        const {server, app} = await setUpFamily();

        await app.session.signOut();
        await waitUntilIdle();

        expect(server.database.userIdsBySessionToken.size).toBe(0);
    });

    test('a late snapshot does not reach the next account', async () => {
        const {server, app} = await setUpFamily();
        const snapshot = server.network.holdNextResponse('GET /sync');
        app.sync.refreshData();
        await snapshot.arrival;
        await app.session.signOut();
        const childCounts = recordValues(app, state => state.children.length);

        await signIn(app, 'stranger');
        snapshot.release();
        await waitUntilIdle();

        expect(childCounts).toEqual([0]);
    });

    test('a write that is under way is rejected', async () => {
        const {server, app} = await setUpFamily();
        const response = server.network.holdNextResponse('PATCH /account');
        const outcome = app.account.renameAccount('Alexa').catch(error => error);
        await response.arrival;

        await app.session.signOut();

        expect(await outcome).toBeInstanceOf(SessionEndedError);
    });
});

describe('a 401', () => {
    test('clears the session and the cache', async () => {
        const {app} = await setUpExpiredSessionWithQueuedAward();

        expect(app.getState()).toMatchObject({sessionStatus: 'signedOut', hasSessionExpired: true, children: []});
        expect([...listStoredKeys(app, 'cache/'), ...app.device.secureStorage.entries]).toEqual([]);
    });

    test('keeps the queue for the same user', async () => {
        const {server, app} = await setUpExpiredSessionWithQueuedAward();

        await signIn(app, 'parent');

        expect(server.database.awards).toHaveLength(1);
    });

    test('does not let the next account send the queue', async () => {
        const {server, app} = await setUpExpiredSessionWithQueuedAward();

        await signIn(app, 'stranger');

        expect(server.network.requests).not.toContain('POST /awards');
    });
});
