import type { EngineEvent } from '../protocol';
import processorUrl from './EngineProcessor?worker&url';
import {
  PROCESSOR_NAME,
  type ProcessorCommand,
  type ProcessorEvent,
  type ProcessorOptions,
} from './processorMessages';

const WASM_URL = new URL('../../../../assets/engine/gyrefold.wasm', import.meta.url);

/** The engine on the audio thread. */
export interface Effect {
  node: AudioNode;
  latencyS: number;
  post: (command: ProcessorCommand) => void;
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
  return new Promise((resolve) => {
    node.port.onmessage = ({ data }: MessageEvent<ProcessorEvent>) => {
      if (data.type !== 'prepared') emit(data);
      else resolve({ node, latencyS: data.latencyS, post: (command) => node.port.postMessage(command) });
    };
  });
}
