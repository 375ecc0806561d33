import { join } from 'node:path';
import { findChromium } from '../../scripts/findChromium';
import { peakOf } from '../sound/support/levels';
import { button, loadFile, openAudioSource, radio, select, toggle } from '../support/audioSourcePage';
import { expect, test } from '../support/browserTest';
import { TONE_LEVEL, wavFile } from '../support/wavFile';

// Chromium's fake interface, with a tone in its first jack and nothing in its second.
test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${join(__dirname, '../fixtures/first-jack.wav')}`,
      '--deny-permission-prompts',
    ],
  },
});

test('with the microphone denied, the message shows and a file still plays', async ({ page }) => {
  const output = await openAudioSource(page);
  await radio(page, 'Live input').click();
  const message = page.getByText('Microphone access is off. Enable it in Settings or choose an audio file.');
  await expect(message).toBeVisible();

  await loadFile(page, { name: 'tone.wav', buffer: wavFile({ seconds: 1 }) });
  await expect(message).toBeHidden();
  await button(page, 'Play').click();
  await output.untilSounding();
  const { left, right } = await output.record(0.5);
  expect(peakOf(left.map((sample, frame) => sample - right[frame]))).toBeGreaterThan(0.02);
});

test.describe('with the microphone allowed', () => {
  test.use({ permissions: ['microphone'] });

  /** Waits until each side has the tone at its own level (1), or nothing (0). */
  const expectSides = (output, sides) =>
    expect
      .poll(async () => {
        const { left, right } = await output.record(0.2);
        return [left, right].map((side) => Math.round((10 * peakOf(side)) / TONE_LEVEL) / 10);
      })
      .toEqual(sides);

  test('input moves the meter unheard, and the monitor plays the chosen channels untouched', async ({
    page,
  }) => {
    const output = await openAudioSource(page, { bypass: true });
    await radio(page, 'Live input').click();
    await expect(page.getByText('A microphone near a speaker causes feedback.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Input device' })).toContainText(
      'Fake Default Audio Input',
    );
    await expect(page.getByText(/^(44\.1|48) kHz$/)).toBeVisible();
    await expect(page.getByText(/^[1-9]\d* ms$/)).toBeVisible();
    const inputBar = page.getByRole('img', { name: /input/i }).getByTestId('level');
    const readScaleX = () => inputBar.evaluate((bar) => new DOMMatrix(bar.style.transform).a);
    await expect.poll(readScaleX).toBeGreaterThan(0.5);
    await expect(toggle(page, 'Monitor')).not.toBeChecked();
    expect(peakOf((await output.take(0.3)).left)).toBe(0);

    await toggle(page, 'Monitor').click();
    await expectSides(output, [1, 1]);
    for (const [channels, sides] of [
      ['Stereo', [1, 0]],
      ['Channel 1', [1, 1]],
      ['Channel 2', [0, 0]],
    ]) {
      await select(page, 'Input channels', channels);
      await expectSides(output, sides);
    }

    await select(page, 'Input device', 'Fake Audio Input 2');
    await expect(toggle(page, 'Monitor')).not.toBeChecked();
  });

  test('headphones are monitored at once, and unplugging them pauses and frees the microphone', async ({
    page,
  }) => {
    await page.addInitScript(() => {
      const { mediaDevices } = navigator;
      const { enumerateDevices, getUserMedia } = MediaDevices.prototype;
      let outputName = 'Headphones';
      mediaDevices.enumerateDevices = async () =>
        (await enumerateDevices.call(mediaDevices)).map((device) =>
          device.kind === 'audiooutput' ? { ...device.toJSON(), label: outputName } : device,
        );
      mediaDevices.getUserMedia = async (wishes) =>
        (window.stream = await getUserMedia.call(mediaDevices, wishes));
      window.changeDevices = (name) => {
        outputName = name;
        mediaDevices.dispatchEvent(new Event('devicechange'));
      };
    });
    const output = await openAudioSource(page, { bypass: true });
    await radio(page, 'Live input').click();
    await expectSides(output, [1, 1]);

    // Some other device came or went.
    await page.evaluate(() => window.changeDevices('Headphones'));
    await expectSides(output, [1, 1]);
    await expect(page.getByRole('alert')).toBeHidden();

    await page.evaluate(() => window.changeDevices('Speakers'));
    await expect(page.getByText('The audio route changed')).toBeVisible();
    await output.untilAtRest();
    expect(await page.evaluate(() => window.stream.active)).toBe(false);

    await output.take();
    await button(page, 'Resume').click();
    await expect(page.getByRole('button', { name: 'Input device' })).toContainText('Fake');
    expect(peakOf((await output.take(0.5)).left)).toBe(0);

    await page.evaluate(() => window.stream.getTracks()[0].dispatchEvent(new Event('mute')));
    await expect(page.getByText('The sound was interrupted.')).toBeVisible();
    await output.untilAtRest();
  });
});
