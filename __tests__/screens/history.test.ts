import {device, launchApp, launchAsMember, launchSignedIn, parent, server, setOnline} from '../support/app';
import {openProfile, sealCrate} from '../support/flows';
import {
    getButton,
    getText,
    pressButton,
    pressButtons,
    pressControl,
    queryButton,
    queryText,
    screen,
    typeText,
} from '../support/screen';

let child;

beforeEach(() => {
    child = server.addChild(parent);
});

async function openHistory() {
    await launchSignedIn();
    await openProfile('History');
}

function listHeadings() {
    return screen.getAllByRole('heading').map(heading => heading.props.children);
}

describe('the list', () => {
    test('leads from its empty state to a first award', async () => {
        await openHistory();

        await pressButtons('Award a first badge', 'Carrot', 'Seal the crate');

        expect(getButton('Sealed crate')).toBeOnTheScreen();
    });

    test('shows a skeleton until the history of a new child has arrived', async () => {
        server.addAward(child);
        server.network.holdNextRequest('GET /children/{id}/history');
        await launchSignedIn();

        await openProfile();

        expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
    });

    test('groups entries by tasting date, newest first', async () => {
        ['2027-01-12', '2026-12-31', '2027-01-13'].forEach(tastingDate => server.addAward(child, {tastingDate}));

        await openHistory();

        expect(listHeadings()).toEqual(['Today', 'Yesterday', 'Thu 31 Dec 2026']);
    });

    test.each(['brocoli', 'SAUTE'])('finds an entry by "%s"', async query => {
        server.addAward(child);
        server.addAward(child, {badgeId: 'broccoli', note: 'Sautéed'});
        await openHistory();

        await typeText('Search foods and notes', query);

        expect(getButton('Broccoli')).toBeOnTheScreen();
        expect(queryButton('Carrot')).toBeNull();
    });

    test('tells sealed crates apart by their time', async () => {
        server.addAward(child, {state: 'sealed'});

        await openHistory();

        expect(getButton('Sealed crate')).toHaveTextContent(/18:00 · Alex/);
    });

    test('says when nothing matches', async () => {
        server.addAward(child);
        await openHistory();

        await typeText('Search foods and notes', 'samphire');

        expect(getText('Nothing matches')).toBeOnTheScreen();
    });
});

describe('an entry that is edited offline', () => {
    let award;

    beforeEach(async () => {
        award = server.addAward(child, {exposureLevel: 'looked'});
        await openHistory();
        await setOnline(false);
        await pressButton('Carrot');
        await typeText('Note', 'Roasted');
        await pressControl('radio', 'Liked it');
        await pressControl('radio', 'Looked');
        await pressButton('Save');
    });

    test('shows its note and a pending mark after a restart', async () => {
        await launchApp();
        await openProfile('History');

        expect(getText('Roasted')).toBeOnTheScreen();
        expect(getText('Waiting to send')).toBeOnTheScreen();
    });

    test('is sent when the connection returns', async () => {
        await setOnline(true);

        expect(award).toMatchObject({note: 'Roasted', rating: 'liked', exposureLevel: null});
        expect(queryText('Waiting to send')).toBeNull();
    });
});

describe('undoing an award', () => {
    test('takes back the stored amount', async () => {
        server.addAward(child, {rarity: 'rare'});
        await openHistory();

        await pressButtons('Carrot', 'Undo this award');

        expect(device.dialogs.confirmations[0].message).toBe('This takes 20 points back from Mia.');
        expect(getButton('Carrot')).toHaveTextContent(/Undone/);
        expect(getText('0 points')).toBeOnTheScreen();
    });

    test('is refused, with the reason, once the amount is spent', async () => {
        const award = server.addAward(child, {baseAmount: 30});
        server.addRedemption(server.addReward(child));
        await openHistory();

        await pressButtons('Carrot', 'Undo this award');

        expect(device.dialogs.messages[0].message).toMatch('It gave 30 points, and Mia has 5 points left.');
        expect(award.state).toBe('opened');
    });

    test("is not offered to a carer for another member's award", async () => {
        server.addAward(child);
        await launchAsMember(child);
        await openProfile('History');

        await pressButton('Carrot');

        expect(queryButton('Undo this award')).toBeNull();
    });

    test('is open to a carer for their own award', async () => {
        await launchAsMember(child);
        await sealCrate('Carrot');
        await openProfile('History');

        await pressButtons('Sealed crate', 'Undo this award');

        expect(server.database.awards).toMatchObject([{state: 'voided'}]);
    });
});

describe('across time zones', () => {
    const LOS_ANGELES_OFFSET = 480;
    const AUCKLAND_OFFSET = -780;
    let offsetSpy;

    beforeEach(() => {
        offsetSpy = jest.spyOn(Date.prototype, 'getTimezoneOffset');
    });

    afterEach(() => {
        offsetSpy.mockRestore();
    });

    test.each([
        ['19:00 in Los Angeles', '2027-01-04T19:00:00-08:00', LOS_ANGELES_OFFSET, AUCKLAND_OFFSET],
        ['07:00 in Auckland', '2027-01-04T07:00:00+13:00', AUCKLAND_OFFSET, LOS_ANGELES_OFFSET],
    ])('a meal at %s keeps its day for a member in the other city', async (_meal, time, authorOffset, readerOffset) => {
        jest.setSystemTime(new Date(time));
        offsetSpy.mockReturnValue(authorOffset);
        await launchSignedIn();
        await sealCrate('Carrot');

        jest.setSystemTime(new Date('2027-01-13T12:00:00Z'));
        offsetSpy.mockReturnValue(readerOffset);
        await launchAsMember(child);
        await openProfile('History');

        expect(listHeadings()).toEqual(['Mon 4 Jan']);
    });
});
