import { noticeShown } from '../notices/noticesSlice';
import { isSamePatch } from '../patch/isSamePatch';
import { presetLabelled, type Sound } from '../patch/patchSlice';
import type { AppThunk } from '../store/createStore';
import { addPresets, storePresets } from './addPresets';
import { relist } from './listPresets';
import { labelOf, type Preset } from './preset';
import { readRecord } from './presetRecords';
import { baselineSet } from './presetsSlice';
import { inTurn, storageTask, type PresetTask } from './presetTasks';
import { programAmong } from './programNumbers';
import { selectCurrentPreset } from './selectCurrentPreset';

const markSaved =
  (sound: Sound, preset: Preset): AppThunk =>
  (dispatch, getState) => {
    dispatch(baselineSet(preset));
    // The host, undo or A/B may have brought another sound while the disk was busy.
    if (getState().patch.preset?.id === sound.preset?.id) dispatch(presetLabelled(labelOf(preset)));
  };

const saveNew =
  (sound: Sound, name: string, { isConflict = false } = {}): PresetTask =>
  async (dispatch) => {
    const others = await dispatch(relist());
    for (const preset of await dispatch(addPresets([{ name, values: sound.values }], others))) {
      dispatch(markSaved(sound, preset));
      const values = { name: preset.name };
      if (isConflict) dispatch(noticeShown({ tone: 'info', messageKey: 'presets.savedBeside', values }));
    }
    return true;
  };

/** Rejects on a failure, for the name's form to show. */
export const saveAs = (name: string): PresetTask =>
  inTurn((dispatch, getState) => dispatch(saveNew(getState().patch, name)));

/** Writes over the sound's preset only if that is still as this window knew it. Otherwise both are kept. */
export const saveCurrent = (): PresetTask =>
  storageTask('presets.saveFailed', async (dispatch, getState, { presetStorage }) => {
    const sound = getState().patch;
    const { id, name } = selectCurrentPreset(getState());
    const listed = await dispatch(relist());
    const stored = await readRecord(presetStorage, id);
    if (typeof stored === 'string') return dispatch(saveNew(sound, name));

    const known = getState().presets.baselines[id];
    const losesNothing = [known, sound.values].some((values) => values && isSamePatch(values, stored.values));
    if (!losesNothing) return dispatch(saveNew(sound, stored.name, { isConflict: true }));

    const updatedAt = new Date().toISOString();
    const preset = { ...stored, values: sound.values, program: programAmong(listed, id), updatedAt };
    await dispatch(storePresets([preset]));
    dispatch(markSaved(sound, preset));
    return true;
  });
