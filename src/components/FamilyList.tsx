import {type ReactElement, type ReactNode, useMemo} from 'react';
import {View} from 'react-native';
import {type Family, groupByFamily} from '../entities/families';
import type {Child} from '../entities/types';
import {useChildSearch} from '../hooks/useChildSearch';
import {layout} from '../styles/layout';
import {EmptyState} from './EmptyState';
import {ScreenList} from './ScreenList';
import {SearchField} from './SearchField';
import {Text} from './Text';

interface Props {
    renderChild: (child: Child) => ReactNode;
    header?: ReactNode;
    footer?: ReactElement;
}

function isFamily(row: Family | Child): row is Family {
    return 'isOwn' in row;
}

/** Every visible child, grouped by family, with search when there are many. */
export function FamilyList({renderChild, header, footer}: Props) {
    const {isSearchOffered, query, setQuery, matches} = useChildSearch();
    const rows = useMemo(
        () => groupByFamily(matches).flatMap(family => (family.isOwn ? family.children : [family, ...family.children])),
        [matches],
    );

    return (
        <ScreenList
            data={rows}
            keyExtractor={row => row.id}
            getItemType={row => (isFamily(row) ? 'family' : 'child')}
            renderItem={({item: row}) => (
                <View style={layout.listItem}>
                    {isFamily(row) ? (
                        <Text variant="caption" tone="secondary" role="heading">
                            Shared with you · {row.title}
                        </Text>
                    ) : (
                        renderChild(row)
                    )}
                </View>
            )}
            ListHeaderComponent={
                <View style={layout.listHeader}>
                    {header}
                    {isSearchOffered && <SearchField label="Search children" query={query} onChange={setQuery} />}
                </View>
            }
            ListEmptyComponent={
                <EmptyState
                    picture="magnifier"
                    title="Nobody by that name"
                    message="Try a child's name, or their parent's."
                />
            }
            ListFooterComponent={footer}
        />
    );
}
