import { readFileSync } from 'node:fs';
import { FACTORY_PRESETS } from '../../src/services/presets/factoryPresets';
import { button } from '../support/audioSourcePage';
import { expect, test } from '../support/browserTest';
import { expectSlider, typeValue } from '../support/mainPage';
import { version1 } from '../support/presetHelpers';

const getEmptyMessage = (page) =>
  page.getByText('No saved presets yet. Tap Save as to keep your current sound.');
const getUnsavedMark = (page) => page.getByRole('img', { name: 'Unsaved changes' });

async function submitName(page, name) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Starts on Main and ends in the Preset Browser. */
async function savePresetAs(page, name) {
  await button(page, 'Presets').click();
  await button(page, 'Save as').click();
  await submitName(page, name);
}

async function runPresetAction(page, presetName, actionName) {
  await button(page, `Actions for ${presetName}`).click();
  await button(page, actionName).click();
}

async function importFile(page, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Import').click()]);
  await chooser.setFiles({
    name: 'presets.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
}

test.beforeEach(({ page }) => page.goto('/'));

test('a fresh install lists factory presets and the empty message', async ({ page }) => {
  await button(page, 'Presets').click();
  await expect(getEmptyMessage(page)).toBeVisible();
  await expect(button(page, 'Load Sunday Service')).toBeVisible();
});

test('a saved preset loads with its values after a restart', async ({ page }) => {
  await typeValue(page, 'Band 1 Size', '80');
  await savePresetAs(page, 'Wide Organ');
  await button(page, 'Load Default').click();
  await expectSlider(page, 'Band 1 Size', 50);

  await page.reload();
  await button(page, 'Presets').click();
  await button(page, 'Load Wide Organ').click();
  await expectSlider(page, 'Band 1 Size', 80);
});

test('deleting the only user preset brings the empty message back', async ({ page }) => {
  await savePresetAs(page, 'Wide Organ');
  await runPresetAction(page, 'Wide Organ', 'Delete');
  await page
    .getByRole('dialog', { name: 'Delete this preset?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(getEmptyMessage(page)).toBeVisible();
  await expect(button(page, 'Load Wide Organ')).toBeHidden();
});

test('Save current clears the unsaved mark', async ({ page }) => {
  await savePresetAs(page, 'Wide Organ');
  await button(page, 'Back').click();
  await typeValue(page, 'Width', '150');
  await expect(getUnsavedMark(page)).toBeVisible();
  await button(page, 'Presets').click();
  await button(page, 'Save current').click();
  await button(page, 'Back').click();
  await expectSlider(page, 'Width', 150);
  await expect(getUnsavedMark(page)).toBeHidden();
});

test('a duplicate gets the suffix " 2"', async ({ page }) => {
  await savePresetAs(page, 'Wide Organ');
  await runPresetAction(page, 'Wide Organ', 'Duplicate');
  await expect(button(page, 'Load Wide Organ 2')).toBeVisible();
});

test('a renamed preset shows its trimmed name as text', async ({ page }) => {
  await savePresetAs(page, 'Wide Organ');
  await runPresetAction(page, 'Wide Organ', 'Rename');
  await submitName(page, '  <b>夜</b> ');
  await expect(button(page, 'Load <b>夜</b>')).toContainText('<b>夜</b>');
});

test('two tabs that save at once keep both presets', async ({ page, context }) => {
  const otherPage = await context.newPage();
  await otherPage.goto('/');
  await Promise.all([savePresetAs(page, 'First'), savePresetAs(otherPage, 'Second')]);
  await page.reload();
  await button(page, 'Presets').click();
  await expect(page.getByRole('button', { name: /^Load (First|Second)$/ })).toHaveCount(2);
});

test('an exported file imports beside the original', async ({ page }) => {
  await savePresetAs(page, 'Wide Organ');
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export all').click()]);
  await importFile(page, readFileSync(await download.path()));
  await expect(page.getByRole('button', { name: /^Load Wide Organ/ })).toHaveCount(2);
});

test('import accepts a byte-order mark and CRLF', async ({ page }) => {
  await button(page, 'Presets').click();
  await importFile(page, `\uFEFF${version1('export').replaceAll('\n', '\r\n')}`);
  await expect(button(page, 'Load Café 夜')).toBeVisible();
});

test('import and export confirm the number of presets', async ({ page }) => {
  await button(page, 'Presets').click();
  await importFile(page, version1('export'));
  await expect(page.getByText('Imported 2 presets.')).toBeVisible();
  await button(page, 'Export all').click();
  await expect(page.getByText('Exported 2 presets.')).toBeVisible();
});

test('import rejects a file over 10 MB and names the cause', async ({ page }) => {
  await button(page, 'Presets').click();
  await importFile(page, ' '.repeat(11 * 2 ** 20));
  await expect(page.getByRole('alert')).toContainText('The file is larger than 10 MB.');
});

test('search filters presets, ignoring case and accents', async ({ page }) => {
  await button(page, 'Presets').click();
  await page.getByRole('searchbox').fill('SÉASICK');
  await expect(page.getByRole('button', { name: /^Load / })).toHaveText([/Seasick/]);
});

test('the arrow keys move the focus through recycled rows in list order', async ({ page }) => {
  await button(page, 'Presets').click();
  await button(page, 'Load Default').focus();
  for (const { name } of FACTORY_PRESETS.slice(1)) {
    await expect(button(page, `Load ${name}`)).toBeAttached();
    await page.keyboard.press('ArrowDown');
    await expect(button(page, `Load ${name}`)).toBeFocused();
  }
});
