import max from 'lodash-es/max';
import min from 'lodash-es/min';
import { BANDS } from '../../src/services/patch/parameters';
import { sidebandSpillDb } from './support/distortion';
import { expectNear, expectWithinPct } from './support/expectNear';
import { peakOf, subtract } from './support/levels';
import { frequencyResponse } from './support/response';
import { DRY_AMP_AND_ROOM, RIG, RIGS } from './support/rig';
import { traceRotor, wrapTurns } from './support/traceRotor';

const largestStep = (points) => peakOf(subtract(points.subarray(1), points));

describe.each(RIGS)('at $rateHz Hz', (rig) => {
  test.each(BANDS)('rotor %d starts facing front, already at its own speed', (band) => {
    const speeds = 'band1.slowHz=1.25 band2.slowHz=2.5 band3.slowHz=3.75 band4.slowHz=5 band*.accelS=10';
    const { turnsAt, engine } = traceRotor(rig, band, speeds, 0.5);
    for (const timeS of [0.1, 0.5]) expectNear(wrapTurns(turnsAt(timeS) - 1.25 * band * timeS), 0, 0.005);

    const { currentHz, phaseRad } = engine.takeReadings().rotors[band - 1];
    expectWithinPct(currentHz, 1.25 * band, 0.01);
    expectNear(wrapTurns(phaseRad / (2 * Math.PI) - currentHz * 0.51), 0, 0.01);
  });

  test('a render that starts in Off is flat from its first frame', () => {
    const settings = `${DRY_AMP_AND_ROOM} speedMode=off band*.modPct=100 band1.sizePct=100 band3.sizePct=5`;
    expect(frequencyResponse(rig, settings).unityErrorDb()).toBeLessThan(0.1);
  });

  test('Off stops a rotor dead once it is under 0.05 Hz', () => {
    const stopS = 0.1 + 0.3 * Math.log(6.5 / 0.05);
    const [before, after, later] = [0.98 * stopS, 1.02 * stopS, stopS + 0.5].map((seconds) => {
      const { engine } = rig.render(
        rig.sine(450, seconds),
        'speedMode=fast band2.decelS=0.3 0.1@speedMode=off',
      );
      return engine.takeReadings().rotors[1];
    });
    expect(before.currentHz).toBeGreaterThan(0.05);
    expect(after.currentHz).toBe(0);
    expect(later.phaseRad).toBe(after.phaseRad);
  });

  test('tremolo and Doppler fade out towards rest, and back in from it', () => {
    const settings =
      'speedMode=fast band3.modPct=100 band3.decelS=0.3 0.087@speedMode=off 2.5@speedMode=fast';
    const { left, pointAt } = traceRotor(rig, 3, settings, 4);
    const during = (points, fromS, toS) => points.subarray(pointAt(fromS), pointAt(toS));
    expectNear(left.gains[pointAt(2.45)], 1, 0.001);
    expectNear(left.delaysMs[pointAt(2.45)], 0, 0.001);
    expectNear(min(during(left.gains, 3.5, 4)), 0, 0.01);
    expectWithinPct(max(during(left.delaysMs, 3.5, 4)), 0.75, 2);

    // Neither fade moves faster than the turning rotor does.
    for (const points of [left.gains, left.delaysMs]) {
      expect(largestStep(during(points, 0.6, 2.8))).toBeLessThan(largestStep(during(points, 3.5, 4)));
    }
  });

  test.each([100, 300, 2500, 4000, 7000, 8500])('a %d Hz tone stays within its sidebands', (hz) => {
    expect(sidebandSpillDb(rig, hz)).toBeLessThan(hz < 1000 ? -80 : -70);
  });

  test.each([
    'crossover1Hz=1000 crossover2Hz=5000 crossover3Hz=9000',
    'crossover1Hz=3000 crossover2Hz=3800 crossover3Hz=16000',
    'crossover1Hz=10000 crossover2Hz=12600 crossover3Hz=16000',
  ])('low bands carry treble as cleanly with %s', (settings) => {
    for (const hz of [3000, 5000, 10000]) expect(sidebandSpillDb(rig, hz, { settings })).toBeLessThan(-70);
  });

  test('the largest, fastest rotor stays within its sidebands', () => {
    for (const hz of [1000, 5000, 10000]) {
      expect(
        sidebandSpillDb(rig, hz, { speedHz: 15, sizePct: 100, settings: 'band*.modPct=100' }),
      ).toBeLessThan(-70);
    }
  });
});

test('Mod alone moves no pitch, and Size alone no level', () => {
  expect(peakOf(traceRotor(RIG, 3, 'speedMode=fast band3.sizePct=0', 0.4).left.delaysMs)).toBeLessThan(0.001);
  const { gains } = traceRotor(RIG, 3, 'speedMode=fast band3.modPct=0', 0.4).left;
  expect(peakOf(gains.map((gain) => gain - 1))).toBeLessThan(0.001);
});

test('after an hour at 0.05 Hz, a rotor keeps its time and its full depth', () => {
  const { engine } = RIG.render(RIG.silence(20), `${DRY_AMP_AND_ROOM} band*.slowHz=0.05`);
  const tone = RIG.sine(1000, 0.1);
  const [left, right] = [RIG.silence(0.1), RIG.silence(0.1)];
  const gains = [];
  for (let block = 0; block < 36000; block++) {
    engine.process(tone, tone, left, right);
    if (block >= 35800) gains.push(peakOf(left) / peakOf(tone));
  }
  gains.forEach((gain, block) =>
    expectNear(gain, 0.75 + 0.25 * Math.cos((2 * Math.PI * (block + 0.5)) / 200), 0.01),
  );
});

test('the slowest rotor has its full Doppler swing', () => {
  const { delaysMs } = traceRotor(RIG, 2, 'band2.slowHz=0.05', 16).left;
  expectWithinPct(max(delaysMs) - min(delaysMs), 1.5, 2);
});
