import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {formatNumber} from '../../entities/currency';
import {canManageChild} from '../../entities/permissions';
import type {Child, Reward} from '../../entities/types';
import {useAppState, useServices} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';

export function RedeemButton({reward, child}: {reward: Reward; child: Child}) {
    const {dialogs} = useServices().device;
    const {openScreen} = useNavigation();
    const isOnline = useAppState(state => state.isOnline);
    const missingAmount = reward.cost - child.balance;
    const missingLabel = `${formatNumber(missingAmount)} more`;

    function requestRedemption() {
        return isOnline
            ? openScreen('Rewards/Redeem', {childId: child.id, rewardId: reward.id})
            : dialogs.showMessage({title: "You're offline", message: 'Redeeming a reward needs a connection.'});
    }

    if (!canManageChild(child)) {
        return (
            <Text variant="label" tone="secondary" isCentered>
                {missingAmount > 0 ? missingLabel : 'Ask a parent'}
            </Text>
        );
    }
    if (missingAmount > 0) {
        return <Button label={missingLabel} isCompact isDisabled onPress={requestRedemption} />;
    }
    return (
        <Button label="Redeem" accessibilityLabel={`Redeem ${reward.title}`} isCompact onPress={requestRedemption} />
    );
}
