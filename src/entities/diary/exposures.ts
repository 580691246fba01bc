import {type CatalogIndex, getBadgeFood} from '../catalog';
import {groupItems} from '../lists';
import type {Award, Badge, Food} from '../types';

/** Every exposure to one food. Users see an exposure as a "try". */
export interface FoodRecord {
    food: Food;
    /** Newest first, by `tastingDate`. */
    exposures: Award[];
    /** The newest exposure that has a rating. */
    latestRatedExposure: Award | undefined;
}

const MILESTONES = [1, 5, 10, 15];

function getAwardFood(award: Award, catalog: CatalogIndex): Food | undefined {
    const badge = catalog.badgesById.get(award.badgeId);
    return badge && getBadgeFood(badge, catalog);
}

export function isFoodBadge(badge: Badge | undefined): boolean {
    return badge?.kind === 'food' || badge?.kind === 'custom';
}

/** Sorts by `tastingDate`, newest first, and keeps the order of `awards` within a day. */
export function sortByTastingDate(awards: Award[]): Award[] {
    const awardsByDate = groupItems(awards, award => award.tastingDate);
    return [...awardsByDate.keys()]
        .sort()
        .reverse()
        .flatMap(date => awardsByDate.get(date) ?? []);
}

/** The food awards among `awards`: no voided award, vitamin, clean plate or quest crate. */
export function listExposures(awards: Award[], catalog: CatalogIndex): Award[] {
    return sortByTastingDate(
        awards.filter(award => award.state !== 'voided' && isFoodBadge(catalog.badgesById.get(award.badgeId))),
    );
}

export function listFoodExposures(awards: Award[], foodId: string, catalog: CatalogIndex): Award[] {
    const badgeIds = catalog.badges.filter(badge => badge.foodId === foodId).map(badge => badge.id);
    return listExposures(
        awards.filter(award => badgeIds.includes(award.badgeId)),
        catalog,
    );
}

export function buildFoodRecord(food: Food, exposures: Award[]): FoodRecord {
    return {food, exposures, latestRatedExposure: exposures.find(exposure => exposure.rating !== null)};
}

/** The most recently tried food comes first. An exposure that names no food, such as "Something new", has no record. */
export function groupByFood(exposures: Award[], catalog: CatalogIndex): FoodRecord[] {
    return [...groupItems(exposures, exposure => getAwardFood(exposure, catalog))].flatMap(([food, foodExposures]) =>
        food ? buildFoodRecord(food, foodExposures) : [],
    );
}

/** An exposure without a level counts as a taste, because tasting is what a badge is usually awarded for. */
export function isTaste({exposureLevel}: Award): boolean {
    return exposureLevel === null || exposureLevel === 'tasted' || exposureLevel === 'ate';
}

/** Returns which exposure to its food `award` is, when that is the first, fifth, tenth or fifteenth. */
export function findMilestone(award: Award, awards: Award[], catalog: CatalogIndex): number | undefined {
    const food = getAwardFood(award, catalog);
    // Counted in the order of awarding, so that a backdated exposure does not repeat an earlier milestone.
    const awardsSoFar = awards.slice(awards.findIndex(({id}) => id === award.id));
    const exposureNumber = food && listFoodExposures(awardsSoFar, food.id, catalog).length;
    return MILESTONES.find(milestone => milestone === exposureNumber);
}
