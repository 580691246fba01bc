import {useMemo, useState} from 'react';
import {AllergenBanner} from '../../components/AllergenBanner';
import {BadgeBrowser} from '../../components/badges/BadgeBrowser';
import {TARGET_TAG} from '../../components/badges/BadgeTile';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import type {TagContent} from '../../components/Tag';
import {listShortcutBadges, SOMETHING_NEW_BADGE_ID} from '../../entities/badgeSections';
import {createFoodSearch} from '../../entities/search';
import type {Badge} from '../../entities/types';
import {listAwardableBadges} from '../../entities/visibility';
import {useCatalog, useRouter} from '../../hooks/useApp';
import {useChild, useLedgerSummary} from '../../hooks/useChild';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {useCloseButton, useScreen} from '../../hooks/useScreen';
import type {ChildProps} from '../../navigation/routeProps';
import {NoBadgeFound} from './NoBadgeFound';

export function PickBadge({childId}: ChildProps) {
    const {pushScreen, closeModal} = useNavigation();
    const router = useRouter();
    const child = useChild(childId);
    const catalog = useCatalog();
    const now = useNow();
    const {recentBadgeIds, exposureCounts} = useLedgerSummary(childId);
    // "Seal and add another" returns here, and the siblings carry over to the next food of the meal.
    const [meal, setMeal] = useState({sealedCount: 0, siblingIds: [] as string[]});
    const [query, setQuery] = useState('');
    const badges = useMemo(() => listAwardableBadges(child, catalog, now), [child, catalog, now]);
    const shortcutBadges = useMemo(
        () => listShortcutBadges(badges, child, recentBadgeIds, catalog),
        [badges, child, recentBadgeIds, catalog],
    );
    const searchFoods = useMemo(() => createFoodSearch(catalog.foods), [catalog]);
    const bestMatch = query.trim() === '' ? undefined : searchFoods(query)[0];
    const hiddenFood = bestMatch && child.hiddenFoodIds.includes(bestMatch.id) ? bestMatch : undefined;
    useCloseButton(useScreen().isModalRoot && meal.sealedCount > 0);

    function continueMeal(siblingIds: string[]) {
        setMeal({sealedCount: meal.sealedCount + 1, siblingIds});
        setQuery('');
    }

    function pickBadge(badgeId: string, initialNote?: string) {
        // The previous food's "Undo" would read as this one's.
        router.setToast(null);
        return pushScreen('Awards/Pack', {
            childId,
            badgeId,
            initialNote,
            siblingIds: meal.siblingIds,
            onAddAnother: continueMeal,
        });
    }

    function getTag({id, foodId}: Badge): TagContent | undefined {
        if (id === child.targetBadgeId) {
            return TARGET_TAG;
        }
        if (foodId !== null && child.pinnedFoodIds.includes(foodId)) {
            return {imageName: 'pin'};
        }
        // Most foods are untried, so outside a search the tag would cover the grid.
        const isNew = bestMatch && foodId !== null && !exposureCounts.has(foodId);
        return isNew ? {label: 'New', color: 'primary'} : undefined;
    }

    return (
        <Screen footer={meal.sealedCount > 0 && <Button label="Done" onPress={closeModal} />}>
            <BadgeBrowser
                key={meal.sealedCount}
                badges={badges}
                query={query}
                onQueryChange={setQuery}
                shortcutBadges={shortcutBadges}
                getTag={getTag}
                onPick={badge => pickBadge(badge.id)}
                header={<AllergenBanner child={child} />}
                searchNotice={
                    <Notice tone="warning" message={hiddenFood && `Left out for ${child.name}: ${hiddenFood.name}`} />
                }
                emptyState={
                    <NoBadgeFound
                        child={child}
                        isFoodHidden={hiddenFood !== undefined}
                        onSomethingNew={() => pickBadge(SOMETHING_NEW_BADGE_ID, query.trim())}
                    />
                }
            />
        </Screen>
    );
}
