import range from 'lodash-es/range';
import { seededRandom } from '../../scripts/seededRandom';
import { PARAMETER_LIST } from '../../src/services/patch/parameters';
import { clickDb } from './support/clickDb';
import { expectNear } from './support/expectNear';
import { differenceDb, peakDb, peakOf } from './support/levels';
import { at, FACTORY_PRESETS, randomPatch, settingAt } from './support/patches';
import { impulseResponse } from './support/response';
import { RIG, rigAt, RIGS, STILL } from './support/rig';

const CLICK_LIMIT_DB = -50;

/** The cases that click, each with its figure. */
const clicking = (cases, measure) =>
  cases.map((item) => [item, measure(item)]).filter(([, db]) => !(db < CLICK_LIMIT_DB));

describe.each(RIGS)('at $rateHz Hz', (rig) => {
  test('bypass is the input, delayed by the latency', () => {
    const input = { left: rig.noise(0.2, 0, 1), right: rig.noise(0.2, 0, 2) };
    const output = rig.render(input, `${randomPatch(seededRandom(3))} bypass=1`);
    for (const side of ['left', 'right']) {
      expect(differenceDb(output[side].subarray(output.engine.latencyFrames), input[side])).toBe(-Infinity);
    }
  });

  test('the sound arrives at the reported latency', () => {
    const { left, engine } = impulseResponse(rig, `${STILL} crossover1Hz=40 crossover2Hz=51 crossover3Hz=65`);
    expectNear(left.map(Math.abs).indexOf(peakOf(left)), engine.latencyFrames, 1);
  });

  test.each(['inputDb', 'outputDb', 'band*.levelDb'])('%s glides over 20 ms', (id) => {
    const { left } = rig.render(rig.sine(3001, 0.2), `${STILL} 0.1@${id}=-24`);
    const levelDbAt = (timeS) => peakDb(rig.between(left, timeS, timeS + 0.001));
    expectNear(levelDbAt(0.099), -12, 0.1);
    expectNear(levelDbAt(0.111), -21, 6);
    expect(levelDbAt(0.116)).toBeGreaterThan(-35.5);
    expectNear(levelDbAt(0.124), -36, 0.1);
  });

  test('no control clicks with Hot, the equaliser, Blend and Pan in use', () => {
    const busy =
      'speedMode=fast amp.type=hot amp.lowDb=6 amp.highDb=6 blendPct=70 band*.panPct=50 band*.velocityPct=50';
    const jumps = PARAMETER_LIST.filter(({ id, band }) => id !== 'amp.driveDb' && band < 3).flatMap((row) =>
      [0, 1].map((end) => settingAt(row, end)),
    );
    expect(clicking(jumps, (jump) => clickDb(rig, `${busy} 0.2571@${jump}`, { seconds: 0.45 }))).toEqual([]);
  });
});

test.each([22050, 32000, 44100, 48000, 96000, 192000])('the latency at %d Hz is 2 ms at most', (rateHz) => {
  expectNear(rigAt(rateHz).createEngine().latencyFrames / rateHz, 0.00175, 0.00025);
});

test.each([
  ['amp.type', 'hot', 'clean'],
  ['room.size', 'big', 'small', 'medium'],
  ['room.mixPct', 0, 100],
  ['bypass', 1, 0],
  ['speedMode', 'fast', 'off', 'slow'],
  ['sync', 1, 0],
  ['blendPct', 0, 100],
  ['amp.lowDb', 12, 0, -12],
  ['crossover1Hz', 40, 790],
  ['band1.levelDb', '-inf', 0],
  ['band1.sizePct', 0, 100],
])('switching %s again before its fade has ended does not click', (id, ...values) => {
  const toggles = (gapS) =>
    range(12)
      .map((step) => `${0.3 + step * gapS}@${id}=${values[step % values.length]}`)
      .join(' ');
  expect(
    clicking([0.001, 0.007, 0.019, 0.033], (gapS) => clickDb(RIG, toggles(gapS), { seconds: 0.9 })),
  ).toEqual([]);
});

test('solo fades in and out', () => {
  const beforeBlock = (engine, seconds) => engine.setSolo(seconds > 0.3 && seconds < 0.45 ? [3] : []);
  expect(clickDb(RIG, '', { beforeBlock })).toBeLessThan(CLICK_LIMIT_DB);
});

test('stepping through the factory presets neither clicks nor bursts', () => {
  const tone = RIG.noise(0.6, -18);
  const faults = FACTORY_PRESETS.flatMap((next, index) => {
    const last = FACTORY_PRESETS.at(index - 1);
    // Heavy drive has treble of its own, so a change is held against the two presets at its ends.
    const excessDb = (measure, floorDb) =>
      measure(`${last.settings} ${at(0.31, next.settings)}`) -
      Math.max(floorDb, measure(last.settings) + 6, measure(next.settings) + 6);
    const click = excessDb((settings) => clickDb(RIG, settings), CLICK_LIMIT_DB);
    const burst = excessDb((settings) => peakDb(RIG.render(tone, settings).left), -18);
    return click < 0 && burst < 0 ? [] : { from: last.name, to: next.name, click, burst };
  });
  expect(faults).toEqual([]);
});

test('no stale sound returns when bypass ends', () => {
  const input = RIG.noise(4).fill(0, RIG.frames(0.3));
  const { left } = RIG.render(input, 'room.mixPct=100 0.25@bypass=1 3.5@bypass=0');
  expect(peakDb(RIG.between(left, 3.4))).toBeLessThan(-110);
});
