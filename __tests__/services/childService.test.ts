import {OfflineError, UnreachableError} from '../../src/services/errors';
import {createCarrotAward, setOnline, setUpFamily} from './harness';

const newChild = {name: 'Leo', birthYear: 2022, currency: 'stars', avatarColor: '#BFE3FF'};

test('a created child is in the store without waiting for a pull', async () => {
    const {server, app} = await setUpFamily();
    server.network.holdNextRequest('GET /sync');

    await app.children.createChild(newChild);

    expect(app.getState().children).toMatchObject([{name: 'Mia'}, {name: 'Leo', balance: 0}]);
});

test('saving again after a lost response creates one child', async () => {
    const {server, app} = await setUpFamily();
    server.network.dropNextResponse('POST /children');
    await expect(app.children.createChild(newChild)).rejects.toBeInstanceOf(UnreachableError);

    await app.children.createChild(newChild);

    expect(server.database.children).toMatchObject([{name: 'Mia'}, {name: 'Leo'}]);
});

test('creating a child needs a connection', async () => {
    const {app} = await setUpFamily();
    await setOnline(app, false);

    await expect(app.children.createChild(newChild)).rejects.toBeInstanceOf(OfflineError);
});

test('a saved exclusion hides its foods without waiting for a pull', async () => {
    const {server, app, child} = await setUpFamily();
    server.network.holdNextRequest('GET /sync');

    await app.children.updateChild(child.id, {excludedAllergens: ['peanut']});

    expect(app.getState().children[0].hiddenFoodIds).toEqual(['peanut', 'peanut-butter']);
});

test('a preview of exclusions saves nothing', async () => {
    const {app, child} = await setUpFamily();
    const exclusions = {excludedFoodIds: [], excludedCategories: [], excludedAllergens: ['egg']};

    const hiddenItems = await app.children.previewExclusions(child.id, exclusions);

    expect(hiddenItems.hiddenRecipeIds).toEqual(['broccoli-frittata']);
    expect(child.excludedAllergens).toEqual([]);
});

test('a currency switch is in the store when the call resolves', async () => {
    const {app, child} = await setUpFamily({lifetimeTotal: 50});

    await app.children.updateChild(child.id, {currency: 'stars'});

    expect(app.getState().children).toMatchObject([{currency: 'stars', lifetimeTotal: 2}]);
});

test('a queued crate blocks a currency switch', async () => {
    const {server, app, child} = await setUpFamily();
    server.network.dropNextRequest('POST /awards');
    await createCarrotAward(app, child);

    const update = app.children.updateChild(child.id, {currency: 'stars'});

    await expect(update).rejects.toMatchObject({errorCode: 'currencySwitchBlocked'});
});

test('two foods pinned at once are both kept', async () => {
    const {app, child} = await setUpFamily();

    await Promise.all(['carrot', 'egg'].map(foodId => app.children.setFoodPinned(child.id, foodId, true)));

    expect(app.getState().children[0].pinnedFoodIds).toEqual(['carrot', 'egg']);
});

test('a deleted child leaves the store', async () => {
    const {app, child} = await setUpFamily();

    await app.children.deleteChild(child.id);

    expect(app.getState().children).toEqual([]);
});
