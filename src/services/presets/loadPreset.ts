import sortBy from 'lodash-es/sortBy';
import { noticeShown } from '../notices/noticesSlice';
import { soundLoaded, type PresetLabel } from '../patch/patchSlice';
import type { AppThunk } from '../store/createStore';
import { FACTORY_PRESETS, findFactoryPreset } from './factoryPresets';
import { storageTask, type PresetTask } from './presetTasks';
import { relist } from './listPresets';
import { soundOf, type Preset } from './preset';
import { readRecord } from './presetRecords';
import { baselineSet } from './presetsSlice';
import { selectCurrentPreset } from './selectCurrentPreset';

/** A preset as it is stored now. Null, with a notice, if it has gone or become unreadable. */
export const fetchPreset =
  ({ id, name }: PresetLabel): AppThunk<Promise<Preset | null>> =>
  async (dispatch, _getState, { presetStorage }) => {
    const reading = findFactoryPreset(id) ?? (await readRecord(presetStorage, id));
    if (typeof reading !== 'string') return reading;
    dispatch(noticeShown({ tone: 'error', messageKey: `presets.unavailable.${reading}`, values: { name } }));
    await dispatch(relist({ staleIds: [id] }));
    return null;
  };

const load =
  (label: PresetLabel | undefined): PresetTask =>
  async (dispatch) => {
    const preset = label && (await dispatch(fetchPreset(label)));
    if (!preset) return false;
    dispatch(baselineSet(preset));
    dispatch(soundLoaded(soundOf(preset)));
    return true;
  };

export const loadPreset = (label: PresetLabel): PresetTask => storageTask('presets.readFailed', load(label));

/** A number that no preset has changes nothing. */
export const loadProgram = (program: number): PresetTask =>
  storageTask('presets.readFailed', async (dispatch) => {
    const label =
      FACTORY_PRESETS[program - 1] ?? (await dispatch(relist())).find((preset) => preset.program === program);
    return dispatch(load(label));
  });

/** Loads the next or the previous preset by number, and goes round at the ends. */
export const stepPreset = (step: 1 | -1): PresetTask =>
  storageTask('presets.readFailed', async (dispatch, getState) => {
    // On stage, a failing disk must not take the factory presets away too.
    const userPresets = await dispatch(relist()).catch(() => []);
    const order = [...FACTORY_PRESETS, ...sortBy(userPresets, 'program', 'createdAt', 'id')];
    const { id } = selectCurrentPreset(getState());
    const place = Math.max(
      0,
      order.findIndex((preset) => preset.id === id),
    );
    return dispatch(load(order[(place + step + order.length) % order.length]));
  });
