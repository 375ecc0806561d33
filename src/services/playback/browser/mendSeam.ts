import { wavBlob } from './wavBlob';

/** On each side. The inner half covers the resampler's reach, and the outer half blends back. */
const MENDED_FRAMES = 512;

/** The loop's last second followed by its first, at another rate. */
async function resampleSeam(loop: AudioBuffer, wantedRateHz: number): Promise<AudioBuffer> {
  const { numberOfChannels: channelCount, sampleRate: sampleRateHz } = loop;
  const interleaved = new Float32Array(2 * sampleRateHz * channelCount);
  for (let channel = 0; channel < channelCount; channel++) {
    const samples = loop.getChannelData(channel);
    for (let frame = 0; frame < 2 * sampleRateHz; frame++) {
      interleaved[frame * channelCount + channel] = samples.at((frame - sampleRateHz) % loop.length) ?? 0;
    }
  }
  const file = wavBlob(interleaved, { encoding: 'float', sampleBytes: 4, channelCount, sampleRateHz });
  return new OfflineAudioContext(1, 1, wantedRateHz).decodeAudioData(await file.arrayBuffer());
}

/** A resampler takes a file to lie in silence, and so bends both ends. In a loop that would tick on every turn. */
export async function mendSeam(resampled: AudioBuffer, original: AudioBuffer): Promise<void> {
  const seam = await resampleSeam(original, resampled.sampleRate);
  const reach = Math.min(MENDED_FRAMES, Math.floor(resampled.length / 2));
  for (let channel = 0; channel < resampled.numberOfChannels; channel++) {
    const samples = resampled.getChannelData(channel);
    const mended = seam.getChannelData(channel);
    for (let offset = -reach; offset < reach; offset++) {
      const frame = (offset + samples.length) % samples.length;
      const share = Math.min(1, 2 - (2 * Math.abs(offset)) / reach);
      samples[frame] = share * (mended[seam.sampleRate + offset] ?? 0) + (1 - share) * (samples[frame] ?? 0);
    }
  }
}
