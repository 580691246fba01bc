import {useState} from 'react';
import {NewPinPrompt} from '../../components/pin/NewPinPrompt';
import {PinPrompt} from '../../components/pin/PinPrompt';
import {formatAmount} from '../../entities/currency';
import type {Redemption} from '../../entities/types';
import {useServices, useUser} from '../../hooks/useApp';
import {useChild} from '../../hooks/useChild';
import {useFeedback} from '../../hooks/useFeedback';
import {useCloseButton, useScreenTitle} from '../../hooks/useScreen';
import type {RouteProps} from '../../navigation/routeProps';
import {hasErrorCode} from '../../services/errors';
import {Celebration} from './Celebration';
import {RedemptionQuote} from './RedemptionQuote';
import {useReward} from './useReward';

export function RedeemReward({childId, rewardId}: RouteProps['Rewards/Redeem']) {
    const services = useServices();
    const playFeedback = useFeedback();
    const {hasPin} = useUser();
    const [hadPin] = useState(hasPin);
    const child = useChild(childId);
    const reward = useReward(childId, rewardId);
    // A change of cost replaces this only after a refusal that says so, never silently between two digits.
    const [quotedCost, setQuotedCost] = useState(reward.cost);
    const [redemption, setRedemption] = useState<Redemption | null>(null);
    useCloseButton(redemption !== null);
    useScreenTitle(redemption ? 'Well earned' : undefined);

    async function redeemReward(pin: string) {
        if (!hasPin) {
            await services.pin.createPin(pin);
        }
        try {
            setRedemption(await services.rewards.redeemReward({...reward, cost: quotedCost}, pin));
        } catch (error) {
            if (hasErrorCode(error, 'costChanged')) {
                setQuotedCost(error.details.currentCost ?? reward.cost);
            }
            throw error;
        }
        playFeedback('success', 'celebrate');
    }

    if (redemption) {
        return <Celebration redemption={redemption} child={child} />;
    }
    if (!hadPin) {
        return (
            <NewPinPrompt
                title={`Choose a PIN to spend ${formatAmount(quotedCost, child.currency)}`}
                onSubmit={redeemReward}
            />
        );
    }
    return (
        <PinPrompt onSubmit={redeemReward}>
            <RedemptionQuote reward={reward} child={child} cost={quotedCost} />
        </PinPrompt>
    );
}
