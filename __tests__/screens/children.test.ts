import {device, launchAsMember, launchSignedIn, parent, server, setOnline} from '../support/app';
import {openChildMenu} from '../support/flows';
import {
    getButton,
    getText,
    pressBack,
    pressButton,
    pressButtonTwice,
    pressControl,
    queryButton,
    runUntilIdle,
    screen,
    toggleSwitch,
    typeText,
} from '../support/screen';

describe('a new child', () => {
    beforeEach(async () => {
        await launchSignedIn();
        await pressButton('Add a child');
        await typeText('Name', ' Mia ');
        await typeText('Birth year', '2020');
    });

    test('appears on Home with a balance of 0', async () => {
        await pressButton('Save');

        expect(getButton('Mia, 0 points')).toBeOnTheScreen();
    });

    test('is saved with the chosen allergies, currency and color', async () => {
        await pressButton('Any allergies?');
        await pressControl('checkbox', 'Peanuts');
        await pressControl('radio', 'Stars');
        await pressControl('radio', 'Blue whale');
        await pressButton('Save');

        expect(server.database.children).toMatchObject([
            {name: 'Mia', birthYear: 2020, excludedAllergens: ['peanut'], currency: 'stars', avatarColor: '#C2E5FF'},
        ]);
    });

    test('is created once by a double tap', async () => {
        await pressButtonTwice('Save');

        expect(server.database.children).toHaveLength(1);
    });

    test.each([
        ['Name', '  ', 'Please enter a name'],
        ['Name', 'a'.repeat(31), 'Please use 30 characters or fewer'],
        ['Birth year', '2028', 'Please enter a year from 1990 to 2027'],
    ])('is refused with the %s "%s"', async (label, text, expectedMessage) => {
        await typeText(label, text);
        await pressButton('Save');

        expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    });

    test('loses the offline error when the connection returns', async () => {
        await setOnline(false);
        await pressButton('Save');

        await setOnline(true);

        expect(screen.queryByRole('alert')).toBeNull();
    });

    test('stays in the form while offline', async () => {
        await setOnline(false);

        await pressButton('Save');

        expect(screen.getByRole('alert')).toHaveTextContent("You're offline");
        expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('2020');
    });
});

describe('editing', () => {
    test('a new name reaches the title of the screen below', async () => {
        server.addChild(parent);
        await launchSignedIn();
        await openChildMenu('Edit profile');

        await typeText('Name', 'Zoë 🦊');
        await pressButton('Save');

        expect(getText('About Zoë 🦊')).toBeOnTheScreen();
    });

    test('keeps an allergy that another adult added meanwhile', async () => {
        const child = server.addChild(parent);
        await launchSignedIn();
        await openChildMenu('Edit profile');
        await runUntilIdle(() => server.updateChild(child, {excludedAllergens: ['egg']}));

        await typeText('Name', 'Mimi');
        await pressButton('Save');

        expect(child).toMatchObject({name: 'Mimi', excludedAllergens: ['egg']});
    });

    test.each([
        ['Clean plate badge', 'cleanPlateEnabled'],
        ['Leaderboard', 'leaderboardEnabled'],
    ])('switches off "%s"', async (label, fieldName) => {
        const child = server.addChild(parent);
        await launchSignedIn();
        await openChildMenu();

        await toggleSwitch(label);

        expect(child[fieldName]).toBe(false);
    });

    test('returns a switch to its saved position when the request fails', async () => {
        server.addChild(parent);
        server.network.failNextRequest('PATCH /children/{id}');
        await launchSignedIn();
        await openChildMenu();

        await toggleSwitch('Leaderboard');

        expect(screen.getByRole('switch', {name: 'Leaderboard'})).toBeChecked();
        expect(screen.getByRole('status')).toHaveTextContent(/^We're having trouble at our end/);
    });
});

describe('a switch to stars', () => {
    async function chooseStars() {
        await launchSignedIn();
        await openChildMenu('Edit profile');
        await pressControl('radio', 'Stars');
    }

    test('is blocked by a balance', async () => {
        server.addChild(parent, {balance: 5});

        await chooseStars();

        expect(screen.getByRole('alert')).toHaveTextContent('Mia still has 5 points to spend. You can switch at 0.');
        expect(screen.getByRole('radio', {name: 'Points'})).toBeChecked();
    });

    test('is blocked by a sealed crate', async () => {
        server.addAward(server.addChild(parent), {state: 'sealed'});

        await chooseStars();

        expect(screen.getByRole('alert')).toHaveTextContent('Mia has a crate to open first.');
    });

    test('explains the conversion first, and can be declined', async () => {
        const child = server.addChild(parent, {lifetimeTotal: 59});
        device.dialogs.shouldConfirm = false;
        await chooseStars();

        await pressButton('Save');

        expect(device.dialogs.confirmations[0].message).toContain('Mia’s total so far becomes 2 stars');
        expect(child.currency).toBe('points');
    });

    test('shows the reward costs in stars afterwards', async () => {
        server.addReward(server.addChild(parent), {cost: 25});
        await chooseStars();

        await pressButton('Save');
        await pressBack();
        await pressControl('tab', 'Rewards');

        expect(getButton('Edit Park trip, 2 stars')).toBeOnTheScreen();
    });
});

describe('the menu', () => {
    const ACTIONS = ['Edit profile', 'Delete Mia', 'Leave this profile'];

    test.each([
        ['the family owner', () => launchSignedIn(), ['Edit profile', 'Delete Mia'], 2],
        ['a co-parent', child => launchAsMember(child, 'owner'), ['Edit profile', 'Leave this profile'], 2],
        ['a carer', child => launchAsMember(child, 'carer'), ['Leave this profile'], 0],
    ])('offers %s only the actions of that role', async (_role, launchAsRole, expectedActions, expectedSwitchCount) => {
        await launchAsRole(server.addChild(parent));

        await openChildMenu();

        expect(ACTIONS.filter(queryButton)).toEqual(expectedActions);
        expect(screen.queryAllByRole('switch')).toHaveLength(expectedSwitchCount);
    });

    test('deletes the child and returns to Home', async () => {
        server.addChild(parent);
        await launchSignedIn();

        await openChildMenu('Delete Mia');

        expect(getText('Add your first explorer')).toBeOnTheScreen();
        expect(server.database.children).toEqual([]);
    });

    test('keeps the child when the deletion is declined', async () => {
        server.addChild(parent);
        device.dialogs.shouldConfirm = false;
        await launchSignedIn();

        await openChildMenu('Delete Mia');

        expect(server.database.children).toHaveLength(1);
    });

    test('lets a carer leave the profile', async () => {
        const {membership} = await launchAsMember(server.addChild(parent));

        await openChildMenu('Leave this profile');

        expect(getText('Add your first explorer')).toBeOnTheScreen();
        expect(membership.status).toBe('revoked');
    });
});
