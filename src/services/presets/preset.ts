import * as z from 'zod/mini';
import { fromPatch, toPatch } from '../patch/nestedPatch';
import type { ParameterValues } from '../patch/parameters';
import type { PresetLabel, Sound } from '../patch/patchSlice';
import { parseVersioned, type Unreadable } from '../storage/parseVersioned';

export const PRESET_SCHEMA_VERSION = 1;

/** All that the list needs to know of a preset. Times are ISO strings in UTC, so they sort as text. */
export interface PresetSummary extends PresetLabel {
  /** The MIDI program that loads it, counted from 1. Null when all were taken. */
  program: number | null;
  createdAt: string;
  updatedAt: string;
}

export interface Preset extends PresetSummary {
  values: ParameterValues;
}

/** A preset that has no ID yet. Its name and number are wishes, which give way if they are taken. */
export type PresetDraft = Pick<Preset, 'name' | 'values'> & Partial<Pick<Preset, 'program' | 'createdAt'>>;

const timeSchema = z.catch(
  z.pipe(
    z.iso.datetime({ offset: true }),
    z.transform((time) => new Date(time).toISOString()),
  ),
  new Date(0).toISOString(),
);

/** A name and a patch make a preset. A bad time or number is no reason to give up its sound. */
export const presetRecordSchema = z.object({
  name: z.string(),
  patch: z.record(z.string(), z.unknown()),
  program: z.catch(z.nullable(z.int()), null),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});

export const labelOf = ({ id, name }: PresetLabel): PresetLabel => ({ id, name });

export const soundOf = (preset: Preset): Sound => ({ values: preset.values, preset: labelOf(preset) });

export function summaryOf({ id, name, program, createdAt, updatedAt }: PresetSummary): PresetSummary {
  return { id, name, program, createdAt, updatedAt };
}

export function stringifyPreset(preset: Preset): string {
  return JSON.stringify({
    schemaVersion: PRESET_SCHEMA_VERSION,
    ...summaryOf(preset),
    isFactory: false,
    patch: toPatch(preset.values),
  });
}

export function parsePreset(id: string, text: string): Preset | Unreadable {
  const fields = parseVersioned(text, PRESET_SCHEMA_VERSION);
  if (typeof fields === 'string') return fields;
  const { data } = presetRecordSchema.safeParse(fields);
  if (!data) return 'damaged';
  const { values, badPaths } = fromPatch(data.patch);
  return badPaths.length > 0 ? 'damaged' : { ...summaryOf({ ...data, id }), values };
}
