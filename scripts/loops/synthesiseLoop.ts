import { seededRandom } from '../seededRandom';
import { guitar } from './guitar';
import { organ } from './organ';
import { piano } from './piano';
import { LOOP_FRAMES, perform } from './score';
import type { Loop } from './voice';

export const LOOPS = { organ, piano, guitar };

// -7 dBFS in 16 bits, so that the default 6 dB of Drive leaves the Clean amp linear.
const PEAK = 14636;

/** Mono samples. Notes that outlast the loop ring on into its start, so that it has no seam. */
export function synthesiseLoop({ parts, play }: Loop): Int16Array {
  const random = seededRandom(1);
  const mix = new Float32Array(LOOP_FRAMES);
  for (const note of parts.flatMap((part) => perform(part, random))) {
    play(note, random).forEach((sample, offset) => {
      const frame = (note.startFrame + offset) % mix.length;
      mix[frame] = (mix[frame] ?? 0) + sample;
    });
  }
  const peak = mix.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
  return new Int16Array(mix.map((sample) => Math.round((sample * PEAK) / peak)));
}
