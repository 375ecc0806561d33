import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isSamePatch } from '../patch/isSamePatch';
import type { RootState } from '../store/createStore';
import { findFactoryPreset } from './factoryPresets';
import { selectCurrentPreset } from './selectCurrentPreset';

function selectBaseline(state: RootState) {
  const { id } = selectCurrentPreset(state);
  return findFactoryPreset(id)?.values ?? state.presets.baselines[id];
}

/** Whether the sound differs from its preset, or its preset is gone. False while that is being read. */
export const selectIsEdited = createSelector(
  [(state: RootState) => state.patch.values, selectBaseline],
  (values, baseline) => baseline !== undefined && (baseline === null || !isSamePatch(values, baseline)),
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);
