import type {OutputFile} from './files';
import {encodeWav, type Instrument, type Note, type Score, synthesizeScore} from './synthesizer';

export const SOUND_DIRECTORY = 'assets/sounds';

const MARIMBA: Instrument = [
    {frequencyRatio: 1, gain: 1, decaySeconds: 0.17},
    {frequencyRatio: 2, gain: 0.1, decaySeconds: 0.09},
    {frequencyRatio: 4, gain: 0.24, decaySeconds: 0.035},
    {frequencyRatio: 9.9, gain: 0.05, decaySeconds: 0.01},
];
const BELL: Instrument = [
    {frequencyRatio: 1, gain: 0.8, decaySeconds: 0.42},
    {frequencyRatio: 1.004, gain: 0.2, decaySeconds: 0.5},
    {frequencyRatio: 2, gain: 0.22, decaySeconds: 0.24},
    {frequencyRatio: 3.01, gain: 0.08, decaySeconds: 0.12},
    {frequencyRatio: 5.4, gain: 0.03, decaySeconds: 0.04},
];
const WOODBLOCK: Instrument = [
    {frequencyRatio: 1, gain: 1, decaySeconds: 0.028},
    {frequencyRatio: 1.58, gain: 0.5, decaySeconds: 0.018},
    {frequencyRatio: 2.71, gain: 0.35, decaySeconds: 0.012},
    {frequencyRatio: 4.3, gain: 0.15, decaySeconds: 0.007},
];

/** MIDI note numbers of the C major pentatonic scale, in which overlapping sounds stay consonant. */
const PITCHES = {
    C4: 60,
    E4: 64,
    G4: 67,
    A4: 69,
    C5: 72,
    D5: 74,
    E5: 76,
    G5: 79,
    A5: 81,
    C6: 84,
    D6: 86,
    E6: 88,
    G6: 91,
    A6: 93,
    C7: 96,
};

interface Phrase {
    startSeconds?: number;
    /** The interval between note onsets. The default, 0, plays a chord. */
    stepSeconds?: number;
    gain?: number;
}

function buildNotes(instrument: Instrument, pitchNames: (keyof typeof PITCHES)[], phrase: Phrase): Note[] {
    const {startSeconds = 0, stepSeconds = 0, gain = 1} = phrase;
    return pitchNames.map((pitchName, index) => ({
        instrument,
        pitch: PITCHES[pitchName],
        startSeconds: startSeconds + index * stepSeconds,
        gain,
    }));
}

/** The keys are file names, in snake case because Android requires it of raw resources. */
const SCORES: Record<string, Score> = {
    seal: {
        durationSeconds: 0.6,
        peakAmplitude: 0.6,
        notes: [
            ...buildNotes(WOODBLOCK, ['G4', 'C4'], {stepSeconds: 0.07}),
            ...buildNotes(MARIMBA, ['G5', 'C6'], {startSeconds: 0.16, stepSeconds: 0.09, gain: 0.6}),
        ],
    },
    shake: {
        durationSeconds: 0.62,
        peakAmplitude: 0.55,
        notes: buildNotes(WOODBLOCK, ['G4', 'E4', 'A4', 'G4', 'C5', 'A4', 'D5', 'E5'], {stepSeconds: 0.065}),
    },
    reveal: {
        durationSeconds: 1,
        peakAmplitude: 0.7,
        notes: [
            ...buildNotes(MARIMBA, ['C5', 'E5', 'G5', 'C6'], {stepSeconds: 0.075}),
            ...buildNotes(BELL, ['E6'], {startSeconds: 0.225, gain: 0.4}),
        ],
    },
    reveal_rare: {
        durationSeconds: 1.5,
        peakAmplitude: 0.78,
        notes: [
            ...buildNotes(MARIMBA, ['G4', 'C5', 'E5', 'G5', 'A5'], {stepSeconds: 0.065}),
            ...buildNotes(BELL, ['C5', 'C6', 'E6'], {startSeconds: 0.34, stepSeconds: 0.012, gain: 0.65}),
            ...buildNotes(BELL, ['G6', 'C7'], {startSeconds: 0.52, stepSeconds: 0.13, gain: 0.35}),
        ],
    },
    reveal_super_rare: {
        durationSeconds: 2.3,
        peakAmplitude: 0.88,
        notes: [
            ...buildNotes(MARIMBA, ['C4', 'G4', 'C5', 'D5', 'E5', 'G5', 'A5'], {stepSeconds: 0.05}),
            ...buildNotes(BELL, ['G4', 'G5', 'D6'], {startSeconds: 0.38, stepSeconds: 0.012, gain: 0.55}),
            ...buildNotes(BELL, ['C4', 'C5', 'E5', 'C6', 'E6'], {startSeconds: 0.64, stepSeconds: 0.012, gain: 0.65}),
            ...buildNotes(BELL, ['G6', 'E6', 'A6', 'G6', 'C7'], {startSeconds: 0.88, stepSeconds: 0.1, gain: 0.4}),
        ],
    },
    count: {
        durationSeconds: 0.16,
        peakAmplitude: 0.4,
        notes: [...buildNotes(MARIMBA, ['C6'], {gain: 1}), ...buildNotes(BELL, ['G6'], {gain: 0.2})],
    },
    celebrate: {
        durationSeconds: 1.7,
        peakAmplitude: 0.8,
        notes: [
            ...buildNotes(MARIMBA, ['G4', 'C5', 'E5', 'G5'], {stepSeconds: 0.1}),
            ...buildNotes(MARIMBA, ['E5', 'G5'], {startSeconds: 0.5, stepSeconds: 0.1}),
            ...buildNotes(BELL, ['C5', 'C6', 'E6', 'G6'], {startSeconds: 0.6, stepSeconds: 0.03, gain: 0.45}),
        ],
    },
    scan: {
        durationSeconds: 0.32,
        peakAmplitude: 0.5,
        notes: buildNotes(MARIMBA, ['A5', 'E6'], {stepSeconds: 0.08}),
    },
};

export function renderSounds(): OutputFile[] {
    return Object.entries(SCORES).map(([name, score]) => ({
        filePath: `${SOUND_DIRECTORY}/${name}.wav`,
        content: encodeWav(synthesizeScore(score)),
    }));
}
