import {RARITY_LABELS, RARITY_MULTIPLIERS} from '../../entities/rarity';
import type {Award, Badge} from '../../entities/types';
import {lightPalette} from '../../styles/theme';
import {brandColors, frameGradients} from '../../styles/tokens';

interface FrameAppearance {
    label: string;
    color: string;
    /** The glow's diameter, relative to the badge. */
    glowScale: number;
}

export function getFrameAppearance({rarity}: Award, badge: Badge): FrameAppearance {
    if (badge.kind === 'quest') {
        return {label: 'QUEST BADGE', color: brandColors.accent, glowScale: 1.7};
    }
    const label = RARITY_LABELS[rarity].toUpperCase();
    const multipliedLabel = `${label} ×${RARITY_MULTIPLIERS[rarity]}`;
    return {
        common: {label, color: lightPalette.frame, glowScale: 1.25},
        rare: {label: multipliedLabel, color: frameGradients.rare[0], glowScale: 1.5},
        superRare: {label: multipliedLabel, color: brandColors.accent, glowScale: 1.7},
    }[rarity];
}
