import {View} from 'react-native';
import {BadgeMedal} from '../../components/badges/BadgeMedal';
import {TargetChip} from '../../components/badges/TargetChip';
import type {Child} from '../../entities/types';
import {isBadgeExcluded} from '../../entities/visibility';
import {useCatalog} from '../../hooks/useApp';
import {useLedgerSummary} from '../../hooks/useChild';
import {layout} from '../../styles/layout';

const BADGE_COUNT = 3;

/** The latest badges that the child has opened, and their target. */
export function RecentBadges({child}: {child: Child}) {
    const catalog = useCatalog();
    const {earnedBadges} = useLedgerSummary(child.id);
    const badges = [...earnedBadges.keys()]
        .flatMap(badgeId => catalog.badgesById.get(badgeId) ?? [])
        .filter(badge => !isBadgeExcluded(badge, child, catalog))
        .slice(0, BADGE_COUNT);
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
