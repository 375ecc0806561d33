import { connectionRequested } from '../../src/services/engine/connectionSlice';
import { DEFAULT_MIDI_SETTINGS } from '../../src/services/midi/midiSettings';
import { DEFAULT_VALUES } from '../../src/services/patch/parameters';
import {
  gestureBegan,
  gestureEnded,
  parameterEdited,
  soundLoaded,
} from '../../src/services/patch/patchSlice';
import { startStore } from '../support/startStore';

const wait = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

test('a drag is one gesture, and a lone edit is its own', async () => {
  const { engine, dispatch } = await startStore();
  engine.commands.length = 0;
  dispatch(gestureBegan('widthPct'));
  dispatch(parameterEdited({ id: 'widthPct', value: 110 }));
  dispatch(parameterEdited({ id: 'widthPct', value: 999 }));
  dispatch(gestureEnded('widthPct'));
  dispatch(parameterEdited({ id: 'band2.levelDb', value: -Infinity }));
  expect(engine.commands).toEqual([
    { type: 'beginGesture', id: 'widthPct' },
    { type: 'setParam', id: 'widthPct', value: 110 },
    { type: 'setParam', id: 'widthPct', value: 200 },
    { type: 'endGesture', id: 'widthPct' },
    { type: 'beginGesture', id: 'band2.levelDb' },
    { type: 'setParam', id: 'band2.levelDb', value: '-inf' },
    { type: 'endGesture', id: 'band2.levelDb' },
  ]);
});

test('automation is followed without an echo', async () => {
  const { engine, getState } = await startStore({ standalone: null });
  engine.commands.length = 0;
  engine.emit({ type: 'paramsChanged', values: { speedMode: 'fast', 'room.mixPct': 60 } });
  expect(getState().patch.values).toMatchObject({ speedMode: 1, 'room.mixPct': 60 });
  expect(engine.commands).toEqual([]);
});

test("an editor that opens never overwrites the host's sound", async () => {
  const { engine, getState } = await startStore({ standalone: null });
  engine.emit({
    type: 'restored',
    values: { 'room.size': 'big' },
    preset: null,
    midi: DEFAULT_MIDI_SETTINGS,
  });
  expect(getState().patch.values['room.size']).toBe(2);
  expect(engine.commands.map(({ type }) => type)).not.toContain('setState');
});

test('a new sound leaves bypass alone', async () => {
  const { engine, dispatch } = await startStore();
  dispatch(parameterEdited({ id: 'bypass', value: 1 }));
  dispatch(soundLoaded({ values: { ...DEFAULT_VALUES, widthPct: 0 }, preset: null }));
  await wait();
  expect(engine.values).toMatchObject({ bypass: true, widthPct: 0 });
});

test('an engine that goes quiet stalls, and gets the sound again on retry', async () => {
  const { engine, dispatch, getState } = await startStore();
  dispatch(parameterEdited({ id: 'amp.driveDb', value: 20 }));
  engine.start();
  await wait(5000);
  expect(getState().connection.status).toBe('ready');

  engine.setReporting(false);
  await wait(5000);
  expect(getState().connection.status).toBe('stalled');

  engine.values['amp.driveDb'] = 0;
  dispatch(connectionRequested());
  await wait();
  expect(getState().connection.status).toBe('ready');
  expect(engine.values['amp.driveDb']).toBe(20);
});
