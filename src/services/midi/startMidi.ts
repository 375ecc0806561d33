import type { ServiceContext } from '../store/ServiceContext';
import { controllerLearned, midiDevicesReported, midiSettingsChanged } from './midiSlice';

/** Keeps the engine's MIDI mapper in step with the settings. */
export function startMidi({ services, dispatch, getState, onChange, onEngine }: ServiceContext): void {
  const { engine, standalone } = services;

  // Where opening MIDI raises a permission prompt, it stays shut until the user turns it on.
  if (standalone?.midiNeedsPermission) dispatch(midiSettingsChanged({ enabled: false }));

  onChange((state) => state.midi.settings, engine.setMidi);
  onChange((state) => state.midi.learning !== null, engine.setMidiLearning);
  onEngine('ready', () => {
    if (standalone) engine.setMidi(getState().midi.settings);
  });
  onEngine('restored', ({ midi }) => dispatch(midiSettingsChanged(midi)));
  onEngine('midiLearned', ({ controller }) => dispatch(controllerLearned(controller)));
  onEngine('midiDevices', ({ access, names }) => dispatch(midiDevicesReported({ access, names })));
}
