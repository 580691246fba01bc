import {createBadgeSearch, createFoodSearch} from '../../src/entities/search';
import {buildCatalog, buildFood} from '../support/builders';

const catalog = buildCatalog();
const searchBadges = createBadgeSearch(catalog.badges, catalog);

function searchNames(names, query) {
    const searchFoods = createFoodSearch(names.map(name => buildFood({name})));
    return searchFoods(query).map(food => food.name);
}

test.each([
    ['brocoli', 'broccoli'],
    ['brocolli', 'broccoli'],
    ['carot', 'carrot'],
    ['CARROTS ', 'carrot'],
    ['carrot 🥕', 'carrot'],
    ['zucchini', 'zucchini'],
    ['strawberries', 'strawberry'],
    ['  peanut   butter', 'peanut-butter'],
    ['peanut', 'peanut'],
    ['cúcumber', 'cucumber'],
    ['vitamins', 'vitamins'],
])('"%s" finds %s first', (query, expectedBadgeId) => {
    expect(searchBadges(query)[0].id).toBe(expectedBadgeId);
});

test('a blank query returns every badge', () => {
    expect(searchBadges('  ')).toBe(catalog.badges);
});

test('an unrelated query returns nothing', () => {
    expect(searchBadges('xylophone')).toEqual([]);
});

test('ranks an exact name, then a prefix, then a later word, then part of a word', () => {
    const names = searchNames(['Chickpeas', 'Snow peas', 'Pear', 'Peas'], 'pea');

    expect(names).toEqual(['Peas', 'Pear', 'Snow peas', 'Chickpeas']);
});

test('a query without accents finds a name with them', () => {
    expect(searchNames(['Crème fraîche', 'Crab'], 'creme fraiche')).toEqual(['Crème fraîche']);
});

test('the name of a missing food does not find similar names', () => {
    expect(searchNames(['Pear', 'Peas', 'Chestnut', 'Coconut'], 'peanuts')).toEqual([]);
});

test('ranks a name ahead of an alias', () => {
    const searchFoods = createFoodSearch([
        buildFood({name: 'Pepper', aliases: ['capsicum']}),
        buildFood({name: 'Carrot'}),
    ]);

    expect(searchFoods('ca')).toMatchObject([{name: 'Carrot'}, {name: 'Pepper'}]);
});

test('of two equally close names, ranks the one with the same first letter ahead', () => {
    expect(searchNames(['Sweet potato', 'Potato'], 'potaty')).toEqual(['Potato', 'Sweet potato']);
});

test('a short word does not find a name with another first letter', () => {
    expect(searchNames(['Roast beef'], 'toast')).toEqual([]);
});

test('a phrase finds the names that it holds, the most specific first', () => {
    expect(searchNames(['Potato', 'Pea', 'Sweet potato'], 'Mashed sweet potatoes')).toEqual(['Sweet potato', 'Potato']);
});
