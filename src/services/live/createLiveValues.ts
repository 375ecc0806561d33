import clamp from 'lodash-es/clamp';
import debounce from 'lodash-es/debounce';
import { makeMutable } from 'react-native-reanimated';
import { REPORTS_PER_SECOND, type Meters } from '../engine/protocol';
import { BANDS, type Band, type PerBand } from '../patch/parameters';
import type { LiveState } from './liveSlice';
import { createRotorMotion } from './rotorMotion';

const METER_RANGE_DB = 60;
const METER_FALL_DB_PER_S = 40;
const FALL_PER_REPORT = METER_FALL_DB_PER_S / METER_RANGE_DB / REPORTS_PER_SECOND;
const CLIP_LIGHT_MS = 1000;

const INDEX_OF_BAND = { 1: 0, 2: 1, 3: 2, 4: 3 } as const;

const ofBand = <Item>(items: PerBand<Item>, band: Band) => items[INDEX_OF_BAND[band]];

function byBand<Item>(create: (band: Band) => Item): Record<Band, Item> {
  return { 1: create(1), 2: create(2), 3: create(3), 4: create(4) };
}

function createMeter() {
  /** From 0 to 1, which is full scale. */
  const level = makeMutable(0);
  const isClipping = makeMutable(false);
  const putLightOut = debounce(() => isClipping.set(false), CLIP_LIGHT_MS);
  // Reading a shared value here would wait for the UI thread.
  let shown = 0;

  function show(peakDb: number, fall: number): void {
    shown = clamp(Math.max(1 + peakDb / METER_RANGE_DB, shown - fall), 0, 1);
    level.set(shown);
    if (peakDb <= 0) return;
    isClipping.set(true);
    putLightOut();
  }
  return { level, isClipping, show };
}

/** The meters and rotors as shared values, which move the picture without a render. */
export function createLiveValues(initial: LiveState) {
  const input = createMeter();
  const output = createMeter();
  const bands = byBand(createMeter);
  const rotors = byBand((band) => createRotorMotion(ofBand(initial.rotors, band).phaseRad));

  /** Meters fall back gently from report to report, and at once when no more will come. */
  function showMeters(meters: Meters, isRunning: boolean): void {
    const fall = isRunning ? FALL_PER_REPORT : 1;
    input.show(meters.inputDb, fall);
    output.show(meters.outputDb, fall);
    for (const band of BANDS) bands[band].show(ofBand(meters.bandsDb, band), fall);
  }

  function showRotors(readings: LiveState['rotors']): void {
    for (const band of BANDS) {
      rotors[band].speedHz.set(ofBand(readings, band).currentHz);
      rotors[band].engineRad.set(ofBand(readings, band).phaseRad);
    }
  }

  return { input, output, bands, rotors, showMeters, showRotors };
}

export type LiveValues = ReturnType<typeof createLiveValues>;
