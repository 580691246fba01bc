import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {useNavigation} from '../../hooks/useNavigation';

/** Draws nothing for a badge without a food. */
export function FoodTimelineLink({childId, foodId}: {childId: string; foodId: string | null}) {
    const {openScreen} = useNavigation();

    return (
        foodId !== null && (
            <ListGroup>
                <ListRow
                    title="Every try of this food"
                    imageName="chart"
                    onPress={() => openScreen('Diary/Food', {childId, foodId})}
                />
            </ListGroup>
        )
    );
}
