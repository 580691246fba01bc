import {getBadgeLabel} from '../../entities/badgeSections';
import type {Child} from '../../entities/types';
import {getTargetBadge} from '../../entities/visibility';
import {useCatalog} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {Chip} from '../../components/Chip';

/** The badge that the child aims for, if there is one. */
export function TargetChip({child}: {child: Child}) {
    const {openScreen} = useNavigation();
    const catalog = useCatalog();
    const badge = getTargetBadge(child, catalog, useNow());
    if (!badge) {
        return null;
    }
    const label = getBadgeLabel(badge, catalog);

    return (
        <Chip
            role="button"
            label={label}
            accessibilityLabel={`Target: ${label}`}
            imageName="target"
            onPress={() => openScreen('Children/Badge', {badgeId: badge.id, childId: child.id})}
        />
    );
}
