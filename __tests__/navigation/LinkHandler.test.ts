import {device, launchApp, launchSignedIn, openLink, parent, pressNotification, server, signIn} from '../support/app';
import {getButton, getText, pressButton, pressButtons, screen} from '../support/screen';

let child;

beforeEach(() => {
    child = server.addChild(parent);
});

function issueSignInLink(email) {
    server.database.codesByEmail.set(email, 'AB12CD34');
    return `sign-in?email=${encodeURIComponent(email)}&code=AB12CD34`;
}

describe('a sign-in link', () => {
    test('signs in from a cold start', async () => {
        device.deepLinks.initialUrl = `nibblecrate://links/${issueSignInLink('alex@example.com')}`;

        await launchApp();

        expect(getButton('Mia, 0 points')).toBeOnTheScreen();
    });

    test('that has expired gives the reason', async () => {
        await launchApp();

        await openLink('sign-in?email=alex%40example.com&code=ZZZZZZZZ');

        expect(device.dialogs.messages).toEqual([
            {title: "That link didn't sign you in", message: expect.stringContaining('it has expired')},
        ]);
    });

    test('for the current account changes nothing', async () => {
        await launchSignedIn();

        await openLink(issueSignInLink('Alex@Example.com'));

        expect(getText("You're already signed in")).toBeOnTheScreen();
    });

    test('for another account switches after a question', async () => {
        await launchSignedIn();

        await openLink(issueSignInLink('sam@example.com'));

        expect(device.dialogs.confirmations[0].message).toBe('This link signs out Alex and signs in sam@example.com.');
        expect(getText('Add your first explorer')).toBeOnTheScreen();
    });

    test('for another account stays unused when the switch is declined', async () => {
        device.dialogs.shouldConfirm = false;
        await launchSignedIn();

        await openLink(issueSignInLink('sam@example.com'));

        expect(getButton('Mia, 0 points')).toBeOnTheScreen();
        expect(server.network.requests).not.toContain('POST /auth/email/verify');
    });
});

describe('a link that is opened while signed out', () => {
    test('resumes an invitation after sign-in', async () => {
        device.deepLinks.initialUrl = server.addInvitation(child, 'gran@example.com').inviteUrl;
        await launchApp();

        await pressButtons('Continue with Google', 'Accept invitation');

        expect(getButton('Mia, 0 points')).toBeOnTheScreen();
    });

    test.each([
        ['invitation?code=ABCDEFGHJKMN', 'Invitation code', 'ABCDEFGHJKMN'],
        ['badge?code=AB12CD34', 'Badge code', 'AB12CD34'],
    ])('keeps %s across a restart', async (path, fieldLabel, expectedCode) => {
        await launchApp();
        await openLink(path);

        await launchSignedIn();

        expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue(expectedCode);
    });

    test('is resumed only once', async () => {
        await launchApp();
        await openLink('invitation?code=ABCDEFGHJKMN');
        await signIn();

        await launchApp();

        expect(getButton('Mia, 0 points')).toBeOnTheScreen();
    });

    test('resumes a badge preview after sign-in', async () => {
        server.addCustomBadge(parent, {name: 'Super Soup', shareCode: 'AB12CD34'});
        await launchApp();
        await openLink('badge?code=AB12CD34');

        await pressButton('Continue with Google');

        expect(screen.getByRole('heading', {name: 'Super Soup'})).toBeOnTheScreen();
    });
});

test('an unknown link is ignored', async () => {
    await launchSignedIn();

    await openLink('settings?code=AB12CD34');

    expect(getButton('Mia, 0 points')).toBeOnTheScreen();
});

describe('a pressed alert', () => {
    test("opens the child's crate", async () => {
        server.addAward(child, {state: 'sealed'});
        await launchSignedIn();

        await pressNotification(child);

        expect(getText('A crate for Mia!')).toBeOnTheScreen();
    });

    test('is not kept for the next account', async () => {
        await launchApp();
        await pressNotification(child);

        await signIn('stranger');

        expect(getText('Add your first explorer')).toBeOnTheScreen();
    });
});
