// The Main screen's live displays, driven by the real engine.
import { BANDS } from '../../src/services/patch/parameters';
import { button, loadFile, openAudioSource, radio } from '../support/audioSourcePage';
import { expect, test } from '../support/browserTest';
import { getSlider, readSpeedHz, typeValue } from '../support/mainPage';
import { listen } from '../support/outputTap';
import { tone, wavFile } from '../support/wavFile';

const FAST_POLLING = { intervals: [50] };
const getRotorGraphic = (page, band) =>
  page.getByRole('img', { name: `Band ${band} rotor` }).locator('[style*=rotate]');

/** Runs in the page. The rotor graphic's speed over the next `seconds`, from its angle in each frame. */
async function measureGraphicHz(graphic, seconds) {
  const readFrame = async () => ({
    timeS: (await new Promise(requestAnimationFrame)) / 1000,
    turns: parseFloat(graphic.style.transform.replace('rotate(', '')) / (2 * Math.PI),
  });
  const frames = [await readFrame()];
  while (frames.at(-1).timeS < frames[0].timeS + seconds) frames.push(await readFrame());
  const speedsHz = frames.slice(1).map((frame, index) => {
    const turns = frame.turns - frames[index].turns;
    return (turns - Math.floor(turns)) / (frame.timeS - frames[index].timeS);
  });
  // The median ignores dropped frames, in which the rotor may complete a whole turn.
  return speedsHz.sort((first, second) => first - second)[Math.floor(speedsHz.length / 2)];
}

test('with Accel at 2 s, a rotor covers about 63% of the gap from Slow to Fast in 2 s', async ({ page }) => {
  const output = await listen(page);
  await page.goto('/');
  await typeValue(page, 'Band 3 Accel', '2');
  await button(page, 'Play').click();
  await output.untilSounding();

  const elapsedS = await radio(page, 'Fast').evaluate(
    async (fastRadio, thresholdHz) => {
      const audioContext = window.outputTap.context();
      const speedText = document.querySelector('[data-testid=band3-speed]');
      const startS = audioContext.currentTime;
      fastRadio.click();
      while (parseFloat(speedText.textContent) < thresholdHz) await new Promise(requestAnimationFrame);
      return audioContext.currentTime - startS;
    },
    0.8 + 0.632 * (6.5 - 0.8),
  );
  expect(elapsedS).toBeCloseTo(2, 0);
});

test("a rotor graphic spins at the engine's speed", async ({ page }) => {
  await page.goto('/');
  await typeValue(page, 'Band 3 Slow', '2');
  await button(page, 'Play').click();
  await expect.poll(() => readSpeedHz(page, 3)).toBe(2);
  await expect.poll(() => getRotorGraphic(page, 3).evaluate(measureGraphicHz, 1)).toBeCloseTo(2, 1);
});

test('Off decelerates every rotor to a stop and freezes its graphic', async ({ page }) => {
  const readSpeedsHz = () => Promise.all(BANDS.map((band) => readSpeedHz(page, band)));
  const measureGraphicsHz = () =>
    Promise.all(BANDS.map((band) => getRotorGraphic(page, band).evaluate(measureGraphicHz, 0.3)));
  await page.goto('/');
  for (const band of BANDS) await typeValue(page, `Band ${band} Decel`, '300 ms');
  await radio(page, 'Fast').click();
  await button(page, 'Play').click();
  await expect.poll(readSpeedsHz).toEqual([6.5, 6.5, 6.5, 6.5]);

  await radio(page, 'Off').click();
  await expect.poll(readSpeedsHz).toEqual([0, 0, 0, 0]);
  await expect.poll(measureGraphicsHz).toEqual([0, 0, 0, 0]);
});

test('with Velocity at +100, a rotor spins faster on loud input than on quiet input', async ({ page }) => {
  await openAudioSource(page);
  const signal = (timeS) => (timeS < 1.5 ? 2 : 0.02) * tone(timeS);
  await loadFile(page, { name: 'loud then quiet.wav', buffer: wavFile({ seconds: 4, signal }) });
  await button(page, 'Back').click();
  await getSlider(page, 'Band 2 Velocity').press('End');
  await typeValue(page, 'Band 2 Decel', '0.5');
  await button(page, 'Play').click();
  await expect.poll(() => readSpeedHz(page, 2), FAST_POLLING).toBeGreaterThan(1);
  await expect.poll(() => readSpeedHz(page, 2), FAST_POLLING).toBeLessThan(0.6);
});

test('the clip light comes on above 0 dBFS and goes off once clipping ends', async ({ page }) => {
  const clipLight = page.getByRole('img', { name: 'Output meter' }).getByTestId('clip light');
  await page.goto('/');
  await getSlider(page, 'Output').press('End');
  await button(page, 'Play').click();
  await expect(clipLight).toHaveCSS('opacity', '1');
  await getSlider(page, 'Output').press('Home');
  await expect(clipLight).toHaveCSS('opacity', '0.2');
});
