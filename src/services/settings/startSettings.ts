import pick from 'lodash-es/pick';
import { midiSettingsChanged } from '../midi/midiSlice';
import { noticeShown } from '../notices/noticesSlice';
import { fromPatch } from '../patch/nestedPatch';
import { soundRecalled, type PresetLabel } from '../patch/patchSlice';
import { sourceChoiceRestored } from '../playback/playbackSlice';
import { DEFAULT_SOURCE_CHOICE, type SourceChoice } from '../playback/sourceChoice';
import { DEFAULT_PRESET, findFactoryPreset } from '../presets/factoryPresets';
import { labelOf } from '../presets/preset';
import type { ServiceContext } from '../store/ServiceContext';
import { salvageSettings, type AppSettings } from './appSettings';
import { keepSettingsSaved } from './keepSettingsSaved';
import { readSettingsRecord } from './settingsRecord';
import { preferencesChanged, settingsRestored } from './settingsSlice';

const UNREAD = { fields: {}, problem: 'damaged' } as const;

function lastPresetOf({
  lastPresetId: id = DEFAULT_PRESET.id,
  lastPresetName,
}: AppSettings): PresetLabel | null {
  return id === null
    ? null
    : labelOf(findFactoryPreset(id) ?? { id, name: lastPresetName ?? DEFAULT_PRESET.name });
}

function sourceChoiceOf(settings: AppSettings): SourceChoice {
  return {
    ...DEFAULT_SOURCE_CHOICE,
    ...pick(settings, 'sourceType', 'pickedUri', 'fileName', 'monitor'),
    fileUri: settings.fileUri ?? DEFAULT_SOURCE_CHOICE.fileUri,
    devices: { ...DEFAULT_SOURCE_CHOICE.devices, ...settings.devices },
  };
}

async function restoreSettings(context: ServiceContext): Promise<void> {
  const { services, dispatch, onStop } = context;
  const lifetime = new AbortController();
  onStop(() => lifetime.abort());
  const { fields, problem } = await readSettingsRecord(services.settingsStorage).catch(() => UNREAD);
  if (lifetime.signal.aborted) return;

  const { settings, isWhole } = salvageSettings(fields);
  dispatch(preferencesChanged(pick(settings, 'language', 'knobSensitivity')));

  // In a plugin the host owns the rest, and the record is the desktop app's.
  if (services.standalone) {
    const { values, badPaths } = fromPatch(settings.currentPatch);
    dispatch(soundRecalled({ values, preset: lastPresetOf(settings) }));
    dispatch(sourceChoiceRestored(sourceChoiceOf(settings)));
    if (settings.midi) dispatch(midiSettingsChanged(settings.midi));

    const saveAll = keepSettingsSaved(context);
    if (problem) dispatch(noticeShown({ tone: 'error', messageKey: `settings.unreadable.${problem}` }));
    if (!isWhole || badPaths.length > 0) {
      dispatch(noticeShown({ tone: 'error', messageKey: 'settings.unreadable.partly' }));
      saveAll();
    }
  }
  dispatch(settingsRestored());
}

/** Brings back what was in use when the app last closed, and keeps it stored from then on. */
export function startSettings(context: ServiceContext): void {
  void restoreSettings(context);
}
