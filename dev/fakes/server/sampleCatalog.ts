import type {Badge, BuiltInCatalog, Diet, Food, Recipe} from '../../../src/entities/types';
import {buildBadge, buildFood} from './builders';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

const FOODS: [food: Partial<Food>, badgeName: string, fact: string][] = [
    [{id: 'broccoli', name: 'Broccoli'}, 'Broccoli Boss', 'Broccoli is a bunch of flower buds.'],
    [{id: 'carrot', name: 'Carrot'}, 'Carrot Cruncher', 'Carrots can be purple.'],
    [{id: 'zucchini', name: 'Courgette', aliases: ['zucchini']}, 'Courgette Captain', 'Its flowers are yellow.'],
    [{id: 'cucumber', name: 'Cucumber'}, 'Cool Cucumber', 'Cucumbers are mostly water.'],
    [
        {id: 'grape', name: 'Grapes', category: 'fruit', chokingNote: 'Cut lengthways into quarters.'},
        'Grape Gobbler',
        'Grapes grow on vines.',
    ],
    [{id: 'strawberry', name: 'Strawberry', category: 'fruit'}, 'Strawberry Star', 'Its seeds are on the outside.'],
    [{id: 'bread', name: 'Bread', category: 'grains', allergens: ['gluten']}, 'Bread Baker', 'Yeast makes bread rise.'],
    [{id: 'chicken', name: 'Chicken', category: 'protein'}, 'Chicken Champ', 'Chickens bathe in dust.'],
    [{id: 'egg', name: 'Egg', category: 'protein', allergens: ['egg']}, 'Egg Expert', 'Eggshells have tiny holes.'],
    [
        {id: 'peanut', name: 'Peanuts', category: 'protein', allergens: ['peanut']},
        'Peanut Pal',
        'Peanuts grow underground.',
    ],
    [
        {id: 'peanut-butter', name: 'Peanut butter', category: 'protein', allergens: ['peanut']},
        'Super Spreader',
        'Peanut butter has no butter in it.',
    ],
    [{id: 'cheese', name: 'Cheese', category: 'dairy', allergens: ['milk']}, 'Big Cheese', 'Cheese is made from milk.'],
];

function buildFoodlessBadge(id: string, name: string, kind: Badge['kind'], fact: string): Badge {
    return buildBadge({id, name, kind, foodId: null, trivia: [fact]});
}

/** In this catalogue, each ingredient is a food id. */
function buildRecipe(fields: Pick<Recipe, 'id' | 'title' | 'foodId' | 'mealType' | 'imageName' | 'allergens'>): Recipe {
    return {
        ...fields,
        url: `https://recipes.example.com/${fields.id}`,
        publisher: 'Example Kitchen',
        ingredients: [fields.foodId, fields.imageName],
    };
}

const RECIPES = [
    buildRecipe({
        id: 'carrot-sticks',
        title: 'Carrot sticks',
        foodId: 'carrot',
        mealType: 'snack',
        imageName: 'cucumber',
        allergens: [],
    }),
    buildRecipe({
        id: 'broccoli-frittata',
        title: 'Broccoli frittata',
        foodId: 'broccoli',
        mealType: 'meal',
        imageName: 'egg',
        allergens: ['egg'],
    }),
    buildRecipe({
        id: 'strawberry-dippers',
        title: 'Strawberry dippers',
        foodId: 'strawberry',
        mealType: 'snack',
        imageName: 'peanut-butter',
        allergens: ['peanut'],
    }),
    buildRecipe({
        id: 'courgette-bake',
        title: 'Courgette bake',
        foodId: 'zucchini',
        mealType: 'meal',
        imageName: 'cheese',
        allergens: ['milk'],
    }),
];

const DIETS: Diet[] = [
    {id: 'vegetarian', name: 'Vegetarian', excludedFoodIds: ['chicken'], excludedCategories: [], excludedAllergens: []},
    {
        id: 'vegan',
        name: 'Vegan',
        excludedFoodIds: ['chicken', 'egg'],
        excludedCategories: ['dairy'],
        excludedAllergens: [],
    },
    {
        id: 'gluten-free',
        name: 'Gluten-free',
        excludedFoodIds: [],
        excludedCategories: [],
        excludedAllergens: ['gluten'],
    },
];

/** A small catalogue whose ids have bundled artwork. The limited badge's window is open, and closes in 12 days. */
export function createSampleCatalog(): BuiltInCatalog {
    return {
        foods: FOODS.map(([food]) => buildFood(food)),
        badges: [
            ...FOODS.map(([{id}, name, fact]) => buildBadge({id, name, trivia: [fact]})),
            buildFoodlessBadge('vitamins', 'Vitamin Hero', 'vitamin', 'Vitamins are named after letters.'),
            buildFoodlessBadge('clean-plate', 'Clean Plate', 'cleanPlate', 'Many plates are made of clay.'),
            buildFoodlessBadge('something-new', 'Something new', 'food', 'Your nose helps you to taste.'),
            buildFoodlessBadge('quest-crunch-club', 'Crunch Champion', 'quest', 'Bursting cells make the crunch.'),
            {
                ...buildFoodlessBadge('limited-picnic', 'Picnic Time', 'food', 'A picnic basket is called a hamper.'),
                availableFrom: new Date(Date.now() - MS_PER_DAY).toISOString(),
                availableTo: new Date(Date.now() + 12 * MS_PER_DAY).toISOString(),
            },
        ],
        quests: [
            {
                id: 'crunch-club',
                name: 'Crunch Club',
                description: 'Try two vegetables that go crunch.',
                badgeIds: ['carrot', 'cucumber'],
                questBadgeId: 'quest-crunch-club',
            },
        ],
        recipes: [...RECIPES],
        diets: [...DIETS],
    };
}
