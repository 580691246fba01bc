import type {CatalogIndex} from './catalog';
import type {Award, Currency, Rarity} from './types';

export interface EarnedBadge {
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
    exposureCounts: ReadonlyMap<string, number>;
    /** The amount that an adult last chose in the current currency. */
    lastBaseAmount: number | null;
}

interface BadgeTally {
    earned: EarnedBadge;
    sealedCount: number;
}

interface LedgerTally extends Pick<LedgerSummary, 'sealedAwards' | 'earnedBadges'> {
    /** By badge id, in the order of each badge's newest award. */
    badgeTallies: Map<string, BadgeTally>;
}

/** Runs over the whole history after every change, so it makes one pass with one lookup an award. */
function tallyAwards(awards: Award[]): LedgerTally {
    const sealedAwards: Award[] = [];
    const earnedBadges = new Map<string, EarnedBadge>();
    const badgeTallies = new Map<string, BadgeTally>();
    for (const award of awards) {
        const {badgeId, state, rarity} = award;
        if (state === 'voided') {
            continue;
        }
        let tally = badgeTallies.get(badgeId);
        if (!tally) {
            tally = {earned: {count: 0, bestRarity: 'common'}, sealedCount: 0};
            badgeTallies.set(badgeId, tally);
        }
        if (state === 'sealed') {
            tally.sealedCount += 1;
            sealedAwards.push(award);
            continue;
        }
        const {earned} = tally;
        earned.count += 1;
        if (earned.count === 1) {
            earnedBadges.set(badgeId, earned);
        }
        if (rarity !== 'common' && earned.bestRarity !== 'superRare') {
            earned.bestRarity = rarity;
        }
    }
    return {sealedAwards: sealedAwards.reverse(), earnedBadges, badgeTallies};
}

function countExposures(badgeTallies: Map<string, BadgeTally>, catalog: CatalogIndex): Map<string, number> {
    const exposureCounts = new Map<string, number>();
    badgeTallies.forEach(({earned, sealedCount}, badgeId) => {
        const foodId = catalog.badgesById.get(badgeId)?.foodId;
        if (foodId) {
            exposureCounts.set(foodId, (exposureCounts.get(foodId) ?? 0) + earned.count + sealedCount);
        }
    });
    return exposureCounts;
}

/** Only the server's quest crates have no amount. */
export function isQuestAward(award: Award): boolean {
    return award.baseAmount === 0;
}

/** `awards` are newest first. */
export function summarizeLedger(awards: Award[], currency: Currency, catalog: CatalogIndex): LedgerSummary {
    const {sealedAwards, earnedBadges, badgeTallies} = tallyAwards(awards);
    const lastManualAward = awards.find(
        award => award.state !== 'voided' && !isQuestAward(award) && award.currency === currency,
    );
    return {
        sealedAwards,
        earnedBadges,
        recentBadgeIds: [...badgeTallies.keys()],
        exposureCounts: countExposures(badgeTallies, catalog),
        lastBaseAmount: lastManualAward?.baseAmount ?? null,
    };
}
