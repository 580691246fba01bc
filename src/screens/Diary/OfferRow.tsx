import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet, View} from 'react-native';
import {Artwork} from '../../components/Artwork';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {FoodRecord} from '../../entities/diary/exposures';
import {RATING_LABELS} from '../../entities/diary/labels';
import type {Child} from '../../entities/types';
import {joinCaption} from '../../entities/wording';
import {useNavigation} from '../../hooks/useNavigation';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/tokens';
import {describeExposures} from './describeExposures';
import {FoodMedal} from './FoodMedal';
import {ExposureMeter} from './ExposureMeter';
import {useAwardShortcut} from './useAwardShortcut';

export function OfferRow({record, child, today}: {record: FoodRecord; child: Child; today: string}) {
    const {food, exposures, latestRatedExposure} = record;
    const {openScreen} = useNavigation();
    const awardFood = useAwardShortcut(child, food.id);
    const isPinned = child.pinnedFoodIds.includes(food.id);
    const rating = latestRatedExposure?.rating;
    const caption = describeExposures(exposures, today);

    return (
        <Card style={[layout.row, styles.card]}>
            <Touchable
                aria-label={joinCaption([food.name, isPinned && 'Pinned', caption, rating && RATING_LABELS[rating]])}
                onPress={() => openScreen('Diary/Food', {childId: child.id, foodId: food.id})}
                style={[layout.row, layout.fill]}>
                <FoodMedal food={food} size={48} />
                <View style={layout.fill}>
                    <View style={layout.tightRow}>
                        <Text variant="heading" style={layout.fill}>
                            {food.name}
                        </Text>
                        {isPinned && <Artwork name="pin" size={20} />}
                        {rating && <Artwork name={`rating-${rating}`} size={24} />}
                    </View>
                    <ExposureMeter exposures={exposures} />
                    <Text variant="caption" tone="secondary">
                        {caption}
                    </Text>
                </View>
            </Touchable>
            {awardFood && <IconButton label={`Award ${food.name}`} icon={Plus} variant="primary" onPress={awardFood} />}
        </Card>
    );
}

const styles = StyleSheet.create({card: {marginBottom: spacing.sm}});
