import {makeStyles} from '@rneui/themed';
import {View} from 'react-native';
import {Artwork} from '../../components/Artwork';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {formatDay} from '../../entities/dates';
import {EXPOSURE_LABELS, RATING_LABELS} from '../../entities/diary/labels';
import type {Award} from '../../entities/types';
import {joinCaption} from '../../entities/wording';
import {useAppState} from '../../hooks/useApp';
import {useNavigation} from '../../hooks/useNavigation';
import {selectAuthorName} from '../../services/store/selectors';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/tokens';
import {EntryCard} from './EntryCard';

export function TimelineEntry({
    exposure,
    exposureNumber,
    today,
}: {
    exposure: Award;
    exposureNumber: number;
    today: string;
}) {
    const {id, childId, exposureLevel, rating, note, tastingDate} = exposure;
    const styles = useStyles();
    const {openScreen} = useNavigation();
    const authorName = useAppState(state => selectAuthorName(state, exposure));

    return (
        <View style={layout.equalRow}>
            <View style={[layout.centered, styles.axis]}>
                <View style={styles.line} />
                <Tag label={String(exposureNumber)} color="primary" />
            </View>
            <View style={styles.entry}>
                <EntryCard
                    title={joinCaption([
                        exposureLevel ? EXPOSURE_LABELS[exposureLevel] : 'Tried',
                        rating && RATING_LABELS[rating],
                    ])}
                    caption={joinCaption([formatDay(tastingDate, today), authorName])}
                    trailing={rating && <Artwork name={`rating-${rating}`} size={30} />}
                    onPress={() => openScreen('Awards/Show', {childId, awardId: id})}>
                    {note !== null && <Text>{note}</Text>}
                </EntryCard>
            </View>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    axis: {minWidth: 32},
    line: {position: 'absolute', top: 0, bottom: 0, width: 3, backgroundColor: colors.chartSecondary},
    entry: {flex: 1, paddingVertical: spacing.xs},
}));
