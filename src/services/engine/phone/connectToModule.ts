import { connectToShell } from '../native/connectToShell';
import type { Spec } from './specs/NativeGyrefold';

/** The engine transport and the request function, over the TurboModule. */
export function connectToModule(nativeModule: Spec) {
  return connectToShell({
    sendCommand: (json) => nativeModule.sendCommand(json),
    sendRequest: (json) => nativeModule.sendRequest(json),
    setListener: (listener) => nativeModule.onMessage(listener),
  });
}
