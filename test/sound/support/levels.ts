export type Samples = Float32Array | Float64Array;

export const toDb = (gain: number) => 20 * Math.log10(gain);
export const fromDb = (db: number) => 10 ** (db / 20);
export const powerToDb = (power: number) => 10 * Math.log10(power);

/** NaN if any sample is, so that no limit passes on a broken signal. */
export function peakOf(samples: Samples): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) peak = Math.max(peak, Math.abs(samples[index] ?? NaN));
  return peak;
}

export function dot(first: Samples, second: Samples): number {
  let total = 0;
  for (let index = 0; index < first.length; index++) total += (first[index] ?? NaN) * (second[index] ?? NaN);
  return total;
}

export const peakDb = (samples: Samples) => toDb(peakOf(samples));
export const rmsDb = (samples: Samples) => powerToDb(dot(samples, samples) / samples.length);

export const correlation = (first: Samples, second: Samples) =>
  dot(first, second) / Math.sqrt(dot(first, first) * dot(second, second));

export const scale = (samples: Samples, gain: number) => samples.map((sample) => sample * gain);

export const subtract = (first: Samples, second: Samples) =>
  first.map((sample, index) => sample - (second[index] ?? NaN));

/** The largest difference between two signals, in dBFS. */
export const differenceDb = (first: Samples, second: Samples) => peakDb(subtract(first, second));
