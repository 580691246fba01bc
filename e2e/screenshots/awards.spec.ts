import {DEMO_PARENT} from '../support/Account';
import {test} from '../support/fixtures';
import {awardBadge, openCrate, pickBadge, tapCrate} from '../support/flows';
import {captureScreen} from './captureScreen';

test('the award flow', async ({launchApp}) => {
    const app = await launchApp(DEMO_PARENT);
    await app.tapControl('Award a badge');
    await captureScreen(app, 'Awards/PickChild', 'full');
    await app.tapControl(/^Mia/);
    await captureScreen(app, 'Awards/PickBadge', 'full');
    await app.fillField('Search foods and badges', 'berry');
    await captureScreen(app, 'Awards/PickBadge', 'search');
    await app.fillField('Search foods and badges', 'peanut');
    await captureScreen(app, 'Awards/PickBadge', 'excluded');
    await app.fillField('Search foods and badges', 'xqxq');
    await captureScreen(app, 'Awards/PickBadge', 'no-match');

    await pickBadge(app, 'Carrot');
    await captureScreen(app, 'Awards/Pack', 'points');
    await app.tapControl('Also for Leo', 'checkbox');
    await app.tapControl('Tasted', 'radio');
    await app.tapControl('Liked it', 'radio');
    await app.fillField('Note', 'Roasted, cut into thin sticks');
    await app.tapControl(/^When/);
    await captureScreen(app, 'Awards/Pack', 'diary', app.getText('How far did it go?'));
    await app.fillField('Note', 'Roasted, cut into thin sticks. '.repeat(17));
    await app.tapControl('Seal the crate');
    await captureScreen(app, 'Awards/Pack', 'error', app.getControl('Note', 'textbox'));
});

test('an award in stars', async ({parent, launchApp}) => {
    const leo = await parent.createChild({name: 'Leo', currency: 'stars', birthYear: new Date().getFullYear() - 4});
    await parent.createReward(leo, 'Train ride', 10);
    const app = await launchApp(parent);
    await app.tapControl('Award Leo a badge');
    await pickBadge(app, 'Grapes');
    await app.tapControl('3 stars', 'radio');
    await captureScreen(app, 'Awards/Pack', 'stars');
    await app.setNextRarity('rare');
    await app.tapControl('Seal the crate');
    await app.getControl('Undo').waitFor();
    await captureScreen(app, 'Family/Home', 'undo');
    await openCrate(app, 'Leo');
    await captureScreen(app, 'Crates/Open', 'stars');
    await app.tapControl('Hooray!');

    await app.enableAirplaneMode();
    await awardBadge(app, 'Leo', 'Vitamins');
    await app.tapControl('Award Leo a badge');
    await captureScreen(app, 'Awards/PickBadge', 'offline');
    await pickBadge(app, 'Vitamins');
    await captureScreen(app, 'Awards/Pack', 'offline-second-vitamin');
});

for (const rarity of ['common', 'rare', 'superRare'] as const) {
    test(`a ${rarity} crate`, async ({parent, launchApp}) => {
        await parent.createSealedAward(await parent.createChild(), {rarity});
        const app = await launchApp(parent);
        await openCrate(app, 'Mia');
        await captureScreen(app, 'Crates/Open', rarity);
    });
}

test('a quest and its golden crate', async ({parent, launchApp}) => {
    const mia = await parent.createChild();
    await parent.createOpenedAward(mia, {badgeId: 'carrot'});
    await parent.createSealedAward(mia, {badgeId: 'cucumber'});
    const app = await launchApp(parent);
    await app.tapControl('Open Mia’s crate');
    await captureScreen(app, 'Crates/Open', 'sealed');
    await tapCrate(app);
    await captureScreen(app, 'Crates/Open', 'quest-complete', app.getText('Did you know?'));
    await app.tapControl('Open the next crate');
    await captureScreen(app, 'Crates/Open', 'golden-sealed');
    await tapCrate(app);
    await captureScreen(app, 'Crates/Open', 'golden');
});

test('a crate that was voided elsewhere', async ({parent, launchApp}) => {
    const award = await parent.createSealedAward(await parent.createChild());
    const app = await launchApp(parent);
    await app.tapControl('Open Mia’s crate');
    await parent.updateAward(award, {state: 'voided'});
    await app.getText('No crates right now').waitFor();
    await captureScreen(app, 'Crates/Open', 'empty');
});
