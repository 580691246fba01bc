import * as v from 'valibot';

import {areItemsIdentical} from '../areItemsIdentical';
import type {StorageNamespace} from './StorageNamespace';

const MANIFEST_KEY = 'manifest';
const ROWS_PER_CHUNK = 50;

/** Maps a table name to the id and text length of each of its chunks. */
const manifestSchema = v.record(v.string(), v.array(v.tuple([v.number(), v.number()])));

export type Tables = Map<string, unknown[]>;

interface Chunk {
    id: number;
    textLength: number;
    rows: unknown[];
}

interface StoredTable {
    rows: unknown[];
    /** Counted from the end of `rows`, so that a row added at the start changes one chunk. */
    chunks: Chunk[];
}

function parseChunk(id: number, textLength: number, text: string | null | undefined): Chunk {
    const rows: unknown = text?.length === textLength ? JSON.parse(text) : null;
    if (!Array.isArray(rows)) {
        throw new Error(`chunk ${id} is not a JSON array of ${textLength} characters`);
    }
    return {id, textLength, rows};
}

function serializeManifest(tables: Map<string, StoredTable>): string {
    const manifest: v.InferOutput<typeof manifestSchema> = {};
    tables.forEach(({chunks}, name) => {
        manifest[name] = chunks.map(chunk => [chunk.id, chunk.textLength]);
    });
    return JSON.stringify(manifest);
}

/**
 * Stores named lists of immutable rows in chunks. A write adds the changed chunks under new keys and then replaces the
 * manifest, so an interrupted write leaves every table at its previous version. Calls must not overlap.
 */
export class TableStorage {
    private storedTables = new Map<string, StoredTable>();
    /** Chunks that are in storage, or may be, and that the next manifest will not list. */
    private obsoleteKeys: string[] = [];
    private nextChunkId = 0;

    constructor(private readonly namespace: StorageNamespace) {}

    /** Rejects when the manifest or a chunk is damaged. */
    async readTables(): Promise<Tables> {
        const entries = await this.namespace.readEntries();
        const manifest = v.parse(manifestSchema, JSON.parse(entries.get(MANIFEST_KEY) ?? '{}'));
        entries.delete(MANIFEST_KEY);
        this.nextChunkId = [...entries.keys()].reduce((maxId, key) => Math.max(maxId, Number(key)), 0) + 1;
        const storedTables = new Map<string, StoredTable>();
        for (const [name, references] of Object.entries(manifest)) {
            const chunks = references.map(([id, textLength]) => parseChunk(id, textLength, entries.get(String(id))));
            storedTables.set(name, {chunks, rows: [...chunks].reverse().flatMap(chunk => chunk.rows)});
            chunks.forEach(chunk => entries.delete(String(chunk.id)));
        }
        this.storedTables = storedTables;
        this.obsoleteKeys = [...entries.keys()];
        return new Map([...storedTables].map(([name, {rows}]) => [name, rows]));
    }

    /** Replaces all tables. Rows are compared by identity, and nothing is written when none has changed. */
    async writeTables(tables: Tables): Promise<void> {
        const newEntries: [string, string][] = [];
        const nextTables = new Map<string, StoredTable>();
        tables.forEach((rows, name) => {
            nextTables.set(name, this.splitTable(rows, this.storedTables.get(name), newEntries));
        });
        const replacedKeys = this.listReplacedKeys(nextTables);
        if (newEntries.length > 0 || replacedKeys.length > 0) {
            try {
                await this.namespace.writeEntries(newEntries);
                await this.namespace.writeEntries([[MANIFEST_KEY, serializeManifest(nextTables)]]);
            } catch (error) {
                this.obsoleteKeys.push(...newEntries.map(([key]) => key));
                throw error;
            }
            this.obsoleteKeys.push(...replacedKeys);
        }
        this.storedTables = nextTables;
        await this.namespace.removeKeys(this.obsoleteKeys);
        this.obsoleteKeys = [];
    }

    async removeTables(): Promise<void> {
        this.storedTables = new Map();
        this.obsoleteKeys = [];
        await this.namespace.removeAllKeys();
    }

    /** Reuses the unchanged chunks of `storedTable`, and appends the others to `newEntries`. */
    private splitTable(
        rows: unknown[],
        storedTable: StoredTable | undefined,
        newEntries: [string, string][],
    ): StoredTable {
        if (storedTable && areItemsIdentical(storedTable.rows, rows)) {
            return storedTable;
        }
        const chunks: Chunk[] = [];
        for (let end = rows.length; end > 0; end -= ROWS_PER_CHUNK) {
            const chunkRows = rows.slice(Math.max(0, end - ROWS_PER_CHUNK), end);
            let chunk = storedTable?.chunks[chunks.length];
            if (!chunk || !areItemsIdentical(chunk.rows, chunkRows)) {
                const text = JSON.stringify(chunkRows);
                chunk = {id: this.nextChunkId++, textLength: text.length, rows: chunkRows};
                newEntries.push([String(chunk.id), text]);
            }
            chunks.push(chunk);
        }
        return {rows, chunks};
    }

    private listReplacedKeys(nextTables: Map<string, StoredTable>): string[] {
        return [...this.storedTables].flatMap(([name, {chunks}]) => {
            const nextChunks = nextTables.get(name)?.chunks ?? [];
            return chunks.filter((chunk, index) => chunk !== nextChunks[index]).map(chunk => String(chunk.id));
        });
    }
}
