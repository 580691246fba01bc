import {device, launchApp, launchSignedIn, parent, server, setOnline} from '../support/app';
import {chooseNewPin, openSettings, PIN} from '../support/flows';
import {advanceTime, enterPin, getButton, getText, pressButton, queryText, screen, typeText} from '../support/screen';

function getStoredPin() {
    return server.database.findAccount(parent.id).pin;
}

async function openPinPrompt() {
    server.setPin(parent, PIN);
    await launchSignedIn();
    await openSettings('PIN');
}

async function resetPinByEmail(getCode) {
    await pressButton('Forgot PIN');
    await chooseNewPin('2468');
    await typeText('Reset code', getCode());
    await pressButton('Save new PIN');
}

function getEmailedCode() {
    return server.getEmailCode('alex@example.com');
}

describe('a first PIN', () => {
    beforeEach(async () => {
        await launchSignedIn();
        await openSettings('PIN');
    });

    test('is saved after two equal entries', async () => {
        await chooseNewPin('2468');

        expect(getText('Your PIN is saved')).toBeOnTheScreen();
        expect(getStoredPin()).toBe('2468');
    });

    test('starts again after two different entries', async () => {
        await enterPin('2468');
        await enterPin('2469');

        expect(screen.getByRole('alert')).toHaveTextContent("Those didn't match. Let's start again.");
        expect(getStoredPin()).toBeNull();
    });

    test('can be corrected digit by digit', async () => {
        await enterPin('29');
        await pressButton('Delete digit');
        await enterPin('468');
        await enterPin('2468');

        expect(getStoredPin()).toBe('2468');
    });

    test('needs a connection', async () => {
        await setOnline(false);

        await chooseNewPin('2468');

        expect(screen.getByRole('alert')).toHaveTextContent("You're offline");
    });
});

test('a change of PIN takes the current one first', async () => {
    await openPinPrompt();

    await enterPin(PIN);
    await chooseNewPin('2468');

    expect(getStoredPin()).toBe('2468');
});

describe('the lockout after five wrong entries', () => {
    beforeEach(async () => {
        await openPinPrompt();
        for (let attempt = 0; attempt < 5; attempt += 1) {
            await enterPin('9999');
        }
    });

    test('disables the keypad and counts down', async () => {
        await advanceTime(15000);

        expect(screen.getByRole('alert')).toHaveTextContent('Too many wrong PINs. Try again in 45 seconds.');
        expect(getButton('1')).toBeDisabled();
    });

    test('ends after a minute, and takes its message along', async () => {
        await advanceTime(60000);

        expect(getButton('1')).toBeEnabled();
        expect(queryText(/Try again in/)).toBeNull();
    });

    test('doubles at the next wrong entry', async () => {
        await advanceTime(60000);

        await enterPin('9999');

        expect(screen.getByRole('alert')).toHaveTextContent('Too many wrong PINs. Try again in 2 minutes.');
    });

    test('survives a restart', async () => {
        await launchApp();

        await openSettings('PIN');

        expect(getButton('1')).toBeDisabled();
    });

    test('ends with a reset by emailed code', async () => {
        await resetPinByEmail(getEmailedCode);

        expect(getButton('1')).toBeEnabled();
        expect(getStoredPin()).toBe('2468');
    });
});

describe('"Forgot PIN"', () => {
    test('stays on the code field after a wrong code', async () => {
        await openPinPrompt();

        await resetPinByEmail(() => 'ZZZZZZZZ');

        expect(screen.getByRole('alert')).toHaveTextContent(/^That code isn't right/);
        expect(screen.getByLabelText('Reset code')).toHaveDisplayValue('ZZZZZZZZ');
    });

    test('takes a fresh provider sign-in from an account without an address', async () => {
        parent.email = null;
        await openPinPrompt();

        await pressButton('Forgot PIN');
        await chooseNewPin('2468');

        expect(getStoredPin()).toBe('2468');
    });

    test('changes nothing when that sign-in is canceled', async () => {
        parent.email = null;
        await openPinPrompt();
        device.providerSignIn.requestCredential = async () => null;

        await pressButton('Forgot PIN');
        await chooseNewPin('2468');

        expect(getText("Sign-in was cancelled, so your PIN hasn't changed")).toBeOnTheScreen();
        expect(getStoredPin()).toBe(PIN);
    });
});
