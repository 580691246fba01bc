import {PIN} from '../support/Account';
import {expect, test} from '../support/fixtures';
import {enterPin, startChildMode} from '../support/flows';

test.beforeEach(async ({parent}) => {
    await parent.createChild();
    await parent.createPin();
});

test('child mode survives a restart', async ({parent, launchApp}) => {
    const app = await launchApp(parent);
    await startChildMode(app, 'Mia', PIN);

    await app.startProcess();

    await expect(app.getText('Hi, Mia!')).toBeVisible();
    await expect(app.getControl('Settings', 'link')).toBeHidden();
});

test('a link opened in child mode waits for the PIN', async ({parent, launchApp}) => {
    const app = await launchApp(parent);
    await startChildMode(app, 'Mia', PIN);

    await app.startProcess('nibblecrate://links/invitation?code=ABCD2345EFGH');
    await app.tapControl('Grown-ups');
    await enterPin(app, PIN);

    await expect(app.getControl('Invitation code', 'textbox')).toHaveValue('ABCD2345EFGH');
});

test('the PIN leaves child mode offline, after a restart', async ({parent, launchApp}) => {
    const app = await launchApp(parent);
    await startChildMode(app, 'Mia', PIN);
    await app.startProcess();
    await app.enableAirplaneMode();

    await app.tapControl('Grown-ups');
    await enterPin(app, PIN);

    await expect(app.getControl('Award a badge')).toBeVisible();
});

test('a wrong PIN does not leave child mode offline', async ({parent, launchApp}) => {
    const app = await launchApp(parent);
    await startChildMode(app, 'Mia', PIN);
    await app.enableAirplaneMode();

    await app.tapControl('Grown-ups');
    await enterPin(app, '9999');

    await expect(app.getText(/^That PIN isn't right/)).toBeVisible();
    await app.tapControl('Cancel');
    await expect(app.getText('Hi, Mia!')).toBeVisible();
});
