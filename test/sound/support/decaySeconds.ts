import { octaveAround } from './filters';
import { dot } from './levels';

/** RT60 in one octave of an impulse response: twice the time that its remaining energy takes from -5 to -35 dB. */
export function decaySeconds(response, hz, rateHz) {
  const octave = octaveAround(response, hz, rateHz);
  const total = dot(octave, octave);
  let remaining = total;
  const shares = octave.map((sample) => (remaining -= sample * sample) / total);
  const frameAt = (db) => shares.findIndex((share) => share < 10 ** (db / 10));
  return (2 * (frameAt(-35) - frameAt(-5))) / rateHz;
}
