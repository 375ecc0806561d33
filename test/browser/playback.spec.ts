import { correlation, peakOf, rmsDb } from '../sound/support/levels';
import { button, loadFile, openAudioSource, radio } from '../support/audioSourcePage';
import { expect, test } from '../support/browserTest';
import { createTrebleWav, measureTremolo } from '../support/measureTremolo';
import { listen } from '../support/outputTap';
import { sharpestCorner } from '../support/toneMeasures';
import { tone, TONE_LEVEL, wavFile } from '../support/wavFile';

const ENGINE = '**/*.wasm';

test('one tap on Play sounds the organ, even before the engine has loaded', async ({ page }) => {
  const output = await listen(page);
  const held = new Promise((resolve) => void page.route(ENGINE, resolve));
  await page.goto('/');
  await button(page, 'Play').click();
  await (await held).continue();

  await output.untilSounding();
  const { left, right } = await output.record(1);
  expect(rmsDb(left)).toBeGreaterThan(-35);
  // The loop is mono, so only the effect can have parted the sides.
  expect(correlation(left, right)).toBeLessThan(0.9);

  await button(page, 'Pause').click();
  await output.untilAtRest();
});

test('on Fast, a steady tone leaves the loudspeaker pulsing at the speed of its rotor', async ({ page }) => {
  const output = await openAudioSource(page);
  await loadFile(page, { name: 'tone.wav', buffer: createTrebleWav(1) });
  await button(page, 'Back').click();
  await radio(page, 'Fast').click();
  await page.getByRole('slider', { name: 'Room Mix' }).press('Home');
  await button(page, 'Play').click();
  await output.untilSounding();
  await output.take(0.2);

  const { left, sampleRateHz } = await output.record(1.5);
  const { rateHz, minToMaxRatio } = measureTremolo(left, sampleRateHz);
  expect(minToMaxRatio).toBeCloseTo(0.5, 1);
  expect(rateHz).toBeCloseTo(6.5, 1);
});

test('starting, looping, pausing and changing the source make no click', async ({ page }) => {
  const output = await openAudioSource(page, { bypass: true });
  // At either device rate, one of the two is resampled.
  await loadFile(page, { name: 'a.wav', buffer: wavFile({ seconds: 0.1, sampleRateHz: 48000 }) });
  await button(page, 'Play').click();
  const recordings = [await output.take(0.5)];
  await loadFile(page, {
    name: 'b.wav',
    buffer: wavFile({ seconds: 0.1, sampleRateHz: 44100, signal: (timeS) => -tone(timeS) }),
  });
  recordings.push(await output.take(), await output.take(0.5));
  for (const name of ['Pause', 'Play', 'Pause']) await button(page, name).click();
  await output.untilAtRest();
  recordings.push(await output.take());

  const all = Float32Array.from(recordings.flatMap(({ left }) => [...left]));
  expect(peakOf(all)).toBeCloseTo(TONE_LEVEL, 2);
  expect(sharpestCorner(all)).toBeLessThan(TONE_LEVEL / 100);
  expect(peakOf(all.subarray(-128))).toBeLessThan(1e-4);
});

test('starting makes no click when commands reach the audio thread late', async ({ page }) => {
  await page.addInitScript(() => {
    window.AudioWorkletNode = class extends AudioWorkletNode {
      constructor(...options) {
        super(...options);
        const postMessage = this.port.postMessage.bind(this.port);
        this.port.postMessage = (command) => setTimeout(postMessage, 100, command);
      }
    };
  });
  const output = await openAudioSource(page, { bypass: true });
  await loadFile(page, { name: 'a.wav', buffer: wavFile({ seconds: 0.1 }) });
  await button(page, 'Play').click();

  const { left } = await output.take(2);
  expect(peakOf(left)).toBeCloseTo(TONE_LEVEL, 2);
  expect(sharpestCorner(left)).toBeLessThan(TONE_LEVEL / 100);
});

for (const [fault, answer] of [
  ['cannot be fetched', (route) => route.abort()],
  ['is damaged', (route) => route.fulfill({ body: 'no module' })],
]) {
  test(`when the engine ${fault}, the screen keeps its values and Retry brings the sound`, async ({
    page,
  }) => {
    const output = await listen(page);
    await page.route(ENGINE, answer, { times: 1 });
    await page.goto('/');
    await expect(page.getByRole('alert')).toContainText("The audio engine isn't running.", {
      timeout: 10_000,
    });
    await page.getByRole('slider', { name: 'Width' }).press('Home');

    await button(page, 'Retry').click();
    await expect(page.getByRole('alert')).toBeHidden();
    await button(page, 'Play').click();
    await output.untilSounding();
    const { left, right } = await output.record(0.3);
    expect(correlation(left, right)).toBeCloseTo(1, 5);
  });
}

test('when the system takes the output, the sound stays off until a tap', async ({ page }) => {
  const output = await listen(page);
  await page.goto('/');
  await button(page, 'Play').click();
  await output.untilSounding();

  await page.evaluate(() => window.outputTap.context().suspend());
  await expect(page.getByRole('alert')).toContainText('The sound was interrupted.');
  await expect(button(page, 'Play')).toBeVisible();
  await output.untilAtRest();
  await output.take();

  await button(page, 'Resume').click();
  await output.untilSounding();
});
