import { beforeEach, expect, jest, test } from '@jest/globals';
import notifee, { AlarmType, AuthorizationStatus, EventType, type Notification } from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';

import { createNotifications } from './notifications';

// Only the native half is replaced, so notifee's own checks run on everything that it is given.
jest.mock('@notifee/react-native', () => {
  const methods = [
    'addListener',
    'removeListeners',
    'createChannel',
    'createTriggerNotification',
    'getTriggerNotificationIds',
  ];
  require('react-native').NativeModules.NotifeeApiModule = Object.fromEntries(
    methods.map((name) => [name, jest.fn(async () => [])]),
  );
  return jest.requireActual('@notifee/react-native');
});

const native = NativeModules.NotifeeApiModule;
const settings = jest.spyOn(notifee, 'getNotificationSettings');
const request = jest.spyOn(notifee, 'requestPermission');
const initial = jest.spyOn(notifee, 'getInitialNotification');
const cancel = jest.spyOn(notifee, 'cancelTriggerNotification').mockResolvedValue();
const inForeground = jest.spyOn(notifee, 'onForegroundEvent');
const inBackground = jest.spyOn(notifee, 'onBackgroundEvent');

const status = (authorizationStatus: AuthorizationStatus) => ({ authorizationStatus }) as never;
const NEVER_ASKED = status(
  Platform.OS === 'ios' ? AuthorizationStatus.NOT_DETERMINED : AuthorizationStatus.DENIED,
);
const created = (): Notification[] =>
  native.createTriggerNotification.mock.calls.map(([shown]: unknown[]) => shown);
const reminder = (hours: number) => ({
  id: `in-${hours}`,
  at: Date.now() + hours * 3_600_000,
  title: '<b>Ada & Sons',
  body: 'Owes you ₦70',
  data: { customerId: 'ada' },
});

beforeEach(() => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  settings.mockResolvedValue(status(AuthorizationStatus.AUTHORIZED));
  initial.mockResolvedValue(null);
});

test('the nearest 40 that are still ahead replace what was scheduled', async () => {
  native.getTriggerNotificationIds.mockResolvedValueOnce(['paid', 'in-1', 'in-41']);
  const planned = Array.from({ length: 60 }, (_, index) => reminder(55 - index));

  await createNotifications().replaceAll(planned, 'Rappels');

  expect(created().map(({ id }) => id)).toEqual(Array.from({ length: 40 }, (_, index) => `in-${index + 1}`));
  expect(cancel.mock.calls).toEqual([['paid'], ['in-41']]);
});

test('a reminder shows a name as typed, opens the app, and needs no exact alarm', async () => {
  const planned = reminder(1);
  await createNotifications().replaceAll([planned], 'Rappels');

  const [shown, trigger] = native.createTriggerNotification.mock.lastCall;
  expect(trigger.timestamp).toBe(planned.at);
  expect(shown.title).toBe(Platform.select({ ios: '<b>Ada & Sons', android: '&lt;b>Ada &amp; Sons' }));
  if (Platform.OS === 'android') {
    expect(native.createChannel.mock.lastCall).toMatchObject([
      { id: shown.android.channelId, name: 'Rappels' },
    ]);
    expect(shown.android.pressAction.id).toBe('default');
    expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
  }
});

test('a refused permission schedules nothing', async () => {
  settings.mockResolvedValueOnce(NEVER_ASKED).mockResolvedValue(status(AuthorizationStatus.DENIED));
  request.mockResolvedValue(status(AuthorizationStatus.DENIED));
  const { permission, replaceAll } = createNotifications();

  expect(await permission.state()).toBe('unasked');
  expect(await permission.request()).toBe(false);
  expect(await permission.state()).toBe('denied');
  await replaceAll([reminder(1)], 'Reminders');
  expect(created()).toEqual([]);
});

test('the list waits for the permission', async () => {
  settings.mockResolvedValueOnce(NEVER_ASKED);
  request.mockResolvedValue(status(AuthorizationStatus.AUTHORIZED));
  const { permission, replaceAll } = createNotifications();

  await replaceAll([reminder(1)], 'Reminders');
  expect(created()).toEqual([]);
  expect(await permission.request()).toBe(true);
  expect(created()).toMatchObject([{ id: 'in-1' }]);
});

test('a failure is reported, and of two replacements after it the last wins', async () => {
  native.getTriggerNotificationIds.mockRejectedValueOnce(new Error('Database locked'));
  const { replaceAll } = createNotifications();

  await expect(replaceAll([reminder(1)], 'Reminders')).rejects.toThrow('Database locked');
  await Promise.all([replaceAll([reminder(2)], 'Reminders'), replaceAll([reminder(3)], 'Reminders')]);

  expect(new Set(created().map(({ id }) => id))).toEqual(new Set(['in-3']));
});

test('a cold-start tap waits for a listener and arrives once; a later showing arrives again', async () => {
  const { replaceAll, onTap } = createNotifications();
  await replaceAll([reminder(1)], 'Reminders');
  await replaceAll([{ ...reminder(2), id: 'in-1' }], 'Reminders');
  const [first, moved] = created();
  const listener = jest.fn();

  inForeground.mock.lastCall?.[0]({ type: EventType.PRESS, detail: { notification: first } });
  initial.mockResolvedValue({ notification: first!, pressAction: { id: 'default' } });
  onTap(listener);
  await inBackground.mock.lastCall?.[0]({ type: EventType.DISMISSED, detail: { notification: moved } });
  await new Promise((resolve) => setTimeout(resolve));
  expect(listener.mock.calls).toEqual([[{ id: 'in-1', data: { customerId: 'ada' } }]]);

  await inBackground.mock.lastCall?.[0]({ type: EventType.PRESS, detail: { notification: moved } });
  expect(listener).toHaveBeenCalledTimes(2);
});

test('a tap that only launched the app arrives too', async () => {
  const { replaceAll, onTap } = createNotifications();
  await replaceAll([reminder(1)], 'Reminders');
  initial.mockResolvedValue({ notification: created()[0]!, pressAction: { id: 'default' } });

  expect(await new Promise(onTap)).toMatchObject({ id: 'in-1' });
});
