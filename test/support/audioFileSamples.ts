import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { seededRandom } from '../../scripts/seededRandom';
import { tone, WAV_HEADER_BYTES, wavFile } from './wavFile';

const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/audio');
export const readFixture = (name) => readFileSync(join(FIXTURE_DIRECTORY, name));
export const createShortWav = (options = {}) => wavFile({ seconds: 0.1, ...options });

/** Each holds whole cycles of `tone`, so it loops without a seam. */
export const ORDINARY_FILES = [
  ...readdirSync(FIXTURE_DIRECTORY).map((name) => ({ name, buffer: readFixture(name) })),
  { name: 'u8.wav', buffer: createShortWav({ format: 'u8', sampleRateHz: 8000, channelCount: 1 }) },
  { name: 'S16.WAV', buffer: createShortWav({ sampleRateHz: 44100 }) },
  { name: 's24.wav', buffer: createShortWav({ format: 's24', sampleRateHz: 192000 }) },
  { name: 's32 with no extension', buffer: createShortWav({ format: 's32', sampleRateHz: 88200 }) },
  { name: 'float named.mp3', mimeType: 'audio/mpeg', buffer: createShortWav({ format: 'float' }) },
  { name: 'aiff named.wav', mimeType: 'audio/wav', buffer: readFixture('s16-44k-stereo.aiff') },
  {
    name: 'centre of 7.1.wav',
    buffer: createShortWav({
      channelCount: 8,
      signal: (timeS, channel) => (channel === 2 ? 3 * tone(timeS) : 0),
    }),
  },
];

const random = seededRandom(1);
const RANDOM_BYTES = Buffer.alloc(200_000).map(() => 256 * random());

export const INVALID_FILES = [
  { name: 'empty.wav', buffer: Buffer.alloc(0) },
  { name: 'text.flac', buffer: Buffer.from('Set list\n1. Slow blues\n') },
  { name: 'random.mp3', buffer: RANDOM_BYTES },
  { name: 'header only.wav', buffer: createShortWav().subarray(0, WAV_HEADER_BYTES) },
  {
    name: 'random floats.wav',
    buffer: Buffer.concat([createShortWav({ format: 'float' }).subarray(0, WAV_HEADER_BYTES), RANDOM_BYTES]),
  },
  { name: 'truncated.m4a', buffer: readFixture('aac-44k-stereo.m4a').subarray(0, 2000) },
  { name: 'truncated.aiff', buffer: readFixture('s16-44k-stereo.aiff').subarray(0, 40) },
];
