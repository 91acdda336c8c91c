import type { KeyValueStorage } from '~/adapters/key-value-storage/types';

export interface FakeStorage extends KeyValueStorage {
  items: Map<string, string>;
}

export function createFakeStorage(): FakeStorage {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}
