import { expect, test } from 'vitest';

import { paperShop } from '@/test/support/paper-shop';
import { TODAY, cash, line } from '@/test/support/test-shop';

import { moneyToMove, voidEffects, voidIntent } from './void-effects';

const paidSale = (shop) => shop.sell([line('2', '100')], { tenders: cash('200') });

test.each([
  ['an unpaid sale', (shop) => shop.sell([line('1', '40')]), null, 'Ada will owe you ₦100.', '100.00'],
  [
    'a part-paid sale',
    (shop) => shop.sell([line('1', '40')], { tenders: cash('15') }),
    'Hand back the ₦15 paid at the sale.',
    'Ada will owe you ₦100.',
    '100.00',
  ],
  [
    'a payment',
    (shop) => shop.pay('70'),
    'If you really received ₦70, hand it back.',
    'Ada will owe you ₦100.',
    '100.00',
  ],
  [
    'a write-off',
    (shop) => shop.adjust('write_off', '100').then(async (id) => (await shop.pay('100')) && id),
    null,
    'Ada will owe you nothing.',
    '0.00',
  ],
  [
    'a refund',
    (shop) => shop.pay('130').then(() => shop.adjust('refund', '30')),
    'Take back the ₦30 that you handed over.',
    'Ada will be ₦30 in credit.',
    '-30.00',
  ],
])('voiding %s does what its confirmation says', async (_, make, money, standing, balance) => {
  const shop = await paperShop();
  const { t, format } = shop.stationery;
  await shop.adjust('opening', '100');
  const fact = shop.get(await make(shop));

  expect(moneyToMove(fact, t, format)).toBe(money);
  expect(voidEffects(fact, shop.get(shop.customerId), t, format)[0]).toBe(standing);
  const { type, data } = voidIntent(fact, TODAY, null);
  await shop.write(type, data);
  expect(shop.balance()).toBe(balance);
});

test('a return that was handed back moves money but no balance', async () => {
  const shop = await paperShop();
  const { t, format } = shop.stationery;
  const note = shop.get(await shop.takeBack(await paidSale(shop), '1', { refundMethod: 'cash' }));
  expect(moneyToMove(note, t, format)).toBe('Take back the ₦100 that you handed over.');
  expect(voidEffects(note, shop.get(shop.customerId), t, format).join()).not.toContain('Ada');
});
