import clamp from 'lodash-es/clamp';
import debounce from 'lodash-es/debounce';
import { makeMutable } from 'react-native-reanimated';
import { REPORTS_PER_SECOND, type Meters } from '../engine/protocol';
import { BANDS, getBandItem, type Band } from '../patch/parameters';
import type { LiveState } from './liveSlice';
import { createRotorMotion } from './rotorMotion';

const METER_RANGE_DB = 60;
const METER_FALL_DB_PER_S = 40;
const FALL_PER_REPORT = METER_FALL_DB_PER_S / METER_RANGE_DB / REPORTS_PER_SECOND;
const CLIP_LIGHT_MS = 1000;

function createPerBand<Item>(create: (band: Band) => Item): Record<Band, Item> {
  return { 1: create(1), 2: create(2), 3: create(3), 4: create(4) };
}

function createMeter() {
  /** From 0 to 1, which is full scale. */
  const level = makeMutable(0);
  const isClipping = makeMutable(false);
  const scheduleClipReset = debounce(() => isClipping.set(false), CLIP_LIGHT_MS);
  // Reading a shared value here would wait for the UI thread.
  let shown = 0;

  function show(peakDb: number, fall: number): void {
    shown = clamp(Math.max(1 + peakDb / METER_RANGE_DB, shown - fall), 0, 1);
    level.set(shown);
    if (peakDb <= 0) return;
    isClipping.set(true);
    scheduleClipReset();
  }
  return { level, isClipping, show };
}

/** The meters and rotors as shared values, which move the picture without a render. */
export function createLiveValues(initial: LiveState) {
  const input = createMeter();
  const output = createMeter();
  const bands = createPerBand(createMeter);
  const rotors = createPerBand((band) => createRotorMotion(getBandItem(initial.rotors, band).phaseRad));

  function showMeters(meters: Meters, fall = FALL_PER_REPORT): void {
    input.show(meters.inputDb, fall);
    output.show(meters.outputDb, fall);
    for (const band of BANDS) bands[band].show(getBandItem(meters.bandsDb, band), fall);
  }

  function showRotors(readings: LiveState['rotors']): void {
    for (const band of BANDS) {
      rotors[band].speedHz.set(getBandItem(readings, band).currentHz);
      rotors[band].engineRad.set(getBandItem(readings, band).phaseRad);
    }
  }

  /** Jumps to `state`, without the meters' gradual fall. */
  function resetTo(state: LiveState): void {
    showMeters(state.meters, 1);
    showRotors(state.rotors);
  }

  return { input, output, bands, rotors, showMeters, showRotors, resetTo };
}

export type LiveValues = ReturnType<typeof createLiveValues>;
