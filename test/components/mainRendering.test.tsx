import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Knob } from '../../src/components/Knob';
import { RENDER_BATCH_MS } from '../../src/services/store/batchRender';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

// Counts renders of the real component.
jest.mock('../../src/components/Knob', () => ({
  Knob: jest.fn(jest.requireActual('../../src/components/Knob').Knob),
}));

const listRenderedControls = () => Knob.mock.calls.map(([{ control }]) => control);
const getSlider = (name) => screen.getByRole('adjustable', { name });

function dragKnob(name, values) {
  const control = listRenderedControls().findLast((rendered) => rendered.name === name);
  act(() => void control.onGestureBegin());
  for (const value of values) act(() => void control.onDrag(value));
}

test('meter and rotor reports render no knob', async () => {
  await renderApp();
  await pressControl('button', 'Play');
  Knob.mockClear();
  await advanceTime(1000);
  expect(screen.getByTestId('band1-speed')).toHaveTextContent(/0\.80/);
  expect(listRenderedControls()).toEqual([]);
});

test('turning a knob renders no other', async () => {
  await renderApp();
  Knob.mockClear();
  fireEvent(getSlider('Drive'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await advanceTime(1000);
  expect(listRenderedControls().map(({ name }) => name)).toEqual(['Drive']);
});

test('every value of a drag reaches the engine without waiting for a render', async () => {
  const { engine } = await renderApp();
  dragKnob('Drive', [7, 8, 9]);
  expect(engine.commands.filter(({ type }) => type === 'setParam').map(({ value }) => value)).toEqual([
    7, 8, 9,
  ]);
});

test('the last value of a drag is shown within one render batch', async () => {
  await renderApp();
  dragKnob('Drive', [7, 8, 9]);
  await advanceTime(RENDER_BATCH_MS);
  expect(getSlider('Drive')).toHaveTextContent(/9\.0 dB/);
});

test('a single report above 0 dBFS lights the clip indicator for one second', async () => {
  const { engine } = await renderApp();
  const clipLight = within(screen.getByLabelText('Output meter')).getByTestId('clip light');
  await pressControl('button', 'Play');
  act(() => engine.emit({ type: 'meters', inputDb: -18, outputDb: 0.1, bandsDb: [-30, -20, -24, -36] }));
  await advanceTime(950);
  expect(clipLight).toHaveAnimatedStyle({ opacity: 1 });
  await advanceTime(100);
  expect(clipLight).toHaveAnimatedStyle({ opacity: 0.2 });
});
