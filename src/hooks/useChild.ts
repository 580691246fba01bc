import type {History} from '../entities/history';
import type {LedgerSummary} from '../entities/ledgerSummary';
import type {Child} from '../entities/types';
import {describeFoodsTried} from '../entities/wording';
import {selectChild, selectHistory, selectLedgerSummary} from '../services/store/selectors';
import {useAppState, useRequiredState} from './useApp';

export function useChild(childId: string): Child {
    return useRequiredState(state => selectChild(state, childId), `child with id ${childId}`);
}

export function useHistory(childId: string): History {
    return useAppState(state => selectHistory(state, childId));
}

export function useLedgerSummary(childId: string): LedgerSummary {
    return useAppState(state => selectLedgerSummary(state, childId));
}

/** Returns, for example, "18 foods tried", and an empty string until the history is known. */
export function useFoodsTriedCaption(childId: string): string {
    const {exposureCounts} = useLedgerSummary(childId);
    return useHistory(childId).isLoaded ? describeFoodsTried(exposureCounts.size) : '';
}
