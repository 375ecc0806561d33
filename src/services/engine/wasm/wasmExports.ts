/** A byte offset into the module's memory. */
export type Address = number;

/** C++ returns a boolean as a number. */
type Flag = 0 | 1;

/** The functions of engine/wasm. Parameters and enumerations cross as their indices. */
export interface WasmExports {
  memory: WebAssembly.Memory;
  /** Runs the C++ constructors, and so comes first. */
  _initialize(): void;

  prepare(sampleRateHz: number): void;
  reset(): void;
  setParameter(parameter: number, value: number): void;
  setParameters(values: Address): void;
  valuesBuffer(): Address;
  parameter(parameter: number): number;
  setSolo(bandBits: number): void;
  /** NaN stands for a missing value. */
  setTransport(tempoBpm: number, positionBeats: number): void;
  maxBlockFrames(): number;
  leftBuffer(): Address;
  rightBuffer(): Address;
  process(frameCount: number): void;
  takeReadings(): Address;
  latencyFrames(): number;
  tailSeconds(): number;

  setMidiTarget(controller: number, kind: number, parameter: number): void;
  configureMidi(channel: number, pedalMode: number, pedalReversed: boolean): void;
  setMidiLearning(learning: boolean): void;
  handleMidi(status: number, first: number, second: number, byteCount: number): number;
  outcomeBuffer(): Address;

  startBounce(values: Address, sampleRateHz: number, sourceFrames: number): Flag;
  isBounceDone(): Flag;
  bounceFirstFrame(): number;
  bounceFrameCount(): number;
  bounceLeft(): Address;
  bounceRight(): Address;
  renderBounce(): Flag;
  bounceBytes(): Address;
  bounceByteCount(): number;
  bounceProgress(): number;
  bounceGainDb(): number;
}
