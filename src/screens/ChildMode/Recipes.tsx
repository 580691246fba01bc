import {Screen} from '../../components/Screen';
import {useChild} from '../../hooks/useChild';
import type {ChildProps} from '../../navigation/routeProps';
import {RecipeIdeas} from '../Recipes/RecipeIdeas';

export function ChildRecipes({childId}: ChildProps) {
    const child = useChild(childId);

    return (
        <Screen>
            <RecipeIdeas child={child} />
        </Screen>
    );
}
