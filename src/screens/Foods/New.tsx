import {useController} from 'react-hook-form';
import {View} from 'react-native';
import * as v from 'valibot';
import {ActionFooter} from '../../components/ActionFooter';
import {AllergenGrid} from '../../components/AllergenGrid';
import {Chip} from '../../components/Chip';
import {FieldError} from '../../components/FieldError';
import {FormField} from '../../components/FormField';
import {Grid} from '../../components/Grid';
import {OptionTile} from '../../components/OptionTile';
import {ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {ALLERGENS} from '../../entities/allergens';
import {CATEGORY_LABELS, FOOD_CATEGORIES, getCategoryImageName} from '../../entities/foodCategories';
import {toggleItem} from '../../entities/lists';
import {createTextSchema, MAX_TEXT_LENGTHS} from '../../entities/text';
import {useAction} from '../../hooks/useAction';
import {useCatalog, useServices} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';
import {useGuardedForm} from '../../hooks/useGuardedForm';
import type {RouteProps} from '../../navigation/routeProps';
import {layout} from '../../styles/layout';

/** The ingredients that the diets exclude and that no allergen covers. */
const DIET_INGREDIENT_IDS = ['chicken', 'turkey', 'beef', 'pork', 'lamb', 'honey'];

const foodSchema = v.object({
    name: createTextSchema(MAX_TEXT_LENGTHS.foodName, 'Please name the food'),
    category: v.picklist(FOOD_CATEGORIES, 'Please choose a category'),
    allergens: v.array(v.picklist(ALLERGENS)),
    containsFoodIds: v.array(v.string()),
});

export function NewFood({initialName, onCreate}: RouteProps['Foods/New']) {
    const {badges} = useServices();
    const {closeModal} = useNavigation();
    const {foodsById} = useCatalog();
    const {control, handleSubmit, formState} = useGuardedForm(foodSchema, {
        name: initialName,
        category: undefined,
        allergens: [],
        containsFoodIds: [],
    });
    const category = useController({control, name: 'category'}).field;
    const allergens = useController({control, name: 'allergens'}).field;
    const ingredientIds = useController({control, name: 'containsFoodIds'}).field;

    const save = useAction(async (values: v.InferOutput<typeof foodSchema>) => {
        onCreate((await badges.createFood(values)).id);
        await closeModal();
    });

    return (
        <ScrollScreen footer={<ActionFooter label="Add food" action={save} onPress={handleSubmit(save.runAction)} />}>
            <FormField control={control} name="name" label="Food name" />
            <Section title="Category">
                <Grid columnCount={3}>
                    {FOOD_CATEGORIES.map(option => (
                        <OptionTile
                            key={option}
                            role="radio"
                            label={CATEGORY_LABELS[option]}
                            imageName={getCategoryImageName(option)}
                            isSelected={option === category.value}
                            onPress={() => category.onChange(option)}
                        />
                    ))}
                </Grid>
                <FieldError message={formState.errors.category?.message} />
            </Section>
            <Section title="Allergens in it" hint="If in doubt, tick it">
                <AllergenGrid allergens={allergens.value} onChange={allergens.onChange} isExclusion={false} />
            </Section>
            <Section title="Also contains" hint="For family diets">
                <View style={layout.wrappingRow}>
                    {DIET_INGREDIENT_IDS.flatMap(id => foodsById.get(id) ?? []).map(({id, name, imageName}) => (
                        <Chip
                            key={id}
                            role="checkbox"
                            label={name}
                            imageName={imageName}
                            isSelected={ingredientIds.value.includes(id)}
                            onPress={() => ingredientIds.onChange(toggleItem(ingredientIds.value, id))}
                        />
                    ))}
                </View>
            </Section>
        </ScrollScreen>
    );
}
