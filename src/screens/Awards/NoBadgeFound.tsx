import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import type {PressHandler} from '../../components/Touchable';
import type {Child} from '../../entities/types';
import {formatCount} from '../../entities/wording';

interface Props {
    child: Child;
    /** The search names an excluded food, so "Something new" must not offer a way around the exclusion. */
    isFoodHidden: boolean;
    onSomethingNew: PressHandler;
}

export function NoBadgeFound({child, isFoodHidden, onSomethingNew}: Props) {
    const hiddenCount = child.hiddenFoodIds.length;
    const hiddenHint =
        hiddenCount > 0 ? `${formatCount(hiddenCount, 'food is', 'foods are')} hidden for ${child.name}. ` : '';

    if (isFoodHidden) {
        return (
            <EmptyState
                picture="bandage"
                title="That one is left out"
                message={`${hiddenHint}Please choose another food.`}
            />
        );
    }
    return (
        <EmptyState
            picture="magnifier"
            title="No badge for that"
            message={`${hiddenHint}For a food we don't list, award “Something new” and add a note.`}>
            <Button label="Award “Something new”" onPress={onSomethingNew} />
        </EmptyState>
    );
}
