import countBy from 'lodash-es/countBy';
import mapValues from 'lodash-es/mapValues';
import mean from 'lodash-es/mean';
import min from 'lodash-es/min';
import range from 'lodash-es/range';
import uniqBy from 'lodash-es/uniqBy';
import { LOOPS, synthesiseLoop } from '../../scripts/loops/synthesiseLoop';
import { parseCue } from '../../scripts/rendering/parseCue';
import { PARAMETER_LIST, PARAMETERS } from '../../src/services/patch/parameters';
import { clampValue } from '../../src/services/patch/taper';
import { expectNear } from './support/expectNear';
import { loudnessAt48kHz } from './support/filters';
import { fromDb, powerToDb, rmsDb, subtract, toDb } from './support/levels';
import { FACTORY_PRESETS } from './support/patches';
import { RIG } from './support/rig';
import { powerBetween, toneSpectrum } from './support/spectrum';

const loops = mapValues(LOOPS, (loop) => {
  const samples = new Float32Array(synthesiseLoop(loop)).map((sample) => sample / 2 ** 15);
  return { samples, loudness: loudnessAt48kHz({ left: samples, right: samples }) };
});

/** The level of each octave of each side over time, apart from the overall level. */
function fingerprint(settings) {
  const { left, right } = RIG.render(RIG.between(loops.organ.samples, 0, 4), settings);
  const levelsDb = [left, right].flatMap((side) =>
    range(2048, side.length, 2048).flatMap((end) => {
      const spectrum = toneSpectrum(side.subarray(end - 2048, end), RIG.rateHz);
      return [100, 200, 400, 800, 1600, 3200].map((hz) => powerToDb(powerBetween(spectrum, hz, 2 * hz)));
    }),
  );
  const overallDb = mean(levelsDb);
  return Float32Array.from(levelsDb, (db) => db - overallDb);
}

const distanceDb = (first, second) => fromDb(rmsDb(subtract(first, second)));
const NEAR_COPY_DB = 2;

const leafPaths = (value, path) =>
  typeof value === 'object'
    ? Object.entries(value).flatMap(([key, item]) =>
        leafPaths(item, Array.isArray(value) ? `${path}[${key}]` : `${path}.${key}`),
      )
    : [path];

test('there are at least four presets for each use, each with its own name and ID', () => {
  const counts = countBy(FACTORY_PRESETS, 'group');
  expect(Object.keys(counts)).toEqual(['organ', 'guitar', 'keys', 'voice', 'rhythm', 'experimental']);
  expect(min(Object.values(counts))).toBeGreaterThanOrEqual(4);
  for (const key of ['id', 'name']) expect(uniqBy(FACTORY_PRESETS, key)).toHaveLength(FACTORY_PRESETS.length);
  expect(FACTORY_PRESETS[0].patch).toEqual({});
});

describe.each(FACTORY_PRESETS)('$name', ({ patch, settings }) => {
  test('holds only known fields, within their ranges', () => {
    expect(PARAMETER_LIST.map(({ patchPath }) => `.${patchPath}`)).toEqual(
      expect.arrayContaining(leafPaths(patch, '')),
    );
    for (const { id, value } of settings.split(' ').map(parseCue))
      expect(clampValue(PARAMETERS[id], value)).toBe(value);
  });

  test.each(Object.keys(loops))('leaves the %s loop unclipped, and within 3 dB of its loudness', (name) => {
    const output = RIG.render(loops[name].samples, settings, { blockFrames: 8192 });
    expect(toDb(output.engine.takeReadings().outputPeak)).toBeLessThan(-0.5);
    expectNear(loudnessAt48kHz(output), loops[name].loudness, 3);
  });
});

test('no two presets are near copies', () => {
  const retouched = 'outputDb=3 band2.modPct=55 amp.midDb=1 room.mixPct=24';
  expect(distanceDb(fingerprint(''), fingerprint(retouched))).toBeLessThan(NEAR_COPY_DB);

  const prints = FACTORY_PRESETS.map(({ name, settings }) => ({ name, levels: fingerprint(settings) }));
  const pairs = prints.flatMap((first, index) =>
    prints
      .slice(0, index)
      .map((second) => [first.name, second.name, distanceDb(first.levels, second.levels)]),
  );
  expect(pairs.filter(([, , db]) => !(db > NEAR_COPY_DB))).toEqual([]);
});
