import type {CatalogIndex} from './catalog';
import {containsExclusions, subtractExclusions} from './exclusions';
import {CATEGORY_LABELS} from './foodCategories';
import type {Child, Diet, Exclusions} from './types';
import {formatList, joinCaption} from './wording';

const MAX_NAMED_COUNT = 3;

/** Returns a stricter diet that `exclusions` follow and that includes `diet`, as vegan includes vegetarian. */
export function findStricterDiet(diet: Diet, exclusions: Exclusions, diets: Diet[]): Diet | undefined {
    return diets.find(
        other =>
            !containsExclusions(diet, other) &&
            containsExclusions(other, diet) &&
            containsExclusions(exclusions, other),
    );
}

/** The rules of `diet` beyond those of the milder diets inside it, so that unticking vegan leaves vegetarian. */
export function getOwnRules(diet: Diet, diets: Diet[]): Exclusions {
    const milderDiets = diets.filter(other => containsExclusions(diet, other) && !containsExclusions(other, diet));
    return milderDiets.reduce<Exclusions>(subtractExclusions, diet);
}

/** Names what `child` avoids beside allergens, such as "Mia avoids kiwi · Vegetarian". Undefined for nothing. */
export function describeOtherExclusions(child: Child, {diets, foodsById}: CatalogIndex): string | undefined {
    const followedDiets = diets.filter(
        diet =>
            diet.excludedAllergens.length === 0 &&
            containsExclusions(child, diet) &&
            !findStricterDiet(diet, child, diets),
    );
    const {excludedCategories, excludedFoodIds} = followedDiets.reduce<Exclusions>(subtractExclusions, child);
    const names = [
        ...excludedCategories.map(category => CATEGORY_LABELS[category]),
        ...excludedFoodIds.flatMap(foodId => foodsById.get(foodId)?.name ?? []),
    ].map(name => name.toLowerCase());
    const dietNames = joinCaption(followedDiets.map(diet => diet.name));
    if (names.length === 0) {
        return dietNames === '' ? undefined : `${child.name}’s diet: ${dietNames}`;
    }
    const unnamedCount = names.length - MAX_NAMED_COUNT;
    const listedNames = unnamedCount > 1 ? [...names.slice(0, MAX_NAMED_COUNT), `${unnamedCount} more`] : names;
    return joinCaption([`${child.name} avoids ${formatList(listedNames)}`, dietNames]);
}
