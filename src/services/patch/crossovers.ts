import clamp from 'lodash-es/clamp';
import type { ParameterId, ParameterValues } from './parameters';
import { GLOBAL_ROWS } from './parameterTable';

export const CROSSOVER_IDS = ['crossover1Hz', 'crossover2Hz', 'crossover3Hz'] as const;
export type CrossoverId = (typeof CROSSOVER_IDS)[number];
export type Crossovers = Pick<ParameterValues, CrossoverId>;

/** Neighbours stay a third of an octave apart. */
const SPACING = 2 ** (1 / 3);
const { min: LOWEST_HZ, max: HIGHEST_HZ } = GLOBAL_ROWS.crossover1Hz;

export function isCrossoverId(id: ParameterId): id is CrossoverId {
  return CROSSOVER_IDS.some((crossoverId) => crossoverId === id);
}

/** The points that the engine really uses: where they collide, a lower one pushes the next up. */
export function limitCrossovers(wanted: Crossovers): Crossovers {
  const crossover1Hz = clamp(wanted.crossover1Hz, LOWEST_HZ, HIGHEST_HZ / SPACING ** 2);
  const crossover2Hz = Math.min(Math.max(wanted.crossover2Hz, crossover1Hz * SPACING), HIGHEST_HZ / SPACING);
  const crossover3Hz = Math.min(Math.max(wanted.crossover3Hz, crossover2Hz * SPACING), HIGHEST_HZ);
  return { crossover1Hz, crossover2Hz, crossover3Hz };
}

/** How far one point can move before it stops at a neighbour. */
export function crossoverRangeHz(crossovers: Crossovers, id: CrossoverId): [min: number, max: number] {
  const { crossover1Hz, crossover2Hz, crossover3Hz } = limitCrossovers(crossovers);
  switch (id) {
    case 'crossover1Hz':
      return [LOWEST_HZ, crossover2Hz / SPACING];
    case 'crossover2Hz':
      return [crossover1Hz * SPACING, crossover3Hz / SPACING];
    case 'crossover3Hz':
      return [crossover2Hz * SPACING, HIGHEST_HZ];
  }
}
