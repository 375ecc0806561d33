import chunk from 'lodash-es/chunk';
import sortBy from 'lodash-es/sortBy';
import { noticeShown } from '../notices/noticesSlice';
import type { PresetLabel } from '../patch/patchSlice';
import { sanitiseFileStem } from '../platform/sanitiseFileStem';
import { fetchPreset } from './loadPreset';
import type { Preset } from './preset';
import { PRESETS_PER_FILE, stringifyPresetFile } from './presetFile';
import { forEachRecord, readIds } from './presetRecords';
import { orReport, type PresetTask } from './presetTasks';

// The prefix also keeps a title such as "CON" from naming a device on Windows.
const createFileName = (title: string) => `Gyrefold ${sanitiseFileStem(title)}.json`;

const saveFiles =
  (title: string, presets: readonly Preset[]): PresetTask =>
  async (dispatch, _getState, { userFiles }) => {
    const parts = chunk(presets, PRESETS_PER_FILE);
    for (const [index, part] of parts.entries()) {
      const fileName = createFileName(parts.length > 1 ? `${title} ${index + 1}` : title);
      if (!(await userFiles.saveText(fileName, stringifyPresetFile(part)))) return false;
    }
    const values = { count: presets.length, name: presets[0]?.name ?? '' };
    dispatch(noticeShown({ tone: 'info', messageKey: 'presets.exported', values }));
    return true;
  };

export const exportPreset = (label: PresetLabel): PresetTask =>
  orReport('presets.exportFailed', async (dispatch) => {
    const preset = await dispatch(fetchPreset(label));
    return preset !== null && dispatch(saveFiles(preset.name, [preset]));
  });

/** Goes by the records and not by the list, so that a backup also holds what another window just saved. */
export const exportAllPresets = (): PresetTask =>
  orReport('presets.exportFailed', async (dispatch, _getState, { presetStorage }) => {
    const presets: Preset[] = [];
    await forEachRecord(presetStorage, await readIds(presetStorage), (reading) => {
      if (typeof reading !== 'string') presets.push(reading);
    });
    return dispatch(saveFiles('presets', sortBy(presets, 'program', 'createdAt')));
  });
