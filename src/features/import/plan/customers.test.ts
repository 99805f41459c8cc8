import { describe, expect, test } from 'vitest';

import { importingShop } from '@/test/support/importing';
import { TODAY } from '@/test/support/test-shop';

import { saveRows } from './save-plan';

const FILE = 'Name,Phone,Balance\nAda,08031234567,1480.75\nMusa,,-20';
const CLEAN = [
  ['Ada', '08031234567', '1480.75'],
  ['Musa', null, '-20.00'],
];
const customersOf = (shop) => shop.list('customers', 'name', 'phone', 'balance');

test.each([
  ['a clean file', FILE],
  ['decimal commas', 'Name;Phone;Balance\nAda;08031234567;1480,75\nMusa;;-20,00'],
  ['signs and groups', 'Name,Phone,Balance\nAda,08031234567,"₦1,480.75"\nMusa,n/a,(₦20)'],
  ['Dr and Cr', 'Party name,Phone,Balance\nAda,08031234567,"1,480.75 Dr"\nMusa,,20 Cr'],
  ['a column of Dr and Cr', 'Name,Phone,Balance,Type\nAda,08031234567,1480.75,Dr\nMusa,,20,CR'],
  ['debit and credit', 'Name,Phone,Debit,Credit\nAda,08031234567,1500,19.25\nMusa,,-,20'],
  ['float noise', 'Name,Phone,Balance\nAda,08031234567,1480.7500000000002\nMusa,False,-19.999999999999996'],
  [
    'a header of two rows',
    'Name,Phone,Closing balance,\n,,Debit,Credit\nAda,08031234567,1480.75,\nMusa,,,20',
  ],
  [
    'opening and closing column pairs',
    'Name,Phone,Opening balance,,Closing balance,\n,,Debit,Credit,Debit,Credit\nAda,08031234567,7,,1480.75,\nMusa,,,8,,20',
  ],
  ['a subtotal', `${FILE}\nTotal for Musa,,-20`],
  ['a salutation of Dr', 'Salutation,Name,Phone,Balance\nDr.,Ada,08031234567,1480.75\nDr.,Musa,,-20'],
  [
    'titles, totals and gaps',
    `Debtors\n,,\n${FILE}\n\nName,Phone,Balance\nTOTAL,,1460.75\n\nPrinted on 7 January`,
  ],
])('%s gives the clean result', async (_, file) => {
  const shop = await importingShop();
  expect((await shop.bring('customers', file)).questions).toEqual([]);
  await shop.books.sync();
  expect(customersOf(shop)).toEqual(CLEAN);
  expect(await shop.books.history.getDaySales(TODAY)).toMatchObject({ sold: '0.00' });
});

test.each([
  'First name,Last name\nAda,Obi',
  'Nom,Prénom\nObi,Ada',
  'Nombre,Apellido\nAda,Obi',
  'Name,First name,Last name\nAda Obi,Her,Clerk',
  'Company,First name,Last name\nAda Obi,,\nAcme,Musa,Bello',
])('the name is put together from %j', async (file) => {
  const shop = await importingShop();
  expect((await shop.plan('customers', file)).rows[0].name).toBe('Ada Obi');
});

test('a middle name is part of the name', async () => {
  const shop = await importingShop();
  const { rows } = await shop.plan('customers', 'First Name,Middle Name,Last Name\nAda,Ngozi,Obi');
  expect(rows[0].name).toBe('Ada Ngozi Obi');
});

test('a name that starts with Total is a customer', async () => {
  const shop = await importingShop();
  expect((await shop.plan('customers', `${FILE}\nTotal Energies,,90`)).groups.add).toHaveLength(3);
});

test.each([
  ['+234 803 123 4567 ::: 0805 765 4321', '+234 803 123 4567'],
  ['08031234567/08057654321', '08031234567'],
  ['Mobile: (650) 555-3311', '(650) 555-3311'],
  ['030/1234567 x12', '030/1234567 x12'],
])('the phone cell %j imports as %j', async (cell, expected) => {
  const shop = await importingShop();
  await shop.bring('customers', `Name,Phone\nAda,${cell}`);
  expect(shop.named('customers', 'Ada').phone).toBe(expected);
});

test('the first of several email addresses is imported', async () => {
  const shop = await importingShop();
  await shop.bring('customers', 'Name,Email\nAda,"ada@example.com, shop@example.com"');
  expect(shop.named('customers', 'Ada').email).toBe('ada@example.com');
});

