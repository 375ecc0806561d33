import fc from 'fast-check';
import mapValues from 'lodash-es/mapValues';
import set from 'lodash-es/set';
import { isSamePatch } from '../../src/services/patch/isSamePatch';
import { fromPatch, toPatch } from '../../src/services/patch/nestedPatch';
import { DEFAULT_VALUES, PARAMETER_LIST, PARAMETERS } from '../../src/services/patch/parameters';
import { clampValue, positionOf, valueAt } from '../../src/services/patch/taper';
import { anyValues, version1, WIDE_ORGAN_VALUES } from '../support/presetHelpers';

fc.configureGlobal({ seed: 31 });

test('a patch is written as version 1 wrote it', () => {
  expect(toPatch({ ...WIDE_ORGAN_VALUES, bypass: 1 })).toEqual(JSON.parse(version1('preset')).patch);
});

test('every patch comes back exactly from JSON', () => {
  fc.assert(
    fc.property(anyValues, (values) => {
      expect(fromPatch(JSON.parse(JSON.stringify(toPatch(values))))).toEqual({ values, badPaths: [] });
    }),
  );
});

test('missing fields take their defaults, and wild ones are clamped', () => {
  expect(fromPatch({ amp: { driveDb: 99 }, bands: [{}, { slowHz: -1 }], colour: 'red' })).toEqual({
    values: { ...DEFAULT_VALUES, 'amp.driveDb': 36, 'band2.slowHz': 0.05 },
    badPaths: [],
  });
});

test('crossovers apply together, and stay a third of an octave apart', () => {
  const crossoversOf = (crossoversHz) => toPatch(fromPatch({ crossoversHz }).values).crossoversHz;
  expect(crossoversOf([5000, 8000, 12000])).toEqual([5000, 8000, 12000]);
  expect(crossoversOf([1000, 1000, 10]).map(Math.round)).toEqual([1000, 1260, 1587]);
});

test('a misshapen part is named, and the rest is kept', () => {
  expect(fromPatch({ widthPct: 10, room: 'big', bands: [{ levelDb: null }] })).toEqual({
    values: { ...DEFAULT_VALUES, widthPct: 10 },
    badPaths: ['room.size', 'room.mixPct', 'bands[0].levelDb'],
  });
});

test('any JSON in any place gives legal values', () => {
  const paths = [
    'amp',
    'bands',
    'bands[2]',
    'crossoversHz',
    ...PARAMETER_LIST.flatMap((row) => row.patchPath ?? []),
  ];
  fc.assert(
    fc.property(fc.constantFrom(...paths), fc.jsonValue(), (path, json) => {
      const { values } = fromPatch(set({}, path, json));
      return PARAMETER_LIST.every((row) => values[row.id] === clampValue(row, values[row.id]));
    }),
    { numRuns: 500 },
  );
});

test("a trip through a host's 32-bit positions is no change", () => {
  const throughHost = (value, id) =>
    Math.fround(valueAt(PARAMETERS[id], Math.fround(positionOf(PARAMETERS[id], Math.fround(value)))));
  fc.assert(fc.property(anyValues, (values) => isSamePatch(values, mapValues(values, throughHost))));
});

test.each([
  ['bypass', 1, true],
  ['crossover3Hz', 4001, false],
  ['band1.slowHz', 0.801, false],
  ['band4.levelDb', -Infinity, false],
  ['tempoBpm', 120.01, false],
])('%s at %d leaves the default patch the same: %s', (id, value, isSame) => {
  expect(isSamePatch(DEFAULT_VALUES, { ...DEFAULT_VALUES, [id]: value })).toBe(isSame);
});
