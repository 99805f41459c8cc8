import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Day } from '@/core/dates';
import { signOf, unsigned } from '@/core/decimal';
import { ledgerWords } from '@/core/format/ledger-wording';
import type { LedgerRow } from '@/core/ledger';
import { Badge } from '@/src/components/ui';
import { joinDetails } from '@/src/features/paper/paper';
import { MarkedRow } from '@/src/features/sync';
import { useFormat } from '@/src/i18n';

interface EntryRowProps {
  row: LedgerRow;
  today: Day;
  onPress?: () => void;
}

export function EntryRow({ row, today, onPress }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { entry, amount, balance } = row;
  const formatDay = (day: Day): string => format.compactDay(day, today);
  const { title, detail } = ledgerWords(row, t, { ...format, day: formatDay });
  const isMain = row.part === 'amount' && !row.reversal;
  const isOpen = signOf(entry.open) > 0;
  const dueDate = isMain ? entry.dueDate : undefined;
  const isIdleDueDate = dueDate && (!isOpen || dueDate === entry.date);
  const after = { amount: format.money(unsigned(balance)) };
  const inWords =
    signOf(balance) < 0 ? t('customers.ledger.after.credit', after) : t('customers.ledger.after.owes', after);

  return (
    <MarkedRow
      recordId={entry.id}
      testID="ledger-row"
      title={title}
      subtitle={joinDetails([formatDay(row.date), isIdleDueDate ? null : detail, isMain ? entry.note : null])}
      badges={
        entry.voided
          ? !row.reversal && <Badge tone="soft" label={t('common.status.voided')} />
          : isOpen && dueDate && dueDate < today && <Badge tone="bad" label={t('common.overdue')} />
      }
      amount={format.signedMoney(amount)}
      tone={entry.voided ? 'soft' : signOf(amount) < 0 ? 'good' : 'ink'}
      subAmount={inWords}
      captionTone="soft"
      onPress={onPress}
    />
  );
}
