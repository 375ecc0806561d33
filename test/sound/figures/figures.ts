// Every figure of docs/sound.md: its limit, and how it is measured at one sample rate.
import range from 'lodash-es/range';
import { BANDS, PARAMETER_LIST } from '../../../src/services/patch/parameters';
import { clickDb } from '../support/clickDb';
import { decaySeconds } from '../support/decaySeconds';
import { distortionOf, sidebandSpillDb } from '../support/distortion';
import { differenceDb, fromDb, peakOf, subtract } from '../support/levels';
import { settingAt } from '../support/patches';
import { frequencyResponse, impulseResponse } from '../support/response';
import { DRY_AMP_AND_ROOM, STILL } from '../support/rig';
import { traceRotor } from '../support/traceRotor';

const worst = (cases, measure) => Math.max(...cases.map(measure));
const errorPct = (measured, expected) => 100 * Math.abs(measured / expected - 1);
const atMost = (limit, unit, name, measure) => ({ name, unit, min: -Infinity, max: limit, measure });
const atLeast = (limit, unit, name, measure) => ({ name, unit, min: limit, max: Infinity, measure });

const CROSSOVERS = [
  [200, 1000, 4000],
  [40, 51, 65],
  [800, 1010, 1280],
  [40, 800, 16000],
  [10000, 12650, 16000],
  [9000, 300, 40],
].map((points) => points.map((hz, index) => `crossover${index + 1}Hz=${hz}`).join(' '));

const AMPS = ['clean', 'hot'].flatMap((type) =>
  range(0, 37, 4.5).map((db) => `amp.type=${type} amp.driveDb=${db}`),
);

const JUMPS = [
  ...PARAMETER_LIST.filter(({ id }) => id !== 'amp.driveDb').flatMap((row) =>
    [0, 1].map((end) => settingAt(row, end)),
  ),
  ...['speedMode=fast', 'amp.driveDb=0', 'amp.driveDb=18'],
];

const SESSION = `speedMode=fast band2.velocityPct=80 0.05@amp.type=hot 0.1@crossover2Hz=2500 0.15@room.size=big
  0.2@speedMode=off 0.22@band3.levelDb=-inf 0.25@blendPct=60 0.3@bypass=1 0.34@bypass=0 0.37@amp.lowDb=9`;

/** The largest distance from a formula at any moment, as a share of the formula's whole swing. */
function formulaErrorPct(rig, field, expected) {
  return worst(BANDS, (band) => {
    const amount = band / 4;
    const speedHz = 2.5 * band;
    const trace = traceRotor(
      rig,
      band,
      `speedMode=fast band${band}.fastHz=${speedHz} band${band}.${field}=${100 * amount}`,
      1,
    );
    const phases = trace.times.map((timeS) => 2 * Math.PI * speedHz * timeS);
    const { swing, pairs } = expected(trace, phases, amount);
    return (100 * worst(pairs, ([measured, formula]) => peakOf(subtract(measured, formula)))) / swing;
  });
}

const tremoloErrorPct = (rig) =>
  formulaErrorPct(rig, 'modPct', ({ left, right }, phases, mod) => {
    const gains = phases.map((phase) => 1 - mod * 0.5 * (1 - Math.cos(phase)));
    return {
      swing: mod,
      pairs: [
        [left.gains, gains],
        [right.gains, gains],
      ],
    };
  });

const dopplerErrorPct = (rig) =>
  formulaErrorPct(rig, 'sizePct', ({ left, right }, phases, size) => {
    const delaysMs = (side) => phases.map((phase) => side * 1.5 * size * Math.sin(phase));
    return {
      swing: 3 * size,
      pairs: [
        [left.delaysMs, delaysMs(1)],
        [right.delaysMs, delaysMs(-1)],
      ],
    };
  });

function rampErrorPct(rig) {
  const ramps = [
    { band: 1, field: 'accelS', timeS: 0.25, from: 'slow', to: 'fast' },
    { band: 2, field: 'decelS', timeS: 0.2, from: 'fast', to: 'slow' },
    { band: 3, field: 'accelS', timeS: 2, from: 'slow', to: 'fast' },
    { band: 4, field: 'decelS', timeS: 1.5, from: 'fast', to: 'off' },
  ];
  const speedsHz = { slow: 0.8, fast: 6.5, off: 0 };
  return worst(ramps, ({ band, field, timeS, from, to }) => {
    const settings = `band${band}.${field}=${timeS} speedMode=${from} 1@speedMode=${to}`;
    const speedHz = traceRotor(rig, band, settings, 1.1 + timeS).speedHzAt(1 + timeS);
    const shareLeft = (speedHz - speedsHz[to]) / (speedsHz[from] - speedsHz[to]);
    return errorPct(-timeS / Math.log(shareLeft), timeS);
  });
}

