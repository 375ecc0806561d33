import type { EngineEventOf } from '../engine/protocol';
import type { ServiceContext } from '../store/ServiceContext';
import {
  exportClosed,
  exportFailed,
  exportProgressed,
  exportRendered,
  exportRequested,
  exportSaved,
} from './audioExportSlice';

/** Has the engine render an export, and hands the result to the user. */
export function startAudioExport({ services, dispatch, getState, onAction, onEngine }: ServiceContext): void {
  const { engine, standalone } = services;
  if (standalone === null) return;
  const { audioFiles } = standalone;

  function fail(cause: unknown): void {
    console.warn(`The export failed: ${String(cause)}`);
    dispatch(exportFailed());
  }

  async function deliver({ uri, reducedByDb }: EngineEventOf<'exportFinished'>): Promise<void> {
    const job = getState().audioExport;
    // The user's Cancel crossed the engine's last word.
    if (job.status !== 'rendering') return audioFiles.discard(uri);
    dispatch(exportRendered(reducedByDb));
    dispatch((await audioFiles.saveExport(job.fileName, uri)) ? exportSaved() : exportClosed());
  }

  onAction(exportRequested, ({ uri }) => engine.exportAudio(uri));
  onAction(exportClosed, (_nothing, before) => {
    if (before.audioExport.status === 'rendering') engine.cancelExport();
  });
  onEngine('exportProgress', ({ share }) => dispatch(exportProgressed(share)));
  onEngine('exportFinished', (event) => void deliver(event).catch(fail));
  onEngine('exportFailed', ({ message }) => {
    if (getState().audioExport.status === 'rendering') fail(message);
  });
}
