import type {User} from '../../entities/types';
import {StorageFullError} from '../errors';
import {Mutex} from '../Mutex';
import type {StorageNamespace} from '../storage/StorageNamespace';
import {TableStorage} from '../storage/TableStorage';
import {convertFromTables, convertToTables} from './cacheTables';
import {createServerState, type ServerState} from './serverState';

export type StateUpdate = (state: ServerState) => ServerState;

/** One user's `ServerState`, in memory and in storage. */
export class ServerCache {
    state: ServerState;
    /** The number of write responses applied. A snapshot that was requested before the latest one may lack it. */
    writeCount = 0;

    private readonly tableStorage: TableStorage;
    private readonly mutex = new Mutex();

    constructor(
        namespace: StorageNamespace,
        user: User,
        private readonly onChange: () => void,
    ) {
        this.state = createServerState(user);
        this.tableStorage = new TableStorage(namespace);
    }

    /** Rejects after deleting a damaged cache. `state` then stays empty, and the next pull rebuilds it. */
    async loadState(): Promise<void> {
        try {
            const tables = await this.tableStorage.readTables();
            if (tables.size > 0) {
                this.state = convertFromTables(tables);
            }
        } catch {
            await this.tableStorage.removeTables();
            // The parser's own message can quote stored names and notes, which must not reach a crash report.
            throw new Error('the stored cache was damaged and has been deleted');
        }
    }

    /** Stores the new state and then shows it. On a full disk it is still shown, and `saveState` reports the failure. */
    updateState(update: StateUpdate): Promise<void> {
        return this.mutex.runExclusive(async () => {
            const state = update(this.state);
            try {
                await this.tableStorage.writeTables(convertToTables(state));
            } catch (error) {
                if (!(error instanceof StorageFullError)) {
                    throw error;
                }
            }
            this.state = state;
            this.onChange();
        });
    }

    applyWriteResponse(update: StateUpdate): Promise<void> {
        this.writeCount += 1;
        return this.updateState(update);
    }

    /** Resolves to a state that is in storage. Writes nothing unless an earlier write failed. */
    saveState(): Promise<ServerState> {
        return this.mutex.runExclusive(async () => {
            await this.tableStorage.writeTables(convertToTables(this.state));
            return this.state;
        });
    }
}
