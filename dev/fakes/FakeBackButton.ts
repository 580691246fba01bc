import type {BackButton, Unsubscribe} from '../../src/services/device';

export class FakeBackButton implements BackButton {
    private readonly handlers = new Set<() => boolean>();

    subscribe(handler: () => boolean): Unsubscribe {
        this.handlers.add(handler);
        return () => this.handlers.delete(handler);
    }

    /** Returns whether a handler consumed the press. As on Android, the newest handler runs first. */
    pressBack(): boolean {
        return [...this.handlers].reverse().some(handler => handler());
    }
}
