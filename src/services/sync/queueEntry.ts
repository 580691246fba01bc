import {z} from 'zod';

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

const targetSchema = z.object({childId: z.string(), awardId: z.string()});

const detailsSchema = z.object({
    note: z.string().nullable(),
    exposureLevel: z.enum(['looked', 'smelled', 'touched', 'tasted', 'ate']).nullable(),
    rating: z.enum(['liked', 'neutral', 'disliked']).nullable(),
    tastingDate: z.string(),
});

export const queueEntrySchema: z.ZodType<QueueEntry> = z.object({
    id: z.number(),
    operation: z.discriminatedUnion('type', [
        targetSchema.extend({
            type: z.literal('create'),
            fields: detailsSchema.extend({
                badgeId: z.string(),
                baseAmount: z.number(),
                currency: z.enum(['points', 'stars']),
                triviaShown: z.string(),
                createdAt: z.string(),
            }),
        }),
        targetSchema.extend({
            type: z.literal('edit'),
            fields: detailsSchema.extend({expectedNote: z.string().nullable()}).partial(),
        }),
        targetSchema.extend({type: z.enum(['open', 'void'])}),
    ]),
    delivery: z.discriminatedUnion('state', [
        z.object({state: z.literal('pending')}),
        z.object({state: z.literal('confirmed'), revision: z.number()}),
        z.object({
            state: z.literal('failed'),
            causeId: z.number(),
            status: z.number(),
            // A newer server may send codes and details that this build does not know.
            errorCode: z.custom<ErrorCode>(value => typeof value === 'string').nullable(),
            details: z.looseObject({}),
        }),
    ]),
});

/** True when the rows in `state` include the effect of `entry`. */
export function isEntryCached({operation, delivery}: QueueEntry, state: ServerState): boolean {
    return (
        delivery.state === 'confirmed' && delivery.revision <= getCachedRevision(findRecord(state, operation.childId))
    );
}
