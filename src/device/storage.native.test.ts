import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import { files } from './files';
import { createSecrets } from './secrets';

const mockKeychain = new Map<string, string>();
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: jest.fn(async (key: string, value: string) => void mockKeychain.set(key, value)),
  deleteItemAsync: async (key: string) => void mockKeychain.delete(key),
}));

describe('secrets', () => {
  const secrets = createSecrets(storage);
  beforeEach(() => storage.clear());

  test('are kept on this device only, and never in plain storage', async () => {
    await secrets.write('token', 'hunter2');

    expect(await createSecrets(storage).read('token')).toBe('hunter2');
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'hunter2', {
      keychainAccessible: 'this device only',
    });
    expect(JSON.stringify(await storage.multiGet(await storage.getAllKeys()))).not.toContain('hunter2');

    await secrets.remove('token');
    expect(await secrets.read('token')).toBeNull();
  });

  test('left by an earlier install are erased', async () => {
    mockKeychain.set('token', 'from the last owner');

    expect(await secrets.read('token')).toBeNull();
    expect(mockKeychain.has('token')).toBe(false);
  });

  test('are renewed without writing to plain storage', async () => {
    await secrets.write('token', 'first');
    await secrets.write('token', 'second');

    expect(storage.setItem).toHaveBeenCalledTimes(1);
  });

  test('report a keychain that fails', async () => {
    jest.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error('locked'));

    await expect(secrets.write('token', 'value')).rejects.toThrow('locked');
  });
});

describe('files', () => {
  test('are kept outside the cache, replaced whole, and removed by prefix', async () => {
    await files.write('shop1.logo', Uint8Array.of(1, 2, 3));
    await files.write('shop1.logo', Uint8Array.of(4));
    await files.write('shop2.logo', Uint8Array.of(5));

    expect(await files.read('shop1.logo')).toEqual(Uint8Array.of(4));
    expect(await files.uriOf('shop1.logo')).toBe(`${Paths.document.uri}kept/shop1.logo`);

    await files.removeStartingWith('shop1.');
    expect(await files.read('shop1.logo')).toBeNull();
    expect(await files.uriOf('shop1.logo')).toBeNull();
    expect(await files.read('shop2.logo')).toEqual(Uint8Array.of(5));
  });

  test('keep their old content when a write stops half-way', async () => {
    await files.write('logo', Uint8Array.of(1));
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
      write.call(this, Uint8Array.of(9));
      throw new Error('No space left');
    });

    await expect(files.write('logo', Uint8Array.of(9, 9))).rejects.toThrow('No space');
    expect(await files.read('logo')).toEqual(Uint8Array.of(1));
  });
});
