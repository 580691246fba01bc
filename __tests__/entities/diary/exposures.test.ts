import {findMilestone, isTaste, listExposures, listFoodExposures} from '../../../src/entities/diary/exposures';
import {buildAward, buildCatalog, buildCustomBadge} from '../../support/builders';

const catalog = buildCatalog([buildCustomBadge({id: 'custom-carrot', foodId: 'carrot'})]);

test('every food award is an exposure, sealed or opened', () => {
    const awards = [{state: 'sealed'}, {badgeId: 'custom-carrot'}, {badgeId: 'something-new'}].map(buildAward);

    expect(listExposures(awards, catalog)).toEqual(awards);
});

test.each([{state: 'voided'}, {badgeId: 'vitamins'}, {badgeId: 'clean-plate'}, {badgeId: 'quest-crunch-club'}])(
    'an award with %j is no exposure',
    fields => {
        expect(listExposures([buildAward(fields)], catalog)).toEqual([]);
    },
);

test("a food's exposures include its custom badges, newest tasting date first", () => {
    const awards = [
        buildAward({badgeId: 'carrot', tastingDate: '2027-01-01'}),
        buildAward({badgeId: 'broccoli', tastingDate: '2027-01-02'}),
        buildAward({badgeId: 'custom-carrot', tastingDate: '2027-01-03'}),
    ];

    const exposures = listFoodExposures(awards, 'carrot', catalog);

    expect(exposures.map(({badgeId}) => badgeId)).toEqual(['custom-carrot', 'carrot']);
});

test.each([
    ['looked', false],
    ['smelled', false],
    ['touched', false],
    ['tasted', true],
    ['ate', true],
    [null, true],
])('the level %s counts as a taste: %s', (exposureLevel, expected) => {
    expect(isTaste(buildAward({exposureLevel}))).toBe(expected);
});

test.each([
    [1, 1],
    [2, undefined],
    [5, 5],
    [10, 10],
    [15, 15],
    [20, undefined],
])('exposure number %i has the milestone %s', (exposureCount, expectedMilestone) => {
    const awards = Array.from({length: exposureCount}, () => buildAward({tastingDate: '2027-01-13'}));

    expect(findMilestone(awards[0], awards, catalog)).toBe(expectedMilestone);
});

test('a backdated second exposure does not repeat the first milestone', () => {
    const awards = [buildAward({tastingDate: '2027-01-01'}), buildAward({tastingDate: '2027-01-13'})];

    expect(findMilestone(awards[0], awards, catalog)).toBeUndefined();
});

test('a first vitamin award has no milestone', () => {
    const award = buildAward({badgeId: 'vitamins'});

    expect(findMilestone(award, [award], catalog)).toBeUndefined();
});
