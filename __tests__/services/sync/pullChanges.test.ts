import {FakeServer} from '../../../dev/fakes/server/FakeServer';
import {describeError} from '../../../src/services/describeError';
import {
    createCarrotAward,
    recordValues,
    seedAward,
    setOnline,
    setUpFamily,
    setUpSharedChild,
    startSignedInApp,
    waitUntilIdle,
} from '../harness';

const HISTORY_ROUTE = 'GET /children/{id}/history';

test('a pull without changes is one request', async () => {
    const {server, app} = await setUpFamily();
    server.network.requests.length = 0;

    await app.sync.refreshData();

    expect(server.network.requests).toEqual(['GET /sync']);
});

test('a history of several pages changes the balance once', async () => {
    const {server, app, child} = await setUpFamily();
    const balances = recordValues(app, () => app.getBalance(child));

    Array.from({length: 450}, () => server.addAward(child));
    await waitUntilIdle();

    expect(balances).toEqual([0, 4500]);
    expect(app.getAwards(child)).toHaveLength(450);
});

test('an exclusion applies ahead of the history, and the balance does not', async () => {
    const {server, app, child} = await setUpFamily();
    const history = server.network.holdNextRequest(HISTORY_ROUTE);

    server.addAward(child);
    server.updateChild(child, {excludedAllergens: ['egg']});
    await history.arrival;

    expect(app.getState().children).toMatchObject([{hiddenFoodIds: ['egg'], balance: 0}]);
});

test('a new child shows with its balance ahead of its history', async () => {
    const {server, app, parent} = await setUpFamily();
    const history = server.network.holdNextRequest(HISTORY_ROUTE);

    const sibling = server.addChild(parent, {balance: 40});
    await history.arrival;

    expect(app.getBalance(sibling)).toBe(40);
    expect(app.getState().histories[sibling.id].isLoaded).toBe(false);
});

test('the currency and the converted reward costs change together', async () => {
    const {server, app, child} = await setUpFamily();
    server.addReward(child, {cost: 25});
    await waitUntilIdle();
    const costs = recordValues(app, state => `${state.rewards[child.id][0].cost} ${state.children[0].currency}`);

    server.updateChild(child, {currency: 'stars'});
    await waitUntilIdle();

    expect(costs).toEqual(['25 points', '2 stars']);
});

test('a snapshot from before a write does not undo that write', async () => {
    const {server, app, child} = await setUpFamily();
    const names = recordValues(app, state => state.children[0].name);
    const snapshot = server.network.holdNextResponse('GET /sync');
    app.sync.refreshData();
    await snapshot.arrival;

    await app.children.updateChild(child.id, {name: 'Amelia'});
    snapshot.release();
    await waitUntilIdle();

    expect(names).toEqual(['Mia', 'Amelia']);
});

test('a changed catalogue is fetched again', async () => {
    const {server, app} = await setUpFamily();
    server.database.catalog.quests = [];

    await app.sync.refreshData();

    expect(app.getState().catalog.quests).toEqual([]);
});

test('the history is replaced when the server was restored to an earlier revision', async () => {
    const {server, app, child} = await setUpFamily();
    await seedAward(server, child);
    server.database.awards = [];
    Object.assign(child, {revision: 0, balance: 0});

    await app.sync.refreshData();

    expect(app.getAwards(child)).toEqual([]);
    expect(app.getBalance(child)).toBe(0);
});

test('a revoked child leaves nothing in storage, not even queued operations', async () => {
    const {server, carerApp, child, membership} = await setUpSharedChild();
    await seedAward(server, child);
    await setOnline(carerApp, false);
    await createCarrotAward(carerApp, child);
    server.revokeMembership(membership);

    await setOnline(carerApp, true);

    expect(carerApp.getState()).toMatchObject({children: [], failedOperations: []});
    expect(JSON.stringify([...carerApp.device.storage.entries])).not.toContain(child.id);
});

test('a failed first pull is reported as not loaded', async () => {
    const server = new FakeServer();
    server.network.failNextRequest('GET /sync');
    server.network.failNextRequest('GET /sync');

    const app = await startSignedInApp(server, 'parent');

    expect(app.getState().sync).toMatchObject({hasLoaded: false, isSyncing: false, error: {status: 500}});
});

test('an unreachable server is not reported as being offline', async () => {
    const {server, app} = await setUpFamily();
    server.network.isDown = true;

    await app.sync.refreshData();

    expect(describeError(app.getState().sync.error)).toBe(
        "We couldn't reach Nibblecrate. Please try again in a moment.",
    );
});
