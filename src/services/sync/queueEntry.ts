import * as v from 'valibot';

import {EXPOSURE_LEVELS, RATINGS} from '../../entities/diary/labels';
import type {Operation} from '../../entities/operations';
import type {ErrorCode, ErrorDetails} from '../../entities/types';
import {findRecord, getCachedRevision, type ServerState} from './serverState';

export type Delivery =
    | {state: 'pending'}
    | {state: 'confirmed'; revision: number}
    /** `causeId` is the id of the refused entry: this one, or the one that it depends on. */
    | {state: 'failed'; causeId: number; status: number; errorCode: ErrorCode | null; details: ErrorDetails};

export interface QueueEntry {
    /** Increases in the order in which operations were made. */
    id: number;
    operation: Operation;
    delivery: Delivery;
}

const targetSchema = v.object({childId: v.string(), awardId: v.string()});

const detailsSchema = v.object({
    note: v.nullable(v.string()),
    exposureLevel: v.nullable(v.picklist(EXPOSURE_LEVELS)),
    rating: v.nullable(v.picklist(RATINGS)),
    tastingDate: v.string(),
});

export const queueEntrySchema: v.GenericSchema<QueueEntry> = v.object({
    id: v.number(),
    operation: v.variant('type', [
        v.object({
            ...targetSchema.entries,
            type: v.literal('create'),
            fields: v.object({
                ...detailsSchema.entries,
                badgeId: v.string(),
                baseAmount: v.number(),
                currency: v.picklist(['points', 'stars']),
                triviaShown: v.string(),
                createdAt: v.string(),
            }),
        }),
        v.object({
            ...targetSchema.entries,
            type: v.literal('edit'),
            fields: v.partial(v.object({...detailsSchema.entries, expectedNote: v.nullable(v.string())})),
        }),
        v.object({...targetSchema.entries, type: v.picklist(['open', 'void'])}),
    ]),
    delivery: v.variant('state', [
        v.object({state: v.literal('pending')}),
        v.object({state: v.literal('confirmed'), revision: v.number()}),
        v.object({
            state: v.literal('failed'),
            causeId: v.number(),
            status: v.number(),
            // A newer server may send codes and details that this build does not know.
            errorCode: v.nullable(v.custom<ErrorCode>(value => typeof value === 'string')),
            details: v.looseObject({}),
        }),
    ]),
});

/** True when the rows in `state` include the effect of `entry`. */
export function isEntryCached({operation, delivery}: QueueEntry, state: ServerState): boolean {
    return (
        delivery.state === 'confirmed' && delivery.revision <= getCachedRevision(findRecord(state, operation.childId))
    );
}
