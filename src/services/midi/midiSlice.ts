import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import sortBy from 'lodash-es/sortBy';
import type { MidiDevices } from '../engine/protocol';
import { DEFAULT_MIDI_SETTINGS, type MidiSettings, type MidiTarget } from './midiSettings';

interface MidiState {
  settings: MidiSettings;
  /** What the next controller that moves will be mapped to. */
  learning: MidiTarget | null;
  devices: MidiDevices | null;
}

const initialState: MidiState = { settings: DEFAULT_MIDI_SETTINGS, learning: null, devices: null };

export const midiSlice = createSlice({
  name: 'midi',
  initialState,
  reducers: {
    midiSettingsChanged(state, { payload }: PayloadAction<Partial<MidiSettings>>) {
      Object.assign(state.settings, payload);
      if (!state.settings.enabled) state.learning = null;
    },
    learningStarted(state, { payload }: PayloadAction<MidiTarget>) {
      state.settings.enabled = true;
      state.learning = payload;
    },
    learningStopped(state, { payload }: PayloadAction<MidiTarget>) {
      if (state.learning === payload) state.learning = null;
    },
    controllerLearned(state, { payload: controller }: PayloadAction<number>) {
      const target = state.learning;
      if (target === null) return;
      const others = state.settings.mappings.filter(
        (mapping) => mapping.controller !== controller && mapping.target !== target,
      );
      state.settings.mappings = sortBy([...others, { controller, target }], 'controller');
      state.learning = null;
    },
    mappingRemoved(state, { payload }: PayloadAction<number>) {
      state.settings.mappings = state.settings.mappings.filter(({ controller }) => controller !== payload);
    },
    midiDevicesReported(state, { payload }: PayloadAction<MidiDevices>) {
      state.devices = payload;
      if (payload.access === 'granted') return;
      // Turned off again, the switch can ask once more.
      state.settings.enabled = false;
      state.learning = null;
    },
  },
  selectors: {
    selectMidiRefusal: ({ devices }) => (devices && devices.access !== 'granted' ? devices.access : null),
  },
});

export const {
  midiSettingsChanged,
  learningStarted,
  learningStopped,
  controllerLearned,
  mappingRemoved,
  midiDevicesReported,
} = midiSlice.actions;
export const { selectMidiRefusal } = midiSlice.selectors;
