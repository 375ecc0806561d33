import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { runningChanged } from '../engine/connectionSlice';
import { METER_FLOOR_DB, type Meters, type RotorReading } from '../engine/protocol';
import type { PerBand } from '../patch/parameters';

export interface LiveState {
  meters: Meters;
  rotors: PerBand<RotorReading>;
}

const AT_REST: RotorReading = { currentHz: 0, phaseRad: 0 };

const initialState: LiveState = {
  meters: {
    inputDb: METER_FLOOR_DB,
    outputDb: METER_FLOOR_DB,
    bandsDb: [METER_FLOOR_DB, METER_FLOOR_DB, METER_FLOOR_DB, METER_FLOOR_DB],
  },
  rotors: [AT_REST, AT_REST, AT_REST, AT_REST],
};

export const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    metersReported: ({ rotors }, { payload }: PayloadAction<Meters>) => ({ rotors, meters: payload }),
    rotorsReported: ({ meters }, { payload }: PayloadAction<LiveState['rotors']>) => ({
      meters,
      rotors: payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(runningChanged, (state, { payload: isRunning }) => {
      if (isRunning) return;
      Object.assign(state.meters, initialState.meters);
      for (const rotor of state.rotors) rotor.currentHz = 0;
    }),
});

export const { metersReported, rotorsReported } = liveSlice.actions;
