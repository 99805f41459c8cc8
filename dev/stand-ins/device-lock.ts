import type { DeviceLock } from '@/src/services/device-lock';

import type { Outside } from './outside';

export function createDeviceLockStandIn(outside: Outside): DeviceLock {
  return {
    available: async () => outside.state.hasScreenLock,
    unlock: async () => outside.state.hasScreenLock && !outside.isDenied('lock'),
    setPreviewHidden: async () => undefined,
  };
}
