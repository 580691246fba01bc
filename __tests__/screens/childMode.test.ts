import {
    device,
    launchApp,
    launchSignedIn,
    openLink,
    parent,
    pressNotification,
    server,
    setOnline,
} from '../support/app';
import {chooseNewPin, launchInChildMode, leaveChildMode, openProfile, openSettings, PIN} from '../support/flows';
import {
    enterPin,
    getButton,
    getText,
    listButtonLabels,
    openTab,
    pressBack,
    pressButton,
    pressButtons,
    queryButton,
    queryText,
    runUntilIdle,
    screen,
    toggleSwitch,
} from '../support/screen';

let mia;
let leo;

beforeEach(() => {
    mia = server.addChild(parent);
    leo = server.addChild(parent, {name: 'Leo'});
});

async function launchWithAutomaticChildMode() {
    await launchSignedIn();
    await openSettings('PIN');
    await chooseNewPin(PIN);
    await toggleSwitch('Child mode with every crate');
    await openTab('Family');
}

describe('starting', () => {
    test('asks an account without a PIN to choose one', async () => {
        await launchSignedIn();
        await openProfile();

        await pressButton('Hand to Mia');
        await chooseNewPin('2468');

        expect(getText('Hi, Mia!')).toBeOnTheScreen();
    });

    test('is refused offline until the keychain holds the hash', async () => {
        server.setPin(parent, PIN);
        await launchSignedIn();
        await setOnline(false);
        await openProfile();

        await pressButton('Hand to Mia');
        await enterPin(PIN);

        expect(screen.getByRole('alert')).toHaveTextContent("You're offline");
    });

    test('needs no PIN the second time', async () => {
        await launchInChildMode();
        await leaveChildMode(PIN);
        await openProfile();

        await pressButton('Hand to Mia');

        expect(getText('Hi, Mia!')).toBeOnTheScreen();
    });

    test('from a sealed crate keeps the crate on screen', async () => {
        server.addAward(mia, {state: 'sealed'});
        await launchSignedIn();

        await pressButtons('Open Mia’s crate', 'Hand to Mia');
        await chooseNewPin('2468');
        await pressButtons('Tap to open', 'Skip ahead', 'Hooray!');

        expect(screen.getByLabelText('You have 10 points')).toBeOnTheScreen();
    });

    test.each([
        ['Home', () => pressButton('Open Mia’s crate')],
        ['an alert', () => pressNotification(mia)],
    ])('happens with a crate opened from %s when the setting is on', async (_source, showCrate) => {
        server.addAward(mia, {state: 'sealed'});
        await launchWithAutomaticChildMode();

        await showCrate();
        await pressButton('Close');

        expect(getText('Hi, Mia!')).toBeOnTheScreen();
    });
});

test('an alert about a child who is gone does not start child mode, although the setting is on', async () => {
    await launchWithAutomaticChildMode();
    await runUntilIdle(() => server.deleteChild(leo));

    await pressNotification(leo);
    await pressButton('Back to Family');

    expect(getButton('Mia, 0 points')).toBeOnTheScreen();
});