test('a bad row is skipped with its number and reason, and the rest come in', async () => {
  const shop = await importingShop();
  const rows = [
    '-----,5',
    'Ada,NaN',
    'Musa,1,500',
    'Grace,5',
    'GRACE,7',
    `${'x'.repeat(201)},1`,
    'Tunde,0.125',
  ];
  const { remarks } = await shop.bring('customers', `Name,Balance\n${rows.join('\n')}`);
  expect(remarks).toEqual([
    '2 noName',
    '3 badValue',
    '4 tooManyCells',
    '6 repeated',
    '7 badValue',
    '8 badValue',
  ]);
  expect(customersOf(shop)).toEqual([['Grace', null, '5.00']]);
});

describe('what reads two ways', () => {
  const file = 'Name;Balance;Since\nAda;1.500;03/04/2026';

  test('is asked about', async () => {
    const shop = await importingShop();
    expect((await shop.plan('customers', file)).questions).toEqual([
      { about: 'mark', row: 2, text: '1.500' },
      { about: 'order', row: 2, text: '03/04/2026' },
    ]);
    const opening = async (answers) => (await shop.plan('customers', file, answers)).rows[0].intents[1].data;
    expect(await opening({ mark: ',', order: 'dayFirst' })).toMatchObject({
      amount: '1500.00',
      date: '2026-04-03',
    });
    expect(await opening({ mark: '.', order: 'monthFirst' })).toMatchObject({
      amount: '1.50',
      date: '2026-03-04',
    });
  });

  test('unless another row settles it', async () => {
    const shop = await importingShop();
    const { questions, rows } = await shop.plan('customers', `${file}\nMusa;2,50;12/25/2026`);
    expect(questions).toEqual([]);
    expect(rows[0].intents[1].data).toMatchObject({ amount: '1500.00', date: '2026-03-04' });
  });
});

describe('importing again', () => {
  test('changes nothing, even after a payment and a new name', async () => {
    const shop = await importingShop();
    await shop.bring('customers', FILE);
    await shop.write('payment.create', {
      customerId: shop.named('customers', 'Ada').id,
      amount: '1480.75',
      method: 'cash',
    });
    await shop.write('customer.save', { id: shop.named('customers', 'Musa').id, name: 'Musa Bello' });
    const again = await shop.plan('customers', FILE);
    expect(again.toSave).toEqual([]);
    expect(again.remarks).toEqual(['2 balanceKept', '3 knownAs']);
  });

  test('after an interruption brings only the rest', async () => {
    const shop = await importingShop();
    const file = `Name,Balance\n${Array.from({ length: 250 }, (_, index) => `Debtor ${index},10`).join('\n')}`;
    const control = new AbortController();
    await saveRows(shop.books, (await shop.plan('customers', file)).toSave, {
      signal: control.signal,
      onSaved: () => control.abort(),
    });
    const saved = shop.standing('customers').length;
    expect(saved).toBeLessThan(250);
    expect((await shop.bring('customers', file)).toSave).toHaveLength(250 - saved);
    expect(shop.list('customers', 'balance').flat()).toEqual(Array(250).fill('10.00'));
  });

  test('on a second phone that had not heard of the first doubles no debt', async () => {
    const shop = await importingShop();
    const other = await shop.otherPhone();
    for (const phone of [shop, other]) await phone.bring('customers', FILE);
    for (const phone of [shop, other]) await phone.books.sync();
    expect(customersOf(other)).toEqual(CLEAN);
  });

  test('brings a balance that was voided', async () => {
    const shop = await importingShop();
    const { rows } = await shop.bring('customers', 'Name,Balance\nAda,50');
    await shop.write('adjustment.void', { id: rows[0].intents[1].data.id });
    await shop.bring('customers', 'Name,Balance\nAda,500');
    expect(customersOf(shop)).toEqual([['Ada', null, '500.00']]);
  });
});

test('customers are found by phone or name, and a namesake is pointed out', async () => {
  const shop = await importingShop();
  await shop.write('customer.save', { name: 'Mama Ada', phone: '+234 803 123 4567' });
  await shop.write('customer.save', { name: 'musa' });
  await shop.write('customer.save', { name: 'Grace', phone: '08020000001' });
  const { remarks } = await shop.bring('customers', `${FILE}\nGrace,08020000002,5`);
  expect(remarks).toEqual(['2 knownAs', '4 sameName']);
  expect(shop.list('customers', 'name', 'balance')).toEqual([
    ['Mama Ada', '1480.75'],
    ['musa', '-20.00'],
    ['Grace', '0.00'],
    ['Grace', '5.00'],
  ]);
});

test('a cashier brings customers without their balances, and is told so', async () => {
  const cashier = await (await importingShop()).hire('cashier');
  expect((await cashier.bring('customers', FILE)).withheld).toBe(true);
  expect(cashier.list('customers', 'balance').flat()).toEqual(['0.00', '0.00']);
});
