import {View} from 'react-native';
import {BadgeMedal} from '../../components/badges/BadgeMedal';
import type {Child} from '../../entities/types';
import {isBadgeExcluded} from '../../entities/visibility';
import {useCatalog} from '../../hooks/useApp';
import {useLedgerSummary} from '../../hooks/useChild';
import {useIsNarrowScreen} from '../../hooks/useScreenSize';
import {layout} from '../../styles/layout';
import {TargetChip} from './TargetChip';

/** The latest badges that the child has opened, and their target. */
export function RecentBadges({child}: {child: Child}) {
    const catalog = useCatalog();
    const {earnedBadges} = useLedgerSummary(child.id);
    const badgeCount = useIsNarrowScreen() ? 1 : 3;
    const badges = [...earnedBadges.keys()]
        .flatMap(badgeId => catalog.badgesById.get(badgeId) ?? [])
        .filter(badge => !isBadgeExcluded(badge, child, catalog))
        .slice(0, badgeCount);
    if (badges.length === 0 && child.targetBadgeId === null) {
        return null;
    }

    return (
        <View style={layout.tightRow}>
            {badges.map(badge => (
                <BadgeMedal key={badge.id} badge={badge} size={44} rarity={earnedBadges.get(badge.id)?.bestRarity} />
            ))}
            <View style={layout.fill} />
            <TargetChip child={child} />
        </View>
    );
}
