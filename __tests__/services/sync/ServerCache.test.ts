import {StorageFullError} from '../../../src/services/errors';
import {
    createApp,
    createCarrotAward,
    listStoredKeys,
    recordValues,
    restartApp,
    seedAward,
    setOnline,
    setUpFamily,
    waitUntilIdle,
} from '../harness';

function damageCache(app, damageValue = () => '{') {
    const {entries} = app.device.storage;
    app.device.crashReporter.reportError = jest.fn();
    listStoredKeys(app, 'cache/').forEach(key => entries.set(key, damageValue(entries.get(key), key)));
}

const damageChunks = damageValue => (value, key) => (key.endsWith('manifest') ? value : damageValue(value));

test('the app starts from the cache without a request', async () => {
    const {server, app, child} = await setUpFamily();
    Array.from({length: 120}, () => server.addAward(child));
    await waitUntilIdle();
    await setOnline(app, false);
    server.network.requests.length = 0;

    const restartedApp = await restartApp(server, app);

    expect(restartedApp.getState()).toEqual(app.getState());
    expect(server.network.requests).toEqual([]);
});

test.each([
    ['every value is invalid JSON', () => '{'],
    ['the manifest has the wrong shape', (value, key) => (key.endsWith('manifest') ? '[1]' : value)],
    ['the manifest lacks tables', (value, key) => (key.endsWith('manifest') ? '{"user":[]}' : value)],
    ['chunks are truncated', damageChunks(value => value.slice(0, -5))],
    ['chunks have lost their rows', damageChunks(() => '[]')],
    ['chunks are missing', damageChunks(() => undefined)],
])('the cache is rebuilt and the queue kept when %s', async (_name, damageValue) => {
    const {server, app, child} = await setUpFamily();
    await seedAward(server, child, {badgeId: 'egg'});
    await setOnline(app, false);
    await createCarrotAward(app, child);
    damageCache(app, damageValue);

    const restartedApp = await restartApp(server, app);
    await setOnline(restartedApp, true);

    expect(restartedApp.getAwards(child)).toMatchObject([{badgeId: 'carrot'}, {badgeId: 'egg'}]);
});

test('the report of a damaged cache quotes none of its content', async () => {
    const {server, app} = await setUpFamily();
    damageCache(app, () => 'Mia');

    await restartApp(server, app);

    expect(app.device.crashReporter.reportError.mock.calls).toEqual([
        [new Error('the stored cache was damaged and has been deleted')],
    ]);
});

test('a rebuilt cache does not count a confirmed award twice', async () => {
    const {server, app, child} = await setUpFamily();
    await setOnline(app, false);
    const award = await createCarrotAward(app, child);
    await app.awards.openAward(award);
    server.network.holdNextRequest('GET /sync');
    await setOnline(app, true);
    await app.stop();
    damageCache(app);
    const restartedApp = createApp(server, app.device);
    const balances = recordValues(restartedApp, () => restartedApp.getBalance(child));

    await restartedApp.start();
    await waitUntilIdle();

    expect(balances).toEqual([undefined, award.amount]);
});

test('a write that stops before the manifest leaves balance and rows at their previous revision', async () => {
    const {server, app, child} = await setUpFamily();
    await seedAward(server, child);
    const {storage} = app.device;
    const setMany = storage.setMany.bind(storage);
    storage.setMany = entries =>
        Object.keys(entries)[0].endsWith('manifest') ? Promise.reject(new Error('interrupted')) : setMany(entries);
    await seedAward(server, child);
    await setOnline(app, false);

    const restartedApp = await restartApp(server, app);

    expect(restartedApp.getBalance(child)).toBe(10);
    expect(restartedApp.getAwards(child)).toHaveLength(1);
});

test('an award on a full disk is refused and not shown', async () => {
    const {app, child} = await setUpFamily();
    app.device.storage.isDiskFull = true;

    await expect(createCarrotAward(app, child)).rejects.toBeInstanceOf(StorageFullError);

    expect(app.getAwards(child)).toEqual([]);
});

test('a pull on a full disk shows the new data and reports the failed write', async () => {
    const {server, app, child} = await setUpFamily();
    app.device.storage.isDiskFull = true;

    await seedAward(server, child);

    expect(app.getBalance(child)).toBe(10);
    expect(app.getState().sync.error).toBeInstanceOf(StorageFullError);
});

test('data pulled on a full disk is stored once there is space', async () => {
    const {server, app, child} = await setUpFamily();
    app.device.storage.isDiskFull = true;
    await seedAward(server, child);

    app.device.storage.isDiskFull = false;
    await app.sync.refreshData();

    await setOnline(app, false);
    expect((await restartApp(server, app)).getBalance(child)).toBe(10);
});

test('one award among 10,000 writes less than 100 KB', async () => {
    const {server, app, child} = await setUpFamily();
    server.areLiveUpdatesEnabled = false;
    Array.from({length: 10_049}, () => server.addAward(child));
    await app.sync.refreshData();
    const setManySpy = jest.spyOn(app.device.storage, 'setMany');

    await createCarrotAward(app, child);
    await waitUntilIdle();

    expect(app.getState().children[0].revision).toBe(10_050);
    expect(JSON.stringify(setManySpy.mock.calls).length).toBeLessThan(100_000);
});

test('replaced chunks are deleted', async () => {
    const {server, app, child} = await setUpFamily();
    await seedAward(server, child);
    const keyCount = listStoredKeys(app, 'cache/').length;

    await seedAward(server, child);

    expect(listStoredKeys(app, 'cache/')).toHaveLength(keyCount);
});

test('a cache in an earlier format is deleted at the start', async () => {
    const {server, app, parent} = await setUpFamily();
    app.device.storage.entries.set(`cache/v0/${parent.id}/manifest`, '{}');

    await restartApp(server, app);

    expect(listStoredKeys(app, 'cache/v0/')).toEqual([]);
});

test('a damaged queue entry does not affect the others', async () => {
    const {server, app, child} = await setUpFamily();
    await setOnline(app, false);
    await createCarrotAward(app, child);
    await createCarrotAward(app, child, {badgeId: 'egg'});
    app.device.crashReporter.reportError = jest.fn();
    app.device.storage.entries.set(listStoredKeys(app, 'queue/')[0], '{');

    const restartedApp = await restartApp(server, app);

    expect(restartedApp.getAwards(child)).toMatchObject([{badgeId: 'egg'}]);
});
