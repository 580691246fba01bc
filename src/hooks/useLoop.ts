import {useEffect} from 'react';
import {
    cancelAnimation,
    Easing,
    type SharedValue,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';

/** Runs from 0 to 1 again and again on the UI thread. Reanimated holds it still when motion is reduced. */
export function useLoop(periodMs: number): SharedValue<number> {
    const progress = useSharedValue(0);

    useEffect(() => {
        progress.set(withRepeat(withTiming(1, {duration: periodMs, easing: Easing.linear}), -1));
        return () => cancelAnimation(progress);
    }, [progress, periodMs]);

    return progress;
}
