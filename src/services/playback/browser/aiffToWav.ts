import { wavBlob } from './wavBlob';

// The uncompressed kinds of AIFF-C. Plain AIFF is `NONE`, and only `sowt` is little-endian.
const INTEGER_KINDS = ['NONE', 'twos', 'sowt', 'in24', 'in32'];
const FLOAT_BYTES: Partial<Record<string, number>> = { fl32: 4, FL32: 4, fl64: 8, FL64: 8 };

const textAt = (view: DataView, offset: number) =>
  String.fromCharCode(...new Uint8Array(view.buffer, view.byteOffset + offset, 4));

function findChunk(file: DataView<ArrayBuffer>, id: string): DataView<ArrayBuffer> {
  for (let body = 20; body <= file.byteLength;) {
    const length = file.getUint32(body - 4);
    if (textAt(file, body - 8) === id) {
      return new DataView(file.buffer, body, Math.min(length, file.byteLength - body));
    }
    body += length + (length % 2) + 8;
  }
  throw new Error(`The AIFF file has no ${id} chunk.`);
}

/** The rate is an 80-bit float: a 15-bit exponent, and a 64-bit fraction whose top half is plenty. */
const rateAt = (view: DataView, offset: number) =>
  Math.round(view.getUint32(offset + 2) * 2 ** (view.getUint16(offset) - 16383 - 31));

function reverseEachSample(samples: DataView, sampleBytes: number): void {
  for (let start = 0; start + sampleBytes <= samples.byteLength; start += sampleBytes) {
    for (let low = start, high = start + sampleBytes - 1; low < high; low++, high--) {
      const byte = samples.getUint8(low);
      samples.setUint8(low, samples.getUint8(high));
      samples.setUint8(high, byte);
    }
  }
}

function makeUnsigned(samples: DataView): void {
  for (let at = 0; at < samples.byteLength; at++) samples.setUint8(at, samples.getInt8(at) + 128);
}

/**
 * Only Safari opens AIFF, whose samples are WAV's with their bytes the other way round. As a WAV they
 * take the same way through the browser's decoder and resampler as any other file. Spoils `aiff`.
 */
export function aiffToWav(aiff: ArrayBuffer): Blob {
  const file = new DataView(aiff);
  const common = findChunk(file, 'COMM');
  const kind = textAt(file, 8) === 'AIFC' ? textAt(common, 18) : 'NONE';
  const floatBytes = FLOAT_BYTES[kind];
  if (!floatBytes && !INTEGER_KINDS.includes(kind)) throw new Error(`AIFF-C "${kind}" is compressed.`);
  const channelCount = common.getUint16(0);
  const sampleBytes = floatBytes ?? Math.ceil(common.getUint16(6) / 8);
  const frameBytes = channelCount * sampleBytes;
  if (frameBytes === 0) throw new Error('The AIFF file has no samples.');

  const sound = findChunk(file, 'SSND');
  const start = 8 + sound.getUint32(0);
  const frameCount = Math.min(common.getUint32(2), Math.floor((sound.byteLength - start) / frameBytes));
  const samples = new DataView(aiff, sound.byteOffset + start, frameCount * frameBytes);
  if (sampleBytes === 1) makeUnsigned(samples);
  else if (kind !== 'sowt') reverseEachSample(samples, sampleBytes);

  const encoding = floatBytes ? 'float' : 'integer';
  return wavBlob(samples, { encoding, sampleBytes, channelCount, sampleRateHz: rateAt(common, 8) });
}
