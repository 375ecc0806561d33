import type { Effect } from '../../engine/browser/loadEffect';
import type { Feed, Source } from './Source';

const FADE_TIME_CONSTANT_S = 0.005;
/** By now a fade is 100 dB down. */
const FADE_S = 12 * FADE_TIME_CONSTANT_S;

/** Source, fade, effect, fade, loudspeaker. Whatever would click happens while both fades are closed. */
export class SignalPath {
  /** Keeps the step at a source's first sample out of the room. */
  private readonly inlet: GainNode;
  private readonly outlet: GainNode;
  private lastSource: Source | null = null;
  private feed: Feed | null = null;
  private isOpen = false;
  private isMuted = false;
  /** Each change takes a turn, and gives up wherever it finds that a later one has begun. */
  private turn = 0;

  constructor(private readonly context: AudioContext) {
    this.inlet = new GainNode(context, { gain: 0 });
    this.outlet = new GainNode(context, { gain: 0 });
    this.outlet.connect(context.destination);
  }

  /** Silences the loudspeaker alone, so the meters still move. */
  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    this.fade();
  }

  async play(source: Source, loading: Promise<Effect>): Promise<void> {
    const turn = ++this.turn;
    const [effect] = await Promise.all([loading, this.closeFeed()]);
    if (turn !== this.turn) return;
    // A pause keeps the rotors where they are. Another source must not start in the last one's echo.
    if (source !== this.lastSource) effect.post({ type: 'reset' });
    this.lastSource = source;

    const feed = await source.open();
    if (turn !== this.turn) return feed?.close();
    feed?.node.connect(this.inlet).connect(effect.node).connect(this.outlet);
    this.feed = feed;
    this.isOpen = feed !== null;
    this.fade();
  }

  silence(): Promise<void> {
    this.turn++;
    return this.closeFeed();
  }

  private async closeFeed(): Promise<void> {
    const { feed } = this;
    if (feed === null) return;
    this.isOpen = false;
    this.fade();
    await this.passOnAudioClock(FADE_S);
    if (feed !== this.feed) return;
    feed.close();
    this.feed = null;
    // An interruption stops the clock in the middle of the fade.
    for (const { gain } of [this.inlet, this.outlet]) gain.cancelScheduledValues(0).value = 0;
  }

  private fade(): void {
    const glide = ({ gain }: GainNode, isUp: boolean) =>
      gain.setTargetAtTime(Number(isUp), this.context.currentTime, FADE_TIME_CONSTANT_S);
    glide(this.inlet, this.isOpen);
    glide(this.outlet, this.isOpen && !this.isMuted);
  }

  /** Ends early if the clock stops. */
  private async passOnAudioClock(seconds: number): Promise<void> {
    const { context } = this;
    if (context.state !== 'running') return;
    const timer = new ConstantSourceNode(context, { offset: 0 });
    const listening = new AbortController();
    timer.connect(this.inlet);
    timer.start();
    timer.stop(context.currentTime + seconds);
    await new Promise((resolve) => {
      timer.addEventListener('ended', resolve, { signal: listening.signal });
      context.addEventListener('statechange', resolve, { signal: listening.signal });
    });
    listening.abort();
    timer.disconnect();
  }
}
