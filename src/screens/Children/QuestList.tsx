import {useMemo} from 'react';
import {View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {ScreenList} from '../../components/ScreenList';
import type {QuestProgress} from '../../entities/questProgress';
import {useAppState} from '../../hooks/useApp';
import {selectQuestProgress} from '../../services/store/selectors';
import {layout} from '../../styles/layout';
import {QuestCard} from './QuestCard';
import type {ChildListProps} from '../../components/ChildListProps';

/** Nearly finished quests come first, and finished ones last. */
function getPriority({quest, earnedBadgeIds, isComplete}: QuestProgress): number {
    return isComplete ? -1 : earnedBadgeIds.length / quest.badgeIds.length;
}

export function QuestList({child, header}: ChildListProps) {
    const quests = useAppState(state => selectQuestProgress(state, child.id));
    const sortedQuests = useMemo(
        () => [...quests].sort((first, second) => getPriority(second) - getPriority(first)),
        [quests],
    );

    return (
        <ScreenList
            data={sortedQuests}
            keyExtractor={({quest}) => quest.id}
            renderItem={({item}) => (
                <View style={layout.listItem}>
                    <QuestCard childId={child.id} progress={item} />
                </View>
            )}
            ListHeaderComponent={<View style={layout.listHeader}>{header}</View>}
            ListEmptyComponent={
                <EmptyState
                    picture="map"
                    title="No quests for now"
                    message="Each quest has a food that is left out. There are still badges to collect!"
                />
            }
        />
    );
}
