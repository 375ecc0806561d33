import { PEDAL_MODES, type MidiSettings } from '../../midi/midiSettings';
import {
  PARAMETER_LIST,
  type Band,
  type ParameterId,
  type ParameterValues,
  type PerBand,
} from '../../patch/parameters';
import type { Address, WasmExports } from './wasmExports';

export interface RotorState {
  currentHz: number;
  phaseRad: number;
  envelopeDb: number;
}

/** Peaks are linear, since the last reading. */
export interface Readings {
  inputPeak: number;
  outputPeak: number;
  bandPeaks: PerBand<number>;
  rotors: PerBand<RotorState>;
}

/** A host's timeline at the next frame. It has a position only while it plays. */
export interface HostTransport {
  tempoBpm?: number;
  positionBeats?: number;
}

export type MidiOutcome =
  | { type: 'parameter'; id: ParameterId; value: number }
  | { type: 'learned'; controller: number }
  | { type: 'program'; program: number };

export interface BounceSource {
  frameCount: number;
  /** Fills both sides. Reads run in order, and start over at most once. */
  read: (firstFrame: number, left: Float32Array, right: Float32Array) => void;
}

export interface BounceChunk {
  /** Discard all earlier bytes: an export that clipped begins again, quieter. */
  startsFile: boolean;
  /** A view that the next chunk overwrites. */
  bytes: Uint8Array<ArrayBuffer>;
  /** Rises to 1, and never falls. */
  progress: number;
  /** In the last chunk: 0, or below 0 when the file was brought down. */
  gainDb: number;
}

const PARAMETER_IDS = PARAMETER_LIST.map(({ id }) => id);
const TARGET_KINDS = { pedal: 1, brake: 2, parameter: 3 };
const OUTCOME_TYPES = [undefined, 'parameter', 'learned', 'program'] as const;
const READINGS_LENGTH = 18;

/** The C++ engine, for an AudioWorklet, a Worker or Node. engine/dsp/Engine.h describes each call. */
export class WasmEngine {
  readonly latencyFrames: number;
  readonly maxBlockFrames: number;
  private readonly wasm: WasmExports;
  private left: Float32Array = new Float32Array();
  private right: Float32Array = new Float32Array();

  constructor(
    module: WebAssembly.Module,
    readonly sampleRateHz: number,
  ) {
    this.wasm = new WebAssembly.Instance(module).exports as unknown as WasmExports;
    this.wasm._initialize();
    this.wasm.prepare(sampleRateHz);
    this.latencyFrames = this.wasm.latencyFrames();
    this.maxBlockFrames = this.wasm.maxBlockFrames();
  }

  get tailSeconds(): number {
    return this.wasm.tailSeconds();
  }

  reset(): void {
    this.wasm.reset();
  }

  parameter(id: ParameterId): number {
    return this.wasm.parameter(PARAMETER_IDS.indexOf(id));
  }

  setParameter(id: ParameterId, value: number): void {
    this.wasm.setParameter(PARAMETER_IDS.indexOf(id), value);
  }

  /** Applies all of these at once, and leaves the others alone. */
  setParameters(values: Partial<ParameterValues>): void {
    this.wasm.setParameters(this.stageValues(values));
  }

  setSolo(bands: readonly Band[]): void {
    this.wasm.setSolo(bands.reduce((bits, band) => bits | (1 << (band - 1)), 0));
  }

  setTransport({ tempoBpm = NaN, positionBeats = NaN }: HostTransport): void {
    this.wasm.setTransport(tempoBpm, positionBeats);
  }

  /** Takes four arrays of one length, in place or not. Allocates nothing while that length stays the same. */
  process(
    inputLeft: Float32Array,
    inputRight: Float32Array,
    outputLeft: Float32Array,
    outputRight: Float32Array,
  ): void {
    // A view also reads as empty once the module's memory has grown.
    if (this.left.length !== inputLeft.length) this.viewBlock(inputLeft.length);
    this.left.set(inputLeft);
    this.right.set(inputRight);
    this.wasm.process(inputLeft.length);
    outputLeft.set(this.left);
    outputRight.set(this.right);
  }

  takeReadings(): Readings {
    const floats = this.floatsAt(this.wasm.takeReadings(), READINGS_LENGTH).values();
    const next = () => floats.next().value ?? NaN;
    const rotor = () => ({ currentHz: next(), phaseRad: next(), envelopeDb: next() });
    return {
      inputPeak: next(),
      outputPeak: next(),
      bandPeaks: [next(), next(), next(), next()],
      rotors: [rotor(), rotor(), rotor(), rotor()],
    };
  }

  configureMidi({ channel, pedalMode, pedalReversed, mappings }: MidiSettings): void {
    for (const { controller, target } of mappings) {
      if (target === 'pedal' || target === 'brake')
        this.wasm.setMidiTarget(controller, TARGET_KINDS[target], 0);
      else this.wasm.setMidiTarget(controller, TARGET_KINDS.parameter, PARAMETER_IDS.indexOf(target));
    }
    this.wasm.configureMidi(channel, PEDAL_MODES.indexOf(pedalMode), pedalReversed);
  }

  /** While learning, the next controller that moves is reported instead of obeyed. */
  setMidiLearning(learning: boolean): void {
    this.wasm.setMidiLearning(learning);
  }

  /** Takes one whole message. The caller applies a parameter's change, as it would a knob's. */
  handleMidi(message: ArrayLike<number>): MidiOutcome | undefined {
    const type =
      OUTCOME_TYPES[this.wasm.handleMidi(message[0] ?? 0, message[1] ?? 0, message[2] ?? 0, message.length)];
    if (type === undefined) return undefined;
    const [number = 0, value = 0] = this.floatsAt(this.wasm.outcomeBuffer(), 2);
    if (type === 'learned') return { type, controller: number };
    if (type === 'program') return { type, program: number };
    const id = PARAMETER_IDS[number];
    return id && { type, id, value };
  }

  /** The source through the current patch, as the pieces of a WAV file. See engine/bounce/Bounce.h. */
  *bounce(source: BounceSource): Generator<BounceChunk, void> {
    const { wasm } = this;
    if (!wasm.startBounce(this.stageValues({}), this.sampleRateHz, source.frameCount)) {
      throw new RangeError('The recording is too long for a WAV file.');
    }
    while (!wasm.isBounceDone()) {
      const side = (address: Address) => this.floatsAt(address, wasm.bounceFrameCount());
      source.read(wasm.bounceFirstFrame(), side(wasm.bounceLeft()), side(wasm.bounceRight()));
      const startsFile = wasm.renderBounce() === 1;
      const bytes = new Uint8Array(wasm.memory.buffer, wasm.bounceBytes(), wasm.bounceByteCount());
      yield { startsFile, bytes, progress: wasm.bounceProgress(), gainDb: wasm.bounceGainDb() };
    }
  }

  private viewBlock(frameCount: number): void {
    if (frameCount > this.maxBlockFrames) {
      throw new RangeError(`A block holds at most ${this.maxBlockFrames} frames.`);
    }
    this.left = this.floatsAt(this.wasm.leftBuffer(), frameCount);
    this.right = this.floatsAt(this.wasm.rightBuffer(), frameCount);
  }

  private stageValues(changes: Partial<ParameterValues>): Address {
    const values = PARAMETER_IDS.map((id, index) => changes[id] ?? this.wasm.parameter(index));
    const address = this.wasm.valuesBuffer();
    this.floatsAt(address, values.length).set(values);
    return address;
  }

  private floatsAt(address: Address, length: number): Float32Array {
    return new Float32Array(this.wasm.memory.buffer, address, length);
  }
}
