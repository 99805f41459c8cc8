import { expect, test } from 'vitest';

import { ALL_DAYS } from '@/core/dates';
import { statementOf } from '@/core/ledger';
import { paperText } from '@/src/features/paper/paper-text';
import { paperShop, worded } from '@/test/support/paper-shop';
import { TODAY, cash, line } from '@/test/support/test-shop';

import { coveredRange, statementPaper } from './statement-paper';

const shop = await paperShop();
await shop.adjust('opening', '500', { date: '2027-01-20' });
await shop.sell([line('1', '220')], { date: '2027-02-01', tenders: cash('150') });
await shop.pay('600', { date: '2027-02-28', note: 'Always late' });
await shop.sell([line('1', '9000')]);
const paperFor = (range) =>
  statementPaper(
    shop.stationery,
    { name: 'Ada' },
    statementOf(shop.ledger(), coveredRange(shop.ledger(), range, TODAY)),
  );

test('a past month has its own opening and closing, on paper and in the message', () => {
  const paper = paperFor({ from: '2027-02-01', to: '2027-02-28' });
  expect(paper.tables[0].rows.map(({ cells }) => cells)).toEqual([
    ['1 Feb 2027', 'Invoice INV-0001', '₦220', '', '₦720'],
    ['1 Feb 2027', 'Paid at sale INV-0001', '', '₦150', '₦570'],
    ['28 Feb 2027', 'Payment', '', '₦600', '-₦30'],
  ]);
  expect(worded(paper.totals)).toEqual([
    'Opening balance ₦500',
    'Charged ₦220',
    'Paid or credited ₦750',
    'Closing balance ₦30 in credit',
  ]);
  expect(paperText(paper, 'brief').match(/.* balance: .*/g)).toEqual([
    'Opening balance: ₦500',
    'Closing balance: ₦30 in credit',
  ]);
  expect(JSON.stringify(paper)).not.toContain('late');
});

test('all time runs from the first entry to today, and closes on the balance', () => {
  const paper = paperFor(ALL_DAYS);
  expect(worded(paper.facts)).toEqual(['Period 20 Jan – 10 Mar 2027', 'Opening balance ₦0']);
  expect(paper.headline.value).toBe(shop.stationery.format.money(shop.balance()));
  expect(coveredRange([], ALL_DAYS, TODAY)).toEqual({ from: TODAY, to: TODAY });
});

test('a period with no entries says so, and carries the balance through', () => {
  expect(paperFor({ from: '2027-01-21', to: '2027-01-31' })).toMatchObject({
    tables: [],
    headline: { value: '₦500' },
    notes: [{ lines: ['Nothing was bought or paid in this period.'] }],
  });
});
