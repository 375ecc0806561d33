const SAMPLE_FORMATS = {
  u8: {
    bytes: 1,
    write: (file: Buffer, sample: number, at: number) => file.writeUInt8(Math.round(128 + 127 * sample), at),
  },
  s16: integers(2),
  s24: integers(3),
  s32: integers(4),
  float: { bytes: 4, write: (file: Buffer, sample: number, at: number) => file.writeFloatLE(sample, at) },
};

function integers(bytes: number) {
  const fullScale = 2 ** (8 * bytes - 1) - 1;
  return {
    bytes,
    write: (file: Buffer, sample: number, at: number) =>
      file.writeIntLE(Math.round(fullScale * sample), at, bytes),
  };
}

interface Options {
  seconds: number;
  sampleRateHz?: number;
  channelCount?: number;
  format?: keyof typeof SAMPLE_FORMATS;
  signal?: (timeS: number, channel: number) => number;
}

export const TONE_HZ = 400;
export const TONE_LEVEL = 0.25;
export const WAV_HEADER_BYTES = 44;

/** Also what test/fixtures/audio holds. It starts at its crest, where a bad seam or a missing fade shows most. */
export const tone = (timeS: number) => TONE_LEVEL * Math.cos(2 * Math.PI * TONE_HZ * timeS);

export function wavFile({
  seconds,
  sampleRateHz = 48000,
  channelCount = 2,
  format = 's16',
  signal = tone,
}: Options): Buffer {
  const { bytes, write } = SAMPLE_FORMATS[format];
  const sampleCount = Math.round(seconds * sampleRateHz) * channelCount;
  const file = Buffer.alloc(WAV_HEADER_BYTES + sampleCount * bytes);
  file.write('RIFF....WAVEfmt ');
  file.writeUInt32LE(file.length - 8, 4);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(format === 'float' ? 3 : 1, 20);
  file.writeUInt16LE(channelCount, 22);
  file.writeUInt32LE(sampleRateHz, 24);
  file.writeUInt32LE(sampleRateHz * channelCount * bytes, 28);
  file.writeUInt16LE(channelCount * bytes, 32);
  file.writeUInt16LE(8 * bytes, 34);
  file.write('data', 36);
  file.writeUInt32LE(sampleCount * bytes, 40);
  for (let index = 0; index < sampleCount; index++) {
    const sample = signal(Math.floor(index / channelCount) / sampleRateHz, index % channelCount);
    write(file, sample, WAV_HEADER_BYTES + index * bytes);
  }
  return file;
}