function velocityErrorPct(rig) {
  const cases = [
    { band: 1, velocityPct: 100, levelDb: -6 },
    { band: 2, velocityPct: 100, levelDb: -40 },
    { band: 3, velocityPct: -100, levelDb: -12 },
    { band: 4, velocityPct: -40, levelDb: -33 },
  ];
  return worst(cases, ({ band, velocityPct, levelDb }) => {
    const settings = `speedMode=fast band*.sizePct=0 band*.accelS=0.05 band*.decelS=0.05
      band${band}.velocityPct=${velocityPct}`;
    const { tremoloHzFrom, bandGainDb } = traceRotor(rig, band, settings, 2.5, { levelDb });
    return errorPct(tremoloHzFrom(1), 6.5 * 2 ** (((velocityPct / 100) * (levelDb + bandGainDb + 24)) / 24));
  });
}

function blockSizeDifferenceDb(rig) {
  const input = { left: rig.noise(0.45, -3, 1), right: rig.noise(0.45, -3, 2) };
  const reference = rig.render(input, SESSION, { blockFrames: 128 });
  return worst([1, 7, 32, 37, 1000, 8192], (blockFrames) => {
    const { left, right } = rig.render(input, SESSION, { blockFrames });
    return Math.max(differenceDb(left, reference.left), differenceDb(right, reference.right));
  });
}

const aliasing = (type, driveDb, hz, limitDb) =>
  atMost(
    limitDb,
    'dB',
    `Aliasing, ${type} at Drive ${driveDb}, ${hz} Hz`,
    (rig) => distortionOf(rig, hz, `amp.type=${type} amp.driveDb=${driveDb}`).aliasingDb,
  );

const roomDecay = (size, seconds) => ({
  name: `Room decay at 1 kHz, ${size}`,
  unit: 's',
  min: 0.8 * seconds,
  max: 1.2 * seconds,
  measure(rig) {
    const { left } = impulseResponse(rig, `${STILL} room.mixPct=100 room.size=${size}`, {
      seconds: 1.3 * seconds,
    });
    return decaySeconds(left, 1000, rig.rateHz);
  },
});

export const FIGURES = [
  atMost(0.1, 'dB', 'Ripple, still', (rig) =>
    worst(CROSSOVERS, (splits) => frequencyResponse(rig, `${STILL} ${splits}`).unityErrorDb()),
  ),
  atMost(0.1, 'dB', 'Ripple, at rest in Off', (rig) => {
    const settings = `${DRY_AMP_AND_ROOM} band*.modPct=100 band1.sizePct=100 band2.sizePct=10 band4.sizePct=90
      band*.decelS=0.1 band3.decelS=0.2 speedMode=fast 0.07@speedMode=off`;
    return frequencyResponse(rig, settings, { atS: 2 }).unityErrorDb();
  }),
  atMost(0.2, 'dB', 'Ripple, Blend 50, Clean', (rig) =>
    worst(CROSSOVERS, (splits) => frequencyResponse(rig, `${STILL} ${splits} blendPct=50`).unityErrorDb()),
  ),
  atMost(1.5, 'dB', 'Ripple, Blend 50, Hot', (rig) =>
    worst(CROSSOVERS, (splits) =>
      frequencyResponse(rig, `${STILL} ${splits} blendPct=50 amp.type=hot`).rippleDb(50, 12000),
    ),
  ),

  atMost(2, '%', 'Tremolo error', tremoloErrorPct),
  atMost(2, '%', 'Doppler error', dopplerErrorPct),
  atMost(2, '%', 'Ramp time error', rampErrorPct),
  atMost(2, '%', 'Velocity error', velocityErrorPct),
  atMost(-80, 'dB', 'Outside the sidebands, 1 kHz', (rig) => sidebandSpillDb(rig, 1000)),
  atMost(-70, 'dB', 'Outside the sidebands, 5 kHz', (rig) => sidebandSpillDb(rig, 5000)),
  atMost(-70, 'dB', 'Outside the sidebands, 10 kHz', (rig) => sidebandSpillDb(rig, 10000)),

  aliasing('Hot', 12, 1245, -90),
  aliasing('Hot', 12, 4987, -80),
  ...['Hot', 'Clean'].flatMap((type) => [aliasing(type, 36, 1245, -65), aliasing(type, 36, 4987, -50)]),
  atLeast(
    10,
    '%',
    'Harmonic distortion, Hot at Drive 12',
    (rig) => 100 * fromDb(distortionOf(rig, 1245, 'amp.type=hot amp.driveDb=12').harmonicsDb),
  ),
  atLeast(
    -40,
    'dB',
    'Second harmonic, Hot at Drive 0',
    (rig) => distortionOf(rig, 1000, 'amp.type=hot').secondHarmonicDb,
  ),
  atMost(1.5, 'dB', 'Loudness change over all of Drive', (rig) => {
    const gainsDb = AMPS.map((amp) => distortionOf(rig, 1000, amp).gainDb);
    return Math.max(0, ...gainsDb) - Math.min(0, ...gainsDb);
  }),
  atMost(-60, 'dBFS', 'DC', (rig) => worst(AMPS, (amp) => distortionOf(rig, 220, amp).dcDb)),

  roomDecay('Small', 0.5),
  roomDecay('Medium', 1.2),
  roomDecay('Big', 2.6),

  atMost(-50, 'dB', 'Click when a control jumps', (rig) =>
    worst(JUMPS, (jump) => clickDb(rig, `0.3113@${jump}`)),
  ),
  atMost(-100, 'dBFS', 'Difference between block sizes', blockSizeDifferenceDb),
];
