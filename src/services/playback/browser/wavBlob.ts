const HEADER_BYTES = 44;
const FORMAT_TAGS = { integer: 1, float: 3 };

interface SampleFormat {
  encoding: keyof typeof FORMAT_TAGS;
  sampleBytes: number;
  channelCount: number;
  sampleRateHz: number;
}

/** Wraps interleaved samples as a file, which is the only way to the browser's good resampler. */
export function wavBlob(samples: ArrayBufferView<ArrayBuffer>, format: SampleFormat): Blob {
  const frameBytes = format.channelCount * format.sampleBytes;
  return new Blob([
    'RIFF',
    Uint32Array.of(HEADER_BYTES - 8 + samples.byteLength),
    'WAVEfmt ',
    Uint32Array.of(16),
    Uint16Array.of(FORMAT_TAGS[format.encoding], format.channelCount),
    Uint32Array.of(format.sampleRateHz, format.sampleRateHz * frameBytes),
    Uint16Array.of(frameBytes, 8 * format.sampleBytes),
    'data',
    Uint32Array.of(samples.byteLength),
    samples,
  ]);
}
