import QrCode from 'lucide-react-native/icons/qr-code';
import {Button} from '../../components/Button';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/Screen';
import {getBadgeFood, isCustomBadge} from '../../entities/catalog';
import {useCatalog, useServices, useUser} from '../../hooks/useApp';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useNavigation} from '../../hooks/useNavigation';
import type {RouteProps} from '../../navigation/routeProps';
import {ItemUnavailable} from '../Errors/ItemUnavailable';
import {BadgeFacts} from './BadgeFacts';

export function ShowBadge({badgeId}: RouteProps['Badges/Show']) {
    const {badges} = useServices();
    const {openScreen, closeScreen} = useNavigation();
    const runIfConfirmed = useConfirmedAction();
    const {familyId} = useUser();
    const catalog = useCatalog();
    const badge = catalog.badgesById.get(badgeId);
    if (!badge) {
        return <ItemUnavailable />;
    }
    const isShared = isCustomBadge(badge) && badge.shareCode !== null;
    const isSharedByUser = isShared && badge.creatorFamilyId === familyId;

    function stopSharing() {
        const message = 'Its code stops working for good. Families who already added it keep it.';
        return runIfConfirmed({title: 'Stop sharing this badge?', message, confirmLabel: 'Stop sharing'}, () =>
            badges.stopSharingBadge(badgeId),
        );
    }

    function removeBadge() {
        const message = `You won't be able to award it${isSharedByUser ? ', and its code stops working' : ''}. Awards already made stay.`;
        return runIfConfirmed({title: 'Remove this badge?', message, confirmLabel: 'Remove'}, () =>
            badges.removeBadge(badgeId).then(closeScreen),
        );
    }

    return (
        <ScrollScreen
            footer={
                isShared && (
                    <Button label="Show its code" icon={QrCode} onPress={() => openScreen('Badges/Share', {badgeId})} />
                )
            }>
            <BadgeFacts badge={badge} food={getBadgeFood(badge, catalog)} />
            {isCustomBadge(badge) && (
                <ListGroup>
                    {isSharedByUser && <ListRow title="Stop sharing" isDestructive onPress={stopSharing} />}
                    <ListRow title="Remove from catalogue" isDestructive onPress={removeBadge} />
                </ListGroup>
            )}
        </ScrollScreen>
    );
}
