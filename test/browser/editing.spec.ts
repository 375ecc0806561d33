// The More sheet: undo, A/B, solo, Blend, Pan and tempo sync.
import { correlation, peakOf } from '../sound/support/levels';
import { button, loadFile, openAudioSource, radio, toggle } from '../support/audioSourcePage';
import { expect, test } from '../support/browserTest';
import { dragSlider, expectSlider, getSlider, readSlider, readSpeedHz, typeValue } from '../support/mainPage';
import { createTrebleWav, getEnvelope, measureTremolo } from '../support/measureTremolo';

/** Plays a tone in band 4 on Fast without the room, and opens the More sheet. */
async function playTrebleTone(page) {
  const output = await openAudioSource(page);
  await loadFile(page, { name: 'tone.wav', buffer: createTrebleWav(1) });
  await button(page, 'Back').click();
  await radio(page, 'Fast').click();
  await getSlider(page, 'Room Mix').press('Home');
  await button(page, 'Play').click();
  await output.untilSounding();
  await button(page, 'More').click();
  return output;
}

test('one undo reverts a whole drag, and redo repeats it', async ({ page }) => {
  await page.goto('/');
  await dragSlider(page, 'Band 1 Size', { upPx: 80 });
  await expectSlider(page, 'Band 1 Size', 90);
  await page.keyboard.press('Control+z');
  await expectSlider(page, 'Band 1 Size', 50);
  await page.keyboard.press('Control+Shift+z');
  await expectSlider(page, 'Band 1 Size', 90);
});

test('undo restores the edited patch that a preset load replaced', async ({ page }) => {
  await page.goto('/');
  await typeValue(page, 'Drive', '31');
  await button(page, 'Presets').click();
  await button(page, 'Load Smoky Trio').click();
  await button(page, 'More').click();
  await button(page, 'Undo').click();
  await button(page, 'Close').click();
  await expectSlider(page, 'Drive', 31);
  await expect(button(page, 'Presets')).toContainText('Default');
});

test('A and B hold separate patches until one is copied to the other', async ({ page }) => {
  await page.goto('/');
  await button(page, 'More').click();
  await radio(page, 'B').click();
  await getSlider(page, 'Blend').press('Home');
  await radio(page, 'A').click();
  await expectSlider(page, 'Blend', 100);
  await radio(page, 'B').click();
  await button(page, 'Copy B to A').click();
  await radio(page, 'A').click();
  await expectSlider(page, 'Blend', 0);
});

test('soloing a band silences the others', async ({ page }) => {
  const output = await playTrebleTone(page);
  await toggle(page, 'Band 1 Solo').click();
  await expect.poll(async () => peakOf((await output.record(0.2)).left)).toBeLessThan(1e-4);
});

test('Blend at 0 removes the tremolo', async ({ page }) => {
  const output = await playTrebleTone(page);
  await getSlider(page, 'Blend').press('Home');
  await expect(async () => {
    const { left, sampleRateHz } = await output.record(0.4);
    expect(measureTremolo(left, sampleRateHz).minToMaxRatio).toBeGreaterThan(0.98);
  }).toPass();
});

test("full Pan puts the two channels' tremolo in opposite phase", async ({ page }) => {
  const output = await playTrebleTone(page);
  await getSlider(page, 'Band 4 Pan').press('End');
  await expect(async () => {
    const { left, right } = await output.record(0.5);
    expect(correlation(getEnvelope(left).centred, getEnvelope(right).centred)).toBeLessThan(-0.95);
  }).toPass();
});

test('with sync on, Slow turns once per half note of the typed tempo', async ({ page }) => {
  await page.goto('/');
  await button(page, 'More').click();
  await page.getByRole('switch', { name: /sync/i }).click();
  await typeValue(page, 'Tempo', '180');
  await button(page, 'Close').click();
  await button(page, 'Play').click();
  await expect.poll(() => readSpeedHz(page, 1)).toBe(1.5);
});

test('taps 600 ms apart set a tempo of 100', async ({ page }) => {
  await page.goto('/');
  await button(page, 'More').click();
  await button(page, 'Tap tempo').evaluate((tapButton) => {
    // A busy wait, because timers are late on a loaded machine.
    for (let dueMs = performance.now(), tap = 0; tap < 4; tap++, dueMs += 600) {
      while (performance.now() < dueMs);
      tapButton.click();
    }
  });
  await expect.poll(() => readSlider(page, 'Tempo')).toBeCloseTo(100, -1);
});
