import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {ScreenList} from '../../components/ScreenList';
import {SearchField} from '../../components/SearchField';
import {SegmentedControl} from '../../components/SegmentedControl';
import {createRecipeSearch, orderRecipes} from '../../entities/recipes';
import type {Recipe} from '../../entities/types';
import {listVisibleRecipes} from '../../entities/visibility';
import {formatCount} from '../../entities/wording';
import {useCatalog, useIsChildMode} from '../../hooks/useApp';
import {layout} from '../../styles/layout';
import type {ChildListProps} from '../../components/ChildListProps';
import {RecipeCard} from './RecipeCard';

const MEAL_TYPE_OPTIONS = [
    {value: 'all', label: 'All'},
    {value: 'snack', label: 'Snacks'},
    {value: 'meal', label: 'Meals'},
] as const;

export function RecipeIdeas({child, header}: ChildListProps) {
    const catalog = useCatalog();
    const isChildMode = useIsChildMode();
    const [mealType, setMealType] = useState<Recipe['mealType'] | 'all'>('all');
    const [query, setQuery] = useState('');
    // The order follows the target as it was when the child was chosen, so that "Aim for this" does not move the list.
    const [childAtFirstView, setChildAtFirstView] = useState(child);
    if (childAtFirstView.id !== child.id) {
        setChildAtFirstView(child);
    }

    const targetFoodId = catalog.badgesById.get(childAtFirstView.targetBadgeId ?? '')?.foodId ?? null;
    const searchRecipes = useMemo(
        () => createRecipeSearch(orderRecipes(listVisibleRecipes(child, catalog), targetFoodId), catalog),
        [child, catalog, targetFoodId],
    );
    const recipes = searchRecipes(query).filter(recipe => mealType === 'all' || recipe.mealType === mealType);
    const hiddenCount = child.hiddenRecipeIds.length;
    const hiddenHint =
        hiddenCount > 0 ? ` ${formatCount(hiddenCount, 'idea is', 'ideas are')} hidden for ${child.name}.` : '';

    return (
        <ScreenList
            data={recipes}
            keyExtractor={recipe => recipe.id}
            renderItem={({item}) => (
                <View style={layout.listItem}>
                    <RecipeCard recipe={item} child={child} />
                </View>
            )}
            ListHeaderComponent={
                <View style={layout.listHeader}>
                    {header}
                    {!isChildMode && <SearchField label="Search ideas by food" query={query} onChange={setQuery} />}
                    <SegmentedControl options={MEAL_TYPE_OPTIONS} value={mealType} onChange={setMealType} />
                </View>
            }
            ListEmptyComponent={
                <EmptyState
                    picture="chef"
                    title="No ideas here"
                    message={`Try another food or kind of meal.${hiddenHint}`}
                />
            }
        />
    );
}
