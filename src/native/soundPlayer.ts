import Sound from 'react-native-sound';

import type {SoundName, SoundPlayer} from '../services/device';
import {crashReporter} from './crashReporter';

// Android's resource names allow no capital letters.
const SOUND_FILENAMES: Record<SoundName, string> = {
    seal: 'seal.wav',
    shake: 'shake.wav',
    reveal: 'reveal.wav',
    revealRare: 'reveal_rare.wav',
    revealSuperRare: 'reveal_super_rare.wav',
    count: 'count.wav',
    celebrate: 'celebrate.wav',
    scan: 'scan.wav',
};

export function createSoundPlayer(): SoundPlayer {
    const sounds = new Map<SoundName, Sound>();

    function loadAndPlaySound(name: SoundName): void {
        // This category obeys silent mode on both platforms and does not interrupt other apps' audio.
        Sound.setCategory('Ambient');
        const sound = new Sound(SOUND_FILENAMES[name], Sound.MAIN_BUNDLE, (error: unknown) => {
            if (error) {
                crashReporter.reportError(error);
            } else {
                sound.play();
            }
        });
        sounds.set(name, sound);
    }

    return {
        playSound(name) {
            const sound = sounds.get(name);
            if (sound === undefined) {
                loadAndPlaySound(name);
            } else {
                // `play` does nothing while the sound is playing, and `stop` rewinds it.
                sound.stop(() => sound.play());
            }
        },
    };
}
