import {device, launchAsMember, launchSignedIn, parent, server, setOnline} from '../support/app';
import {openAwardForm, openChildMenu, openProfile} from '../support/flows';
import {
    getButton,
    getText,
    listButtonLabels,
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
});

describe('inviting', () => {
    beforeEach(async () => {
        await launchSignedIn();
        await openChildMenu('Sharing', 'Invite someone');
        await typeText('Their email address', ' Gran@Example.com ');
    });

    test('lists the invitation with its role and expiry', async () => {
        await pressControl('radio', 'Co-parent');

        await pressButtons('Send invitation', 'Done');

        expect(getText('gran@example.com')).toBeOnTheScreen();
        expect(getText('Co-parent · Valid until 20 Jan')).toBeOnTheScreen();
    });

    test('offers the code to the share sheet', async () => {
        await pressButtons('Send invitation', 'Share the code');

        expect(device.shareSheet.sharedTexts).toEqual([
            expect.stringContaining(server.getEmailCode('gran@example.com')),
        ]);
    });

    test('needs a connection', async () => {
        await setOnline(false);

        await pressButton('Send invitation');

        expect(screen.getByRole('alert')).toHaveTextContent("You're offline");
    });

    test('names the limit on members', async () => {
        server.network.failNextRequest('POST /memberships', 409, 'limitExceeded', {limitName: 'members', limit: 20});

        await pressButton('Send invitation');

        expect(screen.getByRole('alert')).toHaveTextContent(/The limit is 20 people for one child\.$/);
    });
});

describe('the list of members', () => {
    let invitation;

    beforeEach(() => {
        server.addMember(child, server.addUser('therapist', {displayName: 'Sam'}));
        invitation = server.addInvitation(child, 'kim@example.com');
    });

    test('resends an invitation with a new code', async () => {
        await launchSignedIn();

        await openChildMenu('Sharing', 'Resend to kim@example.com');

        expect(getText("We've sent a new invitation to kim@example.com")).toBeOnTheScreen();
        expect(server.getEmailCode('kim@example.com')).not.toBe(invitation.inviteCode);
    });

    test('withdraws an invitation', async () => {
        await launchSignedIn();

        await openChildMenu('Sharing', 'Withdraw from kim@example.com');

        expect(queryText('kim@example.com')).toBeNull();
    });

    test('revokes a member after a question', async () => {
        await launchSignedIn();

        await openChildMenu('Sharing', 'Remove Sam');

        expect(device.dialogs.confirmations).toMatchObject([{title: 'Remove Sam?'}]);
        expect(queryText('Sam')).toBeNull();
    });

    test('lets a co-parent remove anyone but the family owner', async () => {
        await launchAsMember(child, 'owner');

        await openChildMenu('Sharing');

        expect(listButtonLabels(/^Remove/)).toEqual(['Remove Sam']);
    });

    test('shows a carer names, without addresses or actions', async () => {
        await launchAsMember(child);

        await openChildMenu('Sharing');

        expect(getText('Gran (you)')).toBeOnTheScreen();
        expect(queryText(/@/)).toBeNull();
        expect(queryButton(/Invite|Remove|Resend|Withdraw/)).toBeNull();
    });
});

describe('a typed invitation code', () => {
    async function acceptInvitation(code) {
        await launchSignedIn('invitee');
        await pressButton('I have an invitation');
        await typeText('Invitation code', code);
        await pressButton('Accept invitation');
    }

    test('adds the child to Home', async () => {
        const {inviteCode} = server.addInvitation(child, 'gran@example.com');

        await acceptInvitation(` ${inviteCode.toLowerCase()}`);

        expect(getButton('Award Mia a badge')).toBeOnTheScreen();
    });

    test('that is unknown shows "Code not found"', async () => {
        await acceptInvitation('ZZZZ-ZZZZ-ZZZZ');

        expect(screen.getByRole('alert')).toHaveTextContent('Code not found');
    });
});

describe('a revoked carer', () => {
    test('loses the child from Home and from storage without a refresh', async () => {
        const {membership} = await launchAsMember(child);

        await runUntilIdle(() => server.revokeMembership(membership));

        expect(getText('Add your first explorer')).toBeOnTheScreen();
        expect([...device.storage.entries.values()].join()).not.toContain('Mia');
    });

    test.each([
        ['profile', () => openProfile()],
        ['award form', () => openAwardForm('Carrot')],
        ['crate', () => pressButton('Open Mia’s crate')],
    ])('loses the child from an open %s', async (_screenName, openScreen) => {
        server.addAward(child, {state: 'sealed'});
        const {membership} = await launchAsMember(child);
        await openScreen();

        await runUntilIdle(() => server.revokeMembership(membership));

        expect(getText('This explorer has moved on')).toBeOnTheScreen();
        expect(queryText(/Mia/)).toBeNull();
    });

    test('finds the way back to Home', async () => {
        const {membership} = await launchAsMember(child);
        await openChildMenu();
        await runUntilIdle(() => server.revokeMembership(membership));

        await pressButton('Back to Family');

        expect(getText('Add your first explorer')).toBeOnTheScreen();
    });
});
