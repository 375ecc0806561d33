// What does not belong in the spectrum of a processed sine.
import range from 'lodash-es/range';
import sumBy from 'lodash-es/sumBy';
import { powerToDb } from './levels';
import { powerBetween, tonePower, toneWidthHz, type Spectrum } from './spectrum';

const AUDIBLE_HZ = 20000;

/** Each is against the fundamental. Aliasing is all that lies between the harmonics. */
export function distortionIn(spectrum: Spectrum, hz: number) {
  const shareDb = (power: number) => powerToDb(power / tonePower(spectrum, hz));
  const margin = toneWidthHz(spectrum);
  const harmonicAt = (harmonicHz: number) => tonePower(spectrum, harmonicHz);
  const gapAbove = (harmonicHz: number) =>
    powerBetween(spectrum, harmonicHz + margin, Math.min(harmonicHz + hz - margin, AUDIBLE_HZ));
  return {
    aliasingDb: shareDb(sumBy(range(0, AUDIBLE_HZ, hz), gapAbove)),
    harmonicsDb: shareDb(sumBy(range(2 * hz, AUDIBLE_HZ, hz), harmonicAt)),
    secondHarmonicDb: shareDb(harmonicAt(2 * hz)),
  };
}

/** The share of the energy outside the sidebands that a rotor's formulas give a sine. */
export function spillDbIn(spectrum: Spectrum, hz: number, speedHz = 6.5, sizePct = 50): number {
  const index = 2 * Math.PI * hz * (sizePct / 100) * 0.0015;
  // Past this order, the Bessel terms of a phase modulation add up to less than -130 dB.
  const widthHz = speedHz * (index + 6 * Math.cbrt(index) + 4) + toneWidthHz(spectrum);
  const outside = powerBetween(spectrum, 0, hz - widthHz) + powerBetween(spectrum, hz + widthHz, Infinity);
  return powerToDb(outside / powerBetween(spectrum, 0, Infinity));
}
