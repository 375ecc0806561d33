import guitarUrl from '../../../../assets/loops/guitar.flac';
import organUrl from '../../../../assets/loops/organ.flac';
import pianoUrl from '../../../../assets/loops/piano.flac';
import { demoLoopAt } from '../sourceChoice';
import { aiffToWav } from './aiffToWav';
import { readPickedFile } from './browserAudioFiles';
import { inspectAudioFile } from './inspectAudioFile';
import { mixToStereo, surroundMix } from './mixToStereo';

const LOOP_URLS = { organ: organUrl, piano: pianoUrl, guitar: guitarUrl };
const LOOP_RATE_HZ = 48000;

async function readDecodable(uri: string): Promise<{ file: Blob | Response; sampleRateHz: number }> {
  const loop = demoLoopAt(uri);
  if (loop) return { file: await fetch(LOOP_URLS[loop]), sampleRateHz: LOOP_RATE_HZ };
  const file = await readPickedFile(uri);
  const { sampleRateHz, isAiff } = await inspectAudioFile(file);
  return { file: isAiff ? aiffToWav(await file.arrayBuffer()) : file, sampleRateHz };
}

function foldToStereo(buffer: AudioBuffer): Promise<AudioBuffer> {
  const context = new OfflineAudioContext(2, buffer.length, buffer.sampleRate);
  const source = new AudioBufferSourceNode(context, { buffer });
  mixToStereo(source, surroundMix(buffer.numberOfChannels)).connect(context.destination);
  source.start();
  return context.startRendering();
}

/** One or two channels, at the given rate or else at the file's own. */
export async function decodeAudioFile(uri: string, wantedRateHz?: number): Promise<AudioBuffer> {
  const { file, sampleRateHz } = await readDecodable(uri);
  const decoder = new OfflineAudioContext(1, 1, wantedRateHz ?? sampleRateHz);
  const buffer = await decoder.decodeAudioData(await file.arrayBuffer());
  refuseGarbage(buffer);
  return buffer.numberOfChannels > 2 ? foldToStereo(buffer) : buffer;
}

/** 24 dB over full scale. A hot floating-point mix stays far below, and damaged bytes go far above. */
const GARBAGE_LEVEL = 16;
/** Of each channel. Damage comes in runs, so a long file is checked in strides. */
const MOST_SAMPLES_CHECKED = 2 ** 20;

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
