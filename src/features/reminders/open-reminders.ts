import { compareText } from '@/core/dates';
import { signOf } from '@/core/decimal';
import type { Formatter } from '@/core/format/formatter';
import type { Customer, Reminder } from '@/core/records';
import type { Intent } from '@/src/data/saving';
import type { Tables } from '@/src/data/state';
import type { Translate } from '@/src/i18n';
import type { PlannedNotification } from '@/src/services/notifications';

type Sources = Pick<Tables, 'reminders' | 'customers'>;

export interface OpenReminder {
  reminder: Reminder;
  customer: Customer;
}

function unfinished({ reminders, customers }: Sources): OpenReminder[] {
  return reminders.all().flatMap((reminder) => {
    const customer = !reminder.done && !reminder.deleted && customers.get(reminder.customerId);
    return customer ? { reminder, customer } : [];
  });
}

const isOwed = ({ customer }: OpenReminder): boolean => signOf(customer.balance) > 0;

/** The reminders that still have a debt to chase, soonest first. */
export function openReminders(sources: Sources): OpenReminder[] {
  return unfinished(sources)
    .filter(isOwed)
    .sort((first, second) => compareText(first.reminder.remindAt, second.reminder.remindAt));
}

export function reminderChange(
  { id, customerId, remindAt }: Reminder,
  change: Partial<Pick<Reminder, 'done' | 'deleted'>>,
): Intent<'reminder.save'> {
  return { type: 'reminder.save', data: { id, customerId, remindAt, ...change } };
}

/** Finishes the reminders whose debt is paid, so that the customer's next debt does not wake them. */
export function finishPaidReminders(sources: Sources): Intent<'reminder.save'>[] {
  return unfinished(sources)
    .filter((each) => !isOwed(each))
    .map(({ reminder }) => reminderChange(reminder, { done: true }));
}

export function notificationOf(
  { reminder, customer }: OpenReminder,
  t: Translate,
  format: Formatter,
): PlannedNotification {
  return {
    id: reminder.id,
    at: Date.parse(reminder.remindAt),
    title: t('reminders.notification.title', { name: customer.name, amount: format.money(customer.balance) }),
    body: reminder.message || t('reminders.notification.body'),
    data: { customerId: customer.id },
  };
}
