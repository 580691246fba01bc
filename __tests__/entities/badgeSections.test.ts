import {getBadgeLabel, groupBadges, listShortcutBadges} from '../../src/entities/badgeSections';
import {buildCatalog, buildChild, buildCustomBadge} from '../support/builders';

const catalog = buildCatalog([buildCustomBadge({id: 'custom-soup', foodId: 'soup'})]);

function listShortcutIds(childFields, recentBadgeIds, badges = catalog.badges) {
    return listShortcutBadges(badges, buildChild(childFields), recentBadgeIds, catalog).map(({id}) => id);
}

test.each([
    ['zucchini', 'Courgette'],
    ['vitamins', 'Vitamins'],
    ['custom-soup', "Gran's Soup"],
])('the badge %s has the label "%s"', (badgeId, expectedLabel) => {
    expect(getBadgeLabel(catalog.badgesById.get(badgeId), catalog)).toBe(expectedLabel);
});

test('the leading sections come first, and empty ones are left out', () => {
    const badges = ['vitamins', 'cheese', 'carrot', 'limited-picnic'].map(id => catalog.badgesById.get(id));

    const sections = groupBadges(badges, catalog, ['limited', 'custom']);

    expect(sections.map(({key}) => key)).toEqual(['limited', 'vegetables', 'dairy', 'habits']);
});

test('shortcuts are the pinned foods, the target, the recent badges and the everyday ones, each once', () => {
    const badgeIds = listShortcutIds({pinnedFoodIds: ['egg'], targetBadgeId: 'bread'}, ['vitamins', 'egg', 'carrot']);

    expect(badgeIds).toEqual(['egg', 'bread', 'carrot', 'vitamins', 'clean-plate', 'something-new']);
});

test('shortcuts hold at most four recent badges', () => {
    expect(listShortcutIds({}, ['egg', 'bread', 'carrot', 'grape', 'cheese'])).not.toContain('cheese');
});

test('shortcuts hold no badge that cannot be awarded', () => {
    expect(listShortcutIds({pinnedFoodIds: ['egg'], targetBadgeId: 'bread'}, ['carrot'], [])).toEqual([]);
});

test('a pinned food that the family added leads with its custom badge', () => {
    expect(listShortcutIds({pinnedFoodIds: ['soup']}, [])[0]).toBe('custom-soup');
});
