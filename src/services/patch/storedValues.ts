import { PARAMETER_LIST, PARAMETERS, type ParameterId, type ParameterValues } from './parameters';
import { clampValue } from './taper';

/** A value as JSON holds it: a choice by name, a toggle as a boolean, and silence as "-inf". */
export type StoredValue = number | string | boolean;
export type StoredValues = Partial<Record<ParameterId, StoredValue>>;

// JSON writes -Infinity as null, which would bring a muted band back at full level.
const SILENCE = '-inf';

export function encodeValue(id: ParameterId, value: number): StoredValue {
  const parameter = PARAMETERS[id];
  const legal = clampValue(parameter, value);
  switch (parameter.kind) {
    case 'range':
      return legal === -Infinity ? SILENCE : legal;
    case 'choice':
      return parameter.choices[legal] ?? legal;
    case 'toggle':
      return legal === 1;
  }
}

/** The clamped value, or undefined when this parameter cannot hold anything like it. */
export function decodeValue(id: ParameterId, stored: unknown): number | undefined {
  const parameter = PARAMETERS[id];
  if (typeof stored === 'number') return Number.isNaN(stored) ? undefined : clampValue(parameter, stored);
  switch (parameter.kind) {
    case 'range':
      return stored === SILENCE ? clampValue(parameter, -Infinity) : undefined;
    case 'choice': {
      const index = parameter.choices.findIndex((name) => name === stored);
      return index < 0 ? undefined : index;
    }
    case 'toggle':
      return typeof stored === 'boolean' ? Number(stored) : undefined;
  }
}

export function encodeValues(values: Partial<ParameterValues>): StoredValues {
  const stored: StoredValues = {};
  for (const { id } of PARAMETER_LIST) {
    const value = values[id];
    if (value !== undefined) stored[id] = encodeValue(id, value);
  }
  return stored;
}

/** Leaves out unknown IDs and unreadable values. */
export function decodeValues(stored: Readonly<Record<string, unknown>>): Partial<ParameterValues> {
  const values: Partial<ParameterValues> = {};
  for (const { id } of PARAMETER_LIST) {
    const value = decodeValue(id, stored[id]);
    if (value !== undefined) values[id] = value;
  }
  return values;
}
