// Runs on the audio thread, as the AudioWorklet's module.
import { decodeValue, decodeValues, encodeValues } from '../../patch/storedValues';
import { REPORTS_PER_SECOND } from '../protocol';
import { PARAMETER_LIST } from '../../patch/parameters';
import { WasmEngine } from '../wasm/WasmEngine';
import {
  PROCESSOR_NAME,
  type ProcessorCommand,
  type ProcessorEvent,
  type ProcessorOptions,
} from './processorMessages';

// TypeScript's DOM library leaves out the worklet's global scope.
declare const sampleRate: number;
declare const AudioWorkletProcessor: new () => { readonly port: MessagePort };
declare function registerProcessor(name: string, processor: typeof EngineProcessor): void;

/** The engine holds 32-bit floats, in which 0.8 is 0.800000012. */
const roundFloat32 = (value: number) => Number(value.toPrecision(7));

class EngineProcessor extends AudioWorkletProcessor {
  private readonly engine: WasmEngine;
  private isReporting = true;
  private framesToReport = 0;

  constructor({ processorOptions }: { processorOptions: ProcessorOptions }) {
    super();
    this.engine = new WasmEngine(new WebAssembly.Module(processorOptions.wasmBytes), sampleRate);
    this.port.onmessage = ({ data }: MessageEvent<ProcessorCommand>) => this.handleCommand(data);
    this.emit({ type: 'prepared', latencyS: this.engine.latencyFrames / sampleRate });
  }

  process(inputs: Float32Array[][], outputs: Float32Array[][]): boolean {
    const left = outputs[0]?.[0];
    const right = outputs[0]?.[1];
    if (!left || !right) return true;
    // An input that nothing plays into has no channels.
    this.engine.process(inputs[0]?.[0] ?? left.fill(0), inputs[0]?.[1] ?? right.fill(0), left, right);

    this.framesToReport -= left.length;
    if (this.framesToReport <= 0) {
      this.framesToReport += sampleRate / REPORTS_PER_SECOND;
      if (this.isReporting) this.emit({ type: 'readings', ...this.engine.takeReadings() });
    }
    return true;
  }

  private handleCommand(command: ProcessorCommand): void {
    const { engine } = this;
    switch (command.type) {
      case 'setParam':
        engine.setParameter(
          command.id,
          decodeValue(command.id, command.value) ?? engine.parameter(command.id),
        );
        break;
      case 'setState':
        engine.setParameters(decodeValues(command.values));
        break;
      case 'getState': {
        const values = Object.fromEntries(
          PARAMETER_LIST.map(({ id }) => [id, roundFloat32(engine.parameter(id))]),
        );
        this.emit({ type: 'state', values: encodeValues(values) });
        break;
      }
      case 'setSolo':
        engine.setSolo(command.bands);
        break;
      case 'setReporting':
        this.isReporting = command.on;
        // Drops the peaks of the unwatched time, which would light the clip lamp late.
        engine.takeReadings();
        break;
      case 'setMidi':
        engine.configureMidi(command.settings);
        break;
      case 'setMidiLearning':
        engine.setMidiLearning(command.on);
        break;
      case 'midi':
        this.handleMidi(command.bytes);
        break;
      case 'reset':
        engine.reset();
        break;
      case 'flush':
        this.emit({ type: 'flushed' });
    }
  }

  private handleMidi(bytes: Uint8Array): void {
    const outcome = this.engine.handleMidi(bytes);
    if (outcome?.type === 'learned') this.emit({ type: 'midiLearned', controller: outcome.controller });
    if (outcome?.type === 'program') this.emit({ type: 'programChange', program: outcome.program });
    if (outcome?.type === 'parameter') {
      this.engine.setParameter(outcome.id, outcome.value);
      this.emit({ type: 'paramsChanged', values: encodeValues({ [outcome.id]: outcome.value }) });
    }
  }

  private emit(event: ProcessorEvent): void {
    this.port.postMessage(event);
  }
}

registerProcessor(PROCESSOR_NAME, EngineProcessor);
