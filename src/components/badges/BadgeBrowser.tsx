import {type ReactElement, type ReactNode, useMemo, useState} from 'react';
import {View} from 'react-native';
import {buildSection, groupBadges} from '../../entities/badgeSections';
import {getBadgeFood} from '../../entities/catalog';
import {CATEGORY_LABELS, FOOD_CATEGORIES} from '../../entities/foodCategories';
import {createBadgeSearch} from '../../entities/search';
import type {Badge, FoodCategory} from '../../entities/types';
import {useCatalog} from '../../hooks/useApp';
import {layout} from '../../styles/layout';
import {Chip} from '../Chip';
import {ChipScroller} from '../ChipScroller';
import {SearchField} from '../SearchField';
import type {TagContent} from '../Tag';
import {BadgeGrid} from './BadgeGrid';
import {BadgeTile} from './BadgeTile';
import {LimitedBanners} from './LimitedBanners';

interface Props {
    badges: Badge[];
    /** Shown first while nothing is searched or filtered. */
    shortcutBadges?: Badge[];
    query: string;
    onQueryChange: (query: string) => void;
    onPick: (badge: Badge) => Promise<void>;
    getTag?: (badge: Badge) => TagContent | undefined;
    header: ReactNode;
    /** Shown above the results of a search. */
    searchNotice?: ReactNode;
    emptyState: ReactElement;
}

/** A grid of badges with search and category filters. */
export function BadgeBrowser(props: Props) {
    const {badges, shortcutBadges, query, onQueryChange, onPick, getTag, header, searchNotice, emptyState} = props;
    const catalog = useCatalog();
    const [category, setCategory] = useState<FoodCategory | null>(null);
    const searchBadges = useMemo(() => createBadgeSearch(badges, catalog), [badges, catalog]);
    const isSearching = query.trim() !== '';

    const sections = useMemo(() => {
        if (isSearching) {
            return buildSection('results', searchBadges(query));
        }
        if (category !== null) {
            return buildSection(
                category,
                badges.filter(badge => getBadgeFood(badge, catalog)?.category === category),
            );
        }
        return [
            ...buildSection('shortcuts', shortcutBadges ?? []),
            ...groupBadges(badges, catalog, ['limited', 'custom']),
        ];
    }, [isSearching, searchBadges, query, category, badges, shortcutBadges, catalog]);

    return (
        <BadgeGrid
            sections={sections}
            renderTile={badge => <BadgeTile badge={badge} tag={getTag?.(badge)} onPress={() => onPick(badge)} />}
            renderLimitedBadges={limitedBadges => <LimitedBanners badges={limitedBadges} onPick={onPick} />}
            emptyState={emptyState}
            header={
                <View style={layout.listHeader}>
                    {header}
                    <SearchField label="Search foods and badges" query={query} onChange={onQueryChange} />
                    {isSearching ? (
                        searchNotice
                    ) : (
                        <ChipScroller>
                            {[null, ...FOOD_CATEGORIES].map(option => (
                                <Chip
                                    key={option ?? 'all'}
                                    label={option ? CATEGORY_LABELS[option] : 'All'}
                                    isSelected={option === category}
                                    onPress={() => setCategory(option)}
                                />
                            ))}
                        </ChipScroller>
                    )}
                </View>
            }
        />
    );
}
