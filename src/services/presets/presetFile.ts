import attempt from 'lodash-es/attempt';
import { fromPatch } from '../patch/nestedPatch';
import { checkVersioned } from '../storage/parseVersioned';
import {
  PRESET_SCHEMA_VERSION,
  presetRecordSchema,
  stringifyPreset,
  type Preset,
  type PresetDraft,
} from './preset';
import { findNameProblem, tidyName } from './presetNames';

export const MAX_FILE_BYTES = 10 * 2 ** 20;
export const MAX_PRESETS = 10_000;
/** This many of the largest possible presets still make a file that can be imported. */
export const PRESETS_PER_FILE = 2500;

const FORMAT = 'gyrefold-presets';

/** Why nothing is taken from a file. `place` counts its presets from 1. */
export type Refusal =
  | { cause: 'tooLarge' | 'empty' | 'notJson' | 'noPresets' | 'newer' | 'badVersion' | 'tooMany' }
  | { cause: 'badName'; place: number }
  | { cause: 'badField'; place: number; field: string };

/** One preset to a line, which keeps the file small and its differences readable. */
export function stringifyPresetFile(presets: readonly Preset[]): string {
  const lines = presets.map(stringifyPreset).join(',\n');
  return `{"format":"${FORMAT}","schemaVersion":${PRESET_SCHEMA_VERSION},"presets":[\n${lines}\n]}\n`;
}

/** Besides an exported file, this takes a list of presets or a single one, as cut out of such a file. */
function findEntries(json: unknown): unknown[] | Refusal {
  if (Array.isArray(json)) return json as unknown[];
  if (typeof json !== 'object' || json === null) return { cause: 'noPresets' };
  const isBare = 'patch' in json && !('presets' in json);
  if (isBare) return [json];
  const isOurs = 'format' in json ? json.format === FORMAT : 'presets' in json;
  if (!isOurs) return { cause: 'noPresets' };
  const file = checkVersioned(json, PRESET_SCHEMA_VERSION);
  if (typeof file === 'string') return { cause: file === 'newer' ? 'newer' : 'badVersion' };
  return Array.isArray(file.presets) ? (file.presets as unknown[]) : { cause: 'noPresets' };
}

function readEntry(entry: unknown, place: number): PresetDraft | Refusal {
  const fields = checkVersioned(entry, PRESET_SCHEMA_VERSION);
  if (fields === 'newer') return { cause: 'newer' };
  const { data, error } = presetRecordSchema.safeParse(entry);
  if (!data) return { cause: 'badField', place, field: String(error.issues[0]?.path[0] ?? 'patch') };
  if (fields === 'damaged') return { cause: 'badField', place, field: 'schemaVersion' };
  const name = tidyName(data.name);
  if (findNameProblem(name)) return { cause: 'badName', place };
  const {
    values,
    badPaths: [field],
  } = fromPatch(data.patch);
  if (field !== undefined) return { cause: 'badField', place, field };
  return { name, values, program: data.program, createdAt: data.createdAt };
}

export function parsePresetFile(text: string): PresetDraft[] | Refusal {
  // A byte-order mark counts as white space here.
  const trimmed = text.trim();
  if (trimmed === '') return { cause: 'empty' };
  const json = attempt((): unknown => JSON.parse(trimmed));
  if (json instanceof Error) return { cause: 'notJson' };

  const entries = findEntries(json);
  if ('cause' in entries) return entries;
  if (entries.length === 0) return { cause: 'noPresets' };
  if (entries.length > MAX_PRESETS) return { cause: 'tooMany' };

  const drafts: PresetDraft[] = [];
  for (const entry of entries) {
    const draft = readEntry(entry, drafts.length + 1);
    if ('cause' in draft) return draft;
    drafts.push(draft);
  }
  return drafts;
}
