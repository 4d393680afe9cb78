import type { KeyValueStore } from '../types';

export function createWebStore(storage: Storage, prefix = ''): KeyValueStore {
  // The executor turns a synchronous quota error into a rejection.
  const run = <T>(operation: () => T) =>
    new Promise<T>((resolve) => resolve(operation()));
  return {
    getItem: (key) => run(() => storage.getItem(prefix + key)),
    setItem: (key, value) => run(() => storage.setItem(prefix + key, value)),
    removeItem: (key) => run(() => storage.removeItem(prefix + key)),
  };
}
