import type {Currency, Rarity} from './types';

export const RARITY_MULTIPLIERS: Record<Rarity, number> = {common: 1, rare: 2, superRare: 3};

const MAX_AMOUNT: Record<Currency, number> = {points: 300, stars: 15};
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

export function calculateAmount(baseAmount: number, rarity: Rarity, currency: Currency): number {
    return Math.min(baseAmount * RARITY_MULTIPLIERS[rarity], MAX_AMOUNT[currency]);
}
