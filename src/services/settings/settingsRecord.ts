import type { SettingsStorage } from '../storage/KeyValueStorage';
import { parseVersioned, type Unreadable } from '../storage/parseVersioned';
import { SETTINGS_SCHEMA_VERSION, type AppSettings } from './appSettings';

export interface SettingsRecord {
  key: string;
  fields: Record<string, unknown>;
  /** Set while an unreadable record has no successor yet. */
  problem: Unreadable | null;
}

/** A record that cannot be read stays as it is, and the next of `settings-2`, `settings-3`… takes over. */
export async function readSettingsRecord(storage: SettingsStorage): Promise<SettingsRecord> {
  let problem: Unreadable | null = null;
  for (let number = 1; ; number += 1) {
    const key = number === 1 ? 'settings' : `settings-${number}`;
    const text = (await storage.getMany([key]))[key] ?? null;
    if (text === null) return { key, fields: {}, problem };
    const fields = parseVersioned(text, SETTINGS_SCHEMA_VERSION);
    if (typeof fields !== 'string') return { key, fields, problem: null };
    problem = fields;
  }
}

/** Writes `changes` over what is stored, which may be another window's. `all` fills what neither has. */
export async function updateSettingsRecord(
  storage: SettingsStorage,
  changes: AppSettings,
  all: AppSettings,
): Promise<void> {
  const { key, fields } = await readSettingsRecord(storage);
  const record = { ...all, ...fields, ...changes, schemaVersion: SETTINGS_SCHEMA_VERSION };
  await storage.setMany({ [key]: JSON.stringify(record) });
}
