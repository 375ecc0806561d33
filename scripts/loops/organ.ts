import { frequencyOf, LOOP_FRAMES, LOOP_RATE_HZ, type Note, type Random } from './score';
import { addOvertone, shapeEnds, silenceFor, type Loop } from './voice';

// From 16' to 1': how far each drawbar sounds from its key, and how far it is pulled, at 3 dB a step.
const DRAWBARS = [
  { semitones: -12, pulled: 8 },
  { semitones: 7, pulled: 5 },
  { semitones: 0, pulled: 8 },
  { semitones: 12, pulled: 7 },
  { semitones: 19, pulled: 5 },
  { semitones: 24, pulled: 5 },
  { semitones: 28, pulled: 3 },
  { semitones: 31, pulled: 4 },
  { semitones: 36, pulled: 5 },
];
const HIGHEST_WHEEL = 114;
const MELODY_FROM_KEY = 69;
const CONTACT_COUNT = 9;

/** Past the highest wheel, a drawbar repeats the octave below. */
const foldBack = (key: number): number => (key > HIGHEST_WHEEL ? foldBack(key - 12) : key);

/** Wheels turn all the time, a whole number of turns in a loop, so keys that share one are in phase. */
function toneWheel(key: number, frame: number) {
  const turnsPerFrame = Math.round((frequencyOf(foldBack(key)) * LOOP_FRAMES) / LOOP_RATE_HZ) / LOOP_FRAMES;
  return { hz: turnsPerFrame * LOOP_RATE_HZ, phaseRad: 2 * Math.PI * turnsPerFrame * frame };
}

function play(note: Note, random: Random): Float32Array {
  const { key, startFrame, velocity } = note;
  const samples = silenceFor(note, 0.012);
  for (const { semitones, pulled } of DRAWBARS) {
    const amplitude = velocity * Math.SQRT2 ** (pulled - 8);
    addOvertone(samples, { ...toneWheel(key + semitones, startFrame), amplitude });
  }
  if (key >= MELODY_FROM_KEY) {
    const percussion = { amplitude: 0.9 * velocity, decayS: 0.16 };
    addOvertone(samples, { ...toneWheel(key + 19, startFrame), ...percussion });
  }
  for (let contact = 0; contact < CONTACT_COUNT; contact++) {
    const keyClick = { hz: 1500 + 6500 * random(), amplitude: 0.14 * velocity, decayS: 0.003 };
    addOvertone(samples, keyClick);
  }
  return shapeEnds(samples, note, 0.002);
}

const swing = 0.62;

/** A gospel turnaround in C on a tonewheel organ. */
export const organ: Loop = {
  play,
  parts: [
    {
      velocity: 1,
      swing,
      bars: [
        'Eb5:0.125 E5:0.875 G5:0.5 A5:0.5 E5+C6:1.5 A5:0.5',
        'D5+Ab5:1.5 B5:0.5 D6:0.5 C6:0.5 B5:1',
        'E5+C6:1.5 A5:0.5 F5+D6:1 E5+C6:0.5 G5:0.5',
        'Ab5:0.125 C5+A5:2.375 -:0.5 G5:0.5 A5:0.5',
        'Eb5+C6:0.75 -:0.25 C6:0.5 D6:0.5 Eb6:0.25 D6:0.25 C6:0.5 A5:1',
        'G5+E6:1.5 C6:0.5 G5+Db6:1 Bb5:0.5 G5:0.5',
        'F5+A5:1 C6:0.5 A5:0.5 Eb5:0.125 E5+G5:0.875 E5:0.5 D5:0.5',
        'C5+C6:2 -:0.5 A4:0.5 C5:0.5 D5:0.5',
      ],
    },
    {
      velocity: 0.5,
      swing,
      bars: [
        'G3+C4+E4:2.25 -:0.25 G3+C4+E4:1.5',
        'Ab3+D4+E4:2 Ab3+D4+F4:2',
        'G3+C4+E4:2 Bb3+D4+F4:1 Bb3+D4+E4:1',
        'A3+C4+E4+G4:2.25 -:0.25 A3+C4+F4:1.5',
        'A3+C4+Eb4+Gb4:4',
        'C4+E4+G4:2 Db4+E4+G4:2',
        'A3+C4+F4:2 B3+F4:2',
        'A3+C4+F4:1 G3+C4+E4:2 G3+B3+F4:1',
      ],
    },
    {
      velocity: 0.85,
      swing,
      bars: [
        'C3:1.75 -:0.25 G2:1 C3:1',
        'B2:1.75 -:0.25 E2:1 Ab2:1',
        'A2:2 G2:1 C3:1',
        'F2:1.75 -:0.25 C3:1 F2:1',
        'Gb2:1.75 -:0.25 A2:1 Gb2:1',
        'G2:2 A2:2',
        'D2:1 F2:1 G2:2',
        'C3:1.75 -:0.25 E2:1 G2:1',
      ],
    },
  ],
};
