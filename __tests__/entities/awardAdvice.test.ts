import {
    findExcludedCrate,
    findVitaminAward,
    listEligibleSiblings,
    mayBeUnderFive,
} from '../../src/entities/awardAdvice';
import {buildAward, buildCatalog, buildChild} from '../support/builders';

const catalog = buildCatalog();
const now = new Date(2027, 0, 13);

function buildVitaminAward(fields) {
    return buildAward({badgeId: 'vitamins', tastingDate: '2027-01-13', ...fields});
}

test.each([
    [2027, true],
    [2022, true],
    [2021, false],
])('in 2027, a child born in %i may be under five: %s', (birthYear, expected) => {
    expect(mayBeUnderFive(buildChild({birthYear}), now)).toBe(expected);
});

test("the day's first vitamin award is found while it is still sealed", () => {
    const awards = [buildVitaminAward({id: 'second'}), buildVitaminAward({id: 'first', state: 'sealed'})];

    expect(findVitaminAward(awards, '2027-01-13', catalog).id).toBe('first');
});

test.each([{state: 'voided'}, {tastingDate: '2027-01-12'}, {badgeId: 'carrot'}])(
    "an award with %j is not the day's vitamins",
    fields => {
        expect(findVitaminAward([buildVitaminAward(fields)], '2027-01-13', catalog)).toBeUndefined();
    },
);

test('eligible siblings are of the same family and may have the food', () => {
    const children = [{name: 'Mia'}, {name: 'Leo'}, {hiddenFoodIds: ['egg']}, {familyId: 'other'}].map(buildChild);

    const siblings = listEligibleSiblings(children[0], children, catalog.badgesById.get('egg'), catalog, now);

    expect(siblings).toMatchObject([{name: 'Leo'}]);
});

test('the sealed crate of an excluded food is found', () => {
    const awards = ['carrot', 'egg'].map(badgeId => buildAward({badgeId, state: 'sealed'}));

    expect(findExcludedCrate(awards, buildChild({hiddenFoodIds: ['egg']}), catalog).badgeId).toBe('egg');
});
