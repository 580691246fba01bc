import {useCallback} from 'react';
import type {HapticPattern, SoundName} from '../services/device';
import {useServices} from './useApp';

/** Returns a function that plays a haptic pattern, and a sound unless sound is switched off. */
export function useFeedback(): (pattern: HapticPattern, soundName?: SoundName) => void {
    const {device, store} = useServices();

    return useCallback(
        (pattern, soundName) => {
            device.haptics.playHaptic(pattern);
            if (soundName && store.getState().preferences.isSoundEnabled) {
                device.soundPlayer.playSound(soundName);
            }
        },
        [device, store],
    );
}
