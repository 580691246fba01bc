import * as v from 'valibot';

/** The server's limits, in code points after trimming. */
export const MAX_TEXT_LENGTHS = {
    childName: 30,
    note: 500,
    rewardTitle: 60,
    displayName: 60,
    badgeName: 40,
    foodName: 40,
    triviaFact: 200,
};

/** Counts as the server does: an emoji outside the Basic Multilingual Plane is 1, and outer spaces are 0. */
export function countCodePoints(text: string): number {
    return Array.from(text.trim()).length;
}

/** PostgreSQL stores neither NUL nor a lone surrogate. */
function isStorableText(text: string): boolean {
    return Array.from(text).every(character => character !== '\0' && !/^[\ud800-\udfff]$/.test(character));
}

/** Returns the schema of a trimmed form field. The field is optional unless `requiredMessage` is given. */
export function createTextSchema(maxLength: number, requiredMessage?: string): v.GenericSchema<string> {
    return v.pipe(
        v.string(),
        v.trim(),
        v.check(text => requiredMessage === undefined || text !== '', requiredMessage),
        v.check(text => countCodePoints(text) <= maxLength, `Please use ${maxLength} characters or fewer`),
        v.check(isStorableText, "There's a character here that can't be saved"),
    );
}

/** Removes the differences that a search ignores: case, accents, punctuation and repeated spaces. */
export function normalizeText(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f'’]/g, '')
        .replace(/[\s.,!?()-]+/g, ' ')
        .trim();
}
