import compact from 'lodash-es/compact';
import difference from 'lodash-es/difference';
import isEqual from 'lodash-es/isEqual';
import type { AudioEngine } from '../engine/AudioEngine';
import { connectionRequested } from '../engine/connectionSlice';
import type { ServiceContext } from '../store/ServiceContext';
import {
  devicesReported,
  fileLoaded,
  fileRefused,
  inputFailed,
  interrupted,
  microphoneAnswered,
  playPressed,
  routeChanged,
  type PlaybackState,
} from './playbackSlice';

const sourceOf = ({ choice }: PlaybackState) =>
  [choice.sourceType, choice.sourceType === 'file' ? choice.fileUri : null] as const;

const copiesOf = ({ choice, replacedFile }: PlaybackState) => compact([choice.pickedUri, replacedFile?.uri]);

/** Sends what changed, or everything to a new engine. What silences goes first, and what sounds goes last. */
function steer(engine: AudioEngine, now: PlaybackState, before: PlaybackState | null): void {
  const { monitor, devices } = now.choice;
  const starts = now.transport === 'playing' && before?.transport !== 'playing';
  const stops = now.transport !== 'playing' && before?.transport === 'playing';
  const monitorChanged = monitor !== before?.choice.monitor;

  if (stops) engine.stop();
  if (!monitor && monitorChanged) engine.setMonitor(false);
  if (!isEqual(devices, before?.choice.devices)) engine.setDevices(devices);
  if (!before || !isEqual(sourceOf(now), sourceOf(before))) engine.setSource(...sourceOf(now));
  // A shell turns its monitor off when it is interrupted, so each start says it again.
  if (monitor && (monitorChanged || starts)) engine.setMonitor(true);
  if (starts) engine.start();
}

/** Feeds the shell's events to the playback rules, and has the shell do what they decide. */
export function startPlayback(context: ServiceContext): void {
  const { services, dispatch, getState, onAction, onChange, onEngine } = context;
  const { engine, standalone } = services;
  if (standalone === null) return;

  let steered = getState().playback;
  onChange(
    (state) => state.playback,
    (now) => {
      const before = steered;
      steered = now;
      steer(engine, now, before);
      for (const uri of difference(copiesOf(before), copiesOf(now))) {
        standalone.audioFiles.discard(uri).catch(console.warn);
      }
    },
  );
  onChange(
    (state) => state.playback.transport,
    async (transport) => {
      if (transport !== 'askingForMicrophone') return;
      dispatch(microphoneAnswered(await standalone.microphone.request().catch(() => 'unavailable' as const)));
    },
  );
  onAction(playPressed, () => {
    if (getState().connection.status === 'failed') dispatch(connectionRequested());
  });

  onEngine('ready', () => steer(engine, getState().playback, null));
  onEngine('devices', (event) => dispatch(devicesReported(event)));
  onEngine('inputError', (event) => dispatch(inputFailed(event)));
  onEngine('fileLoaded', (event) => dispatch(fileLoaded(event)));
  onEngine('fileError', (event) => dispatch(fileRefused(event)));
  onEngine('routeChanged', () => dispatch(routeChanged()));
  onEngine('interrupted', () => dispatch(interrupted()));
}
