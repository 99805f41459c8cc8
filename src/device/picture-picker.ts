import * as ImagePicker from 'expo-image-picker';

import { refuse } from '@/core/errors';
import type { Picture, PicturePicker, PictureShape } from '@/src/services/pickers';

import { refusing } from './refusing';
import { fitPicture } from './resize';

const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

async function takePhoto(): Promise<ImagePicker.ImagePickerResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted ? ImagePicker.launchCameraAsync(OPTIONS) : refuse('camera_denied');
}

async function pictureOf(
  result: ImagePicker.ImagePickerResult,
  shape: PictureShape,
): Promise<Picture | null> {
  const asset = result.assets?.[0];
  return asset ? fitPicture(asset, shape) : null;
}

export const picturePicker: PicturePicker = {
  async pick(source, shape) {
    // The system's photo picker needs no permission.
    const result = await refusing('bad_picture', () =>
      source === 'camera' ? takePhoto() : ImagePicker.launchImageLibraryAsync(OPTIONS),
    );
    return pictureOf(result, shape);
  },
  async recover(shape) {
    const pending = await ImagePicker.getPendingResultAsync();
    return pending && 'assets' in pending ? pictureOf(pending, shape) : null;
  },
};
