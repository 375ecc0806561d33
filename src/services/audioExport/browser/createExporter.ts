import { fetchEngineBytes } from '../../engine/browser/loadEffect';
import type { EngineEventOf } from '../../engine/protocol';
import type { StoredValues } from '../../patch/storedValues';
import { decodeAudioFile } from '../../playback/browser/decodeAudioFile';
import type { BounceCommand, BounceEvent } from './bounceMessages';

type ExportEvent = EngineEventOf<'exportProgress' | 'exportFinished' | 'exportFailed'>;

/** Copying this many takes a few milliseconds. */
const PIECE_FRAMES = 2 ** 20;

const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve));

/** Renders one file at a time in a Worker, with an engine of its own, at the file's own rate. */
export function createExporter(
  emit: (event: ExportEvent) => void,
  getDecodedBuffer: (uri: string) => AudioBuffer | null,
) {
  let current: Worker | null = null;

  function cancel(): void {
    current?.terminate();
    current = null;
  }

  // Only a page can decode audio, so the Worker is handed samples.
  async function feed(worker: Worker, uri: string, patch: StoredValues): Promise<void> {
    const post = (command: BounceCommand, transfer: Transferable[] = []) =>
      worker.postMessage(command, transfer);
    const [buffer, wasmBytes] = await Promise.all([
      getDecodedBuffer(uri) ?? decodeAudioFile(uri),
      fetchEngineBytes(),
    ]);
    post({ type: 'begin', frameCount: buffer.length, channelCount: buffer.numberOfChannels });
    for (let firstFrame = 0; firstFrame < buffer.length && worker === current; firstFrame += PIECE_FRAMES) {
      if (firstFrame > 0 && !document.hidden) await letScreenDraw();
      for (let channel = 0; channel < buffer.numberOfChannels; channel++) {
        const samples = buffer.getChannelData(channel).slice(firstFrame, firstFrame + PIECE_FRAMES);
        post({ type: 'samples', channel, firstFrame, samples }, [samples.buffer]);
      }
    }
    post({ type: 'render', wasmBytes, sampleRateHz: buffer.sampleRate, patch });
  }

  function start(uri: string, patch: StoredValues): Promise<void> {
    cancel();
    const worker = new Worker(new URL('./bounceWorker.ts', import.meta.url), { type: 'module' });
    current = worker;

    function end(outcome: () => ExportEvent): void {
      if (worker !== current) return;
      emit(outcome());
      cancel();
    }
    worker.onmessage = ({ data }: MessageEvent<BounceEvent>) => {
      if (data.type === 'progress') emit({ type: 'exportProgress', share: data.share });
      else
        end(() => ({
          type: 'exportFinished',
          uri: URL.createObjectURL(data.wav),
          reducedByDb: Math.abs(data.gainDb),
        }));
    };
    worker.onerror = (event) => {
      event.preventDefault();
      end(() => ({ type: 'exportFailed', message: event.message || 'The export could not be started.' }));
    };
    return feed(worker, uri, patch).catch((error: unknown) =>
      end(() => ({ type: 'exportFailed', message: String(error) })),
    );
  }

  return { start, cancel };
}
