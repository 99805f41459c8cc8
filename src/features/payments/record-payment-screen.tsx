import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailedState, LoadingState } from '@/src/components/feedback';
import { Page } from '@/src/components/layout';
import { useCorrection } from '@/src/features/sync';
import { useBooksState, useHistory } from '@/src/providers';

import { PayerList } from './payer-list';
import { PaymentForm } from './payment-form';

export function RecordPaymentScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ customerId?: string; docId?: string }>();
  const corrected = useCorrection('payment.create');
  const [customerId, setCustomerId] = useState(corrected?.customerId ?? params.customerId ?? '');
  const customer = useBooksState(({ customers }) => customers.get(customerId));
  const docId = corrected?.docId ?? params.docId;

  // Only an invoice that is this customer's, and still open, can be paid first.
  const invoice = useHistory(
    async (history) => {
      const open = docId ? (await history.openEntries([customerId])).get(customerId) : [];
      return open?.find(({ id, kind }) => id === docId && kind === 'invoice') ?? null;
    },
    [customerId, docId],
  );

  if (!customer) return <PayerList onPick={setCustomerId} />;
  if (docId && invoice.data === undefined) {
    return (
      <Page title={t('payments.title')}>
        {invoice.error ? <FailedState error={invoice.error} onRetry={invoice.retry} /> : <LoadingState />}
      </Page>
    );
  }
  return (
    <PaymentForm
      customer={customer}
      invoice={invoice.data?.customerId === customer.id ? invoice.data : null}
      corrected={corrected}
      onChangeCustomer={setCustomerId}
    />
  );
}
