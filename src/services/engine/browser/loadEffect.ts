import type { EngineEvent } from '../protocol';
import processorUrl from './EngineProcessor?worker&url';
import {
  PROCESSOR_NAME,
  type ProcessorCommand,
  type ProcessorEvent,
  type ProcessorOptions,
} from './processorMessages';
import { toReportEvents } from './toReportEvents';

const WASM_URL = new URL('../../../../assets/engine/gyrefold.wasm', import.meta.url);

/** The engine on the audio thread. */
export interface Effect {
  node: AudioNode;
  latencyS: number;
  post: (command: ProcessorCommand) => void;
  /** Resolves once the audio thread has applied every command posted so far. */
  flushCommands: () => Promise<void>;
}

export async function fetchEngineBytes(): Promise<ArrayBuffer> {
  const response = await fetch(WASM_URL);
  if (!response.ok) throw new Error(`Loading the engine failed with status ${response.status}.`);
  return response.arrayBuffer();
}

export async function loadEffect(context: AudioContext, emit: (event: EngineEvent) => void): Promise<Effect> {
  const [wasmBytes] = await Promise.all([fetchEngineBytes(), context.audioWorklet.addModule(processorUrl)]);
  const node = new AudioWorkletNode(context, PROCESSOR_NAME, {
    channelCount: 2,
    channelCountMode: 'explicit',
    outputChannelCount: [2],
    processorOptions: { wasmBytes } satisfies ProcessorOptions,
  });
  node.onprocessorerror = ({ message }) => emit({ type: 'failed', message });

  const pendingFlushes: (() => void)[] = [];
  const post = (command: ProcessorCommand) => node.port.postMessage(command);
  const flushCommands = () =>
    new Promise<void>((resolve) => {
      pendingFlushes.push(resolve);
      post({ type: 'flush' });
    });

  return new Promise((resolve) => {
    node.port.onmessage = ({ data }: MessageEvent<ProcessorEvent>) => {
      if (data.type === 'prepared') resolve({ node, latencyS: data.latencyS, post, flushCommands });
      else if (data.type === 'flushed') pendingFlushes.shift()?.();
      else if (data.type === 'readings') toReportEvents(data).forEach(emit);
      else emit(data);
    };
  });
}
