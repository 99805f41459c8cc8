import { shiftDay } from '@/core/dates';
import { startPhone } from '@/dev/headless-phone';
import { syncFully } from '@/dev/sample-shop';
import { saleIntent } from '@/dev/sample-shop/intents';

import { expect, test } from './support';
import { LETTERHEAD, share } from './support/papers';
import type { TestShop } from './support/shop';

/** Hires a cashier named Chidi, who sells for 7 in cash. */
async function hireCashierWithSale(shop: TestShop) {
  const cashier = await shop.hire('cashier', { name: 'Chidi' });
  const { books } = await startPhone({ serverUrl: cashier.api.url, session: cashier.session });
  await syncFully(books);
  const sale = { id: books.newId(), date: books.today(), lines: [{ unitPrice: '7' }] };
  await books.save([saleIntent(sale, books.store.getState().business!)]);
  await syncFully(books);
  return cashier;
}

test('a free shop counts its drawer offline, and the count survives a restart', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  await shop.addSale({ lines: [{ unitPrice: '100' }] });
  await shop.addSale({ lines: [{ unitPrice: '999' }], method: 'card' });
  const phone = await openPhone(shop.owner);
  await phone.goOffline();
  await phone.tap('Day summary');

  await phone.tap('Enter float or count');
  await phone.field('Opening float').fill('50');
  await phone.field('Counted').fill('145.50');
  await phone.checkScreen('day-count');
  await phone.tap('Save');
  await expect(phone.text('The drawer is $4.50 short.')).toBeVisible();

  await phone.open();
  await expect(phone.getByTestId('drawer-USD')).toContainText('Should be in the drawer$150Counted$145.50');
  await phone.checkScreen('day-short');
});

test('a count with too many decimals is refused beside its field', async ({ openShop, openPhone }) => {
  const phone = await openPhone((await openShop()).owner, { route: '/day' });
  await phone.tap('Enter float or count');
  await phone.field('Counted').fill('0.1255');
  await phone.tap('Save');
  await expect(phone.top.getByRole('alert')).toContainText('2');
  await expect(phone.field('Counted')).toHaveValue('0.1255');
});

test("a void of yesterday's payment is money out today, and yesterday is unchanged", async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  const ada = await shop.addCustomer('Ada Obi');
  const payment = await shop.addPayment(ada.id, '80', { date: shiftDay(shop.books.today(), -1) });
  await shop.add('payment.void', { id: payment.id });
  const phone = await openPhone(shop.owner, { route: '/day' });
  await expect(phone.getByTestId('day-net')).toHaveText('-$80');

  await phone.tap('Previous day');
  await expect(phone.getByTestId('day-net')).toHaveText('$80');
});

test('a day without entries says so, and tomorrow cannot be opened', async ({ openShop, openPhone }) => {
  const phone = await openPhone((await openShop()).owner, { route: '/day' });
  await expect(phone.text('No money moved on this day')).toBeVisible();
  await expect(phone.button('Next day')).toBeDisabled();
  await phone.checkScreen('day-empty');
});

test('foreign cash has its own drawer, on screen and in the PDF', async ({ openShop, openPhone }) => {
  const shop = await openShop(LETTERHEAD);
  await shop.addSale({ lines: [{ unitPrice: '3000' }] });
  await shop.addSale({ lines: [{ unitPrice: '10' }], currency: 'EUR', fxRate: '1600' });
  const phone = await openPhone(shop.owner, { route: '/day' });
  await expect(phone.getByTestId('day-net')).toHaveText('₦19,000');
  await expect(phone.getByTestId('drawer-NGN')).toContainText('Should be in the drawer₦3,000');
  await expect(phone.getByTestId('drawer-EUR')).toContainText('Should be in the drawer€10');
  await phone.checkScreen('day-foreign');

  const { text } = await phone.pdf(() => share(phone, 'PDF'));
  expect(text).toMatch(/Should be in the drawer: ₦3,000.*Should be in the drawer: €10/s);
});

test('a cashier sees only their own money', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  await shop.addSale({ lines: [{ unitPrice: '100' }] });
  const phone = await openPhone(await hireCashierWithSale(shop), { route: '/day' });
  await expect(phone.getByTestId('day-net')).toHaveText('$7');
  await expect(phone.text('Only Chidi')).toBeVisible();
  await expect(phone.text('By person')).toBeHidden();
});

test("the owner opens one cashier's summary from the list of people", async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  await shop.addSale({ lines: [{ unitPrice: '100' }] });
  await hireCashierWithSale(shop);
  const phone = await openPhone(shop.owner, { route: '/day' });
  await expect(phone.getByTestId('day-net')).toHaveText('$107');

  await phone.tap(/Chidi/);
  await expect(phone.getByTestId('day-net')).toHaveText('$7');
  await phone.checkScreen('day-person');
});
