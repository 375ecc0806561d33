import chunk from 'lodash-es/chunk';
import { peakOf } from '../sound/support/levels';
import { pitchHz } from './toneMeasures';
import { wavFile } from './wavFile';

const ENVELOPE_FRAMES = 128;

/** 10 kHz lies in band 4 alone, so one rotor modulates it. */
export const createTrebleWav = (seconds) =>
  wavFile({ seconds, signal: (timeS) => 0.25 * Math.sin(2 * Math.PI * 10_000 * timeS) });

/** A tone's amplitude over time: its extremes, and its values relative to their midpoint. */
export function getEnvelope(samples) {
  // The last block may be too short to contain a peak.
  const levels = chunk(samples, ENVELOPE_FRAMES)
    .slice(0, -1)
    .map((block) => peakOf(block));
  const [min, max] = [Math.min(...levels), Math.max(...levels)];
  return { min, max, centred: levels.map((level) => level - (min + max) / 2) };
}

export function measureTremolo(samples, sampleRateHz) {
  const { min, max, centred } = getEnvelope(samples);
  return { rateHz: pitchHz(centred, sampleRateHz / ENVELOPE_FRAMES), minToMaxRatio: min / max };
}
