import Plus from 'lucide-react-native/icons/plus';
import {useMemo} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListGroup} from '../../components/ListGroup';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ScreenList} from '../../components/ScreenList';
import {SwitchRow} from '../../components/SwitchRow';
import {Text} from '../../components/Text';
import {listFoodExposures} from '../../entities/diary/exposures';
import {isFoodExcluded} from '../../entities/visibility';
import {useCatalog, useServices} from '../../hooks/useApp';
import {useChild, useHistory} from '../../hooks/useChild';
import {useToday} from '../../hooks/useNow';
import {useOptimisticToggle} from '../../hooks/useOptimisticToggle';
import type {RouteProps} from '../../navigation/routeProps';
import {layout} from '../../styles/layout';
import {ItemUnavailable} from '../Errors/ItemUnavailable';
import {describeExposures} from './describeExposures';
import {FoodMedal} from './FoodMedal';
import {TimelineEntry} from './TimelineEntry';
import {ExposureMeter} from './ExposureMeter';
import {useAwardShortcut} from './useAwardShortcut';

/** Every try of one food, so that an adult can see which preparation worked. */
export function FoodTimeline({childId, foodId}: RouteProps['Diary/Food']) {
    const {children} = useServices();
    const child = useChild(childId);
    const {awards} = useHistory(childId);
    const catalog = useCatalog();
    const today = useToday();
    const awardFood = useAwardShortcut(child, foodId);
    const exposures = useMemo(() => listFoodExposures(awards, foodId, catalog), [awards, foodId, catalog]);
    const [isPinned, setIsPinned] = useOptimisticToggle(child.pinnedFoodIds.includes(foodId), shouldPin =>
        children.setFoodPinned(childId, foodId, shouldPin),
    );
    const food = catalog.foodsById.get(foodId);
    if (!food) {
        return <ItemUnavailable />;
    }

    const header = (
        <View style={layout.listHeader}>
            <View style={layout.row}>
                <FoodMedal food={food} size={84} />
                <View style={layout.fill}>
                    <Text variant="title" role="heading">
                        {food.name}
                    </Text>
                    <ExposureMeter exposures={exposures} />
                    <Text variant="caption" tone="secondary">
                        {describeExposures(exposures, today)}
                    </Text>
                </View>
            </View>
            {isFoodExcluded(foodId, child, catalog) ? (
                <Notice tone="danger" message={`This food is left out for ${child.name}.`} />
            ) : (
                <ListGroup>
                    <SwitchRow
                        title="Pin this food"
                        subtitle="It comes first in the picker"
                        imageName="pin"
                        value={isPinned}
                        onChange={setIsPinned}
                    />
                </ListGroup>
            )}
        </View>
    );

    return (
        <Screen footer={awardFood && <Button label="Award a try" icon={Plus} onPress={awardFood} />}>
            <ScreenList
                data={exposures}
                keyExtractor={exposure => exposure.id}
                renderItem={({item, index}) => (
                    <TimelineEntry exposure={item} exposureNumber={exposures.length - index} today={today} />
                )}
                ListHeaderComponent={header}
                ListEmptyComponent={
                    <EmptyState
                        picture="seedling"
                        title="No tries yet"
                        message="Even a look or a sniff counts as a start."
                    />
                }
            />
        </Screen>
    );
}
