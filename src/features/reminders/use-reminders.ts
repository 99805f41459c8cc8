import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reminder } from '@/core/records';
import { useToast } from '@/src/components/feedback';
import { useFormat } from '@/src/i18n';
import { useBooksState, useClock, useSave } from '@/src/providers';

import { openReminders, reminderChange, type OpenReminder } from './open-reminders';
import { reminderTimeText, wallClockAt } from './reminder-times';

/** Always empty for staff: only the owner's phones receive reminders. */
export function useOpenReminders(): OpenReminder[] {
  const sources = useBooksState(({ reminders, customers }) => ({ reminders, customers }));
  return useMemo(() => openReminders(sources), [sources]);
}

/** How many of these, counted from the first, have reached their time. */
export function useDueCount(open: readonly OpenReminder[]): number {
  return useClock((now) => open.filter(({ reminder }) => Date.parse(reminder.remindAt) <= now).length);
}

export function useReminderTime(): (reminder: Pick<Reminder, 'remindAt'>) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useClock((now) => wallClockAt(now).day);
  return ({ remindAt }) => reminderTimeText(remindAt, today, t, format);
}

/** Marks a reminder done or deleted, with a way to undo it. Answers whether that was saved. */
export function useEndReminder(): (reminder: Reminder, how: 'done' | 'deleted') => Promise<boolean> {
  const { t } = useTranslation();
  const toast = useToast();
  const { save } = useSave();
  return async (reminder, how) => {
    const { ok } = await save(reminderChange(reminder, { [how]: true }));
    const undo = { label: t('common.undo'), onPress: () => save(reminderChange(reminder, { [how]: false })) };
    if (ok) toast.show(t(`reminders.ended.${how}`), undo);
    return ok;
  };
}

export function openLedgerToRemind(customerId: string): void {
  router.push(`/customers/${customerId}?remind=1`);
}
