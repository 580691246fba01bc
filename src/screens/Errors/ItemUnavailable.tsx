import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScrollScreen} from '../../components/Screen';
import {useNavigation} from '../../hooks/useNavigation';

/** Replaces a screen whose badge, recipe, reward or history entry has left the store. */
export function ItemUnavailable() {
    const {closeScreen} = useNavigation();

    return (
        <ScrollScreen>
            <EmptyState
                picture="magnifier"
                title="This isn't here any more"
                message="It may have just been changed or removed.">
                <Button label="Go back" onPress={closeScreen} />
            </EmptyState>
        </ScrollScreen>
    );
}
