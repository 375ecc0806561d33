import type { DeviceChoice, EngineEventOf } from '../../engine/protocol';
import { isRefusal } from './browserMicrophone';
import { inputMix, mixToStereo } from './mixToStereo';
import type { Feed, Source } from './Source';

interface Listeners {
  /** The track opened or closed. */
  onTrack: (track: MediaStreamTrack) => void;
  onLost: (cause: EngineEventOf<'routeChanged' | 'interrupted'>) => void;
  onError: (reason: EngineEventOf<'inputError'>['reason']) => void;
}

// What browsers do to help a call would pump, gate and thin out an instrument.
const UNPROCESSED = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
  channelCount: 2,
  latency: 0,
};

async function capture(deviceId: string | null): Promise<MediaStream> {
  const device = deviceId === null ? {} : { deviceId: { exact: deviceId } };
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: { ...UNPROCESSED, ...device } });
  } catch (error) {
    if (deviceId === null || isRefusal(error)) throw error;
    return capture(null);
  }
}

/** A microphone or an interface, which is let go whenever the sound stops. */
export class LiveInput implements Source {
  constructor(
    private readonly context: AudioContext,
    private readonly devices: DeviceChoice,
    private readonly listeners: Listeners,
  ) {}

  async open(): Promise<Feed | null> {
    try {
      return this.feedFrom(await capture(this.devices.inputId));
    } catch (error) {
      this.listeners.onError(isRefusal(error) ? 'denied' : 'unavailable');
      return null;
    }
  }

  private feedFrom(mediaStream: MediaStream): Feed {
    const { onTrack, onLost } = this.listeners;
    const [track] = mediaStream.getAudioTracks();
    if (track === undefined) throw new Error('The stream holds no audio.');
    track.onended = () => onLost({ type: 'routeChanged' });
    // Phones mute the track when a call takes the microphone.
    track.onmute = () => onLost({ type: 'interrupted' });
    onTrack(track);

    const captured = new MediaStreamAudioSourceNode(this.context, { mediaStream });
    const node = mixToStereo(
      captured,
      inputMix(this.devices.inputChannels, track.getSettings().channelCount),
    );
    return {
      node,
      close() {
        track.onended = track.onmute = null;
        track.stop();
        captured.disconnect();
        node.disconnect();
        onTrack(track);
      },
    };
  }
}
