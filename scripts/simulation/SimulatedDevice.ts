import WebSocket from 'ws';

import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {createServices, type Services} from '../../src/services/createServices';
import {ServiceError} from '../../src/services/errors';
import {createPushService} from '../../src/services/push/createPushService';
import {readSessionRecord} from '../../src/services/session/SessionStorage';
import {CACHE_ROOT_PREFIX} from '../../src/services/storage/storageKeys';
import {FaultyProcess} from './FaultyProcess';
import type {Random} from './Random';
import type {Report} from './Report';
import {ScreenMonitor} from './ScreenMonitor';

function createWebSocket(url: string): WebSocket {
    // Unlike the standard WebSocket, `ws` throws an error event that has no listener. A close event follows each.
    return new WebSocket(url).on('error', () => {});
}

/** One member's phone: storage that lasts, and the real services, which are restarted after each crash. */
export class SimulatedDevice {
    readonly hardware = createFakeDevice();
    readonly monitor: ScreenMonitor;
    areFaultsEnabled = false;

    private app: {process: FaultyProcess; services: Services} | undefined;

    /** `name` is also the member's identity token. */
    constructor(
        readonly name: string,
        private readonly apiUrl: string,
        private readonly random: Random,
        private readonly report: Report,
    ) {
        this.monitor = new ScreenMonitor(name, report);
    }

    /** Starts the app and signs in where necessary. Resolves to null when the user would not have seen a success. */
    async runAction<T>(action: (services: Services) => Promise<T>): Promise<T | null> {
        if (!this.app || this.app.process.hasCrashed) {
            this.app = this.createApp();
        }
        const {process, services} = this.app;
        try {
            await services.start();
            if (services.store.getState().sessionStatus === 'signedOut') {
                await services.session.signInWithProvider('google');
            }
            const result = await action(services);
            return process.hasCrashed ? null : result;
        } catch (error) {
            if (error instanceof ServiceError || process.hasCrashed) {
                return null;
            }
            throw error;
        }
    }

    quitApp(): void {
        this.app?.process.crashProcess();
    }

    damageCache(): void {
        const {entries} = this.hardware.storage;
        const key = this.random.drawItem([...entries.keys()].filter(name => name.startsWith(CACHE_ROOT_PREFIX)));
        this.quitApp();
        if (key) {
            entries.set(key, '{');
        }
    }

    /** Ends the session on the server without telling the app, whose next request gets a 401. */
    async expireSession(): Promise<void> {
        const record = await readSessionRecord(this.hardware.secureStorage);
        if (record) {
            const headers = {Authorization: `Bearer ${record.sessionToken}`};
            await fetch(`${this.apiUrl}/auth/sign-out`, {method: 'POST', headers});
        }
    }

    readQueueText(): string {
        const entries = [...this.hardware.storage.entries];
        return entries.flatMap(([key, value]) => (key.startsWith('queue/') ? [value] : [])).join('\n');
    }

    private createApp(): {process: FaultyProcess; services: Services} {
        const {name, apiUrl, random, report, hardware} = this;
        const process = new FaultyProcess({
            random,
            report,
            areFaultsEnabled: () => this.areFaultsEnabled,
            onCrash: () => services.stop(),
        });
        const reportError = (error: unknown): void =>
            report.checkInvariant(
                process.hasCrashed || String(error).includes('cache was damaged'),
                `${name} reported ${error}`,
            );
        const device = {
            ...hardware,
            storage: process.wrapStorage(hardware.storage),
            secureStorage: process.wrapSecureStorage(hardware.secureStorage),
            providerSignIn: {requestCredential: async () => ({identityToken: name})},
            crashReporter: {reportError},
        };
        const services = createServices({apiUrl, device, fetch: process.fetch, createWebSocket, createPushService});
        services.store.subscribe(state => process.hasCrashed || this.monitor.checkState(state));
        return {process, services};
    }
}
