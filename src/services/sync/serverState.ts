/** The last known state of the server, and the pure functions that apply each kind of response to it. */
import {mergeRows, UNLOADED_HISTORY, type History} from '../../entities/history';
import type {
    Award,
    BuiltInCatalog,
    Child,
    CustomBadge,
    Food,
    Membership,
    QuestCompletion,
    Redemption,
    Reward,
    Schemas,
    User,
} from '../../entities/types';

export interface ChildRecord {
    child: Child;
    history: History;
    rewards: Reward[];
    memberships: Membership[];
    questCompletions: QuestCompletion[];
}

export interface ServerState {
    user: User;
    records: ChildRecord[];
    customBadges: CustomBadge[];
    customFoods: Food[];
    /** Null until the first pull has fetched it. */
    catalog: {etag: string; content: BuiltInCatalog} | null;
}

/** Every row of `child` that changed after `afterRevision`, up to `child.revision`. */
export interface HistoryChanges {
    afterRevision: number;
    child: Child;
    awards: Award[];
    redemptions: Redemption[];
}

export function createServerState(user: User): ServerState {
    return {user, records: [], customBadges: [], customFoods: [], catalog: null};
}

export function findRecord(state: ServerState, childId: string): ChildRecord | undefined {
    return state.records.find(record => record.child.id === childId);
}

/** Returns the revision up to which `record` holds every row. */
export function getCachedRevision(record: ChildRecord | undefined): number {
    return record?.history.isLoaded ? record.child.revision : 0;
}

/** An unchanged value keeps its identity, so that it is neither rendered nor stored again. */
function reuseIfEqual<T>(previous: T, next: T): T {
    return JSON.stringify(previous) === JSON.stringify(next) ? previous : next;
}

function upsertById<T extends {id: string}>(items: T[], item: T): T[] {
    return items.some(({id}) => id === item.id)
        ? items.map(existing => (existing.id === item.id ? item : existing))
        : [...items, item];
}

/** Returns `profile` with the fields that may only move together with the history rows. */
function copyLedgerFields(profile: Child, {balance, lifetimeTotal, currency, currencyEpoch, revision}: Child): Child {
    return {...profile, balance, lifetimeTotal, currency, currencyEpoch, revision};
}

function mergeProfile(record: ChildRecord | undefined, child: Child): ChildRecord {
    return record
        ? {...record, child: reuseIfEqual(record.child, copyLedgerFields(child, record.child))}
        : {child, history: UNLOADED_HISTORY, rewards: [], memberships: [], questCompletions: []};
}

function updateRecord(state: ServerState, childId: string, update: (record: ChildRecord) => ChildRecord): ServerState {
    return {...state, records: state.records.map(record => (record.child.id === childId ? update(record) : record))};
}

export function applySnapshot(state: ServerState, snapshot: Schemas['SyncRead']): ServerState {
    const records = snapshot.children.map(child => {
        const record = mergeProfile(findRecord(state, child.id), child);
        const isOwnRow = (row: {childId: string}): boolean => row.childId === child.id;
        return {
            ...record,
            rewards: reuseIfEqual(record.rewards, snapshot.rewards.filter(isOwnRow)),
            memberships: reuseIfEqual(record.memberships, snapshot.memberships.filter(isOwnRow)),
            questCompletions: reuseIfEqual(record.questCompletions, snapshot.questCompletions.filter(isOwnRow)),
        };
    });
    return {
        ...state,
        records,
        user: reuseIfEqual(state.user, snapshot.user),
        customBadges: reuseIfEqual(state.customBadges, snapshot.customBadges),
        customFoods: reuseIfEqual(state.customFoods, snapshot.customFoods),
    };
}

export function applyHistoryChanges(state: ServerState, changes: HistoryChanges): ServerState {
    return updateRecord(state, changes.child.id, record => {
        const {awards, redemptions} = changes.afterRevision === 0 ? UNLOADED_HISTORY : record.history;
        return {
            ...record,
            child: copyLedgerFields(record.child, changes.child),
            history: {
                awards: mergeRows(awards, changes.awards),
                redemptions: mergeRows(redemptions, changes.redemptions),
                isLoaded: true,
            },
        };
    });
}

export function applyChild(state: ServerState, child: Child): ServerState {
    return findRecord(state, child.id)
        ? updateRecord(state, child.id, record => mergeProfile(record, child))
        : {...state, records: [...state.records, mergeProfile(undefined, child)]};
}

export function removeChild(state: ServerState, childId: string): ServerState {
    return {...state, records: state.records.filter(record => record.child.id !== childId)};
}

export function applyReward(state: ServerState, reward: Reward): ServerState {
    return updateRecord(state, reward.childId, record => ({...record, rewards: upsertById(record.rewards, reward)}));
}

export function applyMembership(state: ServerState, membership: Membership): ServerState {
    return updateRecord(state, membership.childId, record => ({
        ...record,
        memberships: upsertById(record.memberships, membership),
    }));
}

export function applyCustomBadge(state: ServerState, badge: CustomBadge): ServerState {
    return {...state, customBadges: upsertById(state.customBadges, badge)};
}

export function applyUser(state: ServerState, changes: Partial<User>): ServerState {
    return {...state, user: reuseIfEqual(state.user, {...state.user, ...changes})};
}
