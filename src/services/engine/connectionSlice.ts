import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ConnectionState {
  /** A stalled engine said that it was running, and then went quiet. */
  status: 'connecting' | 'ready' | 'stalled' | 'failed';
  isRunning: boolean;
  /** Whether anyone can see the interface. */
  isVisible: boolean;
  hostTempoBpm: number | null;
}

const initialState: ConnectionState = {
  status: 'connecting',
  isRunning: false,
  isVisible: true,
  hostTempoBpm: null,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionRequested(state) {
      state.status = 'connecting';
      state.isRunning = false;
    },
    engineAnswered(state) {
      state.status = 'ready';
    },
    engineStalled(state) {
      state.status = 'stalled';
    },
    engineFailed(state) {
      state.status = 'failed';
      state.isRunning = false;
    },
    runningChanged(state, { payload }: PayloadAction<boolean>) {
      state.isRunning = payload;
    },
    visibilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isVisible = payload;
    },
    hostTempoChanged(state, { payload }: PayloadAction<number | null>) {
      state.hostTempoBpm = payload;
    },
  },
  selectors: {
    /** Whether meters and rotors are arriving, and so whether anything should animate. */
    selectIsReporting: (state) => state.status === 'ready' && state.isRunning && state.isVisible,
  },
});

export const {
  connectionRequested,
  engineAnswered,
  engineStalled,
  engineFailed,
  runningChanged,
  visibilityChanged,
  hostTempoChanged,
} = connectionSlice.actions;
export const { selectIsReporting } = connectionSlice.selectors;
