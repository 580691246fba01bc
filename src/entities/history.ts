import type {Award, Redemption} from './types';

/** A child's entries, newest first by `createdAt`. Voided awards and refunded redemptions are included. */
export interface History {
    awards: Award[];
    redemptions: Redemption[];
    /** False while a child that is new to this device shows ahead of its entries. */
    isLoaded: boolean;
}

export const UNLOADED_HISTORY: History = {awards: [], redemptions: [], isLoaded: false};

interface Row {
    id: string;
    createdAt: string;
}

function insertRows<T extends Row>(rows: T[], newRows: T[]): T[] {
    const insertions = newRows
        .map((row, index) => ({row, index, time: Date.parse(row.createdAt)}))
        .sort((first, second) => second.time - first.time || second.index - first.index);
    const newestRows: T[] = [];
    let rowIndex = 0;
    for (const insertion of insertions) {
        let row = rows[rowIndex];
        while (row && Date.parse(row.createdAt) > insertion.time) {
            newestRows.push(row);
            rowIndex += 1;
            row = rows[rowIndex];
        }
        newestRows.push(insertion.row);
    }
    return newestRows.concat(rows.slice(rowIndex));
}

/** Counts by binary search the rows that were created at or after `time`. */
function countRowsSince(rows: Row[], time: number): number {
    let low = 0;
    let high = rows.length;
    while (low < high) {
        const middle = Math.floor((low + high) / 2);
        const row = rows[middle];
        if (row && Date.parse(row.createdAt) >= time) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }
    return low;
}

/**
 * Replaces or inserts `changedRows` in `rows`, which stay newest first. Of two changes to one id, the later wins.
 * `createdAt` never changes, so the rows that are older than every changed row are not read.
 */
export function mergeRows<T extends Row>(rows: T[], changedRows: T[]): T[] {
    if (changedRows.length === 0) {
        return rows;
    }
    const oldestTime = changedRows.reduce((time, row) => Math.min(time, Date.parse(row.createdAt)), Infinity);
    const affectedCount = countRowsSince(rows, oldestTime);
    const unmergedRows = new Map(changedRows.map(row => [row.id, row]));
    const updatedRows = rows.slice(0, affectedCount).map(row => {
        const changedRow = unmergedRows.get(row.id);
        if (!changedRow) {
            return row;
        }
        unmergedRows.delete(row.id);
        return changedRow;
    });
    return insertRows(updatedRows, [...unmergedRows.values()]).concat(rows.slice(affectedCount));
}
