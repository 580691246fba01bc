import {DEMO_PARENT, PIN} from '../support/Account';
import {test} from '../support/fixtures';
import {enterPin, openProfile, startChildMode} from '../support/flows';
import {captureScreen} from './captureScreen';

test('child mode', async ({launchApp}) => {
    const app = await launchApp(DEMO_PARENT);
    await openProfile(app, 'Leo');
    await app.tapControl('Hand to Leo');
    await captureScreen(app, 'ChildMode/Start', 'full');
    await app.enableAirplaneMode();
    await captureScreen(app, 'ChildMode/Start', 'offline');
    await app.disableAirplaneMode();
    await enterPin(app, PIN);
    await app.getText('Hi, Leo!').waitFor();
    await captureScreen(app, 'ChildMode/Home', 'full');

    for (const [label, routeName] of [
        ['Badges', 'ChildMode/Badges'],
        ['Quests', 'ChildMode/Quests'],
        ['Rewards', 'ChildMode/Rewards'],
        ['Ideas', 'ChildMode/Recipes'],
        ['Our team', 'ChildMode/Leaderboard'],
    ] as const) {
        await app.tapControl(label);
        await captureScreen(app, routeName, 'full');
        await app.tapControl('Back');
    }
    await app.tapControl('Ideas');
    await app
        .getControl(/^Open the recipe/)
        .first()
        .click();
    await captureScreen(app, 'Recipes/Show', 'child-mode');
    await app.tapControl('Back');
    await app.tapControl('Back');
    await app.tapControl('Grown-ups');
    await captureScreen(app, 'ChildMode/Leave', 'full');
});

test('child mode for a new child, and the lockout', async ({parent, launchApp}) => {
    await parent.createChild();
    await parent.createPin();
    const app = await launchApp(parent);
    await startChildMode(app, 'Mia', PIN);
    await captureScreen(app, 'ChildMode/Home', 'empty');
    await app.tapControl('Rewards');
    await captureScreen(app, 'ChildMode/Rewards', 'empty');
    await app.tapControl('Back');

    await app.enableAirplaneMode();
    await captureScreen(app, 'ChildMode/Home', 'offline');
    await app.tapControl('Grown-ups');
    for (const wrongPin of ['1111', '2222', '3333', '4444', '5555']) {
        await enterPin(app, wrongPin);
    }
    await app.getText(/^Too many wrong PINs/).waitFor();
    await captureScreen(app, 'ChildMode/Leave', 'offline-lockout');
});
