import type { PresetLabel } from '../patch/patchSlice';
import type { RootState } from '../store/createStore';
import { DEFAULT_PRESET } from './factoryPresets';

/** The preset that the sound started from. A sound with none, as in a new plugin, counts from Default. */
export const selectCurrentPreset = (state: RootState): PresetLabel => state.patch.preset ?? DEFAULT_PRESET;
