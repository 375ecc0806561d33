import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';

export function createMemoryStorage(initial: Record<string, string> = {}) {
  const items = new Map(Object.entries(initial));
  const storage: KeyValueStorage = {
    getAllKeys: async () => [...items.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, items.get(key) ?? null])),
    setMany: async (entries) => Object.entries(entries).forEach(([key, value]) => items.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => items.delete(key)),
  };
  return { ...storage, items };
}
