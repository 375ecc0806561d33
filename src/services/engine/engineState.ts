import * as z from 'zod/mini';
import { decodeValues, encodeValues, type StoredValues } from '../patch/storedValues';

const SCHEMA_VERSION = 1;

const stateSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  values: z.record(z.string(), z.unknown()),
});

export function stringifyEngineState(values: StoredValues): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, values });
}

export function parseEngineState(json: string): StoredValues {
  return encodeValues(decodeValues(stateSchema.parse(JSON.parse(json)).values));
}
