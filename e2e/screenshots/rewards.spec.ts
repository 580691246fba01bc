import {PIN} from '../support/Account';
import {test} from '../support/fixtures';
import {enterPin, openProfile} from '../support/flows';
import {captureScreen} from './captureScreen';

test('a reward, from its form to its refund', async ({parent, launchApp}) => {
    await parent.createOpenedAward(await parent.createChild(), {baseAmount: 70, rarity: 'rare'});
    await parent.createPin();
    const app = await launchApp(parent);
    app.allowConsoleError(/status of 422.*\/redemptions/);
    await openProfile(app, 'Mia', 'Rewards');
    await app.tapControl('Make a reward together');
    await captureScreen(app, 'Rewards/New', 'empty');
    await app.tapControl('Save');
    await captureScreen(app, 'Rewards/New', 'error');
    await app.tapControl('Park trip');
    await app.fillField('Cost', '25');
    await app.tapControl('Save');

    await app.tapControl('Redeem Park trip');
    await captureScreen(app, 'Rewards/Redeem', 'full');
    await enterPin(app, '9999');
    await app.screen.getByRole('alert').waitFor();
    await captureScreen(app, 'Rewards/Redeem', 'error');
    await enterPin(app, PIN);
    await app.getControl('Hooray!').waitFor();
    await captureScreen(app, 'Rewards/Redeem', 'celebration');
    await app.tapControl('Hooray!');

    await app.tapControl(/^Edit Park trip/);
    await captureScreen(app, 'Rewards/Edit', 'full');
    await app.tapControl('Archive this reward');
    await app.tapDialogButton('Archive');
    await app.tapControl(/^Archived/);
    await captureScreen(app, 'Children/Show', 'rewards-archived', app.getControl(/^Archived/));

    await app.tapControl('History', 'tab');
    await app.tapControl(/^Park trip/);
    await captureScreen(app, 'Redemptions/Show', 'full');
    await app.tapControl('Refund');
    await app.tapDialogButton('Refund');
    await app.getText('Refunded 25 points').waitFor();
    await captureScreen(app, 'Redemptions/Show', 'refunded');
});
