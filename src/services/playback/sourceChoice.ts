import type { DeviceChoice, SourceType } from '../engine/protocol';

export const DEMO_LOOPS = ['organ', 'piano', 'guitar'] as const;
export type DemoLoop = (typeof DEMO_LOOPS)[number];

export const demoUri = (loop: DemoLoop) => `demo:${loop}`;
export const demoLoopAt = (uri: string | null) => DEMO_LOOPS.find((loop) => demoUri(loop) === uri);

/** What the user chose on the Audio Source screen. It is kept across restarts. */
export interface SourceChoice {
  sourceType: SourceType;
  /** A demo loop, or the picked file. */
  fileUri: string | null;
  /** The user's own file, which stays on offer while something else plays. */
  pickedUri: string | null;
  /** The picked file's name. */
  fileName: string | null;
  monitor: boolean;
  devices: DeviceChoice;
}

export const DEFAULT_SOURCE_CHOICE: SourceChoice = {
  sourceType: 'file',
  fileUri: demoUri('organ'),
  pickedUri: null,
  fileName: null,
  monitor: false,
  devices: { inputId: null, outputId: null, inputChannels: 'both', bufferFrames: null },
};
