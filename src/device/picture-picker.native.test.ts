import { afterEach, expect, jest, test } from '@jest/globals';
import * as ImagePicker from 'expo-image-picker';

import { LIMITS } from '@/core/limits';
import { expectRefusal, manipulator } from '@/test/native/library-mocks';

import { picturePicker } from './picture-picker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => require('@/test/native/library-mocks').manipulator);

const library = jest.mocked(ImagePicker);
const PHOTO = { kind: 'photo', longestSide: 400 } as const;
const picked = (uri: string, mimeType = 'image/heic'): ImagePicker.ImagePickerResult => ({
  canceled: false,
  assets: [{ uri, mimeType, width: 0, height: 0 }],
});

afterEach(() => expect(manipulator.unreleased).toBe(0));

test.each([
  ['photo', 'large', 'image/heic', 300, 'jpeg'],
  ['photo', 'small', 'image/jpeg', 30, 'jpeg'],
  ['photo', 'large', 'image/png', 300, 'png'],
  ['logo', 'large', 'image/jpeg', 300, 'png'],
] as const)('a %s from a %s %s becomes %i wide, as %s', async (kind, uri, mimeType, width, format) => {
  library.launchImageLibraryAsync.mockResolvedValue(picked(uri, mimeType));

  expect(await picturePicker.pick('library', { ...PHOTO, kind })).toHaveProperty('type', `image/${format}`);
  expect(manipulator.saved.at(-1)).toEqual({ uri, width, format });
  expect(library.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('a heavy picture shrinks until the server would take it', async () => {
  library.launchImageLibraryAsync.mockResolvedValue(picked('large'));

  const picture = await picturePicker.pick('library', { kind: 'logo', longestSide: 1000 });

  expect(picture?.bytes.length).toBeLessThanOrEqual(LIMITS.bytesPerPicture);
  expect(picture?.bytes.length).toBeGreaterThan(LIMITS.bytesPerPicture / 2);
});

test('the camera opens only when allowed, and cancelling gives nothing', async () => {
  library.requestCameraPermissionsAsync.mockResolvedValue({ granted: false } as never);
  await expectRefusal(picturePicker.pick('camera', PHOTO), 'camera_denied');
  expect(library.launchCameraAsync).not.toHaveBeenCalled();

  library.requestCameraPermissionsAsync.mockResolvedValue({ granted: true } as never);
  library.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await picturePicker.pick('camera', PHOTO)).toBeNull();
  expect(library.launchCameraAsync).toHaveBeenCalledWith(expect.objectContaining({ mediaTypes: ['images'] }));
});

test('a file that is no picture is refused', async () => {
  library.launchImageLibraryAsync.mockResolvedValue(picked('broken'));

  await expectRefusal(picturePicker.pick('library', PHOTO), 'bad_picture');
});

test('a pick that outlived the app is recovered, and a failed one is not', async () => {
  library.getPendingResultAsync
    .mockResolvedValueOnce(picked('large'))
    .mockResolvedValueOnce({ code: 'ERR', message: 'Failed' })
    .mockResolvedValueOnce(null);

  expect(await picturePicker.recover(PHOTO)).toHaveProperty('type', 'image/jpeg');
  expect(await picturePicker.recover(PHOTO)).toBeNull();
  expect(await picturePicker.recover(PHOTO)).toBeNull();
});
