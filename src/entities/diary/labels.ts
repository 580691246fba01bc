import type {ExposureLevel, Rating} from '../types';

export const EXPOSURE_LABELS: Record<ExposureLevel, string> = {
    looked: 'Looked',
    smelled: 'Smelled',
    touched: 'Touched',
    tasted: 'Tasted',
    ate: 'Ate',
};

export const RATING_LABELS: Record<Rating, string> = {liked: 'Liked it', neutral: 'It was OK', disliked: 'Not yet'};

export const EXPOSURE_LEVELS = Object.keys(EXPOSURE_LABELS) as ExposureLevel[];
export const RATINGS = Object.keys(RATING_LABELS) as Rating[];
