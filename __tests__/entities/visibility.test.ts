import {summarizeLedger} from '../../src/entities/ledgerSummary';
import {
    getTargetBadge,
    isWithinWindow,
    listAwardableBadges,
    listFamilyBadges,
    listGridBadges,
    listVisibleQuests,
    listVisibleRecipes,
} from '../../src/entities/visibility';
import {buildAward, buildBadge, buildCatalog, buildChild, buildCustomBadge} from '../support/builders';

const catalog = buildCatalog([
    buildCustomBadge({id: 'custom-peanut', foodId: 'peanut'}),
    buildCustomBadge({id: 'custom-unknown-food', foodId: 'unknown'}),
    buildCustomBadge({id: 'custom-other-family', catalogFamilyIds: ['other-family']}),
]);
const now = new Date();
const afterWindow = new Date('2999-01-01');

const getIds = items => items.map(item => item.id);
const listPickerIds = (childFields, time = now) => getIds(listAwardableBadges(buildChild(childFields), catalog, time));

function listGridIds(childFields, awards, time = now) {
    return getIds(listGridBadges(buildChild(childFields), catalog, summarizeLedger(awards, 'points', catalog), time));
}

describe('the picker', () => {
    test.each(['carrot', 'vitamins', 'clean-plate', 'something-new', 'limited-picnic', 'custom-peanut'])(
        'offers %s to a child without exclusions',
        badgeId => {
            expect(listPickerIds({})).toContain(badgeId);
        },
    );

    test.each(['quest-crunch-club', 'custom-unknown-food', 'custom-other-family'])('never offers %s', badgeId => {
        expect(listPickerIds({})).not.toContain(badgeId);
    });

    test.each(['peanut', 'custom-peanut'])('hides %s when peanuts are excluded', badgeId => {
        expect(listPickerIds({hiddenFoodIds: ['peanut']})).not.toContain(badgeId);
    });

    test('hides the clean plate when it is switched off', () => {
        expect(listPickerIds({cleanPlateEnabled: false})).not.toContain('clean-plate');
    });

    test('hides a limited badge outside its window', () => {
        expect(listPickerIds({}, afterWindow)).not.toContain('limited-picnic');
    });
});

describe('the grid', () => {
    test('keeps an earned limited badge after its window', () => {
        expect(listGridIds({}, [buildAward({badgeId: 'limited-picnic'})], afterWindow)).toContain('limited-picnic');
    });

    test('hides an earned badge whose food is now excluded', () => {
        expect(listGridIds({hiddenFoodIds: ['carrot']}, [buildAward()])).not.toContain('carrot');
    });

    test('shows the badge of a visible quest', () => {
        expect(listGridIds({}, [])).toContain('quest-crunch-club');
    });

    test('hides the badge of a hidden quest', () => {
        expect(listGridIds({hiddenQuestIds: ['crunch-club']}, [])).not.toContain('quest-crunch-club');
    });
});

test.each([
    ['2026-12-31T23:59:59Z', false],
    ['2027-01-01T00:00:00Z', true],
    ['2027-01-02T23:59:59Z', true],
    ['2027-01-03T00:00:00Z', false],
])('a window of 1 to 2 January includes %s: %s', (time, isIncluded) => {
    const badge = buildBadge({availableFrom: '2027-01-01T00:00:00Z', availableTo: '2027-01-02T23:59:59Z'});

    expect(isWithinWindow(badge, new Date(time))).toBe(isIncluded);
});

test('a quest with an excluded food is hidden', () => {
    expect(listVisibleQuests(buildChild({hiddenFoodIds: ['cucumber']}), catalog)).toEqual([]);
});

test('a recipe is hidden by its id or by its main food', () => {
    const child = buildChild({hiddenRecipeIds: ['broccoli-frittata'], hiddenFoodIds: ['carrot']});

    expect(getIds(listVisibleRecipes(child, catalog))).toEqual(['strawberry-dippers', 'courgette-bake']);
});

test('an excluded target is not shown', () => {
    const child = buildChild({targetBadgeId: 'peanut', hiddenFoodIds: ['peanut']});

    expect(getTargetBadge(child, catalog, now)).toBeUndefined();
});

test('a family catalogue has only the custom badges that the family holds', () => {
    const badges = listFamilyBadges('other-family', catalog, now);

    expect(getIds(badges.filter(badge => badge.kind === 'custom'))).toEqual(['custom-other-family']);
});
