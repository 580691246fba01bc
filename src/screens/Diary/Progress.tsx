import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadScreen} from '../../components/LoadScreen';
import {Notice} from '../../components/Notice';
import {Screen, ScrollScreen} from '../../components/Screen';
import {ScreenList} from '../../components/ScreenList';
import {Section} from '../../components/Section';
import {SegmentedControl} from '../../components/SegmentedControl';
import {groupByFood, listExposures} from '../../entities/diary/exposures';
import {listFoodsToOffer, type Period, summarizeProgress} from '../../entities/diary/progress';
import {useCatalog} from '../../hooks/useApp';
import {useChild, useHistory} from '../../hooks/useChild';
import {useNavigation} from '../../hooks/useNavigation';
import {useToday} from '../../hooks/useNow';
import {useBarButton} from '../../hooks/useScreen';
import type {ChildProps} from '../../navigation/routeProps';
import {layout} from '../../styles/layout';
import {OfferRow} from './OfferRow';
import {ProgressFigures} from './ProgressFigures';
import {useDiaryExport} from './useDiaryExport';
import {VarietyChart} from './VarietyChart';
import {WeeklyChart} from './WeeklyChart';

const PERIOD_OPTIONS = [
    {value: 'fourWeeks', label: '4 weeks'},
    {value: 'threeMonths', label: '3 months'},
    {value: 'allTime', label: 'All time'},
] as const;

export function ShowProgress({childId}: ChildProps) {
    const {openScreen} = useNavigation();
    const child = useChild(childId);
    const {awards, isLoaded} = useHistory(childId);
    const catalog = useCatalog();
    const today = useToday();
    const [period, setPeriod] = useState<Period>('fourWeeks');
    const exposures = useMemo(() => listExposures(awards, catalog), [awards, catalog]);
    const records = useMemo(() => groupByFood(exposures, catalog), [exposures, catalog]);
    const progress = useMemo(
        () => summarizeProgress(exposures, records, period, today),
        [exposures, records, period, today],
    );
    const foodsToOffer = listFoodsToOffer(records, child, catalog);
    useBarButton(useDiaryExport(child));

    if (!isLoaded) {
        return <LoadScreen />;
    }
    if (exposures.length === 0 && foodsToOffer.length === 0) {
        return (
            <ScrollScreen>
                <EmptyState
                    picture="seedling"
                    title="Progress starts with one try"
                    message="Award a food badge, and the charts will grow from there.">
                    <Button label="Award a badge" onPress={() => openScreen('Awards/PickBadge', {childId})} />
                </EmptyState>
            </ScrollScreen>
        );
    }
    return (
        <Screen>
            <ScreenList
                data={foodsToOffer}
                keyExtractor={record => record.food.id}
                renderItem={({item}) => <OfferRow record={item} child={child} today={today} />}
                ListHeaderComponent={
                    <View style={layout.listHeader}>
                        <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
                        <ProgressFigures progress={progress} />
                        <WeeklyChart key={period} weeks={progress.weeks} />
                        <VarietyChart variety={progress.variety} />
                        <Section title="Keep offering" hint="A new food can take ten tries or more." />
                    </View>
                }
                ListEmptyComponent={
                    <Notice tone="success" message="Nothing is waiting. Pin a food from its tries to see it here." />
                }
            />
        </Screen>
    );
}
