import {useState} from 'react';
import {Intro} from '../../components/Intro';
import {PinPrompt} from '../../components/pin/PinPrompt';
import {listVisibleRecipes} from '../../entities/visibility';
import {useCatalog, useIsChildMode, useServices} from '../../hooks/useApp';
import {useChild} from '../../hooks/useChild';
import {useScreenTitle} from '../../hooks/useScreen';
import type {RouteProps} from '../../navigation/routeProps';
import {ItemUnavailable} from '../Errors/ItemUnavailable';
import {RecipeBrowser} from './RecipeBrowser';

export function ShowRecipe({recipeId, childId}: RouteProps['Recipes/Show']) {
    const {pin} = useServices();
    const child = useChild(childId);
    const recipe = listVisibleRecipes(child, useCatalog()).find(({id}) => id === recipeId);
    const [needsPin, setNeedsPin] = useState(useIsChildMode());
    useScreenTitle(recipe?.title);

    if (!recipe) {
        return <ItemUnavailable />;
    }
    if (needsPin) {
        return (
            <PinPrompt onSubmit={digits => pin.verifyPin(digits).then(() => setNeedsPin(false))}>
                <Intro picture="chef" title="Ask a grown-up" message="This recipe is on another website." />
            </PinPrompt>
        );
    }
    return <RecipeBrowser recipe={recipe} child={child} />;
}
