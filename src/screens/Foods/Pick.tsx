import Plus from 'lucide-react-native/icons/plus';
import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {PictureSquare} from '../../components/PictureSquare';
import {Screen} from '../../components/Screen';
import {ScreenList} from '../../components/ScreenList';
import {SearchField} from '../../components/SearchField';
import {CATEGORY_LABELS} from '../../entities/foodCategories';
import {createFoodSearch} from '../../entities/search';
import {useCatalog} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';
import type {RouteProps} from '../../navigation/routeProps';
import {layout} from '../../styles/layout';
import {tints} from '../../styles/tokens';

export function PickFood({onPick}: RouteProps['Foods/Pick']) {
    const {openScreen, closeModal} = useNavigation();
    const {foods} = useCatalog();
    const [query, setQuery] = useState('');
    const searchFoods = useMemo(() => createFoodSearch(foods), [foods]);

    function pickFood(foodId: string) {
        onPick(foodId);
        return closeModal();
    }

    const footer = (
        <Button
            label="Add a missing food"
            icon={Plus}
            variant="secondary"
            onPress={() => openScreen('Foods/New', {initialName: query, onCreate: onPick})}
        />
    );

    return (
        <Screen footer={footer}>
            <ScreenList
                data={searchFoods(query)}
                keyExtractor={food => food.id}
                renderItem={({item: food}) => (
                    <ListRow
                        title={food.name}
                        value={CATEGORY_LABELS[food.category]}
                        leading={
                            <PictureSquare
                                imageName={food.imageName}
                                size={48}
                                backgroundColor={tints[food.category]}
                            />
                        }
                        onPress={() => pickFood(food.id)}
                    />
                )}
                ListHeaderComponent={
                    <View style={layout.listHeader}>
                        <SearchField label="Search foods" query={query} onChange={setQuery} />
                    </View>
                }
                ListEmptyComponent={
                    <EmptyState
                        picture="magnifier"
                        title="We don't know that one"
                        message="Add it as a new food, with its allergens."
                    />
                }
            />
        </Screen>
    );
}
