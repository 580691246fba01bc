import type {SharedValue} from 'react-native-reanimated';

/** Milliseconds since the tap. One value drives every part of the opening, so skipping ahead is one assignment. */
export type Timeline = SharedValue<number>;

export const SQUASH_END_MS = 160;
export const BURST_MS = 800;
export const BADGE_END_MS = 1350;
export const COUNT_START_MS = 1250;
export const DETAILS_START_MS = 1750;
export const END_MS = 2200;
