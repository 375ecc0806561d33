import { readdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { seededRandom } from '../../scripts/seededRandom';
import { peakOf } from '../sound/support/levels';
import { button, loadFile, openAudioSource, pickFile, radio, toggle } from '../support/audioSourcePage';
import { expect, test } from '../support/browserTest';
import { levelAt, pitchHz, purityDb } from '../support/toneMeasures';
import { tone, TONE_HZ, WAV_HEADER_BYTES, wavFile } from '../support/wavFile';

const FIXTURES = join(__dirname, '../fixtures/audio');
const fixture = (name) => readFileSync(join(FIXTURES, name));
const wav = (options) => wavFile({ seconds: 0.1, ...options });
const copyCount = (page) =>
  page.evaluate(async () => (await (await caches.open('gyrefold-picked-files')).keys()).length);

const ORDINARY_FILES = [
  ...readdirSync(FIXTURES).map((name) => ({ name, buffer: fixture(name) })),
  { name: 'u8.wav', buffer: wav({ format: 'u8', sampleRateHz: 8000, channelCount: 1 }) },
  { name: 'S16.WAV', buffer: wav({ sampleRateHz: 44100 }) },
  { name: 's24.wav', buffer: wav({ format: 's24', sampleRateHz: 192000 }) },
  { name: 's32 with no extension', buffer: wav({ format: 's32', sampleRateHz: 88200 }) },
  { name: 'float named.mp3', mimeType: 'audio/mpeg', buffer: wav({ format: 'float' }) },
  { name: 'aiff named.wav', mimeType: 'audio/wav', buffer: fixture('s16-44k-stereo.aiff') },
  {
    name: 'centre of 7.1.wav',
    buffer: wav({ channelCount: 8, signal: (timeS, channel) => (channel === 2 ? 3 * tone(timeS) : 0) }),
  },
];

test('ordinary files loop at the right pitch on both sides', async ({ page }) => {
  const output = await openAudioSource(page, { bypass: true });
  for (const file of ORDINARY_FILES) {
    await loadFile(page, file);
    await output.take();
    await button(page, 'Play').click();
    await output.untilSounding();
    await output.take(0.05);
    // Long enough to cross the seam of the MP3 and the M4A, where an encoder's padding would leave a gap.
    const { left, right, sampleRateHz } = await output.take(
      /stereo\.(mp3|m4a|ogg)/.test(file.name) ? 0.8 : 0.2,
    );
    await button(page, 'Pause').click();
    await output.untilAtRest();
    for (const side of [left, right]) {
      expect.soft(pitchHz(side, sampleRateHz), file.name).toBeCloseTo(TONE_HZ, 0);
      expect.soft(levelAt(side, sampleRateHz, TONE_HZ), file.name).toBeGreaterThan(0.15);
      expect.soft(purityDb(side, sampleRateHz, TONE_HZ), file.name).toBeGreaterThan(20);
    }
  }
  await expect.poll(() => copyCount(page)).toBe(1);
});

test('a picked file is still there after a restart, and waits for Play', async ({ page }) => {
  const output = await openAudioSource(page);
  await loadFile(page, { name: '<b>Take 1.wav', buffer: wav() });
  await button(page, 'Play').click();
  await output.untilSounding();

  await page.reload();
  await toggle(page, 'Bypass').click();
  await button(page, 'Audio Source').click();
  await expect(radio(page, '<b>Take 1.wav')).toContainText('0:01');
  await output.untilAtRest();
  expect(peakOf((await output.take()).left)).toBe(0);

  await button(page, 'Play').click();
  await output.untilSounding();
  const { left, sampleRateHz } = await output.record(0.3);
  expect(pitchHz(left, sampleRateHz)).toBeCloseTo(TONE_HZ, 0);
});

test('a bad file is refused unheard, falls back to unmonitored input, and costs no good file', async ({
  page,
}) => {
  const random = seededRandom(5);
  const noise = Buffer.from(Array.from({ length: 200_000 }, () => 256 * random()));
  const badFiles = {
    'empty.wav': Buffer.alloc(0),
    'letter.txt': Buffer.from('Dear band, the rehearsal is on Friday.'),
    'noise.mp3': noise,
    'cut short.m4a': fixture('aac-44k-stereo.m4a').subarray(0, 2000),
    'cut short.aiff': fixture('s16-44k-stereo.aiff').subarray(0, 40),
    'overwritten.wav': Buffer.concat([wav({ format: 'float' }).subarray(0, WAV_HEADER_BYTES), noise]),
  };
  const output = await openAudioSource(page);
  await loadFile(page, { name: 'good.wav', buffer: wav({ signal: () => 0 }) });

  for (const [name, buffer] of Object.entries(badFiles)) {
    await button(page, 'Play').click();
    await pickFile(page, { name, buffer });
    await expect(page.getByText("This file can't be played."), name).toBeVisible();
    await expect(radio(page, 'Live input')).toBeChecked();
    await expect(toggle(page, 'Monitor')).not.toBeChecked();
    await radio(page, 'good.wav').click();
    await expect(radio(page, 'good.wav')).toContainText('0:01');
  }
  expect(peakOf((await output.take()).left)).toBeLessThan(1e-6);
  await expect.poll(() => copyCount(page)).toBe(1);
});

test('a file over the limit is refused with the reason, neither decoded nor copied', async ({
  page,
}, testInfo) => {
  const dataBytes = 25 * 60 * 48000 * 4;
  const header = wav().subarray(0, WAV_HEADER_BYTES);
  header.writeUInt32LE(dataBytes + 36, 4);
  header.writeUInt32LE(dataBytes, 40);
  const path = testInfo.outputPath('25 minutes.wav');
  writeFileSync(path, header);
  truncateSync(path, WAV_HEADER_BYTES + dataBytes);

  await openAudioSource(page);
  await expect(radio(page, 'Organ loop')).toContainText(/\d:\d\d/);
  await page.evaluate(() => {
    BaseAudioContext.prototype.decodeAudioData = () => reportError(new Error('The file was decoded.'));
    Cache.prototype.put = () => reportError(new Error('The file was copied.'));
  });
  await pickFile(page, path);
  await expect(page.getByText('This file is too large. The limit is 512 MB once decoded')).toBeVisible();
});
