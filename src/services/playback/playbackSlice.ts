// The rules for permissions, routes, interruptions and bad files, for every shell.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { engineFailed } from '../engine/connectionSlice';
import type { DeviceChoice, DeviceReport, EngineEventOf } from '../engine/protocol';
import { DEFAULT_SOURCE_CHOICE, type SourceChoice } from './sourceChoice';
import type { AudioFile } from './StandaloneServices';

/** Why the sound stopped, or could not start. */
export type PlaybackProblem =
  'routeChanged' | 'interrupted' | EngineEventOf<'inputError' | 'fileError'>['reason'];

export interface PlaybackState {
  choice: SourceChoice;
  /** Only a tap leaves `stopped`. */
  transport: 'stopped' | 'askingForMicrophone' | 'playing';
  problem: PlaybackProblem | null;
  report: DeviceReport | null;
  /** The monitor comes on without a tap of its own if the input opens on a route known to be safe. */
  monitorsIfSafe: boolean;
  /** Null until the chosen file has loaded. */
  durationS: number | null;
  /** The earlier pick, which comes back if the new one turns out to be bad. */
  replacedFile: AudioFile | null;
}

const initialState: PlaybackState = {
  choice: DEFAULT_SOURCE_CHOICE,
  transport: 'stopped',
  problem: null,
  report: null,
  monitorsIfSafe: false,
  durationS: null,
  replacedFile: null,
};

function play(state: PlaybackState): void {
  state.problem = null;
  if (state.transport !== 'stopped') return;
  state.transport = state.choice.sourceType === 'input' ? 'askingForMicrophone' : 'playing';
}

function stop(state: PlaybackState, problem: PlaybackProblem | null = null): void {
  state.transport = 'stopped';
  state.problem = problem;
}

function muteMonitor(state: PlaybackState, { unlessSafe }: { unlessSafe: boolean }): void {
  state.choice.monitor = false;
  state.monitorsIfSafe = unlessSafe;
}

/** The user's word that monitoring is safe holds only for the route that they gave it on. */
function distrustRoute(state: PlaybackState): void {
  muteMonitor(state, { unlessSafe: state.choice.monitor || state.monitorsIfSafe });
}

function settleMonitor(state: PlaybackState): void {
  const { choice, report } = state;
  const isInputOpen = state.transport === 'playing' && choice.sourceType === 'input';
  if (!state.monitorsIfSafe || !isInputOpen || !report?.input) return;
  choice.monitor = report.feedbackRisk === 'none';
  state.monitorsIfSafe = false;
}

function isRiskierRoute(before: DeviceReport, now: DeviceReport): boolean {
  if (now.feedbackRisk === 'none') return false;
  const differs = (side: 'input' | 'output') =>
    before[side] !== null && now[side] !== null && before[side].id !== now[side].id;
  return before.feedbackRisk === 'none' || differs('input') || differs('output');
}

function chooseFile(state: PlaybackState, uri: string): void {
  const { choice } = state;
  if (choice.sourceType !== 'file' || choice.fileUri !== uri) state.durationS = null;
  // Input that only moved the meters was silent, so the file that follows it waits for Play.
  if (choice.sourceType === 'input' && !(state.transport === 'playing' && choice.monitor)) stop(state);
  choice.sourceType = 'file';
  choice.fileUri = uri;
  state.problem = null;
  muteMonitor(state, { unlessSafe: false });
}

function offerFile({ choice }: PlaybackState, file: AudioFile | null): void {
  choice.pickedUri = file?.uri ?? null;
  choice.fileName = file?.name ?? null;
}

