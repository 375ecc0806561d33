import { GLOBAL_ROWS } from './parameterTable';

const MINUTE_MS = 60_000;
const LONGEST_BEAT_MS = MINUTE_MS / GLOBAL_ROWS.tempoBpm.min;
const TAPS_KEPT = 6;

/** Each tap gives the tempo of the last few. The first, and the first after a pause, gives null. */
export function createTapTempo(): (nowMs: number) => number | null {
  let tapsMs: number[] = [];
  return (nowMs) => {
    const isAfterPause = nowMs - (tapsMs.at(-1) ?? -Infinity) > LONGEST_BEAT_MS;
    tapsMs = isAfterPause ? [nowMs] : [...tapsMs, nowMs].slice(-TAPS_KEPT);
    const spanMs = nowMs - Math.min(...tapsMs);
    return spanMs > 0 ? Math.round((MINUTE_MS * (tapsMs.length - 1)) / spanMs) : null;
  };
}
