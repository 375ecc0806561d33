import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import clamp from 'lodash-es/clamp';
import xor from 'lodash-es/xor';
import { crossoverRangeHz, isCrossoverId } from './crossovers';
import { DEFAULT_VALUES, PARAMETERS, type Band, type ParameterId, type ParameterValues } from './parameters';
import { clampValue } from './taper';

export interface PresetLabel {
  id: string;
  name: string;
}

/** Every setting, and the preset that they started from. */
export interface Sound {
  values: ParameterValues;
  preset: PresetLabel | null;
}

interface PatchState extends Sound {
  soloBands: Band[];
}

const initialState: PatchState = { values: DEFAULT_VALUES, preset: null, soloBands: [] };

// Bypass is no part of a patch, so a new patch leaves it as it is.
function replaceSound(state: PatchState, { payload }: PayloadAction<Sound>): void {
  state.values = { ...payload.values, bypass: state.values.bypass };
  state.preset = payload.preset;
}

export const patchSlice = createSlice({
  name: 'patch',
  initialState,
  reducers: {
    /** The user moved a control. Outside a gesture, this is a gesture of its own. */
    parameterEdited(state, { payload: { id, value } }: PayloadAction<{ id: ParameterId; value: number }>) {
      const reachable = isCrossoverId(id) ? clamp(value, ...crossoverRangeHz(state.values, id)) : value;
      state.values[id] = clampValue(PARAMETERS[id], reachable);
    },
    /** The host or MIDI moved these, so the engine has them already. */
    parametersFollowed(state, { payload }: PayloadAction<Partial<ParameterValues>>) {
      Object.assign(state.values, payload);
    },
    /** The user chose a whole sound, which undo can take back. */
    soundLoaded: replaceSound,
    /** Start-up, undo or A/B brought a sound back, which is no step of its own. */
    soundRecalled: replaceSound,
    hostRestored(state, { payload }: PayloadAction<Sound>) {
      Object.assign(state, payload);
    },
    /** The sound was saved under this label, or its preset was renamed or deleted. */
    presetLabelled(state, { payload }: PayloadAction<PresetLabel | null>) {
      state.preset = payload;
    },
    soloToggled(state, { payload }: PayloadAction<Band>) {
      state.soloBands = xor(state.soloBands, [payload]);
    },
  },
});

export const gestureBegan = createAction<ParameterId>('patch/gestureBegan');
export const gestureEnded = createAction<ParameterId>('patch/gestureEnded');

export const {
  parameterEdited,
  parametersFollowed,
  soundLoaded,
  soundRecalled,
  hostRestored,
  presetLabelled,
  soloToggled,
} = patchSlice.actions;
