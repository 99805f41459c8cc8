import { expect, jest, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { cachedFile, expectRefusal } from '@/test/native/library-mocks';

import { filePicker } from './file-picker';

jest.mock('expo-document-picker');

function choose(bytes: Uint8Array): File {
  const copy = cachedFile('copy', bytes);
  const assets = [{ name: 'debtors.csv', uri: copy.uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return copy;
}

test('gives the name and the bytes of any type of file, and leaves no copy', async () => {
  const copy = choose(Uint8Array.of(1, 2, 3));

  expect(await filePicker.pick(3)).toEqual({ name: 'debtors.csv', bytes: Uint8Array.of(1, 2, 3) });
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  expect(copy.exists).toBe(false);
});

test('refuses a large file without reading it', async () => {
  const copy = choose(new Uint8Array(2 ** 20 + 1));
  const read = jest.spyOn(File.prototype, 'bytes');

  await expect(filePicker.pick(2 ** 20)).rejects.toThrow('at most 1 MB');
  expect(read).not.toHaveBeenCalled();
  expect(copy.exists).toBe(false);
});

test('cancelling gives nothing, and a failure a reason', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockRejectedValueOnce(new Error('Not downloaded'));

  expect(await filePicker.pick(10)).toBeNull();
  await expectRefusal(filePicker.pick(10), 'file_unreadable');
});
