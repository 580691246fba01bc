import {OfflineError, UnreachableError} from '../../src/services/errors';
import {restartApp, seedAward, setOnline, setUpFamily, waitUntilIdle} from './harness';

async function setUpReward(balance) {
    const family = await setUpFamily({balance});
    const newReward = {childId: family.child.id, title: 'Park trip', cost: 25, imageName: 'reward-playground'};
    const reward = await family.app.rewards.createReward(newReward);
    await waitUntilIdle();
    return {...family, reward};
}

/** The server charges for the reward, but neither its response nor the next pull reaches the app. */
async function setUpUnansweredRedemption() {
    const setup = await setUpReward(100);
    const {server, app, reward} = setup;
    server.areLiveUpdatesEnabled = false;
    server.network.dropNextResponse('POST /redemptions');
    server.network.dropNextRequest('GET /sync');
    await expect(app.rewards.redeemReward(reward, '1234')).rejects.toBeInstanceOf(UnreachableError);
    return setup;
}

test('an archived reward stays in the store', async () => {
    const {app, child, reward} = await setUpReward(0);

    await app.rewards.updateReward(reward.id, {archived: true});

    expect(app.getState().rewards[child.id]).toMatchObject([{title: 'Park trip', archived: true}]);
});

test('the balance and history show a redemption when the call resolves', async () => {
    const {app, child, reward} = await setUpReward(30);

    await app.rewards.redeemReward(reward, '1234');

    expect(app.getBalance(child)).toBe(5);
    expect(app.getState().histories[child.id].redemptions).toMatchObject([{title: 'Park trip', cost: 25}]);
});

test('a queued opening is sent before the redemption that spends it', async () => {
    const {server, app, child, reward} = await setUpReward(20);
    server.network.dropNextRequest('PATCH /awards/{id}');
    await app.awards.openAward(await seedAward(server, child, {state: 'sealed'}));

    await app.rewards.redeemReward(reward, '1234');

    expect(app.getBalance(child)).toBe(5);
});

test('redeeming needs a connection', async () => {
    const {app, reward} = await setUpReward(30);
    await setOnline(app, false);

    await expect(app.rewards.redeemReward(reward, '1234')).rejects.toBeInstanceOf(OfflineError);
});

test('a double tap charges once', async () => {
    const {app, child, reward} = await setUpReward(100);

    await Promise.all([app.rewards.redeemReward(reward, '1234'), app.rewards.redeemReward(reward, '1234')]);

    expect(app.getBalance(child)).toBe(75);
});

test('a second redemption after a successful one charges again', async () => {
    const {app, child, reward} = await setUpReward(100);
    await app.rewards.redeemReward(reward, '1234');

    await app.rewards.redeemReward(reward, '1234');

    expect(app.getBalance(child)).toBe(50);
});

test('a redemption whose response is lost succeeds when the pull shows it', async () => {
    const {server, app, reward} = await setUpReward(30);
    server.network.dropNextResponse('POST /redemptions');

    await expect(app.rewards.redeemReward(reward, '1234')).resolves.toMatchObject({cost: 25});
});

test('retrying an unanswered redemption after a restart charges once', async () => {
    const {server, app, child, reward} = await setUpUnansweredRedemption();
    const restartedApp = await restartApp(server, app);

    await restartedApp.rewards.redeemReward(reward, '1234');

    expect(restartedApp.getBalance(child)).toBe(75);
});

test('redeeming a day after an unanswered redemption appeared in history charges again', async () => {
    const {app, child, reward} = await setUpUnansweredRedemption();
    await app.sync.refreshData();
    jest.advanceTimersByTime(86_400_000);

    await app.rewards.redeemReward(reward, '1234');

    expect(app.getBalance(child)).toBe(50);
});

test('redeeming after an unanswered redemption was refunded charges again', async () => {
    const {server, app, child, reward} = await setUpUnansweredRedemption();
    await app.rewards.refundRedemption(server.database.redemptions[0].id);

    await app.rewards.redeemReward(reward, '1234');

    expect(app.getBalance(child)).toBe(75);
});

test('a wrong PIN on the retry of a stored redemption does not become the offline PIN', async () => {
    const {app, reward} = await setUpUnansweredRedemption();
    await app.pin.verifyPin('1234');

    await app.rewards.redeemReward(reward, '0000');

    await setOnline(app, false);
    await expect(app.pin.verifyPin('0000')).rejects.toMatchObject({errorCode: 'wrongPin'});
});

test('a wrong PIN deducts nothing and signs nobody out', async () => {
    const {app, reward} = await setUpReward(30);

    const redemption = app.rewards.redeemReward(reward, '0000');

    await expect(redemption).rejects.toMatchObject({errorCode: 'wrongPin', details: {attemptsRemaining: 4}});
    expect(app.getState()).toMatchObject({sessionStatus: 'signedIn', children: [{balance: 30}]});
});

test('a cost that has just changed is not charged', async () => {
    const {server, app, reward} = await setUpReward(100);
    server.updateReward(reward, {cost: 60});

    await expect(app.rewards.redeemReward(reward, '1234')).rejects.toMatchObject({errorCode: 'costChanged'});
});

test('a refund restores the balance', async () => {
    const {app, child, reward} = await setUpReward(30);
    const redemption = await app.rewards.redeemReward(reward, '1234');

    await app.rewards.refundRedemption(redemption.id);

    expect(app.getBalance(child)).toBe(30);
});
