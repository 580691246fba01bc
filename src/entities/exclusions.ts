/** Set operations on the rules that an adult ticks. The server works out what the rules hide. */
import type {Exclusions} from './types';

type Combine = <Rule>(firstRules: Rule[], secondRules: Rule[]) => Rule[];

function combineExclusions(first: Exclusions, second: Exclusions, combineRules: Combine): Exclusions {
    return {
        excludedFoodIds: combineRules(first.excludedFoodIds, second.excludedFoodIds),
        excludedCategories: combineRules(first.excludedCategories, second.excludedCategories),
        excludedAllergens: combineRules(first.excludedAllergens, second.excludedAllergens),
    };
}

export function mergeExclusions(first: Exclusions, second: Exclusions): Exclusions {
    return combineExclusions(first, second, (firstRules, secondRules) => [...new Set([...firstRules, ...secondRules])]);
}

export function subtractExclusions(first: Exclusions, second: Exclusions): Exclusions {
    return combineExclusions(first, second, (firstRules, secondRules) =>
        firstRules.filter(rule => !secondRules.includes(rule)),
    );
}

export function containsExclusions(exclusions: Exclusions, subset: Exclusions): boolean {
    return Object.values(subtractExclusions(subset, exclusions)).every(rules => rules.length === 0);
}

export function areExclusionsEqual(first: Exclusions, second: Exclusions): boolean {
    return containsExclusions(first, second) && containsExclusions(second, first);
}

/** Applies the difference between `base` and `draft` to `latest`, so that a rule another adult added meanwhile stays. */
export function rebaseExclusions(base: Exclusions, draft: Exclusions, latest: Exclusions): Exclusions {
    const keptRules = subtractExclusions(latest, subtractExclusions(base, draft));
    return mergeExclusions(keptRules, subtractExclusions(draft, base));
}
