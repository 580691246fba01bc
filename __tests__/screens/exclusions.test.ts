import {BadgeMedal} from '../../src/components/badges/BadgeMedal';
import {launchAsMember, launchSignedIn, parent, server} from '../support/app';
import {launchInChildMode, openAwardForm, openChildMenu, openProfile, revealCrate} from '../support/flows';
import {
    getText,
    listButtonLabels,
    openTab,
    pressButton,
    pressButtons,
    pressControl,
    queryButton,
    queryText,
    runUntilIdle,
    screen,
    typeText,
} from '../support/screen';

describe('with peanuts excluded', () => {
    let child;

    beforeEach(() => {
        child = server.addChild(parent, {excludedAllergens: ['peanut']});
        server.addAward(child, {badgeId: 'peanut'});
    });

    test('the picker has no peanut badge among the recent ones', async () => {
        await launchSignedIn();

        await pressButton('Award Mia a badge');

        expect(queryButton(/peanut/i)).toBeNull();
    });

    test('the picker has no peanut badge in its category', async () => {
        await launchSignedIn();
        await pressButton('Award Mia a badge');

        await pressControl('radio', 'Protein');

        expect(listButtonLabels(/Chicken|Egg|Peanut/)).toEqual(['Chicken', 'Egg']);
    });

    test('a search finds no built-in, limited or custom peanut badge, and says that foods are hidden', async () => {
        server.database.catalog.badges.find(badge => badge.id === 'limited-picnic').foodId = 'peanut';
        server.addCustomBadge(server.addUser('neighbor'), {foodId: 'peanut', catalogFamilyIds: [parent.familyId]});
        await launchSignedIn();
        await pressButton('Award Mia a badge');

        await typeText('Search foods and badges', 'peanut');

        expect(getText(/^2 foods are hidden for Mia\./)).toBeOnTheScreen();
    });

    test('a search for peanuts does not offer "Something new" in their place', async () => {
        await launchSignedIn();
        await pressButton('Award Mia a badge');

        await typeText('Search foods and badges', 'roasted peanuts');

        expect(getText('Left out for Mia: Peanuts')).toBeOnTheScreen();
        expect(queryButton(/Something new/)).toBeNull();
    });

    test('the badge grid has no peanut badge, although one was earned', async () => {
        await launchSignedIn();

        await openProfile();

        expect(listButtonLabels(/Chicken|Peanut/)).toEqual(['Chicken, not earned yet']);
    });

    test('a quest with peanuts is hidden', async () => {
        server.database.catalog.quests[0].badgeIds = ['carrot', 'peanut'];
        await launchSignedIn();

        await openProfile('Quests');

        expect(getText('No quests for now')).toBeOnTheScreen();
    });

    test('a quest with peanuts is absent from the reveal', async () => {
        server.database.catalog.quests[0].badgeIds = ['carrot', 'peanut'];
        server.addAward(child, {state: 'sealed'});
        await launchSignedIn();

        await revealCrate();

        expect(queryText('Crunch Club')).toBeNull();
    });

    test('the Recipes tab has no idea with peanuts as a side ingredient', async () => {
        await launchSignedIn();

        await openTab('Recipes');

        expect(getText('Carrot sticks')).toBeOnTheScreen();
        expect(queryText('Strawberry dippers')).toBeNull();
    });

    test('child mode has no such idea either', async () => {
        await launchInChildMode();

        await pressButton('Ideas');

        expect(getText('Carrot sticks')).toBeOnTheScreen();
        expect(queryText('Strawberry dippers')).toBeNull();
    });

    test('a peanut target is not shown', async () => {
        child.targetBadgeId = 'peanut';

        await launchSignedIn();

        expect(queryButton(/^Target/)).toBeNull();
    });

    test('"Keep offering" does not suggest peanuts', async () => {
        server.addAward(child);
        await launchSignedIn();
        await openProfile();

        await pressButton('Progress');

        expect(listButtonLabels(/Carrot|Peanut/)).toEqual(['Carrot · 1 try · today', 'Award Carrot']);
    });

    test('the past award stays in the history, and its timeline offers no further try', async () => {
        await launchSignedIn();
        await openProfile('History');

        await pressButtons('Peanuts', 'Every try of this food');

        expect(screen.getByRole('alert')).toHaveTextContent('This food is left out for Mia.');
        expect(queryButton('Award a try')).toBeNull();
    });

    test('the adult is told of a sealed peanut crate', async () => {
        server.addAward(child, {badgeId: 'peanut-butter', state: 'sealed'});

        await launchSignedIn();

        expect(getText('A sealed crate holds a food that is now left out for Mia.')).toBeOnTheScreen();
    });

    test('the adult can take that crate back', async () => {
        const award = server.addAward(child, {badgeId: 'peanut-butter', state: 'sealed'});
        await launchSignedIn();

        await pressButtons('Review', 'Undo this award');

        expect(award.state).toBe('voided');
    });

    test("the child's card shows no peanut medal", async () => {
        server.addAward(child);

        await launchSignedIn();

        expect(screen.UNSAFE_getAllByType(BadgeMedal).map(medal => medal.props.badge.id)).toEqual(['carrot']);
    });

    test('a carer can read the exclusions, and cannot change them', async () => {
        await launchAsMember(child);

        await openChildMenu('Food settings');

        expect(getText('Peanuts, Peanut butter')).toBeOnTheScreen();
        expect(queryButton('Save')).toBeNull();
    });
});

test('a food that is excluded while step 3 is open cannot be sealed', async () => {
    const child = server.addChild(parent);
    await launchSignedIn();
    await openAwardForm('Carrot');
    await runUntilIdle(() => server.updateChild(child, {excludedFoodIds: ['carrot']}));

    await pressButton('Seal the crate');

    expect(getText('This food has just been left out for Mia.')).toBeOnTheScreen();
    expect(server.database.awards).toEqual([]);
});

test("a badge's open screen closes when its food is excluded", async () => {
    const child = server.addChild(parent);
    await launchSignedIn();
    await openProfile('Quests');
    await pressButton('Carrot, not earned yet');

    await runUntilIdle(() => server.updateChild(child, {excludedFoodIds: ['carrot']}));

    expect(getText("This isn't here any more")).toBeOnTheScreen();
});
