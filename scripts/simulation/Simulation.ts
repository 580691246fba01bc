import {setTimeout as sleep} from 'node:timers/promises';

import type {AppState} from '../../src/services/store/appState';
import {MEMBER_NAMES, type Family} from './Family';
import {findLostWrites, hasConverged} from './finalChecks';
import {Random} from './Random';
import {Report} from './Report';
import {calculateBalance} from './ScreenMonitor';
import {SimulatedDevice} from './SimulatedDevice';
import {USER_ACTIONS, type ActionContext, type Confirmation} from './userActions';

const ROUND_COUNT = 2;
const REVOKED_SHARE = 0.1;
const MAX_STEP_DELAY_MS = 12;
/** Above this backlog a connected device syncs before it acts again, so that users do not outpace the server. */
const MAX_PENDING_AWARDS = 8;
const PROBABILITIES = {disconnection: 0.015, reconnection: 0.08, cacheDamage: 0.002, sessionExpiry: 0.002};

/** Three members use two shared children while their networks fail and their apps crash. */
export class Simulation {
    readonly report = new Report();

    private readonly random: Random;
    private readonly carer: SimulatedDevice;
    private readonly devices: SimulatedDevice[];
    private readonly supersededNotes: ActionContext['supersededNotes'] = new Set();
    private confirmations: (Confirmation & {device: SimulatedDevice})[] = [];

    constructor(
        apiUrl: string,
        private readonly family: Family,
        seed: string,
    ) {
        const createDevice = (name: string): SimulatedDevice =>
            new SimulatedDevice(name, apiUrl, new Random(`${seed}/${name}`), this.report);
        this.random = new Random(seed);
        this.carer = createDevice(MEMBER_NAMES.carer);
        this.devices = [createDevice(MEMBER_NAMES.parent), createDevice(MEMBER_NAMES.coParent), this.carer];
    }

    /** Runs until the apps have confirmed at least `operationCount` writes. */
    async runSimulation(operationCount: number): Promise<void> {
        const revokedChildIds = Array.from({length: ROUND_COUNT}, () => this.family.childIds).flat();
        const phaseLength = operationCount / revokedChildIds.length;
        await Promise.all(this.devices.map(device => this.syncWithoutFaults(device)));
        for (const childId of revokedChildIds) {
            await this.runSteps((phaseLength * (1 - REVOKED_SHARE)) / 2);
            await this.runWithRevokedCarer(childId, phaseLength * REVOKED_SHARE);
            await this.runSteps((phaseLength * (1 - REVOKED_SHARE)) / 2);
        }
        await this.checkFinalState();
        this.devices.forEach(device => device.quitApp());
    }

    private async runSteps(operationCount: number): Promise<void> {
        const targetCount = this.confirmations.length + operationCount;
        while (this.confirmations.length < targetCount && this.report.violations.length === 0) {
            const device = this.random.drawItem(this.devices) ?? this.carer;
            device.areFaultsEnabled = true;
            await this.disturbDevice(device);
            await this.runUserAction(device);
            await sleep(this.random.drawInteger(0, MAX_STEP_DELAY_MS));
        }
    }

    private async disturbDevice(device: SimulatedDevice): Promise<void> {
        const {random, report} = this;
        const {connectivity} = device.hardware;
        if (random.drawBoolean(connectivity.value ? PROBABILITIES.disconnection : PROBABILITIES.reconnection)) {
            report.countEvent('connectivity changes');
            connectivity.setValue(!connectivity.value);
        }
        if (random.drawBoolean(PROBABILITIES.cacheDamage)) {
            report.countEvent('damaged caches');
            device.damageCache();
        }
        if (random.drawBoolean(PROBABILITIES.sessionExpiry)) {
            report.countEvent('expired sessions');
            await device.expireSession();
        }
    }

    private async runUserAction(device: SimulatedDevice): Promise<void> {
        const {random, supersededNotes} = this;
        const confirmation = await device.runAction(async services => {
            if (services.store.getState().pendingAwardIds.size > MAX_PENDING_AWARDS) {
                await services.sync.refreshData();
            }
            const child = random.drawItem(services.store.getState().children);
            const result = child && (await random.drawItem(USER_ACTIONS)?.({services, child, random, supersededNotes}));
            return child && result ? {...result, childId: child.id, device} : null;
        });
        if (confirmation) {
            this.report.countEvent(`confirmed ${confirmation.type}s`);
            this.confirmations.push(confirmation);
        }
    }

    /** The carer's writes for `childId` that are unsent at the revocation, or made after it, are not expected to last. */
    private async runWithRevokedCarer(childId: string, operationCount: number): Promise<void> {
        const {carer, family, report} = this;
        const queueText = carer.readQueueText();
        const revocationIndex = this.confirmations.length;
        report.countEvent('revocations');
        carer.monitor.revokedChildId = childId;
        await family.revokeCarer(childId);
        await this.runSteps(operationCount);

        await this.syncWithoutFaults(carer);
        const isPurged = !JSON.stringify([...carer.hardware.storage.entries]).includes(childId);
        report.checkInvariant(isPurged, `the revoked carer still stores data of child ${childId}`);
        this.confirmations = this.confirmations.filter(
            (write, index) =>
                write.device !== carer ||
                write.childId !== childId ||
                (index < revocationIndex && !queueText.includes(write.id)),
        );
        carer.monitor.revokedChildId = null;
        await family.addCarer(childId);
    }

    private async syncWithoutFaults(device: SimulatedDevice): Promise<AppState> {
        device.areFaultsEnabled = false;
        device.hardware.connectivity.setValue(true);
        // The first attempt can meet an expired session.
        for (let attempt = 0; attempt < 3; attempt++) {
            const state = await device.runAction(({sync, store}) => sync.refreshData().then(store.getState));
            if (state?.sync.hasLoaded && state.sync.error === null) {
                return state;
            }
            await sleep(MAX_STEP_DELAY_MS);
        }
        throw new Error(`${device.name} cannot sync although no fault is injected`);
    }

    private async checkFinalState(): Promise<void> {
        const {devices, family, report} = this;
        await Promise.all(devices.map(device => this.syncWithoutFaults(device)));
        const ledgers = await Promise.all(family.childIds.map(childId => family.readLedger(childId)));
        for (const ledger of ledgers) {
            const {name, balance} = ledger.child;
            report.checkInvariant(
                balance === calculateBalance(ledger),
                `${name}'s stored rows do not sum to ${balance}`,
            );
        }
        for (const device of devices) {
            const state = await this.syncWithoutFaults(device);
            const confirmations = this.confirmations.filter(write => write.device === device);
            const isConverged =
                state.pendingAwardIds.size === 0 && ledgers.every(ledger => hasConverged(state, ledger));
            report.checkInvariant(isConverged, `${device.name} differs from the server`);
            for (const {type, id} of findLostWrites(confirmations, state, ledgers, this.supersededNotes)) {
                report.violations.push(`${device.name} lost a confirmed ${type} with id ${id}`);
            }
            state.failedOperations.forEach(({error}) =>
                report.countEvent(`left in failedOperations: ${error.errorCode}`),
            );
        }
    }
}
