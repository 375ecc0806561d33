import chunk from 'lodash-es/chunk';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import type { Unreadable } from '../storage/parseVersioned';
import { parsePreset, stringifyPreset, type Preset } from './preset';

const PREFIX = 'presets/';
export const INDEX_KEY = `${PREFIX}index`;
const RECORDS_PER_BATCH = 100;

export type Reading = Preset | Unreadable | 'missing';

function readingOf(id: string, texts: Record<string, string | null>): Reading {
  const text = texts[PREFIX + id] ?? null;
  return text === null ? 'missing' : parsePreset(id, text);
}

export async function readIds(storage: KeyValueStorage): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(PREFIX) && key !== INDEX_KEY)
    .map((key) => key.slice(PREFIX.length));
}

/** Reads a batch at a time, so that a large library never holds up a frame or fills the memory. */
export async function forEachRecord(
  storage: KeyValueStorage,
  ids: readonly string[],
  visit: (reading: Reading, id: string) => void,
): Promise<void> {
  for (const batch of chunk(ids, RECORDS_PER_BATCH)) {
    const texts = await storage.getMany(batch.map((id) => PREFIX + id));
    for (const id of batch) visit(readingOf(id, texts), id);
  }
}

export async function readRecord(storage: KeyValueStorage, id: string): Promise<Reading> {
  return readingOf(id, await storage.getMany([PREFIX + id]));
}

export async function writeRecords(storage: KeyValueStorage, presets: readonly Preset[]): Promise<void> {
  for (const batch of chunk(presets, RECORDS_PER_BATCH)) {
    await storage.setMany(
      Object.fromEntries(batch.map((preset) => [PREFIX + preset.id, stringifyPreset(preset)])),
    );
  }
}

export function removeRecords(storage: KeyValueStorage, presets: readonly { id: string }[]): Promise<void> {
  return storage.removeMany(presets.map(({ id }) => PREFIX + id));
}
