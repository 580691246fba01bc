import type {Reward} from '../../entities/types';
import {useRequiredState} from '../../hooks/useApp';
import {selectRewards} from '../../services/store/selectors';

/** A reward is archived, never deleted, so it exists for as long as its child does. */
export function useReward(childId: string, rewardId: string): Reward {
    return useRequiredState(
        state => selectRewards(state, childId).find(({id}) => id === rewardId),
        `reward with id ${rewardId}`,
    );
}
