import AxeBuilder from '@axe-core/playwright';
import { i18n } from '../../src/services/language/i18n';
import { LANGUAGES } from '../../src/services/language/languages';
import { expect, test } from '../support/browserTest';
import { findLayoutFaults } from '../support/findLayoutFaults';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 1280, height: 800 },
];
const MAX_TAB_PRESSES = 150;

async function focusWithTab(page, control, key = 'Tab') {
  const element = await control.elementHandle();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await element.evaluate((target) => target === document.activeElement)) return;
    await page.keyboard.press(key);
  }
  throw new Error(`${MAX_TAB_PRESSES} presses of ${key} did not reach ${control}.`);
}

/** Opens every screen and sheet with the keyboard alone, and calls `checkScreen(name)` on each. */
async function visitEveryScreen(page, t, checkScreen) {
  const getButton = (name) => page.getByRole('button', { name }).first();
  async function activateControl(control, tabKey?) {
    await focusWithTab(page, control, tabKey);
    await page.keyboard.press('Enter');
  }
  async function openScreen(labelKey, control = getButton(t(labelKey))) {
    await activateControl(control);
    await checkScreen(labelKey);
  }
  const goBack = () =>
    activateControl(page.getByRole('button', { name: t('common.back'), exact: true }), 'Shift+Tab');
  const closeSheet = () => page.keyboard.press('Escape');

  await checkScreen('main');
  await openScreen('main.presets');
  await openScreen('presets.actionsFor', getButton(t('presets.actionsFor', { name: 'Default' })));
  await closeSheet();
  await openScreen('presets.saveAs');
  await closeSheet();
  await goBack();
  await openScreen('main.audioSource');
  await openScreen('source.channels');
  await closeSheet();
  await goBack();
  await openScreen('main.help');
  await focusWithTab(page, page.getByRole('searchbox'));
  await page.keyboard.type('doppler');
  await expect(getButton('Doppler')).toBeVisible();
  await checkScreen('search results');
  await openScreen('chapter', getButton('Doppler'));
  await goBack();
  await goBack();
  await openScreen('main.settings');
  await openScreen('settings.midi');
  await goBack();
  await openScreen('settings.reset');
  await closeSheet();
  await openScreen('settings.licences');
  await goBack();
  await goBack();
  await openScreen('numeric entry', page.getByRole('slider').first());
  await closeSheet();
  await openScreen('main.more');
  await openScreen('main.stage');
}

async function checkLayout(page, screenName, viewport) {
  await page.setViewportSize(viewport);
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  const message = `${screenName} at ${viewport.width}x${viewport.height}`;
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(findLayoutFaults), { message, timeout: 5000 })
    .toEqual([]);
}

async function checkAccessibility(page, screenName) {
  // documentation.spec.ts checks the manual's sandboxed frame, in which axe cannot run.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(findings, screenName).toEqual([]);
}

LANGUAGES.forEach((language, index) => {
  test.describe(language, () => {
    // Each language ends on a different viewport, so axe and the keyboard cover all four layouts.
    const viewports = [...VIEWPORTS.slice(index), ...VIEWPORTS.slice(0, index)];
    test.use({ locale: language, viewport: viewports.at(-1) });

    test('every screen fits, passes axe and works by keyboard', async ({ page }) => {
      test.slow();
      await page.goto('/');
      await expect(page.getByRole('slider').first()).toBeVisible();
      await visitEveryScreen(page, i18n.getFixedT(language), async (screenName) => {
        for (const viewport of viewports) await checkLayout(page, screenName, viewport);
        await checkAccessibility(page, screenName);
      });
    });
  });
});
