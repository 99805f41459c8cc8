import { shiftDay } from '@/core/dates';
import type { Intent } from '@/src/data/saving';

import { expect, test, type TestPhone } from './support';

const balance = (phone: TestPhone) => phone.page.getByTestId('ledger-balance');

test('writes off part of a debt, and voids that again', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const ada = await shop.addCustomer('Ada Obi', { owes: '100' });
  const phone = await openPhone(shop.owner, { route: `/customers/${ada.id}` });
  await phone.tap('More options');
  await phone.checkScreen('ledger-menu');
  await phone.tap(/^Write off debt/);
  await phone.field('Amount').fill('100.01');
  await phone.tap('Write off $100.01');
  await expect(phone.field('Amount')).toHaveAttribute('aria-invalid', 'true');
  await phone.field('Amount').fill('30');
  await phone.tap('Write off $30');
  await expect(balance(phone)).toHaveText('$70');

  await phone.tap(/^Written off/);
  await phone.tap(/^Void/);
  await expect(balance(phone)).toHaveText('$100');
  await expect(phone.page.getByTestId('ledger-row').filter({ hasText: 'Void: Written off' })).toContainText(
    '+$30Balance $100',
  );
  await phone.checkScreen('ledger-voided');
});

test('pays back at most the credit less what was written off', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const ada = await shop.addCustomer('Ada Obi', { owes: '100' });
  await shop.add('adjustment.create', { customerId: ada.id, kind: 'write_off', amount: '100' });
  await shop.addPayment(ada.id, '130');
  const phone = await openPhone(shop.owner, { route: `/customers/${ada.id}` });
  await phone.tap('More options');
  await phone.tap(/^Pay back credit/);
  await expect(phone.field('Amount')).toHaveValue('30');
  await phone.checkScreen('ledger-pay-back');
  await phone.field('Amount').fill('31');
  await phone.tap('Pay back $31');
  await expect(phone.field('Amount')).toHaveAttribute('aria-invalid', 'true');
  await phone.field('Amount').fill('30');
  await phone.tap('Pay back $30');

  await phone.tap('Undo the write-off');
  await phone.tap(/^Void/);
  await expect(balance(phone)).toHaveText('$0');
  await expect.poll(async () => (await shop.onServer()).customers).toMatchObject([{ balance: '0.00' }]);
});

test('a cashier calls and sells, but cannot adjust a balance or set a reminder', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ premium: true, country: 'NG' });
  const ada = await shop.addCustomer('Ada Obi', { owes: '100', phone: '0803 555 0141' });
  const phone = await openPhone(await shop.hire('cashier'), { route: `/customers/${ada.id}` });
  await phone.tap('Call Ada Obi');
  expect((await phone.outside()).shared).toEqual([{ kind: 'link', text: 'tel:+2348035550141' }]);
  await expect(phone.text('Balance brought forward')).toBeVisible();
  await expect(phone.button(/^Balance brought forward|Set reminder/)).toHaveCount(0);

  const places = {
    'New sale': '/sell?customerId=',
    'Add to debt': '/quick?customerId=',
    'Share statement': '/statement',
  };
  for (const [name, place] of Object.entries(places)) {
    await phone.tap(name);
    await expect(phone.page).toHaveURL(({ href }) => href.includes(place) && href.includes(ada.id));
    await phone.open(`/customers/${ada.id}`);
  }

  await phone.tap('More options');
  await expect(phone.button(/^Write off/)).toBeHidden();
  await phone.open('/customers/edit');
  await expect(phone.field('Name')).toBeVisible();
  await expect(phone.field('Opening balance')).toBeHidden();
});

test('running balances are right while old history is still arriving', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const { id: customerId } = await shop.addCustomer('Ada Obi');
  const deposits = Array.from({ length: 1500 }, (_, index): Intent => {
    const date = shiftDay(shop.books.today(), Math.floor(index / 50) - 40);
    return {
      type: 'payment.create',
      data: { id: shop.books.newId(), customerId, amount: '1', method: 'cash', date },
    };
  });
  await shop.save(deposits);
  await shop.addPayment(customerId, '7');

  const phone = await openPhone(shop.owner, { route: null });
  let release = (): void => undefined;
  const released = new Promise<void>((resolve) => (release = resolve));
  await phone.page.route('**/sync?*', async (route) => {
    const response = await route.fetch();
    if (!(await response.json()).more) await released;
    await route.fulfill({ response });
  });
  await phone.open(`/customers/${customerId}`);

  const newest = phone.button(/^Payment.*-\$7/);
  await expect(newest).toContainText('$1,507 in credit', { timeout: 30_000 });
  await expect(phone.text(/^Older entries are still arriving/)).toBeVisible();
  release();
  await expect(phone.text(/^Older entries are still arriving/)).toBeHidden({ timeout: 30_000 });
  await expect(newest).toContainText('$1,507 in credit');

  // Only the rows in view are drawn, also once another screen covers them.
  await phone.tap('Record payment');
  await phone.field('Amount').fill('1');
  await expect(phone.page.getByTestId('payment-plan')).toBeVisible();
  expect(await phone.page.getByTestId('ledger-row').count()).toBeLessThan(50);
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a long name and twelve digits hold on a small dark phone', async ({ openShop, openPhone }) => {
  const shop = await openShop({ currency: 'NGN', country: 'NG' });
  const { id } = await shop.addCustomer('Alhaji Abdulrahman Oluwaseun Chukwuemeka & Sons Trading', {
    owes: '123456789012.50',
    creditLimit: '100000000000',
    phone: '+234 803 555 0141',
  });
  await shop.addSale({
    customerId: id,
    lines: [{ unitPrice: '4500' }],
    paid: '500',
    date: '2025-11-03',
    dueDate: '2025-11-17',
  });
  await shop.addPayment(id, '1500');
  const phone = await openPhone(shop.owner, { route: '/customers', width: 320, height: 640, dark: true });
  await expect(phone.button(/Alhaji/)).toContainText('₦123,456,791,512.50');
  await phone.checkScreen('small-customers');
  await phone.tap(/Alhaji/);
  await expect(phone.text('₦100,000,000,000')).toBeVisible();
  await phone.checkScreen('small-ledger');
  await phone.button(/^Invoice/).scrollIntoViewIfNeeded();
  await expect(phone.button(/^Invoice/)).toContainText('Overdue');
  await phone.checkScreen('small-ledger-rows');
  await phone.tap('Record payment');
  await expect(phone.field('Amount')).toHaveValue('123456791512.50');
  await phone.checkScreen('small-pay');
});
