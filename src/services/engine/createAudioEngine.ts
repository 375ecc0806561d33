import { encodeValue } from '../patch/storedValues';
import type { AudioEngine } from './AudioEngine';
import { parseEngineState, stringifyEngineState } from './engineState';
import type { EngineEvent, EngineEventOf, EngineTransport } from './protocol';

function isOfType<Type extends EngineEvent['type']>(
  event: EngineEvent,
  type: Type,
): event is EngineEventOf<Type> {
  return event.type === type;
}

/** The one client that every shell shares. */
export function createAudioEngine({ send, onMessage }: EngineTransport): AudioEngine {
  const on: AudioEngine['on'] = (type, listener) =>
    onMessage((event) => {
      if (isOfType(event, type)) listener(event);
    });

  return {
    on,
    connect: () => send({ type: 'connect' }),
    setParam: (id, value) => send({ type: 'setParam', id, value: encodeValue(id, value) }),
    beginGesture: (id) => send({ type: 'beginGesture', id }),
    endGesture: (id) => send({ type: 'endGesture', id }),
    getState: () =>
      new Promise((resolve) => {
        const stopListening = on('state', ({ values }) => {
          stopListening();
          resolve(stringifyEngineState(values));
        });
        send({ type: 'getState' });
      }),
    setState: (json) => send({ type: 'setState', values: parseEngineState(json) }),
    setPreset: (preset) => send({ type: 'setPreset', preset }),
    setSolo: (bands) => send({ type: 'setSolo', bands }),
    setReporting: (on) => send({ type: 'setReporting', on }),
    setMidi: (settings) => send({ type: 'setMidi', settings }),
    setMidiLearning: (on) => send({ type: 'setMidiLearning', on }),
    setSource: (source, uri) => send({ type: 'setSource', source, uri }),
    setMonitor: (on) => send({ type: 'setMonitor', on }),
    setDevices: (choice) => send({ type: 'setDevices', choice }),
    start: () => send({ type: 'start' }),
    stop: () => send({ type: 'stop' }),
    exportAudio: (uri) => send({ type: 'exportAudio', uri }),
    cancelExport: () => send({ type: 'cancelExport' }),
  };
}
