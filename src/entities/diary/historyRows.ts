import {getCalendarDate} from '../calendarDate';
import type {CatalogIndex} from '../catalog';
import type {History} from '../history';
import {groupItems} from '../lists';
import {createBadgeSearch, type Search} from '../search';
import {normalizeText} from '../text';
import type {Award, Redemption} from '../types';

type Entry = Award | Redemption;

export type HistoryRow =
    | {type: 'day'; key: string; date: string}
    | {type: 'award'; key: string; award: Award}
    | {type: 'redemption'; key: string; redemption: Redemption};

function isAward(entry: Entry): entry is Award {
    return 'badgeId' in entry;
}

function buildEntryRow(entry: Entry): HistoryRow {
    return isAward(entry)
        ? {type: 'award', key: entry.id, award: entry}
        : {type: 'redemption', key: entry.id, redemption: entry};
}

/** Searches by food, badge name, note and reward title. */
export function createHistorySearch({awards, redemptions}: History, catalog: CatalogIndex): Search<Entry> {
    const entries: Entry[] = [...awards, ...redemptions];
    const searchBadges = createBadgeSearch(catalog.badges, catalog);
    // Normalized at the first query, so that opening a long history does not wait for it.
    let texts: string[] | undefined;

    return query => {
        const pattern = normalizeText(query);
        if (pattern === '') {
            return entries;
        }
        texts ??= entries
            .map(entry => (isAward(entry) ? entry.note : entry.title))
            .map(text => (text ? normalizeText(text) : ''));
        const badgeIds = new Set(searchBadges(query).map(badge => badge.id));
        return entries.filter(
            (entry, index) => texts?.[index]?.includes(pattern) || (isAward(entry) && badgeIds.has(entry.badgeId)),
        );
    };
}

/** Groups `entries` under day headings, newest first. An award stays on its `tastingDate` in every time zone. */
export function buildHistoryRows(entries: Entry[]): HistoryRow[] {
    const entriesByDate = groupItems(entries, entry =>
        isAward(entry) ? entry.tastingDate : getCalendarDate(new Date(entry.createdAt)),
    );
    return [...entriesByDate]
        .sort(([firstDate], [secondDate]) => (firstDate < secondDate ? 1 : -1))
        .flatMap(([date, dayEntries]): HistoryRow[] => [
            {type: 'day', key: date, date},
            ...dayEntries.sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1)).map(buildEntryRow),
        ]);
}
