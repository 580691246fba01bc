import {View} from 'react-native';
import {Amount} from '../../components/Amount';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {ScrollScreen} from '../../components/Screen';
import {getCalendarDate} from '../../entities/calendarDate';
import {formatAmount} from '../../entities/currency';
import {formatDay} from '../../entities/dates';
import {canRefundRedemption, getLedgerRefusal} from '../../entities/permissions';
import {useServices} from '../../hooks/useApp';
import {useChild, useHistory} from '../../hooks/useChild';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useToday} from '../../hooks/useNow';
import type {RouteProps} from '../../navigation/routeProps';
import {describeErrorCode} from '../../services/describeError';
import {layout} from '../../styles/layout';
import {ItemUnavailable} from '../Errors/ItemUnavailable';

export function ShowRedemption({childId, redemptionId}: RouteProps['Redemptions/Show']) {
    const {rewards} = useServices();
    const runIfConfirmed = useConfirmedAction();
    const child = useChild(childId);
    const today = useToday();
    const redemption = useHistory(childId).redemptions.find(({id}) => id === redemptionId);
    if (!redemption) {
        return <ItemUnavailable />;
    }
    const cost = formatAmount(redemption.cost, redemption.currency);
    const refusal = getLedgerRefusal(child, redemption);
    const confirmation = {
        title: 'Refund this reward?',
        message: `${child.name} gets ${cost} back.`,
        confirmLabel: 'Refund',
    };

    const refundControl = refusal ? (
        <Notice message={describeErrorCode(refusal)} />
    ) : (
        <Button
            label="Refund"
            variant="secondary"
            onPress={() => runIfConfirmed(confirmation, () => rewards.refundRedemption(redemptionId))}
        />
    );

    return (
        <ScrollScreen footer={canRefundRedemption(child, redemption) && refundControl}>
            <EmptyState
                picture={redemption.imageName}
                title={redemption.title}
                message={`Redeemed by ${child.name} · ${formatDay(getCalendarDate(new Date(redemption.createdAt)), today)}`}>
                {redemption.state === 'refunded' ? (
                    <Notice tone="success" message={`Refunded ${cost}`} />
                ) : (
                    <View style={layout.centered}>
                        <Amount amount={redemption.cost} currency={redemption.currency} sign="−" variant="display" />
                    </View>
                )}
            </EmptyState>
        </ScrollScreen>
    );
}
