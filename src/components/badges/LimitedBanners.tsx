import {makeStyles} from '@rneui/themed';
import {View} from 'react-native';
import {getCalendarDate} from '../../entities/calendarDate';
import {countDaysBetween} from '../../entities/dates';
import type {Badge} from '../../entities/types';
import {formatCount} from '../../entities/wording';
import {useNow} from '../../hooks/useNow';
import {layout} from '../../styles/layout';
import {radius, spacing} from '../../styles/tokens';
import {Artwork} from '../Artwork';
import {ChipScroller} from '../ChipScroller';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {BadgeMedal} from './BadgeMedal';

function describeTimeLeft({availableTo}: Badge, now: Date): string {
    if (availableTo === null) {
        return 'Limited edition';
    }
    const closingDate = getCalendarDate(new Date(Date.parse(availableTo) + 1));
    // A window can close in the middle of a day, and only whole days are promised.
    const dayCount = Math.max(0, countDaysBetween(getCalendarDate(now), closingDate) - 1);
    return `Limited edition · ${dayCount === 0 ? 'last day' : `${formatCount(dayCount, 'day')} left`}`;
}

/** The limited editions that are open now. Several share one row that scrolls sideways. */
export function LimitedBanners({badges, onPick}: {badges: Badge[]; onPick: (badge: Badge) => Promise<void>}) {
    const styles = useStyles();
    const now = useNow();
    const isSingle = badges.length === 1;

    const banners = badges.map(badge => (
        <Touchable
            key={badge.id}
            onPress={() => onPick(badge)}
            style={[layout.row, styles.banner, !isSingle && styles.scrollingBanner]}>
            <BadgeMedal badge={badge} size={54} />
            <View style={layout.fill}>
                <Text variant="heading">{badge.name}</Text>
                <Text variant="smallLabel" style={styles.caption}>
                    {describeTimeLeft(badge, now)}
                </Text>
            </View>
            {isSingle && <Artwork name="hourglass" size={28} />}
        </Touchable>
    ));

    return isSingle ? banners : <ChipScroller>{banners}</ChipScroller>;
}

const useStyles = makeStyles(({colors}) => ({
    banner: {padding: spacing.md, borderRadius: radius.card, backgroundColor: colors.infoSurface},
    scrollingBanner: {width: 266},
    caption: {color: colors.infoText},
}));
