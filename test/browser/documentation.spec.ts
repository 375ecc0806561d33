import AxeBuilder from '@axe-core/playwright';
import { button } from '../support/audioSourcePage';
import { expect, test } from '../support/browserTest';
import { getSlider } from '../support/mainPage';

const getChapterHeading = (page, name) =>
  page.frameLocator('iframe').getByRole('heading', { name, level: 1 });

async function searchManual(page, query) {
  await button(page, 'Help').click();
  await page.getByRole('searchbox').fill(query);
}

test.use({ viewport: { width: 390, height: 844 } });
test.beforeEach(({ page }) => page.goto('/'));

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a search for "crossover" shows the Crossovers chapter', async ({ page, context }) => {
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
    await context.setOffline(true);
    await page.reload();
    await searchManual(page, 'crossover');
    await expect(page.getByRole('heading', { name: 'Chapters' })).toBeHidden();
    await page
      .getByRole('button', { name: /^Crossovers/ })
      .first()
      .click();
    await expect(getChapterHeading(page, 'Crossovers')).toBeInViewport();
  });
});

test('a search result opens its chapter at the match, ignoring case and accents', async ({ page }) => {
  await searchManual(page, 'PÁGE-turner');
  await page.getByRole('button', { name: /On stage/ }).click();
  const match = page.frameLocator('iframe').locator('mark');
  await expect(match).toHaveText('page-turner');
  await expect(match).toBeInViewport();
  await expect(getChapterHeading(page, 'Overview')).not.toBeInViewport();
});

test('markup and pattern characters in a query stay text', async ({ page }) => {
  await searchManual(page, '<b>(*');
  await expect(page.getByText('Nothing matches “<b>(*”.')).toBeVisible();
});

test("Numeric Entry links to its control's chapter", async ({ page }) => {
  await getSlider(page, 'Drive').press('Enter');
  await button(page, 'Read about it in the manual').click();
  await expect(getChapterHeading(page, 'Amp')).toBeVisible();
});

test('a chapter passes axe', async ({ page }) => {
  await button(page, 'Help').click();
  await page.getByRole('button', { name: /^Overview/ }).click();
  // The chapter's frame is sandboxed against scripts, so axe needs it as a page of its own.
  await page.setContent(await page.locator('iframe').getAttribute('srcdoc'));
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id }) => id)).toEqual([]);
});

test('a failed download of the manual shows a message and leaves the app usable', async ({
  page,
  context,
}) => {
  await button(page, 'Help').waitFor();
  await context.setOffline(true);
  await button(page, 'Help').click();
  await expect(page.getByText("This screen couldn't be downloaded.")).toBeVisible();
  await button(page, 'Back').click();
  await expect(getSlider(page, 'Drive')).toBeVisible();
});
