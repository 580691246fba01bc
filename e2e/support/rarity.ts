import type {Rarity} from '../../src/entities/types';

/** The last 8 hex digits of an award id decide its rarity. */
export const AWARD_ID_SUFFIXES: Record<Rarity, string> = {superRare: '00000000', rare: '00000003', common: '0000000f'};
