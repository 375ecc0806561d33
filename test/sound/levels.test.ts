import { BANDS } from '../../src/services/patch/parameters';
import { expectNear } from './support/expectNear';
import { correlation, differenceDb, fromDb, peakDb, rmsDb, scale, subtract, toDb } from './support/levels';
import { RIG, STILL } from './support/rig';
import { BAND_TONES_HZ, onlyBand } from './support/traceRotor';

const { render, noise, sine } = RIG;
const stereoNoise = { left: noise(0.3, -30, 1), right: noise(0.3, -30, 2) };

function expectGain(settings, change, gainDb) {
  const plain = render(stereoNoise, settings).left;
  expect(peakDb(plain)).toBeGreaterThan(-60);
  expect(
    differenceDb(render(stereoNoise, `${settings} ${change}`).left, scale(plain, fromDb(gainDb))),
  ).toBeLessThan(-100);
}

test.each([-24, 12])('Input at %d dB is a plain gain', (gainDb) =>
  expectGain('', `inputDb=${gainDb}`, gainDb),
);

test.each([-24, 12])('Output at %d dB is a plain gain, after the amp', (gainDb) =>
  expectGain('amp.type=hot amp.driveDb=30', `outputDb=${gainDb}`, gainDb),
);

test.each(BANDS)('Level is a plain gain on band %d', (band) => {
  for (const gainDb of [-48, 6]) expectGain(onlyBand(band), `band${band}.levelDb=${gainDb}`, gainDb);
});

test('Level -inf is silence', () => {
  expect(peakDb(render(stereoNoise, 'band*.levelDb=-inf').left)).toBe(-Infinity);
  expect(peakDb(render(stereoNoise, 'band*.levelDb=-inf amp.type=hot').left)).toBeLessThan(-150);
});

test.each([0, 50, 200])(
  'Width %d scales the side signal, the room included, and keeps the middle',
  (widthPct) => {
    const [plain, scaled] = [100, widthPct].map((pct) => {
      const { left, right } = render(stereoNoise, `room.mixPct=60 widthPct=${pct}`);
      return { middle: subtract(left, scale(right, -1)), side: subtract(left, right) };
    });
    expect(differenceDb(scaled.middle, plain.middle)).toBeLessThan(-120);
    expect(differenceDb(scaled.side, scale(plain.side, widthPct / 100))).toBeLessThan(-120);
  },
);

test('a mono input comes out stereo and balanced', () => {
  const { left, right } = render(noise(2), 'speedMode=fast room.mixPct=0');
  expect(Math.abs(correlation(left, right))).toBeLessThan(0.2);
  expectNear(rmsDb(left), rmsDb(right), 0.2);
});

test('without the room, one side does not leak into the other', () => {
  const input = { left: noise(0.3), right: RIG.silence(0.3) };
  expect(peakDb(render(input, 'speedMode=fast amp.type=hot room.mixPct=0').right)).toBeLessThan(-120);
});

test.each([[[1]], [[4]], [[2, 3]]])('soloing %j sounds as muting the others does', (bands) => {
  const soloed = render(stereoNoise, '', { beforeBlock: (engine) => engine.setSolo(bands) });
  const muted = render(
    stereoNoise,
    `band*.levelDb=-inf ${bands.map((band) => `band${band}.levelDb=0`).join(' ')}`,
  );
  expect(differenceDb(soloed.left, muted.left)).toBeLessThan(-120);
  expect(BANDS.map((band) => soloed.engine.parameter(`band${band}.levelDb`))).toEqual([0, 0, 0, 0]);
});

test('a solo silences the other bands in the dry path too', () => {
  const { left } = render(sine(7000, 0.3), 'blendPct=50 room.mixPct=0', {
    beforeBlock: (engine) => engine.setSolo([1]),
  });
  expect(peakDb(RIG.between(left, 0.1))).toBeLessThan(-80);
});

test.each(BANDS)('the meters follow a tone in band %d, and start over at each reading', (band) => {
  const beforeBlock = (engine, seconds) => seconds < 0.2 && engine.takeReadings();
  const { engine } = render(sine(BAND_TONES_HZ[band], 0.3), `${STILL} inputDb=6 outputDb=9`, { beforeBlock });
  const { inputPeak, outputPeak, bandPeaks } = engine.takeReadings();
  expectNear(toDb(inputPeak), -6, 0.1);
  expectNear(toDb(outputPeak), 3, 0.1);
  expect(bandPeaks.map((peak) => toDb(peak) > -7.5)).toEqual(BANDS.map((other) => other === band));
  expect(engine.takeReadings()).toMatchObject({ inputPeak: 0, outputPeak: 0 });
});
