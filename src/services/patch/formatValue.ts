import round from 'lodash-es/round';
import type { RangeRow } from './parameterTable';

/** Negative where the last digits are not shown: 1234 Hz reads "1.23 kHz". */
function decimalsShown(row: RangeRow, value: number): number {
  switch (row.unit) {
    case '%':
      return 0;
    case 'dB':
    case 'BPM':
      return 1;
    case 's':
      return value < 1 ? 2 : 1;
    case 'Hz':
      if (row.min < 1) return 2;
      if (row.min < 10) return 1;
      if (value < 1000) return 0;
      return value < 10_000 ? -1 : -2;
  }
}

/** The value that its text stands for, so that a knob sets exactly what it shows. */
export function roundAsShown(row: RangeRow, value: number): number {
  // Adding zero turns -0 into 0.
  return round(value, decimalsShown(row, value)) + 0;
}

/** The smallest change that shows in the text of this value. */
export function smallestStep(row: RangeRow, value: number): number {
  return 10 ** -decimalsShown(row, value);
}

/** A value with its unit in plain ASCII, as hosts show it too. */
export function formatValue(row: RangeRow, exact: number): string {
  if (exact === -Infinity) return '-inf dB';
  const value = roundAsShown(row, exact);
  const decimals = decimalsShown(row, value);
  if (decimals < 0) return `${(value / 1000).toFixed(decimals + 3)} kHz`;
  const sign = row.min < 0 && value > 0 ? '+' : '';
  return `${sign}${value.toFixed(decimals)}${row.unit === '%' ? '' : ' '}${row.unit}`;
}
