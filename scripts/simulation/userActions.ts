import {MAX_BASE_AMOUNT, MAX_REWARD_COST} from '../../src/entities/currency';
import {canManageChild} from '../../src/entities/permissions';
import type {Award, Child} from '../../src/entities/types';
import type {Services} from '../../src/services/createServices';
import {selectHistory, selectLedgerSummary, selectRewards} from '../../src/services/store/selectors';
import {PIN} from './Family';
import type {Random} from './Random';

/** Members act on the same few awards, so that their operations conflict. */
const CONTESTED_AWARD_COUNT = 6;

/** A write that the app reported as successful. `id` is that of the award or the redemption. */
export interface Confirmation {
    type: 'award' | 'opening' | 'void' | 'note' | 'redemption';
    childId: string;
    id: string;
    note?: string;
}

export interface ActionContext {
    services: Services;
    child: Child;
    random: Random;
    /** The notes that a user has seen and chosen to replace or give up. */
    supersededNotes: Set<string | null | undefined>;
}

type UserAction = (context: ActionContext) => Promise<Omit<Confirmation, 'childId'> | null>;

function drawRecentAward({services, child, random}: ActionContext): Award | undefined {
    return random.drawItem(selectHistory(services.store.getState(), child.id).awards.slice(0, CONTESTED_AWARD_COUNT));
}

function drawUniqueNote(random: Random): string {
    return `Crème 🥕 ${random.drawFraction()} ${random.drawFraction()}`;
}

const createAward: UserAction = async ({services, child, random}) => {
    const food = random.drawItem(services.store.getState().catalog.foods);
    const note = random.drawBoolean(0.3) ? drawUniqueNote(random) : undefined;
    const baseAmount = random.drawInteger(1, MAX_BASE_AMOUNT[child.currency]);
    if (!food) {
        return null;
    }
    const {id} = await services.awards.createAward({childId: child.id, badgeId: food.id, baseAmount, note});
    return {type: 'award', id, note};
};

const openAward: UserAction = async ({services, child, random}) => {
    const {sealedAwards} = selectLedgerSummary(services.store.getState(), child.id);
    const award = random.drawItem(sealedAwards.slice(-CONTESTED_AWARD_COUNT));
    if (!award) {
        return null;
    }
    await services.awards.openAward(award);
    return {type: 'opening', id: award.id};
};

const editNote: UserAction = async context => {
    const award = drawRecentAward(context);
    const note = drawUniqueNote(context.random);
    if (!award) {
        return null;
    }
    context.supersededNotes.add(award.note);
    await context.services.awards.editAward(award, {note, rating: context.random.drawItem(['liked', 'disliked'])});
    return {type: 'note', id: award.id, note};
};

const voidAward: UserAction = async context => {
    const award = drawRecentAward(context);
    if (!award || award.state === 'voided') {
        return null;
    }
    await context.services.awards.voidAward(award);
    return {type: 'void', id: award.id};
};

/** Spends the whole balance, so that voids queued on other devices are refused. */
const redeemReward: UserAction = async ({services, child}) => {
    const [reward] = selectRewards(services.store.getState(), child.id);
    const cost = Math.min(child.balance, MAX_REWARD_COST);
    if (!reward || cost === 0 || !canManageChild(child)) {
        return null;
    }
    await services.rewards.updateReward(reward.id, {cost});
    const {id} = await services.rewards.redeemReward({...reward, cost}, PIN);
    return {type: 'redemption', id};
};

const resolveFailure: UserAction = async ({services, random, supersededNotes}) => {
    const failure = random.drawItem(services.store.getState().failedOperations);
    if (failure?.error.errorCode === 'noteConflict') {
        const keptNote = random.drawBoolean(0.5) ? 'mine' : 'theirs';
        supersededNotes.add(keptNote === 'mine' ? failure.error.details.currentNote : failure.note);
        await services.awards.resolveNoteConflict(failure.id, keptNote);
    } else if (failure) {
        await services.awards.retryOperation(failure.id);
    }
    return null;
};

const ACTION_WEIGHTS: [UserAction, number][] = [
    [createAward, 32],
    [openAward, 32],
    [editNote, 22],
    [voidAward, 6],
    [resolveFailure, 6],
    [redeemReward, 2],
];

/** Holds each action as many times as its weight. */
export const USER_ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) => Array<UserAction>(weight).fill(action));
