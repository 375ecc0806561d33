import get from 'lodash-es/get';
import factoryPresets from '../../../assets/presets/factory.json';
import { PARAMETER_LIST } from '../../../src/services/patch/parameters';
import { encodeValue } from '../../../src/services/patch/storedValues';
import { valueAt } from '../../../src/services/patch/taper';

const PATCH_PARAMETERS = PARAMETER_LIST.filter(({ patchPath }) => patchPath !== null);

/** The setting for a position along a control's travel, from 0 to 1. */
export const settingAt = (parameter, position) =>
  `${parameter.id}=${encodeValue(parameter.id, valueAt(parameter, position))}`;

export const at = (seconds, settings) => settings.replace(/\S+/g, `${seconds}@$&`);

/** A third of the controls stand at one end or the other, where faults hide. */
export const randomPatch = (random) =>
  PATCH_PARAMETERS.map((parameter) => settingAt(parameter, 1.5 * random() - 0.25)).join(' ');

export const FACTORY_PRESETS = factoryPresets.map((preset) => ({
  ...preset,
  settings: PATCH_PARAMETERS.map(
    ({ id, patchPath, defaultValue }) =>
      `${id}=${get(preset.patch, patchPath, encodeValue(id, defaultValue))}`,
  ).join(' '),
}));
