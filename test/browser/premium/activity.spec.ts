import {
  cash,
  customer,
  line,
  minutesAgo,
  payment,
  product,
  sale,
  times,
  voidOf,
} from '@/test/support/server-writes';

import { expect, test, type TestPhone, type TestShop } from '../support';

const MINUTES_PER_DAY = 24 * 60;

const getRows = (phone: TestPhone) => phone.page.getByTestId('activity-row');
const selectFilter = (phone: TestPhone, name: string) =>
  phone.tap(phone.top.getByRole('radio', { name, exact: true }));

/** Bola adds a customer yesterday, then sells and takes a payment today. Chidi voids the sale and edits a product. */
async function seedActivity(shop: TestShop) {
  const rice = await shop.addProduct('Rice', '1300');
  const bola = await shop.hire('cashier', { name: 'Bola' });
  const chidi = await shop.hire('manager', { name: 'Chidi', canVoid: true });
  const ada = customer({}, minutesAgo(MINUTES_PER_DAY));
  const lines = [line('1', '1250.50', { productId: rice.id, name: 'Rice' }), line('1', '2', { name: 'Bag' })];
  const receipt = sale({ lines, tenders: cash('1252.50') });
  await bola.save(ada, receipt);
  await bola.save(payment(ada, '2000'));
  await chidi.save(voidOf(receipt));
  await chidi.save(product({ id: rice.id, price: '1400' }));
  return { bola, productId: rice.id, customerId: ada.data.id, documentId: receipt.data.id };
}

test('the log shows sentences with formatted amounts, newest first', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  await seedActivity(shop);
  const phone = await openPhone(shop.owner, { route: '/activity' });
  await expect(getRows(phone)).toContainText([
    'Edited the product Rice.Chidi',
    'Voided RCT-0001 for $1,252.50.Chidi',
    'Took a payment of $2,000 from Ada Obi.Bola',
    'Sold $1,252.50 on RCT-0001.Not from the catalog: Bag.Below the catalog price: Rice ($1,250.50).Bola',
    'Added the customer Ada Obi.Bola',
  ]);
  await phone.checkScreen('activity');
});

test('the log filters by person and date while offline', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  await seedActivity(shop);
  const phone = await openPhone(shop.owner, { route: '/activity', width: 320, dark: true });
  await expect(getRows(phone)).toHaveCount(5);
  await phone.checkScreen('activity-narrow');
  await phone.goOffline();

  await selectFilter(phone, 'Bola');
  await expect(getRows(phone)).toHaveCount(3);
  await selectFilter(phone, 'Yesterday');
  await expect(getRows(phone)).toHaveText([/Added the customer/]);
  await selectFilter(phone, 'Chidi');
  await expect(phone.button('Show all activity')).toBeVisible();
  await phone.checkScreen('activity-no-match');
  await phone.tap('Show all activity');
  await expect(getRows(phone)).toHaveCount(5);
});

test('a row opens its document, customer or product', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const { customerId, documentId, productId } = await seedActivity(shop);
  const phone = await openPhone(shop.owner, { route: '/activity' });

  await phone.tap(/^Voided RCT-0001/);
  await expect(phone.page).toHaveURL(new RegExp(`/documents/${documentId}`));
  await expect(phone.text('VOID')).toBeVisible();
  await phone.tap('Back');
  await phone.tap(/^Added the customer/);
  await expect(phone.page).toHaveURL(`/customers/${customerId}`);
  await phone.tap('Back');
  await phone.tap(/^Edited the product/);
  await expect(phone.page).toHaveURL(`/products/edit?id=${productId}`);
});

test("a member's screen opens the log filtered to them, during a lapse too", async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ premium: true });
  const { bola } = await seedActivity(shop);
  await shop.lapse();
  const phone = await openPhone(shop.owner, { route: `/staff/edit?id=${bola.member.id}` });
  await phone.tap('Activity log');
  await expect(getRows(phone)).toHaveText([/Bola/, /Bola/, /Bola/]);
});

test('scrolling loads entries beyond the first page', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const cashier = await shop.hire('cashier', { name: 'Bola' });
  await cashier.save(
    ...times(100, (index) => customer({ name: `Number ${index}` }, minutesAgo(100 - index))),
  );
  const phone = await openPhone(shop.owner, { route: '/activity' });
  await phone.button(/Number 99\./).hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 5_000);
    await expect(phone.button(/Number 0\./)).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});
