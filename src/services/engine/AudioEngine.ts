import type { MidiSettings } from '../midi/midiSettings';
import type { Band, ParameterId } from '../patch/parameters';
import type { PresetLabel } from '../patch/patchSlice';
import type { DeviceChoice, EngineEvent, EngineEventOf, SourceType } from './protocol';

/** The interface's only way to the sound. `protocol.ts` says what each call and event means. */
export interface AudioEngine {
  connect: () => void;
  /** Returns the function that removes the listener. */
  on: <Type extends EngineEvent['type']>(
    type: Type,
    listener: (event: EngineEventOf<Type>) => void,
  ) => () => void;

  setParam: (id: ParameterId, value: number) => void;
  beginGesture: (id: ParameterId) => void;
  endGesture: (id: ParameterId) => void;
  /** JSON with a `schemaVersion` and `values`, a flat map from parameter ID to stored value. */
  getState: () => Promise<string>;
  /** Takes what `getState` gives. Anything else throws and changes nothing. */
  setState: (json: string) => void;
  setPreset: (preset: PresetLabel | null) => void;
  setSolo: (bands: readonly Band[]) => void;
  setReporting: (on: boolean) => void;

  setMidi: (settings: MidiSettings) => void;
  setMidiLearning: (on: boolean) => void;

  setSource: (source: SourceType, uri: string | null) => void;
  setMonitor: (on: boolean) => void;
  setDevices: (choice: DeviceChoice) => void;
  start: () => void;
  stop: () => void;

  exportAudio: (uri: string) => void;
  cancelExport: () => void;
}
