import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Defs, Path, RadialGradient, Stop} from 'react-native-svg';
import {useLoop} from '../../hooks/useLoop';
import {layout} from '../../styles/layout';
import {brandColors} from '../../styles/tokens';
import {CANVAS_SIZE, Glow} from './Glow';

const RAY_COUNT = 14;
const ROTATION_PERIOD_MS = 40000;

function formatPoint(turns: number): string {
    const angle = turns * 2 * Math.PI;
    return `${(100 * Math.cos(angle)).toFixed(2)} ${(100 * Math.sin(angle)).toFixed(2)}`;
}

const RAYS_PATH = Array.from(
    {length: RAY_COUNT},
    (_, index) => `M0 0L${formatPoint(index / RAY_COUNT)}L${formatPoint((index + 0.45) / RAY_COUNT)}Z`,
).join('');

/** The purple glow and its slowly turning rays. */
export function Backdrop() {
    const {height} = useWindowDimensions();
    const turns = useLoop(ROTATION_PERIOD_MS);
    const scale = (height * 1.05) / CANVAS_SIZE;
    const raysStyle = useAnimatedStyle(() => ({transform: [{scale}, {rotate: `${turns.get() * 360}deg`}]}));

    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.clip]}>
            <View style={[layout.centered, styles.focus]}>
                <Glow color={brandColors.revealCenter} diameter={height * 1.25} />
                <Animated.View style={raysStyle}>
                    <Svg width={CANVAS_SIZE} height={CANVAS_SIZE} viewBox="-100 -100 200 200">
                        <Defs>
                            <RadialGradient id="rays" cx={0} cy={0} r={100} gradientUnits="userSpaceOnUse">
                                <Stop offset={0.05} stopColor={brandColors.white} stopOpacity={0} />
                                <Stop offset={0.35} stopColor={brandColors.white} stopOpacity={0.14} />
                                <Stop offset={1} stopColor={brandColors.white} stopOpacity={0} />
                            </RadialGradient>
                        </Defs>
                        <Path d={RAYS_PATH} fill="url(#rays)" />
                    </Svg>
                </Animated.View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({clip: {overflow: 'hidden'}, focus: {height: '70%'}});