describe('child mode', () => {
    beforeEach(async () => {
        server.addAward(mia, {baseAmount: 30, note: 'Hidden in the sauce'});
        server.addAward(leo, {state: 'sealed'});
        server.addReward(mia);
        server.addMember(server.addChild(server.addUser('neighbor'), {name: 'Ava', balance: 90}), parent);
        await launchInChildMode();
    });

    test('survives a restart', async () => {
        await launchApp();

        expect(getText('Hi, Mia!')).toBeOnTheScreen();
        expect(screen.queryByTestId('tabSettings')).toBeNull();
    });

    test("consumes Android's Back on its first screen", () => {
        expect(device.backButton.pressBack()).toBe(true);
    });

    test("leaves Android's Back to the stack on its other screens", async () => {
        await pressButton('Quests');

        expect(device.backButton.pressBack()).toBe(false);
    });

    test.each(['invitation?code=ABCDEFGHJKMN', 'badge?code=AB12CD34', 'sign-in?email=sam%40example.com&code=AB12CD34'])(
        'does not open the link %s',
        async path => {
            await openLink(path);

            expect(getText('Hi, Mia!')).toBeOnTheScreen();
            expect(device.dialogs.confirmations).toEqual([]);
        },
    );

    test('does not open the link that launches the app', async () => {
        device.deepLinks.initialUrl = 'nibblecrate://links/invitation?code=ABCDEFGHJKMN';

        await launchApp();

        expect(getText('Hi, Mia!')).toBeOnTheScreen();
    });

    test('resumes a link once the adult has the phone back', async () => {
        await openLink('invitation?code=ABCDEFGHJKMN');

        await leaveChildMode(PIN);

        expect(getButton('Accept invitation')).toBeOnTheScreen();
    });

    test('ignores an alert about another child', async () => {
        await pressNotification(leo);

        expect(getText('Hi, Mia!')).toBeOnTheScreen();
    });

    test("opens an alert about the child's own crate", async () => {
        await runUntilIdle(() => server.addAward(mia, {state: 'sealed'}));

        await pressNotification(mia);

        expect(getText('A crate for Mia!')).toBeOnTheScreen();
    });

    test('offers a crate as soon as it arrives', async () => {
        await runUntilIdle(() => server.addAward(mia, {state: 'sealed'}));

        await pressButtons('Open your crate!', 'Tap to open', 'Skip ahead', 'Hooray!');

        expect(screen.getByLabelText('You have 40 points')).toBeOnTheScreen();
    });

    test("opens the child's target", async () => {
        await runUntilIdle(() => server.updateChild(mia, {targetBadgeId: 'broccoli'}));

        await pressButton('My target');

        expect(getText('Broccoli Boss')).toBeOnTheScreen();
    });

    test('offers no leaderboard once it is switched off', async () => {
        await runUntilIdle(() => server.updateChild(mia, {leaderboardEnabled: false}));

        expect(queryButton('Our team')).toBeNull();
    });

    test('shows a badge without its notes or a way to them', async () => {
        await pressButtons('Badges', 'Carrot');

        expect(getText('Carrots can be purple.')).toBeOnTheScreen();
        expect(queryText(/Hidden in the sauce|Every try/)).toBeNull();
    });

    test('shows the shop without its editing tools', async () => {
        await pressButton('Rewards');

        expect(listButtonLabels(/Park trip|reward/)).toEqual(['Redeem Park trip']);
    });

    test('continues after the PIN of a redemption', async () => {
        await pressButtons('Rewards', 'Redeem Park trip');
        await enterPin(PIN);
        await pressButton('Hooray!');
        await pressBack();

        expect(getText('Hi, Mia!')).toBeOnTheScreen();
        expect(screen.getByLabelText('You have 5 points')).toBeOnTheScreen();
    });

    test("ranks siblings and no other family's child", async () => {
        await pressButton('Our team');

        expect(screen.getByLabelText('Number 1: Mia, 30 points')).toBeOnTheScreen();
        expect(queryText(/Ava/)).toBeNull();
    });

    test.each([
        ['online', true],
        ['offline', false],
    ])('ends with the right PIN %s', async (_connection, isOnline) => {
        await setOnline(isOnline);

        await leaveChildMode(PIN);

        expect(getButton('Award a badge')).toBeOnTheScreen();
    });

    test.each([
        ['online', true],
        ['offline', false],
    ])('continues after a wrong PIN %s', async (_connection, isOnline) => {
        await setOnline(isOnline);

        await leaveChildMode('9999');
        await pressButton('Cancel');

        expect(getText('Hi, Mia!')).toBeOnTheScreen();
    });

    test('still needs the PIN after the child is deleted', async () => {
        await runUntilIdle(() => server.deleteChild(mia));

        await pressButton('Ask a grown-up');

        expect(getText('Enter your PIN to take the phone back.')).toBeOnTheScreen();
    });
});
