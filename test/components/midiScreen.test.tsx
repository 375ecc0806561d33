import { act, screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

async function openMidiScreen(overrides?) {
  const app = await renderApp(overrides);
  await pressControl('button', 'More');
  await pressControl('button', 'MIDI');
  const sent = (type) => app.engine.commands.findLast((command) => command.type === type);
  return { ...app, sent };
}

test('options and mappings reach the engine, and are still there after a restart', async () => {
  const { engine, sent, settingsStorage, unmount } = await openMidiScreen();
  await pressControl('radio', 'Momentary');
  await pressControl('switch', 'Reversed polarity');
  await pressControl('button', 'Remove mapping: Speed Mode');
  await pressControl('button', 'Learn: Brake pedal');
  act(() => engine.emit({ type: 'midiLearned', controller: 67 }));
  await advanceTime(1000);

  const settings = {
    enabled: true,
    channel: 0,
    pedalMode: 'momentary',
    pedalReversed: true,
    mappings: [
      { controller: 64, target: 'pedal' },
      { controller: 67, target: 'brake' },
    ],
  };
  expect(sent('setMidi').settings).toEqual(settings);
  unmount();
  const restarted = await openMidiScreen({ settingsStorage });
  expect(restarted.sent('setMidi').settings).toEqual(settings);
  expect(screen.getByText('CC 67')).toBeOnTheScreen();

  await pressControl('button', 'Learn: Speed pedal');
  expect(restarted.sent('setMidiLearning').on).toBe(true);
  await pressControl('button', 'Back');
  expect(restarted.sent('setMidiLearning').on).toBe(false);
});
