import {StyleSheet, View} from 'react-native';
import {Artwork} from '../../components/Artwork';
import {TargetButton} from '../../components/badges/TargetButton';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {Child, Recipe} from '../../entities/types';
import {useCatalog} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';
import {useIsNarrowScreen} from '../../hooks/useScreenSize';
import {layout} from '../../styles/layout';
import {spacing, tints} from '../../styles/tokens';

export function RecipeCard({recipe, child}: {recipe: Recipe; child: Child}) {
    const {openScreen} = useNavigation();
    const isNarrowScreen = useIsNarrowScreen();
    const food = useCatalog().foodsById.get(recipe.foodId);
    const openRecipe = () => openScreen('Recipes/Show', {recipeId: recipe.id, childId: child.id});
    if (!food) {
        return null;
    }

    return (
        <Card style={styles.card}>
            <Touchable
                aria-label={`Open the recipe for ${recipe.title}`}
                onPress={openRecipe}
                style={[layout.row, layout.centered, styles.picture, {backgroundColor: tints[food.category]}]}>
                <Artwork name={food.imageName} size={76} />
                <Artwork name={recipe.imageName} size={58} />
            </Touchable>
            <View style={[isNarrowScreen ? layout.tightStack : layout.row, styles.details]}>
                <Touchable onPress={openRecipe} style={!isNarrowScreen && layout.fill}>
                    <Text variant="heading">{recipe.title}</Text>
                    <Text variant="caption" tone="secondary">
                        {recipe.mealType === 'snack' ? 'Snack' : 'Meal'} · earns {food.name}
                    </Text>
                </Touchable>
                <TargetButton key={recipe.id} child={child} badgeId={food.id} isCompact />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {gap: 0, padding: 0, overflow: 'hidden'},
    picture: {height: 104},
    details: {padding: spacing.md},
});
