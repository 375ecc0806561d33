import type { EngineEventOf } from '../../engine/protocol';
import { decodeLoop, type DecodedLoop } from './decodeAudioFile';
import { FileTooLargeError } from './inspectAudioFile';
import type { Feed, Source } from './Source';

/** A file that plays round and round, and carries on after a pause from where it was. */
export class LoopedFile implements Source {
  readonly outcome: Promise<EngineEventOf<'fileLoaded' | 'fileError'>>;
  private decoded: DecodedLoop | null = null;
  private positionS = 0;

  constructor(
    private readonly context: AudioContext,
    readonly uri: string,
  ) {
    this.outcome = decodeLoop(uri, context.sampleRate).then(
      (decoded) => {
        this.decoded = decoded;
        return { type: 'fileLoaded', uri, durationS: decoded.loop.duration };
      },
      (error: unknown) => ({
        type: 'fileError',
        uri,
        reason: error instanceof FileTooLargeError ? 'tooLarge' : 'unplayable',
      }),
    );
  }

  getOriginalBuffer(): AudioBuffer | null {
    return this.decoded?.original ?? null;
  }

  async open(): Promise<Feed | null> {
    await this.outcome;
    const { decoded, context } = this;
    if (decoded === null) return null;
    const buffer = decoded.loop;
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
