import type { EngineEvent, EngineTransport } from '../src/services/engine/protocol';
import { DEFAULT_MIDI_SETTINGS } from '../src/services/midi/midiSettings';
import type { StoredValues } from '../src/services/patch/storedValues';
import { demoUri } from '../src/services/playback/sourceChoice';
import type { Fault } from './withFaults';

/** The demo loops' own tempo. */
const HOST_TEMPO_BPM = 120;
const HOST_PROJECT: StoredValues = { 'room.size': 'big', 'room.mixPct': 60 };

export type DevShell = ReturnType<typeof createDevShell>;

/** Sits between the interface and the real engine, and acts as a phone's system or a plugin's host would. */
export function createDevShell(
  real: EngineTransport,
  { faults, isHosted }: { faults: ReadonlySet<Fault>; isHosted: boolean },
) {
  const listeners = new Set<(event: EngineEvent) => void>();
  const emit = (event: EngineEvent) => listeners.forEach((listener) => listener(event));

  function openProject(): void {
    real.send({ type: 'setState', values: HOST_PROJECT });
    real.send({ type: 'setSource', source: 'file', uri: demoUri('organ') });
    emit({ type: 'restored', values: HOST_PROJECT, preset: null, midi: DEFAULT_MIDI_SETTINGS });
    emit({ type: 'hostTempo', tempoBpm: HOST_TEMPO_BPM });
  }

  real.onMessage((event) => {
    if (isHosted && event.type === 'ready') openProject();
    const isWithheld = faults.has('stalledEngine') && (event.type === 'meters' || event.type === 'rotors');
    if (!isWithheld) emit(event);
  });

  const transport: EngineTransport = {
    send: real.send,
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    transport,
    halt(type: 'interrupted' | 'routeChanged'): void {
      real.send({ type: 'setMonitor', on: false });
      real.send({ type: 'stop' });
      emit({ type });
    },
    setHostPlaying: (isPlaying: boolean) => real.send({ type: isPlaying ? 'start' : 'stop' }),
    automate(values: StoredValues): void {
      real.send({ type: 'setState', values });
      emit({ type: 'paramsChanged', values });
    },
  };
}
