import {DEMO_PARENT} from '../support/Account';
import {test} from '../support/fixtures';
import {openProfile, openProfileMenu, signIn} from '../support/flows';
import {API_URL} from '../support/servers';
import {captureScreen} from './captureScreen';

test('a profile', async ({launchApp}) => {
    const app = await launchApp(DEMO_PARENT);
    await openProfile(app, 'Mia');
    await captureScreen(app, 'Children/Show', 'full');
    await app.tapControl(/^Broccoli, earned/);
    await captureScreen(app, 'Children/Badge', 'earned');
    await app.tapControl('Back');

    for (const sectionName of ['Badges', 'Quests', 'Rewards', 'History']) {
        await app.tapControl(sectionName, 'tab');
        await captureScreen(app, 'Children/Show', sectionName.toLowerCase(), app.getControl(sectionName, 'tab'));
    }
    await app.fillField('Search foods and notes', 'xqxq');
    await captureScreen(app, 'Children/Show', 'history-no-match', app.getControl('History', 'tab'));
});

test('the diary', async ({launchApp}) => {
    const app = await launchApp(DEMO_PARENT);
    await openProfile(app, 'Mia');
    await app.tapControl('Progress');
    await captureScreen(app, 'Diary/Progress', 'full');
    await app.tapControl('3 months', 'tab');
    await captureScreen(app, 'Diary/Progress', 'three-months');
    await captureScreen(app, 'Diary/Progress', 'keep-offering', app.getText('Keep offering'));
    await app.tapControl(/^Broccoli/);
    await captureScreen(app, 'Diary/Food', 'full');
    await app.tapControl(/Roasted until crispy/);
    await captureScreen(app, 'Awards/Show', 'full');
    await captureScreen(app, 'Awards/Show', 'end', app.getControl('Undo this award'));
});

test('a profile without history', async ({parent, launchApp}) => {
    await parent.createChild();
    const app = await launchApp(parent);
    await openProfile(app, 'Mia');
    await captureScreen(app, 'Children/Show', 'badges-empty');
    for (const sectionName of ['Rewards', 'History']) {
        await app.tapControl(sectionName, 'tab');
        await captureScreen(app, 'Children/Show', `${sectionName.toLowerCase()}-empty`);
    }
    await app.tapControl('Progress');
    await captureScreen(app, 'Diary/Progress', 'empty');

    await app.tapControl('Back');
    await app.tapControl('Badges', 'tab');
    await app
        .getControl(/not earned yet$/)
        .first()
        .click();
    await captureScreen(app, 'Children/Badge', 'unearned');
    await app.tapControl('Every try of this food');
    await captureScreen(app, 'Diary/Food', 'empty');
});

test('a profile whose history has not arrived', async ({parent, launchApp}) => {
    await parent.createOpenedAward(await parent.createChild());
    const app = await launchApp();
    await app.stallRequests(`${API_URL}/children/*/history*`);
    await signIn(app, parent);
    await app.tapControl(/^Mia, /);
    await captureScreen(app, 'Children/Show', 'loading');
    await app.startProcess();
    await app.tapControl(/^Mia, /);
    await app.tapControl('Progress');
    await captureScreen(app, 'Diary/Progress', 'loading');

    await app.blockApi();
    await app.startProcess();
    await app.tapControl(/^Mia, /);
    await app.getText('Nothing to show yet').waitFor();
    await captureScreen(app, 'Children/Show', 'error');
});

test("a child's settings", async ({launchApp}) => {
    const app = await launchApp(DEMO_PARENT);
    await openProfileMenu(app, 'Mia');
    await captureScreen(app, 'Children/Manage', 'full');
    await app.tapControl('Edit profile');
    await captureScreen(app, 'Children/Edit', 'full');
    await app.tapControl('Stars', 'radio');
    await captureScreen(app, 'Children/Edit', 'error', app.getText('Collects'));
    await app.tapControl('Cancel');

    await app.tapControl(/^Food settings/);
    await captureScreen(app, 'Foods/Settings', 'full');
    await app.tapControl('No pork', 'checkbox');
    await app.tapControl(/^Protein/);
    await captureScreen(app, 'Foods/Settings', 'category', app.getControl(/^Protein/));
    await app.enableAirplaneMode();
    await app.tapControl('Milk', 'checkbox');
    await app.tapControl('Save');
    await captureScreen(app, 'Foods/Settings', 'offline');
});
