import {type ReactElement, useDeferredValue, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScreenList} from '../../components/ScreenList';
import {SearchField} from '../../components/SearchField';
import {Text} from '../../components/Text';
import {formatDay} from '../../entities/dates';
import {buildHistoryRows, createHistorySearch, type HistoryRow} from '../../entities/diary/historyRows';
import {useCatalog} from '../../hooks/useApp';
import {useHistory} from '../../hooks/useChild';
import {useNavigation} from '../../hooks/useNavigation';
import {useToday} from '../../hooks/useNow';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/tokens';
import type {ChildListProps} from '../../components/ChildListProps';
import {AwardRow} from './AwardRow';
import {RedemptionRow} from './RedemptionRow';

export function HistoryList({child, header}: ChildListProps) {
    const {openScreen} = useNavigation();
    const history = useHistory(child.id);
    const catalog = useCatalog();
    const today = useToday();
    const [query, setQuery] = useState('');
    const deferredQuery = useDeferredValue(query);
    const searchHistory = useMemo(() => createHistorySearch(history, catalog), [history, catalog]);
    const rows = useMemo(() => buildHistoryRows(searchHistory(deferredQuery)), [searchHistory, deferredQuery]);
    const hasEntries = history.awards.length > 0;

    function renderRow(row: HistoryRow): ReactElement {
        switch (row.type) {
            case 'day':
                return (
                    <Text variant="heading" role="heading" style={styles.day}>
                        {formatDay(row.date, today)}
                    </Text>
                );
            case 'award':
                return <AwardRow award={row.award} />;
            case 'redemption':
                return <RedemptionRow redemption={row.redemption} />;
        }
    }

    return (
        <ScreenList
            data={rows}
            keyExtractor={row => row.key}
            getItemType={row => row.type}
            renderItem={({item}) => <View style={styles.row}>{renderRow(item)}</View>}
            ListHeaderComponent={
                <View style={layout.listHeader}>
                    {header}
                    {hasEntries && <SearchField label="Search foods and notes" query={query} onChange={setQuery} />}
                </View>
            }
            ListEmptyComponent={
                hasEntries ? (
                    <EmptyState
                        picture="magnifier"
                        title="Nothing matches"
                        message="Try a food, or a word from a note."
                    />
                ) : (
                    <EmptyState
                        picture="open-book"
                        title="The story starts here"
                        message="Every try, note and reward will be kept in this diary.">
                        <Button
                            label="Award a first badge"
                            onPress={() => openScreen('Awards/PickBadge', {childId: child.id})}
                        />
                    </EmptyState>
                )
            }
        />
    );
}

const styles = StyleSheet.create({row: {paddingBottom: spacing.sm}, day: {paddingTop: spacing.xs}});
