import type { StandaloneServices } from '../src/services/playback/StandaloneServices';
import type { Services } from '../src/services/Services';
import type { KeyValueStorage } from '../src/services/storage/KeyValueStorage';

export type Fault = 'deniedMicrophone' | 'failingDisk' | 'stalledEngine';

/** The same services, but they fail for as long as a fault is in the set. */
export function withFaults(
  services: Services & { standalone: StandaloneServices },
  faults: ReadonlySet<Fault>,
): Services {
  const { audioFiles, microphone } = services.standalone;

  function write<Result>(work: () => Promise<Result>): Promise<Result> {
    return faults.has('failingDisk') ? Promise.reject(new Error('The disk is full.')) : work();
  }
  const onFailingDisk = (storage: KeyValueStorage): KeyValueStorage => ({
    ...storage,
    setMany: (entries) => write(() => storage.setMany(entries)),
    removeMany: (keys) => write(() => storage.removeMany(keys)),
  });

  return {
    ...services,
    settingsStorage: onFailingDisk(services.settingsStorage),
    presetStorage: onFailingDisk(services.presetStorage),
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
