// engine/tests/dsp/SharedRulesTest.cpp holds the C++ side to the same cases.
import zipObject from 'lodash-es/zipObject';
import { CROSSOVER_IDS, limitCrossovers } from '../../src/services/patch/crossovers';
import { PARAMETERS } from '../../src/services/patch/parameters';
import { positionOf, valueAt } from '../../src/services/patch/taper';
import cases from '../fixtures/sharedRules.json';

const numberOf = (value) => (value === '-inf' ? -Infinity : value);

test.each(cases.crossovers)('crossovers $wanted become $limited', ({ wanted, limited }) => {
  const expected = limited.map((hz) => expect.closeTo(hz));
  expect(limitCrossovers(zipObject(CROSSOVER_IDS, wanted))).toEqual(zipObject(CROSSOVER_IDS, expected));
});

test.each(cases.positionOf)('$id of $value lies at $position', ({ id, value, position }) => {
  expect(positionOf(PARAMETERS[id], numberOf(value))).toBeCloseTo(position, 5);
});

test.each(cases.valueAt)('$id at $position is $value', ({ id, value, position }) => {
  expect(valueAt(PARAMETERS[id], position)).toBeCloseTo(numberOf(value), 4);
});
