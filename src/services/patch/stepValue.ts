import { roundAsShown, smallestStep } from './formatValue';
import type { RangeRow, Row } from './parameterTable';
import { clampValue, positionOf, valueAt } from './taper';

const STEP_DB = 0.5;
/** A step along a log taper, as a share of the travel. */
const STEP_TRAVEL = 0.01;

function coarseStep(row: RangeRow, value: number, steps: number): number {
  if (row.taper === 'log') return valueAt(row, positionOf(row, value) + steps * STEP_TRAVEL);
  return value + steps * (row.unit === 'dB' ? STEP_DB : 1);
}

/** Where some presses of a key or notches of a wheel lead. A fine step is the last digit shown. */
export function stepValue(row: Row, value: number, steps: number, isFine: boolean): number {
  if (row.kind !== 'range') return clampValue(row, value + steps);
  if (value === -Infinity) return steps > 0 ? row.min : value;
  if (row.taper === 'fader' && value === row.min && steps < 0) return -Infinity;
  const fine = roundAsShown(row, value + steps * smallestStep(row, value));
  const coarse = roundAsShown(row, coarseStep(row, value, steps));
  return clampValue(row, isFine || coarse === value ? fine : coarse);
}
