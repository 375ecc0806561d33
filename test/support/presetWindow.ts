import { i18n } from '../../src/services/language/i18n';
import { parameterEdited } from '../../src/services/patch/patchSlice';
import { listPresets } from '../../src/services/presets/listPresets';
import { loadPreset } from '../../src/services/presets/loadPreset';
import { saveAs } from '../../src/services/presets/savePreset';
import { selectIsEdited } from '../../src/services/presets/selectIsEdited';
import { startStore } from './startStore';

export const settle = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

/** One tab or plugin instance. Tests tell sounds apart by their Width. */
export async function openWindow(overrides = {}) {
  const app = await startStore(overrides);
  const { dispatch, getState } = app;
  const setWidth = (value) => dispatch(parameterEdited({ id: 'widthPct', value }));

  async function list() {
    await dispatch(listPresets());
    return getState().presets.listing.presets;
  }

  return {
    ...app,
    setWidth,
    list,
    isEdited: () => selectIsEdited(getState()),
    notices: () => getState().notices.map(({ messageKey, values }) => i18n.t(messageKey, values)),
    async save(name, width = 100) {
      setWidth(width);
      jest.setSystemTime(Date.now() + 1000);
      await dispatch(saveAs(name));
      return getState().patch.preset;
    },
    /** Loads every listed preset, and gives its Width by its name. */
    async widths() {
      const widths = {};
      for (const preset of await list()) {
        if (await dispatch(loadPreset(preset))) widths[preset.name] = getState().patch.values.widthPct;
      }
      return widths;
    },
  };
}
