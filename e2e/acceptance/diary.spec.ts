import {readFile} from 'node:fs/promises';
import {expect, test} from '../support/fixtures';
import {awardBadge, openProfile} from '../support/flows';

for (const {timezoneId, mealTime, readerTimezoneId} of [
    {timezoneId: 'America/Los_Angeles', mealTime: '2025-06-10T19:00:00-07:00', readerTimezoneId: 'Pacific/Auckland'},
    {timezoneId: 'Pacific/Auckland', mealTime: '2025-06-10T07:00:00+12:00', readerTimezoneId: 'America/Los_Angeles'},
]) {
    test(`a meal in ${timezoneId} keeps its date in ${readerTimezoneId}`, async ({parent, launchApp}) => {
        const carer = await parent.createCarer(await parent.createChild());
        const parentApp = await launchApp(parent, {timezoneId});
        await parentApp.page.clock.setSystemTime(mealTime);
        const carerApp = await launchApp(carer, {timezoneId: readerTimezoneId});
        await carerApp.page.clock.setSystemTime('2025-06-20T12:00:00Z');

        await awardBadge(parentApp, 'Mia', 'Carrot');
        await openProfile(parentApp, 'Mia', 'History');
        await openProfile(carerApp, 'Mia', 'History');

        await expect(parentApp.getControl('Today', 'heading')).toBeVisible();
        await expect(carerApp.getControl('Tue 10 Jun', 'heading')).toBeVisible();
    });
}

test('progress counts food tries alone, and is available offline', async ({parent, launchApp}) => {
    const mia = await parent.createChild();
    await parent.createOpenedAward(mia, {badgeId: 'carrot', rating: 'disliked'});
    await parent.createOpenedAward(mia, {badgeId: 'carrot', rating: 'liked'});
    // Completes a quest, whose crate is not a try.
    await parent.createOpenedAward(mia, {badgeId: 'cucumber'});
    await parent.createOpenedAward(mia, {badgeId: 'vitamins'});
    await parent.createOpenedAward(mia, {badgeId: 'clean-plate'});
    await parent.updateAward(await parent.createSealedAward(mia, {badgeId: 'apple'}), {state: 'voided'});
    const app = await launchApp(parent);
    await openProfile(app, 'Mia');
    await app.enableAirplaneMode();

    await app.tapControl('Progress');

    await expect(app.screen.getByLabel('3 tries', {exact: true})).toBeVisible();
    await expect(app.screen.getByLabel('2 new foods', {exact: true})).toBeVisible();
    await expect(app.screen.getByLabel('1 now liked', {exact: true})).toBeVisible();
});

test('the exported CSV keeps notes intact and as text', async ({parent, launchApp}) => {
    const mia = await parent.createChild();
    await parent.createOpenedAward(mia, {createdAt: '2025-06-10T12:00:00Z', note: 'Purée 🥕, then\n"more"'});
    await parent.createOpenedAward(mia, {createdAt: '2025-06-11T12:00:00Z', note: '=1+1', rating: 'liked'});
    const app = await launchApp(parent);
    await openProfile(app, 'Mia');
    await app.tapControl('Progress');

    const downloadEvent = app.page.waitForEvent('download');
    await app.tapControl('Export diary');
    const download = await downloadEvent;

    const csvText = await readFile(await download.path(), 'utf8');
    expect(download.suggestedFilename()).toMatch(/^Mia-tasting-diary-\d{4}-\d\d-\d\d\.csv$/);
    expect(csvText.split('\r\n')).toEqual([
        '\ufeff"Date","Food","Category","Badge","How far","Reaction","Note","Logged by","Earned","Currency"',
        '"2025-06-10","Carrot","Veggies","Carrot Cruncher","","","Purée 🥕, then\n""more""","Alex","10","points"',
        '"2025-06-11","Carrot","Veggies","Carrot Cruncher","","Liked it","\'=1+1","Alex","10","points"',
        '',
    ]);
});
