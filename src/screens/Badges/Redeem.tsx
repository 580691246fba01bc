import {useState} from 'react';
import {ActionFooter} from '../../components/ActionFooter';
import {ScrollScreen} from '../../components/Screen';
import {useAction} from '../../hooks/useAction';
import {useRouter, useServices} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';
import type {RouteProps} from '../../navigation/routeProps';
import type {BadgePreview} from '../../services/badgeService';
import {BadgeCodeForm} from './BadgeCodeForm';
import {BadgeFacts} from './BadgeFacts';

type FoundBadge = BadgePreview & {shareCode: string};

export function RedeemBadge({shareCode: linkedCode}: RouteProps['Badges/Redeem']) {
    const {badges} = useServices();
    const router = useRouter();
    const {closeModal} = useNavigation();
    const [found, setFound] = useState<FoundBadge | null>(null);

    async function findBadge(shareCode: string) {
        setFound({...(await badges.previewBadge(shareCode)), shareCode});
    }

    const redeem = useAction(async (shareCode: string) => {
        const badge = await badges.redeemBadge(shareCode);
        router.setToast({message: `${badge.name} is now in your catalogue`});
        await closeModal();
    });

    if (!found) {
        return <BadgeCodeForm linkedCode={linkedCode} onSubmit={findBadge} />;
    }
    return (
        <ScrollScreen
            footer={
                <ActionFooter
                    label="Add to our catalogue"
                    action={redeem}
                    onPress={() => redeem.runAction(found.shareCode)}
                />
            }>
            <BadgeFacts badge={found.badge} food={found.food} />
        </ScrollScreen>
    );
}
