import {DEMO_PARENT, DEMO_THERAPIST} from '../support/Account';
import {test} from '../support/fixtures';
import {openProfile, signIn} from '../support/flows';
import {API_URL} from '../support/servers';
import {captureScreen} from './captureScreen';

test('the tabs before the first pull', async ({parent, launchApp}) => {
    const app = await launchApp();
    await app.stallRequests(`${API_URL}/sync`);
    await signIn(app, parent);
    await captureScreen(app, 'Family/Home', 'loading');
    await app.startProcess();
    await app.tapControl('Badges', 'link');
    await captureScreen(app, 'Badges/List', 'loading');
    await app.startProcess();
    await app.tapControl('Recipes', 'link');
    await captureScreen(app, 'Recipes/List', 'loading');

    await app.blockApi();
    await app.startProcess();
    await app.getText('Nothing to show yet').waitFor();
    await captureScreen(app, 'Family/Home', 'error-uncached');
    await app.enableAirplaneMode();
    await captureScreen(app, 'Family/Home', 'offline-uncached');
});

test('a first child', async ({parent, launchApp}) => {
    const app = await launchApp(parent);
    await captureScreen(app, 'Family/Home', 'empty');
    await app.tapControl('Recipes', 'link');
    await captureScreen(app, 'Recipes/List', 'empty');

    await app.tapControl('Add a child');
    await captureScreen(app, 'Children/New', 'empty');
    await app.tapControl('Save');
    await captureScreen(app, 'Children/New', 'error');

    await app.fillField('Name', 'Mia');
    await app.fillField('Birth year', '2018');
    await app.tapControl(/^Any allergies/);
    await app.tapControl('Peanuts', 'checkbox');
    await captureScreen(app, 'Children/New', 'full', app.getControl(/^Any allergies/));
    await app.enableAirplaneMode();
    await app.tapControl('Save');
    await captureScreen(app, 'Children/New', 'offline');
});

test('a family', async ({launchApp}) => {
    const app = await launchApp(DEMO_PARENT);
    await captureScreen(app, 'Family/Home', 'full');
    await app.tapControl('Leaderboard', 'tab');
    await captureScreen(app, 'Family/Home', 'leaderboard');

    await app.blockApi();
    await app.startProcess();
    await app.getControl('Retry').waitFor();
    await captureScreen(app, 'Family/Home', 'error');
    await app.enableAirplaneMode();
    await captureScreen(app, 'Family/Home', 'offline');
});

test('a therapist with 25 children', async ({launchApp}) => {
    const app = await launchApp(DEMO_THERAPIST);
    await captureScreen(app, 'Family/Home', 'therapist');
    await app.tapControl('Award a badge');
    await captureScreen(app, 'Awards/PickChild', 'therapist');
    await app.tapControl('Cancel');
    await app.tapControl('Recipes', 'link');
    await captureScreen(app, 'Recipes/List', 'therapist');

    await app.tapControl('Family', 'link');
    await app.fillField('Search children', 'Xqxq');
    await captureScreen(app, 'Family/Home', 'no-match');

    await app.fillField('Search children', 'Mia');
    await openProfile(app, 'Mia', 'Rewards');
    await captureScreen(app, 'Children/Show', 'carer');
    await app.tapControl('More');
    await captureScreen(app, 'Children/Manage', 'carer');
    await app.tapControl(/^Food settings/);
    await captureScreen(app, 'Foods/Settings', 'carer');
});

test('a change that the server refused', async ({parent, launchApp}) => {
    const award = await parent.createOpenedAward(await parent.createChild());
    const app = await launchApp(parent);
    app.allowConsoleError(/status of 409.*\/awards/);
    await app.enableAirplaneMode();
    await openProfile(app, 'Mia', 'History');
    await app.tapControl(/^Carrot/);
    await app.fillField('Note', 'Roasted, in thin sticks.');
    await app.tapControl('Save');
    await captureScreen(app, 'Children/Show', 'history-offline', app.getControl('History', 'tab'));
    await app.tapControl(/^Carrot/);
    await captureScreen(app, 'Awards/Show', 'offline');
    await app.tapControl('Back');
    await app.tapControl('Back');

    await parent.updateAward(award, {note: 'Raw, with hummus.', expectedNote: null});
    await app.disableAirplaneMode();
    await app.getControl('Review').waitFor();
    await captureScreen(app, 'Family/Home', 'failed-operation');
    await app.tapControl('Review');
    await captureScreen(app, 'Family/FailedOperations', 'full');
    await app.tapControl('Keep theirs');
    await app.getText('All sorted').waitFor();
    await captureScreen(app, 'Family/FailedOperations', 'empty');
});
