import range from 'lodash-es/range';

const AXIS_LOW_HZ = 20;
const AXIS_HIGH_HZ = 20_000;
const CURVE_POINTS = 64;

export const LABEL = { width: 62, height: 22, top: 6, gap: 2 };
export const AXIS_HEIGHT = 18;

/** Where a frequency lies along the axis, from 0 to 1. */
export function axisShareOf(frequencyHz: number): number {
  return Math.log(frequencyHz / AXIS_LOW_HZ) / Math.log(AXIS_HIGH_HZ / AXIS_LOW_HZ);
}

/** The Linkwitz-Riley response of the band between two splits. The outer bands lack one of them. */
export function bandCurve(width: number, height: number, lowHz = 0, highHz = Infinity): string {
  // Two octaves past its split a band is 48 dB down, and its curve has met the axis.
  const fromHz = Math.max(AXIS_LOW_HZ, lowHz / 4);
  const toHz = Math.min(AXIS_HIGH_HZ, highHz * 4);
  const points = range(CURVE_POINTS + 1).map((index) => {
    const frequencyHz = fromHz * (toHz / fromHz) ** (index / CURVE_POINTS);
    const gain = 1 / (1 + (lowHz / frequencyHz) ** 4) / (1 + (frequencyHz / highHz) ** 4);
    // One point of headroom keeps the top of the stroke inside the picture.
    return `${(width * axisShareOf(frequencyHz)).toFixed(1)} ${(height - gain * (height - 1)).toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}

/** The middles of the labels: as near their splits as they can be without overlapping or leaving the axis. */
export function spreadLabels(splitXs: number[], width: number): number[] {
  'worklet';
  const pitch = LABEL.width + LABEL.gap;
  return splitXs.map((_x, index) => {
    // Where each label would put this one, if it stayed in place and pushed its neighbours aside.
    const pushed = splitXs.map((x, other) => x + (index - other) * pitch);
    const middle = (Math.max(...pushed.slice(0, index + 1)) + Math.min(...pushed.slice(index))) / 2;
    const leftmost = (index + 0.5) * pitch;
    const rightmost = width - (splitXs.length - index - 0.5) * pitch;
    return Math.min(Math.max(middle, leftmost), rightmost);
  });
}
