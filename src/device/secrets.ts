import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage, SecretStorage } from '@/src/services/storage';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const markOf = (key: string): string => `device.secret.${key}`;

/**
 * The iOS keychain outlives uninstalling and `storage` does not, so a secret with no mark in `storage` was
 * left by an earlier install.
 */
export function createSecrets(storage: KeyValueStorage): SecretStorage {
  return {
    async read(key) {
      if (await storage.getItem(markOf(key))) return SecureStore.getItemAsync(key, OPTIONS);
      await SecureStore.deleteItemAsync(key, OPTIONS);
      return null;
    },
    async write(key, value) {
      await SecureStore.setItemAsync(key, value, OPTIONS);
      // Marking only once lets a token be renewed while the storage is full.
      if (!(await storage.getItem(markOf(key)))) await storage.setItem(markOf(key), 'kept');
    },
    remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
