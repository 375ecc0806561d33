import type { StoredValues } from '../../patch/storedValues';

/** A recording crosses in pieces, so that no one copy holds up the screen. */
export type BounceCommand =
  | { type: 'begin'; frameCount: number; channelCount: number }
  | { type: 'samples'; channel: number; firstFrame: number; samples: Float32Array }
  | { type: 'render'; wasmBytes: ArrayBuffer; sampleRateHz: number; patch: StoredValues };

export type BounceEvent = { type: 'progress'; share: number } | { type: 'done'; wav: Blob; gainDb: number };
