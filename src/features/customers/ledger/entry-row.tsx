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

/** Beside a longer balance, the word would shrink the digits until they could not be read. */
const LONGEST_WITH_WORDS = 12;

interface EntryRowProps {
  row: LedgerRow;
  today: Day;
  onPress?: () => void;
}

export function EntryRow({ row, today, onPress }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { entry, amount, balance } = row;
  const { title, detail } = ledgerWords(row, t, format);
  const isMain = row.part === 'amount' && !row.reversal;
  const isOpen = signOf(entry.open) > 0;
  const dueDate = isMain ? entry.dueDate : undefined;
  const isIdleDueDate = dueDate && (!isOpen || dueDate === entry.date);
  const day = row.date.slice(0, 4) === today.slice(0, 4) ? format.shortDay(row.date) : format.day(row.date);
  const after = { amount: format.money(unsigned(balance)) };
  const inWords =
    signOf(balance) < 0 ? t('customers.ledger.after.credit', after) : t('customers.ledger.after.owes', after);

  return (
    <MarkedRow
      recordId={entry.id}
      testID="ledger-row"
      title={title}
      subtitle={joinDetails([day, isIdleDueDate ? null : detail, isMain ? entry.note : null])}
      badges={
        entry.voided
          ? !row.reversal && <Badge tone="soft" label={t('common.status.voided')} />
          : isOpen && dueDate && dueDate < today && <Badge tone="bad" label={t('common.overdue')} />
      }
      amount={format.signedMoney(amount)}
      tone={entry.voided ? 'soft' : signOf(amount) < 0 ? 'good' : 'ink'}
      subAmount={after.amount.length > LONGEST_WITH_WORDS ? format.money(balance) : inWords}
      captionTone="soft"
      onPress={onPress}
    />
  );
}
