import {v4 as createUuid} from 'uuid';

import type {Redemption, Reward, Schemas} from '../entities/types';
import {isRefusal} from './errors';
import {runPinAttempt, storeAcceptedPin} from './pin/pinAttempts';
import type {SessionManager} from './session/SessionManager';
import type {UserSession} from './session/UserSession';
import {applyReward, findRecord} from './sync/serverState';

/** For this long, redeeming a reward again after a failure counts as a retry even though history shows the charge. */
const RETRY_WINDOW_MS = 10 * 60 * 1000;

export type NewReward = Pick<Reward, 'childId' | 'title' | 'cost' | 'imageName'>;

export interface RewardService {
    createReward(newReward: NewReward): Promise<Reward>;
    /** Also archives and restores, with `archived`. */
    updateReward(rewardId: string, changes: Schemas['RewardUpdate']): Promise<void>;
    /** Sends the queue, then charges `reward.cost` or rejects with `costChanged`. A retry never charges twice. */
    redeemReward(reward: Reward, pin: string): Promise<Redemption>;
    refundRedemption(redemptionId: string): Promise<void>;
}

function findRedemption({cache}: UserSession, childId: string, redemptionId: string): Redemption | undefined {
    return findRecord(cache.state, childId)?.history.redemptions.find(({id}) => id === redemptionId);
}

/** True when redeeming `reward` again is a retry of `attempt`, and not a second purchase. */
function isRetry(session: UserSession, reward: Reward, attempt: {id: string; attemptedAt: number}): boolean {
    const redemption = findRedemption(session, reward.childId, attempt.id);
    return !redemption || (redemption.state === 'redeemed' && Date.now() - attempt.attemptedAt < RETRY_WINDOW_MS);
}

/** Stores the id before it is sent, so that it is reused after a lost response, a double tap or a restart. */
async function reserveRedemptionId(session: UserSession, reward: Reward): Promise<string> {
    const {redemptionAttempts} = session.sessionStorage.record;
    const attempt = redemptionAttempts[reward.id];
    const id = attempt && isRetry(session, reward, attempt) ? attempt.id : createUuid();
    await session.sessionStorage.updateRecord({
        redemptionAttempts: {...redemptionAttempts, [reward.id]: {id, attemptedAt: Date.now()}},
    });
    return id;
}

function releaseRedemptionId({sessionStorage}: UserSession, reward: Reward): Promise<void> {
    const redemptionAttempts = {...sessionStorage.record.redemptionAttempts};
    delete redemptionAttempts[reward.id];
    return sessionStorage.updateRecord({redemptionAttempts});
}

async function sendRedemption(session: UserSession, reward: Reward, pin: string): Promise<Redemption> {
    const body = {id: await reserveRedemptionId(session, reward), rewardId: reward.id, expectedCost: reward.cost, pin};
    try {
        const redemption = await session.api.sendRequest(client => client.POST('/redemptions', {body}));
        await session.syncLoop.requestCycle();
        return redemption;
    } catch (error) {
        // The pull shows the cost or balance behind a refusal, and whether a request without a response succeeded.
        const pull = session.syncLoop.requestCycle();
        if (isRefusal(error)) {
            await releaseRedemptionId(session, reward);
            throw error;
        }
        await pull;
        const redemption = findRedemption(session, reward.childId, body.id);
        if (!redemption) {
            throw error;
        }
        return redemption;
    }
}

async function redeemReward(session: UserSession, reward: Reward, pin: string): Promise<Redemption> {
    const isFirstAttempt = !(reward.id in session.sessionStorage.record.redemptionAttempts);
    session.api.assertConnected();
    await session.flushQueue();
    const redemption = await runPinAttempt(session.sessionStorage, () => sendRedemption(session, reward, pin));
    // The server answers a repeated id from its records, which proves nothing about `pin`.
    if (isFirstAttempt) {
        await storeAcceptedPin(session.sessionStorage, pin);
    }
    await releaseRedemptionId(session, reward);
    return redemption;
}

export function createRewardService(sessions: SessionManager): RewardService {
    const activeRedemptions = new Map<string, Promise<Redemption>>();
    return {
        async createReward(newReward) {
            const session = sessions.getSession();
            const reward = await session.requestIds.sendWithId(newReward, id =>
                session.api.sendRequest(client => client.POST('/rewards', {body: {...newReward, id}})),
            );
            await session.applyWriteResponse(state => applyReward(state, reward));
            return reward;
        },
        async updateReward(id, changes) {
            const session = sessions.getSession();
            const reward = await session.api.sendRequest(client =>
                client.PATCH('/rewards/{id}', {params: {path: {id}}, body: changes}),
            );
            await session.applyWriteResponse(state => applyReward(state, reward));
        },
        async redeemReward(reward, pin) {
            const redemption =
                activeRedemptions.get(reward.id) ??
                redeemReward(sessions.getSession(), reward, pin).finally(() => activeRedemptions.delete(reward.id));
            activeRedemptions.set(reward.id, redemption);
            return redemption;
        },
        async refundRedemption(id) {
            const session = sessions.getSession();
            await session.flushQueue();
            await session.api.sendRequest(client =>
                client.PATCH('/redemptions/{id}', {params: {path: {id}}, body: {state: 'refunded'}}),
            );
            await session.syncLoop.requestCycle();
        },
    };
}
