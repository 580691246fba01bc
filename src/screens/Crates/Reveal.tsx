import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn, interpolate, ReduceMotion, useAnimatedStyle} from 'react-native-reanimated';
import {Artwork} from '../../components/Artwork';
import {BadgeMedal} from '../../components/badges/BadgeMedal';
import {Text} from '../../components/Text';
import {findMilestone} from '../../entities/diary/exposures';
import type {Award, Badge} from '../../entities/types';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useCatalog} from '../../hooks/useApp';
import {useChild, useHistory} from '../../hooks/useChild';
import {useIsShortScreen} from '../../hooks/useScreenSize';
import {layout} from '../../styles/layout';
import {brandColors, radius, spacing} from '../../styles/tokens';
import {CountingAmount} from './CountingAmount';
import {getFrameAppearance} from './frameAppearance';
import {Glow} from './Glow';
import {GoalUpdates} from './GoalUpdates';
import {SlideIn} from './SlideIn';
import {BADGE_END_MS, BURST_MS, COUNT_START_MS, DETAILS_START_MS, type Timeline} from './timeline';

/** With reduced motion the timeline starts at its end, and this fade is the whole opening. */
const FADE_IN = FadeIn.duration(400).reduceMotion(ReduceMotion.Never);

interface Props {
    award: Award;
    badge: Badge;
    timeline: Timeline;
    isSkipped: boolean;
}

function getCheer(milestone: number | undefined, isTarget: boolean): string | undefined {
    const targetCheer = isTarget ? 'You hit your target!' : undefined;
    if (milestone === undefined) {
        return targetCheer;
    }
    return milestone === 1
        ? `First try. ${targetCheer ?? 'So brave!'}`
        : `That's ${milestone} tries. ${targetCheer ?? 'Amazing!'}`;
}

/** What was in the crate. */
export function Reveal({award, badge, timeline, isSkipped}: Props) {
    const medalSize = useIsShortScreen() ? 140 : 216;
    const catalog = useCatalog();
    const {awards} = useHistory(award.childId);
    const milestone = useMemo(() => findMilestone(award, awards, catalog), [award, awards, catalog]);
    const cheer = getCheer(milestone, useChild(award.childId).targetBadgeId === badge.id);
    const appearance = getFrameAppearance(award, badge);
    useAnnouncement(badge.name);

    const medalStyle = useAnimatedStyle(() => {
        const times = [BURST_MS, BURST_MS + 280, BURST_MS + 430, BADGE_END_MS];
        return {
            opacity: timeline.get() > BURST_MS ? 1 : 0,
            transform: [
                {translateY: interpolate(timeline.get(), times, [medalSize * 0.8, -16, 6, 0], 'clamp')},
                {scale: interpolate(timeline.get(), times, [0.1, 1.18, 0.95, 1], 'clamp')},
                {rotate: `${interpolate(timeline.get(), times, [-40, 8, -3, 0], 'clamp')}deg`},
            ],
        };
    });

    return (
        <Animated.ScrollView entering={FADE_IN} contentContainerStyle={styles.content}>
            <SlideIn timeline={timeline} startMs={COUNT_START_MS} style={styles.frameLabelRow}>
                <View style={[styles.frameLabel, {backgroundColor: appearance.color}]}>
                    <Text variant="subheading" tone="ink" testID="rarity">
                        {appearance.label}
                    </Text>
                </View>
            </SlideIn>
            <Animated.View style={[layout.centered, styles.medal, medalStyle]}>
                <Glow color={appearance.color} diameter={medalSize * appearance.glowScale} />
                <BadgeMedal badge={badge} size={medalSize} rarity={award.rarity} />
            </Animated.View>
            <SlideIn timeline={timeline} startMs={COUNT_START_MS - 150} style={layout.centered}>
                <Text variant="display" tone="white" role="heading" isCentered>
                    {badge.name}
                </Text>
                {cheer !== undefined && (
                    <Text variant="heading" tone="white" isCentered>
                        {cheer}
                    </Text>
                )}
                {award.amount > 0 && (
                    <CountingAmount amount={award.amount} currency={award.currency} isSkipped={isSkipped} />
                )}
            </SlideIn>
            <SlideIn timeline={timeline} startMs={DETAILS_START_MS} style={layout.stack}>
                <View style={[layout.row, styles.fact]}>
                    <Artwork name="light-bulb" size={36} />
                    <View style={layout.fill}>
                        <Text variant="heading" tone="ink">
                            Did you know?
                        </Text>
                        <Text tone="ink" testID="fact">
                            {award.triviaShown}
                        </Text>
                    </View>
                </View>
                <GoalUpdates award={award} />
            </SlideIn>
        </Animated.ScrollView>
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm},
    frameLabelRow: {alignItems: 'center', zIndex: 1},
    frameLabel: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radius.round},
    medal: {marginTop: spacing.xs, marginBottom: spacing.md},
    fact: {padding: spacing.lg, borderRadius: radius.card, backgroundColor: brandColors.white},
});
