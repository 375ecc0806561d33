import fc from 'fast-check';
import isPlainObject from 'lodash-es/isPlainObject';
import mapValues from 'lodash-es/mapValues';
import set from 'lodash-es/set';
import { PARAMETERS } from '../../src/services/patch/parameters';
import { FACTORY_GROUPS, FACTORY_PRESETS } from '../../src/services/presets/factoryPresets';
import { parsePreset } from '../../src/services/presets/preset';
import {
  MAX_FILE_BYTES,
  parsePresetFile,
  PRESETS_PER_FILE,
  stringifyPresetFile,
} from '../../src/services/presets/presetFile';
import { FIRST_USER_PROGRAM } from '../../src/services/presets/programNumbers';
import { anyValues, version1, WIDE_ORGAN, WIDE_ORGAN_VALUES } from '../support/presetHelpers';

fc.configureGlobal({ seed: 33 });

const FILE = version1('export');
const PRESET = parsePreset(WIDE_ORGAN.id, version1('preset'));
const changed = (path, value) => JSON.stringify(set(JSON.parse(FILE), path, value));
const withEachObject = (change) =>
  JSON.stringify(JSON.parse(FILE, (_key, value) => (isPlainObject(value) ? change(value) : value)));

test('a record and a file of version 1 open', () => {
  const createdAt = '2027-01-05T18:30:00.000Z';
  const draft = { name: 'Wide Organ', program: 41, createdAt, values: WIDE_ORGAN_VALUES };
  expect(PRESET).toEqual({ ...WIDE_ORGAN, ...draft, updatedAt: '2027-01-06T20:15:00.000Z' });
  expect(parsePresetFile(FILE)).toMatchObject([draft, { name: 'Café 夜', values: { 'band2.slowHz': 1.25 } }]);
});

test.each([
  ['a byte-order mark', `\ufeff${FILE}`],
  ['CRLF and tabs', JSON.stringify(JSON.parse(FILE), null, '\t').replaceAll('\n', '\r\n')],
  ['reordered keys', withEachObject((object) => Object.fromEntries(Object.entries(object).reverse()))],
  ['unknown keys', withEachObject((object) => ({ ...object, comment: 'mine' }))],
  ['decomposed accents', FILE.normalize('NFD')],
  ['only its list', JSON.stringify(JSON.parse(FILE).presets)],
  ['an older version', changed('schemaVersion', 0)],
])('a file with %s reads the same', (_form, text) => {
  expect(parsePresetFile(text)).toEqual(parsePresetFile(FILE));
});

test('a single stored record imports', () => {
  expect(parsePresetFile(version1('preset'))).toEqual(parsePresetFile(FILE).slice(0, 1));
});

test.each([
  [{ cause: 'empty' }, '\ufeff\r\n'],
  [{ cause: 'notJson' }, FILE.slice(0, 900)],
  [{ cause: 'notJson' }, 'RIFF\0\0WAVE'],
  [{ cause: 'noPresets' }, 'null'],
  [{ cause: 'noPresets' }, '{"name":"a package","message":"hello"}'],
  [{ cause: 'noPresets' }, changed('format', 'another-effect')],
  [{ cause: 'noPresets' }, changed('presets', [])],
  [{ cause: 'newer' }, '{"format":"gyrefold-presets","schemaVersion":2,"banks":[]}'],
  [{ cause: 'newer' }, changed('presets[1].schemaVersion', 2)],
  [{ cause: 'badVersion' }, changed('schemaVersion', '2')],
  [{ cause: 'tooMany' }, changed('presets', Array(10_001).fill({}))],
  [{ cause: 'badName', place: 2 }, changed('presets[1].name', 'x'.repeat(41))],
  [{ cause: 'badField', place: 2, field: 'patch' }, changed('presets[1].patch', undefined)],
  [{ cause: 'badField', place: 1, field: 'patch' }, '['.repeat(3000) + ']'.repeat(3000)],
  [{ cause: 'badField', place: 1, field: 'amp.type' }, changed('presets[0].patch.amp.type', 'fuzz')],
  [{ cause: 'badField', place: 1, field: 'bands[3].levelDb' }, FILE.replace('"-inf"', 'null')],
])('a refusal names its cause: %j', (refusal, text) => {
  expect(parsePresetFile(text)).toEqual(refusal);
});

test.each([null, 'soon', 8e15, {}])('a time of %j costs no preset, and still sorts as text', (time) => {
  const [draft] = parsePresetFile(changed('presets[0].createdAt', time));
  expect(draft).toMatchObject({ createdAt: '1970-01-01T00:00:00.000Z', values: WIDE_ORGAN_VALUES });
});

test('whatever is exported imports unchanged', () => {
  fc.assert(
    fc.property(fc.array(anyValues, { minLength: 1, maxLength: 3 }), (sounds) => {
      const drafts = parsePresetFile(stringifyPresetFile(sounds.map((values) => ({ ...PRESET, values }))));
      expect(drafts.map(({ values }) => values)).toEqual(sounds);
    }),
    { numRuns: 50 },
  );
});

test('a damaged file is refused, or gives presets that can be stored and read again', () => {
  fc.assert(
    fc.property(
      fc.nat(FILE.length),
      fc.nat(6),
      fc.oneof(fc.string({ maxLength: 3 }), fc.json()),
      (at, cut, patch) => {
        const drafts = parsePresetFile(FILE.slice(0, at) + patch + FILE.slice(at + cut));
        if ('cause' in drafts) return;
        expect(
          parsePresetFile(stringifyPresetFile(drafts.map((draft) => ({ ...PRESET, ...draft })))),
        ).toEqual(drafts);
      },
    ),
    { numRuns: 500 },
  );
});

test('the largest file that export writes is small enough to import', () => {
  const longestValue = (row) =>
    row.min > 0 ? row.min * 1.2345678901234567 : Math.sign(row.min || 1) * 1.2345678901234567e-6;
  const values = mapValues(PARAMETERS, longestValue);
  const text = stringifyPresetFile([{ ...PRESET, name: '\u20d0'.repeat(640), values }]);
  expect(Buffer.byteLength(text) * PRESETS_PER_FILE).toBeLessThan(MAX_FILE_BYTES);
});

test("factory presets keep clear of the user's numbers, and each is in a listed group", () => {
  expect(FACTORY_PRESETS.length).toBeLessThan(FIRST_USER_PROGRAM);
  expect(new Set(FACTORY_PRESETS.map(({ group }) => group))).toEqual(new Set(FACTORY_GROUPS));
});
