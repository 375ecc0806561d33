import { NOTE_VALUES } from './noteValues';

export type Unit = 'dB' | 'Hz' | 's' | '%' | 'BPM';

/** A fader is linear, with silence (-Infinity) as one more stop below its minimum. */
export type Taper = 'linear' | 'log' | 'fader';

export interface RangeRow {
  kind: 'range';
  name: string;
  unit: Unit;
  min: number;
  max: number;
  defaultValue: number;
  taper: Taper;
}

/** The value of a choice is its index. */
export interface ChoiceRow<Choice extends string = string> {
  kind: 'choice';
  name: string;
  choices: readonly Choice[];
  defaultValue: number;
}

/** The value of a toggle is 0 or 1. */
export interface ToggleRow {
  kind: 'toggle';
  name: string;
  defaultValue: number;
}

/** `patchPath` is needed only where the ID is not itself the path; null keeps a row out of patches. */
export type Row = (RangeRow | ChoiceRow | ToggleRow) & { patchPath?: string | null };

function range(
  name: string,
  unit: Unit,
  [min, max]: [number, number],
  defaultValue: number,
  taper: Taper = 'linear',
): RangeRow {
  return { kind: 'range', name, unit, min, max, defaultValue, taper };
}

function choice<const Choice extends string>(
  name: string,
  choices: readonly Choice[],
  defaultChoice: NoInfer<Choice>,
): ChoiceRow<Choice> {
  return { kind: 'choice', name, choices, defaultValue: choices.indexOf(defaultChoice) };
}

function toggle(name: string): ToggleRow {
  return { kind: 'toggle', name, defaultValue: 0 };
}

function crossover(index: number, defaultHz: number): RangeRow & { patchPath: string } {
  return {
    ...range(`Crossover ${index + 1}`, 'Hz', [40, 16000], defaultHz, 'log'),
    patchPath: `crossoversHz[${index}]`,
  };
}

const NOTES = NOTE_VALUES.map((note) => note.name);

// Hosts and stored patches refer to these IDs, ranges and choice orders, so none may change.
export const GLOBAL_ROWS = {
  inputDb: range('Input', 'dB', [-24, 12], 0),
  outputDb: range('Output', 'dB', [-24, 12], 0),
  speedMode: choice('Speed Mode', ['slow', 'fast', 'off'], 'slow'),
  widthPct: range('Width', '%', [0, 200], 100),
  blendPct: range('Blend', '%', [0, 100], 100),
  sync: toggle('Tempo Sync'),
  tempoBpm: range('Tempo', 'BPM', [20, 300], 120),
  crossover1Hz: crossover(0, 200),
  crossover2Hz: crossover(1, 1000),
  crossover3Hz: crossover(2, 4000),
  'amp.type': choice('Amp Type', ['clean', 'hot'], 'clean'),
  'amp.driveDb': range('Drive', 'dB', [0, 36], 6),
  'amp.lowDb': range('Amp Low', 'dB', [-12, 12], 0),
  'amp.midDb': range('Amp Mid', 'dB', [-12, 12], 0),
  'amp.highDb': range('Amp High', 'dB', [-12, 12], 0),
  'room.size': choice('Room Size', ['small', 'medium', 'big'], 'medium'),
  'room.mixPct': range('Room Mix', '%', [0, 100], 20),
  bypass: { ...toggle('Bypass'), patchPath: null },
} satisfies Record<string, Row>;

/** Each of these exists once for each band, as `band1.sizePct` to `band4.sizePct`. */
export const BAND_ROWS = {
  sizePct: range('Size', '%', [0, 100], 50),
  modPct: range('Mod', '%', [0, 100], 50),
  slowHz: range('Slow', 'Hz', [0.05, 5], 0.8, 'log'),
  fastHz: range('Fast', 'Hz', [1, 15], 6.5, 'log'),
  accelS: range('Accel', 's', [0.05, 10], 1, 'log'),
  decelS: range('Decel', 's', [0.05, 10], 2, 'log'),
  velocityPct: range('Velocity', '%', [-100, 100], 0),
  levelDb: range('Level', 'dB', [-48, 6], 0, 'fader'),
  panPct: range('Pan', '%', [-100, 100], 0),
  slowNote: choice('Slow Note', NOTES, '1/2'),
  fastNote: choice('Fast Note', NOTES, '1/8T'),
} satisfies Record<string, Row>;
