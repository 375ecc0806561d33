import isEmpty from 'lodash-es/isEmpty';
import isEqual from 'lodash-es/isEqual';
import pickBy from 'lodash-es/pickBy';
import { PARAMETER_LIST, type ParameterId, type ParameterValues } from '../patch/parameters';
import type { Sound } from '../patch/patchSlice';

/** Only what one gesture changed, so that taking it back leaves automation and MIDI alone. */
export interface Step {
  values: Partial<ParameterValues>;
  preset?: Sound['preset'];
}

/** The step that leads from one sound to another, or null where they are the same. */
export function stepBetween(from: Sound, to: Sound): Step | null {
  const values: Step['values'] = {};
  for (const { id, patchPath } of PARAMETER_LIST) {
    if (patchPath !== null && from.values[id] !== to.values[id]) values[id] = to.values[id];
  }
  if (!isEqual(from.preset, to.preset)) return { values, preset: to.preset };
  return isEmpty(values) ? null : { values };
}

export function applyStep(sound: Sound, step: Step): Sound {
  return { preset: sound.preset, ...step, values: { ...sound.values, ...step.values } };
}

export function withoutParameters(steps: Step[], ids: readonly ParameterId[]): Step[] {
  const unwanted = new Set<string>(ids);
  return steps
    .map((step) => ({ ...step, values: pickBy(step.values, (_value, id) => !unwanted.has(id)) }))
    .filter((step) => 'preset' in step || !isEmpty(step.values));
}
