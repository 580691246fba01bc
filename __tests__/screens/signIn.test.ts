import {device, launchApp, launchSignedIn, parent, server, setOnline, signIn} from '../support/app';
import {openAwardForm, sealCrate} from '../support/flows';
import {getButton, getText, pressButton, queryText, runUntilIdle, screen, typeText} from '../support/screen';

async function requestEmail(address) {
    await launchApp();
    await pressButton('Email me a sign-in link');
    await typeText('Email address', address);
    await pressButton('Send the link');
}

describe('a provider', () => {
    test.each(['Apple', 'Google', 'Facebook'])('%s leads a new account to the empty Home', async provider => {
        await launchApp();

        await pressButton(`Continue with ${provider}`);

        expect(getText('Add your first explorer')).toBeOnTheScreen();
        expect(server.database.accounts.at(-1).user.provider).toBe(provider.toLowerCase());
    });

    test('shows a notice and sends no request when the user cancels', async () => {
        device.providerSignIn.requestCredential = async () => null;
        await launchApp();

        await pressButton('Continue with Google');

        expect(screen.getByRole('alert')).toHaveTextContent(/^Sign-in was cancelled/);
        expect(server.network.requests).toEqual([]);
    });

    test('reports a missing connection', async () => {
        await launchApp();
        await setOnline(false);

        await pressButton('Continue with Apple');

        expect(screen.getByRole('alert')).toHaveTextContent("You're offline");
    });

    test('reports that it is unreachable', async () => {
        server.network.failNextRequest('POST /auth/{provider}', 503, 'providerUnavailable');
        await launchApp();

        await pressButton('Continue with Apple');

        expect(screen.getByRole('alert')).toHaveTextContent(/^That sign-in service isn't answering/);
    });
});

describe('email', () => {
    test('reaches the existing account with the address and code as people type them', async () => {
        server.addChild(parent);
        await requestEmail(' Alex@Example.com ');

        await typeText('Sign-in code', ` ${server.getEmailCode('alex@example.com').toLowerCase()} `);
        await pressButton('Sign in');

        expect(getButton('Mia, 0 points')).toBeOnTheScreen();
    });

    test('refuses an incomplete address without a request', async () => {
        await requestEmail('alex@example');

        expect(screen.getByRole('alert')).toHaveTextContent('Please enter an email address, like name@example.com');
        expect(server.network.requests).toEqual([]);
    });

    test('keeps the address when the mail server is unreachable', async () => {
        server.network.failNextRequest('POST /auth/email', 503, 'mailUnavailable');

        await requestEmail('alex@example.com');

        expect(screen.getByRole('alert')).toHaveTextContent(/^We couldn't send the email/);
        expect(screen.getByLabelText('Email address')).toHaveDisplayValue('alex@example.com');
    });

    test('refuses a wrong code', async () => {
        await requestEmail('alex@example.com');

        await typeText('Sign-in code', 'ZZZZZZZZ');
        await pressButton('Sign in');

        expect(screen.getByRole('alert')).toHaveTextContent(/^That code isn't right/);
    });

    test('sends a new code on request', async () => {
        await requestEmail('alex@example.com');

        await pressButton('Send it again');

        expect(getText("We've sent a new email")).toBeOnTheScreen();
        expect(server.network.requests).toEqual(['POST /auth/email', 'POST /auth/email']);
    });
});

describe('the session', () => {
    test('is restored with its children without a connection', async () => {
        server.addChild(parent, {balance: 30});
        await launchSignedIn();
        await setOnline(false);

        await launchApp();

        expect(getButton('Mia, 30 points')).toBeOnTheScreen();
        expect(screen.getByRole('status')).toHaveTextContent("You're offline");
    });

    test('returns from an open modal to Sign-in after a 401', async () => {
        server.addChild(parent);
        await launchSignedIn();
        await openAwardForm('Carrot');

        await runUntilIdle(() => server.expireSessions());

        expect(screen.getByRole('alert')).toHaveTextContent("You've been signed out. Please sign in again.");
        expect(getButton('Continue with Apple')).toBeOnTheScreen();
    });

    describe('that ends with a 401 while an award is unsent', () => {
        beforeEach(async () => {
            server.addChild(parent);
            await launchSignedIn();
            await setOnline(false);
            await sealCrate('Carrot');
            server.expireSessions();
            await setOnline(true);
            server.network.requests.length = 0;
        });

        test('sends the award when the same account returns', async () => {
            await signIn('parent');

            expect(server.database.awards).toMatchObject([{badgeId: 'carrot'}]);
        });

        test('neither shows nor sends anything of it for the next account', async () => {
            await signIn('stranger');

            expect(getText('Add your first explorer')).toBeOnTheScreen();
            expect(queryText(/Mia/)).toBeNull();
            expect(server.network.requests).not.toContain('POST /awards');
        });
    });
});
