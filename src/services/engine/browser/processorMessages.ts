import type { EngineCommand, EngineEventOf } from '../protocol';
import type { Readings } from '../wasm/WasmEngine';

export const PROCESSOR_NAME = 'gyrefold';

export interface ProcessorOptions {
  wasmBytes: ArrayBuffer;
}

type SoundCommandType =
  'setParam' | 'setState' | 'getState' | 'setSolo' | 'setReporting' | 'setMidi' | 'setMidiLearning';

/** The protocol's commands that reach the audio thread, and those that only the page's player sends. */
export type ProcessorCommand =
  | Extract<EngineCommand, { type: SoundCommandType }>
  | { type: 'midi'; bytes: Uint8Array }
  | { type: 'reset' }
  | { type: 'flush' };

export type ProcessorEvent =
  | EngineEventOf<'state' | 'paramsChanged' | 'midiLearned' | 'programChange'>
  | ({ type: 'readings' } & Readings)
  | { type: 'prepared'; latencyS: number }
  | { type: 'flushed' };
