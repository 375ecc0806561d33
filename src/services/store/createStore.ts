import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Action,
  type ThunkAction,
} from '@reduxjs/toolkit';
import { audioExportSlice } from '../audioExport/audioExportSlice';
import { connectionSlice } from '../engine/connectionSlice';
import { historySlice } from '../history/historySlice';
import { liveSlice } from '../live/liveSlice';
import { midiSlice } from '../midi/midiSlice';
import { noticesSlice } from '../notices/noticesSlice';
import { patchSlice } from '../patch/patchSlice';
import { playbackSlice } from '../playback/playbackSlice';
import { presetsSlice } from '../presets/presetsSlice';
import type { Services } from '../Services';
import { settingsSlice } from '../settings/settingsSlice';
import { RENDER_BATCH_MS } from './batchRender';

const reducer = combineSlices(
  audioExportSlice,
  connectionSlice,
  historySlice,
  liveSlice,
  midiSlice,
  noticesSlice,
  patchSlice,
  playbackSlice,
  presetsSlice,
  settingsSlice,
);

export function createStore(services: Services) {
  return configureStore({
    reducer,
    middleware: (defaults) =>
      // The two checks would walk every preset on every meter tick.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware().middleware),
    enhancers: (defaults) => defaults({ autoBatch: { type: 'timer', timeout: RENDER_BATCH_MS } }),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type RootState = ReturnType<typeof reducer>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, Action>;
