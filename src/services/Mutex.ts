/** Runs asynchronous tasks one at a time, in the order of the calls. */
export class Mutex {
    private lastTask: Promise<unknown> = Promise.resolve();

    runExclusive<T>(task: () => Promise<T>): Promise<T> {
        const result = this.lastTask.then(task, task);
        this.lastTask = result;
        return result;
    }
}
