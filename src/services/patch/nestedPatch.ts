import isPlainObject from 'lodash-es/isPlainObject';
import set from 'lodash-es/set';
import toPath from 'lodash-es/toPath';
import { limitCrossovers } from './crossovers';
import { DEFAULT_VALUES, PARAMETER_LIST, type ParameterValues } from './parameters';
import { decodeValue, encodeValue } from './storedValues';

/** A sound as presets and settings store it, with `amp`, `room`, `bands` and `crossoversHz` nested. */
export type Patch = Record<string, unknown>;

const FIELDS = PARAMETER_LIST.flatMap(({ id, patchPath }) => {
  if (patchPath === null) return [];
  const steps = toPath(patchPath).map((step) => (/^\d+$/.test(step) ? Number(step) : step));
  return { id, patchPath, steps };
});

export function toPatch(values: ParameterValues): Patch {
  const patch: Patch = {};
  const heard = { ...values, ...limitCrossovers(values) };
  for (const { id, steps } of FIELDS) set(patch, steps, encodeValue(id, heard[id]));
  return patch;
}

/** Undefined for a field that was left out. Null, which no parameter holds, under a misshapen parent. */
function fieldAt(patch: unknown, steps: readonly (string | number)[]): unknown {
  let node = patch;
  for (const step of steps) {
    if (node === undefined) break;
    if (!(typeof step === 'number' ? Array.isArray(node) : isPlainObject(node))) return null;
    node = (node as Patch)[step];
  }
  return node;
}

/** Clamps every value. A missing field takes its default, and so does a bad one, whose path is listed. */
export function fromPatch(patch: unknown): { values: ParameterValues; badPaths: string[] } {
  const values = { ...DEFAULT_VALUES };
  const badPaths: string[] = [];
  for (const { id, patchPath, steps } of FIELDS) {
    const stored = fieldAt(patch, steps);
    if (stored === undefined) continue;
    const value = decodeValue(id, stored);
    if (value === undefined) badPaths.push(patchPath);
    else values[id] = value;
  }
  return { values: Object.assign(values, limitCrossovers(values)), badPaths };
}
