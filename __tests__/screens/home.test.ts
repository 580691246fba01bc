import {device, launchApp, launchSignedIn, parent, server, setOnline} from '../support/app';
import {openAwardForm, openProfile} from '../support/flows';
import {
    getButton,
    getText,
    listButtonLabels,
    openTab,
    pressBack,
    pressButton,
    pressButtons,
    pressControl,
    queryButton,
    runUntilIdle,
    screen,
    typeText,
} from '../support/screen';

function addSharedChild(ownerName, fields) {
    const child = server.addChild(server.addUser(ownerName, {displayName: ownerName}), fields);
    server.addMember(child, parent);
}

async function openLeaderboard() {
    await launchSignedIn();
    await pressControl('tab', 'Leaderboard');
}

describe('before the first pull', () => {
    test.each(['Family', 'Badges', 'Recipes'])('the %s tab shows a skeleton', async tabLabel => {
        server.network.holdNextRequest('GET /sync');
        await launchSignedIn();

        await openTab(tabLabel);

        expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
    });

    describe('has succeeded', () => {
        beforeEach(async () => {
            server.addChild(parent);
            server.network.failNextRequest('GET /sync');
            server.network.failNextRequest('GET /sync');
            await launchSignedIn();
        });

        test('Home gives the reason', () => {
            expect(getText(/^We're having trouble at our end/)).toBeOnTheScreen();
        });

        test('"Try again" loads the children', async () => {
            await pressButton('Try again');

            expect(getButton('Mia, 0 points')).toBeOnTheScreen();
        });

        test('Home asks for one connection when offline', async () => {
            await setOnline(false);

            expect(getText('Connect once, and this will work without signal too.')).toBeOnTheScreen();
        });
    });
});

describe('the list of children', () => {
    test("shows another member's award without a refresh", async () => {
        const child = server.addChild(parent);
        await launchSignedIn();

        await runUntilIdle(() => server.addAward(child, {state: 'sealed'}));

        expect(getText('1 crate to open!')).toBeOnTheScreen();
    });

    test('stays on screen, with the reason, while the server is unreachable', async () => {
        server.addChild(parent);
        await launchSignedIn();
        server.network.isDown = true;

        await launchApp();

        expect(getButton('Mia, 0 points')).toBeOnTheScreen();
        expect(screen.getByRole('alert')).toHaveTextContent(/^We couldn't reach Nibblecrate/);
    });

    test("puts the user's own family before a shared one", async () => {
        addSharedChild('Sam', {name: 'Ava', currency: 'stars', balance: 1});
        server.addChild(parent, {balance: 12500});

        await launchSignedIn();

        expect(listButtonLabels(/^\w+, \d/)).toEqual(['Mia, 12,500 points', 'Ava, 1 star']);
        expect(getText('Shared with you · Sam’s family')).toBeOnTheScreen();
    });

    test('finds one of 25 children, ignoring case and accents', async () => {
        for (let index = 1; index < 25; index += 1) {
            addSharedChild(`Owner ${index}`, {name: `Client ${index}`});
        }
        addSharedChild('Sam', {name: 'Zoë'});
        await launchSignedIn();

        await typeText('Search children', 'ZOE ');

        expect(listButtonLabels(/, 0 points$/)).toEqual(['Zoë, 0 points']);
    });
});

test('Home asks for a name until the one taken from the address is replaced', async () => {
    server.addChild(server.addUser('newcomer', {displayName: 'Sam.obrien84'}));
    await launchSignedIn('newcomer');

    await pressButton('Add name');
    await typeText('Name', 'Dad');
    await pressButton('Save');

    expect(getButton('Mia, 0 points')).toBeOnTheScreen();
    expect(queryButton('Add name')).toBeNull();
});

describe('the leaderboard', () => {
    test('ranks by lifetime total at 20 points a star, in each currency', async () => {
        server.addChild(parent, {balance: 50, lifetimeTotal: 50});
        server.addChild(parent, {name: 'Leo', currency: 'stars', lifetimeTotal: 3});

        await openLeaderboard();

        expect(screen.getByLabelText('Number 1: Leo, 3 stars')).toBeOnTheScreen();
        expect(screen.getByLabelText('Number 2: Mia, 50 points')).toBeOnTheScreen();
        expect(getText(/One star counts as 20 points/)).toBeOnTheScreen();
    });

    test('praises the child who is last', async () => {
        ['Ava', 'Ben', 'Leo'].forEach(name => server.addChild(parent, {name, lifetimeTotal: 90}));
        server.addAward(server.addChild(parent));

        await openLeaderboard();

        expect(getText('Mia has been brave with 1 food!')).toBeOnTheScreen();
    });

    test('is not offered for children of different families', async () => {
        server.addChild(parent);
        addSharedChild('Sam', {name: 'Ava'});

        await launchSignedIn();

        expect(screen.queryByRole('tab', {name: 'Leaderboard'})).toBeNull();
    });
});

describe('an award that the server refuses', () => {
    beforeEach(async () => {
        server.addChild(parent);
        server.network.failNextRequest('POST /awards', 422, 'badgeUnavailable');
        await launchSignedIn();
        await openAwardForm('Carrot');
        await typeText('Note', 'Roasted');
        await pressButtons('Seal the crate', 'Review');
    });

    test('is listed with its note and the reason', () => {
        expect(getText('New award for Mia')).toBeOnTheScreen();
        expect(getText('Roasted')).toBeOnTheScreen();
        expect(screen.getByRole('alert')).toHaveTextContent("That badge isn't available right now.");
    });

    test('is saved by Retry', async () => {
        await pressButton('Retry');

        expect(getText('All sorted')).toBeOnTheScreen();
        expect(server.database.awards).toMatchObject([{note: 'Roasted'}]);
    });

    test('is dropped by Discard, which asks first', async () => {
        await pressButton('Discard');

        expect(device.dialogs.confirmations).toMatchObject([{title: 'Discard this change?'}]);
        expect(getText('All sorted')).toBeOnTheScreen();
        expect(server.database.awards).toEqual([]);
    });
});

describe('a note that another member changed meanwhile', () => {
    beforeEach(async () => {
        const award = server.addAward(server.addChild(parent), {note: 'Raw'});
        await launchSignedIn();
        await openProfile('History');
        await pressButton('Carrot');
        await typeText('Note', 'Roasted');
        await runUntilIdle(() => server.updateAward(award, {note: 'Boiled'}));
        await pressButton('Save');
        await pressBack();
        await pressButton('Review');
    });

    test('is shown in both versions', () => {
        expect(getText('Roasted')).toBeOnTheScreen();
        expect(getText('Boiled')).toBeOnTheScreen();
    });

    test.each([
        ['Keep mine', 'Roasted'],
        ['Keep theirs', 'Boiled'],
        ['Keep both', 'Boiled\nRoasted'],
    ])('is settled by "%s"', async (choice, expectedNote) => {
        await pressButton(choice);

        expect(getText('All sorted')).toBeOnTheScreen();
        expect(server.database.awards).toMatchObject([{note: expectedNote}]);
    });
});
