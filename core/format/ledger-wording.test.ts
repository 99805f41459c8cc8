import { expect, test } from 'vitest';

import { translatorFor } from '@/src/i18n/translator';

import type { Entry } from '../entries';
import { ledgerRows } from '../ledger';
import { formatterFor } from './formatter';
import { ledgerWords } from './ledger-wording';

const format = formatterFor({ language: 'en', country: 'NG', currency: 'NGN' });
const base = {
  id: 'a',
  date: '2027-01-05',
  createdAt: '2027-01-05T09:00:00.000Z',
  open: '0.00',
  customerId: 'c',
};

const wordsOf = (entry: Omit<Entry, keyof typeof base>) =>
  ledgerRows([{ ...base, ...entry }]).map((row) => ledgerWords(row, translatorFor('en'), format));

test('words a part-paid invoice and its void', () => {
  expect(
    wordsOf({
      kind: 'invoice',
      number: 'INV-0007',
      amount: '220.00',
      atCounter: '-150.00',
      method: 'cash',
      dueDate: '2027-01-19',
      voided: { date: '2027-01-06', at: '2027-01-06T09:00:00.000Z' },
    }),
  ).toEqual([
    { title: 'Invoice INV-0007', detail: 'Due 19 Jan 2027' },
    { title: 'Paid at sale INV-0007', detail: 'Cash' },
    { title: 'Void: Invoice INV-0007', detail: null },
    { title: 'Void: Paid at sale INV-0007', detail: null },
  ]);
});

test('words a return that was handed back', () => {
  expect(
    wordsOf({ kind: 'credit_note', number: 'CN-0008', amount: '-10.00', atCounter: '10.00', method: 'card' }),
  ).toEqual([
    { title: 'Return CN-0008', detail: null },
    { title: 'Handed back CN-0008', detail: 'Card' },
  ]);
});

test("keeps a payment's note private", () => {
  expect(wordsOf({ kind: 'payment', amount: '-70.00', method: 'transfer', note: 'Always late' })).toEqual([
    { title: 'Payment', detail: 'Transfer' },
  ]);
});
