import {useRef} from 'react';
import {SOMETHING_NEW_BADGE_ID} from '../../entities/badgeSections';
import {convertAmount} from '../../entities/currency';
import type {AwardDetails} from '../../entities/operations';
import type {Award, Child} from '../../entities/types';
import {formatList} from '../../entities/wording';
import {useRouter, useServices} from '../../hooks/useApp';
import {useFeedback} from '../../hooks/useFeedback';

interface CrateOrder {
    child: Child;
    siblings: Child[];
    badgeId: string;
    /** In the currency of `child`. */
    baseAmount: number;
    details: AwardDetails;
}

/** The reaction and the note are about one child, but the note of "Something new" is the only record of the food. */
function getSiblingDetails(badgeId: string, details: AwardDetails): AwardDetails {
    return {...details, rating: null, note: badgeId === SOMETHING_NEW_BADGE_ID ? details.note : null};
}

/** Returns a function that seals one crate for each recipient, and then offers "Undo". */
export function useSealCrates(): (order: CrateOrder) => Promise<void> {
    const {awards} = useServices();
    const router = useRouter();
    const playFeedback = useFeedback();
    // A retry after a failure partway through does not award the earlier recipients again.
    const awardsByChildId = useRef(new Map<string, Award>());

    async function voidAwards() {
        for (const award of awardsByChildId.current.values()) {
            await awards.voidAward(award);
        }
        router.setToast({message: 'Undone'});
    }

    return async ({child, siblings, badgeId, baseAmount, details}) => {
        const recipients = [child, ...siblings];
        for (const recipient of recipients.filter(({id}) => !awardsByChildId.current.has(id))) {
            const award = await awards.createAward({
                childId: recipient.id,
                badgeId,
                baseAmount: convertAmount(baseAmount, child.currency, recipient.currency, 'up'),
                ...(recipient === child ? details : getSiblingDetails(badgeId, details)),
            });
            awardsByChildId.current.set(recipient.id, award);
        }
        playFeedback('success', 'seal');
        router.setToast({
            message: `${siblings.length > 0 ? 'Crates' : 'Crate'} sealed for ${formatList(recipients.map(({name}) => name))}`,
            action: {label: 'Undo', onPress: voidAwards},
        });
    };
}
