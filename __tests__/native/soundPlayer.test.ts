import {existsSync} from 'node:fs';
import {join} from 'node:path';
import Sound from 'react-native-sound';

import {crashReporter} from '../../src/native/crashReporter';
import {createSoundPlayer} from '../../src/native/soundPlayer';

const mockSound = {play: jest.fn(), stop: jest.fn(onStop => onStop())};

jest.mock('react-native-sound', () =>
    Object.assign(
        jest.fn(() => mockSound),
        {setCategory: jest.fn()},
    ),
);
jest.mock('../../src/native/crashReporter', () => ({crashReporter: {reportError: jest.fn()}}));

function finishLoading(error = null) {
    Sound.mock.lastCall[2](error);
}

beforeEach(() => jest.clearAllMocks());

test('uses the audio category that obeys the mute switch', () => {
    createSoundPlayer().playSound('seal');

    expect(Sound.setCategory).toHaveBeenCalledWith('Ambient');
});

test('loads a sound once and plays it at every call', () => {
    const soundPlayer = createSoundPlayer();
    soundPlayer.playSound('count');
    finishLoading();

    soundPlayer.playSound('count');

    expect(Sound).toHaveBeenCalledTimes(1);
    expect(mockSound.play).toHaveBeenCalledTimes(2);
});

test('reports a sound that cannot be loaded', () => {
    createSoundPlayer().playSound('scan');

    finishLoading({message: 'resource not found'});

    expect(crashReporter.reportError).toHaveBeenCalledWith({message: 'resource not found'});
});

test.each(['seal', 'shake', 'reveal', 'revealRare', 'revealSuperRare', 'count', 'celebrate', 'scan'])(
    'loads %s from a file in assets/sounds',
    name => {
        createSoundPlayer().playSound(name);

        expect(existsSync(join(__dirname, '../../assets/sounds', Sound.mock.lastCall[0]))).toBe(true);
    },
);
