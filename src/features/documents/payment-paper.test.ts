import { expect, test } from 'vitest';

import { paperShop, worded } from '@/test/support/paper-shop';
import { line } from '@/test/support/test-shop';

import { paymentPaper } from './payment-paper';

async function afterPaying(amount) {
  const shop = await paperShop();
  await shop.sell([line('1', '70')]);
  const id = await shop.pay(amount, { note: 'Always late' });
  const receipt = (ledger = shop.entries()) =>
    paymentPaper(shop.stationery, shop.get(id), { name: 'Ada' }, ledger);
  return { shop, id, receipt };
}

test('its balances stay true after later trade and after its own void', async () => {
  const { shop, id, receipt } = await afterPaying('50');
  const figures = ['Previous balance ₦70', 'Amount paid ₦50', 'Remaining balance ₦20'];
  expect(worded(receipt().totals)).toEqual(figures);

  await shop.sell([line('1', '999')]);
  await shop.write('payment.void', { id });
  expect(worded(receipt().totals)).toEqual(figures);
  expect(receipt().stamp.text).toBe('VOID');
});

test('an overpayment ends in credit, and the note stays private', async () => {
  const { receipt } = await afterPaying('100');
  expect(worded(receipt().totals).at(-1)).toBe('Remaining balance ₦30 in credit');
  expect(JSON.stringify(receipt())).not.toContain('late');
});

test('without the whole ledger it states no balance', async () => {
  const { receipt } = await afterPaying('50');
  expect(worded(receipt(null).totals)).toEqual(['Amount paid ₦50']);
});
