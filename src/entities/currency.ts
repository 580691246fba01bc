import type {Currency} from './types';

export const POINTS_PER_STAR = 20;
/** The largest amount that an adult can put in a crate, before rarity multiplies it. The smallest is 1. */
export const MAX_BASE_AMOUNT: Record<Currency, number> = {points: 100, stars: 5};
export const MAX_REWARD_COST = 10000;

const SINGULAR_UNITS: Record<Currency, string> = {points: 'point', stars: 'star'};

/** A currency switch rounds lifetime totals down, and costs and queued awards up. */
export function convertAmount(amount: number, from: Currency, to: Currency, rounding: 'up' | 'down'): number {
    if (from === to) {
        return amount;
    }
    if (to === 'points') {
        return amount * POINTS_PER_STAR;
    }
    return rounding === 'up' ? Math.ceil(amount / POINTS_PER_STAR) : Math.floor(amount / POINTS_PER_STAR);
}

/** Returns "star" for 1 and "stars" for any other `amount`. */
function formatUnit(amount: number, currency: Currency): string {
    return amount === 1 ? SINGULAR_UNITS[currency] : currency;
}

/** Groups the digits of an integer: "12,500". */
export function formatNumber(value: number): string {
    return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns, for example, "1 star" or "140 points". */
export function formatAmount(amount: number, currency: Currency): string {
    return `${formatNumber(amount)} ${formatUnit(amount, currency)}`;
}
