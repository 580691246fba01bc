import {createEmailAddress} from '../support/emails';
import {test} from '../support/fixtures';
import {captureScreen} from './captureScreen';

test('launch', async ({launchApp}) => {
    const app = await launchApp();
    await app.getControl('Continue with Apple').waitFor();
    // A deletion waits for the open connection, and the app's read of its keychain waits for the deletion.
    await app.page.addInitScript(() => {
        Object.assign(window, {keychainRequest: indexedDB.open('nibblecrate-keychain')});
        indexedDB.deleteDatabase('nibblecrate-keychain');
    });

    await app.startProcess();
    await app.screen.locator('svg').first().waitFor();
    await captureScreen(app, 'Launch', 'loading');
});

test('sign-in', async ({launchApp}) => {
    const app = await launchApp();
    await app.getControl('Continue with Apple').waitFor();
    await captureScreen(app, 'Auth/SignIn', 'full');

    await app.tapControl('Continue with Apple');
    await app.tapDialogButton('Cancel');
    await captureScreen(app, 'Auth/SignIn', 'canceled', app.screen.getByRole('alert'));

    await app.enableAirplaneMode();
    await app.tapControl('Continue with Apple');
    await captureScreen(app, 'Auth/SignIn', 'offline', app.screen.getByRole('alert'));
});

test('sign-in by email', async ({launchApp}) => {
    const app = await launchApp();
    app.allowConsoleError(/status of 422.*\/auth\/email\/verify/);
    await app.tapControl('Email me a sign-in link');
    await captureScreen(app, 'Auth/Email', 'empty');

    await app.fillField('Email address', 'gran@');
    await app.tapControl('Send the link');
    await captureScreen(app, 'Auth/Email', 'error', app.screen.getByRole('alert'));

    await app.fillField('Email address', createEmailAddress());
    await app.tapControl('Send the link');
    await app.getText('Check your inbox').waitFor();
    await captureScreen(app, 'Auth/Code', 'empty');

    await app.fillField('Sign-in code', 'ZZZZZZZZ');
    await app.tapControl('Sign in');
    await captureScreen(app, 'Auth/Code', 'error', app.screen.getByRole('alert'));
});
