import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_MONEY, signOf, unsigned, type Decimal } from '@/core/decimal';
import { Bound, BoundInput, DateField, MethodChips, SwitchRow } from '@/src/components/forms';
import { Page } from '@/src/components/layout';
import { Button, Card, Fold, Icon, ListRow, Notice, RowGroup } from '@/src/components/ui';
import { CustomerPicker } from '@/src/features/customers/customer-picker';
import { useCustomerRow } from '@/src/features/customers/customer-row';
import { useMark } from '@/src/features/sync';
import { problemText, useFormat } from '@/src/i18n';
import { useMay, useToday } from '@/src/providers';

import { PlanCard } from './plan-card';
import { usePaymentForm, type PaymentStart } from './use-payment-form';

interface PaymentFormProps extends PaymentStart {
  onChangeCustomer: (customerId: string) => void;
}

export function PaymentForm({ onChangeCustomer, ...start }: PaymentFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const getRowProps = useCustomerRow();
  const today = useToday();
  const mayUndo = useMay('void');
  const [isPicking, setPicking] = useState(false);
  const { invoice, corrected } = start;
  const mark = useMark(corrected?.id ?? '');
  const { form, customer, amount, balanceAfter, date, plan, writtenOff, suggestFor, save } =
    usePaymentForm(start);

  function describeBalance(balance: Decimal): string {
    if (signOf(balance) === 0) return t('payments.after.settled');
    const params = { amount: format.money(unsigned(balance)) };
    return signOf(balance) > 0 ? t('payments.after.owes', params) : t('payments.after.credit', params);
  }

  const writeOffParams = { amount: format.money(writtenOff) };
  const undoOffer = mayUndo ? (
    <Card>
      <Bound form={form} name="undoWriteOff">
        {(control) => (
          <SwitchRow
            label={t('customers.adjust.undoWriteOff')}
            hint={t('payments.writeOff.hint', writeOffParams)}
            {...control}
          />
        )}
      </Bound>
    </Card>
  ) : (
    <Notice message={t('payments.writeOff.askOwner', writeOffParams)} />
  );

  return (
    <Page
      title={t('payments.title')}
      error={form.failure}
      footer={
        <Button
          label={amount ? t('payments.saveAmount', { amount: format.money(amount) }) : t('payments.save')}
          onPress={save}
        />
      }
    >
      {mark && mark !== 'pending' && (
        <Notice tone="bad" title={t('common.refused')} message={problemText(mark.refusal, t)} />
      )}
      <RowGroup>
        <ListRow
          {...getRowProps(customer)}
          leading={null}
          trailing={<Icon name="chevron-down" size={20} tone="soft" />}
          onPress={() => setPicking(true)}
        />
      </RowGroup>
      <BoundInput
        form={form}
        name="amount"
        label={t('common.amount')}
        hint={balanceAfter && describeBalance(balanceAfter)}
        large
        autoFocus
      />
      {writtenOff !== NO_MONEY && undoOffer}
      <Bound form={form} name="method">
        {(control) => <MethodChips {...control} />}
      </Bound>
      {invoice && (
        <Bound form={form} name="invoiceFirst">
          {(control) => (
            <SwitchRow
              label={t('payments.invoiceFirst')}
              hint={t('payments.invoiceFirstHint', {
                amount: format.money(invoice.open),
                number: format.leftToRight(invoice.number ?? ''),
              })}
              {...control}
            />
          )}
        </Bound>
      )}
      {plan && <PlanCard {...plan} />}
      <Fold label={t('payments.more')} startOpen={Boolean(corrected)}>
        <DateField
          label={t('common.date')}
          latest={today}
          value={date}
          onChange={(day) => form.set('date', day)}
        />
        <BoundInput form={form} name="note" label={t('common.note')} hint={t('payments.noteHint')} />
      </Fold>
      <CustomerPicker
        visible={isPicking}
        selectedId={customer.id}
        onPick={(next) => {
          suggestFor(next);
          onChangeCustomer(next.id);
        }}
        onClose={() => setPicking(false)}
      />
    </Page>
  );
}
