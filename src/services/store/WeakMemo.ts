import {areItemsIdentical} from '../areItemsIdentical';

/** Remembers one computed value for each `key` object, for as long as that object lives. */
export class WeakMemo<T> {
    private readonly results = new WeakMap<object, {dependencies: unknown[]; value: T}>();

    /** Calls `computeValue` only when `key` is new or one of `dependencies` has changed. */
    getValue(key: object, dependencies: unknown[], computeValue: () => T): T {
        let result = this.results.get(key);
        if (!result || !areItemsIdentical(result.dependencies, dependencies)) {
            result = {dependencies, value: computeValue()};
            this.results.set(key, result);
        }
        return result.value;
    }
}
