import {chunkItems} from '../../entities/lists';
import type {KeyValueStorage} from '../device';
import {SessionEndedError, StorageFullError} from '../errors';
import {Mutex} from '../Mutex';

/** SQLite before 3.32, which Android 11 and earlier ship, binds at most 999 values to a statement. */
const MAX_KEYS_PER_CALL = 500;

/** The keys of `storage` that start with `prefix`. Every method takes and returns keys without the prefix. */
export class StorageNamespace {
    private readonly writeMutex = new Mutex();
    private isClosed = false;

    constructor(
        private readonly storage: KeyValueStorage,
        private readonly prefix: string,
    ) {}

    async listKeys(): Promise<string[]> {
        const keys = await this.storage.getAllKeys();
        return keys.filter(key => key.startsWith(this.prefix)).map(key => key.slice(this.prefix.length));
    }

    async readEntries(): Promise<Map<string, string | null>> {
        const entries = new Map<string, string | null>();
        for (const batch of this.createKeyBatches(await this.listKeys())) {
            for (const [key, value] of Object.entries(await this.storage.getMany(batch))) {
                entries.set(key.slice(this.prefix.length), value);
            }
        }
        return entries;
    }

    async writeEntries(entries: [key: string, value: string][]): Promise<void> {
        const prefixedEntries = Object.fromEntries(entries.map(([key, value]) => [this.prefix + key, value]));
        if (entries.length > 0) {
            await this.runWrite(() => this.storage.setMany(prefixedEntries));
        }
    }

    async removeKeys(keys: string[]): Promise<void> {
        for (const batch of this.createKeyBatches(keys)) {
            await this.runWrite(() => this.storage.removeMany(batch));
        }
    }

    async removeAllKeys(): Promise<void> {
        await this.removeKeys(await this.listKeys());
    }

    /** Resolves once earlier writes have finished. Later writes are rejected. */
    close(): Promise<void> {
        return this.writeMutex.runExclusive(async () => {
            this.isClosed = true;
        });
    }

    private runWrite(write: () => Promise<void>): Promise<void> {
        return this.writeMutex.runExclusive(async () => {
            if (this.isClosed) {
                throw new SessionEndedError();
            }
            try {
                await write();
            } catch (error) {
                throw new StorageFullError(error);
            }
        });
    }

    private createKeyBatches(keys: string[]): string[][] {
        const prefixedKeys = keys.map(key => this.prefix + key);
        return chunkItems(prefixedKeys, MAX_KEYS_PER_CALL);
    }
}
