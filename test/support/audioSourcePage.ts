import { expect } from '@playwright/test';
import { listen } from './outputTap';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const radio = (page, name) => page.getByRole('radio', { name, exact: true });
export const toggle = (page, name) => page.getByRole('switch', { name, exact: true });

/** Opens the app at Audio Source, and returns its output. With `bypass`, that is the source itself. */
export async function openAudioSource(page, { bypass = false } = {}) {
  const output = await listen(page);
  await page.goto('/');
  if (bypass) await toggle(page, 'Bypass').click();
  await button(page, 'Audio Source').click();
  return output;
}

/** Takes a path, or `{ name, buffer }`. */
export async function pickFile(page, file) {
  const dialog = page.waitForEvent('filechooser');
  await button(page, 'Choose audio file').click();
  await (await dialog).setFiles(typeof file === 'string' ? file : { mimeType: '', ...file });
}

export async function loadFile(page, file) {
  await pickFile(page, file);
  await expect(radio(page, file.name)).toContainText(/Your file · \d+:\d\d/);
}

export async function select(page, row, option) {
  await page.getByRole('button', { name: row }).click();
  await radio(page, option).click();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}
