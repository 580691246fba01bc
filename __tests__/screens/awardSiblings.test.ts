import {launchSignedIn, parent, server} from '../support/app';
import {openAwardForm, pickBadge} from '../support/flows';
import {pressButton, pressButtons, pressControl, screen, typeText} from '../support/screen';

describe('siblings', () => {
    let mia;
    let leo;

    beforeEach(async () => {
        mia = server.addChild(parent);
        leo = server.addChild(parent, {name: 'Leo', currency: 'stars', excludedFoodIds: ['zucchini']});
        server.addMember(server.addChild(server.addUser('neighbor'), {name: 'Ava'}), parent);
        await launchSignedIn();
    });

    test('get three foods each in eight taps, in their own currencies', async () => {
        await pressButtons('Award Mia a badge', 'Carrot');
        await pressControl('checkbox', 'Also for Leo');
        await pressButtons('Seal and add another', 'Broccoli', 'Seal and add another', 'Cucumber', 'Seal the crate');

        expect(server.database.awards).toMatchObject(
            ['carrot', 'broccoli', 'cucumber'].flatMap(badgeId => [
                {badgeId, childId: mia.id, baseAmount: 10, currency: 'points'},
                {badgeId, childId: leo.id, baseAmount: 1, currency: 'stars'},
            ]),
        );
    });

    test('are offered only when they are of the same family and may have the food', async () => {
        await openAwardForm('Courgette');

        expect(screen.queryByRole('checkbox')).toBeNull();
    });

    test('do not carry over to a food that is excluded for them', async () => {
        await openAwardForm('Carrot');
        await pressControl('checkbox', 'Also for Leo');

        await pressButtons('Seal and add another', 'Courgette', 'Seal the crate');

        expect(server.database.awards.filter(award => award.childId === leo.id)).toMatchObject([{badgeId: 'carrot'}]);
    });

    test('do not carry over to vitamins', async () => {
        await openAwardForm('Carrot');
        await pressControl('checkbox', 'Also for Leo');
        await pressButton('Seal and add another');

        await pickBadge('Vitamins');

        expect(screen.getByRole('checkbox', {name: 'Also for Leo'})).not.toBeChecked();
    });

    test.each([
        ['Carrot', null],
        ['Something new', 'Steamed'],
    ])("share the exposure level of %s, but not the child's own reaction", async (badgeLabel, expectedNote) => {
        await openAwardForm(badgeLabel);
        await pressControl('checkbox', 'Also for Leo');
        await pressControl('radio', 'Smelled');
        await pressControl('radio', 'Liked it');
        await typeText('Note', 'Steamed');

        await pressButton('Seal the crate');

        expect(server.database.awards[1]).toMatchObject({
            childId: leo.id,
            exposureLevel: 'smelled',
            rating: null,
            note: expectedNote,
        });
    });

    test('carry over past a vitamin award in the middle of the meal', async () => {
        await openAwardForm('Carrot');
        await pressControl('checkbox', 'Also for Leo');
        await pressButton('Seal and add another');
        await pickBadge('Vitamins');

        await pressButtons('Seal and add another', 'Broccoli');

        expect(screen.getByRole('checkbox', {name: 'Also for Leo · 1 star'})).toBeChecked();
    });

    test('lose their crates together with Undo', async () => {
        await openAwardForm('Carrot');
        await pressControl('checkbox', 'Also for Leo');

        await pressButtons('Seal the crate', 'Undo');

        expect(server.database.awards).toMatchObject([{state: 'voided'}, {state: 'voided'}]);
    });
});
