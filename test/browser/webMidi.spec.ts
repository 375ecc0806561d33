import factoryPresets from '../../assets/presets/factory.json';
import { correlation } from '../sound/support/levels';
import { button, radio, toggle } from '../support/audioSourcePage';
import { expect, test } from '../support/browserTest';
import { listen } from '../support/outputTap';

function installFakeMidi() {
  const access = { inputs: new Map() };
  const pedal = { id: 'pedal', name: 'Half Moon', close: async () => undefined };
  window.midi = {
    requestCount: 0,
    send: (bytes) => pedal.onmidimessage?.({ data: Uint8Array.from(bytes) }),
    plug(state) {
      access.inputs.set(pedal.id, Object.assign(pedal, { state }));
      access.onstatechange();
    },
  };
  navigator.requestMIDIAccess = async () => {
    window.midi.requestCount++;
    return access;
  };
}

async function openMidiScreen(page) {
  await button(page, 'More').click();
  await page.getByRole('button', { name: /^MIDI/ }).click();
}

test('MIDI is asked for only when turned on, and then moves the screen and the sound', async ({ page }) => {
  const send = (...bytes) => page.evaluate((message) => window.midi.send(message), bytes);
  const output = await listen(page);
  await page.addInitScript(installFakeMidi);
  await page.goto('/');
  await openMidiScreen(page);
  expect(await page.evaluate(() => window.midi.requestCount)).toBe(0);

  await toggle(page, 'MIDI input').click();
  await expect(page.getByText('No MIDI device yet.')).toBeVisible();
  for (const state of ['connected', 'disconnected', 'connected']) {
    await page.evaluate((next) => window.midi.plug(next), state);
    await expect(page.getByText('Connected: Half Moon')).toBeVisible({ visible: state === 'connected' });
  }
  await button(page, 'Back').click();

  await send(0xb0, 64, 127);
  await expect(radio(page, 'Fast')).toBeChecked();
  await send(0xb0, 1, 64);
  await expect(radio(page, 'Off')).toBeChecked();
  await send(0xc0, 1);
  await expect(button(page, 'Presets')).toContainText(factoryPresets[1].name);

  const width = page.getByRole('slider', { name: 'Width' });
  await width.press('Enter');
  await page.getByRole('button', { name: /^Learn/ }).click();
  await send(0xb0, 21, 90);
  await expect(page.getByText('CC 21')).toBeVisible();
  await page.keyboard.press('Escape');
  await send(0xb0, 21, 0);
  await expect(width).toHaveAttribute('aria-valuenow', '0');

  await button(page, 'Play').click();
  await output.untilSounding();
  const { left, right } = await output.record(0.3);
  expect(correlation(left, right)).toBeCloseTo(1, 5);
  expect(await page.evaluate(() => window.midi.requestCount)).toBe(1);
});

test('a browser that refuses MIDI, or has none, says which', async ({ page }) => {
  await page.goto('/');
  await openMidiScreen(page);
  await page.evaluate(() => {
    navigator.requestMIDIAccess = () => Promise.reject(new DOMException('Refused', 'NotAllowedError'));
  });
  await toggle(page, 'MIDI input').click();
  await expect(page.getByText('MIDI access is off.')).toBeVisible();

  await page.evaluate(() => (navigator.requestMIDIAccess = undefined));
  await toggle(page, 'MIDI input').click();
  await toggle(page, 'MIDI input').click();
  await expect(page.getByText("MIDI isn't available here.")).toBeVisible();
});
