import {useEffect, useRef, useState} from 'react';
import {Easing, useReducedMotion, useSharedValue, withTiming} from 'react-native-reanimated';
import type {Rarity} from '../../entities/types';
import {useFeedback} from '../../hooks/useFeedback';
import type {SoundName} from '../../services/device';
import {BURST_MS, END_MS, type Timeline} from './timeline';

type Phase = 'sealed' | 'shaking' | 'revealing' | 'settled';

/** A small child's tap often lands twice, which must not skip the opening. */
const DOUBLE_TAP_MS = 300;

const REVEAL_SOUNDS: Record<Rarity, SoundName> = {common: 'reveal', rare: 'revealRare', superRare: 'revealSuperRare'};

interface Opening {
    phase: Phase;
    timeline: Timeline;
    isSkipped: boolean;
    startOpening(): void;
    skipToEnd(): void;
}

/** Runs the timeline on the UI thread, and steps through the phases that need sound or a render. */
export function useOpening(celebration: Rarity): Opening {
    const isMotionReduced = useReducedMotion();
    const playFeedback = useFeedback();
    const timeline = useSharedValue(0);
    const startedAt = useRef(0);
    const [phase, setPhase] = useState<Phase>('sealed');
    const [isSkipped, setIsSkipped] = useState(false);
    const hasBurst = phase === 'revealing' || phase === 'settled';

    useEffect(() => {
        if (phase === 'shaking') {
            playFeedback('impact', 'shake');
            timeline.set(withTiming(END_MS, {duration: END_MS, easing: Easing.linear}));
            const timer = setTimeout(() => setPhase('revealing'), BURST_MS);
            return () => clearTimeout(timer);
        }
        if (phase === 'revealing') {
            const timer = setTimeout(() => setPhase('settled'), END_MS - BURST_MS);
            return () => clearTimeout(timer);
        }
    }, [phase, playFeedback, timeline]);

    useEffect(() => {
        if (hasBurst) {
            playFeedback('success', REVEAL_SOUNDS[celebration]);
        }
    }, [hasBurst, celebration, playFeedback]);

    function settleOpening() {
        timeline.set(END_MS);
        setIsSkipped(true);
        setPhase('settled');
    }

    function startShaking() {
        startedAt.current = Date.now();
        setPhase('shaking');
    }

    function skipToEnd() {
        if (Date.now() - startedAt.current >= DOUBLE_TAP_MS) {
            settleOpening();
        }
    }

    return {phase, timeline, isSkipped, skipToEnd, startOpening: isMotionReduced ? settleOpening : startShaking};
}
