import fc from 'fast-check';
import { expect, test } from 'vitest';

import { cents } from '@/core/decimal';
import { paperShop, worded } from '@/test/support/paper-shop';
import { cash, line } from '@/test/support/test-shop';

import { settlementFigures } from './document-totals';

test("an invoice carries the shop's details, its terms and both of its numbers", async () => {
  const shop = await paperShop({
    address: '14 Balogun Street\nLagos',
    phone: '0803 123 4567',
    taxId: '2044',
    bank: { bankName: 'First Bank', accountName: null, accountNumber: '3081' },
    footer: 'Thank you',
  });
  const id = await shop.sell([line('2', '100')], {
    taxRate: '10',
    tenders: cash('150'),
    dueDate: '2027-03-24',
  });
  const paper = shop.paperOf(id, { customer: { name: 'Ada, renamed', phone: '0802 555 0101' } });

  expect(paper).toMatchObject({
    title: 'Invoice',
    number: 'INV-0001',
    fileName: 'Invoice INV-0001 Corner Shop',
    shop: { lines: ['14 Balogun Street', 'Lagos', '0803 123 4567', 'Tax ID 2044'] },
    party: { name: 'Ada' },
    sendTo: '+2348025550101',
    headline: { label: 'Amount due', value: '₦70' },
    notes: [{ heading: 'Bank details', lines: ['First Bank', '3081'] }],
    footer: ['Thank you'],
    stamp: null,
  });
  expect(worded(paper.facts)).toEqual(['Date 10 Mar 2027', 'Due date 24 Mar 2027', 'Reference K7QF-0001']);
  expect(worded(paper.totals)).toEqual([
    'Subtotal ₦200',
    'Tax 10% ₦20',
    'Total ₦220',
    'Paid (Cash) ₦150',
    'Amount due ₦70',
  ]);
});

test.each([
  [
    'included tax',
    '240',
    { taxRate: '20', taxIncluded: true },
    ['Before tax ₦200', 'Tax 20%, included in prices ₦40', 'Total ₦240'],
  ],
  [
    'rounding up',
    '1010',
    { taxRate: '18', roundTo: '1' },
    ['Subtotal ₦1,010', 'Tax 18% ₦181.80', 'Rounding +₦0.20', 'Total ₦1,192'],
  ],
  ['rounding down', '1010', { roundTo: '50' }, ['Subtotal ₦1,010', 'Rounding -₦10', 'Total ₦1,000']],
  ['neither', '12.5', {}, ['Total ₦12.50']],
])('totals with %s', async (_, price, terms, figures) => {
  const shop = await paperShop();
  expect(worded(shop.paperOf(await shop.sell([line('1', price)], terms)).totals).slice(0, -1)).toEqual(
    figures,
  );
});

test('the discount column is there only when a line has one', async () => {
  const shop = await paperShop();
  const cellsOf = async (lines) =>
    shop.paperOf(await shop.sell(lines)).tables[0].rows.map(({ cells }) => cells);
  expect(await cellsOf([line('0.5', '2.01')])).toEqual([['Item', '0.5', '₦2.01', '₦1.01']]);
  expect(await cellsOf([line('1', '5'), line('1', '4.45', { discountPct: '10' })])).toEqual([
    ['Item', '1', '₦5', '', '₦5'],
    ['Item', '1', '₦4.45', '10%', '₦4.01'],
  ]);
});

test("another currency shows its rate, and is settled in the shop's", async () => {
  const shop = await paperShop();
  const paper = shop.paperOf(
    await shop.sell([line('1', '10')], { currency: 'USD', fxRate: '129.37', tenders: cash('4') }),
  );
  expect(worded(paper.facts)).toContain('Exchange rate 1 USD = 129.37 NGN');
  expect(worded(paper.totals)).toEqual([
    'Total US$10',
    'Total in NGN ₦1,293.70',
    'Paid (US$4) ₦517.48',
    'Amount due ₦776.22',
  ]);
});

test('paid, returned and written off are separate figures, and a forgiven debt is not stamped paid', async () => {
  const shop = await paperShop();
  await shop.adjust('opening', '-5');
  const id = await shop.sell([line('4', '100')], { tenders: cash('150') });
  await shop.pay('70');
  await shop.takeBack(id, '1');
  await shop.adjust('write_off', '75');

  const paper = shop.paperOf(id);
  expect(worded(paper.totals)).toEqual([
    'Total ₦400',
    'Paid (Cash) ₦150',
    'Payments received ₦70',
    'Settled by returns ₦100',
    'Credit used ₦5',
    'Written off ₦75',
    'Amount due ₦0',
  ]);
  expect(paper.tables[0].rows[0].note).toBe('Returned: 1');
  expect(paper.stamp).toBeNull();
});

test('the printed figures add up to the total, in any currency', async () => {
  const amount = (most) => fc.integer({ min: 1, max: most }).map((units) => (units / 100).toFixed(2));
  const cases = fc.record({
    terms: fc.constantFrom({ roundTo: '0.05' }, { taxIncluded: true }, { currency: 'USD', fxRate: '1.2937' }),
    tenders: fc.array(
      amount(900).map((each) => cash(each)[0]),
      { maxLength: 3 },
    ),
    payment: amount(4000),
    returned: fc.constantFrom('0.333', '1', '3'),
  });
  await fc.assert(
    fc.asyncProperty(cases, async ({ terms, tenders, payment, returned }) => {
      const shop = await paperShop();
      const id = await shop.sell([line('3', '9.99')], { taxRate: '7.5', tenders, ...terms });
      await shop.pay(payment);
      await shop.takeBack(id, returned);
      const printed = settlementFigures(shop.stationery, shop.get(id)).map(({ value }) =>
        cents(value.slice(1)),
      );
      expect(printed.reduce((sum, each) => sum + each)).toBe(cents(shop.get(id).baseTotal));
    }),
    { seed: 7, numRuns: 60 },
  );
});

test('a credit note names its sale and says what became of the money', async () => {
  const shop = await paperShop();
  const id = await shop.sell([line('3', '100')], { type: 'receipt', tenders: cash('300') });
  const kept = shop.paperOf(await shop.takeBack(id, '1'));
  const handed = shop.paperOf(await shop.takeBack(id, '0.5', { refundMethod: 'transfer' }));

  expect(worded(kept.facts)).toContain('Original sale RCT-0001');
  expect(worded(kept.totals)).toEqual(['Total ₦100', 'Kept on account ₦100']);
  expect(worded(handed.totals)).toEqual(['Total ₦50', 'Handed back (Transfer) ₦50']);
  expect(shop.paperOf(id)).toMatchObject({
    stamp: { kind: 'paid' },
    notes: [{ lines: ['Goods worth ₦150 were returned.'] }],
  });
});

test('a voided invoice is stamped, asks for nothing and keeps its reason private', async () => {
  const shop = await paperShop();
  const id = await shop.sell([line('1', '100')]);
  await shop.write('document.void', { id, reason: 'Cannot be trusted' });

  const paper = shop.paperOf(id);
  expect(paper.stamp).toEqual({ kind: 'void', text: 'VOID' });
  expect(worded(paper.totals)).toEqual(['Total ₦100']);
  expect(JSON.stringify(paper)).not.toContain('trusted');
});

test('a refused sale claims neither a payment nor a debt', async () => {
  const shop = await paperShop();
  const paper = shop.paperOf(await shop.sell([line('1', '100')], { tenders: cash('40') }), {
    isRefused: true,
  });
  expect(paper.stamp).toEqual({ kind: 'void', text: 'REFUSED' });
  expect(worded(paper.totals)).toEqual(['Total ₦100']);
});
