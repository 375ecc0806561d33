import { i18n } from '../language/i18n';
import { noticeDismissed, noticeShown } from '../notices/noticesSlice';
import type { PickedTextFile } from '../platform/UserFiles';
import type { AppThunk } from '../store/createStore';
import { addPresets } from './addPresets';
import { relist } from './listPresets';
import { MAX_FILE_BYTES, MAX_PRESETS, parsePresetFile, type Refusal } from './presetFile';
import { orReport, storageTask, type PresetTask } from './presetTasks';

const refuse =
  (file: string, refusal: Refusal): AppThunk<false> =>
  (dispatch) => {
    const cause = i18n.t(`presets.cause.${refusal.cause}`, { replace: refusal });
    dispatch(noticeShown({ tone: 'error', messageKey: 'presets.refused', values: { file, cause } }));
    return false;
  };

const importFile = ({ name, text }: PickedTextFile): PresetTask =>
  storageTask('presets.importFailed', async (dispatch) => {
    dispatch(noticeDismissed('presets.refused'));
    dispatch(noticeDismissed('presets.imported'));
    if (text === null) return dispatch(refuse(name, { cause: 'tooLarge' }));
    const drafts = parsePresetFile(text);
    if ('cause' in drafts) return dispatch(refuse(name, drafts));
    const others = await dispatch(relist());
    if (others.length + drafts.length > MAX_PRESETS) return dispatch(refuse(name, { cause: 'tooMany' }));

    const added = await dispatch(addPresets(drafts, others));
    const values = { count: added.length, name: added[0]?.name ?? '' };
    dispatch(noticeShown({ tone: 'info', messageKey: 'presets.imported', values }));
    return true;
  });

/** Adds the presets of a file that the user picks. Presets still load while the dialog is open. */
export const importPresets = (): PresetTask =>
  orReport('presets.openFailed', async (dispatch, _getState, { userFiles }) => {
    const file = await userFiles.openText(MAX_FILE_BYTES);
    return file !== null && dispatch(importFile(file));
  });
