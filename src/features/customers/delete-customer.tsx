import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOf, unsigned } from '@/core/decimal';
import type { Customer } from '@/core/records';
import { Sheet, useConfirm, useToast } from '@/src/components/feedback';
import { AppText, Button } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';
import { useBooks, useMay, useSave } from '@/src/providers';

import { AdjustmentSheet } from './adjustment-sheet';
import { markDeleted } from './customer-writes';

interface DeleteCustomerProps {
  customer: Customer;
  onDeleted: () => void;
}

export function DeleteCustomer({ customer, onDeleted }: DeleteCustomerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const { store } = useBooks();
  const { save } = useSave();
  const mayAdjust = useMay('void');
  const [step, setStep] = useState<'settle' | 'adjust' | null>(null);
  const { id, name, balance } = customer;
  const owes = signOf(balance) > 0;
  const kind = owes ? 'write_off' : 'refund';
  const close = (): void => setStep(null);

  async function remove(): Promise<void> {
    // Called straight after a write-off too, before this has rendered the new balance.
    const latest = store.getState().customers.get(id) ?? customer;
    if (signOf(latest.balance) !== 0) return setStep('settle');
    const confirmed = await confirm({
      title: t('customers.remove.title', { name }),
      message: t('customers.remove.message'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!confirmed || !(await save(markDeleted(latest, true))).ok) return;
    onDeleted();
    toast.show(t('customers.remove.done', { name }), {
      label: t('common.undo'),
      onPress: () => save(markDeleted(latest, false)),
    });
  }

  function takePayment(): void {
    close();
    router.push(`/pay?customerId=${id}`);
  }

  const words = { name, amount: format.money(unsigned(balance)) };
  return (
    <>
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t('customers.remove.action')}
        onPress={remove}
      />
      <Sheet visible={step === 'settle'} title={t('customers.remove.settleFirst')} onClose={close}>
        <AppText>{owes ? t('customers.remove.owes', words) : t('customers.remove.credit', words)}</AppText>
        {owes && <Button label={t('payments.title')} onPress={takePayment} />}
        {mayAdjust ? (
          <Button
            variant="secondary"
            label={t(`customers.adjust.title.${kind}`)}
            onPress={() => setStep('adjust')}
          />
        ) : (
          <AppText tone="soft">{t('customers.remove.askOwner')}</AppText>
        )}
      </Sheet>
      {step === 'adjust' && (
        <AdjustmentSheet kind={kind} customer={customer} onClose={close} onSaved={() => void remove()} />
      )}
    </>
  );
}
