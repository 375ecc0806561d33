import type { Effect } from '../../engine/browser/loadEffect';
import type { Feed, Source } from './Source';

const FADE_TIME_CONSTANT_S = 0.005;
/** By now a fade is 100 dB down. */
const FADE_S = 12 * FADE_TIME_CONSTANT_S;

/** Source, fade, effect, fade, loudspeaker. Whatever would click happens while both fades are closed. */
export class SignalPath {
  /** Keeps the step at a source's first sample out of the room. */
  private readonly inputGain: GainNode;
  private readonly outputGain: GainNode;
  private lastSource: Source | null = null;
  private feed: Feed | null = null;
  private isOpen = false;
  private isMuted = false;
  /** Incremented by each change, so that an earlier one that is still pending can abort. */
  private generation = 0;

  constructor(private readonly context: AudioContext) {
    this.inputGain = new GainNode(context, { gain: 0 });
    this.outputGain = new GainNode(context, { gain: 0 });
    this.outputGain.connect(context.destination);
  }

  /** Silences the loudspeaker alone, so the meters still move. */
  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    this.applyFades();
  }

  async play(source: Source, loading: Promise<Effect>): Promise<void> {
    const generation = ++this.generation;
    const [effect] = await Promise.all([loading, this.closeFeed()]);
    if (generation !== this.generation) return;
    // A pause keeps the rotors where they are. Another source must not start in the last one's echo.
    if (source !== this.lastSource) effect.post({ type: 'reset' });
    this.lastSource = source;
    // Port messages are not ordered with graph changes, and a reset during the fade-in would click.
    await effect.flushCommands();
    if (generation !== this.generation) return;

    const feed = await source.open();
    if (generation !== this.generation) return feed?.close();
    feed?.node.connect(this.inputGain).connect(effect.node).connect(this.outputGain);
    this.feed = feed;
    this.isOpen = feed !== null;
    this.applyFades();
  }

  silence(): Promise<void> {
    this.generation++;
    return this.closeFeed();
  }

  private async closeFeed(): Promise<void> {
    const { feed } = this;
    if (feed === null) return;
    this.isOpen = false;
    this.applyFades();
    await this.waitOnAudioClock(FADE_S);
    if (feed !== this.feed) return;
    feed.close();
    this.feed = null;
    // An interruption stops the clock in the middle of the fade.
    for (const { gain } of [this.inputGain, this.outputGain])
      gain.setValueAtTime(0, this.context.currentTime);
  }

  private applyFades(): void {
    const rampGain = ({ gain }: GainNode, isUp: boolean) =>
      gain.setTargetAtTime(Number(isUp), this.context.currentTime, FADE_TIME_CONSTANT_S);
    rampGain(this.inputGain, this.isOpen);
    rampGain(this.outputGain, this.isOpen && !this.isMuted);
  }

  /** Ends early if the clock stops. */
  private async waitOnAudioClock(seconds: number): Promise<void> {
    const { context } = this;
    if (context.state !== 'running') return;
    const timer = new ConstantSourceNode(context, { offset: 0 });
    const subscription = new AbortController();
    timer.connect(this.inputGain);
    timer.start();
    timer.stop(context.currentTime + seconds);
    await new Promise((resolve) => {
      timer.addEventListener('ended', resolve, { signal: subscription.signal });
      context.addEventListener('statechange', resolve, { signal: subscription.signal });
    });
    subscription.abort();
    timer.disconnect();
  }
}
