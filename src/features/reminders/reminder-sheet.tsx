import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FIRST_DAY, instantAt, shiftDay } from '@/core/dates';
import { field } from '@/core/fields';
import type { Customer, Reminder } from '@/core/records';
import { Sheet, useToast } from '@/src/components/feedback';
import { Bound, BoundInput, DateField, TimeField, rule, useRuledForm } from '@/src/components/forms';
import { Button, ChoiceChips } from '@/src/components/ui';
import { useBooks, useClock, useNewId } from '@/src/providers';

import { instantOf, wallClockAt } from './reminder-times';
import { useEndReminder, useReminderTime } from './use-reminders';

const QUICK_DAYS = [
  ['tomorrow', 1],
  ['threeDays', 3],
  ['week', 7],
  ['month', 30],
] as const;

const RULES = {
  day: rule.choice(FIRST_DAY),
  time: rule.choice<string>('09:00'),
  message: rule.optional(rule.text(field.note)),
};

interface ReminderSheetProps {
  customer: Customer;
  /** Left out for a new one. */
  reminder?: Reminder;
  onClose: () => void;
}

export function ReminderSheet({ customer, reminder, onClose }: ReminderSheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const books = useBooks();
  const timeOf = useReminderTime();
  const end = useEndReminder();
  const [newId] = useNewId();
  const today = useClock((now) => wallClockAt(now).day);
  const form = useRuledForm(
    RULES,
    reminder ? { ...wallClockAt(reminder.remindAt), message: reminder.message } : { day: shiftDay(today, 1) },
  );
  const quickDays = QUICK_DAYS.map(([name, days]) => ({
    value: shiftDay(today, days),
    label: t(`reminders.in.${name}`),
  }));

  const save = form.submit(async ({ message, ...clock }) => {
    const remindAt = instantOf(clock);
    const isMoved = !reminder || remindAt !== instantOf(wallClockAt(reminder.remindAt));
    if (isMoved && remindAt <= instantAt(books.now())) {
      form.setError('time', t('reminders.form.past'));
      return false;
    }
    const id = reminder?.id ?? newId;
    await books.save([{ type: 'reminder.save', data: { id, customerId: customer.id, remindAt, message } }]);
    onClose();
    toast.show(t('reminders.form.saved', { when: timeOf({ remindAt }) }));
    return true;
  });

  return (
    <Sheet
      title={reminder ? t('reminders.edit') : t('reminders.set')}
      subtitle={t('reminders.form.about', { name: customer.name })}
      onClose={onClose}
      dirty={form.dirty}
      error={form.failure}
      footer={<Button label={t('reminders.form.save')} onPress={save} />}
    >
      <Bound form={form} name="day">
        {(control) => (
          <>
            <ChoiceChips scroll label={t('reminders.form.when')} options={quickDays} {...control} />
            <DateField label={t('common.date')} earliest={today} {...control} />
          </>
        )}
      </Bound>
      <Bound form={form} name="time">
        {(control) => <TimeField label={t('reminders.form.time')} {...control} />}
      </Bound>
      <BoundInput form={form} name="message" label={t('common.note')} hint={t('reminders.form.noteHint')} />
      {reminder && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('reminders.delete')}
          onPress={async () => (await end(reminder, 'deleted')) && onClose()}
        />
      )}
    </Sheet>
  );
}
