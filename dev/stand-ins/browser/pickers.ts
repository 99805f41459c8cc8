import { refuse } from '@/core/errors';
import { checkFileSize } from '@/src/device/file-rules';
import { refusing } from '@/src/device/refusing';
import { fitPicture } from '@/src/device/resize';
import type { FilePicker, PicturePicker } from '@/src/services/pickers';

import { isDenied } from './dev-window';
import { element } from './dom';

function chooseFile(accept: string): Promise<File | null> {
  const input = element('input', { type: 'file', accept, hidden: true });
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  }).finally(() => input.remove());
}

export const browserPicturePicker: PicturePicker = {
  async pick(source, shape) {
    if (source === 'camera' && isDenied('camera')) refuse('camera_denied');
    if (source === 'library' && isDenied('photos')) refuse('photos_denied');
    const file = await chooseFile('image/*');
    if (!file) return null;
    const uri = URL.createObjectURL(file);
    return fitPicture({ uri, mimeType: file.type }, shape).finally(() => URL.revokeObjectURL(uri));
  },
  recover: async () => null,
};

export const browserFilePicker: FilePicker = {
  pick: (mostBytes) =>
    refusing('file_unreadable', async () => {
      const file = await chooseFile('');
      if (!file) return null;
      checkFileSize(file.size, mostBytes);
      return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
    }),
};
