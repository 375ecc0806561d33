import { frequencyOf, LOOP_RATE_HZ, type Note, type Random } from './score';
import { addOvertone, shapeEnds, silenceFor, type Loop } from './voice';

// Both are shares of the string's length, from the bridge.
const PICK_POSITION = 0.13;
const PICKUP_POSITION = 0.21;

const PICKUP_RESONANCE_HZ = 4200;
const PICKUP_Q = 1.6;
const HIGHEST_HARMONIC_HZ = 10000;
const SUSTAIN_S = 1.4;

function pickupGain(hz: number): number {
  const ratio = hz / PICKUP_RESONANCE_HZ;
  return 1 / Math.hypot(1 - ratio * ratio, ratio / PICKUP_Q);
}

/** The first trip of a pluck along the string, as the pickup hears it. */
function pluck(trip: Float32Array, hz: number, velocity: number, random: Random): void {
  const pickPosition = PICK_POSITION * (0.85 + 0.3 * random());
  for (let harmonic = 1; harmonic * hz < HIGHEST_HARMONIC_HZ; harmonic++) {
    const comb = Math.sin(Math.PI * harmonic * pickPosition) * Math.sin(Math.PI * harmonic * PICKUP_POSITION);
    const amplitude = (velocity * comb * pickupGain(harmonic * hz)) / harmonic;
    // A stiff string scatters the phases of its harmonics.
    addOvertone(trip, { hz: harmonic * hz, amplitude, phaseRad: harmonic * random() });
  }
}

/** Karplus and Strong's string: each trip is the last one, a little quieter and duller. */
function play(note: Note, random: Random): Float32Array {
  const hz = frequencyOf(note.key);
  const tripFrames = Math.round(LOOP_RATE_HZ / hz);
  const samples = silenceFor(note, 0.18);
  pluck(samples.subarray(0, tripFrames + 1), hz, note.velocity, random);

  // The three taps' centre of gravity tunes the string, and their spread dulls it.
  const tuning = LOOP_RATE_HZ / hz - tripFrames;
  const spread = tuning * tuning + 22 / hz;
  const loss = Math.exp(-1 / (hz * SUSTAIN_S));
  for (let frame = tripFrames + 1; frame < samples.length; frame++) {
    const newer = (samples[frame - tripFrames + 1] ?? 0) * (spread - tuning);
    const older = (samples[frame - tripFrames - 1] ?? 0) * (spread + tuning);
    samples[frame] = loss * ((samples[frame - tripFrames] ?? 0) * (1 - spread) + (newer + older) / 2);
  }
  return shapeEnds(samples, note, 0.001);
}

/** Open-string arpeggios in E on a clean electric guitar. */
export const guitar: Loop = {
  play,
  parts: [
    {
      velocity: 0.7,
      rollS: 0.016,
      letRing: true,
      bars: [
        '>E2+Ab4:0.5 B2:0.5 Gb3:0.5 >E4:0.5 B3:0.5 Ab3:0.5 >Gb4:0.5 B3:0.5',
        '>Eb3+Gb4:0.5 Gb3:0.5 B3:0.5 >B4:1 Gb4:0.5 B3:0.5 Gb3:0.5',
        '>Db3+Ab4:0.5 Ab3:0.5 B3:0.5 >E4:0.5 B3:0.5 Ab3:0.5 Eb4:0.25 E4:0.25 B3:0.5',
        'A2+E3+B3+Db4+E4:1.5 B3:0.5 Db4:0.5 E3:0.5 >E4:0.5 B3:0.5',
        '>Gb2+A4:0.5 Db3:0.5 A3:0.5 >E4:0.5 B3:0.5 A3:0.5 >Ab4:0.5 E4:0.5',
        '>Ab2+B4:0.5 E3:0.5 B3:0.5 >Ab4:1 E4:0.5 B3:0.5 E3:0.5',
        '>A2+Db5:0.5 E3:0.5 Db4:0.5 >B4:0.5 E4:0.5 A3:0.5 >Ab4:0.5 E4:0.5',
        'B2+Gb3+B3+E4+Gb4:1.5 Gb4+E4+B3:1 Gb3:0.5 >Gb4:0.5 B3:0.5',
      ],
    },
  ],
};
