import type { Effect } from '../../engine/browser/loadEffect';
import type { Device, DeviceReport } from '../../engine/protocol';
import { feedbackRiskOf } from './feedbackRiskOf';

// Only some browsers have these, so TypeScript's DOM library has neither.
type RoutableContext = AudioContext & { sinkId?: string; setSinkId?: (id: string) => Promise<void> };
type TrackSettings = MediaTrackSettings & { latency?: number };

interface Listeners {
  onReport: (report: DeviceReport) => void;
  /** A device in use was replaced by something other than the user's choice. */
  onChange: () => void;
}

/** Chromium lists the system's choices a second time under these IDs. */
const ALIASES = ['default', 'communications'];

const toDevice = ({ deviceId, label }: MediaDeviceInfo): Device => ({ id: deviceId, name: label });
const choicesAmong = (devices: MediaDeviceInfo[]) =>
  devices.filter(({ deviceId }) => !ALIASES.includes(deviceId)).map(toDevice);
const isSameDevice = (one?: MediaDeviceInfo, other?: MediaDeviceInfo) =>
  one?.groupId === other?.groupId && one?.label === other?.label;

/** The devices that the sound comes from and goes to. Browsers name them only once the microphone is allowed. */
export class Route {
  private readonly listening = new AbortController();
  private track: MediaStreamTrack | null = null;
  private outputChosen: Promise<unknown> = Promise.resolve();
  private inUse: { input?: MediaDeviceInfo; output?: MediaDeviceInfo } = {};

  constructor(
    private readonly context: RoutableContext,
    private readonly effect: Promise<Effect>,
    private readonly listeners: Listeners,
  ) {
    navigator.mediaDevices.addEventListener('devicechange', () => void this.checkForChange(), {
      signal: this.listening.signal,
    });
  }

  close(): void {
    this.listening.abort();
  }

  followInput(track: MediaStreamTrack): Promise<void> {
    if (track.readyState === 'live') this.track = track;
    else if (track === this.track) this.track = null;
    return this.report();
  }

  chooseOutput(deviceId: string | null): Promise<void> {
    const route = async (sinkId: string) => this.context.setSinkId?.(sinkId);
    this.outputChosen = route(deviceId ?? '').catch(() => route(''));
    return this.report();
  }

  async report(): Promise<void> {
    const [effect] = await Promise.all([this.effect, this.outputChosen]);
    const { inputs, outputs, input, output } = await this.survey();
    const { context, track } = this;
    const settings: TrackSettings = track?.getSettings() ?? {};
    const outputLatencyS = context.baseLatency + (context.outputLatency || 0);
    this.inUse = { input, output };
    this.listeners.onReport({
      input: track && { id: settings.deviceId ?? '', name: track.label },
      output: output ? toDevice(output) : null,
      inputs: choicesAmong(inputs),
      outputs: context.setSinkId ? choicesAmong(outputs) : [],
      sampleRateHz: context.sampleRate,
      latencyMs: 1000 * ((settings.latency ?? 0) + effect.latencyS + outputLatencyS),
      bufferFrames: null,
      bufferFrameChoices: [],
      feedbackRisk: feedbackRiskOf(track?.label ?? '', output?.label ?? ''),
    });
  }

  private async survey() {
    const named = (await navigator.mediaDevices.enumerateDevices()).filter(({ label }) => label !== '');
    const inputs = named.filter(({ kind }) => kind === 'audioinput');
    const outputs = named.filter(({ kind }) => kind === 'audiooutput');
    const input = inputs.find(({ deviceId }) => deviceId === this.track?.getSettings().deviceId);
    // The system's default comes first.
    const output = this.context.sinkId
      ? outputs.find(({ deviceId }) => deviceId === this.context.sinkId)
      : outputs[0];
    return { inputs, outputs, input, output };
  }

  private async checkForChange(): Promise<void> {
    const before = this.inUse;
    const { input, output } = await this.survey();
    // Without names, any device that comes or goes may have been the headphones.
    if (!output || !isSameDevice(output, before.output) || !isSameDevice(input, before.input)) {
      this.listeners.onChange();
    }
    await (!output && this.context.sinkId ? this.chooseOutput(null) : this.report());
  }
}
