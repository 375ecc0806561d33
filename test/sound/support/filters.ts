// The measuring filters, from Robert Bristow-Johnson's formulas. They share nothing with the engine's.
import range from 'lodash-es/range';
import { dot, powerToDb } from './levels';

function biquad(samples, [b0, b1, b2], [a0, a1, a2]) {
  const output = new Float32Array(samples.length);
  const gain = 1 / a0;
  for (let frame = 0, first = 0, second = 0; frame < samples.length; frame++) {
    const filtered = gain * (b0 * samples[frame] + first);
    first = b1 * samples[frame] - a1 * filtered + second;
    second = b2 * samples[frame] - a2 * filtered;
    output[frame] = filtered;
  }
  return output;
}

/** Eighth-order Butterworth. `side` is 1 for a low-pass and -1 for a high-pass. */
function butterworth(samples, cornerHz, rateHz, side) {
  const angle = (2 * Math.PI * cornerHz) / rateHz;
  const outer = (1 - side * Math.cos(angle)) / 2;
  return range(4).reduce((signal, section) => {
    const alpha = Math.sin(angle) * Math.cos((Math.PI * (2 * section + 1)) / 16);
    return biquad(signal, [outer, 2 * side * outer, outer], [1 + alpha, -2 * Math.cos(angle), 1 - alpha]);
  }, samples);
}

export const lowPass = (samples, cornerHz, rateHz) => butterworth(samples, cornerHz, rateHz, 1);
export const highPass = (samples, cornerHz, rateHz) => butterworth(samples, cornerHz, rateHz, -1);

export const octaveAround = (samples, hz, rateHz) =>
  lowPass(highPass(samples, hz / Math.SQRT2, rateHz), hz * Math.SQRT2, rateHz);

/** Ungated loudness in LUFS, with the K-weighting that ITU-R BS.1770 gives for 48 kHz. */
export function loudnessAt48kHz({ left, right }) {
  const [leftPower, rightPower] = [left, right].map((side) => {
    const shelved = biquad(side, [1.53512486, -2.69169619, 1.19839281], [1, -1.69065929, 0.73248077]);
    const weighted = biquad(shelved, [1, -2, 1], [1, -1.99004745, 0.99007225]);
    return dot(weighted, weighted) / weighted.length;
  });
  return powerToDb(leftPower + rightPower) - 0.691;
}
