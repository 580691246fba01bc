import {summarizeLedger} from '../../src/entities/ledgerSummary';
import {buildAward, buildCatalog, buildCustomBadge} from '../support/builders';

const catalog = buildCatalog([buildCustomBadge({id: 'carrot-soup', foodId: 'carrot'})]);

/** `awardFields` are newest first. */
const summarizeAwards = (...awardFields) => summarizeLedger(awardFields.map(buildAward), 'points', catalog);

test('lists sealed awards oldest first', () => {
    const summary = summarizeAwards({id: 'newer', state: 'sealed'}, {}, {id: 'older', state: 'sealed'});

    expect(summary.sealedAwards.map(award => award.id)).toEqual(['older', 'newer']);
});

test('takes the count and best rarity of a badge from opened awards only', () => {
    const summary = summarizeAwards(
        {state: 'sealed', rarity: 'superRare'},
        {state: 'voided', rarity: 'superRare'},
        {rarity: 'rare'},
        {rarity: 'common'},
    );

    expect(summary.earnedBadges.get('carrot')).toEqual({count: 2, bestRarity: 'rare'});
});

test('a sealed crate does not change the order of earned badges', () => {
    const summary = summarizeAwards({badgeId: 'carrot', state: 'sealed'}, {badgeId: 'egg'}, {badgeId: 'carrot'});

    expect([...summary.earnedBadges.keys()]).toEqual(['egg', 'carrot']);
});

test('lists each recent badge once, sealed crates included', () => {
    const summary = summarizeAwards({badgeId: 'egg', state: 'sealed'}, {}, {}, {badgeId: 'grape', state: 'voided'});

    expect(summary.recentBadgeIds).toEqual(['egg', 'carrot']);
});

test('counts the tries of a food across its badges, and none for vitamins', () => {
    const summary = summarizeAwards({badgeId: 'carrot-soup', state: 'sealed'}, {}, {badgeId: 'vitamins'});

    expect([...summary.exposureCounts]).toEqual([['carrot', 2]]);
});

test('the last base amount skips quest crates, voided awards and the other currency', () => {
    const summary = summarizeAwards(
        {badgeId: 'quest-crunch-club', baseAmount: 0},
        {baseAmount: 100, state: 'voided'},
        {baseAmount: 2, currency: 'stars'},
        {baseAmount: 20},
    );

    expect(summary.lastBaseAmount).toBe(20);
});
