const SAMPLE_RATE = 22050;
const BYTES_PER_SAMPLE = 2;
const MAXIMUM_SAMPLE = 32767;
const WAV_HEADER_SIZE = 44;
/** A waveform that starts or stops away from zero clicks, so notes ramp in and the sound ramps out. */
const ATTACK_SECONDS = 0.004;
const FADE_OUT_FRACTION = 0.25;

interface Overtone {
    frequencyRatio: number;
    gain: number;
    decaySeconds: number;
}

export type Instrument = Overtone[];

export interface Note {
    instrument: Instrument;
    /** MIDI note number: 60 is middle C and 69 is 440 Hz. */
    pitch: number;
    startSeconds: number;
    gain: number;
}

export interface Score {
    durationSeconds: number;
    /** The amplitude, between 0 and 1, to which the loudest sample is normalized. */
    peakAmplitude: number;
    notes: Note[];
}

function sampleNote({instrument, pitch, startSeconds, gain}: Note, timeSeconds: number): number {
    const elapsedSeconds = timeSeconds - startSeconds;
    if (elapsedSeconds <= 0) {
        return 0;
    }
    const fundamentalFrequency = 440 * 2 ** ((pitch - 69) / 12);
    let sample = 0;
    for (const overtone of instrument) {
        const frequency = fundamentalFrequency * overtone.frequencyRatio;
        // An overtone above the Nyquist frequency would alias to an unrelated pitch.
        if (frequency < SAMPLE_RATE / 2) {
            const decay = Math.exp(-elapsedSeconds / overtone.decaySeconds);
            sample += overtone.gain * decay * Math.sin(2 * Math.PI * frequency * elapsedSeconds);
        }
    }
    return sample * gain * Math.min(1, elapsedSeconds / ATTACK_SECONDS);
}

export function synthesizeScore({durationSeconds, peakAmplitude, notes}: Score): number[] {
    const sampleCount = Math.round(durationSeconds * SAMPLE_RATE);
    const samples = Array.from({length: sampleCount}, (_, index) => {
        const fadeOut = Math.min(1, (sampleCount - 1 - index) / (sampleCount * FADE_OUT_FRACTION));
        return fadeOut * notes.reduce((sum, note) => sum + sampleNote(note, index / SAMPLE_RATE), 0);
    });
    const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
    return samples.map(sample => (sample / peak) * peakAmplitude);
}

/** Encodes `samples`, each between -1 and 1, as mono 16-bit PCM. */
export function encodeWav(samples: number[]): Buffer {
    const dataSize = samples.length * BYTES_PER_SAMPLE;
    const wav = Buffer.alloc(WAV_HEADER_SIZE + dataSize);
    wav.write('RIFF', 0);
    wav.writeUInt32LE(wav.length - 8, 4);
    wav.write('WAVEfmt ', 8);
    wav.writeUInt32LE(16, 16); // Format chunk size
    wav.writeUInt16LE(1, 20); // Format tag: PCM
    wav.writeUInt16LE(1, 22); // Channel count
    wav.writeUInt32LE(SAMPLE_RATE, 24);
    wav.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
    wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
    wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
    wav.write('data', 36);
    wav.writeUInt32LE(dataSize, 40);
    samples.forEach((sample, index) => {
        wav.writeInt16LE(Math.round(sample * MAXIMUM_SAMPLE), WAV_HEADER_SIZE + index * BYTES_PER_SAMPLE);
    });
    return wav;
}
