import {findFoodBadge} from '../../entities/badgeSections';
import type {Child} from '../../entities/types';
import {isBadgeAwardable} from '../../entities/visibility';
import {useCatalog} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';

/** Returns a function that opens step 3 of an award for the food, or undefined when the child may not have it. */
export function useAwardShortcut(child: Child, foodId: string): (() => Promise<void>) | undefined {
    const {openScreen} = useNavigation();
    const catalog = useCatalog();
    const now = useNow();
    const badges = catalog.badges.filter(
        badge => badge.foodId === foodId && isBadgeAwardable(badge, child, catalog, now),
    );
    const badge = findFoodBadge(badges, foodId);

    return badge && (() => openScreen('Awards/Pack', {childId: child.id, badgeId: badge.id}));
}
