import {Button} from '../../components/Button';
import {formatNumber} from '../../entities/currency';
import type {Child, Reward} from '../../entities/types';
import {useAppState, useServices} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';

export function RedeemButton({reward, child}: {reward: Reward; child: Child}) {
    const {dialogs} = useServices().device;
    const {openScreen} = useNavigation();
    const isOnline = useAppState(state => state.isOnline);
    const missingAmount = reward.cost - child.balance;

    function requestRedemption() {
        return isOnline
            ? openScreen('Rewards/Redeem', {childId: child.id, rewardId: reward.id})
            : dialogs.showMessage({title: "You're offline", message: 'Redeeming a reward needs a connection.'});
    }

    if (missingAmount > 0) {
        return (
            <Button label={`${formatNumber(missingAmount)} more`} isCompact isDisabled onPress={requestRedemption} />
        );
    }
    return (
        <Button label="Redeem" accessibilityLabel={`Redeem ${reward.title}`} isCompact onPress={requestRedemption} />
    );
}
