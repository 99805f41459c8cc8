import { expect, test } from 'vitest';

import { formatterFor } from '@/core/format/formatter';
import { LANGUAGE_CODES } from '@/core/format/languages';
import { translatorFor } from '@/src/i18n/translator';
import { importingShop } from '@/test/support/importing';

import { readPastedLine } from './pasted-line';
import { readPastedList } from './pasted-list';

const LAGOS = { usualMark: '.', country: 'NG' };

function read(line, typist = LAGOS) {
  const { name, amount, phone, since, fault, notes } = readPastedLine(line, typist);
  return (
    fault?.code ?? [name, amount, phone, since, ...notes.map(({ code }) => code)].filter(Boolean).join('|')
  );
}

test.each([
  ['Ada 5,000', 'Ada|5000.00'],
  ['Ada Obi owes N5,000.50', 'Ada Obi|5000.50'],
  ['Ada-5000', 'Ada|5000.00'],
  ['Ada,5000', 'Ada|5000.00'],
  ['Ada = 5k', 'Ada|5000.00'],
  ['Ada #5000', 'Ada|5000.00'],
  ['Ada ........ 5 000 naira', 'Ada|5000.00'],
  ['5000 Ada', 'Ada|5000.00'],
  ['5000 - Ada', 'Ada|5000.00'],
  ['12. Mary-Jane N 500', 'Mary-Jane N|500.00'],
  ['• *Wanjiku*: KSh 500/=', 'Wanjiku|500.00'],
  ['[07/01, 10:22] Me: Ada 500', 'Ada|500.00'],
  ['Stall 12 - 500', 'Stall 12|500.00'],
  ['Musa - ₦1200 0803 123 4567', 'Musa|1200.00|0803 123 4567'],
  ['3) Musa 0803 123 4567 1200', 'Musa|1200.00|0803 123 4567'],
  ['Musa (08031234567) 1,200', 'Musa|1200.00|08031234567'],
  ['Musa +234 803 123 4567 5 000', 'Musa|5000.00|+234 803 123 4567'],
  ['Musa,1200,08031234567', 'Musa|1200.00|08031234567'],
  ['1\tMusa\t08031234567\t1200\t25/12/2026', 'Musa|1200.00|08031234567|25/12/2026'],
  ['Musa 1200 since 2026-12-25', 'Musa|1200.00|2026-12-25'],
  ['Musa 1200 2026/12/25', 'Musa|1200.00|2026/12/25'],
  ['Musa 1200 25 Dec 2026', 'Musa|1200.00|25 Dec 2026'],
  ['Musa,08031234567,300', 'Musa|300.00|08031234567'],
  ['أحمد ٥٠٠', 'أحمد|500.00'],
  ['रमेश - ₹१,२००', 'रमेश|1200.00'],
  ['Ada -500', 'Ada|-500.00|readAsCredit'],
  ['Ada 500 Cr', 'Ada|-500.00|readAsCredit'],
  ['Ada 500 for rice', 'Ada|500.00|wordsLeftOut'],
  ['My debtors', 'noAmount'],
  ['Ada 08031234567', 'noAmount'],
  ['Ada 8031234567', 'noAmount'],
  ['Ada 2 bags 5000', 'unclear'],
  ['Ada 2 bags 2000', 'unclear'],
  ['Ada 5000, Musa 3000', 'unclear'],
  ['Ada 5000 - 2000', 'unclear'],
  ['Ada 1.500', 'badAmount'],
])('%s', (line, expected) => {
  expect(read(line)).toBe(expected);
});

test.each([
  ['João R$ 1.480,75 (11) 98765-4321', { usualMark: ',', country: 'BR' }, 'João|1480.75|(11) 98765-4321'],
  ['Budi Rp 15.000', { usualMark: ',', country: 'ID' }, 'Budi|15000.00'],
  ['Budi Rp 15.000,-', { usualMark: ',', country: 'ID' }, 'Budi|15000.00'],
  ['Budi 1,5jt', { usualMark: ',', country: 'ID' }, 'Budi|1500000.00'],
  ['Ramesh 98765 43210 500', { usualMark: '.', country: 'IN' }, 'Ramesh|500.00|98765 43210'],
  ['Léa 06.12.34.56.78 12,50 €', { usualMark: ',', country: 'FR' }, 'Léa|12.50|06.12.34.56.78'],
])('%s', (line, typist, expected) => {
  expect(read(line, typist)).toBe(expected);
});

test('a list comes in once, with a reason for each line that does not', async () => {
  const shop = await importingShop();
  await shop.write('customer.save', { name: 'ADA' });
  const request = await readPastedList(
    'Debts\n\n1 Ada 5,000\n2 Musa 1200\n3 Musa 300\n----\nTotal 6,500',
    LAGOS,
  );
  expect((await shop.save(await shop.review(request))).remarks).toEqual([
    '1 noAmount',
    '5 repeated',
    '7 total',
  ]);
  expect(shop.list('customers', 'name', 'balance')).toEqual([
    ['ADA', '5000.00'],
    ['Musa', '1200.00'],
  ]);
  expect((await shop.review(request)).toSave).toEqual([]);
});

test.each(LANGUAGE_CODES)(
  'each line of the example list in %s parses as a name and an amount',
  (language) => {
    const typist = { usualMark: formatterFor({ language }).decimalMark, country: null };
    const lines = translatorFor(language)('transfer.notebook.listExample').split('\n');
    for (const line of lines) expect(read(line, typist)).toMatch(/^[^|]+\|\d+\.\d\d$/);
  },
);
