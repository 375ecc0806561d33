import { DEFAULT_MIDI_SETTINGS } from '../midi/midiSettings';
import { midiSettingsChanged } from '../midi/midiSlice';
import { noticeShown } from '../notices/noticesSlice';
import { parameterEdited, soloToggled, soundLoaded } from '../patch/patchSlice';
import { sourceChoiceRestored } from '../playback/playbackSlice';
import { DEFAULT_SOURCE_CHOICE } from '../playback/sourceChoice';
import { DEFAULT_PRESET } from '../presets/factoryPresets';
import { soundOf } from '../presets/preset';
import type { AppThunk } from '../store/createStore';
import { DEFAULT_PREFERENCES, preferencesChanged } from './settingsSlice';

/** Everything as on a fresh install, but for the user's presets. */
export const resetToDefaults =
  (): AppThunk =>
  (dispatch, getState, { standalone }) => {
    // This stops playback, and goes first because the default patch may be far louder.
    dispatch(sourceChoiceRestored(DEFAULT_SOURCE_CHOICE));
    dispatch(soundLoaded(soundOf(DEFAULT_PRESET)));
    dispatch(parameterEdited({ id: 'bypass', value: 0 }));
    for (const band of getState().patch.soloBands) dispatch(soloToggled(band));
    dispatch(midiSettingsChanged({ ...DEFAULT_MIDI_SETTINGS, enabled: !standalone?.midiNeedsPermission }));
    dispatch(preferencesChanged(DEFAULT_PREFERENCES));
    dispatch(noticeShown({ tone: 'info', messageKey: 'settings.resetDone' }));
  };
