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
import {Text} from '../Text';
import {type PressHandler, Touchable} from '../Touchable';
import {BadgeMedal} from './BadgeMedal';

function describeTimeLeft({availableTo}: Badge, now: Date): string {
    if (availableTo === null) {
        return 'Limited edition';
    }
    const dayCount = countDaysBetween(getCalendarDate(now), getCalendarDate(new Date(availableTo)));
    return `Limited edition · ${dayCount === 0 ? 'last day' : `${formatCount(dayCount, 'day')} left`}`;
}

/** A limited edition that is open now. */
export function LimitedBanner({badge, onPress}: {badge: Badge; onPress: PressHandler}) {
    const styles = useStyles();
    const now = useNow();

    return (
        <Touchable onPress={onPress} style={[layout.row, styles.banner]}>
            <BadgeMedal badge={badge} size={54} />
            <View style={layout.fill}>
                <Text variant="heading">{badge.name}</Text>
                <Text variant="caption" style={styles.caption}>
                    {describeTimeLeft(badge, now)}
                </Text>
            </View>
            <Artwork name="hourglass" size={28} />
        </Touchable>
    );
}

const useStyles = makeStyles(({colors}) => ({
    banner: {padding: spacing.md, borderRadius: radius.card, backgroundColor: colors.infoSurface},
    caption: {color: colors.infoText},
}));
