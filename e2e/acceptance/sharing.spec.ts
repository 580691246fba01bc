import {Account} from '../support/Account';
import {createEmailAddress, readEmailedCode} from '../support/emails';
import {expect, test} from '../support/fixtures';
import {awardBadge, openProfileMenu, signIn, signOut} from '../support/flows';

test('check 10: an invited carer accepts with the emailed code', async ({parent, launchApp}) => {
    const address = createEmailAddress();
    await parent.createChild();
    const parentApp = await launchApp(parent);
    const carerApp = await launchApp(await Account.create('Grandma'));

    await openProfileMenu(parentApp, 'Mia');
    await parentApp.tapControl(/^Sharing/);
    await parentApp.tapControl('Invite someone');
    await parentApp.fillField('Their email address', address);
    await parentApp.tapControl('Carer', 'radio');
    await parentApp.tapControl('Send invitation');
    await parentApp.tapControl('Done');
    await carerApp.tapControl('I have an invitation');
    await carerApp.fillField('Invitation code', await readEmailedCode(address));
    await carerApp.tapControl('Accept invitation');

    await expect(carerApp.getControl('Mia, 0 points')).toBeVisible();
    await expect(parentApp.getText('Grandma')).toBeVisible();
});

test("check 10: a carer's award reaches the parent's open Home", async ({parent, launchApp}) => {
    const carer = await parent.createCarer(await parent.createChild());
    const parentApp = await launchApp(parent);
    const carerApp = await launchApp(carer);

    await awardBadge(carerApp, 'Mia', 'Carrot');

    await expect(parentApp.getText('1 crate to open!')).toBeVisible();
});

test('check 10: the parent sees a delete option and the carer does not', async ({parent, launchApp}) => {
    const carer = await parent.createCarer(await parent.createChild());
    const parentApp = await launchApp(parent);
    const carerApp = await launchApp(carer);

    await openProfileMenu(parentApp, 'Mia');
    await openProfileMenu(carerApp, 'Mia');

    await expect(parentApp.getControl('Delete Mia')).toBeVisible();
    await expect(carerApp.getControl('Leave this profile')).toBeVisible();
    await expect(carerApp.getControl(/Delete/)).toBeHidden();
});

test("check 10: revoking removes the child from the carer's open Home and storage", async ({parent, launchApp}) => {
    const mia = await parent.createChild();
    await parent.createOpenedAward(mia);
    const carerApp = await launchApp(await parent.createCarer(mia));
    await expect.poll(() => carerApp.readStorage()).toContain(mia.id);
    const parentApp = await launchApp(parent);

    await openProfileMenu(parentApp, 'Mia');
    await parentApp.tapControl(/^Sharing/);
    await parentApp.tapControl('Remove Grandma');
    await parentApp.tapDialogButton('Remove');

    await expect(carerApp.getText('Add your first explorer')).toBeVisible();
    await expect.poll(() => carerApp.readStorage()).not.toContain(mia.id);
});

test('an invitation link that is opened while signed out resumes after a restart and sign-in', async ({
    parent,
    launchApp,
}) => {
    const {inviteUrl} = await parent.createInvitation(await parent.createChild());
    const app = await launchApp();

    await app.startProcess(inviteUrl);
    await expect.poll(() => app.readStorage()).toContain(inviteUrl);
    await app.startProcess();
    await app.tapControl('Continue with Google');
    await app.tapDialogButton('New account');
    await app.tapControl('Accept invitation');

    await expect(app.getControl('Mia, 0 points')).toBeVisible();
});

test("the next member on a device does not send the previous member's queue", async ({parent, launchApp}) => {
    const mia = await parent.createChild();
    const carer = await parent.createCarer(mia);
    const app = await launchApp(parent);
    await app.enableAirplaneMode();
    await awardBadge(app, 'Mia', 'Carrot');
    await signOut(app);
    await app.disableAirplaneMode();

    await signIn(app, carer);
    await awardBadge(app, 'Mia', 'Apple');

    await expect.poll(() => parent.readHistory(mia)).toMatchObject({awards: [{badgeId: 'apple'}]});
});
