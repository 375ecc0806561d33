import { button, radio } from '../support/audioSourcePage';
import { expect, test } from '../support/browserTest';
import { dragSlider, expectSlider, getSlider } from '../support/mainPage';

test.beforeEach(({ page }) => page.goto('/'));

test('an edit survives an immediate reload', async ({ page }) => {
  const reloaded = page.waitForEvent('load');
  await getSlider(page, 'Width').evaluate((slider) => {
    // The edit happens as the page unloads, so no later task can finish the write.
    addEventListener('pagehide', () =>
      slider.dispatchEvent(new KeyboardEvent('keydown', { key: 'End', bubbles: true })),
    );
    location.reload();
  });
  await reloaded;
  await expectSlider(page, 'Width', 200);
});

test('the chosen language applies to the manual after a restart', async ({ page }) => {
  await button(page, 'Settings').click();
  await radio(page, 'Deutsch').click();
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  await page.reload();
  await button(page, 'Hilfe').click();
  await expect(page.getByRole('button', { name: /^Bänder und Rotoren/ })).toBeVisible();
});

test('low knob sensitivity halves the effect of a drag', async ({ page }) => {
  await button(page, 'Settings').click();
  await radio(page, 'Low').click();
  await button(page, 'Back').click();
  await dragSlider(page, 'Band 1 Size', { upPx: 80 });
  await expectSlider(page, 'Band 1 Size', 70);
});

test('Reset to defaults restores the default patch after confirmation', async ({ page }) => {
  await getSlider(page, 'Width').press('End');
  await button(page, 'Settings').click();
  await button(page, 'Reset to defaults').click();
  await expect(page.getByRole('dialog')).toContainText('Your saved presets are kept.');
  await button(page, 'Reset').click();
  await button(page, 'Back').click();
  await expectSlider(page, 'Width', 100);
});
