import fc from 'fast-check';
import map from 'lodash-es/map';
import range from 'lodash-es/range';
import { DEFAULT_PRESET, FACTORY_PRESETS } from '../../src/services/presets/factoryPresets';
import { importPresets } from '../../src/services/presets/importPresets';
import { loadPreset, stepPreset } from '../../src/services/presets/loadPreset';
import { deletePreset, duplicatePreset, renamePreset } from '../../src/services/presets/organisePresets';
import { saveAs, saveCurrent } from '../../src/services/presets/savePreset';
import { createMemoryStorage } from '../support/createMemoryStorage';
import { version1 } from '../support/presetHelpers';
import { openWindow, settle } from '../support/presetWindow';

const userFiles = { openText: async () => ({ name: 'backup.json', text: version1('export') }) };
const diskFull = () => Promise.reject(new Error('The disk is full.'));
const NEWER = JSON.stringify({ schemaVersion: 2, name: 'From the future', patch: {} });

/** Writes key by key as a folder of files does, and calls `beforeEach` ahead of every key. */
function keyByKey(storage, beforeEach) {
  async function each(items, write) {
    for (const item of items) await beforeEach().then(() => write(item));
  }
  return {
    ...storage,
    setMany: (entries) => each(Object.entries(entries), ([key, value]) => storage.setMany({ [key]: value })),
    removeMany: (keys) => each(keys, (key) => storage.removeMany([key])),
  };
}

async function storeTwoPresets() {
  const app = await openWindow();
  return { app, disk: app.presetStorage, a: await app.save('A', 10), b: await app.save('B', 20) };
}

const widthsOn = async (presetStorage) => (await openWindow({ presetStorage })).widths();

test.each([
  ['Save as', () => saveAs('C'), [{ A: 10, B: 20, C: 30 }]],
  ['Save current', saveCurrent, [{ A: 30, B: 20 }]],
  ['Rename', (a) => renamePreset(a, 'Z'), [{ Z: 10, B: 20 }]],
  ['Duplicate', duplicatePreset, [{ A: 10, 'A 2': 10, B: 20 }]],
  ['Delete', deletePreset, [{ B: 20 }]],
  [
    'Import',
    importPresets,
    [
      { A: 10, B: 20, 'Wide Organ': 160 },
      { A: 10, B: 20, 'Wide Organ': 160, 'Café 夜': 100 },
    ],
  ],
])(
  '%s, cut short after each write, leaves whole presets under the right names',
  async (_task, task, stages) => {
    // The last write is the index, which changes nothing that the user sees.
    for (const [writes, expected] of [{ A: 10, B: 20 }, ...stages, stages.at(-1)].entries()) {
      const { disk, a } = await storeTwoPresets();
      let left = writes;
      const presetStorage = keyByKey(disk, () =>
        left-- > 0 ? Promise.resolve() : new Promise(() => undefined),
      );
      const doomed = await openWindow({ presetStorage, userFiles });
      await doomed.dispatch(loadPreset(a));
      doomed.setWidth(30);
      const finished = jest.fn();
      void doomed.dispatch(task(a)).then(finished);
      await settle();
      expect(finished).toHaveBeenCalledTimes(writes > stages.length ? 1 : 0);
      expect(await widthsOn(disk)).toEqual(expected);
    }
  },
);

test('windows that write at once lose nothing, in whatever order the disk serves them', async () => {
  await fc.assert(
    fc.asyncProperty(fc.scheduler(), async (scheduler) => {
      const { disk, a, b } = await storeTwoPresets();
      const presetStorage = keyByKey(disk, () => scheduler.schedule(Promise.resolve()));
      const [one, two, three] = await Promise.all(
        range(3).map(() => openWindow({ presetStorage, userFiles })),
      );
      await scheduler.waitFor(
        Promise.all([
          one.save('C', 30).then(() => one.dispatch(renamePreset(a, 'Z'))),
          two.dispatch(deletePreset(b)).then(() => two.save('D', 40)),
          three.dispatch(importPresets()),
        ]),
      );
      const later = await openWindow({ presetStorage: disk });
      expect(await later.widths()).toEqual({ Z: 10, C: 30, D: 40, 'Wide Organ': 160, 'Café 夜': 100 });
      expect(new Set(map(await later.list(), 'program')).size).toBe(5);
    }),
    { seed: 34, numRuns: 25 },
  );
});

