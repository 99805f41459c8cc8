import { expect, test as base, type TestPhone, type TestShop } from '../support';
import { addTiles, control, keyIn, salesOnServer } from './steps';

/** A phone on Home, in a shop with more customers than fit on a screen. Ada bought last. */
const test = base.extend<{ shop: TestShop; phone: TestPhone }>({
  async shop({ openShop }, provide) {
    const shop = await openShop();
    const ada = await shop.addCustomer('Ada Obi');
    await shop.save(
      Array.from({ length: 20 }, (_, n) => ({
        type: 'customer.save' as const,
        data: { id: shop.books.newId(), name: `Neighbour ${n}` },
      })),
    );
    await shop.addProduct('Beans', '40');
    await shop.addSale({ customerId: ada.id, lines: [{ product: await shop.addProduct('Rice', '100') }] });
    await provide(shop);
  },
  phone: async ({ shop, openPhone }, provide) =>
    provide(await openPhone(shop.owner, { width: 360, height: 640 })),
});

test('amount-only credit to a recent customer takes 3 taps', async ({ shop, phone }) => {
  await phone.tap('Quick sale');
  await keyIn(phone, '250');
  await expect(control(phone, 'checkbox', 'Ada Obi')).toBeInViewport();
  await phone.tap(control(phone, 'checkbox', 'Ada Obi'));
  await phone.tap('Charge $250');

  expect(phone.taps).toBe(3);
  expect((await salesOnServer(shop, 2))[1]).toMatchObject({ customerName: 'Ada Obi', due: '250.00' });
});

test('two catalog items for cash take 4 taps, and Back then leads Home', async ({ shop, phone }) => {
  await phone.tap('New sale');
  await addTiles(phone, 'Rice', 'Beans');
  await phone.tap('Cash $140');

  expect(phone.taps).toBe(4);
  expect((await salesOnServer(shop, 2))[1]).toMatchObject({
    customerId: null,
    total: '140.00',
    status: 'paid',
  });
  await phone.tap('See receipt');
  await phone.tap('Back');
  await expect(phone.button('Quick sale')).toBeVisible();
});

test('an ordinary cash sale shows no payment, customer or parking controls', async ({ phone }) => {
  await phone.tap('New sale');
  await addTiles(phone, 'Rice');
  await expect(phone.button('Cash $100')).toBeEnabled();

  const labels = await phone.top
    .locator(
      'button:visible, input:visible, [role=radio]:visible, [role=checkbox]:visible, [role=switch]:visible',
    )
    .and(phone.page.locator('main *'))
    .evaluateAll((controls) => controls.map(({ ariaLabel, textContent }) => ariaLabel ?? textContent ?? ''));
  expect(labels.filter((label) => !/Rice|Beans/.test(label))).toEqual([
    'Back',
    'Name or barcode',
    'Scan',
    'Type an item',
    'Checkout: 1 item',
    'Credit',
    'Cash $100',
  ]);
});

test('two catalog items on credit take 5 taps', async ({ shop, phone }) => {
  await phone.tap('New sale');
  await addTiles(phone, 'Rice', 'Beans');
  await phone.tap('Credit');
  await expect(phone.button(/^Ada Obi/)).toBeInViewport();
  await phone.tap(/^Ada Obi/);

  expect(phone.taps).toBe(5);
  expect((await salesOnServer(shop, 2))[1]).toMatchObject({ customerName: 'Ada Obi', due: '140.00' });
});

test('a double tap on Credit does not pick the customer row at the same position', async ({
  shop,
  phone,
}) => {
  const { page } = phone;
  await page.clock.install();
  await phone.open('/sell');
  await addTiles(phone, 'Rice');
  await phone.button('Credit').tap({ trial: true });
  const { x, y, width, height } = (await phone.button('Credit').boundingBox())!;

  await page.clock.pauseAt(Date.now() + 60_000);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await expect(page.getByText('Charge $100 to…')).toBeAttached();
  await page.clock.runFor(200);
  // Six of these rows reach past the position of the Credit button.
  await expect(page.getByText(/^Neighbour/).nth(5)).toBeAttached();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.resume();

  await phone.tap(/^Ada Obi/);
  expect((await salesOnServer(shop, 2))[1]).toMatchObject({ customerName: 'Ada Obi' });
});
