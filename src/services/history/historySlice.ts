import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ParameterId } from '../patch/parameters';
import { hostRestored, type Sound } from '../patch/patchSlice';
import { applyStep, stepBetween, withoutParameters, type Step } from './steps';

export const SIDES = ['A', 'B'] as const;
export type Direction = 'undo' | 'redo';

const STEPS_KEPT = 200;

type Stacks = Record<Direction, Step[]>;

interface HistoryState {
  side: (typeof SIDES)[number];
  stacks: Stacks;
  /** The side that is not heard. Until it is first used, it is a copy of the one that is. */
  parked: { sound: Sound; stacks: Stacks } | null;
}

const NO_STEPS: Stacks = { undo: [], redo: [] };
const initialState: HistoryState = { side: 'A', stacks: NO_STEPS, parked: null };

function record(stacks: Stacks, step: Step | null): Stacks {
  return step ? { undo: [...stacks.undo, step].slice(-STEPS_KEPT), redo: [] } : stacks;
}

// Where an action carries a sound, it is the one heard at that moment.
export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    stepRecorded(state, { payload }: PayloadAction<Step>) {
      state.stacks = record(state.stacks, payload);
    },
    stepTaken({ stacks }, { payload }: PayloadAction<{ direction: Direction; sound: Sound }>) {
      const step = stacks[payload.direction].pop();
      const wayBack = step && stepBetween(applyStep(payload.sound, step), payload.sound);
      if (wayBack) stacks[payload.direction === 'undo' ? 'redo' : 'undo'].push(wayBack);
    },
    lastStepDropped({ stacks }) {
      stacks.undo.pop();
    },
    parametersForgotten({ stacks }, { payload }: PayloadAction<ParameterId[]>) {
      stacks.undo = withoutParameters(stacks.undo, payload);
      stacks.redo = withoutParameters(stacks.redo, payload);
    },
    sidesSwapped: ({ side, stacks, parked }, { payload }: PayloadAction<Sound>) => ({
      side: side === 'A' ? 'B' : 'A',
      stacks: parked?.stacks ?? NO_STEPS,
      parked: { sound: payload, stacks },
    }),
    /** The side that is overwritten can undo this, so a slip loses nothing. */
    sideCopied({ parked }, { payload }: PayloadAction<Sound>) {
      if (!parked) return;
      parked.stacks = record(parked.stacks, stepBetween(payload, parked.sound));
      parked.sound = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(hostRestored, () => initialState),
});

export const stepRequested = createAction<Direction>('history/stepRequested');
export const otherSideRequested = createAction('history/otherSideRequested');
export const copyRequested = createAction('history/copyRequested');
