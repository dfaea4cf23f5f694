// Synthesises the sound effects in assets/sounds/. Usage: node scripts/generate-sounds.mjs
import { mkdirSync, writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = new URL('../assets/sounds/', import.meta.url);

const SAMPLE_RATE_HZ = 22050;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32767;
const WAV_HEADER_BYTES = 44;

// Every note starts and ends at zero amplitude, because a discontinuity is audible as a click.
const ATTACK_SECONDS = 0.006;
const RELEASE_SECONDS = 0.03;

/** Number of exponential time constants in the duration of a note. */
const DECAY_RATE = 4;

/** Amplitudes of the fundamental and its overtones. Each overtone decays faster than the last. */
const HARMONIC_AMPLITUDES = [1, 0.3, 0.08];

/** Phone speakers attenuate frequencies below about 300 Hz, so no pitch is lower. */
const PITCH_HZ = { E4: 329.63, G4: 392, C5: 523.25, E5: 659.26, G5: 783.99, A5: 880, C6: 1046.5 };

/** `peakAmplitude` is a fraction of full scale. */
const SOUNDS = {
  correct: {
    peakAmplitude: 0.45,
    notes: [
      { pitch: 'G5', startSeconds: 0, durationSeconds: 0.16 },
      { pitch: 'C6', startSeconds: 0.08, durationSeconds: 0.26 },
    ],
  },
  wrong: {
    peakAmplitude: 0.45,
    notes: [
      { pitch: 'G4', startSeconds: 0, durationSeconds: 0.16 },
      { pitch: 'E4', startSeconds: 0.11, durationSeconds: 0.25 },
    ],
  },
  tick: {
    peakAmplitude: 0.3,
    notes: [{ pitch: 'A5', startSeconds: 0, durationSeconds: 0.09 }],
  },
  celebration: {
    peakAmplitude: 0.5,
    notes: [
      { pitch: 'C5', startSeconds: 0, durationSeconds: 0.24 },
      { pitch: 'E5', startSeconds: 0.1, durationSeconds: 0.24 },
      { pitch: 'G5', startSeconds: 0.2, durationSeconds: 0.24 },
      { pitch: 'E5', startSeconds: 0.32, durationSeconds: 0.58 },
      { pitch: 'C6', startSeconds: 0.32, durationSeconds: 0.58 },
    ],
  },
};

/** Raised-cosine ramp from 0 at `progress` <= 0 to 1 at `progress` >= 1. */
function computeRamp(progress) {
  const clampedProgress = Math.min(Math.max(progress, 0), 1);
  return (1 - Math.cos(Math.PI * clampedProgress)) / 2;
}

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

function sampleNote({ pitch, startSeconds, durationSeconds }, timeSeconds) {
  const elapsedSeconds = timeSeconds - startSeconds;
  const attack = computeRamp(elapsedSeconds / ATTACK_SECONDS);
  const release = computeRamp((durationSeconds - elapsedSeconds) / RELEASE_SECONDS);
  const harmonics = HARMONIC_AMPLITUDES.map((amplitude, index) => {
    const harmonicNumber = index + 1;
    const decay = Math.exp((-DECAY_RATE * harmonicNumber * elapsedSeconds) / durationSeconds);
    const phase = 2 * Math.PI * PITCH_HZ[pitch] * harmonicNumber * elapsedSeconds;
    return amplitude * decay * Math.sin(phase);
  });
  return attack * release * sumValues(harmonics);
}

function synthesiseSound({ notes, peakAmplitude }) {
  const endSeconds = Math.max(...notes.map((note) => note.startSeconds + note.durationSeconds));
  const samples = Array.from({ length: Math.ceil(endSeconds * SAMPLE_RATE_HZ) }, (_, index) =>
    sumValues(notes.map((note) => sampleNote(note, index / SAMPLE_RATE_HZ))),
  );
  const gain = peakAmplitude / Math.max(...samples.map(Math.abs));
  return samples.map((sample) => sample * gain);
}

/** Encodes `samples`, each in [-1, 1], as a mono 16-bit PCM WAV file. */
function encodeWav(samples) {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4); // RIFF chunk size
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // Format tag: PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28); // Byte rate
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32); // Block alignment
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    const offset = WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE;
    wav.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), offset);
  });
  return wav;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, sound] of Object.entries(SOUNDS)) {
  const wav = encodeWav(synthesiseSound(sound));
  writeFileSync(new URL(`${name}.wav`, OUTPUT_DIRECTORY), wav);
  console.log(`${name}.wav: ${wav.length} bytes`);
}
