import {isDependentOperation, type Operation} from '../../entities/operations';
import type {ErrorDetails} from '../../entities/types';
import type {ApiError} from '../errors';
import {Mutex} from '../Mutex';
import {parseJson} from '../parseJson';
import type {StorageNamespace} from '../storage/StorageNamespace';
import {queueEntrySchema, type Delivery, type QueueEntry} from './queueEntry';

/** Returns the operation to send in place of the failed `entry`, or null to discard it. */
export type ReviseOperation = (entry: QueueEntry, refusalDetails: ErrorDetails) => Operation | null;

/** One user's operations, each under a storage key of its own. Every change is stored before it is shown. */
export class OperationQueue {
    /** Oldest first. */
    entries: QueueEntry[] = [];

    private nextId = 1;
    private readonly mutex = new Mutex();

    constructor(
        private readonly namespace: StorageNamespace,
        private readonly onChange: () => void,
    ) {}

    /** Resolves to the number of damaged entries, which are skipped and left in storage. */
    async loadEntries(): Promise<number> {
        const storedEntries = await this.namespace.readEntries();
        this.entries = [...storedEntries.values()]
            .flatMap(text => parseJson(text, queueEntrySchema) ?? [])
            .sort((first, second) => first.id - second.id);
        this.nextId = Math.max(0, ...[...storedEntries.keys()].map(Number)) + 1;
        return storedEntries.size - this.entries.length;
    }

    findNextPending(): QueueEntry | undefined {
        return this.entries.find(entry => entry.delivery.state === 'pending');
    }

    addOperations(operations: Operation[]): Promise<void> {
        return this.updateEntries(entries => [
            ...entries,
            ...operations.map((operation): QueueEntry => ({
                id: this.nextId++,
                operation,
                delivery: {state: 'pending'},
            })),
        ]);
    }

    confirmEntry({id}: QueueEntry, revision: number): Promise<void> {
        return this.setDelivery({state: 'confirmed', revision}, entry => entry.id === id);
    }

    /** Marks `cause`, and the pending entries that depend on it, as failed. */
    failEntry(cause: QueueEntry, {status, errorCode, details}: ApiError): Promise<void> {
        return this.setDelivery(
            {state: 'failed', causeId: cause.id, status, errorCode, details},
            ({id, operation, delivery}) =>
                id === cause.id ||
                (id > cause.id && delivery.state === 'pending' && isDependentOperation(operation, cause.operation)),
        );
    }

    /** Makes the entries that failed with `causeId` pending again, or removes them. */
    resolveFailure(causeId: number, revise: ReviseOperation): Promise<void> {
        return this.updateEntries(entries =>
            entries.flatMap((entry): QueueEntry[] => {
                if (entry.delivery.state !== 'failed' || entry.delivery.causeId !== causeId) {
                    return [entry];
                }
                const operation = revise(entry, entry.delivery.details);
                return operation ? [{id: entry.id, operation, delivery: {state: 'pending'}}] : [];
            }),
        );
    }

    removeEntries(shouldRemove: (entry: QueueEntry) => boolean): Promise<void> {
        return this.updateEntries(entries => entries.filter(entry => !shouldRemove(entry)));
    }

    private setDelivery(delivery: Delivery, isAffected: (entry: QueueEntry) => boolean): Promise<void> {
        return this.updateEntries(entries => entries.map(entry => (isAffected(entry) ? {...entry, delivery} : entry)));
    }

    private updateEntries(update: (entries: QueueEntry[]) => QueueEntry[]): Promise<void> {
        return this.mutex.runExclusive(async () => {
            const entries = update(this.entries);
            const previousEntries = new Set(this.entries);
            const keptIds = new Set(entries.map(entry => entry.id));
            const changedEntries = entries.filter(entry => !previousEntries.has(entry));
            const removedEntries = this.entries.filter(entry => !keptIds.has(entry.id));
            if (changedEntries.length === 0 && removedEntries.length === 0) {
                return;
            }
            await this.namespace.writeEntries(changedEntries.map(entry => [String(entry.id), JSON.stringify(entry)]));
            await this.namespace.removeKeys(removedEntries.map(entry => String(entry.id)));
            this.entries = entries;
            this.onChange();
        });
    }
}
