import type { StandaloneServices } from '../src/services/playback/StandaloneServices';
import type { Services } from '../src/services/Services';

export type Fault = 'deniedMicrophone' | 'failingDisk' | 'stalledEngine';

/** The same services, but they fail for as long as a fault is in the set. */
export function withFaults(
  services: Services & { standalone: StandaloneServices },
  faults: ReadonlySet<Fault>,
): Services {
  const { settingsStorage, presetStorage } = services;
  const { audioFiles, microphone } = services.standalone;

  function write<Result>(work: () => Promise<Result>): Promise<Result> {
    return faults.has('failingDisk') ? Promise.reject(new Error('The disk is full.')) : work();
  }

  return {
    ...services,
    settingsStorage: {
      ...settingsStorage,
      setMany: (entries) => write(() => settingsStorage.setMany(entries)),
    },
    presetStorage: {
      ...presetStorage,
      setMany: (entries) => write(() => presetStorage.setMany(entries)),
      removeMany: (keys) => write(() => presetStorage.removeMany(keys)),
    },
    standalone: {
      ...services.standalone,
      audioFiles: { ...audioFiles, pick: () => write(audioFiles.pick) },
      microphone: {
        ...microphone,
        request: async () => (faults.has('deniedMicrophone') ? 'denied' : microphone.request()),
      },
    },
  };
}
