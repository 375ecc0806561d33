import { createExporter } from '../../audioExport/browser/createExporter';
import { createMidiInputs } from '../../midi/browser/createMidiInputs';
import type { StoredValues } from '../../patch/storedValues';
import { Player } from '../../playback/browser/Player';
import type { EngineCommand, EngineEvent, EngineTransport } from '../protocol';
import { loadEffect, type Effect } from './loadEffect';

/** The device's own rate saves a conversion. Any other would cost a long file too much memory, or its treble. */
function createContext(): AudioContext {
  const context = new AudioContext();
  if (context.sampleRate === 44100 || context.sampleRate === 48000) return context;
  void context.close();
  return new AudioContext({ sampleRate: 48000 });
}

/** The engine's protocol over an AudioWorklet, with the page's own devices, files, MIDI and export. */
export function createBrowserTransport(): EngineTransport {
  const listeners = new Set<(event: EngineEvent) => void>();
  const patch: StoredValues = {};
  const exporter = createExporter(emit, (uri) => player?.getOriginalBuffer(uri) ?? null);
  const midiInputs = createMidiInputs(emit, (bytes) => effect?.post({ type: 'midi', bytes }));
  let player: Player | null = null;
  let effect: Effect | null = null;
  let connectionCount = 0;

  function emit(event: EngineEvent): void {
    if (event.type === 'paramsChanged') Object.assign(patch, event.values);
    if (event.type === 'failed') disconnect();
    // As in the other shells, no answer comes inside the call that caused it.
    queueMicrotask(() => [...listeners].forEach((listener) => listener(event)));
  }

  function disconnect(): void {
    connectionCount++;
    player?.close();
    player = effect = null;
  }

  function connect(): void {
    disconnect();
    const connection = connectionCount;
    const emitWhileConnected = (event: EngineEvent) =>
      connection === connectionCount ? emit(event) : undefined;
    const context = createContext();
    const loading = loadEffect(context, emitWhileConnected);
    loading.then(
      (loaded) => {
        if (connection === connectionCount) effect = loaded;
        emitWhileConnected({ type: 'ready' });
      },
      (error: unknown) => emitWhileConnected({ type: 'failed', message: String(error) }),
    );
    player = new Player(context, loading, emitWhileConnected);
  }

  function handleCommand(command: EngineCommand): unknown {
    switch (command.type) {
      case 'connect':
        connect();
        return;
      case 'setParam':
        patch[command.id] = command.value;
        return effect?.post(command);
      case 'setState':
        Object.assign(patch, command.values);
        return effect?.post(command);
      case 'setMidi':
        void midiInputs.setEnabled(command.settings.enabled);
        return effect?.post(command);
      case 'getState':
      case 'setSolo':
      case 'setReporting':
      case 'setMidiLearning':
        return effect?.post(command);
      case 'setSource':
        return player?.setSource(command.source, command.uri);
      case 'setMonitor':
        return player?.setMonitor(command.on);
      case 'setDevices':
        return player?.setDevices(command.choice);
      case 'start':
        return player?.start();
      case 'stop':
        return player?.stop();
      case 'exportAudio':
        return exporter.start(command.uri, { ...patch });
      case 'cancelExport':
        exporter.cancel();
        return;
      case 'beginGesture':
      case 'endGesture':
      case 'setPreset':
        // These matter only to a plugin's host.
        return;
    }
  }

  return {
    send(command) {
      try {
        handleCommand(command);
      } catch (error) {
        emit({ type: 'failed', message: String(error) });
      }
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
