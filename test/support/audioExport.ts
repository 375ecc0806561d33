import { execFileSync } from 'node:child_process';
import { loadEngineModule } from '../../scripts/engineModule';
import { WasmEngine } from '../../src/services/engine/wasm/WasmEngine';
import { WAV_HEADER_BYTES, wavFile } from './wavFile';

export const SWEEP_RATE_HZ = 32000;

export const SWEEP_WAV = wavFile({
  seconds: 1,
  sampleRateHz: SWEEP_RATE_HZ,
  format: 'float',
  signal: (timeS, channel) => 0.2 * Math.sin(2 * Math.PI * (100 + 3000 * (1 + channel) * timeS) * timeS),
});

/** `npm run render` on the sweep, on Fast in the big room, as `sampleCount` samples without the latency. */
export function renderSweep(sampleCount) {
  const latencySamples = 2 * new WasmEngine(loadEngineModule(), SWEEP_RATE_HZ).latencyFrames;
  const input = Buffer.concat([SWEEP_WAV.subarray(WAV_HEADER_BYTES)], 4 * (sampleCount + latencySamples));
  const command = `run -s render -- --rate ${SWEEP_RATE_HZ} speedMode=fast room.size=big`;
  const output = execFileSync('npm', command.split(' '), { input, maxBuffer: Infinity });
  return new Float32Array(Uint8Array.from(output).buffer).subarray(latencySamples);
}

/** Parses the 24-bit WAV that an export writes. The samples are interleaved. */
export function parseExport(file) {
  const samples = new Float32Array((file.length - WAV_HEADER_BYTES) / 3).map(
    (_, index) => file.readIntLE(WAV_HEADER_BYTES + 3 * index, 3) / 2 ** 23,
  );
  return { sampleRateHz: file.readUInt32LE(24), bits: file.readUInt16LE(34), samples };
}
