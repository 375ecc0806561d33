import { powerToDb } from '../sound/support/levels';
import { powerBetween, tonePower, toneSpectrum } from '../sound/support/spectrum';

/** The amplitude of one tone in a recording. */
export const levelAt = (samples, sampleRateHz, hz) =>
  Math.sqrt(tonePower(toneSpectrum(samples, sampleRateHz), hz));

/** How far all else lies below that tone. */
export function purityDb(samples, sampleRateHz, hz) {
  const spectrum = toneSpectrum(samples, sampleRateHz);
  const tone = tonePower(spectrum, hz);
  return powerToDb(tone / Math.abs(powerBetween(spectrum, 0, sampleRateHz / 2) - tone));
}

/** From the first rise through zero to the last. */
export function pitchHz(samples, sampleRateHz) {
  const rises = [...samples.keys()].filter((frame) => samples[frame - 1] < 0 && samples[frame] >= 0);
  return ((rises.length - 1) * sampleRateHz) / (rises.at(-1) - rises[0]);
}

/** The sharpest corner in a recording. A low tone has none, and a click is one. */
export const sharpestCorner = (samples) =>
  samples
    .subarray(2)
    .reduce(
      (most, sample, frame) => Math.max(most, Math.abs(sample - 2 * samples[frame + 1] + samples[frame])),
      0,
    );
