const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60000;

/** Calls `retry` with capped exponential backoff. Jitter keeps devices from returning to a server all at once. */
export class RetryTimer {
    private failureCount = 0;
    private timer: ReturnType<typeof setTimeout> | undefined;

    constructor(private readonly retry: () => void) {}

    scheduleRetry(): void {
        const maxDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** this.failureCount, MAX_DELAY_MS);
        this.failureCount += 1;
        this.cancelRetry();
        this.timer = setTimeout(this.retry, maxDelayMs * (0.5 + Math.random() / 2));
    }

    cancelRetry(): void {
        if (this.timer !== undefined) {
            clearTimeout(this.timer);
        }
    }

    resetDelay(): void {
        this.failureCount = 0;
    }
}
