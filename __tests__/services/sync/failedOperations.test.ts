import {
    createCarrotAward,
    listStoredKeys,
    restartApp,
    seedAward,
    setOnline,
    setUpFamily,
    waitUntilIdle,
} from '../harness';

/** The server refuses a carrot award that was opened and annotated offline. An egg award is queued behind it. */
async function setUpRefusedAward() {
    const family = await setUpFamily();
    const {server, app, child} = family;
    await setOnline(app, false);
    const award = await createCarrotAward(app, child, {note: 'Raw'});
    await app.awards.openAward(award);
    await app.awards.editAward(award, {note: 'Roasted'});
    await createCarrotAward(app, child, {badgeId: 'egg'});
    server.network.failNextRequest('POST /awards', 422, 'badgeUnavailable');
    await setOnline(app, true);
    return {...family, failure: app.getState().failedOperations[0]};
}

/** Another member writes "Boiled" while this device, offline, writes two notes and a rating. */
async function setUpNoteConflict() {
    const family = await setUpFamily();
    const {server, app, child} = family;
    const award = await seedAward(server, child);
    await setOnline(app, false);
    await app.awards.editAward(award, {note: 'Raw', rating: 'liked'});
    await app.awards.editAward(app.getAwards(child)[0], {note: 'Roasted'});
    server.updateAward(award, {note: 'Boiled'});
    await setOnline(app, true);
    return {...family, failure: app.getState().failedOperations[0]};
}

test('a refused award and its dependent operations are one failure, with the latest note', async () => {
    const {app} = await setUpRefusedAward();

    expect(app.getState().failedOperations).toMatchObject([
        {type: 'create', badgeId: 'carrot', note: 'Roasted', error: {errorCode: 'badgeUnavailable'}},
    ]);
});

test('a refused award does not count towards the balance', async () => {
    const {app, child} = await setUpRefusedAward();

    expect(app.getBalance(child)).toBe(0);
});

test('the queue continues after a refusal', async () => {
    const {server} = await setUpRefusedAward();

    expect(server.database.awards).toMatchObject([{badgeId: 'egg'}]);
});

test('a retry sends the refused award and its dependent operations', async () => {
    const {server, app, failure} = await setUpRefusedAward();

    await app.awards.retryOperation(failure.id);
    await waitUntilIdle();

    expect(server.database.awards[1]).toMatchObject({badgeId: 'carrot', state: 'opened', note: 'Roasted'});
});

test('discarding deletes the refused award and its dependent operations', async () => {
    const {app, failure} = await setUpRefusedAward();

    await app.awards.discardOperation(failure.id);

    expect(listStoredKeys(app, 'queue/')).toEqual([]);
});

test('a note conflict keeps both texts across a restart', async () => {
    const {server, app} = await setUpNoteConflict();

    const restartedApp = await restartApp(server, app);

    expect(restartedApp.getState().failedOperations).toMatchObject([
        {type: 'edit', note: 'Roasted', error: {errorCode: 'noteConflict', details: {currentNote: 'Boiled'}}},
    ]);
});

test.each([
    ['mine', 'Roasted'],
    ['theirs', 'Boiled'],
])('choosing %s saves the note "%s" and the rating', async (keptNote, expectedNote) => {
    const {server, app, failure} = await setUpNoteConflict();

    await app.awards.resolveNoteConflict(failure.id, keptNote);
    await waitUntilIdle();

    expect(server.database.awards).toMatchObject([{note: expectedNote, rating: 'liked'}]);
    expect(app.getState().failedOperations).toEqual([]);
});

test.each(['mine', 'theirs'])('choosing %s does not undo a rating that was changed since', async keptNote => {
    const {server, app, child, failure} = await setUpNoteConflict();
    await app.awards.editAward(app.getAwards(child)[0], {rating: 'disliked'});
    await waitUntilIdle();

    await app.awards.resolveNoteConflict(failure.id, keptNote);
    await waitUntilIdle();

    expect(server.database.awards).toMatchObject([{rating: 'disliked'}]);
});

test('an offline void of points that were spent meanwhile fails without a negative balance', async () => {
    const {server, app, child} = await setUpFamily();
    const award = await seedAward(server, child);
    await setOnline(app, false);
    await app.awards.voidAward(award);
    server.addRedemption(server.addReward(child, {cost: 6}));

    await setOnline(app, true);

    expect(app.getBalance(child)).toBe(4);
    expect(app.getState().failedOperations).toMatchObject([{type: 'void', error: {errorCode: 'insufficientBalance'}}]);
});

test('a refused void shows the cached sealed crate until the next pull', async () => {
    const {server, app, child} = await setUpFamily();
    const award = await app.awards.createAward({childId: child.id, badgeId: 'carrot', baseAmount: 10});
    await waitUntilIdle();
    server.network.failNextRequest('PATCH /awards/{id}', 409, 'insufficientBalance');
    server.network.holdNextRequest('GET /sync');

    await app.awards.voidAward(award);
    await waitUntilIdle();

    expect(app.getAwards(child)).toMatchObject([{state: 'sealed'}]);
    expect(app.getState().failedOperations).toMatchObject([{type: 'void'}]);
});
