import type { AppThunk } from '../store/createStore';
import { inTurn, type PresetTask } from './presetTasks';
import type { PresetSummary } from './preset';
import { findStaleIds, readListing, type Corrections } from './presetIndex';
import { listingFailed, presetsListed } from './presetsSlice';

/** Brings the store's list up to date with storage. It is a step of a task, and rejects on a failure. */
export const relist =
  (corrections?: Corrections): AppThunk<Promise<PresetSummary[]>> =>
  async (dispatch, _getState, { presetStorage }) => {
    const listing = await readListing(presetStorage, corrections);
    dispatch(presetsListed(listing));
    return listing.presets;
  };

const relistInTurn = (corrections?: Corrections): PresetTask =>
  inTurn((dispatch) => dispatch(relist(corrections)).then(() => true));

/** Shows the list from the index at once, and then checks it against the records. */
export const listPresets =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { presetStorage }) => {
    try {
      await dispatch(relistInTurn());
      const staleIds = await findStaleIds(presetStorage);
      if (staleIds.length > 0) await dispatch(relistInTurn({ staleIds }));
    } catch {
      dispatch(listingFailed());
    }
  };
