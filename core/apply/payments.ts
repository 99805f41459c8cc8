/** Entries that change a balance without being a document. */
import { isSale } from '../collections';
import { NO_MONEY, cents } from '../decimal';
import { refuse } from '../errors';
import type { Adjustment, Payment } from '../records';
import type { WriteData } from '../writes';
import { post } from './posting';
import { mustFind, type Outcome, type Step } from './step';

type Shared = Omit<Payment, 'method' | 'docId'>;

function newEntry({ context }: Step, data: WriteData<'payment.create' | 'adjustment.create'>): Shared {
  return {
    id: data.id,
    customerId: data.customerId,
    amount: data.amount,
    date: data.date,
    note: data.note || null,
    unallocated: NO_MONEY,
    allocations: [],
    voided: null,
    createdAt: context.at,
    createdBy: context.uid,
  };
}

export async function createPayment(step: Step, data: WriteData<'payment.create'>): Promise<Outcome> {
  const { name } = await mustFind(step, 'customers', data.customerId);
  if (data.docId) {
    const [invoice] = await step.books.facts([data.docId]);
    if (!invoice || !isSale(invoice)) refuse('entry_unknown');
    if (invoice.customerId !== data.customerId) refuse('other_customer');
  }
  const payment: Payment = { ...newEntry(step, data), method: data.method, docId: data.docId ?? null };
  return {
    changes: await post(step, payment),
    deed: { action: 'payment.create', params: { name, amount: data.amount, targetDate: payment.date } },
  };
}

export async function createAdjustment(step: Step, data: WriteData<'adjustment.create'>): Promise<Outcome> {
  const { name, balance } = await mustFind(step, 'customers', data.customerId);
  if (data.kind === 'write_off' && cents(data.amount) > cents(balance)) refuse('write_off_too_large');
  const adjustment: Adjustment = {
    ...newEntry(step, data),
    kind: data.kind,
    method: data.kind === 'refund' ? (data.method ?? 'cash') : null,
    due: NO_MONEY,
    settledBy: [],
  };
  return {
    changes: await post(step, adjustment),
    deed: {
      action: `adjustment.${data.kind}`,
      params: { name, amount: data.amount, customerId: data.customerId },
    },
  };
}
