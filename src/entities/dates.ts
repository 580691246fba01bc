/** Calendar dates are YYYY-MM-DD strings. They belong to no time zone, and compare as text. */
import {DateTime, Settings} from 'luxon';
import {formatCount} from './wording';

// With this locale luxon uses its own month and day names, and never loads `Intl`. The patterns give British order.
Settings.defaultLocale = 'en-US';

const MAX_BACKDATE_DAYS = 30;

function parseDate(date: string): DateTime {
    return DateTime.fromISO(date, {zone: 'utc'});
}

/** `pattern` is made of luxon's format tokens. */
export function formatDate(date: string, pattern: string): string {
    return parseDate(date).toFormat(pattern);
}

/** Returns the device's time of day at the ISO `timestamp`, such as "18:05". */
export function formatTime(timestamp: string): string {
    return DateTime.fromISO(timestamp).toFormat('HH:mm');
}

export function addDays(date: string, days: number): string {
    return parseDate(date).plus({days}).toFormat('yyyy-MM-dd');
}

export function countDaysBetween(startDate: string, endDate: string): number {
    return parseDate(endDate).diff(parseDate(startDate), 'days').days;
}

/** Returns the Monday of the week of `date`. */
export function getWeekStart(date: string): string {
    return addDays(date, 1 - parseDate(date).weekday);
}

/** Returns "Today", "Yesterday" or a date such as "Mon 4 Jan", with the year when it is not the current one. */
export function formatDay(date: string, today: string): string {
    const isCurrentYear = parseDate(date).hasSame(parseDate(today), 'year');
    return (
        ['Today', 'Yesterday'][countDaysBetween(date, today)] ??
        formatDate(date, isCurrentYear ? 'ccc d LLL' : 'ccc d LLL yyyy')
    );
}

export function formatDaysAgo(date: string, today: string): string {
    const dayCount = Math.max(0, countDaysBetween(date, today));
    return ['today', 'yesterday'][dayCount] ?? `${formatCount(dayCount, 'day')} ago`;
}

/** The choices for a tasting date, newest first. They include `currentDate`, which another time zone can put outside. */
export function listTastingDates(creationDate: string, currentDate: string): string[] {
    const dates = Array.from({length: MAX_BACKDATE_DAYS + 1}, (_, index) => addDays(creationDate, -index));
    return [...new Set([currentDate, ...dates])].sort().reverse();
}
