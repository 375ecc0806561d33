import throttle from 'lodash-es/throttle';
import { noticeDismissed, noticeShown } from '../notices/noticesSlice';
import { toPatch } from '../patch/nestedPatch';
import type { ParameterId } from '../patch/parameters';
import { gestureBegan, gestureEnded } from '../patch/patchSlice';
import type { RootState } from '../store/createStore';
import type { ServiceContext } from '../store/ServiceContext';
import type { AppSettings } from './appSettings';
import { updateSettingsRecord } from './settingsRecord';

const DRAG_SAVE_INTERVAL_MS = 500;

/** Fields that belong together. A window writes only the parts that changed in it. */
interface Part {
  watch: (state: RootState) => unknown;
  gather: (state: RootState) => AppSettings;
}

const PARTS: Part[] = [
  {
    watch: ({ patch }) => patch,
    gather: ({ patch: { values, preset } }) => ({
      currentPatch: toPatch(values),
      lastPresetId: preset?.id ?? null,
      lastPresetName: preset?.name ?? null,
    }),
  },
  { watch: ({ playback }) => playback.choice, gather: ({ playback }) => playback.choice },
  { watch: ({ midi }) => midi.settings, gather: ({ midi }) => ({ midi: midi.settings }) },
  { watch: ({ settings }) => settings.language, gather: ({ settings: { language } }) => ({ language }) },
  {
    watch: ({ settings }) => settings.knobSensitivity,
    gather: ({ settings: { knobSensitivity } }) => ({ knobSensitivity }),
  },
];

/**
 * Saves each change at once, with one write under way at most: what changes meanwhile goes into the next.
 * Only a drag is saved at intervals, and again as it ends or the app is hidden.
 * Returns the function that saves every part.
 */
export function keepSettingsSaved(context: ServiceContext): () => void {
  const { services, dispatch, getState, onAction, onChange, onStop } = context;
  const unsaved = new Set<Part>();
  const dragged = new Set<ParameterId>();
  let isWriting = false;
  let hasFailed = false;

  const gather = (parts: Part[]) =>
    parts.reduce<AppSettings>((fields, part) => ({ ...fields, ...part.gather(getState()) }), {});

  async function write(parts: Part[]): Promise<void> {
    isWriting = true;
    try {
      await updateSettingsRecord(services.settingsStorage, gather(parts), gather(PARTS));
      if (hasFailed) dispatch(noticeDismissed('settings.saveFailed'));
      hasFailed = false;
    } catch {
      for (const part of parts) unsaved.add(part);
      if (!hasFailed) dispatch(noticeShown({ tone: 'error', messageKey: 'settings.saveFailed' }));
      hasFailed = true;
    }
    isWriting = false;
    if (!hasFailed) save();
  }

  function save(): void {
    if (isWriting || unsaved.size === 0) return;
    const parts = [...unsaved];
    unsaved.clear();
    void write(parts);
  }

  const saveAtIntervals = throttle(save, DRAG_SAVE_INTERVAL_MS);
  for (const part of PARTS) {
    onChange(part.watch, () => {
      unsaved.add(part);
      if (dragged.size > 0) saveAtIntervals();
      else save();
    });
  }
  onAction(gestureBegan, (id) => dragged.add(id));
  onAction(gestureEnded, (id) => {
    dragged.delete(id);
    save();
  });
  onChange((state) => state.connection.isVisible, save);
  onStop(() => {
    saveAtIntervals.cancel();
    save();
  });

  return () => {
    for (const part of PARTS) unsaved.add(part);
    save();
  };
}
