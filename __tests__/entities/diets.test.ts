import {describeOtherExclusions, findStricterDiet, getOwnRules} from '../../src/entities/diets';
import {buildCatalog, buildChild} from '../support/builders';

const catalog = buildCatalog();
const [vegetarian, vegan] = catalog.diets;

test('vegan is stricter than vegetarian only while it is followed', () => {
    expect(findStricterDiet(vegetarian, vegan, catalog.diets)).toBe(vegan);
    expect(findStricterDiet(vegetarian, vegetarian, catalog.diets)).toBeUndefined();
});

test("vegan's own rules leave out those of vegetarian", () => {
    expect(getOwnRules(vegan, catalog.diets)).toEqual({
        excludedFoodIds: ['egg'],
        excludedCategories: ['dairy'],
        excludedAllergens: [],
    });
});

test.each([
    [{excludedAllergens: ['gluten']}, undefined],
    [{excludedFoodIds: ['chicken', 'egg'], excludedCategories: ['dairy']}, 'Mia’s diet: Vegan'],
    [{excludedFoodIds: ['chicken', 'grape']}, 'Mia avoids grapes · Vegetarian'],
    [
        {excludedFoodIds: ['egg', 'bread', 'carrot', 'cheese'], excludedCategories: ['fruit']},
        'Mia avoids fruit, egg, bread and 2 more',
    ],
])('the rules %j read %j', (fields, expectedText) => {
    expect(describeOtherExclusions(buildChild(fields), catalog)).toBe(expectedText);
});
