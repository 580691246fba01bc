import {device, launchApp, openLink, parent, pressNotification, server, setOnline} from '../support/app';
import {launchInChildMode, leaveChildMode, PIN, skipOpening} from '../support/flows';
import {
    enterPin,
    getButton,
    getText,
    listButtonLabels,
    pressBack,
    pressButton,
    pressButtons,
    queryButton,
    queryText,
    runUntilIdle,
    screen,
} from '../support/screen';

let mia;
let leo;

beforeEach(() => {
    mia = server.addChild(parent);
    leo = server.addChild(parent, {name: 'Leo'});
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

        await pressButton('Open your crate!');
        await skipOpening();
        await pressButton('Hooray!');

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

    test('offers the PIN prompt after an offline start without a cache', async () => {
        await setOnline(false);
        device.storage.entries.clear();
        await launchApp();

        await pressButton('Ask a grown-up');

        expect(getText('Enter your PIN to take the phone back.')).toBeOnTheScreen();
    });

    test('still needs the PIN after the child is deleted', async () => {
        await runUntilIdle(() => server.deleteChild(mia));

        await pressButton('Ask a grown-up');

        expect(getText('Enter your PIN to take the phone back.')).toBeOnTheScreen();
    });
});
