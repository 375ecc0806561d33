import type { Effect } from '../../engine/browser/loadEffect';
import type { DeviceChoice, EngineEvent, SourceType } from '../../engine/protocol';
import { DEFAULT_SOURCE_CHOICE } from '../sourceChoice';
import { LiveInput } from './LiveInput';
import { LoopedFile } from './LoopedFile';
import { Route } from './Route';
import { SignalPath } from './SignalPath';

/** The browser's counterpart of the JUCE player: sources, devices, start and stop. */
export class Player {
  private readonly path: SignalPath;
  private readonly route: Route;
  private source: LiveInput | LoopedFile | null = null;
  private devices = DEFAULT_SOURCE_CHOICE.devices;
  private status: 'stopped' | 'starting' | 'running' | 'closed' = 'stopped';
  private isMonitoring = false;

  constructor(
    private readonly context: AudioContext,
    private readonly effect: Promise<Effect>,
    private readonly emit: (event: EngineEvent) => void,
  ) {
    this.path = new SignalPath(context);
    this.route = new Route(context, effect, {
      onReport: (report) => emit({ type: 'devices', report }),
      onChange: () => this.halt({ type: 'routeChanged' }),
    });
    context.onstatechange = () => {
      if (this.status === 'running' && context.state !== 'running') this.halt({ type: 'interrupted' });
    };
    this.watch(context.suspend());
    this.watch(this.route.report());
  }

  setSource(type: SourceType, uri: string | null): void {
    const { source } = this;
    if (type === 'input') {
      if (!(source instanceof LiveInput)) this.switchTo(this.createInput());
      return;
    }
    const isCurrent = source instanceof LoopedFile && source.uri === uri;
    const file = isCurrent ? source : new LoopedFile(this.context, uri ?? '');
    if (!isCurrent) this.switchTo(file);
    void file.outcome.then((event) => file === this.source && this.emit(event));
  }

  /** The samples of `uri` at the file's own rate, if playback already holds them. */
  getOriginalBuffer(uri: string): AudioBuffer | null {
    const { source } = this;
    return source instanceof LoopedFile && source.uri === uri ? source.getOriginalBuffer() : null;
  }

  setMonitor(isOn: boolean): void {
    this.isMonitoring = isOn;
    this.applyMonitor();
  }

  setDevices(devices: DeviceChoice): void {
    const before = this.devices;
    this.devices = devices;
    if (devices.outputId !== before.outputId) this.watch(this.route.chooseOutput(devices.outputId));
    const inputDiffers = devices.inputId !== before.inputId || devices.inputChannels !== before.inputChannels;
    if (inputDiffers && this.source instanceof LiveInput) this.switchTo(this.createInput());
  }

  start(): void {
    if (this.status !== 'stopped') return;
    this.status = 'starting';
    this.watch(this.run());
    this.playSource();
  }

  stop(): void {
    this.status = 'stopped';
    this.emit({ type: 'running', on: false });
    this.watch(this.rest());
  }

  close(): void {
    this.status = 'closed';
    this.route.close();
    this.watch(Promise.all([this.path.silence(), this.context.close()]));
  }

  private async run(): Promise<void> {
    // Safari resumes only inside the tap, so this cannot wait for the engine.
    await Promise.all([this.context.resume(), this.effect]);
    if (this.status !== 'starting') return;
    this.status = 'running';
    this.emit({ type: 'running', on: true });
    // The output's latency is known only while it runs.
    await this.route.report();
  }

  private async rest(): Promise<void> {
    await this.path.silence();
    if (this.status === 'stopped') await this.context.suspend();
  }

  private halt(cause: EngineEvent): void {
    this.setMonitor(false);
    if (this.status === 'starting' || this.status === 'running') this.stop();
    this.emit(cause);
  }

  private createInput(): LiveInput {
    return new LiveInput(this.context, this.devices, {
      onTrack: (track) => this.watch(this.route.followInput(track)),
      onLost: (cause) => this.halt(cause),
      onError: (reason) => this.emit({ type: 'inputError', reason }),
    });
  }

  private switchTo(source: LiveInput | LoopedFile): void {
    this.source = source;
    if (this.status !== 'stopped') this.playSource();
    this.applyMonitor();
  }

  private playSource(): void {
    if (this.source) this.watch(this.path.play(this.source, this.effect));
  }

  private applyMonitor(): void {
    this.path.setMuted(this.source instanceof LiveInput && !this.isMonitoring);
  }

  private watch(work: Promise<unknown>): void {
    work.catch((error: unknown) => this.emit({ type: 'failed', message: String(error) }));
  }
}
