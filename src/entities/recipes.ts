import type {CatalogIndex} from './catalog';
import {groupItems} from './lists';
import {createSearch, type Search} from './search';
import type {Recipe} from './types';

/** Puts the ideas for `leadingFoodId` first, then one idea for each other food, then the rest. */
export function orderRecipes(recipes: Recipe[], leadingFoodId: string | null): Recipe[] {
    const recipesByFoodId = groupItems(recipes, recipe => recipe.foodId);
    const leadingRecipes = recipes.filter(recipe => recipe.foodId === leadingFoodId);
    return [...new Set([...leadingRecipes, ...[...recipesByFoodId.values()].map(([first]) => first), ...recipes])];
}

export function createRecipeSearch(recipes: Recipe[], catalog: CatalogIndex): Search<Recipe> {
    return createSearch(recipes, recipe => {
        const food = catalog.foodsById.get(recipe.foodId);
        return food ? [recipe.title, food.name, ...food.aliases] : [recipe.title];
    });
}

/** Returns the host of an HTTPS `url` without "www.", or undefined for any other URL. */
function getSiteName(url: string): string | undefined {
    return /^https:\/\/(?:www\.)?([a-z0-9.-]+)(?:[/?#]|$)/i.exec(url)?.[1]?.toLowerCase();
}

/** True when `url` is on the site that publishes `recipe`, or on a subdomain of it. */
export function isPublisherUrl(url: string, recipe: Recipe): boolean {
    const siteName = getSiteName(url);
    return siteName !== undefined && `.${siteName}`.endsWith(`.${getSiteName(recipe.url)}`);
}
