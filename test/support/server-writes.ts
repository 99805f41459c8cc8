/** Everyday writes, with only what a test cares about spelled out. */
import type { PushReply } from '@/core/protocol';
import type { WriteType } from '@/core/writes';

import { shopSettings, uniqueEmail, write, type Reply, type TestWrite } from './server-client';

export const DAY = '2026-03-10';

type Made = { data: { id: string } };

export function minutesAgo(minutes: number): string {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}

export function customer(data: object = {}, at?: string) {
  return write('customer.save', { name: 'Ada Obi', ...data }, at);
}

export function product(data: object = {}, at?: string) {
  return write('product.save', { name: 'Rice', price: '100', ...data }, at);
}

export function line(qty: string, unitPrice: string, data: object = {}) {
  return { name: 'Item', qty, unitPrice, discountPct: '0', ...data };
}

export function cash(amount: string) {
  return [{ method: 'cash', amount }];
}

/** A walk-in receipt for 10 in cash, unless told otherwise. */
export function sale(data: object = {}, at?: string) {
  const terms = {
    tempNumber: 'K7QF-0001',
    type: 'receipt',
    date: DAY,
    currency: 'USD',
    fxRate: '1',
    taxRate: '0',
  };
  return write('sale.create', { ...terms, lines: [line('1', '10')], tenders: cash('10'), ...data }, at);
}

export function invoice(to: Made, total: string, data: object = {}) {
  return sale({ type: 'invoice', customerId: to.data.id, lines: [line('1', total)], tenders: [], ...data });
}

export function payment(from: Made, amount: string, data: object = {}) {
  return write('payment.create', { customerId: from.data.id, amount, method: 'cash', date: DAY, ...data });
}

export function adjustment(of: Made, kind: string, amount: string) {
  return write('adjustment.create', { customerId: of.data.id, kind, amount, date: DAY });
}

/** One of the sale's first line, unless told otherwise. */
export function returnOf(sold: Made, data: object = {}) {
  const lines = [{ index: 0, qty: '1' }];
  return write('return.create', {
    tempNumber: 'K7QF-0002',
    date: DAY,
    refDocId: sold.data.id,
    lines,
    ...data,
  });
}

export function voidOf({ type, data }: Made & { type: string }, date = DAY) {
  const subject = type.split('.')[0];
  return write(`${subject === 'payment' || subject === 'adjustment' ? subject : 'document'}.void`, {
    id: data.id,
    date,
  });
}

export function times<T>(count: number, make: (index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => make(index));
}

/** The record that a write made. */
export function recordOf<T extends { id: string }>(records: readonly T[] | undefined, made: Made): T {
  const record = records?.find(({ id }) => id === made.data.id);
  if (!record) throw new Error(`No record has the id ${made.data.id}`);
  return record;
}

/** For each write, `ok` or the code that it was refused with. */
export function outcomes({ body }: Reply<PushReply>): string[] {
  return body.results.map((result) => (result.ok ? 'ok' : result.error.code));
}

/** A refused call, as in `403 member_disabled`. */
export function refusal({ status, body }: Reply): string {
  return `${status} ${body.error?.code}`;
}

/** One good write of each type, after a `groundwork` of those that they refer to. */
export function oneOfEach(businessId: string): {
  groundwork: TestWrite[];
  writes: Record<WriteType, TestWrite>;
} {
  const [ada, rice] = [customer(), product({ cost: '61.37', trackStock: true })];
  const [customerId, productId] = [ada.data.id, rice.data.id];
  const bill = () => invoice(ada, '0', { lines: [line('2', '100', { productId })], tenders: cash('5') });
  const [returned, voided, paid, opening] = [
    bill(),
    bill(),
    payment(ada, '5'),
    adjustment(ada, 'opening', '9'),
  ];
  const terms = { email: uniqueEmail(), role: 'cashier', maxDiscountPct: '0', canVoid: false };
  return {
    groundwork: [ada, rice, returned, voided, paid, opening],
    writes: {
      'business.save': write('business.save', shopSettings({ id: businessId, address: '1 Market Road' })),
      'member.save': write('member.save', terms),
      'reminder.save': write('reminder.save', { customerId, remindAt: minutesAgo(-60), message: 'Call' }),
      'customer.save': customer({ phone: '0801', creditLimit: '500' }),
      'customer.remind': write('customer.remind', { id: customerId }),
      'product.save': product({ barcode: '5012345678900', reorderLevel: '5' }),
      'category.save': write('category.save', { name: 'Grains' }),
      'supplier.save': write('supplier.save', { name: 'Mill', note: 'Mondays' }),
      'stock.receive': write('stock.receive', { lines: [{ productId, qty: '3', unitCost: '61.37' }] }),
      'stock.adjust': write('stock.adjust', { productId, qtyDelta: '-1', note: 'Spilt' }),
      'sale.create': bill(),
      'payment.create': payment(ada, '1', { note: 'Thanks' }),
      'return.create': returnOf(returned),
      'adjustment.create': adjustment(ada, 'refund', '1'),
      'document.void': voidOf(voided),
      'payment.void': voidOf(paid),
      'adjustment.void': voidOf(opening),
    },
  };
}
