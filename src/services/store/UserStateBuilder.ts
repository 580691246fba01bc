import {shallow} from 'zustand/vanilla/shallow';

import {buildCatalogIndex, EMPTY_CATALOG, type CatalogIndex} from '../../entities/catalog';
import {applyOperations, getWrittenNote, type Ledger, type Operation} from '../../entities/operations';
import {areItemsIdentical} from '../areItemsIdentical';
import {ApiError} from '../errors';
import type {SessionRecord} from '../session/SessionStorage';
import {isEntryCached, type QueueEntry} from '../sync/queueEntry';
import {findRecord, type ChildRecord, type ServerState} from '../sync/serverState';
import {EMPTY_USER_STATE, type FailedOperation, type UserState} from './appState';
import {WeakMemo} from './WeakMemo';

interface StateSources {
    serverState: ServerState;
    entries: QueueEntry[];
    sessionRecord: SessionRecord;
    isSyncing: boolean;
    syncError: Error | null;
}

function reuseIfShallowEqual<T>(previous: T | undefined, next: T): T {
    return previous !== undefined && shallow(previous, next) ? previous : next;
}

function findBadgeId(operation: Operation, serverState: ServerState): string | null {
    if (operation.type === 'create') {
        return operation.fields.badgeId;
    }
    const awards = findRecord(serverState, operation.childId)?.history.awards;
    return awards?.find(award => award.id === operation.awardId)?.badgeId ?? null;
}

/** Groups failed entries by their cause. The oldest entry of a group stands for it. */
function listFailedOperations(entries: QueueEntry[], serverState: ServerState): FailedOperation[] {
    const failures = new Map<number, FailedOperation>();
    for (const {operation, delivery} of entries) {
        if (delivery.state === 'failed') {
            const failure = failures.get(delivery.causeId) ?? {
                id: delivery.causeId,
                type: operation.type,
                childId: operation.childId,
                awardId: operation.awardId,
                badgeId: findBadgeId(operation, serverState),
                note: null,
                error: new ApiError(delivery.status, delivery.errorCode, delivery.details),
            };
            const note = getWrittenNote(operation);
            failures.set(failure.id, note === undefined ? failure : {...failure, note});
        }
    }
    return [...failures.values()];
}

/** Derives what screens read from the cache and the queue. A part whose sources are unchanged keeps its identity. */
export class UserStateBuilder {
    private state = EMPTY_USER_STATE;
    private failedEntries: QueueEntry[] = [];
    private readonly ledgerMemo = new WeakMemo<Ledger>();
    private readonly catalogMemo = new WeakMemo<CatalogIndex>();

    buildState({serverState, entries, sessionRecord, isSyncing, syncError}: StateSources): UserState {
        const previous = this.state;
        const appliedOperations = entries
            .filter(entry => entry.delivery.state !== 'failed' && !isEntryCached(entry, serverState))
            .map(entry => entry.operation);
        const records = serverState.records.map(record =>
            this.applyToRecord(record, appliedOperations, serverState.user.id),
        );
        const indexByChildId = <Part extends keyof ChildRecord>(part: Part): Record<string, ChildRecord[Part]> =>
            Object.fromEntries(records.map(record => [record.child.id, record[part]]));
        const children = records.map(record => record.child);
        const pendingAwardIds = new Set(
            entries.filter(entry => entry.delivery.state === 'pending').map(entry => entry.operation.awardId),
        );
        const sync = {hasLoaded: serverState.catalog !== null, isSyncing, error: syncError};

        this.state = {
            user: serverState.user,
            sync: reuseIfShallowEqual(previous.sync, sync),
            children: reuseIfShallowEqual(previous.children, children),
            histories: reuseIfShallowEqual(previous.histories, indexByChildId('history')),
            rewards: reuseIfShallowEqual(previous.rewards, indexByChildId('rewards')),
            memberships: reuseIfShallowEqual(previous.memberships, indexByChildId('memberships')),
            questCompletions: reuseIfShallowEqual(previous.questCompletions, indexByChildId('questCompletions')),
            catalog: this.getCatalogIndex(serverState),
            pendingAwardIds: reuseIfShallowEqual(previous.pendingAwardIds, pendingAwardIds),
            failedOperations: this.getFailedOperations(entries, serverState),
            childModeChildId: sessionRecord.childModeChildId,
            pinLockedUntil: sessionRecord.pinLockout.lockedUntil,
        };
        return this.state;
    }

    private applyToRecord(record: ChildRecord, allOperations: Operation[], userId: string): ChildRecord {
        const operations = allOperations.filter(operation => operation.childId === record.child.id);
        if (operations.length === 0) {
            return record;
        }
        const {child, awards} = this.ledgerMemo.getValue(record.child, [record.history.awards, ...operations], () =>
            applyOperations({child: record.child, awards: record.history.awards}, operations, userId),
        );
        const history = reuseIfShallowEqual(this.state.histories[child.id], {...record.history, awards});
        return {...record, child, history};
    }

    private getCatalogIndex({catalog, customBadges, customFoods}: ServerState): CatalogIndex {
        if (!catalog) {
            return EMPTY_CATALOG;
        }
        return this.catalogMemo.getValue(catalog, [customBadges, customFoods], () =>
            buildCatalogIndex(catalog.content, customBadges, customFoods),
        );
    }

    private getFailedOperations(entries: QueueEntry[], serverState: ServerState): FailedOperation[] {
        const failedEntries = entries.filter(
            ({operation, delivery}) => delivery.state === 'failed' && findRecord(serverState, operation.childId),
        );
        if (areItemsIdentical(this.failedEntries, failedEntries)) {
            return this.state.failedOperations;
        }
        this.failedEntries = failedEntries;
        return listFailedOperations(failedEntries, serverState);
    }
}
