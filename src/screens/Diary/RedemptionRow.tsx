import {Amount} from '../../components/Amount';
import {PictureSquare} from '../../components/PictureSquare';
import type {Redemption} from '../../entities/types';
import {useNavigation} from '../../hooks/useNavigation';
import {EntryCard} from './EntryCard';

export function RedemptionRow({redemption}: {redemption: Redemption}) {
    const {id, childId, title, imageName, cost, currency, state} = redemption;
    const {openScreen} = useNavigation();

    return (
        <EntryCard
            picture={<PictureSquare imageName={imageName} size={48} />}
            title={title}
            caption={state === 'refunded' ? 'Refunded' : 'Redeemed'}
            trailing={state === 'redeemed' && <Amount amount={cost} currency={currency} sign="−" />}
            onPress={() => openScreen('Redemptions/Show', {childId, redemptionId: id})}
        />
    );
}
