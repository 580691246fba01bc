import {setImmediate as waitForNextTurn, setTimeout as sleep} from 'node:timers/promises';

import type {KeyValueStorage, SecureStorage} from '../../src/services/device';
import type {Random} from './Random';
import type {Report} from './Report';

const NETWORK_FAULT_PROBABILITY = 0.025;
const DELAY_PROBABILITY = 0.1;
const MAX_DELAY_MS = 40;
const CRASH_PROBABILITY = 0.004;

interface FaultOptions {
    random: Random;
    report: Report;
    areFaultsEnabled(): boolean;
    onCrash(): void;
}

/** The input and output of one run of the app. It can crash before or after any call; later calls then have no effect. */
export class FaultyProcess {
    hasCrashed = false;

    constructor(private readonly options: FaultOptions) {}

    crashProcess(): void {
        if (!this.hasCrashed) {
            this.hasCrashed = true;
            this.options.onCrash();
        }
    }

    wrapStorage(storage: KeyValueStorage): KeyValueStorage {
        return {
            getMany: keys => this.runCall(() => storage.getMany(keys)),
            setMany: entries => this.runCall(() => storage.setMany(entries)),
            removeMany: keys => this.runCall(() => storage.removeMany(keys)),
            getAllKeys: () => this.runCall(() => storage.getAllKeys()),
        };
    }

    wrapSecureStorage(storage: SecureStorage): SecureStorage {
        return {
            getItem: key => this.runCall(() => storage.getItem(key)),
            setItem: (key, value) => this.runCall(() => storage.setItem(key, value)),
            removeItem: key => this.runCall(() => storage.removeItem(key)),
        };
    }

    readonly fetch = (request: Request): Promise<Response> =>
        this.runCall(async () => {
            const earlyResponse = await this.injectNetworkFault('request');
            if (earlyResponse) {
                return earlyResponse;
            }
            const response = await fetch(request);
            const body = await response.text();
            return (await this.injectNetworkFault('response')) ?? new Response(body || null, {status: response.status});
        });

    /** Delays or drops `message`, or resolves to the 5xx response that replaces it. */
    private async injectNetworkFault(message: 'request' | 'response'): Promise<Response | null> {
        if (this.drawFault(DELAY_PROBABILITY, `delayed ${message}s`)) {
            await sleep(this.options.random.drawInteger(1, MAX_DELAY_MS));
        }
        if (this.drawFault(NETWORK_FAULT_PROBABILITY, `dropped ${message}s`)) {
            throw new TypeError(`${message} dropped`);
        }
        return this.drawFault(NETWORK_FAULT_PROBABILITY, '5xx responses')
            ? new Response('Bad Gateway', {status: 502})
            : null;
    }

    private drawFault(probability: number, eventName: string): boolean {
        const {random, report, areFaultsEnabled} = this.options;
        const isDrawn = areFaultsEnabled() && !this.hasCrashed && random.drawBoolean(probability);
        if (isDrawn) {
            report.countEvent(eventName);
        }
        return isDrawn;
    }

    private async runCall<T>(call: () => Promise<T>): Promise<T> {
        this.passCrashPoint();
        const result = await call();
        // A real call takes a turn of the event loop, in which other work interleaves.
        await waitForNextTurn();
        this.passCrashPoint();
        return result;
    }

    private passCrashPoint(): void {
        if (this.drawFault(CRASH_PROBABILITY, 'crashes')) {
            this.crashProcess();
        }
        if (this.hasCrashed) {
            throw new Error('the process has crashed');
        }
    }
}
