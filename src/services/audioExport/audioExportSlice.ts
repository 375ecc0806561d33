import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { connectionRequested, engineFailed } from '../engine/connectionSlice';

type AudioExportState =
  | { status: 'idle' | 'failed' }
  | { status: 'rendering'; fileName: string; share: number }
  | { status: 'saving' | 'saved'; fileName: string; reducedByDb: number };

const IDLE: AudioExportState = { status: 'idle' };
const FAILED: AudioExportState = { status: 'failed' };

export const audioExportSlice = createSlice({
  name: 'audioExport',
  initialState: (): AudioExportState => IDLE,
  reducers: {
    exportRequested: (_state, { payload }: PayloadAction<{ uri: string; fileName: string }>) => ({
      status: 'rendering' as const,
      fileName: payload.fileName,
      share: 0,
    }),
    exportProgressed(state, { payload }: PayloadAction<number>) {
      if (state.status === 'rendering') state.share = payload;
    },
    exportRendered: (state, { payload: reducedByDb }: PayloadAction<number>) =>
      state.status === 'rendering'
        ? { status: 'saving' as const, fileName: state.fileName, reducedByDb }
        : state,
    exportSaved(state) {
      if (state.status === 'saving') state.status = 'saved';
    },
    exportFailed: () => FAILED,
    /** The user cancelled the work, or has read how it ended. */
    exportClosed: () => IDLE,
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(engineFailed, connectionRequested), (state) =>
      state.status === 'rendering' ? FAILED : state,
    ),
});

export const { exportRequested, exportProgressed, exportRendered, exportSaved, exportFailed, exportClosed } =
  audioExportSlice.actions;
