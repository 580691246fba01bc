import {launchSignedIn, parent, pressNotification, server, setOnline} from '../support/app';
import {
    chooseNewPin,
    launchInChildMode,
    leaveChildMode,
    openProfile,
    openSettings,
    PIN,
    skipOpening,
} from '../support/flows';
import {
    getButton,
    getText,
    openTab,
    pressButton,
    pressButtons,
    runUntilIdle,
    screen,
    toggleSwitch,
} from '../support/screen';

let mia;

beforeEach(() => {
    mia = server.addChild(parent);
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

        expect(getText('Connect once first')).toBeOnTheScreen();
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
        await skipOpening();
        await pressButton('Hooray!');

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
    const leo = server.addChild(parent, {name: 'Leo'});
    await launchWithAutomaticChildMode();
    await runUntilIdle(() => server.deleteChild(leo));

    await pressNotification(leo);
    await pressButton('Back to Family');

    expect(getButton('Mia, 0 points')).toBeOnTheScreen();
});
