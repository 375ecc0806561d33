import chunk from 'lodash-es/chunk';
import sortBy from 'lodash-es/sortBy';
import { noticeShown } from '../notices/noticesSlice';
import type { PresetLabel } from '../patch/patchSlice';
import { fetchPreset } from './loadPreset';
import type { Preset } from './preset';
import { PRESETS_PER_FILE, stringifyPresetFile } from './presetFile';
import { forEachRecord, readIds } from './presetRecords';
import { orReport, type PresetTask } from './presetTasks';

const NOT_IN_FILE_NAMES = /[<>:"/\\|?*\p{Cc}\p{Cf}]/gu;
/** File systems allow 255 bytes, and a code point takes up to four. */
const MAX_TITLE_CODE_POINTS = 56;

// The prefix also keeps a title such as ".hidden" or "CON" from meaning something to the system.
function fileNameFor(title: string): string {
  const safeTitle = Array.from(title.replace(NOT_IN_FILE_NAMES, '_')).slice(0, MAX_TITLE_CODE_POINTS);
  return `Gyrefold ${safeTitle.join('')}.json`;
}

const saveFiles =
  (title: string, presets: readonly Preset[]): PresetTask =>
  async (dispatch, _getState, { userFiles }) => {
    const parts = chunk(presets, PRESETS_PER_FILE);
    for (const [index, part] of parts.entries()) {
      const fileName = fileNameFor(parts.length > 1 ? `${title} ${index + 1}` : title);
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
