import type {Operation} from '../../entities/operations';
import type {Award} from '../../entities/types';
import type {ApiClient} from '../ApiClient';
import {isRefusal} from '../errors';
import type {OperationQueue} from './OperationQueue';

const STATE_CHANGES = {open: {state: 'opened'}, void: {state: 'voided'}} as const;

function sendOperation(api: ApiClient, operation: Operation): Promise<Award> {
    const {awardId, childId} = operation;
    if (operation.type === 'create') {
        return api.sendRequest(client => client.POST('/awards', {body: {id: awardId, childId, ...operation.fields}}));
    }
    const body = operation.type === 'edit' ? operation.fields : STATE_CHANGES[operation.type];
    return api.sendRequest(client => client.PATCH('/awards/{id}', {params: {path: {id: awardId}}, body}));
}

/** Sends the pending operations in order. Continues after a refusal, and rejects at any other failure. */
export async function sendOperations(
    api: ApiClient,
    queue: OperationQueue,
    alertMembers: (award: Award) => Promise<void>,
): Promise<void> {
    for (let entry = queue.findNextPending(); entry; entry = queue.findNextPending()) {
        try {
            const award = await sendOperation(api, entry.operation);
            if (entry.operation.type === 'create') {
                await alertMembers(award);
            }
            await queue.confirmEntry(entry, award.revision);
        } catch (error) {
            if (!isRefusal(error)) {
                throw error;
            }
            await queue.failEntry(entry, error);
        }
    }
}
