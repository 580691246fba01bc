import {areExclusionsEqual, rebaseExclusions} from '../entities/exclusions';
import type {Child, Exclusions, HiddenItems, Schemas} from '../entities/types';
import {ApiError, hasErrorCode} from './errors';
import {Mutex} from './Mutex';
import type {SessionManager} from './session/SessionManager';
import type {UserSession} from './session/UserSession';
import {applyChild, findRecord, removeChild} from './sync/serverState';

export type NewChild = Omit<Schemas['ChildCreate'], 'id'>;
export type ChildChanges = Schemas['ChildUpdate'];
type ChangeBuilder = (latest: Child) => ChildChanges;

const MAX_UPDATE_ATTEMPTS = 3;

export interface ChildService {
    createChild(newChild: NewChild): Promise<Child>;
    /** Replaces each field in `changes`. A change of currency sends the queue first. */
    updateChild(childId: string, changes: ChildChanges): Promise<void>;
    /** Applies the difference between `base` and `draft` to the server's rules, which may be newer than the store's. */
    updateExclusions(childId: string, base: Exclusions, draft: Exclusions): Promise<void>;
    deleteChild(childId: string): Promise<void>;
    /** Resolves to what `exclusions` would hide. Saves nothing. */
    previewExclusions(childId: string, exclusions: Exclusions): Promise<HiddenItems>;
    setTargetBadge(childId: string, badgeId: string | null): Promise<void>;
    setFoodPinned(childId: string, foodId: string, isPinned: boolean): Promise<void>;
}

async function sendChildChanges(session: UserSession, childId: string, changes: ChildChanges): Promise<void> {
    const cachedCurrency = findRecord(session.cache.state, childId)?.child.currency;
    const isCurrencySwitch = changes.currency !== undefined && changes.currency !== cachedCurrency;
    if (isCurrencySwitch) {
        await session.flushQueue();
    }
    const child = await session.api.sendRequest(client =>
        client.PATCH('/children/{id}', {params: {path: {id: childId}}, body: changes}),
    );
    await session.applyWriteResponse(state => applyChild(state, child));
    if (isCurrencySwitch) {
        await session.syncLoop.requestCycle();
    }
}

async function fetchChild({api}: UserSession, childId: string): Promise<Child> {
    const {children} = await api.sendRequest(client => client.GET('/sync'));
    const child = children.find(({id}) => id === childId);
    if (!child) {
        throw new ApiError(404, 'notFound');
    }
    return child;
}

/** Bases the changes on the server's child, and starts again when another write precedes them. */
async function sendRebasedChanges(session: UserSession, childId: string, buildChanges: ChangeBuilder): Promise<void> {
    for (let attemptCount = 1; ; attemptCount += 1) {
        const latest = await fetchChild(session, childId);
        try {
            return await sendChildChanges(session, childId, {
                ...buildChanges(latest),
                expectedRevision: latest.revision,
            });
        } catch (error) {
            if (!hasErrorCode(error, 'revisionConflict') || attemptCount === MAX_UPDATE_ATTEMPTS) {
                throw error;
            }
        }
    }
}

export function createChildService(sessions: SessionManager): ChildService {
    // Quick taps on switches and pins have to reach the server in order, each based on the result of the last.
    const updateMutex = new Mutex();

    async function updateChild(childId: string, changes: ChildChanges): Promise<void> {
        const session = sessions.getSession();
        await updateMutex.runExclusive(() => sendChildChanges(session, childId, changes));
    }

    async function updateLatestChild(childId: string, buildChanges: ChangeBuilder): Promise<void> {
        const session = sessions.getSession();
        await updateMutex.runExclusive(() => sendRebasedChanges(session, childId, buildChanges));
    }

    return {
        updateChild,
        async updateExclusions(childId, base, draft) {
            if (!areExclusionsEqual(base, draft)) {
                await updateLatestChild(childId, latest => rebaseExclusions(base, draft, latest));
            }
        },
        async createChild(newChild) {
            const session = sessions.getSession();
            const child = await session.requestIds.sendWithId(newChild, id =>
                session.api.sendRequest(client => client.POST('/children', {body: {...newChild, id}})),
            );
            await session.applyWriteResponse(state => applyChild(state, child));
            return child;
        },
        async deleteChild(childId) {
            const session = sessions.getSession();
            await session.api.sendRequest(client => client.DELETE('/children/{id}', {params: {path: {id: childId}}}));
            await session.applyWriteResponse(state => removeChild(state, childId));
        },
        async previewExclusions(childId, exclusions) {
            const {api} = sessions.getSession();
            return api.sendRequest(client =>
                client.POST('/children/{id}/exclusions/preview', {params: {path: {id: childId}}, body: exclusions}),
            );
        },
        setTargetBadge: (childId, targetBadgeId) => updateChild(childId, {targetBadgeId}),
        setFoodPinned: (childId, foodId, isPinned) =>
            updateLatestChild(childId, ({pinnedFoodIds}) => {
                const otherIds = pinnedFoodIds.filter(id => id !== foodId);
                return {pinnedFoodIds: isPinned ? [...otherIds, foodId] : otherIds};
            }),
    };
}
