import FFT from 'fft.js';
import memoize from 'lodash-es/memoize';
import sum from 'lodash-es/sum';
import { dot, type Samples } from './levels';

export interface Spectrum {
  binHz: number;
  powers: Float64Array;
}

// A Kaiser window whose leakage lies under -150 dB beyond this many bins from a tone.
const KAISER_BETA = 20;
const TONE_BINS = 8;

const transformOf = memoize((length: number) => new FFT(length));

function besselI0(x: number): number {
  let total = 1;
  for (let order = 1, term = 1; term > 1e-16 * total; order++) {
    term *= (x * x) / (4 * order * order);
    total += term;
  }
  return total;
}

const windowOf = memoize((length: number) => {
  const window = new Float64Array(length).map((_, index) =>
    besselI0(KAISER_BETA * Math.sqrt(1 - ((2 * index) / length - 1) ** 2)),
  );
  const gain = 2 / Math.sqrt(length * dot(window, window));
  return window.map((weight) => weight * gain);
});

/** The power gain at each frequency of an impulse response. */
export function responseSpectrum(samples: Samples, rateHz: number): Spectrum {
  const padded = new Float64Array(2 ** Math.ceil(Math.log2(samples.length)));
  padded.set(samples);
  const parts = new Float64Array(2 * padded.length);
  transformOf(padded.length).realTransform(parts, padded);
  const powers = new Float64Array(padded.length / 2).map(
    (_, bin) => (parts[2 * bin] ?? NaN) ** 2 + (parts[2 * bin + 1] ?? NaN) ** 2,
  );
  return { binHz: rateHz / padded.length, powers };
}

/** Of the end of a steady signal, a power of two long. The bins of a full-scale sine add up to 1. */
export function toneSpectrum(samples: Samples, rateHz: number): Spectrum {
  const end = samples.subarray(-(2 ** Math.floor(Math.log2(samples.length))));
  return responseSpectrum(
    windowOf(end.length).map((weight, index) => weight * (end[index] ?? NaN)),
    rateHz,
  );
}

export function binsBetween({ binHz, powers }: Spectrum, fromHz: number, toHz: number): Float64Array {
  return powers.subarray(Math.max(0, Math.ceil(fromHz / binHz)), Math.max(0, Math.ceil(toHz / binHz)));
}

export const powerBetween = (spectrum: Spectrum, fromHz: number, toHz: number) =>
  sum(binsBetween(spectrum, fromHz, toHz));

export const toneWidthHz = (spectrum: Spectrum) => TONE_BINS * spectrum.binHz;

export const tonePower = (spectrum: Spectrum, hz: number) =>
  powerBetween(spectrum, hz - toneWidthHz(spectrum), hz + toneWidthHz(spectrum));
