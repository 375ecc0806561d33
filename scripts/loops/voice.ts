// What the instrument models build a note from.
import { LOOP_RATE_HZ, type Note, type Part, type Random } from './score';

export interface Loop {
  parts: Part[];
  play: (note: Note, random: Random) => Float32Array;
}

interface Overtone {
  hz: number;
  amplitude: number;
  phaseRad?: number;
  /** The time constant. Without one, the overtone holds. */
  decayS?: number;
}

/** Silence as long as a note and its release. */
export function silenceFor(note: Note, releaseS: number): Float32Array {
  return new Float32Array(note.heldFrames + Math.round(releaseS * LOOP_RATE_HZ));
}

/** Adds a sine, rung on a two-pole resonator. */
export function addOvertone(
  samples: Float32Array,
  { hz, amplitude, phaseRad = 0, decayS = Infinity }: Overtone,
): void {
  const stepRad = (2 * Math.PI * hz) / LOOP_RATE_HZ;
  const radius = Math.exp(-1 / (decayS * LOOP_RATE_HZ));
  const feedback = 2 * radius * Math.cos(stepRad);
  const audibleFrames = Math.min(samples.length, 12 * decayS * LOOP_RATE_HZ);
  let current = amplitude * Math.sin(phaseRad);
  let previous = (amplitude * Math.sin(phaseRad - stepRad)) / radius;
  for (let frame = 0; frame < audibleFrames; frame++) {
    samples[frame] = (samples[frame] ?? 0) + current;
    const next = feedback * current - radius * radius * previous;
    previous = current;
    current = next;
  }
}

/** Fades a note in, and out from the moment that its key is let go. */
export function shapeEnds(samples: Float32Array, note: Note, attackS: number): Float32Array {
  const attack = samples.subarray(0, Math.round(attackS * LOOP_RATE_HZ));
  attack.set(attack.map((sample, frame) => (sample * frame) / attack.length));
  const release = samples.subarray(note.heldFrames);
  release.set(release.map((sample, frame) => sample * (1 - frame / release.length) ** 3));
  return samples;
}
