import { expect } from '@playwright/test';

export const getSlider = (page, name) => page.getByRole('slider', { name, exact: true });

export const readSlider = async (page, name) =>
  Number(await getSlider(page, name).getAttribute('aria-valuenow'));

export const expectSlider = (page, name, expected) =>
  expect(getSlider(page, name)).toHaveAttribute('aria-valuenow', String(expected));

export async function typeValue(page, name, text) {
  await getSlider(page, name).press('Enter');
  await page.getByRole('textbox', { name: 'Value' }).fill(text);
  await page.keyboard.press('Enter');
}

export async function getSliderCentre(page, name) {
  // Hovering waits until the layout is stable.
  await getSlider(page, name).hover();
  const { x, y, width, height } = await getSlider(page, name).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function dragSlider(page, name, { rightPx = 0, upPx = 0 }) {
  const { x, y } = await getSliderCentre(page, name);
  // Sent together, so that a loaded machine cannot turn the press into a long press.
  await Promise.all([page.mouse.down(), page.mouse.move(x + rightPx, y - upPx, { steps: 8 })]);
  await page.mouse.up();
}

export const readSpeedHz = async (page, band) =>
  parseFloat(await page.getByTestId(`band${band}-speed`).textContent());
