import { readFileSync } from 'node:fs';
import { differenceDb, peakDb } from '../sound/support/levels';
import { parseExport, renderSweep, SWEEP_RATE_HZ, SWEEP_WAV } from '../support/audioExport';
import { button, loadFile, openAudioSource, radio } from '../support/audioSourcePage';
import { expect, test } from '../support/browserTest';

async function exportAudio(page) {
  const saving = page.waitForEvent('download');
  await button(page, 'Export audio').click();
  const download = await saving;
  return { name: download.suggestedFilename(), ...parseExport(readFileSync(await download.path())) };
}

test('an export equals the render command, aligned, at the rate of the file and with its tail', async ({
  page,
}) => {
  await page.goto('/');
  await radio(page, 'Fast').click();
  await radio(page, 'Big').click();
  await page.getByRole('switch', { name: 'Bypass' }).click();
  await button(page, 'Audio Source').click();
  await loadFile(page, { name: 'Sweep.wav', buffer: SWEEP_WAV });

  const { samples, ...format } = await exportAudio(page);
  expect(format).toEqual({ name: 'Sweep (Gyrefold).wav', sampleRateHz: SWEEP_RATE_HZ, bits: 24 });
  await expect(page.getByText('Exported “Sweep (Gyrefold).wav”.')).toBeVisible();
  expect(peakDb(samples.subarray(2 * 1.1 * SWEEP_RATE_HZ))).toBeGreaterThan(-60);
  expect(peakDb(samples.subarray(-1000))).toBeLessThan(-80);

  expect(differenceDb(samples, renderSweep(samples.length))).toBeLessThan(-120);
});

test('an export that would clip is brought down, and says so', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('slider', { name: 'Output' }).press('End');
  await button(page, 'Audio Source').click();
  const { samples } = await exportAudio(page);
  await expect(page.getByText(/Organ loop \(Gyrefold\).wav”, brought down by \d+\.\d dB/)).toBeVisible();
  expect(peakDb(samples)).toBeLessThan(0);
  expect(peakDb(samples)).toBeGreaterThan(-1.5);
});

test('a cancelled export saves nothing, and a failed one says so', async ({ page }) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await openAudioSource(page);
  await expect(page.getByText('Sample rate')).toBeVisible();

  const held = [];
  await page.route('**/*.wasm', (route) => held.push(route), { times: 2 });
  await button(page, 'Export audio').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Export audio').click();
  await expect.poll(() => held.length).toBe(2);
  await held[0].continue();
  await held[1].abort();
  await expect(page.getByRole('alert')).toContainText('The export failed.');

  await exportAudio(page);
  expect(downloads).toHaveLength(1);
  await expect.poll(() => page.workers()).toEqual([]);
});
