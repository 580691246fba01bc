import {test} from '../support/fixtures';
import {choosePin, openProfileMenu} from '../support/flows';
import {captureScreen} from './captureScreen';

test('sharing a child', async ({parent, launchApp}) => {
    const mia = await parent.createChild();
    const app = await launchApp(parent);
    await openProfileMenu(app, 'Mia');
    await app.tapControl(/^Sharing/);
    await captureScreen(app, 'Sharing/List', 'empty');
    await app.tapControl('Invite someone');
    await captureScreen(app, 'Sharing/Invite', 'empty');
    await app.tapControl('Send invitation');
    await captureScreen(app, 'Sharing/Invite', 'error');
    await app.fillField('Their email address', 'feeding.clinic@example.com');
    await app.tapControl('Send invitation');
    await app.getText('Invitation sent').waitFor();
    await captureScreen(app, 'Sharing/Invite', 'sent');

    await parent.createCarer(mia);
    await app.tapControl('Done');
    await app.getText('Grandma').waitFor();
    await captureScreen(app, 'Sharing/List', 'full');
});

test('accepting an invitation', async ({parent, launchApp}) => {
    const app = await launchApp(parent);
    app.allowConsoleError(/status of 404.*\/memberships\/accept/);
    await app.tapControl('I have an invitation');
    await captureScreen(app, 'Sharing/Accept', 'empty');
    await app.fillField('Invitation code', 'ABCD 2345 WXYZ');
    await app.tapControl('Accept invitation');
    await captureScreen(app, 'Sharing/Accept', 'error', app.screen.getByRole('alert'));
    await app.enableAirplaneMode();
    await app.tapControl('Accept invitation');
    await captureScreen(app, 'Sharing/Accept', 'offline', app.screen.getByRole('alert'));
});

test('settings', async ({parent, launchApp}) => {
    await parent.createChild();
    const app = await launchApp(parent);
    await app.tapControl('Settings', 'link');
    await captureScreen(app, 'Settings/List', 'full');

    for (const [label, routeName] of [
        [/Alex/, 'Settings/Name'],
        [/^PIN/, 'Pin/Change'],
        ['Notifications', 'Settings/Notifications'],
        ['About and credits', 'Settings/About'],
    ] as const) {
        await app.tapControl(label);
        await captureScreen(app, routeName, 'full');
        await app.tapControl(/^(Back|Cancel)$/);
    }
    await app.tapControl('Delete account');
    await captureScreen(app, 'Settings/DeleteAccount', 'full');
    await app.tapControl('Delete my account');
    await captureScreen(app, 'Settings/DeleteAccount', 'error', app.getText('Please type the word DELETE'));
});

test('a forgotten PIN', async ({parent, launchApp}) => {
    await parent.createPin();
    const app = await launchApp(parent);
    await app.tapControl('Settings', 'link');
    await app.tapControl(/^PIN/);
    await captureScreen(app, 'Pin/Change', 'current-pin');
    await app.tapControl('Forgot PIN');
    await captureScreen(app, 'Pin/Reset', 'full');
    await choosePin(app, '5678');
    await app.getText('Check your inbox').waitFor();
    await captureScreen(app, 'Pin/Reset', 'code');
});
