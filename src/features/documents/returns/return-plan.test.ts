import { expect, test } from 'vitest';

import { cash, line, testShop } from '@/test/support/test-shop';

import { pickEverything, returnableLines, settlingsOf, wantedLines } from './return-plan';

test('only what is left can be picked', async () => {
  const shop = await testShop();
  const id = await shop.sell([line('1', '10'), line('2.5', '10'), line('4', '10')]);
  await shop.write('return.create', {
    refDocId: id,
    lines: [
      { index: 0, qty: '1' },
      { index: 1, qty: '1' },
    ],
  });
  const lines = returnableLines(shop.get(id));
  const stale = { 0: { qty: '1', damaged: false }, 1: { qty: '2', damaged: true } };

  expect(wantedLines(lines, stale)).toEqual([{ index: 1, qty: '1.5', damaged: true }]);
  expect(wantedLines(lines, pickEverything(lines, stale))).toEqual([
    { index: 1, qty: '1.5', damaged: true },
    { index: 2, qty: '4', damaged: false },
  ]);
});

test('money is handed back only on a sale that was really paid', async () => {
  const shop = await testShop();
  const walkIn = await shop.sell([line('1', '10')], { customerId: null, tenders: cash('10') });
  expect(settlingsOf(shop.get(walkIn))).toEqual(['handBack']);

  const id = await shop.sell([line('1', '10')], { tenders: cash('4') });
  expect(settlingsOf(shop.get(id))).toEqual(['onAccount']);
  await shop.pay('6');
  expect(settlingsOf(shop.get(id))).toEqual(['onAccount', 'handBack']);

  const forgiven = await shop.sell([line('1', '10')], { tenders: cash('4') });
  await shop.adjust('write_off', '6');
  expect(settlingsOf(shop.get(forgiven))).toEqual(['onAccount']);
});
