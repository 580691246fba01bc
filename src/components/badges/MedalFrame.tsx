import {useTheme} from '@rneui/themed';
import {type ReactNode, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, LinearGradient, Stop} from 'react-native-svg';
import type {Rarity} from '../../entities/types';
import {layout} from '../../styles/layout';
import {brandColors, frameGradients, radius} from '../../styles/tokens';
import {Artwork} from '../Artwork';

export type Frame = Rarity | 'quest' | 'unearned';

/** The center and size of each gem, as fractions of the frame. The count tells frames apart without color. */
const GEMS: Partial<Record<Frame, {x: number; y: number; size: number}[]>> = {
    rare: [{x: 0.5, y: 0.96, size: 0.3}],
    superRare: [
        {x: 0.22, y: 0.86, size: 0.22},
        {x: 0.5, y: 0.96, size: 0.3},
        {x: 0.78, y: 0.86, size: 0.22},
    ],
};

function GradientDisc({colors, size}: {colors: readonly string[]; size: number}) {
    const gradientId = useId();

    return (
        <Svg width={size} height={size} viewBox="0 0 2 2" style={StyleSheet.absoluteFill}>
            <Defs>
                <LinearGradient id={gradientId} x1="0.1" y1="0.1" x2="0.9" y2="0.9">
                    {colors.map((color, index) => (
                        <Stop key={color} offset={index / (colors.length - 1)} stopColor={color} />
                    ))}
                </LinearGradient>
            </Defs>
            <Circle cx={1} cy={1} r={1} fill={`url(#${gradientId})`} />
        </Svg>
    );
}

interface Props {
    frame: Frame;
    size: number;
    tint: string;
    children: ReactNode;
}

export function MedalFrame({frame, size, tint, children}: Props) {
    const {colors} = useTheme().theme;
    const isUnearned = frame === 'unearned';
    const isPlain = isUnearned || frame === 'common';
    const face = {
        width: size * 0.87,
        height: size * 0.87,
        padding: size * 0.03,
        backgroundColor: isUnearned ? colors.surface : brandColors.white,
    };

    return (
        <View
            style={[
                layout.centered,
                styles.round,
                {width: size, height: size},
                isPlain && {backgroundColor: isUnearned ? colors.unearnedFrame : colors.frame},
            ]}>
            {!isPlain && <GradientDisc colors={frameGradients[frame]} size={size} />}
            <View style={[styles.round, face]}>
                <View
                    style={[
                        layout.centered,
                        styles.picture,
                        {backgroundColor: isUnearned ? colors.unearnedFace : tint},
                    ]}>
                    {children}
                </View>
            </View>
            {GEMS[frame]?.map(gem => (
                <Artwork
                    key={gem.x}
                    name="gem"
                    size={gem.size * size}
                    style={[styles.gem, {left: (gem.x - gem.size / 2) * size, top: (gem.y - gem.size / 2) * size}]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    round: {borderRadius: radius.round},
    picture: {flex: 1, borderRadius: radius.round, overflow: 'hidden'},
    gem: {position: 'absolute'},
});
