import fc from 'fast-check';
import omit from 'lodash-es/omit';
import set from 'lodash-es/set';
import { visibilityChanged } from '../../src/services/engine/connectionSlice';
import { DEFAULT_VALUES } from '../../src/services/patch/parameters';
import {
  gestureBegan,
  gestureEnded,
  parameterEdited,
  soloToggled,
} from '../../src/services/patch/patchSlice';
import { fileChosen } from '../../src/services/playback/playbackSlice';
import { salvageSettings } from '../../src/services/settings/appSettings';
import { resetToDefaults } from '../../src/services/settings/resetToDefaults';
import { preferencesChanged } from '../../src/services/settings/settingsSlice';
import { createMemoryStorage } from '../support/createMemoryStorage';
import { createStandInServices } from '../support/createStandInServices';
import { version1, WIDE_ORGAN, WIDE_ORGAN_VALUES } from '../support/presetHelpers';
import { openWindow, settle } from '../support/presetWindow';

const STORED = version1('settings');
const openWith = (settings, overrides) =>
  openWindow({ settingsStorage: createMemoryStorage({ settings }), ...overrides });
const keptBy = (app) => {
  const { patch, playback, midi, settings } = app.getState();
  return { patch, source: playback.choice, midi: midi.settings, settings };
};

/** Starts again from what is stored now, with no time for a timer to run. */
async function restart({ settingsStorage, presetStorage, standalone }) {
  await settle();
  return openWindow({
    settingsStorage: createMemoryStorage(Object.fromEntries(settingsStorage.items)),
    presetStorage,
    standalone,
  });
}
const widthAfterRestart = async (app) => (await restart(app)).getState().patch.values.widthPct;

test('settings of version 1 are restored, and reach the engine', async () => {
  const app = await openWith(STORED);
  const { devices, midi } = JSON.parse(STORED);
  expect(keptBy(app)).toMatchObject({
    patch: { values: WIDE_ORGAN_VALUES, preset: WIDE_ORGAN },
    source: { fileUri: 'demo:guitar', pickedUri: 'file:///music/take.wav', fileName: 'take.wav', devices },
    midi,
    settings: { language: 'de', knobSensitivity: 'high' },
  });
  expect(app.engine.values).toMatchObject({ 'band1.sizePct': 80, 'band4.levelDb': '-inf' });
  expect(app.notices()).toEqual([]);
  expect(app.settingsStorage.items.get('settings')).toBe(STORED);
});

test('everything but bypass and solo survives a restart straight after an edit', async () => {
  const app = await openWindow();
  await app.save('Mine', 10);
  app.dispatch(fileChosen('demo:piano'));
  app.dispatch(preferencesChanged({ language: 'fr', knobSensitivity: 'low' }));
  app.setWidth(11);
  const kept = keptBy(app);
  app.dispatch(parameterEdited({ id: 'bypass', value: 1 }));
  app.dispatch(soloToggled(2));
  const again = await restart(app);
  expect(keptBy(again)).toEqual(kept);
  expect(again.isEdited()).toBe(true);
});

test('a drag is saved now and then, and at once when it ends or the app is hidden', async () => {
  const app = await openWindow();
  const write = jest.spyOn(app.settingsStorage, 'setMany');
  app.dispatch(gestureBegan('widthPct'));
  for (let frame = 1; frame <= 70; frame += 1) {
    app.setWidth(frame);
    await settle(16);
  }
  expect(write).toHaveBeenCalledTimes(3);
  app.dispatch(visibilityChanged(false));
  expect(await widthAfterRestart(app)).toBe(70);
  app.setWidth(71);
  app.dispatch(gestureEnded('widthPct'));
  expect(await widthAfterRestart(app)).toBe(71);
});

test('writes do not pile up behind a slow disk', async () => {
  const app = await openWindow();
  const { setMany } = app.settingsStorage;
  const write = jest
    .spyOn(app.settingsStorage, 'setMany')
    .mockImplementation(
      (entries) => new Promise((resolve) => setTimeout(() => resolve(setMany(entries)), 1000)),
    );
  for (let width = 1; width <= 50; width += 1) {
    app.setWidth(width);
    await settle(10);
  }
  await settle(5000);
  expect(write).toHaveBeenCalledTimes(2);
  expect(await widthAfterRestart(app)).toBe(50);
});

