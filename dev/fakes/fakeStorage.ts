import type { KeyValueStore, SecureStore } from '../../src/types/platform';

/** The limits of async-storage on Android, as plugins/ configures it. */
const MAX_READABLE_VALUE_LENGTH = 2_000_000;
const MAX_TOTAL_LENGTH = 128_000_000;

export function createFakeKeyValueStore(
  entries = new Map<string, string>(),
): KeyValueStore {
  return {
    getItem: key => {
      const value = entries.get(key) ?? null;
      return value && value.length > MAX_READABLE_VALUE_LENGTH
        ? Promise.reject(new Error('Row too big to fit into CursorWindow'))
        : Promise.resolve(value);
    },
    setItem: (key, value) => {
      const totalLength = [...entries.values(), value].reduce(
        (sum, entry) => sum + entry.length,
        0,
      );
      if (totalLength > MAX_TOTAL_LENGTH) {
        return Promise.reject(new Error('database or disk is full'));
      }
      entries.set(key, value);
      return Promise.resolve();
    },
    multiRemove: keys => {
      keys.forEach(key => entries.delete(key));
      return Promise.resolve();
    },
    getAllKeys: () => Promise.resolve([...entries.keys()]),
  };
}

export function createFakeSecureStore(
  entries = new Map<string, string>(),
): SecureStore {
  const store = createFakeKeyValueStore(entries);
  return {
    get: store.getItem,
    set: store.setItem,
    delete: key => store.multiRemove([key]),
  };
}
