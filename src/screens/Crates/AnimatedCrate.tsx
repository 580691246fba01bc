import {StyleSheet, View} from 'react-native';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';
import CrateBody from '../../../assets/svg/crate-body.svg';
import CrateLid from '../../../assets/svg/crate-lid.svg';
import GoldenCrateBody from '../../../assets/svg/golden-crate-body.svg';
import GoldenCrateLid from '../../../assets/svg/golden-crate-lid.svg';
import {Artwork} from '../../components/Artwork';
import {measureCrate} from '../../components/Crate';
import {useLoop} from '../../hooks/useLoop';
import {brandColors} from '../../styles/tokens';
import {BADGE_END_MS, BURST_MS, SQUASH_END_MS, type Timeline} from './timeline';

const BOB_PERIOD_MS = 2200;
const SHAKE_PERIOD_MS = 130;

interface Props {
    width: number;
    isGolden: boolean;
    timeline: Timeline;
}

/** Bobs while sealed. After the tap it squashes, shakes harder and harder, loses its lid and drops away. */
export function AnimatedCrate({width, isGolden, timeline}: Props) {
    const {container, lid, body} = measureCrate(width);
    const [Body, Lid] = isGolden ? [GoldenCrateBody, GoldenCrateLid] : [CrateBody, CrateLid];
    const bob = useLoop(BOB_PERIOD_MS);

    const crateStyle = useAnimatedStyle(() => {
        const time = timeline.get();
        const bobAngle = bob.get() * 2 * Math.PI;
        const squash = interpolate(
            time,
            [0, SQUASH_END_MS, 320, BURST_MS - 80, BURST_MS],
            [0, 0.2, -0.05, 0.12, -0.1],
            'clamp',
        );
        const shakeDegrees = interpolate(time, [SQUASH_END_MS, BURST_MS - 60, BURST_MS], [0, 11, 0], 'clamp');
        const drop = interpolate(time, [BURST_MS, BADGE_END_MS], [0, width * 0.7], 'clamp');
        return {
            transform: [
                {translateY: Math.sin(bobAngle) * 8 + drop},
                {
                    rotate: `${Math.cos(bobAngle) * -3 + Math.sin((time / SHAKE_PERIOD_MS) * 2 * Math.PI) * shakeDegrees}deg`,
                },
                {scaleX: 1 + squash},
                {scaleY: 1 - squash},
            ],
        };
    });
    const lidStyle = useAnimatedStyle(() => {
        const flight = interpolate(timeline.get(), [BURST_MS, BADGE_END_MS], [0, 1], 'clamp');
        return {
            transform: [
                {translateX: flight * width * 0.8},
                {translateY: -flight * width * 2.2},
                {rotate: `${flight * 110}deg`},
            ],
        };
    });
    const fadeStyle = useAnimatedStyle(() => ({
        opacity: interpolate(timeline.get(), [BURST_MS + 200, BADGE_END_MS - 100], [1, 0], 'clamp'),
    }));
    const sparkleStyle = useAnimatedStyle(() => ({transform: [{scale: 1 + Math.sin(bob.get() * 4 * Math.PI) * 0.15}]}));

    return (
        <Animated.View style={fadeStyle}>
            <View style={styles.shadow} />
            <Animated.View style={[container, styles.crate, crateStyle]}>
                <Body style={body} />
                <Animated.View style={[lid, lidStyle]}>
                    <Lid width={lid.width} height={lid.height} />
                </Animated.View>
            </Animated.View>
            {[styles.leftSparkle, styles.rightSparkle].map((position, index) => (
                <Animated.View key={index} style={[position, sparkleStyle]}>
                    <Artwork name="sparkles" size={width * 0.17} />
                </Animated.View>
            ))}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    crate: {transformOrigin: 'center bottom'},
    shadow: {
        position: 'absolute',
        right: '8%',
        bottom: '-13%',
        left: '8%',
        height: '8%',
        borderRadius: '50%',
        backgroundColor: brandColors.revealTrack,
    },
    leftSparkle: {position: 'absolute', top: '2%', left: '-10%'},
    rightSparkle: {position: 'absolute', top: '-10%', right: '-12%'},
});
