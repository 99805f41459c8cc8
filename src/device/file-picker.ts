import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '@/src/services/pickers';

import { checkFileSize } from './file-rules';
import { refusing } from './refusing';
import { waitForDismissal } from './system-dismissal';

export const filePicker: FilePicker = {
  pick: (mostBytes) =>
    refusing('file_unreadable', async () => {
      // Android's apps give a CSV file any of several types, so a filter would hide good files.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;
      await waitForDismissal();
      const copy = new File(asset.uri);
      try {
        checkFileSize(copy.size, mostBytes);
        return { name: asset.name, bytes: await copy.bytes() };
      } finally {
        copy.delete();
      }
    }),
};
