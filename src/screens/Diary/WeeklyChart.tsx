import {makeStyles} from '@rneui/themed';
import {useState} from 'react';
import {FlatList, View} from 'react-native';
import {Card} from '../../components/Card';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {formatDate} from '../../entities/dates';
import type {Week} from '../../entities/diary/progress';
import {layout} from '../../styles/layout';
import {brandColors, radius, spacing} from '../../styles/tokens';

const MAX_BAR_HEIGHT = 104;
const MIN_COLUMN_WIDTH = 24;
/** From this width, a column has room to name its month without crowding its neighbors. */
const WIDE_COLUMN_WIDTH = 40;

function countExposures(week: Week): number {
    return week.tasteCount + week.explorationCount;
}

/** `weeks` are newest first. The newest is on the right, and older ones scroll in from the left. */
export function WeeklyChart({weeks}: {weeks: Week[]}) {
    const styles = useStyles();
    const [chartWidth, setChartWidth] = useState(0);
    const columnWidth = Math.max(MIN_COLUMN_WIDTH, chartWidth / weeks.length);
    const heightPerExposure = MAX_BAR_HEIGHT / Math.max(1, ...weeks.map(countExposures));

    function renderWeek(week: Week) {
        const {startDate, tasteCount, explorationCount} = week;
        const dayOfMonth = formatDate(startDate, 'd');
        const showsMonth = columnWidth >= WIDE_COLUMN_WIDTH || Number(dayOfMonth) <= 7;
        return (
            <View
                accessible
                aria-label={`Week of ${formatDate(startDate, 'd LLLL')}: ${tasteCount} tasted, ${explorationCount} explored`}
                style={[styles.column, {width: columnWidth}]}>
                <View style={styles.plot}>
                    <Text variant="smallLabel">{countExposures(week)}</Text>
                    <View style={styles.bar}>
                        <View style={[styles.explorations, {height: explorationCount * heightPerExposure}]} />
                        <View style={[styles.tastes, {height: tasteCount * heightPerExposure}]} />
                    </View>
                </View>
                <Text variant="smallLabel" tone="secondary" isCentered style={styles.date}>
                    {`${dayOfMonth}\n${showsMonth ? formatDate(startDate, 'LLL') : ' '}`}
                </Text>
            </View>
        );
    }

    return (
        <Card>
            <Section title="Tries each week" />
            <FlatList
                horizontal
                inverted
                data={weeks}
                initialNumToRender={14}
                keyExtractor={week => week.startDate}
                renderItem={({item}) => renderWeek(item)}
                onLayout={event => setChartWidth(event.nativeEvent.layout.width)}
            />
            <View style={layout.wrappingRow}>
                {[
                    {label: 'Tasted or ate', colorStyle: styles.tastes},
                    {label: 'Looked, smelled, touched', colorStyle: styles.explorations},
                ].map(({label, colorStyle}) => (
                    <View key={label} style={layout.tightRow}>
                        <View style={[styles.swatch, colorStyle]} />
                        <Text variant="smallLabel" tone="secondary">
                            {label}
                        </Text>
                    </View>
                ))}
            </View>
        </Card>
    );
}

const useStyles = makeStyles(({colors}) => ({
    column: {alignItems: 'center', gap: spacing.xs},
    plot: {alignSelf: 'stretch', alignItems: 'center', justifyContent: 'flex-end', height: MAX_BAR_HEIGHT + spacing.xl},
    bar: {width: '80%', minHeight: 3, borderRadius: radius.small, overflow: 'hidden', backgroundColor: colors.track},
    tastes: {backgroundColor: brandColors.leaf},
    explorations: {backgroundColor: colors.chartSecondary},
    date: {width: WIDE_COLUMN_WIDTH},
    swatch: {width: 12, height: 12, borderRadius: radius.round},
}));
