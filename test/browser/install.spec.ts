import sumBy from 'lodash-es/sumBy';
import { readWebScripts, SCRIPT_BUDGET_KB } from '../../scripts/readWebScripts';
import { button, loadFile, radio } from '../support/audioSourcePage';
import { expect, test } from '../support/browserTest';
import { listen } from '../support/outputTap';
import { wavFile } from '../support/wavFile';

test.use({ serviceWorkers: 'allow' });

test('the app can be installed, and then opens, plays and exports with no network', async ({
  page,
  context,
}) => {
  const output = await listen(page);
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  const devTools = await context.newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  // Playwright's profiles are private ones, in which nothing installs.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await devTools.send('Network.clearBrowserCache');
  await context.setOffline(true);
  await page.reload();
  await button(page, 'Audio Source').click();
  await radio(page, 'Guitar loop').click();
  await button(page, 'Play').click();
  await output.untilSounding();

  await loadFile(page, { name: 'tone.wav', buffer: wavFile({ seconds: 0.1 }) });
  await button(page, 'Export audio').click();
  await expect(page.getByText('Exported “tone (Gyrefold).wav”.')).toBeVisible();
});

test('all the script of the build fits its budget, and holds no stand-in', () => {
  const scripts = readWebScripts();
  expect(sumBy(scripts, 'gzippedKb')).toBeLessThan(SCRIPT_BUDGET_KB);
  const holding = (pattern) => scripts.filter(({ text }) => pattern.test(text)).map(({ name }) => name);
  expect(holding(/registerProcessor/)).toHaveLength(1);
  expect(holding(/Incoming call|failingDisk|Built-in speaker/)).toEqual([]);
});
