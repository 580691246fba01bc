import QrCode from 'lucide-react-native/icons/qr-code';
import {Button} from '../../components/Button';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/Screen';
import {getBadgeFood, isCustomBadge} from '../../entities/catalog';
import type {Badge} from '../../entities/types';
import {useCatalog, useServices, useUser} from '../../hooks/useApp';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useNavigation} from '../../hooks/useNavigation';
import {BadgeFacts} from './BadgeFacts';

export function CatalogBadgeDetail({badge}: {badge: Badge}) {
    const {badges} = useServices();
    const {openScreen, closeScreen} = useNavigation();
    const runIfConfirmed = useConfirmedAction();
    const {familyId} = useUser();
    const food = getBadgeFood(badge, useCatalog());
    const isShared = isCustomBadge(badge) && badge.shareCode !== null;
    const isSharedByUser = isShared && badge.creatorFamilyId === familyId;

    function stopSharing() {
        const message = 'Its code stops working for good. Families who already added it keep it.';
        return runIfConfirmed({title: 'Stop sharing this badge?', message, confirmLabel: 'Stop sharing'}, () =>
            badges.stopSharingBadge(badge.id),
        );
    }

    function removeBadge() {
        const message = `You won't be able to award it${isSharedByUser ? ', and its code stops working' : ''}. Awards already made stay.`;
        return runIfConfirmed({title: 'Remove this badge?', message, confirmLabel: 'Remove'}, () =>
            badges.removeBadge(badge.id).then(closeScreen),
        );
    }

    return (
        <ScrollScreen
            footer={
                isShared && (
                    <Button
                        label="Show its code"
                        icon={QrCode}
                        onPress={() => openScreen('Badges/Share', {badgeId: badge.id})}
                    />
                )
            }>
            <BadgeFacts badge={badge} food={food} />
            {isCustomBadge(badge) && (
                <ListGroup>
                    {isSharedByUser && <ListRow title="Stop sharing" isDestructive onPress={stopSharing} />}
                    <ListRow title="Remove from catalogue" isDestructive onPress={removeBadge} />
                </ListGroup>
            )}
        </ScrollScreen>
    );
}
