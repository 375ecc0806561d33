import { createSlice } from '@reduxjs/toolkit';
import type { Language } from '../language/languages';

export const KNOB_SENSITIVITIES = ['low', 'normal', 'high'] as const;
export type KnobSensitivity = (typeof KNOB_SENSITIVITIES)[number];

interface SettingsState {
  /** False until the stored settings have been read, or found unreadable. */
  isRestored: boolean;
  language: Language | 'device';
  knobSensitivity: KnobSensitivity;
}

const initialState: SettingsState = { isRestored: true, language: 'device', knobSensitivity: 'normal' };

export const settingsSlice = createSlice({ name: 'settings', initialState, reducers: {} });
