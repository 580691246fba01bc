import {BadgeMedal} from '../../components/badges/BadgeMedal';
import {FactCard} from '../../components/badges/FactCard';
import {TargetButton} from '../../components/badges/TargetButton';
import {Intro} from '../../components/Intro';
import {ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {getBadgeFood} from '../../entities/catalog';
import {RARITY_LABELS} from '../../entities/rarity';
import {isBadgeAwardable, isBadgeExcluded} from '../../entities/visibility';
import {formatCount, joinCaption} from '../../entities/wording';
import {useCatalog, useIsChildMode} from '../../hooks/useApp';
import {useChild, useHistory, useLedgerSummary} from '../../hooks/useChild';
import {useNow} from '../../hooks/useNow';
import type {RouteProps} from '../../navigation/routeProps';
import {FoodTimelineLink} from '../Diary/FoodTimelineLink';
import {ItemUnavailable} from '../Errors/ItemUnavailable';

/** A badge as one child knows it: how often they earned it, and the facts that they have found. */
export function ShowChildBadge({badgeId, childId}: RouteProps['Children/Badge']) {
    const child = useChild(childId);
    const catalog = useCatalog();
    const now = useNow();
    const isChildMode = useIsChildMode();
    const earned = useLedgerSummary(childId).earnedBadges.get(badgeId);
    const openedAwards = useHistory(childId).awards.filter(
        award => award.badgeId === badgeId && award.state === 'opened',
    );
    const badge = catalog.badgesById.get(badgeId);
    if (!badge || isBadgeExcluded(badge, child, catalog)) {
        return <ItemUnavailable />;
    }
    const foundFacts = [...new Set(openedAwards.map(award => award.triviaShown))];
    const missingFactCount = badge.trivia.filter(fact => !foundFacts.includes(fact)).length;

    return (
        <ScrollScreen
            footer={isBadgeAwardable(badge, child, catalog, now) && <TargetButton child={child} badgeId={badge.id} />}>
            <Intro
                picture={
                    <BadgeMedal badge={badge} size={168} rarity={earned?.bestRarity} isEarned={earned !== undefined} />
                }
                title={badge.name}
                message={joinCaption([
                    getBadgeFood(badge, catalog)?.name,
                    earned ? `Earned ${formatCount(earned.count, 'time')}` : 'Not earned yet',
                    earned && earned.bestRarity !== 'common' && RARITY_LABELS[earned.bestRarity],
                ])}
            />
            <Section title="Facts found" hint={`${foundFacts.length} of ${foundFacts.length + missingFactCount}`}>
                {foundFacts.map(fact => (
                    <FactCard key={fact} fact={fact} />
                ))}
                {missingFactCount > 0 && (
                    <FactCard
                        isLocked
                        fact={`${formatCount(missingFactCount, 'fact is', 'facts are')} still hiding in crates.`}
                    />
                )}
            </Section>
            {!isChildMode && <FoodTimelineLink childId={childId} foodId={badge.foodId} />}
        </ScrollScreen>
    );
}
