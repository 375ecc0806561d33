import { distortionOf } from './support/distortion';
import { expectNear } from './support/expectNear';
import { differenceDb, peakDb, rmsDb, scale } from './support/levels';
import { highPass } from './support/filters';
import { frequencyResponse } from './support/response';
import { RIG, RIGS, STILL } from './support/rig';

describe.each(RIGS)('at $rateHz Hz', (rig) => {
  test.each([
    [0, -0.5],
    [6, -6.5],
    [36, -36.5],
  ])('Clean at Drive %d is linear at %d dBFS', (driveDb, levelDb) => {
    const { harmonicsDb, gainDb } = distortionOf(rig, 997, `amp.driveDb=${driveDb}`, levelDb);
    expect(harmonicsDb).toBeLessThan(-120);
    expectNear(gainDb, distortionOf(rig, 997, `amp.driveDb=${driveDb}`, levelDb - 30).gainDb, 0.001);
  });

  test('Clean goes in and out of clipping without a click or a dip', () => {
    const swell = (hz) =>
      rig.sine(hz, 1, -2).map((sample, frame) => sample * Math.sin((Math.PI * frame) / rig.rateHz) ** 2);
    const settings = `${STILL} amp.driveDb=6`;
    expect(peakDb(highPass(rig.render(swell(110), settings).left, 6000, rig.rateHz))).toBeLessThan(-75);

    const input = swell(5000);
    const { left } = rig.render(input, settings);
    for (let timeS = 0.1; timeS < 0.9; timeS += 0.01) {
      const [inputDb, outputDb] = [input, left].map((signal) =>
        rmsDb(rig.between(signal, timeS, timeS + 0.01)),
      );
      expectNear(outputDb, inputDb - 0.75, 1.5);
    }
  });

  test.each([
    [311, -90, -65],
    [2489, -80, -50],
    [3520, -80, -50],
    [4186, -80, -50],
  ])('aliasing of %d Hz is as low as that of the stated tones', (hz, moderateDb, fullDb) => {
    expect(distortionOf(rig, hz, 'amp.type=hot amp.driveDb=12').aliasingDb).toBeLessThan(moderateDb);
    expect(distortionOf(rig, hz, 'amp.type=hot amp.driveDb=36').aliasingDb).toBeLessThan(fullDb);
    expect(distortionOf(rig, hz, 'amp.driveDb=36').aliasingDb).toBeLessThan(fullDb);
  });

  test.each([12, -12, 5])('the equaliser gives %d dB, and half of it at each shelf', (gainDb) => {
    const [low, mid, high] = ['low', 'mid', 'high'].map(
      (field) => frequencyResponse(rig, `${STILL} amp.${field}Db=${gainDb}`).gainDbAt,
    );
    expectNear(low(120), gainDb / 2, 0.1);
    expectNear(mid(800), gainDb, 0.1);
    expectNear(mid(400), mid(1600), 0.1);
    expectNear(high(6000), gainDb / 2, 0.1);
    for (const plateauDb of [low(20), high(18000)]) expectNear(plateauDb, gainDb, 0.5);
    for (const untouchedDb of [low(2000), mid(30), mid(16000), high(400)]) expectNear(untouchedDb, 0, 0.25);
  });
});

test('Clean bends softly above 0 dBFS', () => {
  const [slight, heavy] = [1, 12].map((levelDb) => distortionOf(RIG, 997, '', levelDb));
  // A hard clip 1 dB deep has -28 dB of harmonics.
  expect(slight.harmonicsDb).toBeLessThan(-35);
  expect(heavy.gainDb).toBeLessThan(-3);
  expect(heavy.secondHarmonicDb).toBeLessThan(-90);
});

test('the equaliser comes after the drive stage', () => {
  const [plain, boosted] = [0, 12].map((gainDb) =>
    distortionOf(RIG, 800, `amp.driveDb=6 amp.midDb=${gainDb}`),
  );
  expectNear(boosted.gainDb - plain.gainDb, 12, 0.05);
  expect(boosted.harmonicsDb).toBeLessThan(-110);
});

test.each(['clean', 'hot'])('the trim of %s is fixed, so Drive and Input give one waveform', (type) => {
  const input = RIG.sine(220, 0.3, -15);
  const [driven, fed] = ['amp.driveDb=24', 'amp.driveDb=12 inputDb=12'].map(
    (gain) => RIG.render(input, `${STILL} amp.type=${type} ${gain}`).left,
  );
  expect(differenceDb(driven, scale(fed, 10 ** ((rmsDb(driven) - rmsDb(fed)) / 20)))).toBeLessThan(-90);
});

test.each(['clean', 'hot'])('a jump across all of Drive on %s gives no burst', (type) => {
  const settings = `${STILL} amp.type=${type} 0.1@amp.driveDb=36 0.2@amp.driveDb=0`;
  expect(peakDb(RIG.between(RIG.render(RIG.sine(1000, 0.3), settings).left, 0.1))).toBeLessThan(-9);
});

test('the default patch does not clip a full-scale sine', () => {
  for (const hz of [60, 440, 3000]) {
    expect(peakDb(RIG.render(RIG.sine(hz, 1.5, 0), 'room.mixPct=0').left)).toBeLessThan(0);
  }
});
