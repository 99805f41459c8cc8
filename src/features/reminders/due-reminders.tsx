import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/src/components/layout';
import { Button, ListRow, RowGroup, SectionHeading } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';

import { DoneButton } from './done-button';
import { openLedgerToRemind, useDueCount, useOpenReminders, useReminderTime } from './use-reminders';

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_TAP = 20;

interface DueRemindersProps {
  /** For when the screen is hiding its figures from onlookers. */
  hideAmounts?: boolean;
}

/** A section with its own heading, or nothing while no reminder is due. It needs no notification permission. */
export function DueReminders({ hideAmounts }: DueRemindersProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const timeOf = useReminderTime();
  const open = useOpenReminders();
  const due = useDueCount(open);
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);

  if (due === 0) return null;
  return (
    <Column gap={2}>
      <SectionHeading title={t('reminders.due')} />
      <RowGroup testID="due-reminders">
        {open.slice(0, Math.min(due, limit)).map(({ reminder, customer }) => (
          <ListRow
            key={reminder.id}
            title={customer.name}
            subtitle={reminder.message || timeOf(reminder)}
            amount={hideAmounts ? undefined : format.money(customer.balance)}
            caption={t('common.owesYou')}
            tone="bad"
            onPress={() => openLedgerToRemind(customer.id)}
            action={<DoneButton reminder={reminder} customer={customer} />}
          />
        ))}
        {due > limit && (
          <Button
            variant="quiet"
            label={t('reminders.moreDue', { count: due - limit })}
            onPress={() => setLimit(limit + SHOWN_PER_TAP)}
          />
        )}
      </RowGroup>
    </Column>
  );
}
