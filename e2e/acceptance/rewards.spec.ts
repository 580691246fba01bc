import {PIN, type Account} from '../support/Account';
import {expect, test} from '../support/fixtures';
import {enterPin, openProfile} from '../support/flows';

/** Mia has 30 points, and "Park trip" costs 25. */
async function createChildWithReward(parent: Account) {
    const mia = await parent.createChild();
    await parent.createOpenedAward(mia, {baseAmount: 30});
    await parent.createReward(mia, 'Park trip', 25);
    await parent.createPin();
    return mia;
}

test('check 4: a reward above the balance is disabled and shows what is missing', async ({parent, launchApp}) => {
    await parent.createOpenedAward(await parent.createChild(), {baseAmount: 10});
    const app = await launchApp(parent);
    await openProfile(app, 'Mia', 'Rewards');

    await app.tapControl('Make a reward together');
    await app.fillField('Reward', 'Park trip');
    await app.fillField('Cost', '25');
    await app.tapControl('Save');

    await expect(app.getControl('15 more')).toBeDisabled();
});

test('check 5: redeeming with the PIN deducts the cost and shows in the history', async ({parent, launchApp}) => {
    await createChildWithReward(parent);
    const app = await launchApp(parent);
    await openProfile(app, 'Mia', 'Rewards');

    await app.tapControl('Redeem Park trip');
    await enterPin(app, PIN);
    await app.tapControl('Hooray!');
    await app.tapControl('History', 'tab');

    await expect(app.getText('5 points')).toBeVisible();
    await expect(app.getControl('Park trip Redeemed −25 points')).toBeVisible();
});

test('a wrong PIN deducts nothing and counts toward the lockout', async ({parent, launchApp}) => {
    const mia = await createChildWithReward(parent);
    const app = await launchApp(parent);
    app.allowConsoleError(/status of 422.*\/redemptions/);
    await openProfile(app, 'Mia', 'Rewards');

    await app.tapControl('Redeem Park trip');
    await enterPin(app, '9999');

    await expect(app.getText("That PIN isn't right. 4 tries left.")).toBeVisible();
    expect(await parent.readHistory(mia)).toMatchObject({redemptions: [], child: {balance: 30}});
});

test('redeeming needs a connection', async ({parent, launchApp}) => {
    await createChildWithReward(parent);
    const app = await launchApp(parent);
    await openProfile(app, 'Mia', 'Rewards');
    await app.enableAirplaneMode();

    await app.tapControl('Redeem Park trip');

    await expect(app.dialog).toContainText("You're offline");
});
