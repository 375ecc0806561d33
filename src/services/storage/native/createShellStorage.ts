import type { ShellRequest, StoreName } from '../../engine/native/ShellRequest';
import type { KeyValueStorage } from '../KeyValueStorage';

/** A folder in the user's data, which every plugin instance and the desktop app share. */
export function createShellStorage(request: ShellRequest, store: StoreName): KeyValueStorage {
  return {
    getMany: (keys) => request('storage.getMany', { store, keys }),
    setMany: (entries) => request('storage.setMany', { store, entries }),
    removeMany: (keys) => request('storage.removeMany', { store, keys }),
    getAllKeys: () => request('storage.getAllKeys', { store }),
  };
}
