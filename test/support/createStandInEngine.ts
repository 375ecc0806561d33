import { createAudioEngine } from '../../src/services/engine/createAudioEngine';
import {
  REPORTS_PER_SECOND,
  type DeviceReport,
  type EngineCommand,
  type EngineEvent,
} from '../../src/services/engine/protocol';
import { DEFAULT_VALUES } from '../../src/services/patch/parameters';
import { encodeValues } from '../../src/services/patch/storedValues';

const MICROPHONE = { id: 'microphone', name: 'Built-in microphone' };
const SPEAKER = { id: 'speaker', name: 'Built-in speaker' };
const ROTOR = { currentHz: 0.8, phaseRad: 0 };

export const STAND_IN_DEVICES: DeviceReport = {
  input: MICROPHONE,
  output: SPEAKER,
  inputs: [MICROPHONE],
  outputs: [SPEAKER],
  sampleRateHz: 48000,
  latencyMs: 12,
  bufferFrames: 256,
  bufferFrameChoices: [128, 256, 512],
  feedbackRisk: 'likely',
};

/** An engine without sound: it stores parameters, reports fixed meters, and refuses a file named `bad`. */
export function createStandInEngine() {
  const listeners = new Set<(event: EngineEvent) => void>();
  const commands: EngineCommand[] = [];
  const values = encodeValues(DEFAULT_VALUES);
  let reportTimer: ReturnType<typeof setInterval> | undefined;
  let isReporting = true;

  function emit(event: EngineEvent): void {
    if (event.type === 'routeChanged' || event.type === 'interrupted') setRunning(false);
    for (const listener of [...listeners]) listener(event);
  }

  function report(): void {
    if (!isReporting) return;
    emit({ type: 'meters', inputDb: -18, outputDb: -12, bandsDb: [-30, -20, -24, -36] });
    emit({ type: 'rotors', rotors: [ROTOR, ROTOR, ROTOR, ROTOR] });
  }

  function setRunning(on: boolean): void {
    clearInterval(reportTimer);
    if (on) reportTimer = setInterval(report, 1000 / REPORTS_PER_SECOND);
    emit({ type: 'running', on });
  }

  function openFile(uri: string): void {
    if (/\bbad(\.\w+)?$/.test(uri)) emit({ type: 'fileError', uri, reason: 'unplayable' });
    else emit({ type: 'fileLoaded', uri, durationS: 8 });
  }

  function obey(command: EngineCommand): void {
    if (command.type === 'setParam') values[command.id] = command.value;
    if (command.type === 'setState') Object.assign(values, command.values);
    if (command.type === 'getState') emit({ type: 'state', values: { ...values } });
    if (command.type === 'setSource' && command.source === 'file') openFile(command.uri ?? 'bad');
    if (command.type === 'start' || command.type === 'stop') setRunning(command.type === 'start');
    if (command.type === 'setReporting') isReporting = command.on;
    if (command.type === 'connect') {
      clearInterval(reportTimer);
      isReporting = true;
      emit({ type: 'ready' });
      emit({ type: 'devices', report: STAND_IN_DEVICES });
    }
  }

  const engine = createAudioEngine({
    send(command) {
      commands.push(command);
      // No real engine answers inside the call.
      void Promise.resolve(command).then(obey);
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearInterval(reportTimer);
      };
    },
  });
  return { ...engine, commands, values, emit };
}
