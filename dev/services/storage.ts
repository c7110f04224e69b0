import type {KeyValueStorage} from '../../src/services/storage';
import type {Device} from './device';

/** All devices share one localStorage, so each has a key prefix. */
export function getStorageKey(deviceName: string, key: string): string {
  return `${encodeURIComponent(deviceName)}/${key}`;
}

export function eraseStorage(deviceName: string): void {
  Object.keys(localStorage)
    .filter(key => key.startsWith(getStorageKey(deviceName, '')))
    .forEach(key => localStorage.removeItem(key));
}

export function createStorage({name, conditions}: Device): KeyValueStorage {
  function assertWritable(key: string): void {
    if (conditions.getState().isStorageFailing) {
      throw new Error(`Cannot write key "${key}": isStorageFailing is set`);
    }
  }

  return {
    getItem: async key => localStorage.getItem(getStorageKey(name, key)),
    async setItem(key, value) {
      assertWritable(key);
      localStorage.setItem(getStorageKey(name, key), value);
    },
    async removeItem(key) {
      assertWritable(key);
      localStorage.removeItem(getStorageKey(name, key));
    },
  };
}
