import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, launchOptions, test, type TestPhone } from '../support';
import { writeBarcodeVideo } from './barcode-video';
import { control, fillIn, salesOnServer } from './steps';

const CODE = '5012345678900';
const VIDEO = join(tmpdir(), `tillslate-barcode-${process.pid}.y4m`);

test.use({
  launchOptions: launchOptions(
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO}`,
  ),
});
test.beforeAll(() => writeBarcodeVideo(CODE, VIDEO));
test.afterAll(() => rmSync(VIDEO, { force: true }));

const typeCode = (phone: TestPhone, code: string): Promise<void> =>
  fillIn(phone, { Barcode: code }, 'Use this barcode');

test("check 4: a scanned barcode adds a line with the product's name and price", async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  const milk = await shop.addProduct('Peak milk', '4.50', { barcode: CODE });
  const phone = await openPhone(shop.owner, { route: '/sell' });

  await phone.tap('Scan');
  await expect(phone.button(/^Peak milk 1 × \$4.50 Added/)).toBeVisible({ timeout: 60_000 });
  await phone.checkScreen('scan');
  await phone.tap('Done');
  await phone.tap('Cash $4.50');
  expect(await salesOnServer(shop)).toMatchObject([
    { lines: [{ productId: milk.id, name: 'Peak milk', qty: '1', unitPrice: '4.50' }] },
  ]);
});

test('check 5: with the camera denied, Scan offers a typed barcode and a notice', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  await shop.addProduct('Cola', '2', { barcode: '036000291452' });
  const phone = await openPhone(shop.owner, { route: '/sell', denied: ['camera'] });

  await phone.tap('Scan');
  await expect(phone.text(/^The camera is not allowed/)).toBeVisible();
  await typeCode(phone, '0036000291452');
  await expect(phone.field('Barcode')).toHaveValue('');
  await typeCode(phone, '036000291452');
  await expect(phone.button(/^Cola 2 × \$2/)).toBeVisible();
  await phone.checkScreen('scan-denied');
});

test('a shared code asks which, and an unknown one offers to create the product', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  await shop.addProduct('Egg', '1', { barcode: '20000011' });
  await shop.addProduct('Crate of eggs', '25', { barcode: '20000011' });
  const phone = await openPhone(shop.owner, { route: '/sell', denied: ['camera'] });

  await phone.tap('Scan');
  await typeCode(phone, '20000011');
  await expect(phone.text('Which one is it?')).toBeVisible();
  await phone.tap(/^Crate of eggs/);

  await typeCode(phone, CODE);
  await phone.checkScreen('scan-unknown');
  await phone.tap('Create the product');
  await fillIn(phone, { Price: '3' }, 'Add to sale');
  await expect(phone.text('This is needed.')).toBeVisible();
  await fillIn(phone, { Name: 'Sardines' }, 'Add to sale');
  await typeCode(phone, CODE);
  await expect(phone.top).toContainText('3 items$31');
  await expect
    .poll(async () => (await shop.onServer()).products)
    .toContainEqual(expect.objectContaining({ name: 'Sardines', price: '3.00', barcode: CODE }));
});

test('for a cashier an unknown code becomes a manual line', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const phone = await openPhone(await shop.hire('cashier'), { route: '/sell', denied: ['camera'] });

  await phone.tap('Scan');
  await typeCode(phone, CODE);
  await phone.tap('Type an item');
  await phone.field('Name').fill('Sardines');
  await expect(control(phone, 'switch', 'Save as a product')).toBeHidden();
  await fillIn(phone, { Price: '3' }, 'Add to sale');
  await phone.tap('Done');
  await phone.tap('Cash $3');
  expect(await salesOnServer(shop)).toMatchObject([{ lines: [{ name: 'Sardines', productId: null }] }]);
});
