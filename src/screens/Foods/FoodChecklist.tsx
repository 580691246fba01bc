import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {RowContent} from '../../components/RowContent';
import {SearchField} from '../../components/SearchField';
import {CATEGORY_LABELS, FOOD_CATEGORIES, getCategoryImageName} from '../../entities/foodCategories';
import {toggleItem} from '../../entities/lists';
import {createFoodSearch} from '../../entities/search';
import type {Exclusions, Food, FoodCategory} from '../../entities/types';
import {describeHiddenCount} from '../../entities/wording';
import {useCatalog} from '../../hooks/useApp';
import {CheckRow} from './CheckRow';

const MAX_MATCH_COUNT = 12;

interface Props {
    draft: Exclusions;
    /** Undefined while the server cannot say. */
    hiddenFoodIds: string[] | undefined;
    onChange: (draft: Exclusions) => void;
}

/** Categories that open to their foods, or the matches of a search. */
export function FoodChecklist({draft, hiddenFoodIds, onChange}: Props) {
    const {foods} = useCatalog();
    const [query, setQuery] = useState('');
    const [openCategory, setOpenCategory] = useState<FoodCategory | null>(null);
    const searchFoods = useMemo(() => createFoodSearch(foods), [foods]);
    const matches = query.trim() === '' ? null : searchFoods(query).slice(0, MAX_MATCH_COUNT);

    function renderFood({id, name, imageName}: Food) {
        const isChecked = draft.excludedFoodIds.includes(id);
        return (
            <CheckRow
                key={id}
                title={name}
                subtitle={!isChecked && hiddenFoodIds?.includes(id) ? 'Hidden by another choice' : undefined}
                imageName={imageName}
                isChecked={isChecked}
                onPress={() => onChange({...draft, excludedFoodIds: toggleItem(draft.excludedFoodIds, id)})}
            />
        );
    }

    function renderCategory(category: FoodCategory) {
        const categoryFoods = foods.filter(food => food.category === category);
        const hiddenFoods = categoryFoods.filter(food => hiddenFoodIds?.includes(food.id));
        const isOpen = category === openCategory;
        return (
            <View key={category}>
                <ListRow
                    title={CATEGORY_LABELS[category]}
                    imageName={getCategoryImageName(category)}
                    value={hiddenFoodIds && describeHiddenCount(hiddenFoods.length)}
                    isExpanded={isOpen}
                    onPress={() => setOpenCategory(isOpen ? null : category)}
                />
                {isOpen && (
                    <>
                        <CheckRow
                            title={`All ${CATEGORY_LABELS[category].toLowerCase()}`}
                            imageName={getCategoryImageName(category)}
                            isChecked={draft.excludedCategories.includes(category)}
                            onPress={() =>
                                onChange({...draft, excludedCategories: toggleItem(draft.excludedCategories, category)})
                            }
                        />
                        {categoryFoods.map(renderFood)}
                    </>
                )}
            </View>
        );
    }

    return (
        <>
            <SearchField label="Search foods" query={query} onChange={setQuery} />
            <ListGroup>
                {matches ? matches.map(renderFood) : FOOD_CATEGORIES.map(renderCategory)}
                {matches?.length === 0 && (
                    <RowContent imageName="magnifier" title="No food by that name" subtitle="Try another spelling" />
                )}
            </ListGroup>
        </>
    );
}
