import {device, launchSignedIn, parent, server, setOnline} from '../support/app';
import {openChildMenu} from '../support/flows';
import {getButton, getText, pressButton, pressControl, runUntilIdle, screen, typeText} from '../support/screen';

describe('Food settings', () => {
    let child;

    beforeEach(async () => {
        child = server.addChild(parent);
        await launchSignedIn();
        await openChildMenu('Food settings');
    });

    test('counts what a ticked allergen hides before it is saved', async () => {
        await pressControl('checkbox', 'Peanuts');

        expect(getText('2 foods and 1 recipe idea hidden. Always check labels.')).toBeOnTheScreen();
        expect(child.excludedAllergens).toEqual([]);
    });

    test('saves an allergen from beyond the common ones', async () => {
        await pressButton(/^\d+ more$/);
        await pressControl('checkbox', 'Lupin');
        await pressButton('Save');

        expect(child.excludedAllergens).toEqual(['lupin']);
    });

    test('saves a category as one rule', async () => {
        await pressButton('Fruit');
        await pressControl('checkbox', 'All fruit');
        await pressButton('Save');

        expect(child).toMatchObject({excludedCategories: ['fruit'], excludedFoodIds: []});
        expect(getButton('Food settings')).toHaveTextContent(/2 hidden/);
    });

    test('saves a food that a search found', async () => {
        await typeText('Search foods', 'zucchini');
        await pressControl('checkbox', 'Courgette');
        await pressButton('Save');

        expect(child.excludedFoodIds).toEqual(['zucchini']);
    });

    test("saves a diet's rules", async () => {
        await pressControl('checkbox', 'Vegan');
        await pressButton('Save');

        expect(child).toMatchObject({excludedFoodIds: ['chicken', 'egg'], excludedCategories: ['dairy']});
    });

    test('keeps an earlier rule when a diet is ticked and unticked', async () => {
        await pressControl('checkbox', 'Vegetarian');

        await pressControl('checkbox', 'Vegan');
        await pressControl('checkbox', 'Vegan');
        await pressButton('Save');

        expect(child).toMatchObject({excludedFoodIds: ['chicken'], excludedCategories: []});
    });

    test('keeps a diet that a stricter, ticked one includes', async () => {
        await pressControl('checkbox', 'Vegan');

        await pressControl('checkbox', 'Vegetarian');

        expect(getText('Vegan includes this, so untick that first')).toBeOnTheScreen();
        expect(screen.getByRole('checkbox', {name: 'Vegetarian'})).toBeChecked();
    });

    test('keeps a rule that another adult added meanwhile', async () => {
        await pressControl('checkbox', 'Peanuts');
        await runUntilIdle(() => server.updateChild(child, {excludedAllergens: ['egg']}));

        await pressButton('Save');

        expect(child.excludedAllergens).toEqual(['egg', 'peanut']);
    });

    test('keeps the ticks while offline', async () => {
        await setOnline(false);

        await pressControl('checkbox', 'Peanuts');
        await pressButton('Save');

        expect(screen.getByRole('alert')).toHaveTextContent("You're offline");
        expect(screen.getByRole('checkbox', {name: 'Peanuts'})).toBeChecked();
    });
});

describe.each([
    ['Food settings', ['Food settings']],
    ['the profile form', ['Edit profile', 'Any allergies?']],
])('an allergy that is unticked in %s', (_screenName, buttonNames) => {
    test.each([
        ['is removed once that is confirmed', true, []],
        ['stays when the removal is declined', false, ['peanut']],
    ])('%s', async (_outcome, shouldConfirm, expectedAllergens) => {
        const child = server.addChild(parent, {excludedAllergens: ['peanut']});
        device.dialogs.shouldConfirm = shouldConfirm;
        await launchSignedIn();
        await openChildMenu(...buttonNames);

        await pressControl('checkbox', 'Peanuts');
        await pressButton('Save');

        expect(child.excludedAllergens).toEqual(expectedAllergens);
    });
});
