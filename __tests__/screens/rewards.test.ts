import {device, launchAsMember, launchSignedIn, parent, server, setOnline} from '../support/app';
import {chooseNewPin, openProfile, PIN} from '../support/flows';
import {
    enterPin,
    getButton,
    getText,
    pressButton,
    pressButtons,
    pressControl,
    queryButton,
    queryText,
    runUntilIdle,
    screen,
    typeText,
} from '../support/screen';

let child;

beforeEach(() => {
    child = server.addChild(parent);
    server.addAward(child, {baseAmount: 30});
});

async function openShop() {
    await launchSignedIn();
    await openProfile('Rewards');
}

describe('the shop', () => {
    test('invites a first reward', async () => {
        await openShop();

        expect(getText('No rewards yet')).toBeOnTheScreen();
    });

    test('shows the missing amount on a disabled button', async () => {
        server.addReward(child, {cost: 45});

        await openShop();

        expect(getButton('15 more')).toBeDisabled();
        expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 30, max: 45});
    });

    test('lets a carer neither add, edit nor redeem', async () => {
        server.addReward(child);
        await launchAsMember(child);

        await openProfile('Rewards');

        expect(getText('Ask a parent')).toBeOnTheScreen();
        expect(queryButton(/Park trip|Make a reward/)).toBeNull();
    });

    test('archives a reward', async () => {
        const reward = server.addReward(child);
        await openShop();

        await pressButtons('Edit Park trip, 25 points', 'Archive this reward');

        expect(queryText('Park trip')).toBeNull();
        expect(reward.archived).toBe(true);
    });

    test('restores an archived reward', async () => {
        server.addReward(child, {archived: true});
        await openShop();

        await pressButtons('Archived', 'Restore Park trip');

        expect(getButton('Redeem Park trip')).toBeEnabled();
    });
});

describe('the reward form', () => {
    async function submitReward(cost) {
        await openShop();
        await pressButton('Make a reward together');
        await typeText('Reward', 'New kite');
        await typeText('Cost', cost);
        await pressControl('radio', 'Kite');
        await pressButton('Save');
    }

    test('adds a reward to the shop', async () => {
        await submitReward(' 1,500');

        expect(getButton('Edit New kite, 1,500 points')).toBeOnTheScreen();
        expect(server.database.rewards).toMatchObject([{cost: 1500, imageName: 'reward-kite'}]);
    });

    test('refuses a cost above the limit', async () => {
        await submitReward('10001');

        expect(screen.getByRole('alert')).toHaveTextContent('Please enter a whole number from 1 to 10,000');
    });

    test('fills in a suggestion', async () => {
        await openShop();

        await pressButtons('Make a reward together', 'Extra story', 'Save');

        expect(getButton('Edit Extra story, 40 points')).toBeOnTheScreen();
    });

    test('renames a reward without reverting a cost that changed meanwhile', async () => {
        const reward = server.addReward(child);
        await openShop();
        await pressButton('Edit Park trip, 25 points');
        await runUntilIdle(() => server.updateReward(reward, {cost: 28}));

        await typeText('Reward', 'Big park trip');
        await pressButton('Save');

        expect(getButton('Edit Big park trip, 28 points')).toBeOnTheScreen();
    });
});

describe('redeeming', () => {
    let reward;

    beforeEach(async () => {
        reward = server.addReward(child, {cost: 25});
        server.setPin(parent, PIN);
        await openShop();
    });

    test('celebrates and deducts the cost after the right PIN', async () => {
        await pressButton('Redeem Park trip');
        await enterPin(PIN);

        expect(getText('Park trip is yours, Mia!')).toBeOnTheScreen();
        expect(getText(/You have 5 points left/)).toBeOnTheScreen();
    });

    test('adds an entry to the history', async () => {
        await pressButton('Redeem Park trip');
        await enterPin(PIN);

        await pressButton('Hooray!');
        await pressControl('tab', 'History');

        expect(getButton('Park trip')).toHaveTextContent(/Redeemed−25/);
    });

    test('deducts nothing after a wrong PIN', async () => {
        await pressButton('Redeem Park trip');
        await enterPin('9999');

        expect(screen.getByRole('alert')).toHaveTextContent("That PIN isn't right. 4 tries left.");
        expect(child.balance).toBe(30);
    });

    test('needs a connection', async () => {
        await setOnline(false);

        await pressButton('Redeem Park trip');

        expect(device.dialogs.messages).toMatchObject([{title: "You're offline"}]);
    });

    test('succeeds once although the response is lost', async () => {
        server.network.dropNextResponse('POST /redemptions');

        await pressButton('Redeem Park trip');
        await enterPin(PIN);

        expect(getText(/You have 5 points left/)).toBeOnTheScreen();
        expect(server.database.redemptions).toHaveLength(1);
    });

    test('celebrates without a stale balance when the pull after it fails', async () => {
        server.areLiveUpdatesEnabled = false;
        server.network.failNextRequest('GET /sync');

        await pressButton('Redeem Park trip');
        await enterPin(PIN);

        expect(getText('Park trip is yours, Mia!')).toBeOnTheScreen();
        expect(queryText(/30 points/)).toBeNull();
    });

    describe('a reward whose cost changes during the PIN entry', () => {
        beforeEach(async () => {
            await pressButton('Redeem Park trip');
            await runUntilIdle(() => server.updateReward(reward, {cost: 28}));
            await enterPin(PIN);
        });

        test('charges nothing, and shows the new cost', () => {
            expect(screen.getByRole('alert')).toHaveTextContent(/^The cost of this reward has just changed/);
            expect(getText('Enter your PIN to spend 28 points.')).toBeOnTheScreen();
            expect(child.balance).toBe(30);
        });

        test('charges the new cost at the next entry', async () => {
            await enterPin(PIN);

            expect(child.balance).toBe(2);
        });
    });
});

test('the first redemption needs only the choice of a PIN', async () => {
    server.addReward(child);
    await openShop();
    await pressButton('Redeem Park trip');

    await chooseNewPin('2468');

    expect(getText('Park trip is yours, Mia!')).toBeOnTheScreen();
});

describe('a refund', () => {
    async function openRedemption() {
        await openProfile('History');
        await pressButton('Park trip');
    }

    test('by a co-parent returns the cost', async () => {
        server.addRedemption(server.addReward(child));
        await launchAsMember(child, 'owner');
        await openRedemption();

        await pressButton('Refund');

        expect(getText('Refunded 25 points')).toBeOnTheScreen();
        expect(child.balance).toBe(30);
    });

    test('is not offered to a carer', async () => {
        server.addRedemption(server.addReward(child));
        await launchAsMember(child);

        await openRedemption();

        expect(queryButton('Refund')).toBeNull();
    });

    test('is replaced by the reason after a currency switch', async () => {
        server.addRedemption(server.addReward(child, {cost: 30}));
        server.updateChild(child, {currency: 'stars'});
        await launchSignedIn();

        await openRedemption();

        expect(screen.getByRole('alert')).toHaveTextContent(/^This is from before the switch/);
        expect(queryButton('Refund')).toBeNull();
    });
});
