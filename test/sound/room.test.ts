import max from 'lodash-es/max';
import mean from 'lodash-es/mean';
import range from 'lodash-es/range';
import { decaySeconds } from './support/decaySeconds';
import { expectNear } from './support/expectNear';
import { lowPass, octaveAround } from './support/filters';
import { correlation, differenceDb, fromDb, peakDb, powerToDb, rmsDb } from './support/levels';
import { impulseResponse } from './support/response';
import { RIG, RIGS, STILL } from './support/rig';
import { binsBetween, responseSpectrum } from './support/spectrum';

const SIZES = ['small', 'medium', 'big'];

describe.each(RIGS.flatMap((rig) => SIZES.map((size) => ({ ...rig, size }))))(
  'the $size room at $rateHz Hz',
  (rig) => {
    const roomAlone = `${STILL} room.mixPct=100 room.size=${rig.size}`;
    let response;
    beforeAll(() => {
      response = impulseResponse(rig, roomAlone, { seconds: 2.7 });
    });

    test('is heard alone at Mix 100, within 3 dB of the dry loudness', () => {
      const dry = impulseResponse(rig, STILL).left;
      expect(Math.abs(correlation(dry, response.left))).toBeLessThan(0.05);
      const white = rig.noise(2.5);
      for (const input of [white, lowPass(white, 2000, rig.rateHz), octaveAround(white, 250, rig.rateHz)]) {
        expectNear(rmsDb(rig.between(rig.render(input, roomAlone).left, 1)), rmsDb(input), 3);
      }
    });

    test('is damped: treble dies sooner', () => {
      expect(decaySeconds(response.left, 8000, rig.rateHz)).toBeLessThan(
        0.85 * decaySeconds(response.left, 1000, rig.rateHz),
      );
    });

    test('is wide and balanced', () => {
      expect(Math.abs(correlation(response.left, response.right))).toBeLessThan(0.3);
      expectNear(rmsDb(response.left), rmsDb(response.right), 1);
    });

    test('is as dense as noise after 120 ms', () => {
      // Abel and Huang's echo density: in Gaussian noise, 31.7% of samples lie beyond one standard deviation.
      const densities = range(0.12, 0.3, 0.02).map((timeS) => {
        const stretch = rig.between(response.left, timeS, timeS + 0.02);
        const deviation = fromDb(rmsDb(stretch));
        return stretch.filter((sample) => Math.abs(sample) > deviation).length / stretch.length / 0.317;
      });
      expect(mean(densities)).toBeGreaterThan(0.85);
    });

    test('has no mode that stands out', () => {
      // The strongest of this many bins of noise stands about 10 dB above their mean.
      const spectrum = responseSpectrum(response.left, rig.rateHz);
      const prominencesDb = range(15).map((third) => {
        const bins = binsBetween(spectrum, 250 * 2 ** (third / 3), 250 * 2 ** ((third + 1) / 3));
        return powerToDb(max(bins) / mean(bins));
      });
      expect(max(prominencesDb)).toBeLessThan(14);
    });

    test('has fallen by 60 dB when the reported tail ends', () => {
      const { tailSeconds } = response.engine;
      const input = rig.silence(0.6 + tailSeconds);
      input.set(lowPass(rig.noise(0.5), 500, rig.rateHz));
      const { left } = rig.render(input, roomAlone);
      expect(peakDb(rig.between(left, 0.5 + tailSeconds))).toBeLessThan(peakDb(left) - 60);
    });
  },
);

test('no old tail returns after Mix 0', () => {
  const input = RIG.noise(1.5).fill(0, RIG.frames(0.3));
  const { left } = RIG.render(input, 'room.size=big room.mixPct=100 0.7@room.mixPct=0 0.75@room.mixPct=100');
  expect(peakDb(RIG.between(left, 0.6, 0.7))).toBeGreaterThan(-50);
  expect(peakDb(RIG.between(left, 0.75))).toBeLessThan(-110);
});

test('at Mix 0 the size of the room changes nothing', () => {
  const [small, big] = ['small', 'big'].map(
    (size) => RIG.render(RIG.noise(0.3), `room.mixPct=0 room.size=${size}`).left,
  );
  expect(differenceDb(small, big)).toBe(-Infinity);
});

test('the room comes after the amp, so its tail is not driven', () => {
  const input = RIG.noise(1).fill(0, RIG.frames(0.05));
  const [clean, hot] = ['', 'amp.type=hot amp.driveDb=36'].map((amp) => {
    const tail = octaveAround(RIG.render(input, `${STILL} room.mixPct=100 ${amp}`).left, 1000, RIG.rateHz);
    return rmsDb(RIG.between(tail, 0.2, 0.4)) - rmsDb(RIG.between(tail, 0.7, 0.9));
  });
  expectNear(hot, clean, 2);
});