test('a failed write is shown, and its change goes out with the next', async () => {
  const app = await openWindow();
  jest.spyOn(app.settingsStorage, 'setMany').mockRejectedValueOnce(new Error('The disk is full.'));
  app.setWidth(10);
  await settle();
  expect(app.notices()).toEqual([expect.stringContaining("couldn't be saved")]);
  app.dispatch(preferencesChanged({ knobSensitivity: 'low' }));
  expect(await widthAfterRestart(app)).toBe(10);
  expect(app.notices()).toEqual([]);
});

test("one tab's edit does not take back another's language", async () => {
  const first = await openWindow();
  const second = await openWindow({ settingsStorage: first.settingsStorage });
  first.dispatch(preferencesChanged({ language: 'es' }));
  await settle();
  second.setWidth(10);
  expect(keptBy(await restart(second))).toMatchObject({
    patch: { values: { widthPct: 10 } },
    settings: { language: 'es' },
  });
});

test('settings that could not be read at the start are not replaced by defaults', async () => {
  const settingsStorage = createMemoryStorage({ settings: STORED });
  jest.spyOn(settingsStorage, 'getMany').mockRejectedValueOnce(new Error('The disk is busy.'));
  const app = await openWindow({ settingsStorage });
  expect(app.notices()).toEqual([expect.stringContaining("couldn't be read")]);
  app.dispatch(preferencesChanged({ knobSensitivity: 'low' }));
  expect(await widthAfterRestart(app)).toBe(160);
});

test.each([
  ["couldn't be read", STORED.slice(0, 200)],
  ["couldn't be read", '[]'],
  ['newer version', STORED.replace('"schemaVersion":1', '"schemaVersion":2')],
])('an unreadable record is reported (%s) and kept, and saving goes on beside it', async (words, text) => {
  const app = await openWith(text);
  expect(app.notices()).toEqual([expect.stringContaining(words)]);
  app.setWidth(10);
  const again = await restart(app);
  expect([again.getState().patch.values.widthPct, again.notices()]).toEqual([10, []]);
  expect(again.settingsStorage.items.get('settings')).toBe(text);
});

test('bad values cost only themselves, and are reported once', async () => {
  const record = JSON.parse(STORED);
  for (const path of ['language', 'currentPatch.widthPct', 'devices.bufferFrames', 'midi.mappings[0].target'])
    set(record, path, '?');
  const app = await openWith(JSON.stringify(record));
  expect(keptBy(app)).toMatchObject({
    patch: { values: { ...WIDE_ORGAN_VALUES, widthPct: 100 } },
    source: { devices: { inputId: 'interface', bufferFrames: null } },
    midi: { channel: 3, mappings: [{ controller: 64, target: 'pedal' }] },
    settings: { language: 'device', knobSensitivity: 'high' },
  });
  expect(app.notices()).toEqual([expect.stringContaining('Some saved settings')]);
  expect((await restart(app)).notices()).toEqual([]);
});

test('any JSON in one field loses no other', () => {
  const fields = omit(JSON.parse(STORED), 'schemaVersion');
  const paths = [...Object.keys(fields), 'devices.inputChannels', 'midi.channel', 'midi.mappings'];
  fc.assert(
    fc.property(fc.constantFrom(...paths), fc.jsonValue(), (path, json) => {
      const { settings } = salvageSettings(set(JSON.parse(STORED), path, json));
      expect(omit(settings, path)).toEqual(omit(fields, path));
    }),
    { seed: 35, numRuns: 300 },
  );
});

test("a plugin takes the desktop app's language and sensitivity, and touches nothing else", async () => {
  const fresh = keptBy(await openWindow({ standalone: null }));
  const app = await openWith(STORED, { standalone: null });
  expect(keptBy(app)).toEqual({
    ...fresh,
    settings: { isRestored: true, language: 'de', knobSensitivity: 'high' },
  });
  await app.save('Mine', 10);
  await settle(5000);
  expect(Object.fromEntries(app.settingsStorage.items)).toEqual({ settings: STORED });
});

test('a reset is a fresh install with the presets kept, and asks for no MIDI permission', async () => {
  const standalone = { ...createStandInServices().standalone, midiNeedsPermission: true };
  const fresh = keptBy(await openWindow({ standalone }));
  expect(fresh).toMatchObject({ patch: { values: DEFAULT_VALUES }, midi: { enabled: false } });
  const app = await openWith(STORED, { standalone });
  await app.save('Mine', 10);
  app.dispatch(soloToggled(1));
  app.dispatch(resetToDefaults());
  expect(keptBy(app)).toEqual(fresh);
  const again = await restart(app);
  expect(keptBy(again)).toEqual(fresh);
  expect(await again.widths()).toEqual({ Mine: 10 });
});
