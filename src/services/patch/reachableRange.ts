import { crossoverRangeHz, type CrossoverId, type Crossovers } from './crossovers';
import { roundAsShown, smallestStep } from './formatValue';
import { GLOBAL_ROWS } from './parameterTable';

/** How far a crossover can go, drawn in to the nearest values that its label can show. */
export function reachableRange(crossovers: Crossovers, id: CrossoverId): { min: number; max: number } {
  const row = GLOBAL_ROWS[id];
  const [lowestHz, highestHz] = crossoverRangeHz(crossovers, id);
  function roundInwards(limitHz: number, direction: 1 | -1): number {
    const nearest = roundAsShown(row, limitHz);
    return (nearest - limitHz) * direction < 0 ? nearest + direction * smallestStep(row, limitHz) : nearest;
  }
  const min = roundInwards(lowestHz, 1);
  const max = roundInwards(highestHz, -1);
  // Squeezed between both neighbours, a point may have no round value left.
  return min <= max ? { min, max } : { min: lowestHz, max: Math.max(lowestHz, highestHz) };
}
