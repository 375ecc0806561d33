import { clickDb } from './support/clickDb';
import { expectNear, expectWithinPct } from './support/expectNear';
import { differenceDb } from './support/levels';
import { RIG, RIGS } from './support/rig';
import { traceRotor, wrapTurns } from './support/traceRotor';

/** A playing host, whose position is given at each time. */
const host = (tempoBpm, beatsAt, blockFrames = 512) => ({
  blockFrames,
  beforeBlock: (engine, seconds) => engine.setTransport({ tempoBpm, positionBeats: beatsAt(seconds) }),
});

const expectLocked = (trace, timeS, turns) => expectNear(wrapTurns(trace.turnsAt(timeS) - turns), 0, 0.01);

test.each([
  ['4/1', 120, 0.125],
  ['1/1', 90, 0.375],
  ['1/4', 120, 2],
  ['1/8D', 90, 2],
  ['1/8T', 100, 5],
  ['1/32', 150, 20],
  ['1/32', 180, 12],
  ['1/32T', 300, 15],
])('%s at %d BPM turns at %d Hz', (note, tempoBpm, speedHz) => {
  for (const mode of ['slow', 'fast']) {
    const { turnsAt } = traceRotor(
      RIG,
      1,
      `sync=1 tempoBpm=${tempoBpm} speedMode=${mode} band1.${mode}Note=${note}`,
      0.6,
    );
    expectWithinPct(2 * (turnsAt(0.6) - turnsAt(0.1)), speedHz, 0.2);
  }
});

test('the longest note at the lowest tempo still turns', () => {
  expectWithinPct(traceRotor(RIG, 1, 'sync=1 tempoBpm=20 band1.slowNote=4/1', 3).turnsAt(3), 1 / 16, 1);
});

test('with sync off, no tempo has any effect', () => {
  const input = RIG.noise(0.5);
  const { left } = RIG.render(
    input,
    'tempoBpm=77 band*.slowNote=1/16',
    host(190, (seconds) => 3.3 + seconds),
  );
  expect(differenceDb(left, RIG.render(input).left)).toBe(-Infinity);
});

test("a stopped host's tempo takes the place of the typed one", () => {
  const trace = traceRotor(
    RIG,
    3,
    'sync=1 tempoBpm=60 band3.slowNote=1/4',
    0.5,
    host(180, () => undefined),
  );
  expectWithinPct(trace.speedHzAt(0.4), 3, 0.5);
});

test.each([
  ['on its own', {}],
  ['in a playing host', host(120, (seconds) => 2 * seconds)],
])('a synced rotor keeps its ramp %s', (_, options) => {
  const settings = 'sync=1 band3.slowNote=1/2 band3.fastNote=1/16 0.5@speedMode=fast';
  expectWithinPct(traceRotor(RIG, 3, settings, 1.6, options).speedHzAt(1.5), 8 - 7 / Math.E, 1);
});

describe.each(RIGS)('in a playing host at $rateHz Hz', (rig) => {
  test('a rotor that starts in the middle of a bar locks to it', () => {
    const beatsAt = (seconds) => 9.3 + 2 * seconds;
    expectLocked(traceRotor(rig, 3, 'sync=1 band3.slowNote=1/4', 3, host(120, beatsAt)), 3, beatsAt(3));
  });

  test('a rotor locks again once it has settled at a new speed', () => {
    const settings = 'sync=1 band3.accelS=0.2 0.37@speedMode=fast';
    expectLocked(
      traceRotor(
        rig,
        3,
        settings,
        4.1,
        host(120, (seconds) => 2 * seconds),
      ),
      4.1,
      4.1 * 6,
    );
  });

  test.each([
    ['a jump', (seconds) => 2 * seconds + (seconds < 0.4 ? 0 : 4001)],
    ['a loop', (seconds) => (6 + 2 * seconds) % 7.5],
    ['a count-in', (seconds) => 2 * seconds - 11.2],
  ])('a rotor follows %s without a click', (_, beatsAt) => {
    expectLocked(traceRotor(rig, 3, 'sync=1', 4, host(120, beatsAt)), 4, beatsAt(4) / 2);
    expect(clickDb(rig, 'sync=1 band*.modPct=100', { seconds: 1.2, ...host(120, beatsAt) })).toBeLessThan(
      -50,
    );
  });
});

test('a rotor with Velocity runs free of the bar', () => {
  const input = RIG.noise(2);
  const settings = 'sync=1 band*.velocityPct=30 band*.accelS=0.05 band*.decelS=0.05';
  const hosted = RIG.render(
    input,
    settings,
    host(120, (seconds) => 2 * seconds + (seconds < 1 ? 0 : 0.9)),
  );
  expect(differenceDb(hosted.left, RIG.render(input, settings).left)).toBeLessThan(-100);
});

test("the host's block size does not change a locked rotor", () => {
  const [small, large] = [37, 4096].map(
    (blockFrames) =>
      RIG.render(
        RIG.noise(2),
        'sync=1 band*.accelS=0.05 0.3@speedMode=fast',
        host(120, (seconds) => 0.7 + 2 * seconds, blockFrames),
      ).left,
  );
  expect(differenceDb(small, large)).toBeLessThan(-100);
});
