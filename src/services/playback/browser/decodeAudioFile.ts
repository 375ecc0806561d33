import guitarUrl from '../../../../assets/loops/guitar.flac';
import organUrl from '../../../../assets/loops/organ.flac';
import pianoUrl from '../../../../assets/loops/piano.flac';
import { demoLoopAt } from '../sourceChoice';
import { aiffToWav } from './aiffToWav';
import { readPickedFile } from './browserAudioFiles';
import { inspectAudioFile } from './inspectAudioFile';
import { mendSeam } from './mendSeam';
import { mixToStereo, surroundMix } from './mixToStereo';

const LOOP_URLS = { organ: organUrl, piano: pianoUrl, guitar: guitarUrl };
const LOOP_RATE_HZ = 48000;
/** Mending a seam decodes the file a second time. A longer one is a song, which ends in silence anyway. */
const LONGEST_MENDED_S = 90;
/** 24 dB over full scale. A hot floating-point mix stays far below, and damaged bytes go far above. */
const GARBAGE_LEVEL = 16;
/** Of each channel. Damage comes in runs, so a long file is checked in strides. */
const MOST_SAMPLES_CHECKED = 2 ** 18;

async function readDecodable(uri: string): Promise<{ file: Blob; sampleRateHz: number }> {
  const loop = demoLoopAt(uri);
  if (loop) return { file: await (await fetch(LOOP_URLS[loop])).blob(), sampleRateHz: LOOP_RATE_HZ };
  const file = await readPickedFile(uri);
  const { sampleRateHz, isAiff } = await inspectAudioFile(file);
  return { file: isAiff ? aiffToWav(await file.arrayBuffer()) : file, sampleRateHz };
}

function refuseGarbage(buffer: AudioBuffer): void {
  const stride = Math.ceil(buffer.length / MOST_SAMPLES_CHECKED);
  for (let channel = 0; channel < buffer.numberOfChannels; channel++) {
    const samples = buffer.getChannelData(channel);
    for (let frame = 0; frame < samples.length; frame += stride) {
      const isSound = Math.abs(samples[frame] ?? 0) <= GARBAGE_LEVEL;
      if (!isSound) throw new Error('The file decodes to garbage.');
    }
  }
}

function foldToStereo(buffer: AudioBuffer): Promise<AudioBuffer> {
  const context = new OfflineAudioContext(2, buffer.length, buffer.sampleRate);
  const source = new AudioBufferSourceNode(context, { buffer });
  mixToStereo(source, surroundMix(buffer.numberOfChannels)).connect(context.destination);
  source.start();
  return context.startRendering();
}

async function decode(file: Blob, sampleRateHz: number): Promise<AudioBuffer> {
  const buffer = await new OfflineAudioContext(1, 1, sampleRateHz).decodeAudioData(await file.arrayBuffer());
  refuseGarbage(buffer);
  return buffer.numberOfChannels > 2 ? foldToStereo(buffer) : buffer;
}

/** One or two channels at the file's own rate. */
export async function decodeAudioFile(uri: string): Promise<AudioBuffer> {
  const { file, sampleRateHz } = await readDecodable(uri);
  return decode(file, sampleRateHz);
}

export interface DecodedLoop {
  /** One or two channels at the playback rate, whose end runs on into their start. */
  loop: AudioBuffer;
  /** The same at the file's own rate. Null for a long file that was resampled. */
  original: AudioBuffer | null;
}

export async function decodeLoop(uri: string, playbackRateHz: number): Promise<DecodedLoop> {
  const { file, sampleRateHz } = await readDecodable(uri);
  const loop = await decode(file, playbackRateHz);
  if (sampleRateHz === playbackRateHz) return { loop, original: loop };
  if (loop.duration > LONGEST_MENDED_S) return { loop, original: null };
  const original = await decode(file, sampleRateHz);
  await mendSeam(loop, original);
  return { loop, original };
}
