import times from 'lodash-es/times';
import { seededRandom } from '../../scripts/seededRandom';
import { expectNear } from './support/expectNear';
import { differenceDb, toDb } from './support/levels';
import { frequencyResponse } from './support/response';
import { RIG, rigAt, RIGS, STILL } from './support/rig';
import { onlyBand } from './support/traceRotor';

const linkwitzRileyDb = (ratio) => toDb(1 / (1 + ratio ** 4));

describe.each(RIGS)('at $rateHz Hz', (rig) => {
  test.each([1, 2, 3])('split %d is Linkwitz-Riley of the fourth order', (split) => {
    const splitHz = [50, 600, 7000][split - 1];
    const settings = `${STILL} crossover1Hz=50 crossover2Hz=600 crossover3Hz=7000`;
    const below = frequencyResponse(rig, `${settings} ${onlyBand(split)}`);
    const above = frequencyResponse(rig, `${settings} ${onlyBand(split + 1)}`);
    const warped = (hz) => Math.tan((Math.PI * hz) / rig.rateHz);
    for (const hz of [splitHz / 2, splitHz, splitHz * 2]) {
      expectNear(below.gainDbAt(hz), linkwitzRileyDb(warped(hz) / warped(splitHz)), 0.1);
      expectNear(above.gainDbAt(hz), linkwitzRileyDb(warped(splitHz) / warped(hz)), 0.1);
    }
  });

  test('random splits, in order or not, sum flat once they have moved there', () => {
    const random = seededRandom(rig.rateHz);
    times(6, () => {
      const moves = [1, 2, 3].map((split) => `0.01@crossover${split}Hz=${40 * 400 ** random()}`).join(' ');
      expect(frequencyResponse(rig, `${STILL} ${moves}`, { atS: 0.2 }).unityErrorDb()).toBeLessThan(0.1);
    });
  });
});

test('splits that a host piles up stay a third of an octave apart', () => {
  const settings = `${STILL} crossover1Hz=1000 crossover2Hz=1000 crossover3Hz=1000`;
  const [lowestHz, highestHz] = [1, 4].map((band) => {
    const { gainDbAt } = frequencyResponse(RIG, `${settings} ${onlyBand(band)}`);
    let hz = 1000;
    while (gainDbAt(hz) < -6.02) hz *= band === 1 ? 0.999 : 1.001;
    return hz;
  });
  expect(Math.log2(highestHz / lowestHz)).toBeGreaterThan(0.66);
});

test.each([8000, 11025, 22050])('at %d Hz, splits stay below Nyquist and still sum flat', (rateHz) => {
  const settings = `${STILL} crossover1Hz=9000 crossover2Hz=12000 crossover3Hz=16000`;
  expect(frequencyResponse(rigAt(rateHz), settings).unityErrorDb(20, rateHz / 3)).toBeLessThan(0.1);
});

test('the order in which a patch sets its splits does not matter', () => {
  const input = RIG.noise(0.2);
  const moves = ['0.05@crossover1Hz=3000', '0.05@crossover2Hz=6000', '0.05@crossover3Hz=12000'];
  const [upwards, downwards] = [moves, moves.toReversed()].map(
    (order) => RIG.render(input, order.join(' ')).left,
  );
  expect(differenceDb(upwards, downwards)).toBe(-Infinity);
});
