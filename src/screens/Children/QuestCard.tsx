import {View} from 'react-native';
import {Artwork} from '../../components/Artwork';
import {BadgeMedal} from '../../components/badges/BadgeMedal';
import {Card} from '../../components/Card';
import {CountedProgress} from '../../components/CountedProgress';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {getBadgeLabel} from '../../entities/badgeSections';
import type {QuestProgress} from '../../entities/questProgress';
import {useCatalog} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';
import {layout} from '../../styles/layout';

export function QuestCard({childId, progress}: {childId: string; progress: QuestProgress}) {
    const {quest, earnedBadgeIds, isComplete} = progress;
    const {openScreen} = useNavigation();
    const catalog = useCatalog();
    const badges = quest.badgeIds.flatMap(badgeId => catalog.badgesById.get(badgeId) ?? []);

    return (
        <Card>
            <View style={layout.row}>
                <View style={layout.fill}>
                    <Text variant="heading" role="heading">
                        {quest.name}
                    </Text>
                    <Text variant="caption" tone="secondary">
                        {quest.description}
                    </Text>
                </View>
                <Artwork name={quest.questBadgeId} size={40} />
            </View>
            <View style={layout.wrappingRow}>
                {badges.map(badge => {
                    const isEarned = earnedBadgeIds.includes(badge.id);
                    return (
                        <Touchable
                            key={badge.id}
                            aria-label={`${getBadgeLabel(badge, catalog)}, ${isEarned ? 'earned' : 'not earned yet'}`}
                            onPress={() => openScreen('Children/Badge', {badgeId: badge.id, childId})}>
                            <BadgeMedal badge={badge} size={badges.length > 5 ? 48 : 56} isEarned={isEarned} />
                        </Touchable>
                    );
                })}
            </View>
            {isComplete ? (
                <Notice tone="success" message="Quest complete!" />
            ) : (
                <View style={layout.row}>
                    <CountedProgress label={quest.name} value={earnedBadgeIds.length} maximum={badges.length} />
                </View>
            )}
        </Card>
    );
}
