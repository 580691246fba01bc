import {useState} from 'react';
import {TextButton} from '../../components/TextButton';
import {pickChanges} from '../../entities/changes';
import {useServices} from '../../hooks/useApp';
import {useChild} from '../../hooks/useChild';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useNavigation} from '../../hooks/useNavigation';
import type {RouteProps} from '../../navigation/routeProps';
import {RewardForm} from './RewardForm';
import {useReward} from './useReward';

export function EditReward({childId, rewardId}: RouteProps['Rewards/Edit']) {
    const {rewards} = useServices();
    const {closeModal} = useNavigation();
    const runIfConfirmed = useConfirmedAction();
    const child = useChild(childId);
    const [reward] = useState(useReward(childId, rewardId));

    function archiveReward() {
        const message = 'It leaves the shop. You can restore it whenever you like.';
        return runIfConfirmed({title: `Archive ${reward.title}?`, message, confirmLabel: 'Archive'}, () =>
            rewards.updateReward(rewardId, {archived: true}).then(closeModal),
        );
    }

    return (
        <RewardForm
            child={child}
            reward={reward}
            onSubmit={values => rewards.updateReward(rewardId, pickChanges(reward, values))}>
            <TextButton label="Archive this reward" isDestructive onPress={archiveReward} />
        </RewardForm>
    );
}
