import type { SettingsStorage } from '../KeyValueStorage';

/** Other apps may share the origin, and with it localStorage. */
const KEY_PREFIX = 'gyrefold/';

/** Runs `operation` synchronously, and turns a quota or security error into a rejection. */
const runAsPromise = <Result>(operation: () => Result) =>
  new Promise<Result>((resolve) => resolve(operation()));

/** localStorage completes a write even while the page unloads, which aborts an IndexedDB transaction. */
export const localSettingsStorage: SettingsStorage = {
  getMany: (keys) =>
    runAsPromise(() => Object.fromEntries(keys.map((key) => [key, localStorage.getItem(KEY_PREFIX + key)]))),
  setMany: (entries) =>
    runAsPromise(() => {
      for (const [key, value] of Object.entries(entries)) localStorage.setItem(KEY_PREFIX + key, value);
    }),
};
