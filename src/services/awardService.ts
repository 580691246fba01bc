import {v4 as createUuid} from 'uuid';

import {getCalendarDate} from '../entities/calendarDate';
import {
    predictAward,
    type AwardDetails,
    type CreateOperation,
    type EditOperation,
    type Operation,
} from '../entities/operations';
import {canVoidAward, getLedgerRefusal} from '../entities/permissions';
import type {Award, Child} from '../entities/types';
import {isBadgeAwardable} from '../entities/visibility';
import {ApiError} from './errors';
import type {SessionManager} from './session/SessionManager';
import type {AppStore} from './store/appState';
import {selectAward, selectChild} from './store/selectors';
import type {ReviseOperation} from './sync/OperationQueue';

/** `baseAmount` is in the child's currency. `tastingDate` defaults to today, and a blank `note` is stored as null. */
export type NewAward = Pick<Award, 'childId' | 'badgeId' | 'baseAmount'> & Partial<AwardDetails>;

/** Every method works offline. It resolves once the operation is on disk and the store shows its effect. */
export interface AwardService {
    /** Resolves to the sealed award. Rejects with `badgeUnavailable` when the badge cannot be awarded to the child. */
    createAward(newAward: NewAward): Promise<Award>;
    /** Does nothing unless the award is sealed. */
    openAward(award: Award): Promise<void>;
    /** Rejects with the code of `getLedgerRefusal`, if there is one. */
    voidAward(award: Award): Promise<void>;
    /** Sends the `details` that differ from `award`, which is the version that the user started editing from. */
    editAward(award: Award, details: Partial<AwardDetails>): Promise<void>;
    retryOperation(failedOperationId: number): Promise<void>;
    discardOperation(failedOperationId: number): Promise<void>;
    /** Settles a `noteConflict`. The edit's other fields have already been saved. */
    resolveNoteConflict(failedOperationId: number, keptNote: 'mine' | 'theirs'): Promise<void>;
}

function normalizeNote(note: string | null | undefined): string | null {
    return note?.trim() || null;
}

/** The note is a group of its own, so that a `noteConflict` neither delays nor later replays the other fields. */
function groupChangedFields(award: Award, details: Partial<AwardDetails>): EditOperation['fields'][] {
    const {exposureLevel = award.exposureLevel, rating = award.rating, tastingDate = award.tastingDate} = details;
    const note = details.note === undefined ? award.note : normalizeNote(details.note);
    const noteFields = note === award.note ? {} : {note, expectedNote: award.note};
    const otherFields = {
        ...(exposureLevel !== award.exposureLevel && {exposureLevel}),
        ...(rating !== award.rating && {rating}),
        ...(tastingDate !== award.tastingDate && {tastingDate}),
    };
    return [noteFields, otherFields].filter(fields => Object.keys(fields).length > 0);
}

export function createAwardService(sessions: SessionManager, store: AppStore): AwardService {
    function getChild(childId: string): Child {
        const child = selectChild(store.getState(), childId);
        if (!child) {
            throw new ApiError(404, 'notFound');
        }
        return child;
    }

    function getCurrentAward({childId, id}: Award): Award {
        const award = selectAward(store.getState(), childId, id);
        if (!award) {
            throw new ApiError(404, 'notFound');
        }
        return award;
    }

    async function enqueueOperations(operations: Operation[]): Promise<void> {
        const {queue, syncLoop} = sessions.getSession();
        await queue.addOperations(operations);
        syncLoop.requestCycle();
    }

    async function resolveFailure(id: number, revise: ReviseOperation): Promise<void> {
        const {queue, syncLoop} = sessions.getSession();
        await queue.resolveFailure(id, revise);
        syncLoop.requestCycle();
    }

    return {
        async createAward({childId, badgeId, baseAmount, note, exposureLevel = null, rating = null, tastingDate}) {
            const {userId} = sessions.getSession();
            const {catalog} = store.getState();
            const child = getChild(childId);
            const badge = catalog.badgesById.get(badgeId);
            const now = new Date();
            if (!badge || !isBadgeAwardable(badge, child, catalog, now)) {
                throw new ApiError(422, 'badgeUnavailable');
            }
            const operation: CreateOperation = {
                type: 'create',
                childId,
                awardId: createUuid(),
                fields: {
                    badgeId,
                    baseAmount,
                    currency: child.currency,
                    triviaShown: badge.trivia[Math.floor(Math.random() * badge.trivia.length)] ?? '',
                    createdAt: now.toISOString(),
                    note: normalizeNote(note),
                    exposureLevel,
                    rating,
                    tastingDate: tastingDate ?? getCalendarDate(now),
                },
            };
            await enqueueOperations([operation]);
            return predictAward(operation, child, userId);
        },
        async openAward(award) {
            if (getCurrentAward(award).state === 'sealed') {
                await enqueueOperations([{type: 'open', childId: award.childId, awardId: award.id}]);
            }
        },
        async voidAward(award) {
            const child = getChild(award.childId);
            const currentAward = getCurrentAward(award);
            if (currentAward.state === 'voided') {
                return;
            }
            if (!canVoidAward(child, currentAward, sessions.getSession().userId)) {
                throw new ApiError(403, 'forbidden');
            }
            const refusal = getLedgerRefusal(child, currentAward);
            if (refusal) {
                throw new ApiError(409, refusal);
            }
            await enqueueOperations([{type: 'void', childId: award.childId, awardId: award.id}]);
        },
        async editAward(award, details) {
            const {childId, id: awardId} = getCurrentAward(award);
            await enqueueOperations(
                groupChangedFields(award, details).map(fields => ({type: 'edit', childId, awardId, fields})),
            );
        },
        retryOperation: id => resolveFailure(id, entry => entry.operation),
        discardOperation: id => resolveFailure(id, () => null),
        resolveNoteConflict: (causeId, keptNote) =>
            resolveFailure(causeId, ({id, operation}, {currentNote = null}) => {
                if (keptNote === 'theirs') {
                    return null;
                }
                return id === causeId && operation.type === 'edit'
                    ? {...operation, fields: {...operation.fields, expectedNote: currentNote}}
                    : operation;
            }),
    };
}
