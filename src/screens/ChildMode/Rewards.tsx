import {Screen} from '../../components/Screen';
import {useChild} from '../../hooks/useChild';
import type {ChildProps} from '../../navigation/routeProps';
import {RewardShop} from '../Rewards/RewardShop';
import {BalanceCard} from './BalanceCard';

export function ChildRewards({childId}: ChildProps) {
    const child = useChild(childId);

    return (
        <Screen>
            <RewardShop child={child} header={<BalanceCard child={child} />} />
        </Screen>
    );
}
