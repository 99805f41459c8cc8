import type { Notifications, NotificationTap, PlannedNotification } from '@/src/services/notifications';
import type { Permission } from '@/src/services/permission';

/** Android holds 50 triggers and iOS 64. */
const MOST_SCHEDULED = 40;

type Schedule = (planned: PlannedNotification[], channelName: string) => Promise<void>;

function nearest(planned: PlannedNotification[]): PlannedNotification[] {
  const now = Date.now();
  const ahead = planned.filter(({ at }) => at > now);
  return ahead.sort((a, b) => a.at - b.at).slice(0, MOST_SCHEDULED);
}

/**
 * Replacements run one after another, so the last one wins. Nothing is scheduled without the permission,
 * and the latest list is scheduled as soon as a request is granted.
 */
export function keepSchedule(permission: Permission, schedule: Schedule): Omit<Notifications, 'onTap'> {
  let wanted: Parameters<Schedule> | undefined;
  let running: Promise<void> = Promise.resolve();

  async function apply(): Promise<void> {
    const granted = (await permission.state()) === 'granted';
    if (wanted) await schedule(granted ? nearest(wanted[0]) : [], wanted[1]);
  }
  const applyInTurn = (): Promise<void> => (running = running.then(apply, apply));

  return {
    permission: {
      state: () => permission.state(),
      async request() {
        const granted = await permission.request();
        if (granted) await applyInTurn();
        return granted;
      },
    },
    replaceAll(...latest) {
      wanted = latest;
      return applyInTurn();
    },
  };
}

interface TapRelay extends Pick<Notifications, 'onTap'> {
  deliver(tap: NotificationTap): void;
}

export function createTapRelay(): TapRelay {
  const listeners = new Set<(tap: NotificationTap) => void>();
  const waiting: NotificationTap[] = [];
  return {
    deliver(tap) {
      if (listeners.size === 0) waiting.push(tap);
      for (const listener of [...listeners]) listener(tap);
    },
    onTap(listener) {
      listeners.add(listener);
      for (const tap of waiting.splice(0)) listener(tap);
      return () => void listeners.delete(listener);
    },
  };
}
