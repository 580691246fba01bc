/** What a child may be shown. A wrong suggestion can hurt a child, so an unknown food or badge counts as excluded. */
import {isCustomBadge, type CatalogIndex} from './catalog';
import type {LedgerSummary} from './ledgerSummary';
import type {Badge, Child, Quest, Recipe} from './types';

export function isFoodExcluded(foodId: string, child: Child, catalog: CatalogIndex): boolean {
    return !catalog.foodsById.has(foodId) || child.hiddenFoodIds.includes(foodId);
}

/** True when `badge` stands for a food that is excluded for `child`. */
export function isBadgeExcluded(badge: Badge, child: Child, catalog: CatalogIndex): boolean {
    return badge.foodId === null ? isCustomBadge(badge) : isFoodExcluded(badge.foodId, child, catalog);
}

export function isLimitedBadge(badge: Badge): boolean {
    return badge.availableFrom !== null || badge.availableTo !== null;
}

/** True at any `time` for a badge that is not limited. */
export function isWithinWindow({availableFrom, availableTo}: Badge, time: Date): boolean {
    return (
        (availableFrom === null || Date.parse(availableFrom) <= time.getTime()) &&
        (availableTo === null || time.getTime() <= Date.parse(availableTo))
    );
}

function isInFamilyCatalog(badge: Badge, familyId: string): boolean {
    return !isCustomBadge(badge) || badge.catalogFamilyIds.includes(familyId);
}

function isBadgeAllowed(badge: Badge, child: Child, catalog: CatalogIndex): boolean {
    return !isBadgeExcluded(badge, child, catalog) && (badge.kind !== 'cleanPlate' || child.cleanPlateEnabled);
}

export function isBadgeAwardable(badge: Badge, child: Child, catalog: CatalogIndex, now: Date): boolean {
    return (
        badge.kind !== 'quest' &&
        isBadgeAllowed(badge, child, catalog) &&
        isWithinWindow(badge, now) &&
        isInFamilyCatalog(badge, child.familyId)
    );
}

/** The badges of the picker, its search and every suggestion. */
export function listAwardableBadges(child: Child, catalog: CatalogIndex, now: Date): Badge[] {
    return catalog.badges.filter(badge => isBadgeAwardable(badge, child, catalog, now));
}

export function listVisibleQuests(child: Child, catalog: CatalogIndex): Quest[] {
    const isBadgeIdAllowed = (badgeId: string): boolean => {
        const badge = catalog.badgesById.get(badgeId);
        return badge !== undefined && isBadgeAllowed(badge, child, catalog);
    };
    return catalog.quests.filter(
        quest => !child.hiddenQuestIds.includes(quest.id) && quest.badgeIds.every(isBadgeIdAllowed),
    );
}

/** The badges of a child's grid: those earned, unless their food is excluded, and those that can be earned `now`. */
export function listGridBadges(child: Child, catalog: CatalogIndex, summary: LedgerSummary, now: Date): Badge[] {
    const questBadgeIds = new Set(listVisibleQuests(child, catalog).map(quest => quest.questBadgeId));
    return catalog.badges.filter(badge =>
        summary.earnedBadges.has(badge.id)
            ? !isBadgeExcluded(badge, child, catalog)
            : questBadgeIds.has(badge.id) || isBadgeAwardable(badge, child, catalog, now),
    );
}

/** The badges that a family can award `now`, whichever child they are for. */
export function listFamilyBadges(familyId: string, catalog: CatalogIndex, now: Date): Badge[] {
    return catalog.badges.filter(
        badge => badge.kind !== 'quest' && isWithinWindow(badge, now) && isInFamilyCatalog(badge, familyId),
    );
}

export function listVisibleRecipes(child: Child, catalog: CatalogIndex): Recipe[] {
    return catalog.recipes.filter(
        recipe => !child.hiddenRecipeIds.includes(recipe.id) && !isFoodExcluded(recipe.foodId, child, catalog),
    );
}

/** Returns the badge that `child` aims for, unless it can no longer be awarded. */
export function getTargetBadge(child: Child, catalog: CatalogIndex, now: Date): Badge | undefined {
    const badge = child.targetBadgeId === null ? undefined : catalog.badgesById.get(child.targetBadgeId);
    return badge && isBadgeAwardable(badge, child, catalog, now) ? badge : undefined;
}
