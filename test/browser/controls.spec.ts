// Knobs, crossover handles and Numeric Entry, with a mouse, a keyboard and touch.
import { bandColors } from '../../src/components/theme';
import { expect, test } from '../support/browserTest';
import {
  dragSlider,
  expectSlider,
  getSlider,
  getSliderCentre,
  readSlider,
  typeValue,
} from '../support/mainPage';

test.beforeEach(({ page }) => page.goto('/'));

test('a crossover handle stops a third of an octave below its neighbour', async ({ page }) => {
  await dragSlider(page, 'Crossover 1', { rightPx: 500 });
  await expect.poll(() => readSlider(page, 'Crossover 1')).toBeGreaterThan(790);
  expect(await readSlider(page, 'Crossover 1')).toBeLessThanOrEqual(1000 / Math.cbrt(2));
  await expectSlider(page, 'Crossover 2', 1000);
});

test('the two curves of a dragged crossover still cross under its handle', async ({ page }) => {
  await dragSlider(page, 'Crossover 1', { rightPx: -150 });
  const { x: handleX } = await getSliderCentre(page, 'Crossover 1');
  // Runs in the page.
  function readGain(curve, pageX) {
    const plot = curve.ownerSVGElement.getBoundingClientRect();
    const points = Array.from({ length: curve.getTotalLength() }, (_, length) =>
      curve.getPointAtLength(length),
    );
    return 1 - points.find(({ x }) => plot.x + x >= pageX).y / plot.height;
  }
  for (const band of [1, 2]) {
    const curve = page.locator(`path[stroke="${bandColors[band]}"]`).first();
    expect(await curve.evaluate(readGain, handleX)).toBeCloseTo(0.5, 1);
  }
});

test('long-pressing Drive and typing 99 sets 36 dB', async ({ page }) => {
  await getSlider(page, 'Drive').hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog', { name: 'Drive' })).toContainText('From 0.0 dB to 36.0 dB');
  await page.mouse.up();
  await page.keyboard.type('99');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectSlider(page, 'Drive', 36);
});

test('invalid text in Numeric Entry shows an error and changes nothing', async ({ page }) => {
  await typeValue(page, 'Drive', 'loud');
  await expect(page.getByRole('alert')).toContainText("That isn't a number.");
  await page.keyboard.press('Escape');
  await expectSlider(page, 'Drive', 6);
});

test('dragging turns a knob, ten times more finely with Shift held', async ({ page }) => {
  await dragSlider(page, 'Band 1 Size', { upPx: 80 });
  await expectSlider(page, 'Band 1 Size', 90);
  await page.keyboard.down('Shift');
  await dragSlider(page, 'Band 2 Size', { upPx: 80 });
  await expectSlider(page, 'Band 2 Size', 54);
});

test('the wheel and the arrow keys step a knob', async ({ page }) => {
  await getSlider(page, 'Room Mix').hover();
  await page.mouse.wheel(0, -100);
  await expectSlider(page, 'Room Mix', 22);
  await getSlider(page, 'Room Mix').press('ArrowDown');
  await expectSlider(page, 'Room Mix', 21);
});

test('a double click resets a knob to its default', async ({ page }) => {
  await getSlider(page, 'Width').press('End');
  await expectSlider(page, 'Width', 200);
  await getSlider(page, 'Width').dblclick();
  await expectSlider(page, 'Width', 100);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, viewport: { width: 390, height: 844 } });

  for (const { fingerCount, expected } of [
    { fingerCount: 1, expected: 90 },
    { fingerCount: 2, expected: 54 },
  ]) {
    test(`an 80 px drag with ${fingerCount} finger(s) down moves a knob from 50 to ${expected}`, async ({
      page,
      context,
    }) => {
      const devTools = await context.newCDPSession(page);
      const { x, y } = await getSliderCentre(page, 'Band 1 Size');
      const meter = await page.getByRole('img', { name: 'Input meter' }).boundingBox();
      const heldFingers = fingerCount === 2 ? [{ id: 1, x: meter.x + 50, y: meter.y + 5 }] : [];
      const sendTouch = (type, upPx) =>
        devTools.send('Input.dispatchTouchEvent', {
          type,
          touchPoints: [...heldFingers, { id: 0, x, y: y - upPx }],
        });

      // Sent without waiting, so that a loaded machine cannot turn the press into a long press.
      await Promise.all([
        sendTouch('touchStart', 0),
        ...[20, 40, 60, 80].map((upPx) => sendTouch('touchMove', upPx)),
      ]);
      await expectSlider(page, 'Band 1 Size', expected);
    });
  }
});
