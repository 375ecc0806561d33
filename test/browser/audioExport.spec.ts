import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { loadEngineModule } from '../../scripts/engineModule';
import { WasmEngine } from '../../src/services/engine/wasm/WasmEngine';
import { differenceDb, peakDb } from '../sound/support/levels';
import { button, loadFile, openAudioSource, radio } from '../support/audioSourcePage';
import { expect, test } from '../support/browserTest';
import { WAV_HEADER_BYTES, wavFile } from '../support/wavFile';

const floatsOf = (bytes) => new Float32Array(Uint8Array.from(bytes).buffer);

async function exportAudio(page) {
  const saving = page.waitForEvent('download');
  await button(page, 'Export audio').click();
  const download = await saving;
  const file = readFileSync(await download.path());
  const samples = new Float32Array((file.length - WAV_HEADER_BYTES) / 3).map(
    (_, index) => file.readIntLE(WAV_HEADER_BYTES + 3 * index, 3) / 2 ** 23,
  );
  return {
    name: download.suggestedFilename(),
    sampleRateHz: file.readUInt32LE(24),
    bits: file.readUInt16LE(34),
    samples,
  };
}

test('an export equals the render command, aligned, at the rate of the file and with its tail', async ({
  page,
}) => {
  const sampleRateHz = 32000;
  const signal = (timeS, channel) =>
    0.2 * Math.sin(2 * Math.PI * (100 + 3000 * (1 + channel) * timeS) * timeS);
  const buffer = wavFile({ seconds: 1, sampleRateHz, format: 'float', signal });
  await page.goto('/');
  await radio(page, 'Fast').click();
  await radio(page, 'Big').click();
  await page.getByRole('switch', { name: 'Bypass' }).click();
  await button(page, 'Audio Source').click();
  await loadFile(page, { name: 'Sweep.wav', buffer });

  const { samples, ...format } = await exportAudio(page);
  expect(format).toEqual({ name: 'Sweep (Gyrefold).wav', sampleRateHz, bits: 24 });
  await expect(page.getByText('Exported “Sweep (Gyrefold).wav”.')).toBeVisible();
  expect(peakDb(samples.subarray(2 * 1.1 * sampleRateHz))).toBeGreaterThan(-60);
  expect(peakDb(samples.subarray(-1000))).toBeLessThan(-80);

  const lateSamples = 2 * new WasmEngine(loadEngineModule(), sampleRateHz).latencyFrames;
  const input = Buffer.concat([buffer.subarray(WAV_HEADER_BYTES)], 4 * (samples.length + lateSamples));
  const command = `run -s render -- --rate ${sampleRateHz} speedMode=fast room.size=big`;
  const rendered = floatsOf(execFileSync('npm', command.split(' '), { input, maxBuffer: Infinity }));
  expect(differenceDb(samples, rendered.subarray(lateSamples))).toBeLessThan(-120);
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
