import { makeMutable, type SharedValue } from 'react-native-reanimated';

const TURN_RAD = 2 * Math.PI;
/** Reports arrive unevenly, so the picture closes in on their phase over this time, without a jump. */
const CATCH_UP_S = 0.15;
const AT_REST_RAD = 0.02;

export interface RotorMotion {
  speedHz: SharedValue<number>;
  /** The last report's phase, carried forward at its speed. */
  engineRad: SharedValue<number>;
  shownRad: SharedValue<number>;
}

export function createRotorMotion(phaseRad: number): RotorMotion {
  return { speedHz: makeMutable(0), engineRad: makeMutable(phaseRad), shownRad: makeMutable(phaseRad) };
}

/** Turns a rotor on by one frame. */
export function advanceRotor({ speedHz, engineRad, shownRad }: RotorMotion, elapsedS: number): void {
  'worklet';
  const turnedRad = TURN_RAD * speedHz.get() * elapsedS;
  const targetRad = (engineRad.get() + turnedRad) % TURN_RAD;
  const gapRad = engineRad.get() - shownRad.get();
  const lagRad = (gapRad - TURN_RAD * Math.round(gapRad / TURN_RAD)) * Math.exp(-elapsedS / CATCH_UP_S);
  const isAtRest = speedHz.get() === 0 && Math.abs(lagRad) < AT_REST_RAD;
  engineRad.set(targetRad);
  shownRad.set(isAtRest ? targetRad : targetRad - lagRad);
}
