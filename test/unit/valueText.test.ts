import fc from 'fast-check';
import { formatValue, roundAsShown } from '../../src/services/patch/formatValue';
import { PARAMETER_LIST, PARAMETERS } from '../../src/services/patch/parameters';
import { parseValue } from '../../src/services/patch/parseValue';
import { clampValue, valueAt } from '../../src/services/patch/taper';
import cases from '../fixtures/valueText.json';

const SEEDED = { seed: 2, numRuns: 2000 };
const numberOf = (value) => (value === '-inf' ? -Infinity : value);
const anyRange = fc.constantFrom(...PARAMETER_LIST.filter(({ kind }) => kind === 'range'));
const anyPosition = fc.nat(10_000).map((step) => step / 10_000);

test.each(cases.format)('$id at $value reads "$text"', ({ id, value, text }) => {
  expect(formatValue(PARAMETERS[id], numberOf(value))).toBe(text);
});

test.each(cases.parse)('"$text" sets $id to $value', ({ id, text, value }) => {
  expect(parseValue(PARAMETERS[id], text)).toEqual({ value: numberOf(value) });
});

test.each(cases.refuse)('"$text" is $problem for $id', ({ id, text, problem }) => {
  expect(parseValue(PARAMETERS[id], text)).toEqual({ problem });
});

test('typing what a knob shows gives its value back, in any spelling', () => {
  const spellings = fc.subarray([
    (text) => text.replace('.', ','),
    (text) => text.replace('-', '−'),
    (text) => text.replace(' ', ''),
    (text) => text.toUpperCase(),
    (text) => `\t ${text}\u00a0`,
  ]);
  fc.assert(
    fc.property(anyRange, anyPosition, spellings, (row, position, changes) => {
      const value = roundAsShown(row, valueAt(row, position));
      const text = changes.reduce((spelled, change) => change(spelled), formatValue(row, value));
      expect(parseValue(row, text)).toEqual({ value });
    }),
    SEEDED,
  );
});

test('any text gives a legal value or a problem', () => {
  const piece = fc.constantFrom(...'0159.,-+ %k', '000', 'inf', 'ms', 'hz', 'db', '9'.repeat(400));
  fc.assert(
    fc.property(anyRange, fc.string({ unit: piece, maxLength: 6 }), (row, text) => {
      const { value, problem } = parseValue(row, text);
      expect(problem !== undefined || Object.is(value, clampValue(row, value))).toBe(true);
    }),
    SEEDED,
  );
});
