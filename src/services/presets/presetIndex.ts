// The records are the truth, and the index only saves reading them all before the list can show.
// So it needs no lock: one that is stale, damaged or overwritten by another window loses nothing.
import isEqual from 'lodash-es/isEqual';
import noop from 'lodash-es/noop';
import * as z from 'zod/mini';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import { parseVersioned, type Unreadable } from '../storage/parseVersioned';
import { PRESET_SCHEMA_VERSION, summaryOf, type PresetSummary } from './preset';
import { forEachRecord, INDEX_KEY, readIds } from './presetRecords';
import { withDistinctPrograms } from './programNumbers';

export interface Listing {
  /** The most recently updated first. */
  presets: PresetSummary[];
  unreadableCounts: Record<Unreadable, number>;
}

/** What the caller knows better than the index does. */
export interface Corrections {
  written?: readonly PresetSummary[];
  staleIds?: readonly string[];
}

const entriesSchema = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    program: z.nullable(z.number()),
    createdAt: z.string(),
    updatedAt: z.iso.datetime(),
  }),
);

async function readIndex(storage: KeyValueStorage) {
  const texts = await storage.getMany([INDEX_KEY]);
  const fields = parseVersioned(texts[INDEX_KEY] ?? '{}', PRESET_SCHEMA_VERSION);
  const entries = typeof fields === 'string' ? [] : (entriesSchema.safeParse(fields.presets).data ?? []);
  return { entries: new Map(entries.map((entry) => [entry.id, entry])), isNewer: fields === 'newer' };
}

function latestFirst(first: PresetSummary, second: PresetSummary): number {
  if (first.updatedAt !== second.updatedAt) return first.updatedAt < second.updatedAt ? 1 : -1;
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? 1 : -1;
  return Number(first.name > second.name) - Number(first.name < second.name);
}

/** Lists every stored preset, reading only the records that the index lacks, and mends the index. */
export async function readListing(
  storage: KeyValueStorage,
  { written = [], staleIds = [] }: Corrections = {},
): Promise<Listing> {
  const [{ entries, isNewer }, ids] = await Promise.all([readIndex(storage), readIds(storage)]);
  const indexed = new Set(entries.values());
  for (const id of staleIds) entries.delete(id);
  for (const preset of written) entries.set(preset.id, summaryOf(preset));

  const unreadableCounts = { damaged: 0, newer: 0 };
  const unknownIds = ids.filter((id) => !entries.has(id));
  await forEachRecord(storage, unknownIds, (reading, id) => {
    if (typeof reading !== 'string') entries.set(id, summaryOf(reading));
    else if (reading !== 'missing') unreadableCounts[reading] += 1;
  });

  const presets = ids.flatMap((id) => entries.get(id) ?? []);
  const isIndexRight = presets.length === indexed.size && presets.every((preset) => indexed.has(preset));
  if (!isIndexRight && !isNewer) {
    // On a full disk the list must still open, or nothing could be exported or deleted.
    await storage
      .setMany({ [INDEX_KEY]: JSON.stringify({ schemaVersion: PRESET_SCHEMA_VERSION, presets }) })
      .catch(noop);
  }
  return { presets: withDistinctPrograms(presets).sort(latestFirst), unreadableCounts };
}

/** Reads every indexed record, to find those that changed without the index hearing of it. */
export async function findStaleIds(storage: KeyValueStorage): Promise<string[]> {
  const { entries } = await readIndex(storage);
  const staleIds: string[] = [];
  await forEachRecord(storage, [...entries.keys()], (reading, id) => {
    if (typeof reading === 'string' || !isEqual(summaryOf(reading), entries.get(id))) staleIds.push(id);
  });
  return staleIds;
}
