import noop from 'lodash-es/noop';
import { v4 as createId } from 'uuid';
import type { AppThunk } from '../store/createStore';
import { FACTORY_PRESETS } from './factoryPresets';
import { relist } from './listPresets';
import type { Preset, PresetDraft, PresetSummary } from './preset';
import { createNamer } from './presetNames';
import { removeRecords, writeRecords } from './presetRecords';
import { listingFailed } from './presetsSlice';
import { numberPresets } from './programNumbers';

export const namerBeside = (others: readonly PresetSummary[]) =>
  createNamer([...FACTORY_PRESETS, ...others].map(({ name }) => name));

export const storePresets =
  (presets: readonly Preset[]): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { presetStorage }) => {
    await writeRecords(presetStorage, presets);
    // They are safe now, so a list that cannot be read is no failure to save.
    await dispatch(relist({ written: presets })).catch(() => dispatch(listingFailed()));
  };

/** Stores all of the drafts or none, each under a new ID, so that nothing can be overwritten. */
export const addPresets =
  (drafts: readonly PresetDraft[], others: readonly PresetSummary[]): AppThunk<Promise<Preset[]>> =>
  async (dispatch, _getState, { presetStorage }) => {
    const freeName = namerBeside(others);
    const now = new Date().toISOString();
    const named = drafts.map(({ name, values, program = null, createdAt = now }) => ({
      id: createId(),
      name: freeName(name),
      program,
      createdAt,
      updatedAt: now,
      values,
    }));
    const presets = numberPresets(named, others);
    try {
      await dispatch(storePresets(presets));
      return presets;
    } catch (error) {
      await removeRecords(presetStorage, presets).catch(noop);
      throw error;
    }
  };
