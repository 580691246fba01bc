import {StyleSheet, View} from 'react-native';
import {Artwork} from '../../components/Artwork';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import type {QuestProgress} from '../../entities/questProgress';
import type {Award} from '../../entities/types';
import {useAppState} from '../../hooks/useApp';
import {useLedgerSummary} from '../../hooks/useChild';
import {selectQuestProgress} from '../../services/store/selectors';
import {layout} from '../../styles/layout';
import {brandColors, radius, spacing} from '../../styles/tokens';

const MAX_QUEST_COUNT = 2;

function countMissingBadges({quest, earnedBadgeIds}: QuestProgress): number {
    return quest.badgeIds.length - earnedBadgeIds.length;
}

/** The quests that `award` belongs to and whose golden crate is still to come, the nearest to complete first. */
export function QuestUpdates({award}: {award: Award}) {
    const {earnedBadges} = useLedgerSummary(award.childId);
    const quests = useAppState(state => selectQuestProgress(state, award.childId))
        .filter(({quest}) => quest.badgeIds.includes(award.badgeId) && !earnedBadges.has(quest.questBadgeId))
        .sort((first, second) => countMissingBadges(first) - countMissingBadges(second))
        .slice(0, MAX_QUEST_COUNT);

    return quests.map(({quest, earnedBadgeIds, isComplete}) => (
        <View key={quest.id} style={[layout.row, styles.panel]}>
            <Artwork name={quest.questBadgeId} size={36} />
            <View style={styles.details}>
                <View style={layout.row}>
                    <Text variant="subheading" tone="white" style={layout.fill}>
                        {quest.name}
                    </Text>
                    <Text variant="subheading" tone="white">
                        {earnedBadgeIds.length} of {quest.badgeIds.length}
                    </Text>
                </View>
                <View style={layout.row}>
                    <ProgressBar
                        label={quest.name}
                        value={earnedBadgeIds.length}
                        maximum={quest.badgeIds.length}
                        color={brandColors.accent}
                        trackColor={brandColors.revealTrack}
                    />
                </View>
                {isComplete && (
                    <Text variant="caption" tone="white">
                        Complete! A golden crate is on its way.
                    </Text>
                )}
            </View>
        </View>
    ));
}

const styles = StyleSheet.create({
    panel: {
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radius.card,
        backgroundColor: brandColors.revealPanel,
    },
    details: {flex: 1, gap: spacing.xs},
});