export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    /** At start-up, and on a reset to defaults. */
    sourceChoiceRestored(state, { payload }: PayloadAction<SourceChoice>) {
      const { sourceType, fileUri } = state.choice;
      if (payload.sourceType !== sourceType || payload.fileUri !== fileUri) state.durationS = null;
      state.choice = { ...payload };
      state.replacedFile = null;
      stop(state);
      muteMonitor(state, { unlessSafe: payload.monitor });
    },
    playPressed: play,
    pausePressed: (state) => stop(state),
    inputChosen(state) {
      if (state.choice.sourceType !== 'input') {
        state.choice.sourceType = 'input';
        stop(state);
        muteMonitor(state, { unlessSafe: true });
      }
      play(state);
    },
    fileChosen: (state, { payload: uri }: PayloadAction<string>) => chooseFile(state, uri),
    filePicked(state, { payload: file }: PayloadAction<AudioFile>) {
      const { pickedUri: uri, fileName: name } = state.choice;
      if (uri !== null && name !== null && uri !== file.uri) state.replacedFile ??= { uri, name };
      offerFile(state, file);
      chooseFile(state, file.uri);
    },
    monitorSwitched(state, { payload: isOn }: PayloadAction<boolean>) {
      if (state.choice.sourceType !== 'input') return;
      state.choice.monitor = isOn;
      state.monitorsIfSafe = false;
      if (isOn) play(state);
    },
    devicesChosen(state, { payload }: PayloadAction<Partial<DeviceChoice>>) {
      const { inputId, outputId } = state.choice.devices;
      const devices = Object.assign(state.choice.devices, payload);
      if (devices.inputId !== inputId || devices.outputId !== outputId) distrustRoute(state);
    },
    problemDismissed(state) {
      state.problem = null;
    },

    microphoneAnswered(state, { payload }: PayloadAction<'granted' | 'denied' | 'unavailable'>) {
      if (state.transport !== 'askingForMicrophone') return;
      if (payload === 'granted') {
        state.transport = 'playing';
        settleMonitor(state);
      } else {
        stop(state, payload);
        distrustRoute(state);
      }
    },
    inputFailed(state, { payload }: PayloadAction<EngineEventOf<'inputError'>>) {
      if (state.choice.sourceType !== 'input') return;
      stop(state, payload.reason);
      distrustRoute(state);
    },
    devicesReported(state, { payload: { report } }: PayloadAction<EngineEventOf<'devices'>>) {
      if (state.report && isRiskierRoute(state.report, report)) distrustRoute(state);
      state.report = report;
      settleMonitor(state);
    },
    routeChanged(state) {
      if (state.transport === 'playing') stop(state, 'routeChanged');
      if (state.report) state.report.feedbackRisk = 'unknown';
      distrustRoute(state);
    },
    interrupted(state) {
      if (state.transport !== 'stopped') stop(state, 'interrupted');
    },
    fileLoaded(state, { payload: { uri, durationS } }: PayloadAction<EngineEventOf<'fileLoaded'>>) {
      if (uri === state.choice.pickedUri) state.replacedFile = null;
      if (uri === state.choice.fileUri) state.durationS = durationS;
    },
    fileRefused(state, { payload: { uri, reason } }: PayloadAction<EngineEventOf<'fileError'>>) {
      const { choice } = state;
      if (uri === choice.pickedUri) {
        offerFile(state, state.replacedFile);
        state.replacedFile = null;
      }
      if (uri !== choice.fileUri) return;
      choice.fileUri = choice.pickedUri ?? DEFAULT_SOURCE_CHOICE.fileUri;
      if (choice.sourceType !== 'file') return;
      choice.sourceType = 'input';
      stop(state, reason);
      muteMonitor(state, { unlessSafe: false });
    },
  },
  extraReducers: (builder) => builder.addCase(engineFailed, (state) => stop(state, state.problem)),
});

export const {
  sourceChoiceRestored,
  playPressed,
  pausePressed,
  inputChosen,
  fileChosen,
  filePicked,
  monitorSwitched,
  devicesChosen,
  problemDismissed,
  microphoneAnswered,
  inputFailed,
  devicesReported,
  routeChanged,
  interrupted,
  fileLoaded,
  fileRefused,
} = playbackSlice.actions;
