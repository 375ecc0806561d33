import type { RangeRow, Unit } from './parameterTable';
import { clampValue } from './taper';

export type ValueProblem = 'unreadable' | 'wrongUnit' | 'ambiguous';
export type ParsedValue = { value: number } | { problem: ValueProblem };

/** What may follow a number, and the power of ten that it stands for. */
const SUFFIXES: Record<Unit, Record<string, number>> = {
  dB: { '': 0, db: 0 },
  Hz: { '': 0, hz: 0, k: 3, khz: 3 },
  s: { '': 0, s: 0, sec: 0, ms: -3 },
  '%': { '': 0, '%': 0 },
  BPM: { '': 0, bpm: 0 },
};

const SILENCE = /^- ?(?:inf|infinity|∞) ?(?:db)?$/;
const NUMBER_AND_SUFFIX = /^([+-]?) ?(\d+(?:[.,]\d*)?|[.,]\d+) ?([a-z%]*)$/;
/** As in "1 200", "1,200.5" and "1.200,5". */
const CERTAIN_THOUSANDS = /^([+-]?\d{1,3})(?: (?=\d{3}(?!\d))|,(?=\d{3}\.)|\.(?=\d{3},))/;
/** "1,200" is 1.2 to some and 1200 to others. */
const POSSIBLE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

function chooseReading(row: RangeRow, small: number, large: number): ParsedValue {
  const inRange = [small, large].find((value) => clampValue(row, value) === value);
  if (inRange !== undefined) return { value: inRange };
  const value = clampValue(row, small);
  return value === clampValue(row, large) ? { value } : { problem: 'ambiguous' };
}

/** Reads a value as people type it, and clamps it to the range. */
export function parseValue(row: RangeRow, typed: string): ParsedValue {
  const text = typed.toLowerCase().replace(/[−–]/g, '-').replace(/\s+/g, ' ').trim();
  if (row.unit === 'dB' && SILENCE.test(text)) return { value: clampValue(row, -Infinity) };

  const match = NUMBER_AND_SUFFIX.exec(text.replace(CERTAIN_THOUSANDS, '$1'));
  if (!match) return { problem: 'unreadable' };
  const [, sign = '', digits = '', suffix] = match;
  const power = Object.entries(SUFFIXES[row.unit]).find(([name]) => name === suffix)?.[1];
  if (power === undefined) return { problem: 'wrongUnit' };

  // An exponent is exact where a product is not: 1.1 × 1000 is 1100.0000000000002.
  const scaled = (exponent: number) => Number(`${sign}${digits.replace(',', '.')}e${exponent}`) + 0;
  if (POSSIBLE_THOUSANDS.test(digits)) return chooseReading(row, scaled(power), scaled(power + 3));
  return { value: clampValue(row, scaled(power)) };
}
