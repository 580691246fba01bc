import {TextButton} from '../../components/TextButton';
import {formatAmount} from '../../entities/currency';
import {canVoidAward, getLedgerRefusal} from '../../entities/permissions';
import type {Award, Child} from '../../entities/types';
import {useServices, useUser} from '../../hooks/useApp';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useNavigation} from '../../hooks/useNavigation';
import {describeErrorCode} from '../../services/describeError';

export function UndoAwardButton({award, child}: {award: Award; child: Child}) {
    const {awards, device} = useServices();
    const {closeScreen} = useNavigation();
    const runIfConfirmed = useConfirmedAction();
    const user = useUser();

    function voidAward() {
        const amount = formatAmount(award.amount, award.currency);
        const refusal = getLedgerRefusal(child, award);
        if (refusal) {
            const message =
                refusal === 'insufficientBalance'
                    ? `It gave ${amount}, and ${child.name} has ${formatAmount(child.balance, child.currency)} left. Refund a reward first.`
                    : describeErrorCode(refusal);
            return device.dialogs.showMessage({title: "This award can't be undone", message});
        }
        const message =
            award.state === 'sealed'
                ? 'The sealed crate will be taken back.'
                : `This takes ${amount} back from ${child.name}.`;
        return runIfConfirmed({title: 'Undo this award?', message, confirmLabel: 'Undo'}, () =>
            awards.voidAward(award).then(closeScreen),
        );
    }

    return (
        canVoidAward(child, award, user.id) && <TextButton label="Undo this award" isDestructive onPress={voidAward} />
    );
}
