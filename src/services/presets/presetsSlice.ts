import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ParameterValues } from '../patch/parameters';
import type { Listing } from './presetIndex';

interface PresetsState {
  /** Null until it is first needed: start-up never reads the library. */
  listing: Listing | null;
  hasListingFailed: boolean;
  /** Each user preset's values as this window loaded or saved them, by ID. Null for one that is gone. */
  baselines: Record<string, ParameterValues | null>;
}

const initialState: PresetsState = { listing: null, hasListingFailed: false, baselines: {} };

export const presetsSlice = createSlice({
  name: 'presets',
  initialState,
  reducers: {
    presetsListed(state, { payload }: PayloadAction<Listing>) {
      // Immer would walk every preset of a listing that is not frozen already.
      state.listing = Object.freeze(payload);
      state.hasListingFailed = false;
    },
    listingFailed(state) {
      state.hasListingFailed = true;
    },
    baselineSet(state, { payload }: PayloadAction<{ id: string; values: ParameterValues | null }>) {
      state.baselines[payload.id] = payload.values;
    },
  },
});

export const { presetsListed, listingFailed, baselineSet } = presetsSlice.actions;
