import type {Award, Child, Redemption, Schemas} from '../../entities/types';
import type {ApiClient} from '../ApiClient';
import {hasErrorCode} from '../errors';
import type {OperationQueue} from './OperationQueue';
import {isEntryCached} from './queueEntry';
import type {ServerCache} from './ServerCache';
import {
    applyHistoryChanges,
    applySnapshot,
    findRecord,
    getCachedRevision,
    removeChild,
    type HistoryChanges,
} from './serverState';

interface PullContext {
    api: ApiClient;
    cache: ServerCache;
    queue: OperationQueue;
}

function fetchHistoryPage(api: ApiClient, childId: string, afterRevision: number): Promise<Schemas['HistoryPageRead']> {
    return api.sendRequest(client =>
        client.GET('/children/{id}/history', {params: {path: {id: childId}, query: {afterRevision}}}),
    );
}

async function fetchHistoryChanges({api, cache}: PullContext, child: Child): Promise<HistoryChanges> {
    const cachedRevision = getCachedRevision(findRecord(cache.state, child.id));
    // The server's revision is behind the cached one only after its database was restored from a backup.
    const afterRevision = child.revision < cachedRevision ? 0 : cachedRevision;
    const awards: Award[] = [];
    const redemptions: Redemption[] = [];
    let page: Schemas['HistoryPageRead'] | undefined;
    do {
        page = await fetchHistoryPage(api, child.id, page?.revision ?? afterRevision);
        awards.push(...page.awards);
        redemptions.push(...page.redemptions);
    } while (page.hasMore);
    if (!page.child) {
        throw new Error(`the last history page, at revision ${page.revision}, has no child`);
    }
    return {afterRevision, child: page.child, awards, redemptions};
}

/**
 * True when showing the snapshot of `child` ahead of its rows would be wrong: its reward costs are in a new currency,
 * or it is not cached and its balance may already count a queued operation.
 */
function needsHistoryFirst({cache, queue}: PullContext, child: Child): boolean {
    const record = findRecord(cache.state, child.id);
    return record
        ? record.child.currencyEpoch !== child.currencyEpoch
        : queue.entries.some(entry => entry.operation.childId === child.id);
}

/** Resolves to the catalogue's current ETag and the children whose history has not been fetched with the snapshot. */
async function pullSnapshot(context: PullContext): Promise<{catalogEtag: string; children: Child[]}> {
    const {api, cache} = context;
    const initialWriteCount = cache.writeCount;
    const snapshot = await api.sendRequest(client => client.GET('/sync'));
    const histories: HistoryChanges[] = [];
    for (const child of snapshot.children.filter(candidate => needsHistoryFirst(context, candidate))) {
        histories.push(await fetchHistoryChanges(context, child));
    }
    if (cache.writeCount !== initialWriteCount) {
        return pullSnapshot(context);
    }
    await cache.updateState(state => histories.reduce(applyHistoryChanges, applySnapshot(state, snapshot)));
    const children = snapshot.children.filter(({id}) => !histories.some(({child}) => child.id === id));
    return {catalogEtag: snapshot.catalogEtag, children};
}

async function pullHistory(context: PullContext, child: Child): Promise<void> {
    const record = findRecord(context.cache.state, child.id);
    if (record?.history.isLoaded && record.child.revision === child.revision) {
        return;
    }
    try {
        const changes = await fetchHistoryChanges(context, child);
        await context.cache.updateState(state => applyHistoryChanges(state, changes));
    } catch (error) {
        if (!hasErrorCode(error, 'notFound')) {
            throw error;
        }
        await context.cache.updateState(state => removeChild(state, child.id));
    }
}

/**
 * Brings the cache up to date, and removes the queue entries that it makes obsolete. The snapshot precedes the
 * catalogue, so that a new food never arrives ahead of its exclusion.
 */
export async function pullChanges(context: PullContext): Promise<void> {
    const {api, cache, queue} = context;
    const {catalogEtag, children} = await pullSnapshot(context);
    await queue.removeEntries(entry => !findRecord(cache.state, entry.operation.childId));
    if (cache.state.catalog?.etag !== catalogEtag) {
        const content = await api.sendRequest(client => client.GET('/catalog'));
        await cache.updateState(state => ({...state, catalog: {etag: catalogEtag, content}}));
    }
    for (const child of children) {
        await pullHistory(context, child);
    }
    const storedState = await cache.saveState();
    await queue.removeEntries(entry => isEntryCached(entry, storedState));
}
