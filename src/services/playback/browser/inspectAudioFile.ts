import type { IFormat } from 'music-metadata';

/** Holds 23 minutes of 48 kHz stereo. */
const MAX_DECODED_BYTES = 512 * 2 ** 20;
/** Playback converts a slower file up to this rate. */
const PLAYBACK_RATE_HZ = 48000;
/** How much 48 kHz stereo grows from 64 kbit/s: the guess for a file that does not state its length. */
const ASSUMED_GROWTH = 48;

export class FileTooLargeError extends Error {}

async function readFormat(file: Blob): Promise<Partial<IFormat>> {
  const { parseBlob, parseBuffer } = await import('music-metadata');
  const options = { skipCovers: true, skipPostHeaders: true };
  try {
    // A slice has no type, so the content decides and not the extension.
    const { format } = await parseBlob(file.slice(), options);
    if (format.duration || file.size > MAX_DECODED_BYTES) return format;
    // Ogg, and MP3 with a varying bit rate and no index, tell their length only when read to the end.
    const bytes = new Uint8Array(await file.arrayBuffer());
    return (await parseBuffer(bytes, undefined, { ...options, duration: true })).format;
  } catch {
    // The browser's decoder forgives more, and gets the last word on a small file.
    return {};
  }
}

/** Reads a file's header, and throws if decoding it would take too much memory. */
export async function inspectAudioFile(file: Blob): Promise<{ sampleRateHz: number; isAiff: boolean }> {
  const { container = '', duration, numberOfChannels = 2, sampleRate } = await readFormat(file);
  const frameCount = (duration ?? 0) * Math.max(sampleRate ?? 0, PLAYBACK_RATE_HZ);
  const decodedBytes =
    frameCount * numberOfChannels * Float32Array.BYTES_PER_ELEMENT || file.size * ASSUMED_GROWTH;
  if (Math.max(decodedBytes, file.size) > MAX_DECODED_BYTES) {
    throw sampleRate ? new FileTooLargeError() : new Error('The file holds no audio.');
  }
  return { sampleRateHz: sampleRate || PLAYBACK_RATE_HZ, isAiff: container.startsWith('AIFF') };
}
