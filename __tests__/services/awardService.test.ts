import {
    createCarrotAward,
    listStoredKeys,
    recordValues,
    restartApp,
    seedAward,
    setOnline,
    setUpFamily,
    setUpSharedChild,
    waitUntilIdle,
} from './harness';

test('a sealed crate adds nothing to the balance', async () => {
    const {app, child} = await setUpFamily();

    await createCarrotAward(app, child);

    expect(app.getAwards(child)).toMatchObject([{state: 'sealed', baseAmount: 10}]);
    expect(app.getBalance(child)).toBe(0);
});

test('a crate awarded and opened offline keeps its rarity, fact and amount after sync', async () => {
    const {server, app, child} = await setUpFamily();
    await setOnline(app, false);
    const award = await createCarrotAward(app, child);
    await app.awards.openAward(award);

    await setOnline(app, true);

    const {rarity, triviaShown, amount} = award;
    expect(server.database.awards).toMatchObject([{rarity, triviaShown, amount, state: 'opened'}]);
    expect(app.getBalance(child)).toBe(amount);
});

test('an award is marked as pending until the server confirms it', async () => {
    const {app, child} = await setUpFamily();
    const pendingCounts = recordValues(app, state => state.pendingAwardIds.size);

    await createCarrotAward(app, child);
    await waitUntilIdle();

    expect(pendingCounts).toEqual([0, 1, 0]);
});

test('an operation leaves storage once the cache holds its effect', async () => {
    const {app, child} = await setUpFamily();

    await createCarrotAward(app, child);
    await waitUntilIdle();

    expect(listStoredKeys(app, 'queue/')).toEqual([]);
});

test('a double tap on a crate counts its amount once', async () => {
    const {server, app, child} = await setUpFamily();
    const award = await seedAward(server, child, {state: 'sealed'});
    const balances = recordValues(app, () => app.getBalance(child));

    await Promise.all([app.awards.openAward(award), app.awards.openAward(award)]);
    await waitUntilIdle();

    expect(balances).toEqual([0, 10]);
});

test('a badge of an excluded food cannot be awarded', async () => {
    const {app, child} = await setUpFamily({excludedAllergens: ['peanut']});

    const creation = createCarrotAward(app, child, {badgeId: 'peanut-butter'});

    await expect(creation).rejects.toMatchObject({errorCode: 'badgeUnavailable'});
});

test('a blank note is stored as null', async () => {
    const {app, child} = await setUpFamily();

    const award = await createCarrotAward(app, child, {note: '  '});

    expect(award.note).toBeNull();
});

test('a note written offline survives a restart', async () => {
    const {server, app, child} = await setUpFamily();
    const award = await seedAward(server, child);
    await setOnline(app, false);
    await app.awards.editAward(award, {note: ' Roasted 🥕 '});

    const restartedApp = await restartApp(server, app);

    expect(restartedApp.getAwards(child)).toMatchObject([{note: 'Roasted 🥕'}]);
});

test("an edit keeps another member's change to a field that it did not touch", async () => {
    const {server, app, child} = await setUpFamily();
    const award = await seedAward(server, child);
    server.updateAward(award, {rating: 'liked'});

    await app.awards.editAward(award, {rating: null, exposureLevel: 'tasted'});
    await waitUntilIdle();

    expect(app.getAwards(child)).toMatchObject([{rating: 'liked', exposureLevel: 'tasted'}]);
});

test('an edit without changes sends nothing', async () => {
    const {server, app, child} = await setUpFamily();
    const award = await seedAward(server, child, {note: 'Raw'});

    await app.awards.editAward(award, {note: 'Raw '});
    await waitUntilIdle();

    expect(server.network.requests).not.toContain('PATCH /awards/{id}');
});

test('voiding offline takes back the stored amount', async () => {
    const {server, app, child} = await setUpFamily({balance: 5});
    const award = await seedAward(server, child, {rarity: 'rare'});
    await setOnline(app, false);

    await app.awards.voidAward(award);

    expect(app.getBalance(child)).toBe(5);
});

test('voiding is refused when the balance no longer covers the award', async () => {
    const {server, app, child} = await setUpFamily();
    const award = await seedAward(server, child);
    server.addRedemption(server.addReward(child, {cost: 5}));
    await waitUntilIdle();

    await expect(app.awards.voidAward(award)).rejects.toMatchObject({errorCode: 'insufficientBalance'});
});

test("a carer cannot void the parent's award", async () => {
    const {server, carerApp, child} = await setUpSharedChild();
    const award = await seedAward(server, child);

    await expect(carerApp.awards.voidAward(award)).rejects.toMatchObject({errorCode: 'forbidden'});
});
