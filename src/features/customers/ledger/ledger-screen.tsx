import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOf } from '@/core/decimal';
import { isDocumentEntry, type Entry } from '@/core/entries';
import type { LedgerRow } from '@/core/ledger';
import type { Customer } from '@/core/records';
import { BlankState, FailedState, LoadingState, useToast } from '@/src/components/feedback';
import { ItemList, Page, Row } from '@/src/components/layout';
import { Button, ButtonRow, IconButton, SectionHeading, Shortcut } from '@/src/components/ui';
import { documentRoute, paymentRoute } from '@/src/features/documents/routes';
import { useVoid } from '@/src/features/documents/use-void';
import { CustomerReminders } from '@/src/features/reminders/customer-reminders';
import { useFormat } from '@/src/i18n';
import { useBooks, useBooksState, useLatest, useMay, useToday } from '@/src/providers';

import { CallButton } from '../call-button';
import { CustomerMissing } from '../customer-missing';
import { BalanceCard } from './balance-card';
import { EntryRow } from './entry-row';
import { LedgerNotices } from './ledger-notices';
import { LedgerSheets, type LedgerSheet } from './ledger-sheets';
import { useLedger } from './use-ledger';

export function LedgerScreen(): ReactElement {
  const { id, remind } = useLocalSearchParams<{ id: string; remind?: string }>();
  const customer = useBooksState(({ customers }) => customers.get(id));
  return customer ? <Ledger key={id} customer={customer} toRemind={remind === '1'} /> : <CustomerMissing />;
}

interface LedgerProps {
  customer: Customer;
  /** Opens with the reminder's message, if there is still a debt. */
  toRemind: boolean;
}

function Ledger({ customer, toRemind }: LedgerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const today = useToday();
  const { history } = useBooks();
  const isOwner = useMay('own');
  const { mayVoid, askToVoid, voidSheet } = useVoid();
  const { data, error, retry } = useLedger(customer);
  const { id, name, phone } = customer;
  const owes = signOf(customer.balance) > 0;
  const [sheet, setSheet] = useState<LedgerSheet | null>(toRemind ? { name: 'send' } : null);
  if (!owes && (sheet?.name === 'send' || sheet?.name === 'reminder')) setSheet(null);

  const voidAdjustment = useLatest((entry: Entry) =>
    history.fact(entry.id, entry.date).then((fact) => fact && askToVoid(fact), toast.fail),
  );

  const renderItem = useCallback(
    (row: LedgerRow) => {
      const { entry } = row;
      const route = isDocumentEntry(entry)
        ? documentRoute(entry)
        : entry.kind === 'payment' && paymentRoute(entry);
      const voiding = mayVoid && !entry.voided ? () => void voidAdjustment(entry) : undefined;
      return <EntryRow row={row} today={today} onPress={route ? () => router.push(route) : voiding} />;
    },
    [mayVoid, today, voidAdjustment],
  );

  const rows = error ? [] : (data?.rows ?? []);
  const header = (
    <>
      <BalanceCard customer={customer} />
      <LedgerNotices customer={customer} writeOffs={data?.writeOffs ?? []} onUndo={voidAdjustment} />
      <Row gap={1}>
        {!customer.deleted && (
          <Shortcut
            icon="cart-plus"
            label={t('customers.ledger.newSale')}
            onPress={() => router.push(`/sell?customerId=${id}`)}
          />
        )}
        {owes && (
          <Shortcut
            icon="message-text-outline"
            label={t('reminders.send')}
            onPress={() => setSheet({ name: 'send' })}
          />
        )}
        {owes && isOwner && (
          <Shortcut
            icon="alarm-plus"
            label={t('reminders.set')}
            onPress={() => setSheet({ name: 'reminder' })}
          />
        )}
        <Shortcut
          icon="file-document-outline"
          label={t('customers.ledger.statement')}
          onPress={() => router.push(`/customers/${id}/statement`)}
        />
      </Row>
      <CustomerReminders
        customer={customer}
        onEdit={(reminder) => setSheet({ name: 'reminder', reminder })}
      />
      {rows.length > 0 && <SectionHeading title={t('customers.ledger.title')} />}
    </>
  );

  function inPlaceOfRows(): ReactElement {
    if (error) return <FailedState error={error} onRetry={retry} />;
    // A customer with a last entry has rows, which are still on their way to this phone.
    if (!data || customer.lastEntry) return <LoadingState />;
    return (
      <BlankState
        icon="notebook-outline"
        title={t('customers.ledger.emptyTitle')}
        message={t('customers.ledger.emptyMessage')}
      />
    );
  }

  return (
    <Page
      title={name}
      subtitle={phone && format.leftToRight(phone)}
      scroll={false}
      actions={
        <>
          {phone ? <CallButton name={name} phone={phone} /> : null}
          <IconButton
            icon="dots-vertical"
            label={t('common.moreOptions')}
            onPress={() => setSheet({ name: 'menu' })}
          />
        </>
      }
      footer={
        <ButtonRow>
          {!customer.deleted && (
            <Button
              variant="secondary"
              label={t('customers.ledger.addDebt')}
              onPress={() => router.push(`/quick?customerId=${id}`)}
            />
          )}
          <Button
            icon="hand-coin-outline"
            label={t('payments.title')}
            onPress={() => router.push(`/pay?customerId=${id}`)}
          />
        </ButtonRow>
      }
    >
      <ItemList
        items={rows}
        keyOf={({ key }) => key}
        renderItem={renderItem}
        header={header}
        empty={inPlaceOfRows()}
      />
      {sheet && <LedgerSheets customer={customer} sheet={sheet} onChange={setSheet} />}
      {voidSheet}
    </Page>
  );
}
