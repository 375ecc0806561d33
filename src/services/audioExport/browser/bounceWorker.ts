// Runs in a Worker, which lives for one export.
import times from 'lodash-es/times';
import { WasmEngine } from '../../engine/wasm/WasmEngine';
import { decodeValues } from '../../patch/storedValues';
import type { BounceCommand, BounceEvent } from './bounceMessages';

const PROGRESS_INTERVAL_MS = 100;

const emit = (event: BounceEvent) => postMessage(event);
let channels: Float32Array[] = [];

function read(firstFrame: number, ...sides: Float32Array[]): void {
  sides.forEach((side, index) => {
    const channel = channels[index % channels.length];
    side.set(channel?.subarray(firstFrame, firstFrame + side.length) ?? []);
  });
}

function render({ wasmBytes, sampleRateHz, patch }: Extract<BounceCommand, { type: 'render' }>): void {
  const engine = new WasmEngine(new WebAssembly.Module(wasmBytes), sampleRateHz);
  engine.setParameters(decodeValues(patch));

  // A Blob's bytes are the browser's to hold, on disk if need be, but each Blob costs a call to it.
  let stored: Blob[] = [];
  let recent: Uint8Array<ArrayBuffer>[] = [];
  let lastReportMs = performance.now();
  let gainDb = 0;
  for (const chunk of engine.bounce({ frameCount: channels[0]?.length ?? 0, read })) {
    if (chunk.startsFile) [stored, recent] = [[], []];
    recent.push(chunk.bytes.slice());
    gainDb = chunk.gainDb;
    if (performance.now() - lastReportMs < PROGRESS_INTERVAL_MS) continue;
    lastReportMs = performance.now();
    stored.push(new Blob(recent.splice(0)));
    emit({ type: 'progress', share: chunk.progress });
  }
  emit({ type: 'done', wav: new Blob([...stored, ...recent], { type: 'audio/wav' }), gainDb });
}

onmessage = ({ data }: MessageEvent<BounceCommand>) => {
  if (data.type === 'begin') channels = times(data.channelCount, () => new Float32Array(data.frameCount));
  if (data.type === 'samples') channels[data.channel]?.set(data.samples, data.firstFrame);
  if (data.type === 'render') render(data);
};
