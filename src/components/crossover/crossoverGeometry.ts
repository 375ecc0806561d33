import { GLOBAL_ROWS } from '../../services/patch/parameterTable';

const AXIS_LOW_HZ = 20;
const AXIS_HIGH_HZ = 20_000;
const AXIS_OCTAVES = Math.log2(AXIS_HIGH_HZ / AXIS_LOW_HZ);
const CURVE_SEGMENTS = 64;
/** The slope of a fourth-order filter, 24 dB. */
const GAIN_PER_OCTAVE = 16;

export const LABEL = { width: 62, height: 22, top: 6, gap: 2 };
export const AXIS_HEIGHT = 18;

/** Where a frequency lies along the axis, from 0 to 1. */
export function getAxisFraction(frequencyHz: number): number {
  return Math.log2(frequencyHz / AXIS_LOW_HZ) / AXIS_OCTAVES;
}

// The axis and the handles' taper are both logarithmic, so a handle's travel is a section of the axis.
const TRACK_START = getAxisFraction(GLOBAL_ROWS.crossover1Hz.min);
export const TRACK_SPAN = getAxisFraction(GLOBAL_ROWS.crossover1Hz.max) - TRACK_START;

export function getSplitX(width: number, position: number): number {
  'worklet';
  return Math.round(width * (TRACK_START + TRACK_SPAN * position));
}

/** The Linkwitz-Riley response of the band between two handle positions, as an SVG path. */
export function createBandPath(width: number, height: number, lowPosition?: number, highPosition?: number) {
  'worklet';
  const lowX = lowPosition === undefined ? -Infinity : getSplitX(width, lowPosition);
  const highX = highPosition === undefined ? Infinity : getSplitX(width, highPosition);
  const octaveWidth = width / AXIS_OCTAVES;
  // Two octaves past its split a band is 48 dB down, and its curve has met the axis.
  const startX = Math.max(0, lowX - 2 * octaveWidth);
  const endX = Math.min(width, highX + 2 * octaveWidth);
  const points = [];
  for (let index = 0; index <= CURVE_SEGMENTS; index++) {
    const x = Math.round(startX + ((endX - startX) * index) / CURVE_SEGMENTS);
    const highPassGain = 1 / (1 + GAIN_PER_OCTAVE ** ((lowX - x) / octaveWidth));
    const lowPassGain = 1 / (1 + GAIN_PER_OCTAVE ** ((x - highX) / octaveWidth));
    // One point of headroom keeps the top of the stroke inside the picture.
    points.push(`${x} ${(height - highPassGain * lowPassGain * (height - 1)).toFixed(1)}`);
  }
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
