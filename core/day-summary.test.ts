import { describe, expect, test } from 'vitest';

import { TODAY, cash, line, testShop } from '@/test/support/test-shop';

import { factsIn } from './collections';
import { reconcileDrawer, sumDay } from './day-summary';

const LAST_YEAR = '2026-02-01';
const IN_EUROS = { currency: 'EUR', fxRate: '1.1' };

function getTotals(shop, day = TODAY) {
  return sumDay(factsIn(shop.books.changes()), { day, uid: null }, 'NGN');
}

describe('money in and out', () => {
  test('a split payment counts under each method, as one sale', async () => {
    const shop = await testShop();
    await shop.sell([line('1', '100')], { tenders: [...cash('30'), { method: 'card', amount: '70' }] });
    expect(getTotals(shop)).toMatchObject({
      byKind: [{ kind: 'sale', factCount: 1, net: '100.00' }],
      byMethod: [
        { method: 'cash', net: '30.00' },
        { method: 'card', net: '70.00' },
      ],
    });
  });

  test('the unpaid part of a sale is new credit, not money in', async () => {
    const shop = await testShop();
    await shop.sell([line('1', '220')], { tenders: cash('150') });
    expect(getTotals(shop)).toMatchObject({ sales: '220.00', moneyIn: '150.00', creditGiven: '70.00' });
  });

  test('a repayment counts on its own date, not on the date of the invoice', async () => {
    const shop = await testShop();
    await shop.sell([line('1', '100')], { date: LAST_YEAR });
    await shop.pay('100');
    expect(getTotals(shop, LAST_YEAR).moneyIn).toBe('0.00');
    expect(getTotals(shop).byKind).toMatchObject([{ kind: 'repayment', moneyIn: '100.00' }]);
  });

  test('a refunded return and a refund of credit are money out', async () => {
    const shop = await testShop();
    const saleId = await shop.sell([line('2', '100')], { date: LAST_YEAR, tenders: cash('200') });
    await shop.takeBack(saleId, '1', { refundMethod: 'transfer' });
    await shop.adjust('refund', '25');
    expect(getTotals(shop).byKind).toMatchObject([{ kind: 'refund', factCount: 2, moneyOut: '125.00' }]);
  });

  test('a return on account, an opening balance and a write-off move no money', async () => {
    const shop = await testShop();
    await shop.takeBack(await shop.sell([line('2', '100')], { date: LAST_YEAR }), '1');
    await shop.adjust('opening', '500');
    await shop.adjust('write_off', '50');
    expect(getTotals(shop)).toMatchObject({ byKind: [], net: '0.00', creditGiven: '0.00' });
  });
});

describe('a void', () => {
  test('counts on its own date, and leaves the money of the original date unchanged', async () => {
    const shop = await testShop();
    const id = await shop.sell([line('1', '220')], { date: LAST_YEAR, tenders: cash('150') });
    await shop.write('document.void', { id });
    expect(getTotals(shop, LAST_YEAR).net).toBe('150.00');
    expect(getTotals(shop).byKind).toMatchObject([{ kind: 'void', moneyOut: '150.00' }]);
  });

  test('removes a sale from the total sold and from new credit', async () => {
    const shop = await testShop();
    await shop.write('document.void', { id: await shop.sell([line('1', '220')], { tenders: cash('150') }) });
    expect(getTotals(shop)).toMatchObject({ sales: '0.00', creditGiven: '0.00' });
  });

  test('of a refund is money in', async () => {
    const shop = await testShop();
    await shop.write('adjustment.void', { id: await shop.adjust('refund', '25', { date: LAST_YEAR }) });
    expect(getTotals(shop).byKind).toMatchObject([{ kind: 'void', moneyIn: '25.00', moneyOut: '0.00' }]);
  });

  test('is attributed to the person who voided', async () => {
    const shop = await testShop();
    const { uid } = await shop.hire('cashier', { canVoid: true });
    await shop.write('payment.void', { id: await shop.pay('40') }, { uid });
    const cashier = getTotals(shop).byPerson.find((person) => person.uid === uid);
    expect(cashier).toMatchObject({ moneyIn: '0.00', moneyOut: '40.00' });
  });
});

describe('foreign currency', () => {
  test('is converted in the totals, and kept apart in the cash', async () => {
    const shop = await testShop();
    await shop.sell([line('1', '300')], { tenders: cash('300') });
    await shop.sell([line('1', '100')], { ...IN_EUROS, tenders: cash('100') });
    expect(getTotals(shop)).toMatchObject({
      net: '410.00',
      cash: [
        { currency: 'NGN', net: '300.00' },
        { currency: 'EUR', net: '100.00' },
      ],
    });
  });

  test('is refunded in the currency of the sale', async () => {
    const shop = await testShop();
    const saleId = await shop.sell([line('2', '50')], { ...IN_EUROS, tenders: cash('100') });
    await shop.takeBack(saleId, '1', { refundMethod: 'cash' });
    expect(getTotals(shop).cash).toMatchObject([
      { currency: 'NGN', moneyOut: '0.00' },
      { currency: 'EUR', moneyOut: '50.00' },
    ]);
  });

  test('split between methods adds up to the amount in the ledger', async () => {
    const shop = await testShop();
    // Converted separately, each tender would round up to 0.06.
    await shop.sell([line('1', '0.10')], {
      ...IN_EUROS,
      tenders: [...cash('0.05'), { method: 'card', amount: '0.05' }],
    });
    expect(getTotals(shop)).toMatchObject({ sales: '0.11', moneyIn: '0.11' });
  });
});

test.each([
  { openingFloat: null, counted: null, expected: '80.00', variance: null },
  { openingFloat: '50.00', counted: '130.00', expected: '130.00', variance: '0.00' },
  { openingFloat: '50.00', counted: '129.99', expected: '130.00', variance: '-0.01' },
  { openingFloat: null, counted: '85.00', expected: '80.00', variance: '5.00' },
  { openingFloat: null, counted: '0.00', expected: '80.00', variance: '-80.00' },
])(
  'a float of $openingFloat and a count of $counted give a variance of $variance',
  ({ openingFloat, counted, expected, variance }) => {
    const flow = { currency: 'NGN', moneyIn: '100.00', moneyOut: '20.00', net: '80.00' };
    expect(reconcileDrawer(flow, { openingFloat, counted })).toMatchObject({ expected, variance });
  },
);
