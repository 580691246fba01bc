import {
    selectAuthorName,
    selectChild,
    selectHistory,
    selectLedgerSummary,
    selectMemberships,
    selectQuestProgress,
    selectRewards,
    selectUnsentCount,
} from '../../../src/services/store/selectors';
import {
    createCarrotAward,
    recordValues,
    seedAward,
    setOnline,
    setUpFamily,
    setUpSharedChild,
    waitUntilIdle,
} from '../harness';

test('a pull without changes replaces only the sync status', async () => {
    const {server, app, child} = await setUpFamily();
    server.addReward(child);
    await seedAward(server, child);
    const previousState = app.getState();

    await app.sync.refreshData();

    const changedParts = Object.keys(previousState).filter(part => app.getState()[part] !== previousState[part]);
    expect(changedParts).toEqual(['sync']);
});

test.each([selectChild, selectHistory, selectLedgerSummary, selectMemberships, selectQuestProgress, selectRewards])(
    "%p keeps its result when a sibling's award syncs",
    async selectValue => {
        const {server, app, parent, child} = await setUpFamily();
        const sibling = server.addChild(parent, {name: 'Noah'});
        await seedAward(server, child);
        const results = recordValues(app, state => selectValue(state, child.id));

        await app.awards.openAward(await createCarrotAward(app, sibling));
        await waitUntilIdle();

        expect(results).toHaveLength(1);
    },
);

test('opening the last badge of a quest brings one quest crate', async () => {
    const {server, app, child} = await setUpFamily();
    await seedAward(server, child, {badgeId: 'cucumber'});

    await app.awards.openAward(await createCarrotAward(app, child));
    await waitUntilIdle();

    const {sealedAwards} = selectLedgerSummary(app.getState(), child.id);
    expect(sealedAwards).toMatchObject([{badgeId: 'quest-crunch-club', amount: 0}]);
});

test("a revoked member's name stays on their awards", async () => {
    const {server, app, child, carer, membership} = await setUpSharedChild();
    server.revokeMembership(membership);

    const award = await seedAward(server, child, {awardedBy: carer.id});

    expect(selectAuthorName(app.getState(), award)).toBe('Gran');
});

test('an award with several unsent operations counts once', async () => {
    const {app, child} = await setUpFamily();
    await setOnline(app, false);

    await app.awards.openAward(await createCarrotAward(app, child));

    expect(selectUnsentCount(app.getState())).toBe(1);
});
