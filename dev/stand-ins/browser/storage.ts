import { fromByteArray } from 'base64-js';
import { createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import { getPictureMimeType } from '@/src/data/pictures';
import type { FileStorage, KeyValueStorage, SecretStorage } from '@/src/services/storage';

/** AsyncStorage's own web version stops at 5 MB. Each call here is one IndexedDB transaction. */
export function createBrowserStorage(): KeyValueStorage {
  const store = createStore('tillslate', 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    async multiGet(wanted) {
      const values = await getMany<string | undefined>([...wanted], store);
      return wanted.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (pairs) => setMany(pairs, store),
    multiRemove: (unwanted) => delMany([...unwanted], store),
    getAllKeys: () => keys<string>(store),
  };
}

export function createBrowserFiles(): FileStorage {
  const store = createStore('tillslate-files', 'files');
  const read = async (name: string): Promise<Uint8Array | null> =>
    (await get<Uint8Array>(name, store)) ?? null;
  return {
    read,
    write: (name, bytes) => set(name, bytes, store),
    async uriOf(name) {
      const bytes = await read(name);
      return bytes && `data:${getPictureMimeType(bytes)};base64,${fromByteArray(bytes)}`;
    },
    async removeStartingWith(prefix) {
      const unwanted = (await keys<string>(store)).filter((name) => name.startsWith(prefix));
      await delMany(unwanted, store);
    },
  };
}

export const browserSecrets: SecretStorage = {
  read: async (key) => localStorage.getItem(`dev.secret.${key}`),
  write: async (key, value) => localStorage.setItem(`dev.secret.${key}`, value),
  remove: async (key) => localStorage.removeItem(`dev.secret.${key}`),
};
