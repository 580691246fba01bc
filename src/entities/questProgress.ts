import type {LedgerSummary} from './ledgerSummary';
import type {Quest, QuestCompletion} from './types';

export interface QuestProgress {
    quest: Quest;
    /** The ids in `quest.badgeIds` that have an opened award. */
    earnedBadgeIds: string[];
    /** True once every badge is earned, which happens offline too. Stays true once the server has granted it. */
    isComplete: boolean;
}

export function getQuestProgress(quest: Quest, summary: LedgerSummary, completions: QuestCompletion[]): QuestProgress {
    const earnedBadgeIds = quest.badgeIds.filter(badgeId => summary.earnedBadges.has(badgeId));
    const isGranted = completions.some(completion => completion.questId === quest.id);
    return {quest, earnedBadgeIds, isComplete: isGranted || earnedBadgeIds.length === quest.badgeIds.length};
}
