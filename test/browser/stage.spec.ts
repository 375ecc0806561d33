import { button, radio } from '../support/audioSourcePage';
import { expect, test } from '../support/browserTest';

const getPresetName = (page) => page.getByRole('heading', { level: 1 });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await button(page, 'More').click();
  await button(page, 'Stage').click();
  await expect(getPresetName(page)).toHaveText('Default');
});

test('the speed switch covers more than half of the screen', async ({ page, viewport }) => {
  const { width, height } = await page.getByRole('radiogroup').boundingBox();
  expect(width * height).toBeGreaterThan((viewport.width * viewport.height) / 2);
});

test('pedal keys switch the speed even while a radio button has the focus', async ({ page }) => {
  await radio(page, 'Fast').click();
  for (const [key, expected] of [
    ['Space', 'Slow'],
    ['Space', 'Fast'],
    ['3', 'Off'],
    ['ArrowDown', 'Slow'],
    ['ArrowUp', 'Fast'],
  ]) {
    await page.keyboard.press(key);
    await expect(radio(page, expected)).toBeChecked();
  }
});

test('buttons and page keys step through presets', async ({ page }) => {
  await button(page, 'Next preset').click();
  await expect(getPresetName(page)).toHaveText('Sunday Service');
  await page.keyboard.press('PageUp');
  await expect(getPresetName(page)).toHaveText('Default');
});

test('a held pedal steps one preset despite key repeat', async ({ page }) => {
  for (let repeat = 0; repeat < 4; repeat++) await page.keyboard.down('ArrowRight');
  await page.keyboard.up('ArrowRight');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Presets')).toContainText('Sunday Service');
});
