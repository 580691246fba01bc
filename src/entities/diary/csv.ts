import {type CatalogIndex, getBadgeFood} from '../catalog';
import {CATEGORY_LABELS} from '../foodCategories';
import type {Award} from '../types';
import {sortByTastingDate} from './exposures';
import {EXPOSURE_LABELS, RATING_LABELS} from './labels';

const HEADER = ['Date', 'Food', 'Category', 'Badge', 'How far', 'Reaction', 'Note', 'Logged by', 'Earned', 'Currency'];

/** Excel reads a file as UTF-8 only after this mark. */
const BYTE_ORDER_MARK = '\ufeff';

/** A leading apostrophe keeps a spreadsheet from running `text` as a formula. */
function formatCell(text: string): string {
    const literalText = /^\s*[=+\-@]/.test(text) ? `'${text}` : text;
    return `"${literalText.replace(/"/g, '""')}"`;
}

/** One row an award, oldest first, without voided awards and quest crates. */
export function buildDiaryCsv(
    awards: Award[],
    catalog: CatalogIndex,
    getAuthorName: (award: Award) => string | null,
): string {
    const rows = sortByTastingDate(awards)
        .reverse()
        .flatMap(award => {
            const badge = catalog.badgesById.get(award.badgeId);
            if (award.state === 'voided' || badge?.kind === 'quest') {
                return [];
            }
            const food = badge && getBadgeFood(badge, catalog);
            const cells = [
                award.tastingDate,
                food?.name,
                food && CATEGORY_LABELS[food.category],
                badge?.name,
                award.exposureLevel && EXPOSURE_LABELS[award.exposureLevel],
                award.rating && RATING_LABELS[award.rating],
                award.note,
                getAuthorName(award),
                award.state === 'opened' ? String(award.amount) : null,
                award.currency,
            ];
            return [cells.map(cell => cell ?? '')];
        });
    return BYTE_ORDER_MARK + [HEADER, ...rows].map(row => `${row.map(formatCell).join(',')}\r\n`).join('');
}

/** Replaces the characters that a file system or a file URL would misread. */
export function buildDiaryFilename(childName: string, today: string): string {
    return `${childName} tasting diary ${today}`.replace(/[\s/\\:*?"<>|.#%]+/g, '-') + '.csv';
}
