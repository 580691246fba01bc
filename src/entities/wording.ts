import {formatNumber} from './currency';

/** Returns, for example, "1 food" or "3 tries". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns, for example, "peanuts, egg and milk". Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
    return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** The warning before a sign-out, or an empty string when nothing would be lost. */
export function describeUnsentChanges(unsentCount: number): string {
    return unsentCount === 0
        ? ''
        : `${formatCount(unsentCount, 'entry has', 'entries have')} not been sent yet and will be lost.`;
}

export function getInitials(name: string): string {
    const words = name.trim().split(/\s+/).slice(0, 2);
    return words
        .map(word => Array.from(word)[0])
        .join('')
        .toUpperCase();
}

export function describeFoodsTried(foodCount: number): string {
    return foodCount === 0 ? 'Ready to explore' : `${formatCount(foodCount, 'food')} tried`;
}

export function describeHiddenCount(foodCount: number): string {
    return foodCount === 0 ? 'All shown' : `${foodCount} hidden`;
}

/** Joins the parts of a caption that are present: "Tasted · Liked it". */
export function joinCaption(parts: (string | null | undefined | false)[]): string {
    return parts.filter(Boolean).join(' · ');
}
