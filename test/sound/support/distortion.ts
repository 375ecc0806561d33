import mean from 'lodash-es/mean';
import { distortionIn, spillDbIn } from './impurity';
import { rmsDb, toDb } from './levels';
import { STILL } from './rig';
import { toneSpectrum } from './spectrum';

/** What the amp makes of a steady sine, with still rotors. */
export function distortionOf(rig, hz, settings, levelDb = -12) {
  const input = rig.sine(hz, 1.5, levelDb);
  const output = rig.between(rig.render(input, `${STILL} ${settings}`).left, 0.5);
  return {
    ...distortionIn(toneSpectrum(output, rig.rateHz), hz),
    gainDb: rmsDb(output) - rmsDb(input),
    dcDb: toDb(Math.abs(mean(output))),
  };
}

/** The spill of the worse side, with the rotors on Fast and no room. */
export function sidebandSpillDb(rig, hz, { speedHz = 6.5, sizePct = 50, settings = '' } = {}) {
  const patch = `speedMode=fast room.mixPct=0 band*.fastHz=${speedHz} band*.sizePct=${sizePct} ${settings}`;
  const { left, right } = rig.render(rig.sine(hz, 2), patch);
  const spectra = [left, right].map((side) => toneSpectrum(rig.between(side, 0.4), rig.rateHz));
  return Math.max(...spectra.map((spectrum) => spillDbIn(spectrum, hz, speedHz, sizePct)));
}
