import {getLedgerRefusal} from '../../../../src/entities/permissions';
import type {Child, Redemption, Reward} from '../../../../src/entities/types';
import {ApiError} from '../../../../src/services/errors';
import {buildRedemption, buildReward} from '../builders';
import {getRow, type FakeDatabase} from '../FakeDatabase';
import {defineRoute} from '../route';
import {verifyPin} from './accounts';

export function insertReward(database: FakeDatabase, fields: Partial<Reward>): Reward {
    const reward = buildReward(fields);
    database.rewards.push(reward);
    return reward;
}

/** Stores a redemption of `reward`, and deducts its cost unless `fields` says that it is refunded. */
export function insertRedemption(database: FakeDatabase, reward: Reward, fields: Partial<Redemption>): Redemption {
    const child = getRow(database.children, reward.childId);
    const redemption = buildRedemption({
        rewardId: reward.id,
        childId: child.id,
        title: reward.title,
        imageName: reward.imageName,
        cost: reward.cost,
        currency: child.currency,
        currencyEpoch: child.currencyEpoch,
        ...fields,
        revision: database.incrementRevision(child.id),
    });
    database.redemptions.push(redemption);
    child.balance -= redemption.state === 'redeemed' ? redemption.cost : 0;
    return redemption;
}

function validateRedemption(child: Child, reward: Reward, expectedCost: number): void {
    if (reward.archived) {
        throw new ApiError(409, 'rewardArchived');
    }
    if (reward.cost !== expectedCost) {
        throw new ApiError(409, 'costChanged', {currentCost: reward.cost});
    }
    if (child.balance < reward.cost) {
        throw new ApiError(409, 'insufficientBalance');
    }
}

export const rewardRoutes = [
    defineRoute('post', '/rewards', ({database, user, body}) => {
        database.readManagedChild(body.childId, user);
        return database.rewards.find(({id}) => id === body.id) ?? insertReward(database, body);
    }),
    defineRoute('patch', '/rewards/{id}', ({database, user, id, body}) => {
        const reward = getRow(database.rewards, id);
        database.readManagedChild(reward.childId, user);
        return Object.assign(reward, body);
    }),
    defineRoute('post', '/redemptions', ({database, account, user, body}) => {
        const reward = getRow(database.rewards, body.rewardId);
        const child = database.readManagedChild(reward.childId, user);
        const storedRedemption = database.redemptions.find(({id}) => id === body.id);
        if (storedRedemption) {
            return storedRedemption;
        }
        verifyPin(account, body.pin);
        validateRedemption(child, reward, body.expectedCost);
        return insertRedemption(database, reward, {id: body.id});
    }),
    defineRoute('patch', '/redemptions/{id}', ({database, user, id}) => {
        const redemption = getRow(database.redemptions, id);
        const refusal = getLedgerRefusal(database.readManagedChild(redemption.childId, user), redemption);
        if (refusal) {
            throw new ApiError(409, refusal);
        }
        if (redemption.state === 'redeemed') {
            redemption.state = 'refunded';
            redemption.revision = database.incrementRevision(redemption.childId);
            getRow(database.children, redemption.childId).balance += redemption.cost;
        }
        return redemption;
    }),
];
