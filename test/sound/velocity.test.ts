import { BANDS } from '../../src/services/patch/parameters';
import { expectNear, expectWithinPct } from './support/expectNear';
import { RIG, RIGS } from './support/rig';
import { traceRotor } from './support/traceRotor';

const QUICK = 'speedMode=fast band*.sizePct=0 band*.accelS=0.05 band*.decelS=0.05';
const rotorAfter = (rig, band, input, settings = '') =>
  rig.render(input, settings).engine.takeReadings().rotors[band - 1];

describe.each(RIGS)('the envelope at $rateHz Hz', (rig) => {
  test.each(BANDS)('reads the peak of a steady sine in band %d', (band) => {
    const { bandGainDb, engine } = traceRotor(rig, band, 'band*.velocityPct=50', 1);
    expectNear(engine.takeReadings().rotors[band - 1].envelopeDb, -12 + bandGainDb, 1);
  });

  test.each([6, 4])('reads a sine of %d frames a cycle whose peaks fall between samples', (cycleFrames) => {
    const input = rig.sine(rig.rateHz / cycleFrames, 1, -12, Math.PI / 2 - Math.PI / cycleFrames);
    expectNear(rotorAfter(rig, 4, input, 'crossover3Hz=2000 band4.velocityPct=50').envelopeDb, -12, 1);
  });

  test('holds within 1 dB through each cycle of a 40 Hz sine', () => {
    const beforeBlock = (engine, seconds) => {
      if (seconds > 0.9) expectNear(engine.takeReadings().rotors[0].envelopeDb, -12, 1);
    };
    rig.render(rig.sine(40, 1), '', { blockFrames: 64, beforeBlock });
  });

  test('rises within 10 ms, and falls with a time constant of about 200 ms', () => {
    const steadyDb = rotorAfter(rig, 3, rig.sine(2000, 0.5)).envelopeDb;
    expectNear(rotorAfter(rig, 3, rig.sine(2000, 0.01)).envelopeDb, steadyDb, 1);
    const ended = rig.sine(2000, 0.7).fill(0, rig.frames(0.5));
    expectWithinPct(steadyDb - rotorAfter(rig, 3, ended).envelopeDb, 8.69, 20);
  });
});

test('the envelope takes the louder side, after Input and before the rotor and Level', () => {
  const loud = RIG.sine(2000, 0.5);
  const quiet = RIG.sine(2000, 0.5, -40);
  const expectedDb = rotorAfter(RIG, 3, loud).envelopeDb - 9;
  for (const input of [
    { left: loud, right: quiet },
    { left: quiet, right: loud },
  ]) {
    const settings = 'inputDb=-9 band3.modPct=100 band3.slowHz=1 band3.levelDb=-inf';
    expectNear(rotorAfter(RIG, 3, input, settings).envelopeDb, expectedDb, 0.05);
  }
});

test.each([
  { rule: 'is at least -48 dBFS', levelDb: -70, settings: 'band3.velocityPct=100', speedHz: 3.25 },
  { rule: 'is at most 0 dBFS', levelDb: 9, settings: 'band3.velocityPct=100 band3.levelDb=-10', speedHz: 13 },
  {
    rule: 'turns a rotor at 20 Hz at most',
    levelDb: -3,
    settings: 'band3.velocityPct=100 band3.fastHz=15',
    speedHz: 20,
  },
  { rule: 'does nothing without Velocity', levelDb: -3, settings: 'band2.velocityPct=100', speedHz: 6.5 },
])('the level that counts $rule', ({ levelDb, settings, speedHz }) => {
  expectWithinPct(
    traceRotor(RIG, 3, `${QUICK} ${settings}`, 2, { levelDb }).tremoloHzFrom(0.8),
    speedHz,
    0.5,
  );
});

test('a rotor answers only its own band', () => {
  const settings = `${QUICK} band*.velocityPct=100`;
  expectWithinPct(rotorAfter(RIG, 1, RIG.sine(7000, 1, 0), settings).currentHz, 3.25, 0.5);
});

test('no level moves a rotor in Off', () => {
  expect(rotorAfter(RIG, 3, RIG.noise(0.5, 0), 'speedMode=off band*.velocityPct=100')).toMatchObject({
    currentHz: 0,
    phaseRad: 0,
  });
});
