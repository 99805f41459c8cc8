import { expect } from '@jest/globals';
import { fromByteArray } from 'base64-js';
import { File, Paths } from 'expo-file-system';

import type { ErrorCode } from '@/core/errors';

export function expectRefusal(attempt: Promise<unknown>, code: ErrorCode): Promise<void> {
  return expect(attempt).rejects.toMatchObject({ problem: { code } });
}

/** A file in expo-file-system's own in-memory mock, as another library would leave it. */
export function cachedFile(name: string, content: string | Uint8Array): File {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

/** Every picture is 3000 by 4000 unless its address says `small` or `broken`; a pixel encodes to one byte. */
export const manipulator = {
  saved: [] as { uri: string; width: number; format: string }[],
  unreleased: 0,
  SaveFormat: { PNG: 'png', JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri: string) {
      let width = uri.includes('small') ? 30 : 3000;
      const release = () => void manipulator.unreleased--;
      manipulator.unreleased++;
      return {
        release,
        resize: (size: { width: number }) => void (width = size.width),
        async renderAsync() {
          if (uri.includes('broken')) throw new Error('Could not load the image');
          const height = Math.round((width * 4) / 3);
          manipulator.unreleased++;
          async function saveAsync({ format }: { format: string }) {
            manipulator.saved.push({ uri, width, format });
            return { base64: fromByteArray(new Uint8Array(width * height)) };
          }
          return { width, height, release, saveAsync };
        },
      };
    },
  },
};
