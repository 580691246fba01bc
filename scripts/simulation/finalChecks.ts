import {isDeepStrictEqual} from 'node:util';

import type {Award} from '../../src/entities/types';
import type {AppState, FailedOperation} from '../../src/services/store/appState';
import {selectChild, selectHistory} from '../../src/services/store/selectors';
import type {ServerLedger} from './Family';
import type {ActionContext, Confirmation} from './userActions';

function indexById<T extends {id: string}>(rows: T[]): Map<string, T> {
    return new Map(rows.map(row => [row.id, row]));
}

export function hasConverged(state: AppState, {child, awards, redemptions}: ServerLedger): boolean {
    const shownChild = selectChild(state, child.id);
    const history = selectHistory(state, child.id);
    return isDeepStrictEqual(
        [{...shownChild, role: child.role}, indexById(history.awards), indexById(history.redemptions)],
        [child, indexById(awards), indexById(redemptions)],
    );
}

function isStateStoredOrFailed({type}: Confirmation, award: Award, failures: FailedOperation[]): boolean {
    if (type === 'void') {
        return award.state === 'voided' || failures.some(failure => failure.type === 'void');
    }
    return type !== 'opening' || award.openedAt !== null || award.state === 'voided';
}

/**
 * Returns the `confirmations` of one device that are neither on the server nor in its `failedOperations`. The server
 * has no reason to refuse a current member's award or opening here, so those have to be stored.
 */
export function findLostWrites(
    confirmations: Confirmation[],
    {failedOperations}: AppState,
    ledgers: ServerLedger[],
    supersededNotes: ActionContext['supersededNotes'],
): Confirmation[] {
    const awardsById = indexById(ledgers.flatMap(ledger => ledger.awards));
    const redemptionsById = indexById(ledgers.flatMap(ledger => ledger.redemptions));
    return confirmations.filter(confirmation => {
        const {id, note} = confirmation;
        const award = awardsById.get(id);
        if (!award) {
            return !redemptionsById.has(id);
        }
        const failures = failedOperations.filter(failure => failure.awardId === id);
        const isNoteLost =
            note !== undefined && !supersededNotes.has(note) && ![award, ...failures].some(row => row.note === note);
        return isNoteLost || !isStateStoredOrFailed(confirmation, award, failures);
    });
}
