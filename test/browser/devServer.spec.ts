// What needs `npm run dev`: the dev entry, and the transport on its own.
import { mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import config from '../../playwright.config';
import { REPOSITORY } from '../../scripts/tools';
import { button, loadFile, radio, toggle } from '../support/audioSourcePage';
import { expect, test } from '../support/browserTest';
import { CONTRACT_CASES } from '../support/engineContract';
import { listen } from '../support/outputTap';
import { wavFile } from '../support/wavFile';

let server;
const port = Number(new URL(config.use.baseURL).port) + 1;
test.use({ baseURL: `http://127.0.0.1:${port}` });
test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  const { createServer } = await import('vite');
  const cacheDir = mkdtempSync(join(REPOSITORY, 'node_modules/.vite-cold-'));
  server = await createServer({
    root: REPOSITORY,
    cacheDir,
    logLevel: 'warn',
    server: { host: '127.0.0.1', port, strictPort: true },
  });
  await server.listen();
});

test.afterAll(async () => {
  await server.close();
  rmSync(server.config.cacheDir, { recursive: true });
});

test('on a cold cache the app plays and exports, with no reload and no complaint', async ({ page }) => {
  const events = [];
  page.on('load', () => events.push('load'));
  page.on(
    'console',
    (message) => ['error', 'warning'].includes(message.type()) && events.push(message.text()),
  );
  const output = await listen(page);
  await page.goto('/');
  await button(page, 'Play').click();
  await output.untilSounding();
  await button(page, 'Audio Source').click();
  await loadFile(page, { name: 'tone.wav', buffer: wavFile({ seconds: 0.1 }) });
  await button(page, 'Export audio').click();
  await expect(page.getByText('Exported')).toBeVisible();
  expect(events).toEqual(['load']);
});

test('the dev panel causes a call, an unplug, each fault and a host', async ({ page }) => {
  await page.goto('/dev/');
  await button(page, 'Audio Source').click();
  await button(page, 'Play').click();
  for (const [cause, message] of [
    ['Incoming call', 'The sound was interrupted.'],
    ['Unplug headphones', 'The audio route changed'],
  ]) {
    await button(page, cause).click();
    await expect(page.getByRole('alert')).toContainText(message);
    await button(page, 'Resume').click();
  }

  await toggle(page, 'Stalled engine').click();
  await expect(page.getByRole('alert')).toContainText('The audio engine stopped responding.');
  await toggle(page, 'Stalled engine').click();
  await expect(page.getByRole('alert')).toBeHidden();

  await toggle(page, 'Failing disk').click();
  await radio(page, 'Piano loop').click();
  await expect(page.getByRole('alert')).toContainText(/save/);
  await button(page, 'Choose audio file').click();
  await expect(page.getByText("This file couldn't be copied into the app.")).toBeVisible();
  await expect(radio(page, 'Piano loop')).toBeChecked();

  await toggle(page, 'Denied microphone').click();
  await radio(page, 'Live input').click();
  await expect(page.getByText('Microphone access is off.')).toBeVisible();

  await toggle(page, 'Run as a plugin').click();
  await expect(radio(page, 'Big')).toBeChecked();
  await expect(button(page, 'Audio Source')).toBeHidden();
  await button(page, 'Automate to Fast').click();
  await expect(radio(page, 'Fast')).toBeChecked();
});

test('the transport keeps the AudioEngine contract', async ({ page }) => {
  await page.route('/blank', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<button>Allow sound' }),
  );
  await page.goto('/blank');
  await page.getByRole('button').click();
  await page.addScriptTag({
    type: 'module',
    content: `
      import { createBrowserTransport } from '/src/services/engine/browser/createBrowserTransport.ts';
      import { createAudioEngine } from '/src/services/engine/createAudioEngine.ts';
      import { runContractCase } from '/test/support/engineContract.ts';
      const engine = createAudioEngine(createBrowserTransport());
      const badFileUri = URL.createObjectURL(new Blob(['no audio']));
      window.runCase = (name) => runContractCase(name, engine, { badFileUri });`,
  });
  await page.waitForFunction(() => window.runCase);
  for (const name of CONTRACT_CASES) {
    await expect
      .soft(
        page.evaluate((title) => window.runCase(title), name),
        name,
      )
      .resolves.toBeUndefined();
  }
});
