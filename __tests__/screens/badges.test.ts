import {launchSignedIn, parent, server} from '../support/app';
import {openProfile, sealCrate} from '../support/flows';
import {
    advanceTime,
    getButton,
    getText,
    listButtonLabels,
    openTab,
    pressBack,
    pressButton,
    pressButtons,
    pressControl,
    queryButton,
    queryText,
    runUntilIdle,
    screen,
    typeText,
} from '../support/screen';

const VEGETABLE_LABEL = /^(Broccoli|Carrot|Courgette|Cucumber)$/;

async function openPicker() {
    await launchSignedIn();
    await pressButton('Award Mia a badge');
}

function closeLimitedWindow(time) {
    server.database.catalog.badges.find(badge => badge.id === 'limited-picnic').availableTo = time.toISOString();
}

describe('the picker', () => {
    test.each([
        ['brocoli', 'Broccoli'],
        ['CARROTS ', 'Carrot'],
        ['zucchini', 'Courgette'],
    ])('finds "%s"', async (query, expectedLabel) => {
        server.addChild(parent);
        await openPicker();

        await typeText('Search foods and badges', query);

        expect(listButtonLabels(VEGETABLE_LABEL)).toEqual([expectedLabel]);
    });

    test('puts pinned foods first, and recent badges next', async () => {
        server.addAward(server.addChild(parent, {pinnedFoodIds: ['cucumber']}), {badgeId: 'zucchini'});

        await openPicker();

        expect(listButtonLabels(VEGETABLE_LABEL).slice(0, 3)).toEqual(['Cucumber', 'Courgette', 'Broccoli']);
    });

    test('filters by category', async () => {
        server.addChild(parent);
        await openPicker();

        await pressControl('radio', 'Dairy');

        expect(listButtonLabels(/^(Carrot|Cheese)$/)).toEqual(['Cheese']);
    });

    test('offers "Something new" for a food that the catalog lacks, with the query as its note', async () => {
        server.addChild(parent);
        await openPicker();

        await typeText('Search foods and badges', 'samphire');
        await pressButtons('Award “Something new”', 'Seal the crate');

        expect(server.database.awards).toMatchObject([{badgeId: 'something-new', note: 'samphire'}]);
    });

    test('offers no quest badge', async () => {
        server.addChild(parent);
        await openPicker();

        await typeText('Search foods and badges', 'Crunch Champion');

        expect(getText('No badge for that')).toBeOnTheScreen();
    });

    test('offers no clean plate when it is switched off', async () => {
        server.addChild(parent, {cleanPlateEnabled: false});

        await openPicker();

        expect(queryButton('Clean plate')).toBeNull();
    });
});

describe('a limited edition', () => {
    test('is in the picker with its remaining whole days', async () => {
        server.addChild(parent);
        closeLimitedWindow(new Date(2027, 0, 16, 12));

        await openPicker();

        expect(getButton('Picnic Time')).toHaveTextContent(/ 2 days left/);
    });

    test('can be awarded within its window', async () => {
        server.addChild(parent);
        await launchSignedIn();

        await sealCrate('Picnic Time');

        expect(server.database.awards).toMatchObject([{badgeId: 'limited-picnic'}]);
    });

    test('leaves the open picker when its window closes', async () => {
        server.addChild(parent);
        closeLimitedWindow(new Date(2027, 0, 13, 18, 0, 30));
        await openPicker();

        await advanceTime(60000);

        expect(queryButton('Picnic Time')).toBeNull();
    });

    test('stays in the grid of a child who earned it', async () => {
        const child = server.addChild(parent, {excludedCategories: ['fruit', 'grains', 'protein', 'dairy']});
        server.addAward(child, {badgeId: 'limited-picnic'});
        closeLimitedWindow(new Date(2027, 0, 12, 23, 59));
        await launchSignedIn();

        await openProfile();

        expect(getButton('Picnic Time, earned 1 time, Common')).toBeOnTheScreen();
    });
});

describe("a child's badges", () => {
    let child;

    beforeEach(async () => {
        child = server.addChild(parent);
        server.addAward(child, {rarity: 'rare'});
        server.addAward(child);
        await launchSignedIn();
        await openProfile();
    });

    test('show the count and the best frame', () => {
        expect(getButton('Carrot, earned 2 times, Rare')).toBeOnTheScreen();
    });

    test('list the facts found so far', async () => {
        await pressButton('Carrot');

        expect(getText('Carrots can be purple.')).toBeOnTheScreen();
    });

    test('withhold the facts that are not found yet', async () => {
        await pressButton('Broccoli, not earned yet');

        expect(getText('1 fact is still hiding in crates.')).toBeOnTheScreen();
        expect(queryText(/flower buds/)).toBeNull();
    });

    test('can be made the target, which Home shows', async () => {
        await pressButtons('Broccoli', 'Aim for this');
        await pressBack();
        await pressBack();

        expect(getButton('Target: Broccoli')).toBeOnTheScreen();
        expect(child.targetBadgeId).toBe('broccoli');
    });

    test('count once toward a quest', async () => {
        await pressControl('tab', 'Quests');

        expect(screen.getByRole('progressbar', {name: 'Crunch Club'})).toHaveAccessibilityValue({now: 1, max: 2});
    });

    test('complete a quest', async () => {
        await pressControl('tab', 'Quests');

        await runUntilIdle(() => server.addAward(child, {badgeId: 'cucumber'}));

        expect(getText('Quest complete!')).toBeOnTheScreen();
    });
});

test('"Show all" expands a section with more than four unearned badges', async () => {
    server.addChild(parent);
    server.database.catalog.foods.find(food => food.id === 'grape').category = 'vegetables';
    await launchSignedIn();
    await openProfile();

    await pressButton('Show all 5');

    expect(getButton('Grapes, not earned yet')).toBeOnTheScreen();
});

test("the Badges tab shows an adult a badge's facts and allergens", async () => {
    await launchSignedIn();
    await openTab('Badges');

    await typeText('Search foods and badges', 'cheese');
    await pressButton('Cheese');

    expect(getText('Cheese is made from milk.')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('Contains or may contain milk. Always check labels.');
});
