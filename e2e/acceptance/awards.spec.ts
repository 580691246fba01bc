import {expect, test} from '../support/fixtures';
import {awardBadge, openCrate, openProfile, pickBadge, tapCrate} from '../support/flows';

test('check 1: a first child appears on Home with a balance of 0', async ({parent, launchApp}) => {
    const app = await launchApp(parent);
    await expect(app.getText('Add your first explorer')).toBeVisible();

    await app.tapControl('Add a child');
    await app.fillField('Name', 'Mia');
    await app.fillField('Birth year', '2018');
    await app.tapControl('Points', 'radio');
    await app.tapControl('Save');

    await expect(app.screen.getByTestId('childCard')).toHaveCount(1);
    await expect(app.getControl('Mia, 0 points')).toBeVisible();
});

test('check 2: an award shows a sealed crate and leaves the balance at 0', async ({parent, launchApp}) => {
    const mia = await parent.createChild();
    const app = await launchApp(parent);

    await app.tapControl('Award a badge');
    await app.tapControl(/^Mia/);
    await pickBadge(app, 'Carrot');
    await app.tapControl('10 points', 'radio');
    await app.tapControl('Seal the crate');

    await expect
        .poll(() => parent.readHistory(mia))
        .toMatchObject({awards: [{badgeId: 'carrot', baseAmount: 10, state: 'sealed'}], child: {balance: 0}});
    await expect(app.screen.getByTestId('crateDot')).toBeVisible();
    await expect(app.getControl('Mia, 0 points')).toBeVisible();
});

for (const {rarity, expectedLabel, expectedBalance} of [
    {rarity: 'common', expectedLabel: 'COMMON', expectedBalance: 10},
    {rarity: 'rare', expectedLabel: 'RARE ×2', expectedBalance: 20},
    {rarity: 'superRare', expectedLabel: 'SUPER RARE ×3', expectedBalance: 30},
] as const) {
    test(`check 3: a ${rarity} crate reveals a fact and adds ${expectedBalance}`, async ({parent, launchApp}) => {
        const award = await parent.createSealedAward(await parent.createChild(), {baseAmount: 10, rarity});
        const app = await launchApp(parent);

        await openCrate(app, 'Mia');

        await expect(app.screen.getByTestId('rarity')).toHaveText(expectedLabel);
        await expect(app.screen.getByTestId('fact')).toHaveText(award.triviaShown);
        await app.tapControl('Hooray!');
        await expect(app.getControl(`Mia, ${expectedBalance} points`)).toBeVisible();
    });
}

test('check 3: a tap starts the animation, and a later tap skips it', async ({parent, launchApp}) => {
    await parent.createSealedAward(await parent.createChild());
    const app = await launchApp(parent);
    await app.tapControl('Open Mia’s crate');
    await app.page.clock.install({time: '2026-03-10T12:00:00Z'});
    await app.page.clock.pauseAt('2026-03-10T13:00:00Z');

    await app.tapControl('Tap to open');
    await app.getControl('Skip ahead').waitFor();
    await app.page.clock.runFor(500);
    await app.tapControl('Skip ahead');

    await expect(app.getText('+10')).toBeVisible();
    await expect(app.getControl('Hooray!')).toBeVisible();
});

test('check 8: the last badge of a quest brings a golden crate', async ({parent, launchApp}) => {
    await parent.createOpenedAward(await parent.createChild(), {badgeId: 'carrot'});
    const app = await launchApp(parent);

    await awardBadge(app, 'Mia', 'Cucumber');
    await openCrate(app, 'Mia');
    await app.tapControl('Open the next crate');

    await expect(app.getText('A golden crate for Mia!')).toBeVisible();
    await tapCrate(app);
    await expect(app.getText('Crunch Champion')).toBeVisible();
    await expect(app.screen.getByLabel('You earned')).toBeHidden();
});

test('check 8: repeating an award brings no second quest crate', async ({parent, launchApp}) => {
    const mia = await parent.createChild();
    await parent.createOpenedAward(mia, {badgeId: 'carrot'});
    await parent.createOpenedAward(mia, {badgeId: 'cucumber'});
    const app = await launchApp(parent);
    await app.setNextRarity('common');
    await openCrate(app, 'Mia');
    await app.tapControl('Hooray!');

    await awardBadge(app, 'Mia', 'Cucumber');
    await openCrate(app, 'Mia');
    await app.tapControl('Hooray!');

    await expect.poll(() => parent.readHistory(mia)).toMatchObject({child: {balance: 30}});
    const {awards} = await parent.readHistory(mia);
    expect(awards.filter(award => award.badgeId === 'quest-crunch-club')).toHaveLength(1);
    await expect(app.screen.getByTestId('crateDot')).toBeHidden();
});

test('check 12: a note is still in the history after a restart', async ({parent, launchApp}) => {
    await parent.createOpenedAward(await parent.createChild());
    const app = await launchApp(parent);
    await openProfile(app, 'Mia', 'History');
    await app.tapControl(/^Carrot/);
    await app.fillField('Note', 'Roasted, in thin sticks');
    await app.tapControl('Save');
    await app.getControl('History', 'tab').waitFor();

    await app.startProcess();
    await openProfile(app, 'Mia', 'History');

    await expect(app.getControl(/^Carrot/)).toContainText('Roasted, in thin sticks');
});

test('an award takes three taps', async ({parent, launchApp}) => {
    await parent.createChild();
    const app = await launchApp(parent);

    await app.tapControl('Award Mia a badge');
    await app.tapControl('Vitamins');
    await app.tapControl('Seal the crate');

    await expect(app.getText('1 crate to open!')).toBeVisible();
});

test('a double tap on Seal awards once', async ({parent, launchApp}) => {
    await parent.createChild();
    const app = await launchApp(parent);
    await app.tapControl('Award Mia a badge');
    await pickBadge(app, 'Carrot');

    await app.getControl('Seal the crate').evaluate((button: HTMLElement) => {
        button.click();
        button.click();
    });

    await openProfile(app, 'Mia', 'History');
    await expect(app.getText('Waiting to send')).toHaveCount(0);
    await expect(app.getText('Sealed crate')).toHaveCount(1);
});

test('three foods for two children take eight taps', async ({parent, launchApp}) => {
    await parent.updateChild(await parent.createChild(), {pinnedFoodIds: ['rice', 'salmon', 'yogurt']});
    await parent.createChild({name: 'Leo', currency: 'stars'});
    const app = await launchApp(parent);

    await app.tapControl('Award Mia a badge');
    await app.tapControl('Rice');
    await app.tapControl('Also for Leo', 'checkbox');
    await app.tapControl('Seal and add another');
    await app.tapControl('Salmon');
    await app.tapControl('Seal and add another');
    await app.tapControl('Yoghurt');
    await app.tapControl('Seal the crate');

    await expect(app.getText('3 crates to open!')).toHaveCount(2);
});
