import { router } from 'expo-router';
import { useState } from 'react';

import type { Day } from '@/core/dates';
import { NO_MONEY, addMoney, signOf, subtractMoney, type Decimal } from '@/core/decimal';
import type { Entry } from '@/core/entries';
import { field } from '@/core/fields';
import type { Customer, Method } from '@/core/records';
import type { WriteData } from '@/core/writes';
import {
  rule,
  useFormValue,
  useLeaveGuard,
  useRuledForm,
  type RuledForm,
  type ValuesOf,
} from '@/src/components/forms';
import type { Intent } from '@/src/data/saving';
import { totalWrittenOff, writeOffsPaidBy } from '@/src/features/customers/account';
import { useWriteOffs } from '@/src/features/customers/use-write-offs';
import { useBooks, useHistory, useNewId, useToday } from '@/src/providers';

import { paymentPlan, type PaymentPlan } from './payment-plan';

const RULES = {
  amount: rule.decimal('money', field.positiveMoney),
  method: rule.choice<Method>('cash'),
  /** Null is today, also when the form stays open past midnight. */
  date: rule.choice<Day | null>(null),
  note: rule.optional(rule.text(field.note)),
  invoiceFirst: rule.flag,
  undoWriteOff: rule.flag,
};

export interface PaymentStart {
  customer: Customer;
  /** The open invoice that the seller came from. */
  invoice: Entry | null;
  /** A refused payment. Saving under its id replaces it. */
  corrected?: WriteData<'payment.create'>;
}

interface PaymentFormState {
  form: RuledForm<typeof RULES>;
  customer: Customer;
  /** Undefined while what is typed is not an amount, and so is `balanceAfter`. */
  amount?: Decimal;
  balanceAfter?: Decimal;
  date: Day;
  plan: PaymentPlan | null;
  /** The written-off debt that this payment would reach. */
  writtenOff: Decimal;
  /** For another customer. An amount that the seller typed stays. */
  suggestFor: (customer: Customer) => void;
  save: () => Promise<void>;
}

const debtOf = ({ balance }: Customer): Decimal | undefined => (signOf(balance) > 0 ? balance : undefined);

export function usePaymentForm({ customer: latest, invoice, corrected }: PaymentStart): PaymentFormState {
  const books = useBooks();
  const today = useToday();
  const [newId] = useNewId();
  const id = corrected?.id ?? newId;
  // Once saved, the balance includes this payment. The screen keeps the one from before while it slides away.
  const [payer, setPayer] = useState<Customer | null>(null);
  const customer = payer ?? latest;
  const [suggested, setSuggested] = useState(invoice?.open ?? debtOf(customer));
  const form = useRuledForm(RULES, {
    amount: suggested,
    ...corrected,
    invoiceFirst: Boolean(corrected?.docId),
  });
  const leave = useLeaveGuard(form.dirty);

  const amount = useFormValue(form, 'amount');
  const date = useFormValue(form, 'date') ?? today;
  const docId = useFormValue(form, 'invoiceFirst') ? invoice?.id : undefined;
  const isUndoing = useFormValue(form, 'undoWriteOff');

  const excess = amount ? subtractMoney(amount, customer.balance) : NO_MONEY;
  const reached = writeOffsPaidBy(excess, useWriteOffs(customer.id, signOf(excess) > 0).data ?? []);
  const undone = isUndoing ? reached : [];

  const writesFor = (values: Pick<ValuesOf<typeof RULES>, 'amount' | 'method' | 'note'>): Intent[] => [
    ...undone.map((writeOff): Intent => ({
      type: 'adjustment.void',
      data: { id: writeOff.id, date: today },
    })),
    { type: 'payment.create', data: { id, customerId: customer.id, date, docId, ...values } },
  ];

  const plan = useHistory(
    async () =>
      amount ? paymentPlan(await books.preview(writesFor({ amount, method: 'cash', note: null })), id) : null,
    [customer.id, amount, date, docId, undone.length],
  );

  return {
    form,
    customer,
    amount,
    date,
    balanceAfter: amount && subtractMoney(addMoney(customer.balance, totalWrittenOff(undone)), amount),
    // Whatever stops the preview stops the save too, which says why.
    plan: plan.error ? null : (plan.data ?? null),
    writtenOff: totalWrittenOff(reached),
    suggestFor(next) {
      if (amount === suggested) form.set('amount', debtOf(next) ?? null);
      setSuggested(debtOf(next));
    },
    save: form.submit(async (values) => {
      if (payer) return;
      await books.save(writesFor({ amount: values.amount, method: values.method, note: values.note }));
      setPayer(customer);
      leave(() => router.replace(`/payments/${id}?date=${date}&saved=1`));
    }),
  };
}
