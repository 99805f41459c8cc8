import { expect, jest, test } from '@jest/globals';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceLock } from './device-lock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({ preventScreenCaptureAsync: jest.fn() }));

test('a PIN alone is a lock', async () => {
  jest
    .mocked(getEnrolledLevelAsync)
    .mockResolvedValueOnce(SecurityLevel.SECRET)
    .mockResolvedValueOnce(SecurityLevel.NONE);

  expect(await deviceLock.available()).toBe(true);
  expect(await deviceLock.available()).toBe(false);
});

test('only a success unlocks, and the PIN is always offered', async () => {
  jest
    .mocked(authenticateAsync)
    .mockResolvedValueOnce({ success: true })
    .mockResolvedValueOnce({ success: false, error: 'user_cancel' })
    .mockRejectedValueOnce(new Error('No activity'));

  expect(await deviceLock.unlock('Unlock')).toBe(true);
  expect(await deviceLock.unlock('Unlock')).toBe(false);
  expect(await deviceLock.unlock('Unlock')).toBe(false);
  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock', disableDeviceFallback: false });
});

test('hiding the preview blocks screen capture on Android only', async () => {
  await deviceLock.setPreviewHidden(true);

  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
