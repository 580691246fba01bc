import type {History} from '../../src/entities/history';
import type {Award, Child} from '../../src/entities/types';
import type {AppState, FailedOperation} from '../../src/services/store/appState';
import {selectHistory} from '../../src/services/store/selectors';
import type {Report} from './Report';

export function calculateBalance({awards, redemptions}: Pick<History, 'awards' | 'redemptions'>): number {
    const earned = awards.reduce((total, {state, amount}) => total + (state === 'opened' ? amount : 0), 0);
    return redemptions.reduce((total, {state, cost}) => total - (state === 'redeemed' ? cost : 0), earned);
}

function isValidSuccessor(previous: Award, current: Award | undefined, failures: FailedOperation[]): boolean {
    // A refused void shows the cached row again, which is still sealed until the pull that follows.
    const isVoidRefused =
        previous.state === 'voided' && failures.some(({type, awardId}) => type === 'void' && awardId === previous.id);
    return (
        current !== undefined &&
        (current.state !== 'sealed' || previous.state === 'sealed' || isVoidRefused) &&
        current.amount === previous.amount &&
        current.rarity === previous.rarity &&
        current.triviaShown === previous.triviaShown
    );
}

/**
 * Checks every state that one device shows, across its restarts. A balance equals the sum of distinct rows, so nothing
 * counts twice. No award disappears, changes or is sealed again, so only a void or a redemption lowers a balance.
 */
export class ScreenMonitor {
    /** The server refuses this child's operations, so awards may disappear from its ledger. */
    revokedChildId: string | null = null;

    private readonly lastLedgers = new Map<string, {child: Child; history: History}>();

    constructor(
        private readonly deviceName: string,
        private readonly report: Report,
    ) {}

    checkState(state: AppState): void {
        this.lastLedgers.delete(this.revokedChildId ?? '');
        for (const child of state.children) {
            const history = selectHistory(state, child.id);
            const lastLedger = this.lastLedgers.get(child.id);
            if (history.isLoaded && (lastLedger?.child !== child || lastLedger.history !== history)) {
                this.checkLedger(child, history, lastLedger?.history.awards ?? [], state.failedOperations);
                this.lastLedgers.set(child.id, {child, history});
            }
        }
    }

    private checkLedger(child: Child, history: History, previousAwards: Award[], failures: FailedOperation[]): void {
        const {report, deviceName} = this;
        const awardsById = new Map(history.awards.map(award => [award.id, award]));
        const ledgerBalance = calculateBalance(history);
        const changedAward = previousAwards.find(award => !isValidSuccessor(award, awardsById.get(award.id), failures));
        report.countEvent('balances checked');
        report.checkInvariant(awardsById.size === history.awards.length, `${deviceName} shows an award twice`);
        report.checkInvariant(
            child.balance === ledgerBalance && child.balance >= 0,
            `${deviceName} shows balance ${child.balance} beside rows that sum to ${ledgerBalance}`,
        );
        report.checkInvariant(
            !changedAward,
            `${deviceName} changed ${JSON.stringify(changedAward)} to ${JSON.stringify(awardsById.get(changedAward?.id ?? ''))}`,
        );
    }
}
