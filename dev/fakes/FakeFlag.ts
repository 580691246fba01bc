import type {AppLifecycle, Connectivity, Unsubscribe} from '../../src/services/device';
import {Emitter} from './Emitter';

/** An observable boolean that starts as true: online for `Connectivity`, in the foreground for `AppLifecycle`. */
export class FakeFlag implements Connectivity, AppLifecycle {
    private readonly changes = new Emitter<boolean>();
    value = true;

    subscribe(listener: (value: boolean) => void): Unsubscribe {
        listener(this.value);
        return this.changes.subscribe(listener);
    }

    setValue(value: boolean): void {
        this.value = value;
        this.changes.emitValue(value);
    }
}
