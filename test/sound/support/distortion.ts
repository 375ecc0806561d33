import { mean, range, sumBy } from 'lodash-es';
import { powerToDb, rmsDb, toDb } from './levels';
import { STILL } from './rig';
import { powerBetween, tonePower, toneSpectrum, toneWidthHz } from './spectrum';

const AUDIBLE_HZ = 20000;

/** What the amp makes of a steady sine, with still rotors. Shares are against the fundamental. */
export function distortionOf(rig, hz, settings, levelDb = -12) {
  const input = rig.sine(hz, 1.5, levelDb);
  const output = rig.between(rig.render(input, `${STILL} ${settings}`).left, 0.5);
  const spectrum = toneSpectrum(output, rig.rateHz);
  const shareDb = (power) => powerToDb(power / tonePower(spectrum, hz));
  const margin = toneWidthHz(spectrum);
  const gapAbove = (harmonicHz) =>
    powerBetween(spectrum, harmonicHz + margin, Math.min(harmonicHz + hz - margin, AUDIBLE_HZ));
  return {
    aliasingDb: shareDb(sumBy(range(0, AUDIBLE_HZ, hz), gapAbove)),
    harmonicsDb: shareDb(
      sumBy(range(2 * hz, AUDIBLE_HZ, hz), (harmonicHz) => tonePower(spectrum, harmonicHz)),
    ),
    secondHarmonicDb: shareDb(tonePower(spectrum, 2 * hz)),
    gainDb: rmsDb(output) - rmsDb(input),
    dcDb: toDb(Math.abs(mean(output))),
  };
}

/** The share of the output that lies outside the sidebands that the spec's formulas give a sine. */
export function sidebandSpillDb(rig, hz, { speedHz = 6.5, sizePct = 50, settings = '' } = {}) {
  const index = 2 * Math.PI * hz * (sizePct / 100) * 0.0015;
  // Past this order, the Bessel terms of a phase modulation add up to less than -130 dB.
  const reachHz = speedHz * (index + 6 * Math.cbrt(index) + 4);
  const patch = `speedMode=fast room.mixPct=0 band*.fastHz=${speedHz} band*.sizePct=${sizePct} ${settings}`;
  const { left, right } = rig.render(rig.sine(hz, 2), patch);
  const spills = [left, right].map((side) => {
    const spectrum = toneSpectrum(rig.between(side, 0.4), rig.rateHz);
    const widthHz = reachHz + toneWidthHz(spectrum);
    const outside = powerBetween(spectrum, 0, hz - widthHz) + powerBetween(spectrum, hz + widthHz, Infinity);
    return outside / powerBetween(spectrum, 0, Infinity);
  });
  return powerToDb(Math.max(...spills));
}
