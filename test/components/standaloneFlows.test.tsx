// The whole app on React Native's renderer, with stand-ins for the engine and the platform.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { STAND_IN_DEVICES } from '../support/createStandInEngine';
import { createStandInServices } from '../support/createStandInServices';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const pressButton = (name) => pressControl('button', name);
const getKnob = (name) => screen.getByLabelText(name);

async function adjustKnob(knob, actionName) {
  fireEvent(knob, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

async function submitText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await advanceTime(1000);
}

async function typeValue(knobName, text) {
  await adjustKnob(getKnob(knobName), 'activate');
  await submitText('Value', text);
}

async function savePresetAs(name) {
  await pressButton('Presets');
  await pressButton('Save as');
  await submitText('Name', name);
}

async function openAudioSource({
  pickedName = 'take.wav',
  permission = 'granted',
  openSettings = null,
} = {}) {
  const { standalone } = createStandInServices();
  standalone.audioFiles.pick = async () => ({ uri: `file:///${pickedName}`, name: pickedName });
  standalone.microphone = { request: async () => permission, openSettings };
  const app = await renderApp({ standalone });
  await pressButton('Audio Source');
  return app;
}

const getCommands = (engine, type) => engine.commands.filter((command) => command.type === type);

describe('Main', () => {
  test('a screen reader can adjust every knob and handle, and each sets its own parameter', async () => {
    const { engine } = await renderApp();
    const controls = screen.getAllByRole('adjustable');
    for (const control of controls) await adjustKnob(control, 'decrement');
    expect(controls).toHaveLength(3 + 3 + 4 * 8 + 4 + 1);
    expect(new Set(getCommands(engine, 'setParam').map(({ id }) => id)).size).toBe(controls.length);
  });

  test.each([
    ['Fast', 'speedMode', 'fast'],
    ['Hot', 'amp.type', 'hot'],
    ['Big', 'room.size', 'big'],
  ])('the %s segment sets %s', async (name, id, expected) => {
    const { engine } = await renderApp();
    await pressControl('radio', name);
    expect(engine.values[id]).toBe(expected);
  });

  test('Numeric Entry clamps 99 to 36 dB', async () => {
    await renderApp();
    await typeValue('Drive', '99');
    expect(getKnob('Drive')).toHaveAccessibilityValue({ text: /^36\.0\sdB$/ });
  });
});

describe('Presets', () => {
  test('a saved preset loads with its values after a restart', async () => {
    const { presetStorage, unmount } = await renderApp();
    await typeValue('Band 1 Size', '80');
    await savePresetAs('Wide Organ');
    unmount();

    const { engine } = await renderApp({ presetStorage });
    await pressButton('Presets');
    await pressButton('Load Wide Organ');
    expect(getKnob('Band 1 Size')).toHaveAccessibilityValue({ text: '80%' });
    expect(engine.values['band1.sizePct']).toBe(80);
  });

  test('deleting the only user preset brings the empty message back', async () => {
    await renderApp();
    await savePresetAs('Wide Organ');
    expect(screen.queryByText(/^No saved presets yet/)).toBeNull();
    await pressButton('Actions for Wide Organ');
    await pressButton('Delete');
    await pressButton('Delete');
    expect(screen.getByText(/^No saved presets yet/)).toBeOnTheScreen();
  });
});

describe('Audio Source', () => {
  test('a denied microphone offers the system settings', async () => {
    const openSettings = jest.fn();
    await openAudioSource({ permission: 'denied', openSettings });
    await pressControl('radio', 'Live input');
    expect(
      screen.getByText('Microphone access is off. Enable it in Settings or choose an audio file.'),
    ).toBeOnTheScreen();
    await pressButton('Open Settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('a file plays while the microphone is denied', async () => {
    const { engine } = await openAudioSource({ permission: 'denied' });
    await pressControl('radio', 'Live input');
    await pressButton('Choose audio file');
    await pressButton('Play');
    expect(engine.commands.slice(-2)).toEqual([
      { type: 'setSource', source: 'file', uri: 'file:///take.wav' },
      { type: 'start' },
    ]);
  });

  test('the built-in microphone with the speaker warns, and starts unmonitored', async () => {
    await openAudioSource();
    await pressControl('radio', 'Live input');
    expect(screen.getByText(/will cause feedback/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Monitor' })).not.toBeChecked();
  });

  test('sample rate and latency do not read 0 before the device has opened', async () => {
    const { engine } = await openAudioSource();
    const report = { ...STAND_IN_DEVICES, sampleRateHz: 0, latencyMs: 0, bufferFrames: null };
    act(() => engine.emit({ type: 'devices', report }));
    expect(screen.getAllByText('Shown after Play')).toHaveLength(2);
  });

  test("the sample rate has the language's decimal mark", async () => {
    const { engine } = await renderApp({ deviceLanguages: ['de-DE'] });
    await pressButton('Audioquelle');
    act(() => engine.emit({ type: 'devices', report: { ...STAND_IN_DEVICES, sampleRateHz: 44100 } }));
    expect(screen.getByText('44,1 kHz')).toBeOnTheScreen();
  });

  test('an unplayable file falls back to live input', async () => {
    await openAudioSource({ pickedName: 'bad' });
    await pressButton('Choose audio file');
    expect(screen.getByText("This file can't be played.")).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Live input' })).toBeChecked();
  });

  test.each([
    ['routeChanged', 'The audio route changed, so the sound is paused.'],
    ['interrupted', 'The sound was interrupted.'],
  ])('after %s, playback restarts only when the user taps Resume', async (type, message) => {
    const { engine } = await renderApp();
    await pressButton('Play');
    act(() => engine.emit({ type }));
    await advanceTime(10_000);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getCommands(engine, 'start')).toHaveLength(1);
    await pressButton('Resume');
    expect(getCommands(engine, 'start')).toHaveLength(2);
  });
});

test('a search of the manual for "crossover" opens the Crossovers chapter', async () => {
  await renderApp();
  await pressButton('Help');
  fireEvent.changeText(screen.getByRole('searchbox'), 'crossover');
  await advanceTime(1000);
  fireEvent.press(screen.getAllByText('Crossovers')[0]);
  await advanceTime(1000);
  expect(screen.getByLabelText('Crossovers')).toHaveTextContent(/third of an octave/);
});

test('choosing a language translates the interface at once', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressControl('radio', 'Español');
  expect(screen.getByText('Ajustes')).toBeOnTheScreen();
});
