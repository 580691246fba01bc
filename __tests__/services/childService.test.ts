import {OfflineError, UnreachableError} from '../../src/services/errors';
import {createCarrotAward, setOnline, setUpFamily} from './harness';

const newChild = {name: 'Leo', birthYear: 2022, currency: 'stars', avatarColor: '#BFE3FF'};
const noExclusions = {excludedFoodIds: [], excludedCategories: [], excludedAllergens: []};
const eggExclusions = {...noExclusions, excludedAllergens: ['egg']};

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

test("saving exclusions keeps another member's allergen that was not pulled yet", async () => {
    const {server, app, child} = await setUpFamily();
    server.areLiveUpdatesEnabled = false;
    server.updateChild(child, {excludedAllergens: ['peanut']});

    await app.children.updateExclusions(child.id, noExclusions, eggExclusions);

    expect(child.excludedAllergens).toEqual(['peanut', 'egg']);
});

test('saving exclusions keeps an allergen that another member saves at the same moment', async () => {
    const {server, app, child} = await setUpFamily();
    const request = server.network.holdNextRequest('PATCH /children/{id}');
    const update = app.children.updateExclusions(child.id, noExclusions, eggExclusions);
    await request.arrival;

    server.updateChild(child, {excludedAllergens: ['peanut']});
    request.release();
    await update;

    expect(child.excludedAllergens).toEqual(['peanut', 'egg']);
});

test("exclusions are not saved when the server's rules cannot be read", async () => {
    const {server, app, child} = await setUpFamily();
    server.network.dropNextRequest('GET /sync');

    const update = app.children.updateExclusions(child.id, noExclusions, eggExclusions);

    await expect(update).rejects.toBeInstanceOf(UnreachableError);
    expect(child.excludedAllergens).toEqual([]);
});

test('unchanged exclusions send no request', async () => {
    const {server, app, child} = await setUpFamily();
    server.network.requests.length = 0;

    await app.children.updateExclusions(child.id, noExclusions, noExclusions);

    expect(server.network.requests).toEqual([]);
});

test('a preview of exclusions saves nothing', async () => {
    const {app, child} = await setUpFamily();

    const hiddenItems = await app.children.previewExclusions(child.id, eggExclusions);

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

test("pinning a food keeps another member's pin that was not pulled yet", async () => {
    const {server, app, child} = await setUpFamily();
    server.areLiveUpdatesEnabled = false;
    server.updateChild(child, {pinnedFoodIds: ['egg']});

    await app.children.setFoodPinned(child.id, 'carrot', true);

    expect(child.pinnedFoodIds).toEqual(['egg', 'carrot']);
});

test('a deleted child leaves the store', async () => {
    const {app, child} = await setUpFamily();

    await app.children.deleteChild(child.id);

    expect(app.getState().children).toEqual([]);
});
