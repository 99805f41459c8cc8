import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_MONEY, compareDecimals } from '@/core/decimal';
import type { Entry } from '@/core/entries';
import { field } from '@/core/fields';
import type { Customer, Method } from '@/core/records';
import { FailedState, LoadingState, Sheet, useToast } from '@/src/components/feedback';
import { Bound, BoundInput, MethodChips, rule, useFormValue, useRuledForm } from '@/src/components/forms';
import { Button, Notice } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';
import { useBooks, useBooksState, useNewId } from '@/src/providers';

import { refundable, totalWrittenOff } from './account';
import { useWriteOffs } from './use-write-offs';

const RULES = {
  amount: rule.decimal('money', field.positiveMoney),
  method: rule.choice<Method>('cash'),
  note: rule.optional(rule.text(field.note)),
};

interface AdjustmentSheetProps {
  kind: 'write_off' | 'refund';
  customer: Customer;
  onClose: () => void;
  onSaved?: () => void;
}

export function AdjustmentSheet(props: AdjustmentSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const isRefund = props.kind === 'refund';
  const { data, error, retry } = useWriteOffs(props.customer.id, isRefund);
  // A write-off that has yet to arrive would lower what may be paid back.
  const isArriving = useBooksState(({ sync }) => isRefund && sync.progress !== null);

  if (!error && !isArriving) return data ? <AdjustmentForm {...props} writeOffs={data} /> : null;
  return (
    <Sheet title={t(`customers.adjust.title.${props.kind}`)} onClose={props.onClose}>
      {error ? (
        <FailedState error={error} onRetry={retry} />
      ) : (
        <LoadingState label={t('customers.ledger.arriving')} />
      )}
    </Sheet>
  );
}

function AdjustmentForm({
  kind,
  customer,
  writeOffs,
  onClose,
  onSaved,
}: AdjustmentSheetProps & { writeOffs: Entry[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const books = useBooks();
  const [id] = useNewId();
  const most = kind === 'refund' ? refundable(customer.balance, writeOffs) : customer.balance;
  const form = useRuledForm(RULES, { amount: most });
  const amount = useFormValue(form, 'amount');
  const title = t(`customers.adjust.title.${kind}`);
  const atMost = t('customers.adjust.atMost', { amount: format.money(most) });
  const isPossible = most !== NO_MONEY || form.busy;

  const save = form.submit(async ({ method, ...values }) => {
    if (compareDecimals(values.amount, most) > 0) {
      form.setError('amount', atMost);
      return false;
    }
    const entry = { id, kind, customerId: customer.id, date: books.today(), ...values };
    await books.save([
      { type: 'adjustment.create', data: { ...entry, ...(kind === 'refund' && { method }) } },
    ]);
    onClose();
    toast.show(t(`customers.adjust.done.${kind}`, { amount: format.money(values.amount) }));
    onSaved?.();
    return true;
  });
  const label = amount ? t(`customers.adjust.action.${kind}`, { amount: format.money(amount) }) : title;

  return (
    <Sheet
      title={title}
      subtitle={t(`customers.adjust.about.${kind}`)}
      onClose={onClose}
      dirty={form.dirty}
      error={form.failure}
      footer={isPossible && <Button label={label} onPress={save} />}
    >
      {writeOffs.length > 0 && (
        <Notice
          message={t('customers.adjust.writtenOff', { amount: format.money(totalWrittenOff(writeOffs)) })}
        />
      )}
      {isPossible && (
        <>
          <BoundInput form={form} name="amount" label={t('common.amount')} hint={atMost} large />
          {kind === 'refund' && (
            <Bound form={form} name="method">
              {(control) => <MethodChips label={t('customers.adjust.paidBackBy')} {...control} />}
            </Bound>
          )}
          <BoundInput form={form} name="note" label={t('common.note')} placeholder={t('common.optional')} />
        </>
      )}
    </Sheet>
  );
}
