import { expect, test } from 'vitest';

import { paperShop } from '@/test/support/paper-shop';
import { cash, line } from '@/test/support/test-shop';

import { designInUse } from './designs';
import { narrowRow } from './paper';
import { paperText } from './paper-text';

test('a Premium design needs Premium, and an unknown one prints as the free one', () => {
  expect(designInUse('carbon', true)).toBe('carbon');
  expect(designInUse('carbon', false)).toBe('classic');
  expect(designInUse('constructor', true)).toBe('classic');
});

test('a narrow row folds its middle columns into small print', () => {
  const columns = [
    ['Customer', 'name'],
    ['Phone', 'text'],
    ['Days', 'figure'],
    ['Limit', 'figure'],
    ['Owes', 'figure'],
  ].map(([label, kind]) => ({ label, kind }));
  expect(narrowRow({ columns }, { cells: ['Ada', '0803', '12', '', '₦70'], note: 'Reminded' })).toEqual({
    name: 'Ada',
    detail: '0803 · Days 12 · Reminded',
    figure: '₦70',
  });
});

test('a message has the rows and the footer, and an SMS leaves them out', async () => {
  const shop = await paperShop({ footer: 'Thank you' });
  const paper = shop.paperOf(
    await shop.sell([line('2', '750', { name: 'Sugar' })], {
      type: 'receipt',
      customerId: null,
      tenders: cash('1500'),
    }),
  );
  const head = 'Corner Shop\nReceipt RCT-0001\nDate: 10 Mar 2027\nReference: K7QF-0001';
  const totals = 'Total: ₦1,500\nPaid (Cash): ₦1,500';

  expect(paperText(paper, 'full')).toBe(`${head}\n\nSugar (2 × ₦750): ₦1,500\n\n${totals}\n\nThank you`);
  expect(paperText(paper, 'brief')).toBe(`${head}\n\n${totals}`);
});

test('the message of a long voided invoice stays short and says VOID', async () => {
  const shop = await paperShop();
  const id = await shop.sell(Array(2000).fill(line('1', '10')));
  await shop.write('document.void', { id });
  const text = paperText(shop.paperOf(id), 'full');

  expect(text).toContain('Invoice INV-0001\nVOID');
  expect(text).toContain('2000 lines');
  expect(text.length).toBeLessThan(300);
});

test('a right-to-left name cannot reorder the figures after it', async () => {
  const shop = await paperShop();
  const paper = shop.paperOf(await shop.sell([line('2', '750', { name: 'سكر' })]));
  expect(paperText(paper, 'full')).toContain('\u2068سكر\u2069 (2 × ₦750): ₦1,500');
});