test("Save current keeps another window's version of the same preset", async () => {
  const { app, disk, b } = await storeTwoPresets();
  const other = await openWindow({ presetStorage: disk });
  await other.dispatch(loadPreset(b));
  other.setWidth(21);
  await other.dispatch(saveCurrent());
  app.setWidth(22);
  await app.list();
  await app.dispatch(saveCurrent());
  expect(app.notices()).toContain(
    'That preset was changed in another window, so your sound was saved as “B 2”.',
  );
  expect(await widthsOn(disk)).toEqual({ A: 10, B: 21, 'B 2': 22 });
});

test.each([
  ['damaged', '{"schemaVersion":1,"name":"B","pat'],
  ['damaged', ''],
  ['damaged', '{"schemaVersion":1,"name":"B","patch":{"widthPct":"wide"}}'],
  ['newer', NEWER],
])('a record that turns %s is reported, and nothing writes over it: %j', async (reason, text) => {
  const { app, disk, b } = await storeTwoPresets();
  disk.items.set(`presets/${b.id}`, text);
  expect(map(await app.list(), 'name')).toEqual(['A']);
  expect(app.getState().presets.listing.unreadableCounts).toEqual({ damaged: 0, newer: 0, [reason]: 1 });
  for (const task of [loadPreset(b), renamePreset(b, 'Z'), deletePreset(b)])
    expect(await app.dispatch(task)).toBe(false);
  await app.dispatch(saveCurrent());
  expect(disk.items.get(`presets/${b.id}`)).toBe(text);
  expect(await widthsOn(disk)).toEqual({ A: 10, B: 20 });
});

test.each(['', '{"presets":[{"id', 'null', '{"presets":[7]}', version1('index')])(
  'a wrong index is rebuilt: %j',
  async (text) => {
    const { disk } = await storeTwoPresets();
    const right = disk.items.get('presets/index');
    disk.items.set('presets/index', text);
    expect(await widthsOn(disk)).toEqual({ A: 10, B: 20 });
    expect(disk.items.get('presets/index')).toBe(right);
  },
);

test("a newer version's index is left alone", async () => {
  const app = await openWindow({ presetStorage: createMemoryStorage({ 'presets/index': NEWER }) });
  await app.save('A', 10);
  expect(await app.widths()).toEqual({ A: 10 });
  expect(app.presetStorage.items.get('presets/index')).toBe(NEWER);
});

test('on a full disk a save says so and keeps the edit, and Delete still makes room', async () => {
  const { app, disk, a } = await storeTwoPresets();
  const write = jest.spyOn(disk, 'setMany').mockImplementation(diskFull);
  app.setWidth(22);
  expect(await app.dispatch(saveCurrent())).toBe(false);
  expect(app.notices()).toContainEqual(expect.stringContaining("couldn't be saved"));
  expect([app.getState().patch.values.widthPct, app.isEdited()]).toEqual([22, true]);

  expect(await app.dispatch(deletePreset(a))).toBe(true);
  write.mockRestore();
  await app.dispatch(saveCurrent());
  expect(app.notices()).toEqual([]);
  expect(await widthsOn(disk)).toEqual({ B: 22 });
});

test('an import that fills the disk takes back what it wrote', async () => {
  const { disk } = await storeTwoPresets();
  let writes = 0;
  const presetStorage = keyByKey(disk, () => (++writes === 2 ? diskFull() : Promise.resolve()));
  const app = await openWindow({ presetStorage, userFiles });
  await app.dispatch(importPresets());
  expect(app.notices()).toEqual([expect.stringContaining("couldn't be stored")]);
  expect(await widthsOn(disk)).toEqual({ A: 10, B: 20 });
});

test('factory presets still step when storage cannot be read', async () => {
  const app = await openWindow({ presetStorage: { getMany: diskFull, getAllKeys: diskFull } });
  await app.dispatch(loadPreset(DEFAULT_PRESET));
  await app.dispatch(stepPreset(1));
  expect(app.getState().patch.preset.name).toBe(FACTORY_PRESETS[1].name);
});

test('start-up reads the last preset and no other', async () => {
  const { app, disk, b } = await storeTwoPresets();
  await settle();
  const presetStorage = { getMany: jest.fn(disk.getMany), getAllKeys: jest.fn() };
  await openWindow({ presetStorage, settingsStorage: app.settingsStorage });
  expect(presetStorage.getMany.mock.calls).toEqual([[[`presets/${b.id}`]]]);
  expect(presetStorage.getAllKeys).not.toHaveBeenCalled();
});
