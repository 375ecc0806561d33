import range from 'lodash-es/range';
import times from 'lodash-es/times';
import { seededRandom } from '../../scripts/seededRandom';
import { DEFAULT_VALUES, PARAMETER_LIST } from '../../src/services/patch/parameters';
import { expectNear } from './support/expectNear';
import { differenceDb, fromDb, peakDb, rmsDb } from './support/levels';
import { at, randomPatch } from './support/patches';
import { RIG, rigAt, RIGS } from './support/rig';

describe.each(RIGS)('at $rateHz Hz', (rig) => {
  const withBurst = (value) => rig.sine(440, 2.4).fill(value, rig.frames(0.1), rig.frames(0.1) + 3);

  test.each([
    [NaN, 0],
    [Infinity, 0],
    [-Infinity, 0],
    [3e38, fromDb(24)],
    [-1e9, -fromDb(24)],
  ])('a sample of %d counts as %d, and is forgotten in 2 s', (bad, replacement) => {
    const [damaged, replaced, clean] = [withBurst(bad), withBurst(replacement), rig.sine(440, 2.4)].map(
      (input) => rig.render(input).left,
    );
    expect(differenceDb(damaged, replaced)).toBeLessThan(-80);
    expect(differenceDb(rig.between(damaged, 2.1), rig.between(clean, 2.1))).toBeLessThan(-80);
  });

  test.each([NaN, Infinity, -Infinity, 1e30])(
    'parameters of %d leave the output finite, and normal 2 s later',
    (bad) => {
      const beforeBlock = (engine, seconds) => {
        if (seconds > 0.2) engine.setParameters(DEFAULT_VALUES);
        else if (seconds > 0.1) PARAMETER_LIST.forEach(({ id }) => engine.setParameter(id, bad));
      };
      const input = rig.noise(3.45);
      const { left } = rig.render(input, '', { beforeBlock });
      expect(peakDb(left)).toBeLessThan(40);
      expectNear(rmsDb(rig.between(left, 2.2)), rmsDb(rig.between(rig.render(input).left, 2.2)), 1);
    },
  );
});

test('bypass passes no bad sample either', () => {
  const input = RIG.silence(0.01);
  input.set([NaN, Infinity, 1e30]);
  expectNear(peakDb(RIG.render(input, 'bypass=1').left), 24, 0.01);
});

test.each([8000, 11025, 22050, 44100, 88200, 192000])('random patches stay bounded at %d Hz', (rateHz) => {
  const rig = rigAt(rateHz);
  const random = seededRandom(rateHz);
  const patches = range(0, 3, 0.1).map((seconds) => at(seconds, randomPatch(random)));
  const { left, right } = rig.render(rig.noise(3, 0), patches.join(' '));
  // Input, Level, the equaliser, Width and Output can add 48 dB between them.
  expect(Math.max(peakDb(left), peakDb(right))).toBeLessThan(48);
});

test('random patches sound the same in any block size, through a silence too', () => {
  const random = seededRandom(7);
  const input = RIG.noise(1.5, -18).fill(0, RIG.frames(0.2), RIG.frames(1.3));
  times(12, () => {
    const settings = [0, 0.1, 1.2]
      .map((seconds) => at(seconds, `${randomPatch(random)} outputDb=-6`))
      .join(' ');
    const [odd, even] = [1 + Math.floor(100 * random()), 4096].map(
      (blockFrames) => RIG.render(input, settings, { blockFrames }).left,
    );
    expect(differenceDb(odd, even)).toBeLessThan(-100);
  });
});

test('after a reset, a passage repeats exactly', () => {
  const random = seededRandom(11);
  const input = RIG.noise(0.31);
  times(8, () => {
    const { left, engine } = RIG.render(input, randomPatch(random), { blockFrames: input.length });
    const again = input.slice();
    engine.reset();
    engine.process(input, input, again, input.slice());
    expect(differenceDb(again, left)).toBe(-Infinity);
  });
});

test.each(['', 'amp.type=hot amp.lowDb=12 blendPct=50 crossover1Hz=40'])(
  'the tail of "%s" ends in true silence, with no denormal on the way',
  (settings) => {
    const input = RIG.silence(8);
    input.set(RIG.noise(0.2));
    const { left } = RIG.render(input, settings);
    expect(left.some((sample) => sample !== 0 && Math.abs(sample) < 2 ** -126)).toBe(false);
    expect(peakDb(RIG.between(left, 7))).toBe(-Infinity);
  },
);

test('rotors keep their time through a long silence', () => {
  const settings = 'room.mixPct=0 band2.velocityPct=60 3@speedMode=fast';
  const [afterSilence, afterHiss] = [RIG.silence(6.5), RIG.noise(6.5, -90)].map((input) => {
    input.set(RIG.noise(0.5), RIG.frames(6));
    return RIG.between(RIG.render(input, settings).left, 6);
  });
  expect(differenceDb(afterSilence, afterHiss)).toBeLessThan(-60);
});
