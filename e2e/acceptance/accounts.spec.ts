import {createEmailAddress, readEmailedCode, readEmailedLink} from '../support/emails';
import {expect, test} from '../support/fixtures';
import {choosePin, enterPin, requestSignInEmail, signOut} from '../support/flows';

test('" Gran@Example.com " by code and "gran@example.com" by link are one account', async ({launchApp}) => {
    const firstApp = await launchApp();
    await requestSignInEmail(firstApp, ' Gran@Example.com ');
    await firstApp.fillField('Sign-in code', await readEmailedCode('gran@example.com'));
    await firstApp.tapControl('Sign in');
    await firstApp.tapControl('Settings', 'link');
    await firstApp.tapControl(/gran@example\.com/);
    await firstApp.fillField('Name', 'Granny Jo');
    await firstApp.tapControl('Save');
    const secondApp = await launchApp();

    await requestSignInEmail(secondApp, 'gran@example.com');
    await secondApp.startProcess(await readEmailedLink('gran@example.com'));

    await secondApp.tapControl('Settings', 'link');
    await expect(secondApp.getText('Granny Jo')).toBeVisible();
});

test('a sign-in link still works after a mail scanner has fetched it', async ({launchApp, request}) => {
    const address = createEmailAddress();
    const app = await launchApp();
    await requestSignInEmail(app, ` ${address.toUpperCase()} `);
    const linkUrl = await readEmailedLink(address);
    await expect(await request.get(linkUrl)).toBeOK();

    await app.startProcess(linkUrl);

    await expect(app.getText('Add your first explorer')).toBeVisible();
});

test('a forgotten PIN is replaced with an emailed code', async ({launchApp}) => {
    const address = createEmailAddress();
    const app = await launchApp();
    await requestSignInEmail(app, address);
    await app.startProcess(await readEmailedLink(address));
    await app.tapControl('Settings', 'link');
    await app.tapControl('PIN Not set');
    await choosePin(app, '1234');

    await app.tapControl('PIN Change');
    await app.tapControl('Forgot PIN');
    await choosePin(app, '5678');
    await app.getText('Check your inbox').waitFor();
    await app.fillField('Reset code', await readEmailedCode(address));
    await app.tapControl('Save new PIN');

    await enterPin(app, '5678');
    await expect(app.getText('Choose a new PIN')).toBeVisible();
});

test('a canceled sign-in stays on the screen with a notice', async ({launchApp}) => {
    const app = await launchApp();

    await app.tapControl('Continue with Facebook');
    await app.tapDialogButton('Cancel');

    await expect(app.getText(/^Sign-in was cancelled/)).toBeVisible();
});

test("signing out removes the account's children from storage", async ({parent, launchApp}) => {
    const mia = await parent.createChild();
    const app = await launchApp(parent);
    await expect.poll(() => app.readStorage()).toContain(mia.id);

    await signOut(app);

    await expect.poll(() => app.readStorage()).not.toContain(mia.id);
});

test("deleting an account removes its child from a carer's open Home", async ({parent, launchApp}) => {
    const carerApp = await launchApp(await parent.createCarer(await parent.createChild()));
    await carerApp.getControl('Mia, 0 points').waitFor();
    const parentApp = await launchApp(parent);
    parentApp.allowConsoleError(/status of 401.*\/sync/);

    await parentApp.tapControl('Settings', 'link');
    await parentApp.tapControl('Delete account');
    await parentApp.fillField('Type DELETE to confirm', 'DELETE');
    await parentApp.tapControl('Delete my account');

    await expect(parentApp.getControl('Continue with Apple')).toBeVisible();
    await expect(carerApp.getText('Add your first explorer')).toBeVisible();
});
