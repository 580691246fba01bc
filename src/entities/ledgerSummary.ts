import type {CatalogIndex} from './catalog';
import {RARITY_MULTIPLIERS} from './rarity';
import type {Award, Currency, Rarity} from './types';

export interface EarnedBadge {
    badgeId: string;
    count: number;
    bestRarity: Rarity;
}

/** Figures over a child's awards that are not voided. Exclusions are not applied: see `visibility.ts`. */
export interface LedgerSummary {
    /** The crates to open, oldest first. */
    sealedAwards: Award[];
    /** Opened awards by badge id, the most recently earned badge first. Reveals nothing about a sealed crate. */
    earnedBadges: ReadonlyMap<string, EarnedBadge>;
    /** Each awarded badge once, most recent first. Includes sealed crates, so it is for adults' screens only. */
    recentBadgeIds: string[];
    /** Tries by food id, sealed crates included. Its size is the number of foods tried. */
    tryCounts: ReadonlyMap<string, number>;
    /** The amount that an adult last chose in the current currency. */
    lastBaseAmount: number | null;
}

interface BadgeTally extends EarnedBadge {
    sealedCount: number;
    newestOpenedIndex: number;
}

/** Returns one tally a badge, in the order of each badge's first entry in `awards`. */
function tallyBadges(awards: Award[]): BadgeTally[] {
    const tallies = new Map<string, BadgeTally>();
    awards.forEach(({badgeId, state, rarity}, index) => {
        if (state === 'voided') {
            return;
        }
        let tally = tallies.get(badgeId);
        if (!tally) {
            tally = {badgeId, count: 0, bestRarity: 'common', sealedCount: 0, newestOpenedIndex: 0};
            tallies.set(badgeId, tally);
        }
        if (state === 'sealed') {
            tally.sealedCount += 1;
            return;
        }
        if (tally.count === 0) {
            tally.newestOpenedIndex = index;
        }
        tally.count += 1;
        if (rarity !== 'common' && RARITY_MULTIPLIERS[rarity] > RARITY_MULTIPLIERS[tally.bestRarity]) {
            tally.bestRarity = rarity;
        }
    });
    return [...tallies.values()];
}

function countTries(tallies: BadgeTally[], catalog: CatalogIndex): Map<string, number> {
    const tryCounts = new Map<string, number>();
    for (const {badgeId, count, sealedCount} of tallies) {
        const foodId = catalog.badgesById.get(badgeId)?.foodId;
        if (foodId) {
            tryCounts.set(foodId, (tryCounts.get(foodId) ?? 0) + count + sealedCount);
        }
    }
    return tryCounts;
}

/** `awards` are newest first. */
export function summarizeLedger(awards: Award[], currency: Currency, catalog: CatalogIndex): LedgerSummary {
    const tallies = tallyBadges(awards);
    const earnedTallies = tallies
        .filter(tally => tally.count > 0)
        .sort((first, second) => first.newestOpenedIndex - second.newestOpenedIndex);
    // A quest crate has a base amount of 0.
    const lastManualAward = awards.find(
        award => award.state !== 'voided' && award.baseAmount > 0 && award.currency === currency,
    );
    return {
        sealedAwards: awards.filter(award => award.state === 'sealed').reverse(),
        earnedBadges: new Map(
            earnedTallies.map(({badgeId, count, bestRarity}) => [badgeId, {badgeId, count, bestRarity}]),
        ),
        recentBadgeIds: tallies.map(tally => tally.badgeId),
        tryCounts: countTries(tallies, catalog),
        lastBaseAmount: lastManualAward?.baseAmount ?? null,
    };
}
