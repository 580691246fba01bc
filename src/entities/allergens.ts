import type {Allergen} from './types';
import {formatList} from './wording';

/** The 14 allergens that EU law names, the most common in children first. */
export const ALLERGEN_DETAILS: Record<Allergen, {label: string; imageName: string}> = {
    peanut: {label: 'Peanuts', imageName: 'allergen-peanut'},
    egg: {label: 'Egg', imageName: 'allergen-egg'},
    milk: {label: 'Milk', imageName: 'allergen-milk'},
    treeNut: {label: 'Tree nuts', imageName: 'allergen-tree-nut'},
    gluten: {label: 'Gluten', imageName: 'allergen-gluten'},
    fish: {label: 'Fish', imageName: 'allergen-fish'},
    soy: {label: 'Soya', imageName: 'allergen-soy'},
    sesame: {label: 'Sesame', imageName: 'allergen-sesame'},
    crustacean: {label: 'Crustaceans', imageName: 'allergen-crustacean'},
    mollusk: {label: 'Molluscs', imageName: 'allergen-mollusk'},
    celery: {label: 'Celery', imageName: 'allergen-celery'},
    mustard: {label: 'Mustard', imageName: 'allergen-mustard'},
    lupin: {label: 'Lupin', imageName: 'allergen-lupin'},
    sulfite: {label: 'Sulphites', imageName: 'allergen-sulfite'},
};

export const ALLERGENS = Object.keys(ALLERGEN_DETAILS) as Allergen[];

/** Returns, for example, "peanuts and egg". */
export function formatAllergens(allergens: Allergen[]): string {
    const orderedAllergens = ALLERGENS.filter(allergen => allergens.includes(allergen));
    return formatList(orderedAllergens.map(allergen => ALLERGEN_DETAILS[allergen].label.toLowerCase()));
}
