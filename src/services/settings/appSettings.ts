import cloneDeep from 'lodash-es/cloneDeep';
import cloneDeepWith from 'lodash-es/cloneDeepWith';
import compact from 'lodash-es/compact';
import unset from 'lodash-es/unset';
import * as z from 'zod/mini';
import { INPUT_CHANNELS } from '../engine/protocol';
import { LANGUAGES } from '../language/languages';
import { midiSettingsSchema } from '../midi/midiSettingsSchema';
import { KNOB_SENSITIVITIES } from './settingsSlice';

export const SETTINGS_SCHEMA_VERSION = 1;

const textOrNull = z.nullable(z.string());

const devicesSchema = z.object({
  inputId: textOrNull,
  outputId: textOrNull,
  inputChannels: z.enum(INPUT_CHANNELS),
  bufferFrames: z.nullable(z.int().check(z.positive())),
});

const settingsSchema = z.partial(
  z.object({
    language: z.enum([...LANGUAGES, 'device']),
    knobSensitivity: z.enum(KNOB_SENSITIVITIES),
    currentPatch: z.record(z.string(), z.unknown()),
    lastPresetId: textOrNull,
    lastPresetName: textOrNull,
    sourceType: z.enum(['input', 'file']),
    fileUri: textOrNull,
    pickedUri: textOrNull,
    fileName: textOrNull,
    monitor: z.boolean(),
    devices: z.partial(devicesSchema),
    midi: z.partial(midiSettingsSchema),
  }),
);

/** What is kept across restarts. A field that is absent has its default. */
export type AppSettings = z.infer<typeof settingsSchema>;

/** An item of a list, such as a MIDI mapping, is of no use in part, so it goes whole. */
function dropField(fields: object, path: readonly PropertyKey[]): void {
  const listDepth = path.findIndex((step) => typeof step === 'number');
  unset(fields, listDepth < 0 ? path : path.slice(0, listDepth + 1));
}

/** Leaves out each field that is wrong, and keeps all the others. */
export function salvageSettings(fields: object): { settings: AppSettings; isWhole: boolean } {
  const { data, error } = settingsSchema.safeParse(fields);
  if (data) return { settings: data, isWhole: true };
  const kept = cloneDeep(fields);
  for (const { path } of error.issues) dropField(kept, path);
  const closeGaps = (value: unknown) => (Array.isArray(value) ? compact<unknown>(value) : undefined);
  return { settings: settingsSchema.parse(cloneDeepWith(kept, closeGaps)), isWhole: false };
}
