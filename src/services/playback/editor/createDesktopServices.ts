import type { ShellRequest } from '../../engine/native/ShellRequest';
import type { StandaloneServices } from '../StandaloneServices';

export function createDesktopServices(request: ShellRequest): StandaloneServices {
  return {
    audioFiles: {
      pick: () => request('audioFiles.pick', {}),
      // The desktop app plays a file where it lies, and so has no copy to free.
      discard: () => Promise.resolve(),
      saveExport: (fileName, uri) => request('audioFiles.saveExport', { fileName, uri }),
    },
    // A system that guards the microphone asks by itself when the player opens it.
    microphone: { request: () => Promise.resolve('granted'), openSettings: null },
    midiNeedsPermission: false,
  };
}
