import type { PlatformServices } from '@/shared/platform/PlatformServices';

type SynchronousStorage = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

export function createMemoryStorage(): SynchronousStorage {
  const values = new Map<string, string>();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
  };
}

/** Backs both kinds of storage with `storage`. Nothing is encrypted. */
export function createStorageServices(
  storage: SynchronousStorage
): Pick<PlatformServices, 'secureStorage' | 'keyValueStorage'> {
  return {
    secureStorage: {
      getItem: key => storage.getItem(`secure:${key}`),
      setItem: (key, value) => storage.setItem(`secure:${key}`, value),
      removeItem: key => Promise.resolve(storage.removeItem(`secure:${key}`)),
    },
    keyValueStorage: {
      getItem: key => Promise.resolve(storage.getItem(key)),
      setItem: (key, value) => Promise.resolve(storage.setItem(key, value)),
      removeItem: key => Promise.resolve(storage.removeItem(key)),
    },
  };
}
