import {type CatalogIndex, getBadgeFood} from './catalog';
import {CATEGORY_LABELS} from './foodCategories';
import {groupItems} from './lists';
import type {Badge, Child} from './types';
import {isLimitedBadge} from './visibility';

const SECTION_TITLES = {
    results: 'Best matches',
    shortcuts: 'Recent and everyday',
    ...CATEGORY_LABELS,
    habits: 'Everyday',
    limited: 'Limited editions',
    custom: 'Family badges',
    quests: 'Quest badges',
};

type SectionKey = keyof typeof SECTION_TITLES;

export interface BadgeSection {
    key: SectionKey;
    title: string;
    badges: Badge[];
    /** How many badges show, rounded up to whole rows, until the user asks for all. Defaults to all. */
    previewCount?: number;
}

export const SOMETHING_NEW_BADGE_ID = 'something-new';

const RECENT_BADGE_COUNT = 4;
const HABIT_LABELS: Partial<Record<Badge['kind'], string>> = {vitamin: 'Vitamins', cleanPlate: 'Clean plate'};

function getSectionKey(badge: Badge, catalog: CatalogIndex): SectionKey {
    if (badge.kind === 'quest') {
        return 'quests';
    }
    if (badge.kind === 'custom') {
        return 'custom';
    }
    return isLimitedBadge(badge) ? 'limited' : (getBadgeFood(badge, catalog)?.category ?? 'habits');
}

/** A food's or habit's badge goes by its plain name, which is what a parent looks for. */
export function getBadgeLabel(badge: Badge, catalog: CatalogIndex): string {
    return catalog.foodsById.get(badge.id)?.name ?? HABIT_LABELS[badge.kind] ?? badge.name;
}

/** Returns no section for no badges. */
export function buildSection(key: SectionKey, badges: Badge[]): BadgeSection[] {
    return badges.length === 0 ? [] : [{key, title: SECTION_TITLES[key], badges}];
}

/** Sections follow the order of `SECTION_TITLES`, after those in `leadingKeys`. */
export function groupBadges(badges: Badge[], catalog: CatalogIndex, leadingKeys: SectionKey[] = []): BadgeSection[] {
    const groups = groupItems(badges, badge => getSectionKey(badge, catalog));
    const keys = new Set([...leadingKeys, ...(Object.keys(SECTION_TITLES) as SectionKey[])]);
    return [...keys].flatMap(key => buildSection(key, groups.get(key) ?? []));
}

/** Returns the food's main badge, or a custom one for a food that a family added, which has no main badge. */
export function findFoodBadge(badges: Badge[], foodId: string): Badge | undefined {
    return badges.find(badge => badge.id === foodId) ?? badges.find(badge => badge.foodId === foodId);
}

/** The picker's first section: pinned foods, the target, recent badges, then the everyday ones. */
export function listShortcutBadges(
    awardableBadges: Badge[],
    child: Child,
    recentBadgeIds: string[],
    catalog: CatalogIndex,
): Badge[] {
    const badgesById = new Map(awardableBadges.map(badge => [badge.id, badge]));
    const findBadges = (ids: string[]) => ids.flatMap(id => badgesById.get(id) ?? []);
    const habitBadges = awardableBadges.filter(badge => getSectionKey(badge, catalog) === 'habits');
    const pinnedBadgeIds = child.pinnedFoodIds.flatMap(foodId => findFoodBadge(awardableBadges, foodId)?.id ?? []);
    const chosenBadges = findBadges(pinnedBadgeIds.concat(child.targetBadgeId ?? []));
    const recentBadges = findBadges(recentBadgeIds)
        .filter(badge => !habitBadges.includes(badge) && !chosenBadges.includes(badge))
        .slice(0, RECENT_BADGE_COUNT);
    return [...new Set([...chosenBadges, ...recentBadges, ...habitBadges])];
}
