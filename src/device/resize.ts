import { toByteArray } from 'base64-js';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { LIMITS } from '@/core/limits';
import type { Picture, PictureShape } from '@/src/services/pickers';

import { refusing } from './refusing';

const JPEG_QUALITY = 0.8;
const SHRINK_STEP = 0.75;
const MAY_BE_TRANSPARENT = /^image\/(png|webp|gif)$/;

/** A decoded photo holds tens of megabytes that the garbage collector does not see, so it is released here. */
async function withImage<T>(
  uri: string,
  width: number | null,
  read: (image: ImageRef) => Promise<T>,
): Promise<T> {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (width !== null) context.resize({ width });
    const image = await context.renderAsync();
    return await read(image).finally(() => image.release());
  } finally {
    context.release();
  }
}

export function encodeAtWidth(uri: string, width: number, type: Picture['type']): Promise<Uint8Array> {
  const format = type === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  return withImage(uri, width, async (image) => {
    const { base64 } = await image.saveAsync({ format, compress: JPEG_QUALITY, base64: true });
    if (!base64) throw new Error('The picture was saved without its bytes');
    return toByteArray(base64);
  });
}

/** Always encodes afresh: a picker may give HEIC, and a photo's metadata tells where it was taken. */
export function fitPicture(
  source: { uri: string; mimeType?: string },
  shape: PictureShape,
): Promise<Picture> {
  // JPEG would turn transparent parts black.
  const type =
    shape.kind === 'logo' || MAY_BE_TRANSPARENT.test(source.mimeType ?? '') ? 'image/png' : 'image/jpeg';

  return refusing('bad_picture', async () => {
    const widest = await withImage(source.uri, null, async ({ width, height }) =>
      Math.round(width * Math.min(1, shape.longestSide / Math.max(width, height))),
    );
    for (let width = widest; width >= 1; width = Math.floor(width * SHRINK_STEP)) {
      const bytes = await encodeAtWidth(source.uri, width, type);
      if (bytes.length <= LIMITS.bytesPerPicture) return { bytes, type };
    }
    throw new Error('The picture fits at no size');
  });
}
