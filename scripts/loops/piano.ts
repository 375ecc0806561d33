import { frequencyOf, LOOP_RATE_HZ, type Note } from './score';
import { addOvertone, shapeEnds, silenceFor, type Loop } from './voice';

// A tine is a bar clamped at one end. Its upper modes are the bell in the attack.
const UPPER_MODES = [
  { ratio: 7.02, amplitude: 0.035, decayS: 0.3 },
  { ratio: 17.6, amplitude: 0.009, decayS: 0.12 },
];
const HIGHEST_MODE_HZ = 10000;

// In widths of the pickup's field. Off centre, a wide swing gives even harmonics: the bark of a hard note.
const PICKUP_OFFSET = 0.5;
const fluxAt = (displacement: number) =>
  1 / (1 + (displacement - PICKUP_OFFSET) * (displacement - PICKUP_OFFSET));

function play(note: Note): Float32Array {
  const hz = frequencyOf(note.key);
  const swing = 1.5 * note.velocity ** 1.5 * (220 / hz) ** 0.35;
  const samples = silenceFor(note, 0.14);
  addOvertone(samples, { hz, amplitude: swing, decayS: 1.7 * Math.sqrt(220 / hz) });
  for (const { ratio, amplitude, decayS } of UPPER_MODES) {
    if (hz * ratio < HIGHEST_MODE_HZ)
      addOvertone(samples, { hz: hz * ratio, amplitude: swing * amplitude, decayS });
  }
  const hammerThump = { hz: 70, amplitude: 0.25 * swing, decayS: 0.015 };
  addOvertone(samples, hammerThump);

  // A coil's voltage follows the change in flux.
  const gain = (note.velocity * LOOP_RATE_HZ) / hz;
  let lastFlux = fluxAt(0);
  samples.forEach((displacement, frame) => {
    const flux = fluxAt(displacement);
    samples[frame] = gain * (flux - lastFlux);
    lastFlux = flux;
  });
  return shapeEnds(samples, note, 0.001);
}

const swing = 0.56;

/** A soul ballad round the circle of fifths in C minor, on a tine piano. */
export const piano: Loop = {
  play,
  parts: [
    {
      velocity: 0.78,
      swing,
      bars: [
        '-:1 G4:0.5 Ab4:0.5 C5:0.5 >G5:1.5',
        'F5:1.5 D5:0.5 C5:1 Bb4:0.5 C5:0.5',
        'Db5:0.125 >D5:1.375 Bb4:1.5 -:0.5 F5:0.5',
        '>G5:1 Eb5:0.5 C5:2 -:0.5',
        '-:0.5 F5:0.5 G5:0.5 >Ab5:1.5 G5:0.5 F5:0.5',
        '>Eb5+Bb5:1.5 Ab5:0.5 G5:0.5 F5:0.5 Eb5:0.5 B4:0.5',
        'D5:0.25 Eb5:0.25 D5:1 Bb4:0.5 C5:2',
        '-:1 E5:0.5 >Ab5:1 E5:0.5 Db5:0.5 C5:0.5',
      ],
    },
    {
      velocity: 0.56,
      swing,
      rollS: 0.011,
      bars: [
        'Ab3+C4+Eb4+G4:2.25 -:0.25 Ab3+C4+Eb4:1.5',
        'Ab3+D4+G4:1.25 -:0.25 >Ab3+C4+D4+G4:2.5',
        'G3+Bb3+D4+F4:2.25 -:0.25 G3+Bb3+D4+F4:1.5',
        'G3+C4+Eb4:2 >Bb3+Eb4+G4:0.75 -:0.25 G3+C4+Eb4:1',
        'Ab3+C4+F4:2.25 -:0.25 Ab3+C4+F4:1.5',
        'F3+B3+Eb4:1.25 -:0.25 >F3+B3+Eb4+Ab4:2.5',
        'Bb3+Eb4+G4:2.25 -:0.25 >G3+Bb3+D4+Eb4:1.5',
        'Bb3+E4+Ab4:2 Bb3+Db4+E4:2',
      ],
    },
    {
      velocity: 0.75,
      swing,
      bars: [
        '>F2:3 C3:0.5 F2:0.5',
        'Bb1:3 -:0.5 Bb2:0.5',
        '>Eb2:3 Bb2:0.5 Eb2:0.5',
        'Ab2:3.5 Eb2:0.5',
        '>D2:3 -:0.5 Ab2:0.5',
        'G2:3 -:0.5 G2:0.5',
        '>C2:3 G2:1',
        'C2:2 E2:1.5 Gb2:0.5',
      ],
    },
  ],
};
