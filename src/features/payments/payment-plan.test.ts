import { expect, it } from 'vitest';

import { line, testShop } from '@/test/support/test-shop';

import { likelyPayers } from './payers';
import { paymentPlan } from './payment-plan';

it('accounts for the whole payment: five debts by name, the rest together, then credit', async () => {
  const shop = await testShop();
  await shop.adjust('opening', '5');
  for (let count = 0; count < 6; count++) await shop.sell([line('1', '10')]);
  const id = await shop.pay('70.50');

  const plan = paymentPlan(shop.books.changes(), id);
  expect(plan?.debts.map(({ entry, amount }) => `${entry.kind} ${amount}`)).toEqual([
    'opening 5.00',
    ...Array(4).fill('invoice 10.00'),
  ]);
  expect(plan).toMatchObject({ others: { count: 2, amount: '20.00' }, credit: '5.50' });
});

it('lists debtors first, deleted ones too', async () => {
  const shop = await testShop();
  await shop.adjust('opening', '5');
  const customerId = await shop.write('customer.save', { name: 'Deleted debtor', deleted: true });
  await shop.adjust('opening', '1', { customerId });
  await shop.write('customer.save', { name: 'Newest' });
  await shop.write('customer.save', { name: 'Gone', deleted: true });
  expect(likelyPayers(shop.books.changes().customers ?? []).map(({ name }) => name)).toEqual([
    'Deleted debtor',
    'Ada',
    'Newest',
  ]);
});
