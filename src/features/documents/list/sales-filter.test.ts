import { expect, test } from 'vitest';

import { paperShop } from '@/test/support/paper-shop';
import { TODAY, cash, line } from '@/test/support/test-shop';

import { salesMatcher, insertDayHeadings } from './sales-filter';

const shop = await paperShop();
const lines = [line('1', '10')];
await shop.sell(lines, { date: '2027-03-01', dueDate: '2027-03-09', tenders: cash('4') });
await shop.sell(lines, { dueDate: TODAY, tempNumber: 'ZX9B-0012' });
await shop.sell(lines, { type: 'receipt', customerId: null, tenders: cash('10') });
await shop.write('document.void', { id: await shop.sell(lines, { dueDate: '2027-03-01' }) });
const entries = shop.entries().sort((a, b) => a.createdAt.localeCompare(b.createdAt));

test.each([
  [{ status: 'overdue' }, ['INV-0001']],
  [{ status: 'unpaid' }, ['INV-0002']],
  [{ status: 'voided' }, ['INV-0004']],
  [{ type: 'receipt' }, ['RCT-0003']],
  [{ search: 'rct 3' }, ['RCT-0003']],
  [{ search: 'zx9b-0012' }, ['INV-0002']],
  [{ search: 'ada', status: 'partial' }, ['INV-0001']],
  [{ search: 'okafor' }, ['INV-0001', 'INV-0002', 'INV-0004']],
])('%o finds %o', (filter, numbers) => {
  const matches = salesMatcher(
    { search: '', type: null, status: null, ...filter },
    TODAY,
    () => 'Mrs Okafor',
  );
  expect(entries.filter(matches).map(({ number }) => number)).toEqual(numbers);
});

test('each day is named once', () => {
  expect(insertDayHeadings(entries).map((item) => item.number ?? item)).toEqual([
    '2027-03-01',
    'INV-0001',
    TODAY,
    'INV-0002',
    'RCT-0003',
    'INV-0004',
  ]);
});
