import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../language/languages';

export const KNOB_SENSITIVITIES = ['low', 'normal', 'high'] as const;
export type KnobSensitivity = (typeof KNOB_SENSITIVITIES)[number];

interface Preferences {
  language: Language | 'device';
  knobSensitivity: KnobSensitivity;
}

interface SettingsState extends Preferences {
  /** False until the stored settings have been read, or found unreadable. */
  isRestored: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = { language: 'device', knobSensitivity: 'normal' };

const initialState: SettingsState = { ...DEFAULT_PREFERENCES, isRestored: false };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    preferencesChanged(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, payload);
    },
    settingsRestored(state) {
      state.isRestored = true;
    },
  },
});

export const { preferencesChanged, settingsRestored } = settingsSlice.actions;
