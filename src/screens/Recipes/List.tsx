import {useState} from 'react';
import {Chip} from '../../components/Chip';
import {ChipScroller} from '../../components/ChipScroller';
import {FirstExplorerState} from '../../components/FirstExplorerState';
import {LoadScreen} from '../../components/LoadScreen';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {Text} from '../../components/Text';
import {getAvatar} from '../../entities/avatars';
import {groupByFamily} from '../../entities/families';
import {useAppState} from '../../hooks/useApp';
import {useChildSearch} from '../../hooks/useChildSearch';
import {RecipeIdeas} from './RecipeIdeas';

export function RecipeList() {
    const hasLoaded = useAppState(state => state.sync.hasLoaded);
    const children = useAppState(state => state.children);
    const {isSearchOffered, query, setQuery, matches} = useChildSearch();
    const [chosenChildId, setChosenChildId] = useState<string | null>(null);
    const options = groupByFamily(matches.length > 0 ? matches : children).flatMap(family => family.children);
    const child = options.find(({id}) => id === chosenChildId) ?? options[0];

    if (!hasLoaded) {
        return <LoadScreen />;
    }
    if (!child) {
        return (
            <FirstExplorerState
                title="Who are we cooking for?"
                message="Add a child, and the ideas will leave out what they can't have."
            />
        );
    }

    const header = (
        <>
            {isSearchOffered && <SearchField label="Search children" query={query} onChange={setQuery} />}
            {matches.length === 0 && <Notice tone="warning" message="Nobody by that name" />}
            {children.length > 1 && (
                <ChipScroller>
                    {options.map(({id, name, avatarColor}) => (
                        <Chip
                            key={id}
                            label={name}
                            imageName={getAvatar(avatarColor).imageName}
                            isSelected={id === child.id}
                            onPress={() => setChosenChildId(id)}
                        />
                    ))}
                </ChipScroller>
            )}
            <Text variant="caption" tone="secondary">
                Ideas for {child.name}. Always check the recipe page and the labels.
            </Text>
        </>
    );

    return (
        <Screen>
            <RecipeIdeas child={child} header={header} />
        </Screen>
    );
}
