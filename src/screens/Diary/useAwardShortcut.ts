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
    // A food that a family added has no main badge, only custom ones.
    const badge = badges.find(({id}) => id === foodId) ?? badges[0];

    return badge && (() => openScreen('Awards/Pack', {childId: child.id, badgeId: badge.id}));
}
