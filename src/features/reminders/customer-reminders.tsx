import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Customer, Reminder } from '@/core/records';
import { Badge, IconDisc, RowGroup } from '@/src/components/ui';
import { MarkedRow } from '@/src/features/sync';

import { DoneButton } from './done-button';
import { NotificationsOff } from './notification-permission';
import { useDueCount, useOpenReminders, useReminderTime } from './use-reminders';

interface CustomerRemindersProps {
  customer: Customer;
  onEdit: (reminder: Reminder) => void;
}

export function CustomerReminders({ customer, onEdit }: CustomerRemindersProps): ReactElement | null {
  const { t } = useTranslation();
  const timeOf = useReminderTime();
  const open = useOpenReminders().filter((each) => each.customer.id === customer.id);
  const due = useDueCount(open);

  if (open.length === 0) return null;
  return (
    <>
      <RowGroup testID="customer-reminders">
        {open.map(({ reminder }, index) => (
          <MarkedRow
            key={reminder.id}
            recordId={reminder.id}
            leading={<IconDisc name="alarm" size={36} tone={index < due ? 'caution' : 'brand'} />}
            title={timeOf(reminder)}
            subtitle={reminder.message}
            badges={index < due && <Badge tone="caution" label={t('reminders.dueNow')} />}
            onPress={() => onEdit(reminder)}
            action={<DoneButton reminder={reminder} customer={customer} />}
          />
        ))}
      </RowGroup>
      {open.length > due && <NotificationsOff />}
    </>
  );
}
