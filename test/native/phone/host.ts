// The environment of a bundle that runs in engine/tests/phone/main.cpp, which has no built-in timers.
import type { Spec } from '../../../src/services/engine/phone/specs/NativeGyrefold';

interface HostGlobals {
  host: {
    optionsJson: string;
    /** 0 on the first load, and 1 after the first `reload`. */
    loadIndex: number;
    reload: () => void;
    exit: (exitCode: number, output: string) => void;
    postTimer: (callback: () => void, delayMs: number) => void;

    notifyInterrupted: () => void;
    notifyRouteChanged: () => void;
    changeRouteDuringNextOpen: () => void;
    setPlaybackRefused: (isRefused: boolean) => void;
    setHeadphonesConnected: (isConnected: boolean) => void;
    /** Whether background audio and the wake lock are held. */
    isPlatformPlaying: () => boolean;
    /** Presses `key` with Shift. Returns whether the app consumed it. */
    pressKey: (key: string) => boolean;
    /** What the device "JACK/probe" has received since the previous call. */
    takeRecording: () => [left: number[], right: number[]];
  };
  /** Where React Native's `TurboModuleRegistry` finds modules. */
  nativeModuleProxy: { NativeGyrefold: Spec };
}

export const { host, nativeModuleProxy } = globalThis as unknown as HostGlobals;

Object.assign(globalThis, {
  setTimeout(callback: () => void, delayMs = 0) {
    const timer = { isCancelled: false };
    host.postTimer(() => {
      if (!timer.isCancelled) callback();
    }, delayMs);
    return timer;
  },
  clearTimeout(timer: { isCancelled: boolean }) {
    timer.isCancelled = true;
  },
});

/** Ends the host process with the promise's value as JSON, or with its error. */
export function exitWithResult(result: Promise<unknown>): void {
  result.then(
    (value) => host.exit(0, JSON.stringify(value ?? null)),
    (error: unknown) =>
      host.exit(1, error instanceof Error ? `${error.message}\n${error.stack}` : String(error)),
  );
}
