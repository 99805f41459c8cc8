import { countCuts, getRasterBlocks, getTextLines } from '@/test/support/print-jobs';

import { addTiles } from '../selling/steps';
import { expect, test } from '../support';
import { routeOf } from '../support/papers';
import { pairPrinter, selectPrinter, setHardwareState, waitForPrintJob } from './steps';

const RICE = { name: 'Rice', unitPrice: '100' };

test('a slip for an offline sale prints while the next sale is entered', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  await shop.addProduct('Rice', '100');
  const phone = await openPhone(shop.owner, { route: '/printer' });
  await pairPrinter(phone);
  await phone.open('/sell');
  await phone.goOffline();
  await addTiles(phone, 'Rice');
  await phone.tap('Cash $100');
  await expect(phone.text('Sale saved')).toBeVisible();
  await phone.checkScreen('saved-with-print');

  await phone.tap('Print');
  await phone.tap('Next sale');
  await addTiles(phone, 'Rice');

  const temporaryNumber = /^Receipt +\w{4}-0001$/;
  expect(getTextLines(await waitForPrintJob(phone))).toContainEqual(expect.stringMatching(temporaryNumber));
});

test('a double tap prints once', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const sale = await shop.addSale({ lines: [RICE] });
  const phone = await openPhone(shop.owner, { route: '/printer' });
  await pairPrinter(phone);
  await phone.open(routeOf(sale));

  await phone.button('Print').dblclick();
  await phone.text('Sent to the printer').waitFor();
  await phone.text('Sent to the printer').waitFor({ state: 'hidden' });

  expect((await phone.outside()).printed).toHaveLength(1);
});

test('a 700-line invoice prints incrementally and can be stopped', async ({ openShop, openPhone }) => {
  const shop = await openShop({ currency: 'NGN', country: 'NG', premium: true });
  const sale = await shop.addSale({ lines: Array(700).fill(RICE) });
  const phone = await openPhone(shop.owner, { route: routeOf(sale) });
  await phone.tap('Print');
  await selectPrinter(phone);
  await expect
    .poll(async () => (await phone.outside()).printed.flatMap(getRasterBlocks).length, { timeout: 60_000 })
    .toBeGreaterThan(16);

  await phone.tap('Back');
  await phone.tap(phone.tab('More'));
  await phone.tap('Printer');
  await phone.checkScreen('printer-printing');
  await phone.tap('Stop');

  await expect(phone.text('Paired with this phone')).toBeVisible();
  expect((await phone.outside()).printed.map(countCuts)).toEqual([0]);
});

test('a payment receipt prints the remaining balance', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const customer = await shop.addCustomer('Ada Obi', { owes: '100' });
  const payment = await shop.addPayment(customer.id, '30');
  const phone = await openPhone(shop.owner, { route: `/payments/${payment.id}?saved=1` });
  await phone.checkScreen('payment-with-print');

  await phone.tap('Print');
  await selectPrinter(phone);

  expect(getTextLines(await waitForPrintJob(phone))).toContain('Remaining balance            $70');
});

test('a statement prints from the share sheet', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const customer = await shop.addCustomer('Ada Obi', { owes: '100' });
  const phone = await openPhone(shop.owner, { route: `/customers/${customer.id}/statement` });
  await phone.tap('Share');
  await phone.checkScreen('share-with-print');

  await phone.tap('Print');
  await selectPrinter(phone);

  expect(getTextLines(await waitForPrintJob(phone))).toContain('Closing balance             $100');
});

test('a printer that is off offers Share on the success sheet', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const sale = await shop.addSale({ lines: [RICE] });
  const phone = await openPhone(shop.owner, { route: '/printer', width: 320, height: 568 });
  await pairPrinter(phone);
  await phone.open(`${routeOf(sale)}&saved=1`);
  await setHardwareState(phone, { printerOff: true });
  await expect(phone.text('Sale saved')).toBeVisible();

  await phone.tap('Print');
  await expect(phone.text('Printer not reachable')).toBeVisible();
  await phone.checkScreen('print-failed-320');
  await phone.tap('Share');

  await expect(phone.button('WhatsApp')).toBeVisible();
});

test('denied Bluetooth shows "Printer not reachable" and offers Share', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const { id: customerId } = await shop.addCustomer('Ada Obi');
  const sale = await shop.addSale({ customerId, lines: [RICE], paid: '0' });
  const phone = await openPhone(shop.owner, { route: routeOf(sale), denied: ['bluetooth'] });
  await phone.checkScreen('document-with-print');

  await phone.tap('Print');
  await expect(phone.text('Printer not reachable')).toBeVisible();
  await phone.checkScreen('pairing-denied');
  await phone.tap('Share');

  await expect(phone.button('WhatsApp')).toBeVisible();
});

for (const [plan, premium] of [
  ['free', false],
  ['lapsed', 'lapsed'],
] as const) {
  test(`Print shows the Premium prompt in a ${plan} shop`, async ({ openShop, openPhone }) => {
    const shop = await openShop({ premium });
    const phone = await openPhone(shop.owner, { route: routeOf(await shop.addSale({ lines: [RICE] })) });

    await phone.tap('Print');

    await expect(phone.text('Hand over a printed receipt')).toBeVisible();
  });
}
