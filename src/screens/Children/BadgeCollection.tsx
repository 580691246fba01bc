import {useMemo} from 'react';
import {View} from 'react-native';
import {BadgeGrid} from '../../components/badges/BadgeGrid';
import {BadgeTile, TARGET_TAG} from '../../components/badges/BadgeTile';
import {CountedProgress} from '../../components/CountedProgress';
import type {TagContent} from '../../components/Tag';
import {groupBadges} from '../../entities/badgeSections';
import {RARITY_LABELS} from '../../entities/rarity';
import type {Badge} from '../../entities/types';
import {listGridBadges} from '../../entities/visibility';
import {formatCount} from '../../entities/wording';
import {useCatalog} from '../../hooks/useApp';
import {useLedgerSummary} from '../../hooks/useChild';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import {layout} from '../../styles/layout';
import type {ChildListProps} from '../../components/ChildListProps';

/** More gray badges than this would bury the next section's earned ones. */
const UNEARNED_PREVIEW_COUNT = 4;

/** Earned badges lead each section in color, then the target; the rest are gray. */
export function BadgeCollection({child, header}: ChildListProps) {
    const {openScreen} = useNavigation();
    const catalog = useCatalog();
    const summary = useLedgerSummary(child.id);
    const now = useNow();

    const sections = useMemo(() => {
        const badges = listGridBadges(child, catalog, summary, now);
        const earnedBadges = badges.filter(badge => summary.earnedBadges.has(badge.id));
        const leadingBadges = new Set([...earnedBadges, ...badges.filter(badge => badge.id === child.targetBadgeId)]);
        return groupBadges([...new Set([...leadingBadges, ...badges])], catalog).map(section => ({
            ...section,
            previewCount: section.badges.filter(badge => leadingBadges.has(badge)).length + UNEARNED_PREVIEW_COUNT,
        }));
    }, [child, catalog, summary, now]);

    function renderTile(badge: Badge) {
        const earned = summary.earnedBadges.get(badge.id);
        const countTag: TagContent | undefined =
            earned && earned.count > 1 ? {label: String(earned.count), color: 'crate'} : undefined;
        return (
            <BadgeTile
                badge={badge}
                isEarned={earned !== undefined}
                rarity={earned?.bestRarity}
                tag={badge.id === child.targetBadgeId ? TARGET_TAG : countTag}
                status={
                    earned
                        ? `earned ${formatCount(earned.count, 'time')}, ${RARITY_LABELS[earned.bestRarity]}`
                        : 'not earned yet'
                }
                onPress={() => openScreen('Children/Badge', {badgeId: badge.id, childId: child.id})}
            />
        );
    }

    return (
        <BadgeGrid
            header={<View style={layout.listHeader}>{header}</View>}
            sections={sections}
            renderTile={renderTile}
            renderTitleAccessory={({title, badges}) => (
                <CountedProgress
                    label={title}
                    value={badges.filter(badge => summary.earnedBadges.has(badge.id)).length}
                    maximum={badges.length}
                />
            )}
        />
    );
}
