import { truncateSync, writeFileSync } from 'node:fs';
import { peakOf } from '../sound/support/levels';
import { createShortWav, INVALID_FILES, ORDINARY_FILES } from '../support/audioFileSamples';
import { button, loadFile, openAudioSource, pickFile, radio, toggle } from '../support/audioSourcePage';
import { expect, test } from '../support/browserTest';
import { levelAt, pitchHz, purityDb } from '../support/toneMeasures';
import { TONE_HZ, WAV_HEADER_BYTES } from '../support/wavFile';

const copyCount = (page) =>
  page.evaluate(async () => (await (await caches.open('gyrefold-picked-files')).keys()).length);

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
  await loadFile(page, { name: '<b>Take 1.wav', buffer: createShortWav() });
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
  const output = await openAudioSource(page);
  await loadFile(page, { name: 'good.wav', buffer: createShortWav({ signal: () => 0 }) });

  for (const { name, buffer } of INVALID_FILES) {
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
  const header = createShortWav().subarray(0, WAV_HEADER_BYTES);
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
