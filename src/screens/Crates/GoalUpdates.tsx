import {formatNumber} from '../../entities/currency';
import type {QuestProgress} from '../../entities/questProgress';
import {listShopRewards} from '../../entities/rewards';
import type {Award} from '../../entities/types';
import {useAppState} from '../../hooks/useApp';
import {useChild, useLedgerSummary} from '../../hooks/useChild';
import {selectQuestProgress, selectRewards} from '../../services/store/selectors';
import {GoalPanel} from './GoalPanel';

const MAX_PANEL_COUNT = 2;

function countMissingBadges({quest, earnedBadgeIds}: QuestProgress): number {
    return quest.badgeIds.length - earnedBadgeIds.length;
}

/** The quests of `award` whose golden crate is still to come, the nearest first, and then the next reward. */
export function GoalUpdates({award}: {award: Award}) {
    const {earnedBadges} = useLedgerSummary(award.childId);
    const quests = useAppState(state => selectQuestProgress(state, award.childId))
        .filter(({quest}) => quest.badgeIds.includes(award.badgeId) && !earnedBadges.has(quest.questBadgeId))
        .sort((first, second) => countMissingBadges(first) - countMissingBadges(second))
        .slice(0, MAX_PANEL_COUNT);
    const {balance} = useChild(award.childId);
    const nextReward = listShopRewards(useAppState(state => selectRewards(state, award.childId))).find(
        ({cost}) => cost > balance,
    );

    return (
        <>
            {quests.map(({quest, earnedBadgeIds, isComplete}) => (
                <GoalPanel
                    key={quest.id}
                    title={quest.name}
                    imageName={quest.questBadgeId}
                    value={earnedBadgeIds.length}
                    maximum={quest.badgeIds.length}
                    status={`${earnedBadgeIds.length} of ${quest.badgeIds.length}`}
                    footnote={isComplete ? 'Complete! A golden crate is on its way.' : undefined}
                />
            ))}
            {nextReward && quests.length < MAX_PANEL_COUNT && (
                <GoalPanel
                    title={nextReward.title}
                    imageName={nextReward.imageName}
                    value={balance}
                    maximum={nextReward.cost}
                    status={`${formatNumber(nextReward.cost - balance)} to go`}
                />
            )}
        </>
    );
}
