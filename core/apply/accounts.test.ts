import { describe, expect, test, vi } from 'vitest';

import { dice } from '@/test/support/dice';
import { checkByRecount } from '@/test/support/recount';
import { TODAY, cash, line, refusalOf, testShop } from '@/test/support/test-shop';
import { randomCommand } from '@/test/support/trade';

import { factsIn } from '../collections';
import { entryOf } from '../entries';
import { debtTotals, ledgerRows, statementOf } from '../ledger';

describe('a sale', () => {
  test('with a shortfall is an invoice, due on its own date, and a payment settles it', async () => {
    const shop = await testShop();
    const id = await shop.sell([line('2', '100')], { type: 'receipt', taxRate: '10', tenders: cash('150') });
    expect(shop.get(id)).toMatchObject({
      number: 'INV-0001',
      total: '220.00',
      status: 'partial',
      due: '70.00',
      dueDate: TODAY,
    });
    await shop.pay('70');
    expect(shop.get(id)).toMatchObject({ status: 'paid', amountPaid: '220.00', due: '0.00' });
    expect(shop.ledger().map((row) => row.balance)).toEqual(['220.00', '70.00', '0.00']);
  });

  test.each([
    [{ customerId: null, tenders: cash('9.99') }, 'walk_in_unpaid'],
    [{ tenders: cash('10.01') }, 'overpaid'],
    [{ fxRate: '2' }, 'rate_not_allowed'],
    [{ currency: 'USD', fxRate: '1000000000000' }, 'too_large'],
    [{ customerId: '00000000-0000-4000-8000-000000000000' }, 'customer_unknown'],
  ])('%j is refused, and takes no number', async (more, code) => {
    const shop = await testShop();
    expect(await refusalOf(shop.sell([line('1', '10')], more))).toBe(code);
    const id = await shop.sell([line('1', '10')], { type: 'receipt', tenders: cash('10') });
    expect(shop.get(id).number).toBe('RCT-0001');
  });

  test("cannot take another fact's id", async () => {
    const shop = await testShop();
    expect(await refusalOf(shop.sell([line('1', '10')], { id: await shop.pay('5') }))).toBe('id_taken');
  });

  test('in another currency is not rounded, and is settled to the cent', async () => {
    const shop = await testShop();
    const id = await shop.sell([line('1', '10')], { currency: 'USD', fxRate: '129.37', roundTo: '50' });
    for (const amount of ['500', '500', '293.69']) await shop.pay(amount);
    expect(shop.get(id)).toMatchObject({ status: 'partial', amountPaid: '9.99', due: '0.01' });
    await shop.pay('0.01');
    expect([shop.get(id).status, shop.balance()]).toEqual(['paid', '0.00']);
  });
});

describe('allocation', () => {
  test('invoices are rounded one by one', async () => {
    const shop = await testShop();
    for (const price of ['8.37', '16.72']) await shop.sell([line('1.2', price)]);
    expect(shop.balance()).toBe('30.10');
  });

  test('payments settle the oldest invoice first', async () => {
    const shop = await testShop();
    const [first, second] = [await shop.sell([line('1', '40')]), await shop.sell([line('1', '90')])];
    await shop.pay('15');
    expect(shop.get(await shop.pay('115')).allocations).toEqual([
      { docId: first, amount: '25.00' },
      { docId: second, amount: '90.00' },
    ]);
  });

  test('a payment that names an invoice settles that one first', async () => {
    const shop = await testShop();
    const [first, second] = [await shop.sell([line('1', '40')]), await shop.sell([line('1', '90')])];
    await shop.pay('100', { docId: second });
    expect([shop.get(first).due, shop.get(second).due]).toEqual(['30.00', '0.00']);
  });

  test('a deposit waits for the next invoice', async () => {
    const shop = await testShop();
    await shop.pay('30');
    expect(shop.balance()).toBe('-30.00');
    const id = await shop.sell([line('1', '100')]);
    expect(shop.get(id)).toMatchObject({ status: 'partial', due: '70.00' });
  });

  test('a back-dated debt takes the money that a later invoice had', async () => {
    const shop = await testShop();
    const id = await shop.sell([line('1', '50')]);
    await shop.pay('50');
    await shop.adjust('opening', '50', { date: '2026-12-01' });
    expect(shop.get(id)).toMatchObject({ status: 'unpaid', due: '50.00' });
  });

  test('a write-off cannot pass the debt', async () => {
    const shop = await testShop();
    await shop.sell([line('1', '50')]);
    expect(await refusalOf(shop.adjust('write_off', '50.01'))).toBe('write_off_too_large');
    await shop.adjust('write_off', '50');
    expect(shop.balance()).toBe('0.00');
  });

  test('a new entry, even a back-dated one, reads no settled history before it', async () => {
    const shop = await testShop();
    for (let round = 0; round < 20; round += 1) {
      await shop.sell([line('1', '10')], { date: '2027-01-01' });
      await shop.pay('10', { date: '2027-01-01' });
    }
    const open = await shop.sell([line('1', '10')]);
    const facts = vi.spyOn(shop.books, 'facts');
    const payment = await shop.pay('4');
    await shop.pay('4', { date: '2027-02-01' });
    expect(new Set(facts.mock.calls.flat(2))).toEqual(new Set([open, payment]));
  });

  test('credit is never set off against what others owe', () => {
    expect(debtTotals([{ balance: '500.00' }, { balance: '-200.00' }])).toEqual({
      owed: '500.00',
      debtors: 1,
      credit: '200.00',
    });
  });

  test.each([1, 2, 3, 4, 5, 6])(
    'random trade agrees with a plain recount after every write, seed %i',
    async (seed) => {
      const [shop, roll] = [await testShop(), dice(seed)];
      for (let step = 0; step < 200; step += 1) {
        const { customers, products = [], categories = [], ...rest } = shop.books.changes();
        const seen = { customers: customers.slice(0, 2), products, categories, facts: factsIn(rest) };
        const { type, data } = randomCommand(roll, seen, TODAY);
        await refusalOf(shop.write(type, data));
        checkByRecount(shop.books.changes());
      }
      const rows = ledgerRows(shop.books.changedFactsOf(shop.customerId).map(entryOf));
      expect(rows.length).toBeGreaterThan(20);
      expect(rows.at(-1).balance).toBe(shop.balance());
    },
  );
});

test('a statement already sent stays true after a void', async () => {
  const shop = await testShop();
  await shop.adjust('opening', '5', { date: '2027-01-31' });
  const id = await shop.sell([line('1', '100')], { date: '2027-02-01', tenders: cash('40') });
  await shop.pay('10', { date: '2027-02-28' });
  await shop.write('document.void', { id });

  const february = statementOf(shop.ledger(), { from: '2027-02-01', to: '2027-02-28' });
  expect(february).toMatchObject({ opening: '5.00', closing: '55.00' });
  expect(february.rows.map((row) => row.amount)).toEqual(['100.00', '-40.00', '-10.00']);
  expect(statementOf(shop.ledger(), { from: '2027-03-01', to: TODAY })).toMatchObject({
    opening: '55.00',
    closing: '-5.00',
  });
});
