import type {Rarity} from './types';

export const RARITY_MULTIPLIERS: Record<Rarity, number> = {common: 1, rare: 2, superRare: 3};
export const RARITY_LABELS: Record<Rarity, string> = {common: 'Common', rare: 'Rare', superRare: 'Super rare'};

const SUPER_RARE_THRESHOLD = 3;
const RARE_THRESHOLD = 15;

/** The random award id seeds the roll, so the app predicts offline the rarity that the server assigns. */
export function calculateRarity(awardId: string): Rarity {
    const roll = parseInt(awardId.slice(-8), 16) % 100;
    if (roll < SUPER_RARE_THRESHOLD) {
        return 'superRare';
    }
    return roll < RARE_THRESHOLD ? 'rare' : 'common';
}

/** `MAX_BASE_AMOUNT` keeps the result within 300 points or 15 stars. */
export function calculateAmount(baseAmount: number, rarity: Rarity): number {
    return baseAmount * RARITY_MULTIPLIERS[rarity];
}
