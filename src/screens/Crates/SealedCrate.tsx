import {StyleSheet} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';
import {Text} from '../../components/Text';
import {useIsShortScreen} from '../../hooks/useScreenSize';
import {sizes, spacing} from '../../styles/tokens';
import {AnimatedCrate} from './AnimatedCrate';
import {BURST_MS, type Timeline} from './timeline';

interface Props {
    title: string;
    caption: string;
    isGolden: boolean;
    isOpening: boolean;
    timeline: Timeline;
    onPress: () => void;
}

/** Covers the stage, so that a small child's tap lands anywhere. */
export function SealedCrate({title, caption, isGolden, isOpening, timeline, onPress}: Props) {
    const isShortScreen = useIsShortScreen();
    const textStyle = useAnimatedStyle(() => ({
        opacity: interpolate(timeline.get(), [0, BURST_MS / 2], [1, 0], 'clamp'),
    }));

    return (
        <Pressable
            accessibilityRole="button"
            accessibilityLabel={isOpening ? 'Skip ahead' : 'Tap to open'}
            accessibilityHint={title}
            onPress={onPress}
            style={[StyleSheet.absoluteFill, styles.stage]}>
            <Animated.View style={[styles.texts, textStyle]}>
                <Text variant={isShortScreen ? 'title' : 'display'} tone="white" isCentered numberOfLines={3}>
                    {title}
                </Text>
                <Text variant="label" tone="white" isCentered numberOfLines={2}>
                    {caption}
                </Text>
            </Animated.View>
            <AnimatedCrate width={isShortScreen ? 170 : 250} isGolden={isGolden} timeline={timeline} />
            <Animated.View style={textStyle}>
                <Text variant="title" tone="white">
                    Tap to open
                </Text>
            </Animated.View>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    stage: {alignItems: 'center', justifyContent: 'space-evenly', paddingTop: sizes.touchTarget},
    texts: {alignSelf: 'stretch', gap: spacing.xs, paddingHorizontal: spacing.lg},
});
