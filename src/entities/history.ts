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

/** Replaces or inserts `changedRows` in `rows`, which stay newest first. Of two changes to one id, the later wins. */
export function mergeRows<T extends Row>(rows: T[], changedRows: T[]): T[] {
    if (changedRows.length === 0) {
        return rows;
    }
    const unmergedRows = new Map(changedRows.map(row => [row.id, row]));
    const updatedRows = rows.map(row => {
        const changedRow = unmergedRows.get(row.id);
        if (!changedRow) {
            return row;
        }
        unmergedRows.delete(row.id);
        return changedRow;
    });
    return insertRows(updatedRows, [...unmergedRows.values()]);
}
