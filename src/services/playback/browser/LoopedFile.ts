import type { EngineEventOf } from '../../engine/protocol';
import { decodeLoop } from './decodeAudioFile';
import { FileTooLargeError } from './inspectAudioFile';
import type { Feed, Source } from './Source';

/** A file that plays round and round, and carries on after a pause from where it was. */
export class LoopedFile implements Source {
  readonly outcome: Promise<EngineEventOf<'fileLoaded' | 'fileError'>>;
  private buffer: AudioBuffer | null = null;
  private positionS = 0;

  constructor(
    private readonly context: AudioContext,
    readonly uri: string,
  ) {
    this.outcome = decodeLoop(uri, context.sampleRate).then(
      (buffer) => {
        this.buffer = buffer;
        return { type: 'fileLoaded', uri, durationS: buffer.duration };
      },
      (error: unknown) => ({
        type: 'fileError',
        uri,
        reason: error instanceof FileTooLargeError ? 'tooLarge' : 'unplayable',
      }),
    );
  }

  async open(): Promise<Feed | null> {
    await this.outcome;
    const { buffer, context } = this;
    if (buffer === null) return null;
    const node = new AudioBufferSourceNode(context, { buffer, loop: true });
    const startTimeS = context.currentTime;
    // From a place between two samples the browser would interpolate, and dull the treble.
    node.start(0, Math.floor(this.positionS * buffer.sampleRate) / buffer.sampleRate);
    return {
      node,
      close: () => {
        this.positionS = (this.positionS + context.currentTime - startTimeS) % buffer.duration;
        node.stop();
        node.disconnect();
        // A suspended context holds on to a stopped node, and so would hold its samples.
        node.buffer = null;
      },
    };
  }
}
