import {createCarrotAward, setUpFamily, setUpSharedChild, waitUntilIdle} from '../harness';

const countOpenSockets = server => server.sockets.filter(socket => socket.isOpen).length;

test("a carer's award reaches the parent without a refresh", async () => {
    const {app, carerApp, carer, child} = await setUpSharedChild();

    await createCarrotAward(carerApp, child);
    await waitUntilIdle();

    expect(app.getAwards(child)).toMatchObject([{awardedBy: carer.id}]);
});

test('the socket closes in the background', async () => {
    const {server, app} = await setUpFamily();

    app.device.appLifecycle.setValue(false);

    expect(countOpenSockets(server)).toBe(0);
});

test('a change made while the app was in the background is pulled on its return', async () => {
    const {server, app, child} = await setUpFamily();
    app.device.appLifecycle.setValue(false);
    server.addAward(child);

    app.device.appLifecycle.setValue(true);
    await waitUntilIdle();

    expect(app.getBalance(child)).toBe(10);
});

test('a change made while the socket was down is pulled after the reconnect', async () => {
    const {server, app, child} = await setUpFamily();
    server.sockets[0].close(1006);
    server.addAward(child);

    await jest.advanceTimersByTimeAsync(1000);
    await waitUntilIdle();

    expect(app.getBalance(child)).toBe(10);
});

test('the socket stays closed after a sign-out', async () => {
    const {server, app} = await setUpFamily();

    await app.session.signOut();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(countOpenSockets(server)).toBe(0);
});
