import { limitCrossovers } from './crossovers';
import { PARAMETER_LIST, type ParameterValues } from './parameters';
import { positionOf } from './taper';

// A host keeps each value as a 32-bit position on its taper, which moves it by a few parts in 10⁷.
const POSITION_TOLERANCE = 2e-6;

const PATCH_PARAMETERS = PARAMETER_LIST.filter(({ patchPath }) => patchPath !== null);

/** Whether two sets of values make the same sound, bypass aside. */
export function isSamePatch(first: ParameterValues, second: ParameterValues): boolean {
  const firstHeard = { ...first, ...limitCrossovers(first) };
  const secondHeard = { ...second, ...limitCrossovers(second) };
  return PATCH_PARAMETERS.every(
    (row) =>
      Math.abs(positionOf(row, firstHeard[row.id]) - positionOf(row, secondHeard[row.id])) <=
      POSITION_TOLERANCE,
  );
}
