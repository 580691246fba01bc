import {OfflineError} from '../errors';
import {Mutex} from '../Mutex';
import {RetryTimer} from './RetryTimer';

interface SyncSteps {
    sendOperations(): Promise<void>;
    pullChanges(): Promise<void>;
    onStatusChange(): void;
    reportError(error: unknown): void;
}

/** Runs one cycle at a time: send the queue, then pull. A failed cycle is repeated with backoff. */
export class SyncLoop {
    isSyncing = false;
    /** Why the latest cycle failed. */
    error: Error | null = null;

    private nextCycle: Promise<Error | null> | null = null;
    private isStopped = false;
    private readonly mutex = new Mutex();
    private readonly retryTimer = new RetryTimer(() => this.requestCycle());

    constructor(private readonly steps: SyncSteps) {}

    /** Resolves, to its error or null, after a cycle that starts after this call. Waiting callers share one cycle. */
    requestCycle(): Promise<Error | null> {
        this.nextCycle ??= this.mutex.runExclusive(() => {
            this.nextCycle = null;
            return this.runCycle();
        });
        return this.nextCycle;
    }

    stop(): void {
        this.isStopped = true;
        this.retryTimer.cancelRetry();
    }

    private async runCycle(): Promise<Error | null> {
        this.retryTimer.cancelRetry();
        this.setStatus(true, this.error instanceof OfflineError ? null : this.error);
        const sendError = await this.captureError(this.steps.sendOperations());
        const pullError = await this.captureError(this.steps.pullChanges());
        const error = sendError ?? pullError;
        // Regaining the connection requests a cycle, so being offline needs no timer.
        if (error === null || error instanceof OfflineError) {
            this.retryTimer.resetDelay();
        } else if (!this.isStopped) {
            this.retryTimer.scheduleRetry();
        }
        this.setStatus(false, error);
        return error;
    }

    private async captureError(step: Promise<void>): Promise<Error | null> {
        try {
            await step;
            return null;
        } catch (error) {
            this.steps.reportError(error);
            return error instanceof Error ? error : new Error(String(error));
        }
    }

    private setStatus(isSyncing: boolean, error: Error | null): void {
        this.isSyncing = isSyncing;
        this.error = error;
        this.steps.onStatusChange();
    }
}
