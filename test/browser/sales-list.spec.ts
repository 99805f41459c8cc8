import { shiftDay } from '@/core/dates';
import { saleIntent } from '@/dev/sample-shop/intents';

import { expect, test } from './support';
import { LETTERHEAD, choose } from './support/papers';

test('the sales list filters by status, type and date, and searches numbers and customers', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop(LETTERHEAD);
  const phone = await openPhone(shop.owner, { route: '/sales' });
  await expect(phone.text('No sales yet')).toBeVisible();
  await phone.checkScreen('sales-empty');

  const daysAgo = (days: number) => shiftDay(shop.books.today(), -days);
  const ada = await shop.addCustomer('Adá Obi');
  const musa = await shop.addCustomer('Musa Bello');
  const lines = [{ qty: '2', unitPrice: '2400' }];
  await shop.addSale({ lines, customerId: ada.id, paid: '800', date: daysAgo(20) });
  const receipt = await shop.addSale({ lines, date: daysAgo(1) });
  await shop.addSale({ lines, customerId: musa.id, paid: '0' });
  await shop.add('return.create', { refDocId: receipt.id, lines: [{ index: 0, qty: '1' }] });
  await shop.add('document.void', { id: (await shop.addSale({ lines })).id });
  await phone.sync();

  const shows = (...numbers: string[]) =>
    expect(phone.button(/-000\d/))
      .toContainText(numbers)
      .then(() => expect(phone.button(/-000\d/)).toHaveCount(numbers.length));
  await shows('RCT-0005', 'CN-0004', 'INV-0003', 'RCT-0002', 'INV-0001');
  await expect(phone.text('Yesterday')).toBeVisible();
  await expect(phone.button(/INV-0001/)).toContainText('Overdue');
  await expect(phone.page.getByTestId('ad-slot')).toBeVisible();
  await phone.checkScreen('sales');

  await choose(phone, 'Overdue');
  await shows('INV-0001');
  await choose(phone, 'All');
  await phone.field('Number or customer').fill('ada');
  await shows('INV-0001');
  await phone.field('Number or customer').fill(receipt.tempNumber);
  await shows('RCT-0002');
  await phone.field('Number or customer').fill('nobody');
  await phone.tap('Show all sales');

  await phone.tap('Date and type');
  await choose(phone, 'Today');
  await choose(phone, 'Invoice');
  await phone.checkScreen('sales-filter');
  await phone.tap('Done');
  await shows('INV-0003');
  await phone.screenshot('sales-filtered');
  await phone.tap('Remove filter: Today');
  await shows('INV-0003', 'INV-0001');
  await phone.tap(/INV-0001/);
  await expect(phone.text('20 days overdue')).toBeVisible();
  await phone.screenshot('document-overdue');
});

test('scrolling the sales list reaches the oldest sale', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const { newId, today, store } = shop.books;
  const saleOn = (date: string) =>
    saleIntent({ id: newId(), date, lines: [{ unitPrice: '5' }] }, store.getState().business!);
  await shop.save(
    Array.from({ length: 100 }, (_, index) => saleOn(shiftDay(today(), Math.floor(index / 5) - 20))),
  );
  const phone = await openPhone(shop.owner, { route: '/sales' });
  await phone.button(/RCT-0100/).hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 5000);
    await expect(phone.button(/RCT-0001/)).toBeVisible({ timeout: 300 });
  }).toPass();
});
