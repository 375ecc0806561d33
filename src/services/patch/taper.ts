import clamp from 'lodash-es/clamp';
import type { ChoiceRow, Row, ToggleRow } from './parameterTable';

/** The share of a fader's travel that lies between silence and its minimum. */
export const FADER_MUTE_TRAVEL = 0.04;

function lastStep(row: ChoiceRow | ToggleRow): number {
  return row.kind === 'choice' ? row.choices.length - 1 : 1;
}

/** The nearest legal value. NaN has no nearest, and becomes the default. */
export function clampValue(row: Row, value: number): number {
  if (Number.isNaN(value)) return row.defaultValue;
  if (row.kind !== 'range') return clamp(Math.round(value), 0, lastStep(row));
  if (row.taper === 'fader' && value === -Infinity) return value;
  return clamp(value, row.min, row.max);
}

/** Where a value lies along its control's travel, from 0 to 1. */
export function positionOf(row: Row, value: number): number {
  const legal = clampValue(row, value);
  if (row.kind !== 'range') return legal / lastStep(row);
  const share = (legal - row.min) / (row.max - row.min);
  switch (row.taper) {
    case 'linear':
      return share;
    case 'log':
      return Math.log(legal / row.min) / Math.log(row.max / row.min);
    case 'fader':
      return Math.max(0, FADER_MUTE_TRAVEL + (1 - FADER_MUTE_TRAVEL) * share);
  }
}

export function valueAt(row: Row, position: number): number {
  if (row.kind !== 'range') return clampValue(row, position * lastStep(row));
  const span = row.max - row.min;
  switch (row.taper) {
    case 'linear':
      return clampValue(row, row.min + span * position);
    case 'log':
      return clampValue(row, row.min * (row.max / row.min) ** position);
    case 'fader':
      if (position < FADER_MUTE_TRAVEL / 2) return -Infinity;
      return clampValue(row, row.min + (span * (position - FADER_MUTE_TRAVEL)) / (1 - FADER_MUTE_TRAVEL));
  }
}
