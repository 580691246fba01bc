import {formatDaysAgo} from '../../entities/dates';
import type {Award} from '../../entities/types';
import {formatCount} from '../../entities/wording';

/** Returns, for example, "7 tries · 3 days ago". `exposures` are newest first. */
export function describeExposures(exposures: Award[], today: string): string {
    const [latest] = exposures;
    return latest
        ? `${formatCount(exposures.length, 'try', 'tries')} · ${formatDaysAgo(latest.tastingDate, today)}`
        : 'Not tried yet';
}
