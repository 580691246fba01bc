import {useEffect, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
    Easing,
    interpolate,
    type SharedValue,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import {confettiColors} from '../styles/tokens';

const DURATION_MS = 4200;

function createTrajectory() {
    return {
        sideways: Math.random() - 0.5,
        lift: Math.random() * 0.45 - 0.08,
        fall: 0.5 + Math.random() * 0.6,
        spinDegrees: (Math.random() - 0.5) * 2000,
    };
}

function ConfettiPiece({progress, color}: {progress: SharedValue<number>; color: string | undefined}) {
    const {width, height} = useWindowDimensions();
    const [{sideways, lift, fall, spinDegrees}] = useState(createTrajectory);

    const motionStyle = useAnimatedStyle(() => {
        const time = progress.get();
        const burst = 1 - (1 - time) ** 9;
        return {
            opacity: interpolate(time, [0, 0.02, 0.8, 1], [0, 1, 1, 0]),
            transform: [
                {translateX: sideways * width * burst + Math.sin(time * 12 + spinDegrees) * 12},
                {translateY: (fall * time ** 2 - lift * burst) * height},
                {rotate: `${spinDegrees * time}deg`},
            ],
        };
    });

    return <Animated.View style={[styles.piece, {backgroundColor: color}, motionStyle]} />;
}

/** One burst that falls behind the siblings after it. Reanimated skips it when motion is reduced. */
export function Confetti({pieceCount}: {pieceCount: number}) {
    const progress = useSharedValue(0);

    useEffect(() => progress.set(withTiming(1, {duration: DURATION_MS, easing: Easing.linear})), [progress]);

    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
            {Array.from({length: pieceCount}, (_, index) => (
                <ConfettiPiece key={index} progress={progress} color={confettiColors[index % confettiColors.length]} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    layer: {overflow: 'hidden', pointerEvents: 'none'},
    piece: {position: 'absolute', top: '36%', left: '50%', width: 14, height: 9, borderRadius: 3},
});
