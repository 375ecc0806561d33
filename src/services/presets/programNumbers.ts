import partition from 'lodash-es/partition';
import range from 'lodash-es/range';
import sortBy from 'lodash-es/sortBy';
import type { PresetSummary } from './preset';

/** The numbers below this are kept for factory presets, so that a new one moves nobody's set list. */
export const FIRST_USER_PROGRAM = 41;
const LAST_PROGRAM = 128;

/** Each preset keeps its number if that is free, and otherwise takes the lowest that is. */
export function numberPresets<Item extends Pick<PresetSummary, 'program'>>(
  presets: readonly Item[],
  others: readonly PresetSummary[],
): Item[] {
  const free = new Set<number | null>(range(FIRST_USER_PROGRAM, LAST_PROGRAM + 1));
  for (const { program } of others) free.delete(program);
  const keepsNumber = presets.map(({ program }) => free.delete(program));
  const spare = [...free];
  return presets.map((preset, index) =>
    keepsNumber[index] ? preset : { ...preset, program: spare.shift() ?? null },
  );
}

/** Two windows that save at once choose the same number. Every window lets the older preset keep it. */
export function withDistinctPrograms(presets: readonly PresetSummary[]): PresetSummary[] {
  const [numbered, unnumbered] = partition(presets, ({ program }) => program !== null);
  return [...numberPresets(sortBy(numbered, 'createdAt', 'id'), []), ...unnumbered];
}

/** The number that the list shows for a preset or, if it has none, one that has come free. */
export function programAmong(listed: readonly PresetSummary[], id: string): number | null {
  const [own, others] = partition(listed, (preset) => preset.id === id);
  return numberPresets(own, others)[0]?.program ?? null;
}
