import * as v from 'valibot';

import {parseJson} from '../parseJson';
import {RetryTimer} from './RetryTimer';

const SESSION_ENDED_CLOSE_CODE = 4401;

const messageSchema = v.object({type: v.picklist(['ready', 'changed', 'notification'])});

/** The part of the standard WebSocket that the app uses. */
export interface LiveSocket {
    send(data: string): void;
    close(): void;
    addEventListener(type: 'open', listener: () => void): void;
    addEventListener(type: 'message', listener: (event: {data?: unknown}) => void): void;
    addEventListener(type: 'close', listener: (event: {code?: number}) => void): void;
}

interface LiveUpdatesOptions {
    sessionToken: string;
    createSocket(): LiveSocket;
    requestPull(): void;
    announceNotifications(): void;
}

/** Keeps a WebSocket open while enabled. Its messages carry no data: they only say that there is something to fetch. */
export class LiveUpdates {
    private socket: LiveSocket | null = null;
    private readonly retryTimer = new RetryTimer(() => this.openSocket());

    constructor(private readonly options: LiveUpdatesOptions) {}

    setEnabled(isEnabled: boolean): void {
        const {socket} = this;
        this.retryTimer.cancelRetry();
        if (!isEnabled) {
            this.socket = null;
            socket?.close();
        } else if (!socket) {
            this.openSocket();
        }
    }

    private openSocket(): void {
        const socket = this.options.createSocket();
        this.socket = socket;
        socket.addEventListener('open', () => {
            if (this.socket === socket) {
                socket.send(JSON.stringify({sessionToken: this.options.sessionToken}));
            }
        });
        socket.addEventListener('message', ({data}) => {
            if (this.socket === socket) {
                this.handleMessage(String(data));
            }
        });
        socket.addEventListener('close', ({code}) => {
            if (this.socket === socket) {
                this.handleClose(code);
            }
        });
    }

    private handleMessage(text: string): void {
        const type = parseJson(text, messageSchema)?.type;
        if (type === 'ready') {
            this.retryTimer.resetDelay();
        }
        // Messages sent while the socket was closed are lost, so `ready` stands for both kinds.
        if (type === 'ready' || type === 'changed') {
            this.options.requestPull();
        }
        if (type === 'ready' || type === 'notification') {
            this.options.announceNotifications();
        }
    }

    private handleClose(code: number | undefined): void {
        this.socket = null;
        this.retryTimer.scheduleRetry();
        if (code === SESSION_ENDED_CLOSE_CODE) {
            // The pull receives the 401 that ends the session.
            this.options.requestPull();
        }
    }
}
