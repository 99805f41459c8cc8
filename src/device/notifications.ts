import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { Notifications, PlannedNotification } from '@/src/services/notifications';
import type { Permission } from '@/src/services/permission';

import { createTapRelay, keepSchedule } from './notification-rules';

const CHANNEL = 'reminders';
const FIRST_ANDROID_THAT_ASKS = 33;
/** notifee throws on a time that has passed by the moment it is checked. */
const LEAST_NOTICE_MS = 2_000;

function createPermission(): Permission {
  // Android reports "denied" before it has ever asked.
  let mayAsk = Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_THAT_ASKS;
  return {
    async state() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
      return mayAsk || authorizationStatus === AuthorizationStatus.NOT_DETERMINED ? 'unasked' : 'denied';
    },
    async request() {
      const { authorizationStatus } = await notifee.requestPermission();
      mayAsk = false;
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
  };
}

function createTrigger({ id, at, title, body, data }: PlannedNotification): Promise<string> {
  return notifee.createTriggerNotification(
    {
      id,
      title: asShown(title),
      body: asShown(body),
      data: { payload: JSON.stringify(data), at: String(at) },
      android: {
        channelId: CHANNEL,
        smallIcon: 'notification_icon',
        visibility: AndroidVisibility.PRIVATE,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(at, Date.now() + LEAST_NOTICE_MS),
      // The exact kinds need a permission that Android 14 denies, and then schedule nothing.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** On Android notifee reads a title and a body as HTML. */
function asShown(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function schedule(planned: PlannedNotification[], channelName: string): Promise<void> {
  const scheduled = await notifee.getTriggerNotificationIds();
  const stale = scheduled.filter((id) => !planned.some((kept) => kept.id === id));
  for (const id of stale) await notifee.cancelTriggerNotification(id);
  if (planned.length === 0) return;
  await notifee.createChannel({ id: CHANNEL, name: channelName, importance: AndroidImportance.HIGH });
  for (const notification of planned) await createTrigger(notification);
}

/** Call it while the entry file loads: notifee needs its background handler before any screen exists. */
export function createNotifications(): Notifications {
  const taps = createTapRelay();
  const seen = new Set<string>();

  /** A cold start may report one tap both as an event and as the initial notification. */
  function tapped(notification: Notification | undefined): void {
    const { id, data } = notification ?? {};
    if (!id || typeof data?.payload !== 'string') return;
    const showing = `${id}@${data.at}`;
    if (seen.has(showing)) return;
    seen.add(showing);
    taps.deliver({ id, data: JSON.parse(data.payload) });
  }

  async function onEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) tapped(detail.notification);
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  return {
    ...keepSchedule(createPermission(), schedule),
    onTap(listener) {
      // Android reads this from the activity, which may not exist yet while the entry file loads.
      void notifee.getInitialNotification().then((initial) => tapped(initial?.notification));
      return taps.onTap(listener);
    },
  };
}
