import { expectNear } from './support/expectNear';
import { differenceDb, peakOf, subtract } from './support/levels';
import { frequencyResponse } from './support/response';
import { DRY_AMP_AND_ROOM, RIG, RIGS, STILL } from './support/rig';
import { traceRotor } from './support/traceRotor';

const WILD =
  'speedMode=fast band*.modPct=100 band2.levelDb=-inf amp.type=hot amp.driveDb=30 amp.midDb=9 room.mixPct=70';

describe.each(RIGS)('at $rateHz Hz', (rig) => {
  test('Blend 0 is the dry sound, in phase with still rotors', () => {
    const input = rig.noise(0.3);
    expect(
      differenceDb(rig.render(input, `${WILD} blendPct=0`).left, rig.render(input, STILL).left),
    ).toBeLessThan(-60);
  });

  test.each(['amp.driveDb=6', 'amp.driveDb=30', 'amp.type=hot amp.driveDb=6', 'amp.type=hot amp.driveDb=36'])(
    'Blend cancels nowhere with %s',
    (amp) => {
      for (const blendPct of [10, 50]) {
        const { rippleDb } = frequencyResponse(rig, `${STILL} ${amp} blendPct=${blendPct}`, { seconds: 0.3 });
        expect(rippleDb(50, 12000)).toBeLessThan(amp.includes('hot') ? 1.5 : 0.2);
      }
    },
  );

  test.each([
    [1, 100],
    [2, -100],
    [3, 40],
    [4, -70],
  ])('Pan on band %d at %d shifts the two tremolos apart, and leaves the Doppler', (band, panPct) => {
    const { times, left, right } = traceRotor(rig, band, `band*.slowHz=2 band${band}.panPct=${panPct}`, 0.7);
    const phases = times.map((timeS) => 4 * Math.PI * timeS);
    const tremolo = (side) =>
      phases.map((phase) => 0.75 + 0.25 * Math.cos(phase + (side * panPct * Math.PI) / 200));
    expect(peakOf(subtract(left.gains, tremolo(1)))).toBeLessThan(0.01);
    expect(peakOf(subtract(right.gains, tremolo(-1)))).toBeLessThan(0.01);
    expect(
      peakOf(
        subtract(
          left.delaysMs,
          phases.map((phase) => 0.75 * Math.sin(phase)),
        ),
      ),
    ).toBeLessThan(0.03);
  });

  test('with Pan, the sound at rest in Off is still flat and centred', () => {
    const settings = `${DRY_AMP_AND_ROOM} band*.modPct=100 band*.panPct=100 band2.panPct=-60 band*.decelS=0.1 0.3@speedMode=off`;
    expect(frequencyResponse(rig, settings, { atS: 1.5 }).unityErrorDb()).toBeLessThan(0.1);
  });
});

test('Blend is a straight mix of dry and effect', () => {
  const [dry, wet, mixed] = [0, 100, 30].map(
    (pct) => RIG.render(RIG.noise(0.3), `${WILD} blendPct=${pct}`).left,
  );
  expect(
    differenceDb(
      mixed,
      dry.map((sample, frame) => 0.7 * sample + 0.3 * wet[frame]),
    ),
  ).toBeLessThan(-100);
});

test('the dry path is in step as soon as Blend leaves 100', () => {
  const { left } = RIG.render(RIG.sine(200, 0.4), `${STILL} 0.2@blendPct=0`);
  for (let timeS = 0.19; timeS < 0.3; timeS += 0.005)
    expectNear(peakOf(RIG.between(left, timeS, timeS + 0.005)), 0.251, 0.02);
});
