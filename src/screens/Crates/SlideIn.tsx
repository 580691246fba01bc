import type {ReactNode} from 'react';
import type {ViewStyle} from 'react-native';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';
import type {Timeline} from './timeline';

const DURATION_MS = 300;

interface Props {
    timeline: Timeline;
    startMs: number;
    style?: ViewStyle;
    children: ReactNode;
}

export function SlideIn({timeline, startMs, style, children}: Props) {
    const motionStyle = useAnimatedStyle(() => {
        const progress = interpolate(timeline.get(), [startMs, startMs + DURATION_MS], [0, 1], 'clamp');
        return {opacity: progress, transform: [{translateY: (1 - progress) ** 2 * 28}]};
    });

    return <Animated.View style={[style, motionStyle]}>{children}</Animated.View>;
}
