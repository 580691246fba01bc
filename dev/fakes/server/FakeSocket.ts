import type {LiveSocket} from '../../../src/services/sync/LiveUpdates';
import {Emitter} from '../Emitter';
import type {FakeDatabase} from './FakeDatabase';

type EventType = 'open' | 'message' | 'close';

interface SocketEvent {
    data?: string;
    code?: number;
}

/** A connection to `/live`. */
export class FakeSocket implements LiveSocket {
    isOpen = true;

    private sessionToken: string | null = null;
    private readonly emitters: Record<EventType, Emitter<SocketEvent>> = {
        open: new Emitter(),
        message: new Emitter(),
        close: new Emitter(),
    };

    constructor(private readonly database: FakeDatabase) {
        this.dispatchEvent('open', {});
    }

    addEventListener(type: EventType, listener: (event: SocketEvent) => void): void {
        this.emitters[type].subscribe(listener);
    }

    send(data: string): void {
        this.sessionToken = JSON.parse(data).sessionToken;
        this.notifyClient('ready');
    }

    close(code = 1000): void {
        this.isOpen = false;
        this.dispatchEvent('close', {code});
    }

    /** Also announces waiting alerts, and closes the connection of a session that has ended. */
    notifyClient(type: 'ready' | 'changed'): void {
        if (!this.isOpen || this.sessionToken === null) {
            return;
        }
        const account = this.database.findAccount(this.database.userIdsBySessionToken.get(this.sessionToken));
        if (!account) {
            this.close(4401);
            return;
        }
        this.dispatchEvent('message', {data: JSON.stringify({type})});
        if (account.notifications.length > 0) {
            this.dispatchEvent('message', {data: JSON.stringify({type: 'notification'})});
        }
    }

    private dispatchEvent(type: EventType, event: SocketEvent): void {
        Promise.resolve().then(() => this.emitters[type].emitValue(event));
    }
}
