import {device, launchApp, launchSignedIn, parent, pushService, server, setOnline, signIn} from '../support/app';
import {openSettings, sealCrate} from '../support/flows';
import {
    getButton,
    getText,
    pressButton,
    queryText,
    runUntilIdle,
    screen,
    toggleSwitch,
    typeText,
} from '../support/screen';

beforeEach(async () => {
    server.addChild(parent);
    await launchSignedIn();
});

test('a new display name shows in Settings', async () => {
    await openSettings('Alex');

    await typeText('Name', ' Mum ');
    await pressButton('Save');

    expect(getButton('Mum')).toBeOnTheScreen();
});

test('a switch keeps its position after a restart', async () => {
    await openSettings();
    await toggleSwitch('Sounds');

    await launchApp();
    await openSettings();

    expect(screen.getByRole('switch', {name: 'Sounds'})).not.toBeChecked();
});

test('About credits the artwork and the fonts', async () => {
    await openSettings('About and credits');

    expect(getText(/Fluent Emoji/)).toBeOnTheScreen();
    expect(getText(/Fredoka and Nunito/)).toBeOnTheScreen();
});

describe('Notifications', () => {
    test('says that alerts to a closed app can be late', async () => {
        await openSettings('Notifications');

        expect(getText(/alerts can arrive late/)).toBeOnTheScreen();
    });

    test('switches on with the permission', async () => {
        await openSettings('Notifications');

        await toggleSwitch('Crate alerts');

        expect(screen.getByRole('switch', {name: 'Crate alerts'})).toBeChecked();
    });

    test('stays off and explains a refused permission', async () => {
        pushService.register = async () => false;
        await openSettings('Notifications');

        await toggleSwitch('Crate alerts');

        expect(screen.getByRole('switch', {name: 'Crate alerts'})).not.toBeChecked();
        expect(screen.getByRole('alert')).toHaveTextContent(/^Your phone isn't allowing notifications/);
    });
});

describe('signing out', () => {
    test('ends the session on the server and returns to Sign-in', async () => {
        await openSettings('Sign out');

        expect(getButton('Continue with Apple')).toBeOnTheScreen();
        expect(server.database.userIdsBySessionToken.size).toBe(0);
    });

    test('can be declined', async () => {
        device.dialogs.shouldConfirm = false;

        await openSettings('Sign out');

        expect(getText('alex@example.com')).toBeOnTheScreen();
    });

    test('warns of unsent entries', async () => {
        await setOnline(false);
        await sealCrate('Carrot');

        await openSettings('Sign out');

        expect(device.dialogs.confirmations[0].message).toBe('1 entry has not been sent yet and will be lost.');
    });

    test('leaves nothing for the next account to see', async () => {
        await openSettings('Sign out');

        await signIn('stranger');

        expect(getText('Add your first explorer')).toBeOnTheScreen();
    });
});

describe('deleting the account', () => {
    async function deleteAccount(confirmation) {
        await openSettings('Delete account');
        await typeText('Type DELETE to confirm', confirmation);
        await pressButton('Delete my account');
    }

    test("names the family's children, and no shared child", async () => {
        await runUntilIdle(() => server.addMember(server.addChild(server.addUser('neighbor'), {name: 'Ava'}), parent));

        await openSettings('Delete account');

        expect(getText('The badges, rewards and diary of Mia will be gone for everyone.')).toBeOnTheScreen();
    });

    test('needs the typed word', async () => {
        await deleteAccount('yes');

        expect(getText('Please type the word DELETE')).toBeOnTheScreen();
        expect(server.database.accounts).toHaveLength(1);
    });

    test('removes it from the server and the phone', async () => {
        await deleteAccount(' delete ');

        expect(server.database.accounts).toEqual([]);
        expect([...device.storage.entries.values()].join()).not.toMatch(/Mia|Alex/);
    });

    test('returns to Sign-in without the notice of an expired session', async () => {
        await deleteAccount('DELETE');

        expect(getButton('Continue with Apple')).toBeOnTheScreen();
        expect(queryText(/signed out/)).toBeNull();
    });

    test('needs a connection', async () => {
        await setOnline(false);

        await deleteAccount('DELETE');

        expect(screen.getByRole('alert', {name: "You're offline"})).toBeOnTheScreen();
    });
});
