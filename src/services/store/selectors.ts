/** Each selector returns the same reference until its result changes, so it can be passed to a store hook as it is. */
import {EMPTY_CATALOG} from '../../entities/catalog';
import {UNLOADED_HISTORY, type History} from '../../entities/history';
import {summarizeLedger, type LedgerSummary} from '../../entities/ledgerSummary';
import {getQuestProgress, type QuestProgress} from '../../entities/questProgress';
import type {Award, Child, Membership, Reward} from '../../entities/types';
import {listVisibleQuests} from '../../entities/visibility';
import type {AppState} from './appState';
import {WeakMemo} from './WeakMemo';

const EMPTY_LIST: never[] = [];
const EMPTY_SUMMARY = summarizeLedger([], 'points', EMPTY_CATALOG);
const summaryMemo = new WeakMemo<LedgerSummary>();
const questProgressMemo = new WeakMemo<QuestProgress[]>();

export function selectChild(state: AppState, childId: string): Child | undefined {
    return state.children.find(child => child.id === childId);
}

export function selectHistory(state: AppState, childId: string): History {
    return state.histories[childId] ?? UNLOADED_HISTORY;
}

export function selectAward(state: AppState, childId: string, awardId: string): Award | undefined {
    return selectHistory(state, childId).awards.find(award => award.id === awardId);
}

export function selectRewards(state: AppState, childId: string): Reward[] {
    return state.rewards[childId] ?? EMPTY_LIST;
}

export function selectMemberships(state: AppState, childId: string): Membership[] {
    return state.memberships[childId] ?? EMPTY_LIST;
}

/** Returns null for a quest crate, and when the author has deleted their account. */
export function selectAuthorName(state: AppState, {childId, awardedBy}: Award): string | null {
    const author = selectMemberships(state, childId).find(({userId}) => userId !== null && userId === awardedBy);
    return author?.displayName ?? null;
}

export function selectLedgerSummary(state: AppState, childId: string): LedgerSummary {
    const {awards} = selectHistory(state, childId);
    const child = selectChild(state, childId);
    if (!child || awards.length === 0) {
        return EMPTY_SUMMARY;
    }
    return summaryMemo.getValue(awards, [child.currency, state.catalog], () =>
        summarizeLedger(awards, child.currency, state.catalog),
    );
}

/** The progress of every quest that the child may see, in catalogue order. */
export function selectQuestProgress(state: AppState, childId: string): QuestProgress[] {
    const child = selectChild(state, childId);
    if (!child) {
        return EMPTY_LIST;
    }
    const summary = selectLedgerSummary(state, childId);
    const completions = state.questCompletions[childId] ?? EMPTY_LIST;
    return questProgressMemo.getValue(child, [state.catalog, summary, completions], () =>
        listVisibleQuests(child, state.catalog).map(quest => getQuestProgress(quest, summary, completions)),
    );
}

/** The number of awards with changes that a sign-out would delete. */
export function selectUnsentCount(state: AppState): number {
    return new Set([...state.pendingAwardIds, ...state.failedOperations.map(({awardId}) => awardId)]).size;
}
