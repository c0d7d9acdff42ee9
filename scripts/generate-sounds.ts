// Synthesizes assets/sounds/*.wav. Run `npx tsx scripts/generate-sounds.ts` from the repository root.
// 16-bit linear PCM in WAV is accepted by iOS notifications, AlarmKit, Android's MediaPlayer and expo-audio.
import { writeFileSync } from 'node:fs';

import type { AlarmSound } from '../lib/model';

const SAMPLE_RATE_HZ = 16_000;
const PHRASE_SECONDS = 2.5;
const PHRASE_COUNT = 4;
const ATTACK_SECONDS = 0.003;
const RELEASE_SECONDS = 0.12;
const PEAK_AMPLITUDE = 0.95;

type Overtone = { frequencyRatio: number; amplitude: number; decaySeconds: number };
type Note = { startSeconds: number; frequencyHz: number };
type Phrase = { overtones: Overtone[]; notes: Note[] };

const PHRASES: Record<AlarmSound, Phrase> = {
  // Two double strikes of a counter bell. The detuned fundamental produces the beating of struck metal.
  bell: {
    overtones: [
      { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.55 },
      { frequencyRatio: 1.004, amplitude: 0.35, decaySeconds: 0.6 },
      { frequencyRatio: 2, amplitude: 0.4, decaySeconds: 0.3 },
      { frequencyRatio: 2.76, amplitude: 0.3, decaySeconds: 0.16 },
      { frequencyRatio: 5.4, amplitude: 0.12, decaySeconds: 0.05 },
    ],
    notes: [0, 0.25, 0.9, 1.15].map((startSeconds) => ({ startSeconds, frequencyHz: 1320 })),
  },
  // A G major arpeggio on tuned bars.
  chime: {
    overtones: [
      { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.42 },
      { frequencyRatio: 2, amplitude: 0.25, decaySeconds: 0.2 },
      { frequencyRatio: 4, amplitude: 0.15, decaySeconds: 0.07 },
    ],
    notes: [784, 987.8, 1174.7, 1568, 1174.7, 1568].map((frequencyHz, index) => ({
      startSeconds: index * 0.24,
      frequencyHz,
    })),
  },
  // The clapper of a wind-up kitchen timer, at 20 strikes per second.
  timer: {
    overtones: [
      { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.09 },
      { frequencyRatio: 1.5, amplitude: 0.35, decaySeconds: 0.06 },
      { frequencyRatio: 2.7, amplitude: 0.25, decaySeconds: 0.03 },
    ],
    notes: Array.from({ length: 32 }, (_, index) => ({ startSeconds: index * 0.05, frequencyHz: 2000 })),
  },
};

function computeSample({ overtones, notes }: Phrase, seconds: number): number {
  let sample = 0;
  for (const note of notes.filter(({ startSeconds }) => startSeconds <= seconds)) {
    const elapsedSeconds = seconds - note.startSeconds;
    const attack = Math.min(1, elapsedSeconds / ATTACK_SECONDS);
    for (const { frequencyRatio, amplitude, decaySeconds } of overtones) {
      const phase = 2 * Math.PI * note.frequencyHz * frequencyRatio * elapsedSeconds;
      sample += attack * amplitude * Math.exp(-elapsedSeconds / decaySeconds) * Math.sin(phase);
    }
  }
  // The release ends the phrase at zero, so that it loops without a click.
  return sample * Math.min(1, (PHRASE_SECONDS - seconds) / RELEASE_SECONDS);
}

function renderPcm(phrase: Phrase): Buffer {
  const samples = Array.from({ length: PHRASE_SECONDS * SAMPLE_RATE_HZ }, (_, index) =>
    computeSample(phrase, index / SAMPLE_RATE_HZ)
  );
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const pcm = Int16Array.from(samples, (sample) => Math.round((sample / peak) * PEAK_AMPLITUDE * 0x7fff));
  return Buffer.concat(Array.from({ length: PHRASE_COUNT }, () => Buffer.from(pcm.buffer)));
}

function encodeWav(pcm: Buffer): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + pcm.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // Linear PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(pcm.length, 40);
  return Buffer.concat([header, pcm]);
}

for (const [sound, phrase] of Object.entries(PHRASES)) {
  writeFileSync(`assets/sounds/${sound}.wav`, encodeWav(renderPcm(phrase)));
}
