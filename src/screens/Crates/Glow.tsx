import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';

/** Android rasterizes an SVG at its layout size, so large shapes are drawn at this size and scaled up. */
export const CANVAS_SIZE = 300;

/** A soft disc of light behind the content of a parent that centers its children. */
export function Glow({color, diameter}: {color: string; diameter: number}) {
    const gradientId = useId();

    return (
        <View style={[styles.glow, {transform: [{scale: diameter / CANVAS_SIZE}]}]}>
            <Svg width={CANVAS_SIZE} height={CANVAS_SIZE} viewBox="0 0 2 2">
                <Defs>
                    <RadialGradient id={gradientId}>
                        <Stop offset={0} stopColor={color} />
                        <Stop offset={1} stopColor={color} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Circle cx={1} cy={1} r={1} fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    glow: {position: 'absolute', width: CANVAS_SIZE, height: CANVAS_SIZE, pointerEvents: 'none'},
});
