import { presetLabelled, type PresetLabel } from '../patch/patchSlice';
import { addPresets, namerBeside, storePresets } from './addPresets';
import { findFactoryPreset } from './factoryPresets';
import { relist } from './listPresets';
import { fetchPreset } from './loadPreset';
import { removeRecords } from './presetRecords';
import { baselineSet } from './presetsSlice';
import { inTurn, storageTask, type PresetTask } from './presetTasks';
import { programAmong } from './programNumbers';

/** Rejects on a failure, for the name's form to show. */
export const renamePreset = (label: PresetLabel, wantedName: string): PresetTask =>
  inTurn(async (dispatch) => {
    if (findFactoryPreset(label.id)) return false;
    const listed = await dispatch(relist());
    const stored = await dispatch(fetchPreset(label));
    if (!stored) return false;
    const name = namerBeside(listed.filter(({ id }) => id !== label.id))(wantedName);
    if (name === stored.name) return true;
    const updatedAt = new Date().toISOString();
    await dispatch(storePresets([{ ...stored, name, program: programAmong(listed, label.id), updatedAt }]));
    return true;
  });

export const duplicatePreset = (label: PresetLabel): PresetTask =>
  storageTask('presets.saveFailed', async (dispatch) => {
    const original = await dispatch(fetchPreset(label));
    if (!original) return false;
    const draft = { name: original.name, values: original.values };
    await dispatch(addPresets([draft], await dispatch(relist())));
    return true;
  });

export const deletePreset = (label: PresetLabel): PresetTask =>
  storageTask('presets.deleteFailed', async (dispatch, getState, { presetStorage }) => {
    if (findFactoryPreset(label.id) || !(await dispatch(fetchPreset(label)))) return false;
    await removeRecords(presetStorage, [label]);
    dispatch(baselineSet({ id: label.id, values: null }));
    if (getState().patch.preset?.id === label.id) dispatch(presetLabelled(null));
    await dispatch(relist());
    return true;
  });
