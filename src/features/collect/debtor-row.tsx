import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAgeBand, type AgeBand } from '@/core/ageing';
import { dayIn, type Day } from '@/core/dates';
import { money } from '@/core/decimal';
import { Badge, IconButton, ListRow } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';

import type { Debtor } from './debtors';
import { formatAge } from './format-age';

interface DebtorRowProps {
  debtor: Debtor;
  /** With a band, the row shows the part of the debt in that band. */
  band: AgeBand | null;
  today: Day;
  timeZone: string;
  onRemind: (customerId: string) => void;
}

export function DebtorRow({ debtor, band, today, timeZone, onRemind }: DebtorRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { customer, daysLate, centsByBand } = debtor;
  const { id, name, balance, lastPaymentAmount, lastPaymentDate, remindedAt } = customer;
  const amount = band ? money(centsByBand[band]) : balance;
  const isWholeDebt = amount === balance;
  const remindedOn = remindedAt && dayIn(timeZone, Date.parse(remindedAt));
  const formatDay = (day: Day): string => format.compactDay(day, today);

  const lastPayment =
    lastPaymentAmount && lastPaymentDate
      ? t('customers.ledger.lastPayment', {
          amount: format.money(lastPaymentAmount),
          date: formatDay(lastPaymentDate),
        })
      : t('collect.noPayment');

  return (
    <ListRow
      title={name}
      subtitle={lastPayment}
      badges={
        remindedOn === today ? (
          <Badge tone="good" label={t('collect.remindedToday')} />
        ) : (
          remindedOn && <Badge label={t('collect.remindedOn', { date: formatDay(remindedOn) })} />
        )
      }
      amount={format.money(amount)}
      subAmount={isWholeDebt ? undefined : t('collect.ofBalance', { amount: format.money(balance) })}
      caption={isWholeDebt ? formatAge(daysLate, t) : undefined}
      tone={(band ?? getAgeBand(daysLate)) === 'notDue' ? undefined : 'bad'}
      testID="debtor-row"
      onPress={() => router.push(`/customers/${id}`)}
      action={
        <IconButton
          icon="message-text-outline"
          tone="brand"
          label={t('collect.remind', { name })}
          onPress={() => onRemind(id)}
        />
      }
    />
  );
}
