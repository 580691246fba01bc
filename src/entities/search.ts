import Fuse from 'fuse.js';

import {getBadgeFood, type CatalogIndex} from './catalog';
import {normalizeText} from './text';
import type {Badge, Food} from './types';

/** Returns the matches of `query`, best first, or every item when `query` is blank. */
export type Search<T> = (query: string) => T[];

/** Allows one wrong letter in four. */
const FUZZY_THRESHOLD = 0.26;
const MAX_SHORT_WORD_LENGTH = 5;

function removePluralSuffix(word: string): string {
    if (word.length <= 3) {
        return word;
    }
    return word
        .replace(/ies$/, 'y')
        .replace(/(o|ch|sh)es$/, '$1')
        .replace(/([^s])s$/, '$1');
}

function normalizeTerm(text: string): string {
    return normalizeText(text).split(' ').map(removePluralSuffix).join(' ');
}

function moveToFront<T>(items: T[], isPreferred: (item: T) => boolean): T[] {
    return [...items.filter(isPreferred), ...items.filter(item => !isPreferred(item))];
}

/**
 * Fuse is too slow to score the whole catalogue on a keystroke. With at most N wrong letters, one of N + 1 segments of
 * `pattern` is still spelled correctly, so only the terms that contain a segment can match.
 */
function findFuzzyMatches<Entry extends {term: string}>(entries: Entry[], pattern: string): Entry[] {
    const segmentCount = Math.floor(pattern.length * FUZZY_THRESHOLD) + 1;
    const getBoundary = (index: number): number => Math.round((index * pattern.length) / segmentCount);
    const segments = Array.from({length: segmentCount}, (_item, index) =>
        pattern.slice(getBoundary(index), getBoundary(index + 1)),
    );
    // A short word with another first letter is another word: "toast" is not "roast".
    const isPlausible = (term: string): boolean =>
        pattern.length > MAX_SHORT_WORD_LENGTH || ` ${term}`.includes(` ${pattern[0]}`);
    // Fuse breaks ties by index, and a misspelling usually has the right first letter.
    const candidates = moveToFront(
        entries.filter(({term}) => segments.some(segment => term.includes(segment)) && isPlausible(term)),
        ({term}) => term[0] === pattern[0],
    );
    const fuse = new Fuse(candidates, {keys: ['term'], threshold: FUZZY_THRESHOLD, ignoreLocation: true});
    return fuse.search(pattern).map(result => result.item);
}

/** The terms that `pattern` holds as whole words, longest first, such as "carrot" in "roasted carrot". */
function findPhraseMatches<Entry extends {term: string}>(entries: Entry[], pattern: string): Entry[] {
    return entries
        .filter(({term}) => ` ${pattern} `.includes(` ${term} `))
        .sort((first, second) => second.term.length - first.term.length);
}

interface IndexEntry<T> {
    item: T;
    term: string;
}

function buildIndex<T>(items: T[], getTerms: (item: T) => string[]): IndexEntry<T>[] {
    return moveToFront(
        items.flatMap(item =>
            getTerms(item).map((term, index) => ({item, term: normalizeTerm(term), isName: index === 0})),
        ),
        entry => entry.isName,
    );
}

/** Searches `items` by their terms, of which the first is the name. The index is built once, at the first query. */
export function createSearch<T>(items: T[], getTerms: (item: T) => string[]): Search<T> {
    let entries: IndexEntry<T>[] | undefined;

    return query => {
        const pattern = normalizeTerm(query);
        if (pattern === '') {
            return items;
        }
        entries ??= buildIndex(items, getTerms);
        // Fuse scores "pea" alike in "pea", "pear" and "chickpea", so literal matches are ranked here.
        const literalMatches = entries.filter(({term}) => term.includes(pattern));
        const matches =
            literalMatches.length === 0
                ? [...findFuzzyMatches(entries, pattern), ...findPhraseMatches(entries, pattern)]
                : [
                      ...literalMatches.filter(({term}) => term === pattern),
                      ...literalMatches.filter(({term}) => term.startsWith(pattern)),
                      ...literalMatches.filter(({term}) => term.includes(` ${pattern}`)),
                      ...literalMatches,
                  ];
        return [...new Set(matches.map(({item}) => item))];
    };
}

function getFoodTerms(food: Food): string[] {
    return [food.name, ...food.aliases];
}

export function createFoodSearch(foods: Food[]): Search<Food> {
    return createSearch(foods, getFoodTerms);
}

/** Searches `badges` by their own names and by the names and aliases of their foods. */
export function createBadgeSearch(badges: Badge[], catalog: CatalogIndex): Search<Badge> {
    return createSearch(badges, badge => {
        const food = getBadgeFood(badge, catalog);
        return food ? [...getFoodTerms(food), badge.name] : [badge.name];
    });
}
