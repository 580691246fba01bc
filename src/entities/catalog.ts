import type {Badge, BuiltInCatalog, CustomBadge, Food} from './types';

/** The built-in catalogue joined with the custom badges and foods of every visible family. Nothing is filtered out. */
export interface CatalogIndex extends BuiltInCatalog {
    customBadges: CustomBadge[];
    badgesById: ReadonlyMap<string, Badge>;
    foodsById: ReadonlyMap<string, Food>;
}

export function buildCatalogIndex(
    builtIn: BuiltInCatalog,
    customBadges: CustomBadge[],
    customFoods: Food[],
): CatalogIndex {
    const badges = [...builtIn.badges, ...customBadges];
    const foods = [...builtIn.foods, ...customFoods];
    return {
        ...builtIn,
        badges,
        foods,
        customBadges,
        badgesById: new Map(badges.map(badge => [badge.id, badge])),
        foodsById: new Map(foods.map(food => [food.id, food])),
    };
}

export const EMPTY_CATALOG = buildCatalogIndex({foods: [], badges: [], quests: [], recipes: [], diets: []}, [], []);

export function isCustomBadge(badge: Badge): badge is CustomBadge {
    return badge.kind === 'custom';
}

export function getBadgeFood(badge: Badge, catalog: CatalogIndex): Food | undefined {
    return badge.foodId === null ? undefined : catalog.foodsById.get(badge.foodId);
}
