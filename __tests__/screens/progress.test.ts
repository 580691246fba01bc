import {device, launchApp, launchAsMember, launchSignedIn, parent, server, setOnline} from '../support/app';
import {openProfile} from '../support/flows';
import {
    getButton,
    getText,
    listButtonLabels,
    pressBack,
    pressButton,
    pressButtons,
    pressControl,
    screen,
    toggleSwitch,
} from '../support/screen';

/** Today is Wednesday 13 January 2027, so 4 weeks start on 21 December and 3 months on 19 October. */
const LEDGER = [
    {tastingDate: '2026-09-01', badgeId: 'bread', rating: 'liked'},
    {tastingDate: '2026-11-10', badgeId: 'carrot', exposureLevel: 'touched', rating: 'disliked', note: 'Boiled'},
    {tastingDate: '2027-01-05', badgeId: 'carrot', exposureLevel: 'ate', rating: 'liked', note: 'Roasted'},
    {tastingDate: '2027-01-10', badgeId: 'broccoli', exposureLevel: 'looked'},
    {tastingDate: '2027-01-11', badgeId: 'broccoli', exposureLevel: 'smelled', rating: 'disliked'},
    {tastingDate: '2027-01-12', badgeId: 'strawberry'},
    // None of these is a try.
    {tastingDate: '2027-01-12', badgeId: 'cheese', state: 'voided', rating: 'liked'},
    {tastingDate: '2027-01-12', badgeId: 'vitamins'},
    {tastingDate: '2027-01-12', badgeId: 'clean-plate'},
    {tastingDate: '2027-01-12', badgeId: 'quest-crunch-club', baseAmount: 0},
];

let child;

beforeEach(() => {
    child = server.addChild(parent);
});

async function openProgress() {
    await openProfile();
    await pressButton('Progress');
}

function listLabels(pattern) {
    return screen.getAllByLabelText(pattern).map(element => element.props['aria-label']);
}

function listFigures() {
    return listLabels(/^\d+ (tries|new foods|now liked)$/);
}

describe('with a ledger, for a carer', () => {
    beforeEach(async () => {
        LEDGER.forEach(fields => server.addAward(child, fields));
        await launchAsMember(child);
        await openProgress();
    });

    test.each([
        ['4 weeks', ['4 tries', '2 new foods', '1 now liked']],
        ['3 months', ['5 tries', '3 new foods', '1 now liked']],
        ['All time', ['6 tries', '4 new foods', '2 now liked']],
    ])('the figures for %s match it', async (period, expectedFigures) => {
        await pressControl('tab', period);

        expect(listFigures()).toEqual(expectedFigures);
    });

    test('the figures are available after an offline restart', async () => {
        await setOnline(false);
        await launchApp();

        await openProgress();

        expect(listFigures()).toEqual(['4 tries', '2 new foods', '1 now liked']);
    });

    test('the weekly chart tells tastes from other tries', () => {
        expect(listLabels(/^Week of/)).toEqual([
            'Week of 11 January: 1 tasted, 1 explored',
            'Week of 4 January: 1 tasted, 1 explored',
            'Week of 28 December: 0 tasted, 0 explored',
            'Week of 21 December: 0 tasted, 0 explored',
        ]);
    });

    test('variety counts the foods of each category', () => {
        expect(listLabels(/: [1-9] foods?$/)).toEqual(['Veggies: 2 foods', 'Fruit: 1 food']);
    });

    test('"Keep offering" lists the foods that are not liked yet, with the days since the last try', () => {
        expect(listButtonLabels(/ · /)).toEqual([
            'Broccoli · 2 tries · 2 days ago · Not yet',
            'Strawberry · 1 try · yesterday',
        ]);
    });

    test('a row is one tap from the award form, and then counts the new try', async () => {
        await pressButtons('Award Strawberry', 'Seal the crate');

        expect(getButton('Strawberry · 2 tries · today')).toBeOnTheScreen();
    });

    test('a food is pinned from its timeline', async () => {
        await pressButton('Strawberry');

        await toggleSwitch('Pin this food');
        await pressBack();

        expect(getButton('Strawberry · Pinned · 1 try · yesterday')).toBeOnTheScreen();
    });

    test("a food's timeline shows each try with its level, rating, author and note", async () => {
        await pressBack();

        await pressButtons('Carrot', 'Every try of this food');

        expect(getButton('Roasted')).toHaveTextContent(/Ate · Liked it.*Tue 5 Jan · Alex/);
        expect(getButton('Boiled')).toHaveTextContent(/Touched · Not yet.*Tue 10 Nov 2026 · Alex/);
    });
});

test('the export hands a CSV file to the share sheet', async () => {
    server.addAward(child, {note: 'Purée, warm 🥕'});
    await launchSignedIn();
    await openProgress();

    await pressButton('Export diary');

    expect(device.shareSheet.sharedFiles).toEqual([
        {
            filename: 'Mia-tasting-diary-2027-01-13.csv',
            mimeType: 'text/csv',
            content: expect.stringContaining('"Purée, warm 🥕","Alex"'),
        },
    ]);
});

describe('without a try', () => {
    beforeEach(async () => {
        await launchSignedIn();
    });

    test('the screen invites a first award', async () => {
        await openProgress();

        expect(getText('Progress starts with one try')).toBeOnTheScreen();
    });

    test('the export says that there is nothing', async () => {
        await openProgress();

        await pressButton('Export diary');

        expect(getText("There's nothing to export yet")).toBeOnTheScreen();
        expect(device.shareSheet.sharedFiles).toEqual([]);
    });

    test("a food's timeline says so", async () => {
        await openProfile();

        await pressButtons('Carrot', 'Every try of this food');

        expect(getText('No tries yet')).toBeOnTheScreen();
    });
});
