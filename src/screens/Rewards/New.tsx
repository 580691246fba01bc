import {useServices} from '../../hooks/useApp';
import {useChild} from '../../hooks/useChild';
import type {ChildProps} from '../../navigation/routeProps';
import {RewardForm} from './RewardForm';

export function NewReward({childId}: ChildProps) {
    const {rewards} = useServices();
    const child = useChild(childId);

    return <RewardForm child={child} onSubmit={values => rewards.createReward({childId, ...values})} />;
}
