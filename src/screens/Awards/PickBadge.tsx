import {useMemo, useState} from 'react';
import {AllergenBanner} from '../../components/AllergenBanner';
import {BadgeBrowser} from '../../components/badges/BadgeBrowser';
import {TARGET_TAG} from '../../components/badges/BadgeTile';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import type {TagContent} from '../../components/Tag';
import {listShortcutBadges, SOMETHING_NEW_BADGE_ID} from '../../entities/badgeSections';
import type {Badge} from '../../entities/types';
import {listAwardableBadges} from '../../entities/visibility';
import {formatCount} from '../../entities/wording';
import {useCatalog} from '../../hooks/useApp';
import {useChild, useLedgerSummary} from '../../hooks/useChild';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import type {ChildProps} from '../../navigation/routeProps';

export function PickBadge({childId}: ChildProps) {
    const {pushScreen, closeModal} = useNavigation();
    const child = useChild(childId);
    const catalog = useCatalog();
    const now = useNow();
    const {recentBadgeIds, tryCounts} = useLedgerSummary(childId);
    // "Seal and add another" returns here, and the siblings carry over to the next food of the meal.
    const [meal, setMeal] = useState({sealedCount: 0, siblingIds: [] as string[]});
    const badges = useMemo(() => listAwardableBadges(child, catalog, now), [child, catalog, now]);
    const shortcutBadges = useMemo(
        () => listShortcutBadges(badges, child, recentBadgeIds, catalog),
        [badges, child, recentBadgeIds, catalog],
    );

    function pickBadge(badgeId: string) {
        return pushScreen('Awards/Pack', {
            childId,
            badgeId,
            siblingIds: meal.siblingIds,
            onAddAnother: siblingIds => setMeal({sealedCount: meal.sealedCount + 1, siblingIds}),
        });
    }

    function getTag({id, foodId}: Badge): TagContent | undefined {
        if (id === child.targetBadgeId) {
            return TARGET_TAG;
        }
        if (foodId !== null && child.pinnedFoodIds.includes(foodId)) {
            return {label: 'Pinned', color: 'crate'};
        }
        const isNew = foodId !== null && tryCounts.size > 0 && !tryCounts.has(foodId);
        return isNew ? {label: 'New', color: 'primary'} : undefined;
    }

    const hiddenCount = child.hiddenFoodIds.length;
    const hiddenHint =
        hiddenCount > 0 ? `${formatCount(hiddenCount, 'food is', 'foods are')} hidden for ${child.name}. ` : '';

    return (
        <Screen footer={meal.sealedCount > 0 && <Button label="Done" onPress={closeModal} />}>
            <BadgeBrowser
                key={meal.sealedCount}
                badges={badges}
                shortcutBadges={shortcutBadges}
                getTag={getTag}
                onPick={badge => pickBadge(badge.id)}
                header={<AllergenBanner child={child} />}
                emptyState={
                    <EmptyState
                        picture="magnifier"
                        title="No badge for that"
                        message={`${hiddenHint}For a food we don't list, award “Something new” and add a note.`}>
                        <Button label="Award “Something new”" onPress={() => pickBadge(SOMETHING_NEW_BADGE_ID)} />
                    </EmptyState>
                }
            />
        </Screen>
    );
}
