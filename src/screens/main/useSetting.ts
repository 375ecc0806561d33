import { shallowEqual } from 'react-redux';
import { isCrossoverId, limitCrossovers } from '../../services/patch/crossovers';
import type { ParameterId } from '../../services/patch/parameters';
import { reachableRange } from '../../services/patch/reachableRange';
import { useAppSelector } from '../../services/store/hooks';

/** The value that the engine uses, and for a crossover the limits that its neighbours set. */
export function useSetting(id: ParameterId) {
  return {
    value: useAppSelector(({ patch }) =>
      isCrossoverId(id) ? limitCrossovers(patch.values)[id] : patch.values[id],
    ),
    limits: useAppSelector(
      ({ patch }) => (isCrossoverId(id) ? reachableRange(patch.values, id) : undefined),
      shallowEqual,
    ),
  };
}
