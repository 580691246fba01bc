import {isBadgeAwardable} from '../../src/entities/visibility';
import {describeError} from '../../src/services/describeError';
import {createCarrotAward, setOnline, setUpFamily, waitUntilIdle} from './harness';

const image = {uri: 'file:///badge.jpg', formValue: new Blob(['image'])};

async function setUpSharedBadge(childFields = {}) {
    const family = await setUpFamily(childFields);
    const creator = family.server.addUser('creator', {displayName: 'Sam'});
    return {...family, badge: family.server.addCustomBadge(creator, {id: 'satay', foodId: 'peanut'})};
}

function isAwardable(app, badgeId) {
    const {catalog, children} = app.getState();
    return isBadgeAwardable(catalog.badgesById.get(badgeId), children[0], catalog, new Date());
}

test('a created badge is uploaded with every fact', async () => {
    const {app} = await setUpFamily();

    await app.badges.createBadge({name: 'Soup', foodId: 'carrot', trivia: ['One', 'Two'], image});

    expect(app.getState().catalog.customBadges).toMatchObject([{name: 'Soup', trivia: ['One', 'Two']}]);
});

test('a created food arrives together with its exclusion', async () => {
    const {app} = await setUpFamily({excludedAllergens: ['sesame']});

    const food = await app.badges.createFood({name: 'Halva', category: 'dishes', allergens: ['sesame']});

    expect(app.getState().catalog.foodsById.get(food.id).name).toBe('Halva');
    expect(app.getState().children[0].hiddenFoodIds).toEqual([food.id]);
});

test('a preview adds nothing to the catalogue', async () => {
    const {app, badge} = await setUpSharedBadge();

    const preview = await app.badges.previewBadge(badge.shareCode);
    await waitUntilIdle();

    expect(preview.food.name).toBe('Peanuts');
    expect(app.getState().catalog.customBadges).toEqual([]);
});

test('a redeemed badge can be awarded offline', async () => {
    const {app, child, badge} = await setUpSharedBadge();
    await app.badges.redeemBadge(badge.shareCode);
    await setOnline(app, false);

    await createCarrotAward(app, child, {badgeId: 'satay'});

    expect(app.getAwards(child)).toMatchObject([{badgeId: 'satay'}]);
});

test('a redeemed peanut badge is hidden from a child with peanuts excluded', async () => {
    const {app, badge} = await setUpSharedBadge({excludedAllergens: ['peanut']});

    await app.badges.redeemBadge(badge.shareCode);

    expect(isAwardable(app, 'satay')).toBe(false);
});

test('a removed badge stays known for history but cannot be awarded', async () => {
    const {server, app, child, badge} = await setUpSharedBadge();
    await app.badges.redeemBadge(badge.shareCode);
    server.addAward(child, {badgeId: 'satay'});

    await app.badges.removeBadge('satay');

    expect(isAwardable(app, 'satay')).toBe(false);
});

test('a badge that is no longer shared has no code', async () => {
    const {server, app, parent} = await setUpFamily();
    const badge = server.addCustomBadge(parent);

    await app.badges.stopSharingBadge(badge.id);

    expect(app.getState().catalog.customBadges).toMatchObject([{shareCode: null}]);
});

test('an unknown code reads "Code not found"', async () => {
    const {app} = await setUpFamily();

    expect(await app.badges.redeemBadge('ZZZZZZZZ').catch(describeError)).toBe('Code not found');
});

test('a repeated code reads "Already in your catalogue"', async () => {
    const {app, badge} = await setUpSharedBadge();
    await app.badges.redeemBadge(badge.shareCode);

    expect(await app.badges.redeemBadge(badge.shareCode).catch(describeError)).toBe('Already in your catalogue');
});

test('an image is prefetched after each sync until the download succeeds', async () => {
    const {app, badge} = await setUpSharedBadge();
    const prefetchSpy = jest.spyOn(app.device.imageCache, 'prefetchImage').mockRejectedValueOnce(new Error('timeout'));

    await app.badges.redeemBadge(badge.shareCode);
    await app.sync.refreshData();
    await app.sync.refreshData();

    const url = 'https://nibblecrate.test/badge-images/satay';
    expect(prefetchSpy.mock.calls).toEqual([[url], [url]]);
});
