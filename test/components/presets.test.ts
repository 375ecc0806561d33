import map from 'lodash-es/map';
import { DEFAULT_MIDI_SETTINGS } from '../../src/services/midi/midiSettings';
import { exportAllPresets, exportPreset } from '../../src/services/presets/exportPresets';
import { DEFAULT_PRESET, FACTORY_PRESETS } from '../../src/services/presets/factoryPresets';
import { importPresets } from '../../src/services/presets/importPresets';
import { loadPreset, stepPreset } from '../../src/services/presets/loadPreset';
import { deletePreset, duplicatePreset, renamePreset } from '../../src/services/presets/organisePresets';
import { saveCurrent } from '../../src/services/presets/savePreset';
import { createMemoryStorage } from '../support/createMemoryStorage';
import { version1, WIDE_ORGAN, WIDE_ORGAN_VALUES } from '../support/presetHelpers';
import { openWindow, settle } from '../support/presetWindow';

const nameOf = (app) => app.getState().patch.preset.name;

function createFileDialogs(file = null) {
  return {
    openText: async () => file,
    saveText: async (name, text) => Boolean((file = { name, text })),
  };
}

test('storage that version 1 wrote lists and loads, and is left as it was', async () => {
  const stored = { 'presets/index': version1('index'), [`presets/${WIDE_ORGAN.id}`]: version1('preset') };
  const app = await openWindow({ presetStorage: createMemoryStorage(stored) });
  expect(await app.widths()).toEqual({ 'Wide Organ': 160 });
  expect(app.getState().patch.values).toEqual(WIDE_ORGAN_VALUES);
  expect(Object.fromEntries(app.presetStorage.items)).toEqual(stored);
});

test('an edit is marked until it is saved or taken back', async () => {
  const app = await openWindow();
  expect([nameOf(app), app.isEdited()]).toEqual(['Default', false]);
  app.setWidth(120);
  expect(app.isEdited()).toBe(true);
  app.setWidth(100);
  expect(app.isEdited()).toBe(false);
  await app.save('Mine', 130);
  expect(app.isEdited()).toBe(false);
  app.setWidth(140);
  expect(app.isEdited()).toBe(true);
  await app.dispatch(saveCurrent());
  expect(app.isEdited()).toBe(false);
  expect(await app.widths()).toEqual({ Mine: 140 });
});

test("a host's project is compared with the stored preset that it names", async () => {
  const first = await openWindow({ standalone: null });
  const saved = await first.save('Mine', 33.3);
  const second = await openWindow({ standalone: null, presetStorage: first.presetStorage });
  async function isEditedAfter(widthPct, preset) {
    second.engine.emit({ type: 'restored', values: { widthPct }, preset, midi: DEFAULT_MIDI_SETTINGS });
    await settle();
    return second.isEdited();
  }
  expect(await isEditedAfter(Math.fround(33.3), saved)).toBe(false);
  expect(await isEditedAfter(34, saved)).toBe(true);
  expect(await isEditedAfter(100, WIDE_ORGAN)).toBe(true);
});

test('the list is by updated time, and numbers stay through every change', async () => {
  const app = await openWindow();
  const rows = async () => (await app.list()).map(({ name, program }) => `${program} ${name}`);
  const [a, b] = [await app.save('A'), await app.save('B'), await app.save('C')];
  expect(await rows()).toEqual(['43 C', '42 B', '41 A']);
  await settle(1000);
  await app.dispatch(loadPreset(a));
  await app.dispatch(saveCurrent());
  await app.dispatch(renamePreset(a, 'C'));
  await app.dispatch(deletePreset(b));
  expect(await rows()).toEqual(['41 C 2', '43 C']);
  expect(nameOf(app)).toBe('C 2');
  await settle(1000);
  await app.dispatch(duplicatePreset(DEFAULT_PRESET));
  expect(await rows()).toEqual(['42 Default 2', '41 C 2', '43 C']);
});

test('factory presets cannot be renamed or deleted', async () => {
  const app = await openWindow();
  expect(await app.dispatch(renamePreset(DEFAULT_PRESET, 'Mine'))).toBe(false);
  expect(await app.dispatch(deletePreset(DEFAULT_PRESET))).toBe(false);
  expect(app.presetStorage.items.size).toBe(0);
});

test('deleting the current preset keeps its sound, marked as unsaved', async () => {
  const app = await openWindow();
  await app.dispatch(deletePreset(await app.save('Mine', 10)));
  expect([app.getState().patch.values.widthPct, app.isEdited()]).toEqual([10, true]);
});

test('program changes load by number, the last one winning, but not in a plugin', async () => {
  const saver = await openWindow();
  await saver.save('Mine');
  const app = await openWindow({ presetStorage: saver.presetStorage });
  const plugin = await openWindow({ standalone: null });
  async function send(target, ...programs) {
    for (const program of programs) target.engine.emit({ type: 'programChange', program });
    await settle();
    return target.getState().patch.preset?.name;
  }
  expect(await send(app, 40)).toBe('Mine');
  expect(await send(app, 127)).toBe('Mine');
  expect(await send(app, 40, 1)).toBe(FACTORY_PRESETS[1].name);
  expect(await send(plugin, 1)).toBeUndefined();
});

test('stepping goes by number, counts every quick press, and goes round', async () => {
  const app = await openWindow();
  await app.save('First');
  await app.save('Second');
  await Promise.all([1, 1].map((step) => app.dispatch(stepPreset(step))));
  expect(nameOf(app)).toBe(FACTORY_PRESETS[1].name);
  await Promise.all([-1, -1, -1].map((step) => app.dispatch(stepPreset(step))));
  expect(nameOf(app)).toBe('First');
});

test('importing a backup overwrites nothing, and restores numbers on a new device', async () => {
  const userFiles = createFileDialogs();
  const app = await openWindow({ userFiles });
  const gone = await app.save('Gone');
  await app.save('Mine', 10);
  await app.dispatch(deletePreset(gone));
  await app.dispatch(exportAllPresets());
  app.setWidth(20);
  await app.dispatch(saveCurrent());
  await app.dispatch(importPresets());
  expect(await app.widths()).toEqual({ Mine: 20, 'Mine 2': 10 });

  const newDevice = await openWindow({ userFiles });
  await newDevice.dispatch(importPresets());
  expect(await newDevice.list()).toMatchObject([{ name: 'Mine', program: 42 }]);
});

test('presets past the last program number are kept without one', async () => {
  const text = JSON.stringify(Array(90).fill({ name: 'Same', patch: {} }));
  const app = await openWindow({ userFiles: createFileDialogs({ name: 'many.json', text }) });
  await app.dispatch(importPresets());
  expect(app.notices()).toEqual(['Imported 90 presets.']);
  const unnumbered = (await app.list()).filter(({ program }) => program === null);
  expect(map(unnumbered, 'name')).toEqual(['Same 89', 'Same 90']);
});

test('a name cannot steer where its file goes', async () => {
  const app = await openWindow({ userFiles: createFileDialogs() });
  await app.dispatch(exportPreset(await app.save('../A\\B: "C"?')));
  const { name, text } = await app.userFiles.openText();
  expect(name).toBe('Gyrefold A B C.json');
  expect(JSON.parse(text).presets[0].name).toBe('../A\\B: "C"?');
});

test('a file over the limit is refused by name', async () => {
  const app = await openWindow({ userFiles: createFileDialogs({ name: 'huge.json', text: null }) });
  await app.dispatch(importPresets());
  expect(app.notices()).toEqual(['Nothing was imported from “huge.json”. The file is larger than 10 MB.']);
});
