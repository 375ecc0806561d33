// The messages between the interface and the engine, in every shell. Each survives a trip through JSON.
import type { MidiSettings } from '../midi/midiSettings';
import type { Band, ParameterId, PerBand } from '../patch/parameters';
import type { PresetLabel } from '../patch/patchSlice';
import type { StoredValue, StoredValues } from '../patch/storedValues';

export const REPORTS_PER_SECOND = 30;
export const METER_FLOOR_DB = -100;

/** Peaks since the last report, from `METER_FLOOR_DB` up. Above 0 is a clip. */
export interface Meters {
  inputDb: number;
  outputDb: number;
  bandsDb: PerBand<number>;
}

export interface RotorReading {
  currentHz: number;
  phaseRad: number;
}

export type SourceType = 'input' | 'file';

/** `both` sums the first two channels, so an instrument in either jack is heard on both sides. */
export const INPUT_CHANNELS = ['both', 'first', 'second', 'stereo'] as const;
export type InputChannels = (typeof INPUT_CHANNELS)[number];

/** Null leaves the choice to the system, as does a device that is gone. */
export interface DeviceChoice {
  inputId: string | null;
  outputId: string | null;
  inputChannels: InputChannels;
  bufferFrames: number | null;
}

export interface Device {
  id: string;
  name: string;
}

/** What is in use and what could be. A list is empty where the shell offers no choice. */
export interface DeviceReport {
  input: Device | null;
  output: Device | null;
  inputs: Device[];
  outputs: Device[];
  /** 0, like the latency, until a native shell has opened its device. */
  sampleRateHz: number;
  latencyMs: number;
  bufferFrames: number | null;
  bufferFrameChoices: number[];
  /** `likely` is the built-in microphone with the built-in speaker. `none` is a route known to be safe. */
  feedbackRisk: 'likely' | 'unknown' | 'none';
}

export interface MidiDevices {
  access: 'granted' | 'denied' | 'unsupported';
  names: string[];
}

export type EngineCommand =
  // Brings the engine up, stopped, or up again after a failure. Answered by `ready` or `failed`.
  | { type: 'connect' }
  | { type: 'setParam'; id: ParameterId; value: StoredValue }
  | { type: 'beginGesture' | 'endGesture'; id: ParameterId }
  // Applies all of these at once, and leaves the others alone.
  | { type: 'setState'; values: StoredValues }
  | { type: 'getState' }
  | { type: 'setPreset'; preset: PresetLabel | null }
  | { type: 'setSolo'; bands: readonly Band[] }
  // Meters and rotors are sent only while this is on, as it is after `connect`.
  | { type: 'setReporting'; on: boolean }
  | { type: 'setMidi'; settings: MidiSettings }
  | { type: 'setMidiLearning'; on: boolean }
  // A file's URI comes from the shell's own picker, or is `demo:organ`, `demo:piano` or `demo:guitar`.
  | { type: 'setSource'; source: SourceType; uri: string | null }
  | { type: 'setMonitor'; on: boolean }
  | { type: 'setDevices'; choice: DeviceChoice }
  | { type: 'start' | 'stop' }
  // Renders a file through the current patch, without bypass or solo, to a temporary 24-bit WAV.
  | { type: 'exportAudio'; uri: string }
  | { type: 'cancelExport' };

export type EngineEvent =
  // Commands sent before this may have been dropped.
  | { type: 'ready' }
  | { type: 'failed'; message: string }
  // Whether audio is flowing. While it is, meters and rotors come `REPORTS_PER_SECOND` times a second.
  | { type: 'running'; on: boolean }
  | ({ type: 'meters' } & Meters)
  | { type: 'rotors'; rotors: PerBand<RotorReading> }
  | { type: 'state'; values: StoredValues }
  // The host or MIDI moved these. The interface's own commands never come back.
  | { type: 'paramsChanged'; values: StoredValues }
  // Plugin only: sent before `ready`, and whenever the host loads a state.
  | { type: 'restored'; values: StoredValues; preset: PresetLabel | null; midi: MidiSettings }
  | { type: 'hostTempo'; tempoBpm: number | null }
  | { type: 'devices'; report: DeviceReport }
  // For these two the shell has already stopped and turned the monitor off. Only `start` resumes.
  | { type: 'routeChanged' }
  | { type: 'interrupted' }
  | { type: 'inputError'; reason: 'denied' | 'unavailable' }
  | { type: 'fileLoaded'; uri: string; durationS: number }
  // The shell stays silent until it is given another source.
  | { type: 'fileError'; uri: string; reason: 'unplayable' | 'tooLarge' | 'tooLong' }
  | ({ type: 'midiDevices' } & MidiDevices)
  | { type: 'midiLearned'; controller: number }
  | { type: 'programChange'; program: number }
  | { type: 'exportProgress'; share: number }
  | { type: 'exportFinished'; uri: string; reducedByDb: number }
  | { type: 'exportFailed'; message: string };

export type EngineEventOf<Type extends EngineEvent['type']> = Extract<EngineEvent, { type: Type }>;

/** All that a shell supplies: the worklet's port, the TurboModule or the web view. */
export interface EngineTransport {
  send: (command: EngineCommand) => void;
  /** Returns the function that removes the listener. */
  onMessage: (listener: (event: EngineEvent) => void) => () => void;
}
