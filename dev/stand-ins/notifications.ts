import { createTapRelay, keepSchedule } from '@/src/device/notification-rules';
import type { Notifications, NotificationTap } from '@/src/services/notifications';
import type { Permission } from '@/src/services/permission';
import type { KeyValueStorage } from '@/src/services/storage';

import type { Outside } from './outside';

const ASKED = 'dev.notifications-asked';

interface NotificationsStandIn extends Notifications {
  deliver(tap: NotificationTap): void;
  /** Throws if no such notification is scheduled. */
  tapOn(id: string): NotificationTap;
}

/** As on a new phone, nothing is scheduled until the app has asked for the permission. */
export function createNotificationsStandIn(outside: Outside, storage: KeyValueStorage): NotificationsStandIn {
  const permission: Permission = {
    async state() {
      if (outside.isDenied('notifications')) return 'denied';
      return (await storage.getItem(ASKED)) ? 'granted' : 'unasked';
    },
    async request() {
      await storage.setItem(ASKED, 'yes');
      return !outside.isDenied('notifications');
    },
  };

  return {
    ...createTapRelay(),
    ...keepSchedule(permission, async (planned) => {
      outside.state.scheduled = planned;
      outside.changed();
    }),
    tapOn(id) {
      const found = outside.state.scheduled.find((planned) => planned.id === id);
      if (!found) throw new Error(`No notification with the id ${id} is scheduled`);
      return { id, data: found.data };
    },
  };
}
