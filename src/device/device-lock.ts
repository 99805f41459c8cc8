import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { DeviceLock } from '@/src/services/device-lock';

export const deviceLock: DeviceLock = {
  // `isEnrolledAsync` knows only of fingerprints and faces, and many phones have just a PIN.
  available: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  unlock: (prompt) =>
    authenticateAsync({ promptMessage: prompt, disableDeviceFallback: false }).then(
      ({ success }) => success,
      () => false,
    ),
};
