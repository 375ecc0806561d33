import attempt from 'lodash-es/attempt';
import * as z from 'zod/mini';

/** Why stored text is of no use to this version of the app. */
export type Unreadable = 'damaged' | 'newer';

const versionedSchema = z.looseObject({ schemaVersion: z.optional(z.number()) });

/** The fields of an object that was written by this version of a format, or by an older one. */
export function checkVersioned(json: unknown, knownVersion: number): Record<string, unknown> | Unreadable {
  const { data } = versionedSchema.safeParse(json);
  if (!data) return 'damaged';
  return (data.schemaVersion ?? 0) > knownVersion ? 'newer' : data;
}

export function parseVersioned(text: string, knownVersion: number): Record<string, unknown> | Unreadable {
  const json = attempt((): unknown => JSON.parse(text));
  return json instanceof Error ? 'damaged' : checkVersioned(json, knownVersion);
}
