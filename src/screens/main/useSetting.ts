import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isEqual } from 'lodash-es';
import { useMemo } from 'react';
import { isCrossoverId, limitCrossovers } from '../../services/patch/crossovers';
import type { ParameterId, ParameterValues } from '../../services/patch/parameters';
import { reachableRange } from '../../services/patch/reachableRange';
import type { RootState } from '../../services/store/createStore';
import { useAppSelector } from '../../services/store/hooks';

function settingOf(values: ParameterValues, id: ParameterId) {
  if (!isCrossoverId(id)) return { value: values[id] };
  return { value: limitCrossovers(values)[id], limits: reachableRange(values, id) };
}

const selectValues = (state: RootState) => state.patch.values;

/** The value that the engine uses, and for a crossover the limits that its neighbours set. */
export function useSetting(id: ParameterId) {
  const select = useMemo(
    () =>
      createSelector([selectValues], (values) => settingOf(values, id), {
        memoize: lruMemoize,
        argsMemoize: lruMemoize,
        memoizeOptions: { resultEqualityCheck: isEqual },
      }),
    [id],
  );
  return useAppSelector(select);
}
