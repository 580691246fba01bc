import {
    areExclusionsEqual,
    containsExclusions,
    mergeExclusions,
    rebaseExclusions,
    subtractExclusions,
} from '../../src/entities/exclusions';

function buildExclusions(fields) {
    return {excludedFoodIds: [], excludedCategories: [], excludedAllergens: [], ...fields};
}

const vegetarian = buildExclusions({excludedFoodIds: ['chicken']});
const vegan = buildExclusions({excludedFoodIds: ['chicken', 'egg'], excludedCategories: ['dairy']});

test('a merge lists each rule once', () => {
    expect(mergeExclusions(vegetarian, vegan)).toEqual(vegan);
});

test('subtracting the food egg leaves the allergen egg', () => {
    const exclusions = {...vegan, excludedAllergens: ['egg']};

    expect(subtractExclusions(exclusions, vegan)).toEqual(buildExclusions({excludedAllergens: ['egg']}));
});

test('a diet is contained only when all of its rules are', () => {
    expect(containsExclusions(vegan, vegetarian)).toBe(true);
    expect(containsExclusions(vegetarian, vegan)).toBe(false);
});

test('equality ignores the order of rules', () => {
    expect(areExclusionsEqual(vegan, {...vegan, excludedFoodIds: ['egg', 'chicken']})).toBe(true);
});

test('a rebase applies the ticks and unticks of a draft, and keeps a rule that was added meanwhile', () => {
    const base = buildExclusions({excludedAllergens: ['milk']});
    const draft = buildExclusions({excludedAllergens: ['peanut']});
    const latest = buildExclusions({excludedAllergens: ['milk', 'egg']});

    expect(rebaseExclusions(base, draft, latest).excludedAllergens).toEqual(['egg', 'peanut']);
});
