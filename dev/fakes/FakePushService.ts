import type {LocalNotification, Unsubscribe} from '../../src/services/device';
import type {PushPayload, PushService} from '../../src/services/push/PushService';
import {Emitter} from './Emitter';

/** Logs and records each send, and delivers nothing unless `deliveries` emits. */
export class FakePushService implements PushService {
    readonly sends: {userIds: string[]; payload: PushPayload}[] = [];
    readonly deliveries = new Emitter<LocalNotification>();
    private readonly writeLog: (message: string) => void;

    constructor(writeLog: (message: string) => void = () => {}) {
        this.writeLog = writeLog;
    }

    async register(): Promise<boolean> {
        return true;
    }

    onReceive(listener: (notification: LocalNotification) => void): Unsubscribe {
        return this.deliveries.subscribe(listener);
    }

    async send(userIds: string[], payload: PushPayload): Promise<void> {
        this.sends.push({userIds, payload});
        this.writeLog(`push sent for awardId ${payload.awardId} to userIds ${userIds.join(', ')}`);
    }
}
