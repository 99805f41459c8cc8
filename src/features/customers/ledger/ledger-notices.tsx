import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOf } from '@/core/decimal';
import type { Entry } from '@/core/entries';
import type { Customer } from '@/core/records';
import { Notice } from '@/src/components/ui';
import type { RefusedWrite } from '@/src/data/state';
import { SyncNotice } from '@/src/features/sync';
import { openBackup } from '@/src/features/sync/sync-mark';
import { problemText, useFormat } from '@/src/i18n';
import { useBooksState, useMay, useSave } from '@/src/providers';

import { totalWrittenOff } from '../account';
import { markDeleted } from '../customer-writes';

interface LedgerNoticesProps {
  customer: Customer;
  writeOffs: readonly Entry[];
  onUndo: (writeOff: Entry) => unknown;
}

export function LedgerNotices({ customer, writeOffs, onUndo }: LedgerNoticesProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { save } = useSave();
  const mayUndo = useMay('void');
  const isArriving = useBooksState(({ sync }) => sync.progress !== null);
  const refused = useBooksState((state) => state.refused).filter(
    ({ write }) =>
      write.type !== 'reminder.save' && 'customerId' in write.data && write.data.customerId === customer.id,
  );
  const [lastWriteOff] = writeOffs;

  return (
    <>
      <SyncNotice recordId={customer.id} />
      {customer.deleted && (
        <Notice
          tone="soft"
          icon="trash-can-outline"
          message={t('customers.remove.notice')}
          action={{ label: t('customers.remove.restore'), onPress: () => save(markDeleted(customer, false)) }}
        />
      )}
      {refused.map((each) => (
        <RefusedEntry key={each.write.id} {...each} />
      ))}
      {lastWriteOff && signOf(customer.balance) < 0 && (
        <Notice
          tone="caution"
          message={t('customers.adjust.paidAfterAll', { amount: format.money(totalWrittenOff(writeOffs)) })}
          action={
            mayUndo
              ? { label: t('customers.adjust.undoWriteOff'), onPress: () => onUndo(lastWriteOff) }
              : undefined
          }
        />
      )}
      {isArriving && <Notice icon="cloud-download-outline" message={t('customers.ledger.arriving')} />}
    </>
  );
}

/** It has no row, since it is in no balance. */
function RefusedEntry({ write, refusal }: RefusedWrite): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words =
    write.type === 'payment.create'
      ? {
          title: t('customers.ledger.refusedPayment', { amount: format.money(write.data.amount) }),
          action: {
            label: t('customers.ledger.correct'),
            onPress: () => router.push(`/pay?correct=${write.id}`),
          },
        }
      : {
          title: t('customers.ledger.refusedEntry'),
          action: { label: t('sync.review'), onPress: openBackup },
        };
  return <Notice tone="bad" message={problemText(refusal, t)} {...words} />;
}
