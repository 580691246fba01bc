import {createStore, type StoreApi} from 'zustand/vanilla';

import {EMPTY_CATALOG, type CatalogIndex} from '../../entities/catalog';
import type {History} from '../../entities/history';
import type {Operation} from '../../entities/operations';
import type {Child, Membership, QuestCompletion, Reward, User} from '../../entities/types';
import type {ApiError} from '../errors';

interface SyncStatus {
    /** False until the children and the catalogue are known, from the cache or from the first pull. */
    hasLoaded: boolean;
    /** True during every sync, also those in the background. */
    isSyncing: boolean;
    /** Why the latest sync failed, for `describeError`. It is retried automatically. */
    error: Error | null;
}

/** An operation that the server refused, together with the later operations that depend on it. */
export interface FailedOperation {
    id: number;
    type: Operation['type'];
    childId: string;
    awardId: string;
    /** Null when the award is not cached. */
    badgeId: string | null;
    /** The latest note that these operations would have saved. */
    note: string | null;
    /** For the code `noteConflict`, `error.details.currentNote` holds the other member's text. */
    error: ApiError;
}

/** Settings of this device. They outlast a sign-out. */
export interface Preferences {
    isSoundEnabled: boolean;
    startsChildModeWithCrate: boolean;
    areAlertsEnabled: boolean;
}

type ByChildId<T> = Readonly<Record<string, T>>;

/** Everything that belongs to the signed-in user. Pending operations are already applied. */
export interface UserState {
    user: User | null;
    sync: SyncStatus;
    children: Child[];
    histories: ByChildId<History>;
    /** Includes archived rewards. */
    rewards: ByChildId<Reward[]>;
    /** Includes revoked members. */
    memberships: ByChildId<Membership[]>;
    questCompletions: ByChildId<QuestCompletion[]>;
    catalog: CatalogIndex;
    /** The awards with an operation that the server has not confirmed yet. */
    pendingAwardIds: ReadonlySet<string>;
    failedOperations: FailedOperation[];
    /** Stays set when that child is removed, so that only the PIN leads back to the adults' screens. */
    childModeChildId: string | null;
    /** When the latest PIN lockout ends or ended, in milliseconds since the epoch. */
    pinLockedUntil: number | null;
}

/** A part keeps its identity until its content changes. `selectors.ts` reads the parts of one child. */
export interface AppState extends UserState {
    sessionStatus: 'loading' | 'signedOut' | 'signedIn';
    /** True when a 401, not the user, ended the last session. */
    hasSessionExpired: boolean;
    isOnline: boolean;
    preferences: Preferences;
}

export type AppStore = StoreApi<AppState>;

export const EMPTY_USER_STATE: UserState = {
    user: null,
    sync: {hasLoaded: false, isSyncing: false, error: null},
    children: [],
    histories: {},
    rewards: {},
    memberships: {},
    questCompletions: {},
    catalog: EMPTY_CATALOG,
    pendingAwardIds: new Set(),
    failedOperations: [],
    childModeChildId: null,
    pinLockedUntil: null,
};

export function createAppStore(): AppStore {
    return createStore<AppState>(() => ({
        ...EMPTY_USER_STATE,
        sessionStatus: 'loading',
        hasSessionExpired: false,
        isOnline: true,
        preferences: {isSoundEnabled: true, startsChildModeWithCrate: false, areAlertsEnabled: true},
    }));
}
