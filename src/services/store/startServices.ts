import { startAudioExport } from '../audioExport/startAudioExport';
import { startConnection } from '../engine/startConnection';
import { startHistory } from '../history/startHistory';
import { startLanguage } from '../language/startLanguage';
import { startLive } from '../live/startLive';
import { startMidi } from '../midi/startMidi';
import { startPatchLink } from '../patch/startPatchLink';
import { startPlayback } from '../playback/startPlayback';
import { startPresets } from '../presets/startPresets';
import type { Services } from '../Services';
import { startSettings } from '../settings/startSettings';
import type { AppStore } from './createStore';
import { createServiceContext } from './ServiceContext';

// The connection comes last, so that everything is listening when the engine answers.
const STARTERS = [
  startLanguage,
  startPatchLink,
  startHistory,
  startLive,
  startMidi,
  startPlayback,
  startAudioExport,
  startPresets,
  startSettings,
  startConnection,
];

/** Joins the store to the engine and the storage. Returns the function that parts them again. */
export function startServices(store: AppStore, services: Services): () => void {
  const context = createServiceContext(store, services);
  for (const start of STARTERS) start(context);
  return context.stop;
}
