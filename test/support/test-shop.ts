/** One shop's books in memory, for testing the rules with no phone and no server. */
import { randomUUID } from 'node:crypto';

import { planWrite } from '@/core/apply/plan-write';
import { factsIn } from '@/core/collections';
import { instantAt } from '@/core/dates';
import { entryOf } from '@/core/entries';
import { ledgerRows } from '@/core/ledger';
import { WorkingSet } from '@/core/working-set';
import { parseCommand } from '@/core/writes';
import { EMPTY_BOOKS } from '@/dev/stand-ins/memory-shop';

export const TODAY = '2027-03-10';
export const SHOP = {
  name: 'Corner Shop',
  currency: 'NGN',
  language: 'en',
  timeZone: 'Africa/Lagos',
  defaultTaxRate: '0',
};

export const line = (qty, unitPrice, more = {}) => ({
  name: 'Item',
  qty,
  unitPrice,
  discountPct: '0',
  ...more,
});
export const cash = (amount) => [{ method: 'cash', amount }];
export const saleData = (lines, more = {}) => ({
  ...{ id: randomUUID(), type: 'invoice', date: TODAY, currency: 'NGN', fxRate: '1', taxRate: '0' },
  ...{ lines, tenders: [], ...more },
});

export async function testShop({ premium = true } = {}) {
  const books = new WorkingSet(EMPTY_BOOKS);
  const owner = randomUUID();
  let time = Date.parse(`${TODAY}T08:00:00Z`);

  /** Applies a write, and answers with the id of its record. */
  const write = async (type, data, context = {}) => {
    const at = instantAt((time += 1_000));
    const command = parseCommand({
      type,
      data: { id: randomUUID(), date: TODAY, tempNumber: 'K7QF-0001', ...data },
    });
    const who = { uid: owner, email: 'owner@example.com', deviceId: 'phone', writeId: randomUUID() };
    books.commit(
      (await planWrite(books, command, { ...who, at, now: at, numbering: 'final', ...context })).changes,
    );
    return command.data.id;
  };
  const get = (id) =>
    Object.values(books.changes())
      .flat()
      .find((record) => record.id === id);
  const businessId = await write('business.save', SHOP);
  const setPremium = (premiumUntil) => books.commit({ businesses: [{ ...get(businessId), premiumUntil }] });
  if (premium) setPremium('2028-01-01T00:00:00.000Z');
  const customerId = await write('customer.save', { name: 'Ada' });

  return {
    ...{ books, write, get, businessId, customerId, setPremium },
    now: () => instantAt(time),
    sell: (lines, more = {}, context = {}) =>
      write('sale.create', saleData(lines, { customerId, ...more }), context),
    pay: (amount, more = {}) => write('payment.create', { customerId, amount, method: 'cash', ...more }),
    adjust: (kind, amount, more = {}) => write('adjustment.create', { customerId, kind, amount, ...more }),
    takeBack: (refDocId, qty, more = {}) =>
      write('return.create', { refDocId, lines: [{ index: 0, qty }], ...more }),
    balance: () => get(customerId).balance,
    ledger: () => ledgerRows(factsIn(books.changes()).map(entryOf)),
    hire: async (role, more = {}) => {
      const uid = randomUUID();
      const id = await write('member.save', {
        email: `${uid}@example.com`,
        role,
        maxDiscountPct: '10',
        canVoid: false,
        ...more,
      });
      books.commit({ members: [{ ...get(id), uid, status: 'active' }] });
      return { uid, memberId: id };
    },
  };
}

/** The code that a promise is refused with. */
export const refusalOf = (promise) =>
  promise.then(
    () => 'accepted',
    (error) => error.problem?.code ?? Promise.reject(error),
  );
