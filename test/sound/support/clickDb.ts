import { highPass } from './filters';
import { peakDb } from './levels';

const LEVEL_DB = -24;

/** The highest peak above 4 kHz from 0.2 s on, against the quiet 110 Hz sine that plays meanwhile. */
export function clickDb(rig, settings, { seconds = 0.6, ...options } = {}) {
  // An abrupt start would itself ring on in the room.
  const input = rig.sine(110, seconds, LEVEL_DB);
  const onset = rig.between(input, 0, 0.05);
  onset.set(onset.map((sample, frame) => sample * Math.sin((Math.PI * frame) / (2 * onset.length)) ** 2));

  const { left, right } = rig.render(input, settings, options);
  const peaksDb = [left, right].map((side) => peakDb(rig.between(highPass(side, 4000, rig.rateHz), 0.2)));
  return Math.max(...peaksDb) - LEVEL_DB;
}
