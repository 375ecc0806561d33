import max from 'lodash-es/max';
import min from 'lodash-es/min';
import { fromDb, toDb } from './levels';
import { DRY_AMP_AND_ROOM, STILL } from './rig';

/** A tone inside each default band. */
export const BAND_TONES_HZ = { 1: 90, 2: 450, 3: 2000, 4: 7000 };

const TURN = 2 * Math.PI;
const POINTS_PER_SECOND = 3000;
// The crossover has settled on the tone by then.
const SETTLED_S = 0.1;

export const onlyBand = (band) => `band*.levelDb=-inf band${band}.levelDb=0`;

/** From -0.5 to 0.5. */
export const wrapTurns = (turns) => turns - Math.round(turns);

function unwrap(turns) {
  let last = 0;
  return turns.map((wrapped) => (last += wrapTurns(wrapped - last)));
}

/**
 * Reads one rotor's gain and delay over time from the audio alone. The dry chain is linear, so its answers to
 * a cosine and a sine are the two parts of one complex tone, whose size is the gain and whose angle the delay.
 * Both are given against the same band standing still.
 */
export function traceRotor(rig, band, settings, seconds, { levelDb = -12, ...options } = {}) {
  const hz = BAND_TONES_HZ[band];
  const renderPair = (patch, length, renderOptions?) =>
    [TURN / 4, 0].map((phaseRad) =>
      rig.render(rig.sine(hz, length + 0.01, levelDb, phaseRad), `${onlyBand(band)} ${patch}`, renderOptions),
    );

  function toneAt([real, imaginary], side, timeS) {
    const frame = rig.frames(timeS);
    const x = real[side][frame];
    const y = imaginary[side][frame];
    return { size: Math.sqrt(x * x + y * y), lagTurns: (hz * frame) / rig.rateHz - Math.atan2(y, x) / TURN };
  }

  const still = toneAt(renderPair(STILL, 0.25), 'left', 0.25);
  const moving = renderPair(`${DRY_AMP_AND_ROOM} ${settings}`, seconds, options);
  const pointAt = (timeS) => Math.round((timeS - SETTLED_S) * POINTS_PER_SECOND);
  const times = new Float64Array(pointAt(seconds) + 1).map(
    (_, point) => SETTLED_S + point / POINTS_PER_SECOND,
  );

  const [left, right] = ['left', 'right'].map((side) => {
    const lags = unwrap(times.map((timeS) => toneAt(moving, side, timeS).lagTurns - still.lagTurns));
    // An angle cannot tell whole cycles of the tone apart.
    const wholeCycles = Math.round((min(lags) + max(lags)) / 2);
    return {
      gains: times.map((timeS) => toneAt(moving, side, timeS).size / still.size),
      delaysMs: lags.map((lag) => (1000 * (lag - wholeCycles)) / hz),
    };
  });

  // At the default Mod and Size, the gain is 0.75 + 0.25 cos(phase) and the delay 0.75 ms × sin(phase).
  const turns = unwrap(
    left.gains.map((gain, point) => Math.atan2(left.delaysMs[point] / 0.75, 4 * gain - 3) / TURN),
  );
  const turnsAt = (timeS) => turns[pointAt(timeS)];
  const speedHzAt = (timeS) => (turnsAt(timeS + 0.005) - turnsAt(timeS - 0.005)) / 0.01;

  /** The mean rate of the tremolo from a time on, from the moments at which it passes its middle. */
  function tremoloHzFrom(fromS) {
    const gains = left.gains.subarray(pointAt(fromS));
    const middle = (min(gains) + max(gains)) / 2;
    const falls = [];
    let isHigh = false;
    gains.forEach((gain, point) => {
      if (isHigh && gain < middle) falls.push(point);
      isHigh = gain >= (isHigh ? middle : 1.15 * middle);
    });
    return ((falls.length - 1) * POINTS_PER_SECOND) / (falls.at(-1) - falls[0]);
  }

  const bandGainDb = toDb(still.size / fromDb(levelDb));
  return {
    times,
    left,
    right,
    pointAt,
    turnsAt,
    speedHzAt,
    tremoloHzFrom,
    bandGainDb,
    engine: moving[0].engine,
  };
}
