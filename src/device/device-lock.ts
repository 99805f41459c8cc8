import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceLock } from '@/src/services/device-lock';

export const deviceLock: DeviceLock = {
  // `isEnrolledAsync` knows only of fingerprints and faces, and many phones have just a PIN.
  available: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  unlock: (prompt) =>
    authenticateAsync({ promptMessage: prompt, disableDeviceFallback: false }).then(
      ({ success }) => success,
      () => false,
    ),
  async setPreviewHidden(isHidden) {
    // Android captures its thumbnail before a cover can render. iOS gives the app time to render one.
    if (Platform.OS !== 'android') return;
    await (isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  },
};
