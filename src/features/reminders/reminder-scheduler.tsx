import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useFormat } from '@/src/i18n';
import { useApi, useBooks, useBooksState, useLatest } from '@/src/providers';
import { useServices } from '@/src/services';
import type { PlannedNotification } from '@/src/services/notifications';

import { useAskOnce } from './notification-permission';
import { finishPaidReminders, notificationOf } from './open-reminders';
import { openLedgerToRemind, useOpenReminders } from './use-reminders';

/** Keeps the phone's notifications equal to the open reminders, for as long as a shop is open. */
export function ReminderScheduler(): null {
  const { notifications } = useServices();
  useSchedule();
  useFinishPaid();
  useEffect(
    () => notifications.onTap(({ data }) => data.customerId && openLedgerToRemind(data.customerId)),
    [notifications],
  );
  return null;
}

function useSchedule(): void {
  const { t } = useTranslation();
  const format = useFormat();
  const { notifications } = useServices();
  const { session } = useApi();
  const askOnce = useAskOnce();
  const open = useOpenReminders();
  const planned = useMemo(() => open.map((each) => notificationOf(each, t, format)), [open, t, format]);
  // Most sales change no reminder, and must cost no call to the system.
  const fingerprint = JSON.stringify(planned);

  // A failure is tried again on the next return to the foreground, and Home shows due reminders regardless.
  const schedule = useLatest((list: PlannedNotification[] = planned) => {
    notifications.replaceAll(list, t('reminders.title')).catch(console.error);
  });

  useEffect(() => schedule(), [fingerprint, schedule]);

  // The first reminder is the moment to ask, whether it was just set or has come to a new phone.
  const hasAny = planned.length > 0;
  useEffect(() => {
    if (hasAny) askOnce();
  }, [hasAny, askOnce]);

  useEffect(() => {
    const waking = AppState.addEventListener('change', (state) => state === 'active' && schedule());
    return () => waking.remove();
  }, [schedule]);

  useEffect(() => {
    const shopId = (): string | null | undefined => session.getState().account?.businessId;
    const opened = shopId();
    // Android also unmounts the app when it is merely closed, and reminders must outlive that.
    return () => {
      if (shopId() !== opened) schedule([]);
    };
  }, [session, schedule]);
}

function useFinishPaid(): void {
  const books = useBooks();
  // Part-way through a pull, a reminder can be here before the debt that it is about.
  const sources = useBooksState(({ reminders, customers, sync }) =>
    sync.busy ? null : { reminders, customers },
  );

  useEffect(() => {
    const writes = sources ? finishPaidReminders(sources) : [];
    // If this is not stored they stay silent all the same, and the next change tries again.
    if (writes.length > 0) books.save(writes).catch(() => undefined);
  }, [books, sources]);
}
