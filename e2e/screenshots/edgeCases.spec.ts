import {PIN} from '../support/Account';
import {test} from '../support/fixtures';
import {enterPin, openProfile, pickBadge, signIn} from '../support/flows';
import {API_URL} from '../support/servers';
import {captureScreen} from './captureScreen';

const LONG_NAME = 'Maximiliana Wolfeschlegelstein';

test('a 30-character name with a 5-digit balance', async ({parent, launchApp}) => {
    const child = await parent.createChild({name: LONG_NAME, excludedAllergens: ['peanut', 'egg', 'milk', 'sesame']});
    await parent.createChild({name: 'Leo', currency: 'stars', avatarColor: '#C2E5FF'});
    await parent.updateChild(child, {targetBadgeId: 'butternut-squash'});
    for (let awardIndex = 0; awardIndex < 80; awardIndex += 1) {
        const badgeId = ['apple', 'kiwi', 'pea'][awardIndex % 3];
        await parent.createOpenedAward(child, {badgeId, baseAmount: 100, rarity: 'superRare'});
    }
    await parent.createSealedAward(child);
    await parent.createReward(child, 'A whole weekend camping by the sea with Grandma and Grandad', 10000);
    await parent.createPin();
    const app = await launchApp(parent);

    await captureScreen(app, 'Family/Home', 'long-name');
    await app.tapControl('Leaderboard', 'tab');
    await captureScreen(app, 'Family/Home', 'long-name-leaderboard');
    await app.tapControl('Award a badge');
    await captureScreen(app, 'Awards/PickChild', 'long-name');
    await app.tapControl(new RegExp(`^${LONG_NAME}`));
    await pickBadge(app, 'Butternut squash');
    await captureScreen(app, 'Awards/Pack', 'long-name');

    await app.startProcess();
    await openProfile(app, LONG_NAME, 'Rewards');
    await captureScreen(app, 'Children/Show', 'long-name');
    await app.tapControl(/^Redeem /);
    await captureScreen(app, 'Rewards/Redeem', 'long-name');
    await app.tapControl('Cancel');
    await app.tapControl(`Open ${LONG_NAME}’s crate`);
    await captureScreen(app, 'Crates/Open', 'long-name');
    await app.tapControl(`Hand to ${LONG_NAME}`);
    await enterPin(app, PIN);
    await app.tapControl('Close');
    await captureScreen(app, 'ChildMode/Home', 'long-name');
    await app.tapControl('Rewards');
    await captureScreen(app, 'ChildMode/Rewards', 'long-name');
});

test('a child whose exclusions hide every quest', async ({parent, launchApp}) => {
    await parent.createChild({excludedCategories: ['vegetables', 'fruit', 'grains', 'protein', 'dairy', 'dishes']});
    const app = await launchApp(parent);
    await openProfile(app, 'Mia', 'Quests');
    await captureScreen(app, 'Children/Show', 'quests-empty');
});

test('a screen that fails to render', async ({parent, launchApp}) => {
    const catalog = await parent.readCatalog();
    const json = {...catalog, badges: catalog.badges.map(badge => ({...badge, trivia: null}))};
    const app = await launchApp();
    app.allowConsoleError(/Cannot read properties of null/);
    await app.page.route(`${API_URL}/catalog`, route => route.fulfill({json}));
    await signIn(app, parent);
    await app.tapControl('Badges', 'link');
    await pickBadge(app, 'Carrot');
    await app.getText('Oops, we dropped the crate').waitFor();
    await captureScreen(app, 'Badges/Show', 'error');
});

test('a food that is excluded while its badge is open and sealed in a crate', async ({parent, launchApp}) => {
    const mia = await parent.updateChild(await parent.createChild(), {targetBadgeId: 'peanut'});
    await parent.createSealedAward(mia, {badgeId: 'peanut'});
    const app = await launchApp(parent);
    await app.tapControl('Target: Peanuts');
    await parent.updateChild(mia, {excludedAllergens: ['peanut']});
    await app.getControl('Go back').waitFor();
    await captureScreen(app, 'Children/Badge', 'unavailable');
    await app.tapControl('Go back');
    await captureScreen(app, 'Family/Home', 'excluded-crate');
});

test('a child who is deleted while their profile is open', async ({parent, launchApp}) => {
    const mia = await parent.createChild();
    const app = await launchApp(parent);
    await openProfile(app, 'Mia');
    await parent.deleteChild(mia);
    await app.getControl('Back to Family').waitFor();
    await captureScreen(app, 'Children/Show', 'unavailable');
});
