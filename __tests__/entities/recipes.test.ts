import {isPublisherUrl, orderRecipes} from '../../src/entities/recipes';

test("the target's ideas come first, then one for each other food, then the rest", () => {
    const recipes = ['egg 1', 'egg 2', 'pea 1', 'fig 1', 'fig 2'].map(id => ({id, foodId: id.split(' ')[0]}));

    expect(orderRecipes(recipes, 'fig').map(({id}) => id)).toEqual(['fig 1', 'fig 2', 'egg 1', 'pea 1', 'egg 2']);
});

test.each([
    ['https://kitchen.example/other', true],
    ['https://WWW.Kitchen.example?page=2', true],
    ['https://print.kitchen.example/soup', true],
    ['http://kitchen.example/soup', false],
    ['https://otherkitchen.example/', false],
    ['https://kitchen.example.shop.example/', false],
    ['https://kitchen.example@shop.example/', false],
    ['https://shop.example/kitchen.example', false],
    ['mailto:chef@kitchen.example', false],
])("%s is on the publisher's site: %s", (url, expected) => {
    expect(isPublisherUrl(url, {url: 'https://www.kitchen.example/soup'})).toBe(expected);
});
