import type {FoodCategory} from './types';

export const CATEGORY_LABELS: Record<FoodCategory, string> = {
    vegetables: 'Veggies',
    fruit: 'Fruit',
    protein: 'Protein',
    grains: 'Grains',
    dairy: 'Dairy',
    dishes: 'Dishes',
};

export const FOOD_CATEGORIES = Object.keys(CATEGORY_LABELS) as FoodCategory[];

export function getCategoryImageName(category: FoodCategory): string {
    return `category-${category}`;
}
