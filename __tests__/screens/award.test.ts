import {device, launchAsMember, launchSignedIn, parent, pushService, server} from '../support/app';
import {openAwardForm, sealCrate} from '../support/flows';
import {
    advanceTime,
    getButton,
    getText,
    pressButton,
    pressButtons,
    pressButtonTwice,
    pressControl,
    runUntilIdle,
    screen,
    typeText,
} from '../support/screen';

describe('sealing a crate', () => {
    test('takes three taps from the card, and adds a dot but nothing to the balance', async () => {
        server.addChild(parent);
        await launchSignedIn();

        await pressButtons('Award Mia a badge', 'Carrot', 'Seal the crate');

        expect(screen.getByTestId('crateDot')).toBeOnTheScreen();
        expect(getButton('Mia, 0 points')).toBeOnTheScreen();
        expect(server.database.awards).toMatchObject([
            {badgeId: 'carrot', baseAmount: 10, state: 'sealed', tastingDate: '2027-01-13', note: null, rating: null},
        ]);
    });

    test('starts with the choice of a child from "Award a badge"', async () => {
        server.addChild(parent);
        const leo = server.addChild(parent, {name: 'Leo', currency: 'stars'});
        await launchSignedIn();

        await pressButtons('Award a badge', 'Leo', 'Carrot');
        await pressControl('radio', '3 stars');
        await pressButton('Seal the crate');

        expect(server.database.awards).toMatchObject([{childId: leo.id, baseAmount: 3, currency: 'stars'}]);
    });

    test("starts from the child's last amount, without its rarity bonus", async () => {
        server.addAward(server.addChild(parent), {baseAmount: 35, rarity: 'rare'});
        await launchSignedIn();

        await openAwardForm('Carrot');

        expect(screen.getByRole('img', {name: '35 points'})).toBeOnTheScreen();
    });

    test('alerts the other members of a shared child', async () => {
        await launchAsMember(server.addChild(parent));

        await sealCrate('Carrot');

        expect(pushService.sends).toEqual([{userIds: [parent.id], payload: {awardId: server.database.awards[0].id}}]);
    });
});

describe('step 3', () => {
    let child;

    beforeEach(async () => {
        child = server.addChild(parent);
        await launchSignedIn();
        await openAwardForm('Carrot');
    });

    test('saves the diary details', async () => {
        await pressControl('radio', 'Smelled');
        await pressControl('radio', 'Not yet');
        await typeText('Note', ' Purée 🥕 ');
        await pressButton('When?');
        await pressControl('radio', 'Yesterday');
        await pressButton('Seal the crate');

        expect(server.database.awards).toMatchObject([
            {exposureLevel: 'smelled', rating: 'disliked', note: 'Purée 🥕', tastingDate: '2027-01-12'},
        ]);
    });

    test.each([
        ['One point more', 11],
        ['One point fewer', 9],
    ])('saves the amount after "%s"', async (buttonName, expectedAmount) => {
        await pressButtons(buttonName, 'Seal the crate');

        expect(server.database.awards).toMatchObject([{baseAmount: expectedAmount}]);
    });

    test('stops the amount at 100 points', async () => {
        await pressControl('radio', '100 points');

        expect(getButton('One point more')).toBeDisabled();
    });

    test('refuses a note of 501 characters', async () => {
        await typeText('Note', 'a'.repeat(501));
        await pressButton('Seal the crate');

        expect(screen.getByRole('alert')).toHaveTextContent('Please use 500 characters or fewer');
        expect(server.database.awards).toEqual([]);
    });

    test('counts a double tap once', async () => {
        await pressButtonTwice('Seal the crate');

        expect(server.database.awards).toHaveLength(1);
    });

    test('counts a request that is replayed after a lost response once', async () => {
        server.network.dropNextResponse('POST /awards');

        await pressButton('Seal the crate');
        await advanceTime(10000);

        expect(server.network.requests.filter(route => route === 'POST /awards')).toHaveLength(2);
        expect(getText('1 crate to open!')).toBeOnTheScreen();
    });

    test('offers Undo right after sealing', async () => {
        await pressButtons('Seal the crate', 'Undo');

        expect(screen.queryByTestId('crateDot')).toBeNull();
        expect(server.database.awards).toMatchObject([{state: 'voided'}]);
    });

    test('returns to a picker that closes, rather than cancels, after "Seal and add another"', async () => {
        await pressButtons('Seal and add another', 'Close');

        expect(getText('1 crate to open!')).toBeOnTheScreen();
    });

    test('keeps the note when the disk is full', async () => {
        await typeText('Note', 'Roasted');
        device.storage.isDiskFull = true;

        await pressButton('Seal the crate');

        expect(screen.getByRole('alert')).toHaveTextContent(/^This phone is out of space/);
        expect(screen.getByLabelText('Note')).toHaveDisplayValue('Roasted');
    });

    test('does not turn points into as many stars when the currency is switched meanwhile', async () => {
        await runUntilIdle(() => server.updateChild(child, {currency: 'stars'}));

        await pressButton('Seal the crate');

        expect(server.database.awards).toMatchObject([{baseAmount: 1, currency: 'stars'}]);
    });
});

describe('warnings', () => {
    test('a second vitamin award in a day names who gave the first', async () => {
        const child = server.addChild(parent);
        server.addAward(child, {badgeId: 'vitamins'});
        await launchAsMember(child);

        await openAwardForm('Vitamins');

        expect(screen.getByRole('alert')).toHaveTextContent('Alex already gave Mia vitamins today.');
    });

    test("yesterday's vitamins cause no warning", async () => {
        server.addAward(server.addChild(parent), {badgeId: 'vitamins', tastingDate: '2027-01-12'});
        await launchSignedIn();

        await openAwardForm('Vitamins');

        expect(screen.queryByRole('alert')).toBeNull();
    });

    test('the picker names a single food that is left out', async () => {
        await launchAsMember(server.addChild(parent, {excludedFoodIds: ['strawberry']}));

        await pressButton('Award Mia a badge');

        expect(screen.getByRole('alert')).toHaveTextContent('Mia avoids strawberry');
    });

    test('grapes come with a preparation note for a child who may be under five', async () => {
        server.addChild(parent, {birthYear: 2022});
        await launchSignedIn();

        await openAwardForm('Grapes');

        expect(screen.getByRole('alert')).toHaveTextContent(/Cut lengthways into quarters\.$/);
    });

    test('grapes come without the note for an older child', async () => {
        server.addChild(parent, {birthYear: 2021});
        await launchSignedIn();

        await openAwardForm('Grapes');

        expect(screen.queryByRole('alert')).toBeNull();
    });

    test.each([
        ['the profile', ['Mia']],
        ['step 2', ['Award Mia a badge']],
        ['step 3', ['Award Mia a badge', 'Carrot']],
    ])('a carer sees the allergens in %s', async (_screenName, buttonNames) => {
        await launchAsMember(server.addChild(parent, {excludedAllergens: ['egg', 'peanut']}));

        await pressButtons(...buttonNames);

        expect(screen.getByRole('alert')).toHaveTextContent('Mia is allergic to peanuts and egg');
    });
});
