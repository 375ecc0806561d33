import max from 'lodash-es/max';
import min from 'lodash-es/min';
import { powerToDb, scale } from './levels';
import { binsBetween, responseSpectrum } from './spectrum';

// Small enough that even Hot answers it linearly.
const IMPULSE = 1e-4;

/** The engine's answer to a unit impulse at `atS`, from that moment on. */
export function impulseResponse(rig, settings, { atS = 0, seconds = 0.6, ...options } = {}) {
  const input = rig.silence(atS + seconds);
  input[rig.frames(atS)] = IMPULSE;
  const { left, right, engine } = rig.render(input, settings, options);
  const normalise = (side) => scale(rig.between(side, atS), 1 / IMPULSE);
  return { left: normalise(left), right: normalise(right), engine };
}

export function frequencyResponse(rig, settings, options = {}) {
  const { left, right } = impulseResponse(rig, settings, options);
  const spectra = [left, right].map((side) => responseSpectrum(side, rig.rateHz));

  function gainDbAt(hz) {
    const { powers, binHz } = spectra[0];
    const below = Math.floor(hz / binHz);
    const share = hz / binHz - below;
    return (1 - share) * powerToDb(powers[below]) + share * powerToDb(powers[below + 1]);
  }

  /** The lowest and highest gain of either side. */
  function extremesDb(fromHz = 20, toHz = 16000) {
    const sides = spectra.map((spectrum) => binsBetween(spectrum, fromHz, toHz));
    return [min(sides.map(min)), max(sides.map(max))].map(powerToDb);
  }

  function rippleDb(fromHz?, toHz?) {
    const [lowest, highest] = extremesDb(fromHz, toHz);
    return highest - lowest;
  }

  /** Ripple that also counts any distance from 0 dB. */
  function unityErrorDb(fromHz?, toHz?) {
    const [lowest, highest] = extremesDb(fromHz, toHz);
    return Math.max(highest, 0) - Math.min(lowest, 0);
  }

  return { gainDbAt, rippleDb, unityErrorDb };
}
