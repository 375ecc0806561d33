import fc from 'fast-check';
import { CROSSOVER_IDS } from '../../src/services/patch/crossovers';
import { PARAMETER_LIST } from '../../src/services/patch/parameters';
import { parameterEdited, patchSlice } from '../../src/services/patch/patchSlice';
import { decodeValues, encodeValues } from '../../src/services/patch/storedValues';

const afterEdits = (edits) =>
  edits.map(parameterEdited).reduce(patchSlice.reducer, patchSlice.getInitialState()).values;

test('however the handles are dragged, they stay in range and a third of an octave apart', () => {
  const drag = fc.record({
    id: fc.constantFrom(...CROSSOVER_IDS),
    value: fc.oneof(fc.nat(20000), fc.double()),
  });
  fc.assert(
    fc.property(fc.array(drag, { maxLength: 30 }), (drags) => {
      const { crossover1Hz, crossover2Hz, crossover3Hz } = afterEdits(drags);
      expect(crossover1Hz).toBeGreaterThanOrEqual(40);
      expect(Math.log2(crossover2Hz / crossover1Hz)).toBeGreaterThan(1 / 3 - 1e-12);
      expect(Math.log2(crossover3Hz / crossover2Hz)).toBeGreaterThan(1 / 3 - 1e-12);
      expect(crossover3Hz).toBeLessThanOrEqual(16000);
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('whatever was set survives a trip through JSON', () => {
  const value = fc.oneof(fc.double({ min: -60, max: 300 }), fc.constantFrom(-Infinity, Infinity));
  const edit = fc.record({ id: fc.constantFrom(...PARAMETER_LIST.map(({ id }) => id)), value });
  fc.assert(
    fc.property(fc.array(edit, { minLength: 40, maxLength: 80 }), (edits) => {
      const values = afterEdits(edits);
      const reread = decodeValues(JSON.parse(JSON.stringify(encodeValues(values))));
      expect(PARAMETER_LIST.filter(({ id }) => reread[id] !== values[id])).toEqual([]);
    }),
    { seed: 6 },
  );
});
