import {
    createCarrotAward,
    recordValues,
    restartApp,
    seedAward,
    setOnline,
    setUpFamily,
    waitUntilIdle,
} from '../harness';

async function setUpWithoutLiveUpdates() {
    const family = await setUpFamily();
    family.server.areLiveUpdatesEnabled = false;
    family.server.network.requests.length = 0;
    return family;
}

async function advanceTime(durationMs) {
    await waitUntilIdle();
    await jest.advanceTimersByTimeAsync(durationMs);
    await waitUntilIdle();
}

test('queued operations are sent in order, and a pull follows', async () => {
    const {server, app, child} = await setUpWithoutLiveUpdates();
    await setOnline(app, false);
    await app.awards.openAward(await createCarrotAward(app, child));

    await setOnline(app, true);

    const requests = server.network.requests.filter(route => route !== 'GET /notifications');
    expect(requests.slice(0, 3)).toEqual(['POST /awards', 'PATCH /awards/{id}', 'GET /sync']);
});

test('an operation queued before a restart is sent after it', async () => {
    const {server, app, child} = await setUpFamily();
    await setOnline(app, false);
    await createCarrotAward(app, child);

    await setOnline(await restartApp(server, app), true);

    expect(server.database.awards).toHaveLength(1);
});

test.each([
    ['a 500', network => network.failNextRequest('POST /awards', 500)],
    ['a 429', network => network.failNextRequest('POST /awards', 429, 'rateLimited')],
    ['a dropped request', network => network.dropNextRequest('POST /awards')],
    ['a dropped response', network => network.dropNextResponse('POST /awards')],
    ['a timeout', network => network.holdNextRequest('POST /awards')],
])('an award is retried after %s and stored once', async (_name, addFault) => {
    const {server, app, child} = await setUpWithoutLiveUpdates();
    addFault(server.network);

    await createCarrotAward(app, child);
    await advanceTime(16_000);

    expect(server.database.awards).toHaveLength(1);
    expect(app.getState().pendingAwardIds.size).toBe(0);
});

test('the delay between retries doubles up to a minute', async () => {
    const {server, app, child} = await setUpWithoutLiveUpdates();
    const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0);
    server.network.isDown = true;
    await createCarrotAward(app, child);

    const delays = [];
    while (delays.length < 8) {
        await waitUntilIdle();
        const startTime = Date.now();
        await jest.advanceTimersToNextTimerAsync();
        delays.push(Date.now() - startTime);
    }
    randomSpy.mockRestore();

    // The lowest jitter halves each delay.
    expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a pull follows a failed send', async () => {
    const {server, app, child} = await setUpWithoutLiveUpdates();
    server.addAward(child);
    server.network.failNextRequest('POST /awards');

    await createCarrotAward(app, child);
    await waitUntilIdle();

    expect(app.getBalance(child)).toBe(10);
});

test.each([
    ['the response to the opening is lost', network => network.dropNextResponse('PATCH /awards/{id}')],
    ['the snapshot request fails', network => network.dropNextRequest('GET /sync')],
    ['the history request fails', network => network.dropNextRequest('GET /children/{id}/history')],
])('the balance neither jumps nor dips when %s', async (_name, addFault) => {
    const {server, app, child} = await setUpFamily();
    const award = await seedAward(server, child, {state: 'sealed'});
    const balances = recordValues(app, () => app.getBalance(child));
    addFault(server.network);

    await app.awards.openAward(award);
    await advanceTime(1000);

    expect(balances).toEqual([0, 10]);
});

test('a confirmed opening still counts after a restart that precedes the pull', async () => {
    const {server, app, child} = await setUpFamily();
    const award = await seedAward(server, child, {state: 'sealed'});
    const pull = server.network.holdNextRequest('GET /sync');
    await app.awards.openAward(award);
    await pull.arrival;
    await setOnline(app, false);

    const restartedApp = await restartApp(server, app);

    expect(restartedApp.getBalance(child)).toBe(10);
});

test("an award made offline in a limited badge's last minute is accepted the next day", async () => {
    const {server, app, child} = await setUpFamily();
    const windowEnd = Date.parse(app.getState().catalog.badgesById.get('limited-picnic').availableTo);
    await setOnline(app, false);
    jest.setSystemTime(windowEnd - 30_000);
    await createCarrotAward(app, child, {badgeId: 'limited-picnic'});

    jest.setSystemTime(windowEnd + 86_400_000);
    await setOnline(app, true);

    expect(server.database.awards).toMatchObject([{badgeId: 'limited-picnic'}]);
});
