import * as v from 'valibot';

import {NO_LOCKOUT} from '../../entities/pinLockout';
import type {Schemas} from '../../entities/types';
import type {SecureStorage} from '../device';
import {SessionEndedError, StorageFullError} from '../errors';
import {Mutex} from '../Mutex';
import {parseJson} from '../parseJson';
import {getChildModeKey, SESSION_KEY} from '../storage/storageKeys';

const sessionRecordSchema = v.object({
    sessionToken: v.string(),
    /** The user at sign-in, shown until the cache or a pull has a newer one. */
    user: v.object({
        id: v.string(),
        email: v.nullable(v.string()),
        displayName: v.string(),
        provider: v.picklist(['apple', 'google', 'facebook', 'email']),
        familyId: v.string(),
        hasPin: v.boolean(),
        createdAt: v.string(),
    }),
    childModeChildId: v.nullable(v.string()),
    pinHash: v.nullable(v.object({salt: v.string(), digest: v.string()})),
    pinLockout: v.object({failureCount: v.number(), lockedUntil: v.nullable(v.number())}),
    /** By reward id: the latest redemption request that is not known to have succeeded. */
    redemptionAttempts: v.record(v.string(), v.object({id: v.string(), attemptedAt: v.number()})),
});

const childModeSchema = v.pick(sessionRecordSchema, ['childModeChildId', 'pinHash', 'pinLockout']);

export type SessionRecord = v.InferOutput<typeof sessionRecordSchema>;
type ChildModeRecord = v.InferOutput<typeof childModeSchema>;

export function createSessionRecord({sessionToken, user}: Schemas['SessionRead']): SessionRecord {
    return {sessionToken, user, childModeChildId: null, pinHash: null, pinLockout: NO_LOCKOUT, redemptionAttempts: {}};
}

export async function readSessionRecord(secureStorage: SecureStorage): Promise<SessionRecord | null> {
    return parseJson(await secureStorage.getItem(SESSION_KEY), sessionRecordSchema);
}

export async function writeSessionRecord(secureStorage: SecureStorage, record: SessionRecord): Promise<void> {
    try {
        await secureStorage.setItem(SESSION_KEY, JSON.stringify(record));
    } catch (error) {
        throw new StorageFullError(error);
    }
}

/** Returns the child mode that was active when the last session of `userId` expired. */
export async function readChildModeRecord(
    secureStorage: SecureStorage,
    userId: string,
): Promise<ChildModeRecord | null> {
    return parseJson(await secureStorage.getItem(getChildModeKey(userId)), childModeSchema);
}

export function writeChildModeRecord(secureStorage: SecureStorage, record: SessionRecord): Promise<void> {
    const {user, childModeChildId, pinHash, pinLockout} = record;
    return secureStorage.setItem(getChildModeKey(user.id), JSON.stringify({childModeChildId, pinHash, pinLockout}));
}

/** The keychain item of one session. The token and child mode share it, so neither can be restored without the other. */
export class SessionStorage {
    private readonly mutex = new Mutex();
    private isClosed = false;

    constructor(
        private readonly secureStorage: SecureStorage,
        public record: SessionRecord,
        private readonly onChange: () => void,
    ) {}

    updateRecord(changes: Partial<SessionRecord>): Promise<void> {
        return this.mutex.runExclusive(async () => {
            if (this.isClosed) {
                throw new SessionEndedError();
            }
            const record = {...this.record, ...changes};
            await writeSessionRecord(this.secureStorage, record);
            this.record = record;
            this.onChange();
        });
    }

    /** Resolves once earlier updates have finished. Later updates are rejected. */
    close(): Promise<void> {
        return this.mutex.runExclusive(async () => {
            this.isClosed = true;
        });
    }
}
