import { shiftDay } from '@/core/dates';

import { expect, test, type TestPhone } from '../support';
import { addTiles, checkOut, control, fillIn, salesOnServer, tile } from './steps';

const tileNames = (phone: TestPhone): Promise<string[]> =>
  phone.button(/^Add .*, /).evaluateAll((tiles) =>
    tiles
      .map((each) => ({ box: each.getBoundingClientRect(), name: /^Add (.*), /.exec(each.ariaLabel!)![1]! }))
      .sort((first, second) => first.box.y - second.box.y || first.box.x - second.box.x)
      .map(({ name }) => name),
  );

/** Makes every write to the browser's storage fail, or work again. */
function setStorageFull(phone: TestPhone, isFull: boolean): Promise<void> {
  return phone.page.evaluate((full) => {
    const store = IDBObjectStore.prototype as IDBObjectStore & { workingPut?: IDBObjectStore['put'] };
    store.workingPut ??= store.put;
    store.put = full
      ? () => {
          throw new DOMException('No room', 'QuotaExceededError');
        }
      : store.workingPut;
  }, isFull);
}

test('a double tap on Cash makes one sale, and Next sale does not grow the stack', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  await shop.addProduct('Rice', '100');
  await shop.addProduct('Beans', '45.50');
  const phone = await openPhone(shop.owner, { route: '/sell' });
  await expect(phone.button('Cash $0')).toBeDisabled();
  const depth = await phone.page.evaluate(() => history.length);

  await addTiles(phone, 'Rice', 'Rice', 'Beans');
  await phone.tap('One more: Beans');
  await phone.tap('One less: Rice');
  await phone.button('Cash $191').evaluate((button: HTMLElement) => [button.click(), button.click()]);
  await expect(phone.top).toContainText('Sale saved$191Saved on this phone');
  await expect(phone.page).toHaveURL(/\/documents\/.*saved=1/);

  await phone.tap('Next sale');
  await addTiles(phone, 'Rice');
  await phone.tap('Cash $100');
  await phone.tap('Send');
  expect((await phone.pdf(() => phone.tap('PDF'))).text).toContain('Rice');
  await phone.tap('See receipt');
  await expect(phone.button('Share')).toBeVisible();
  await expect(phone.page).not.toHaveURL(/saved/);

  expect(await phone.page.evaluate(() => history.length)).toBe(depth);
  expect(await salesOnServer(shop, 2)).toMatchObject([
    { number: 'RCT-0001', tenders: [{ method: 'cash', amount: '191.00' }] },
    { number: 'RCT-0002', total: '100.00' },
  ]);
});

test('best sellers come first, and no tile moves while a sale is rung up', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  for (const name of ['Beans', 'Milk', 'Rice']) await shop.addProduct(name, '10');
  await shop.addSale({ lines: [{ product: await shop.addProduct('Yam', '10') }] });
  const phone = await openPhone(shop.owner, { route: '/sell' });
  await expect.poll(() => tileNames(phone)).toEqual(['Yam', 'Beans', 'Milk', 'Rice']);
  const place = await tile(phone, 'Rice').boundingBox();

  await addTiles(phone, 'Yam', 'Milk');
  await shop.addProduct('Apples', '10');
  await phone.sync();
  await expect.poll(() => tileNames(phone)).toEqual(['Yam', 'Beans', 'Milk', 'Rice', 'Apples']);
  expect(await tile(phone, 'Rice').boundingBox()).toEqual(place);
});

test('one product in 10,000 is found by its name or its barcode', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  await shop.save(
    Array.from({ length: 10_000 }, (_, n) => ({
      type: 'product.save' as const,
      data: { id: shop.books.newId(), name: `Bolt no${n}`, price: '2', barcode: `0${700_000_000_000 + n}` },
    })),
  );
  const phone = await openPhone(shop.owner, { route: '/sell' });
  const search = phone.field('Name or barcode');

  await search.fill('NO9876 bolt');
  await addTiles(phone, 'Bolt no9876');
  await search.fill('700000004321');
  await search.press('Enter');
  await expect(search).toHaveValue('');
  await checkOut(phone);
  await expect(phone.top).toContainText(/Bolt no9876.*Bolt no4321/);
});

test('a shop with no catalog sells at once, and can keep what it typed as a product', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  const phone = await openPhone(shop.owner, { route: '/sell' });
  await expect(phone.text('No products yet')).toBeVisible();
  await phone.checkScreen('sell-empty');

  await phone.tap('Type an item');
  await fillIn(phone, { Price: '2.01', Quantity: '0' }, 'Add to sale');
  await expect(phone.text('This must be more than zero.')).toBeVisible();
  await phone.checkScreen('sell-new-line');
  await fillIn(phone, { Quantity: '0,5' }, 'Add to sale');
  await expect(phone.button(/^Item 0\.5 × \$2\.01/)).toContainText('$1.01');
  await phone.checkScreen('sell-manual-lines');

  await phone.field('Name or barcode').fill('Garri');
  await phone.tap('Sell “Garri”');
  await phone.tap(control(phone, 'switch', 'Save as a product'));
  await fillIn(phone, { Price: '30' }, 'Add to sale');
  await addTiles(phone, 'Garri');
  await phone.tap('Cash $61.01');

  const [sale] = await salesOnServer(shop);
  const { products } = await shop.onServer();
  expect(products).toMatchObject([{ name: 'Garri', price: '30.00' }]);
  expect(sale!.lines).toMatchObject([
    { name: 'Item', productId: null, qty: '0.5', lineTotal: '1.01' },
    { name: 'Garri', productId: products[0]!.id, qty: '2' },
  ]);
});

test('selling past stock warns and goes through, with its cost', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const categoryId = await shop.add('category.save', { name: 'Drinks' });
  await shop.addProduct('Cola', '5', { stock: '1', cost: '3', categoryId });
  await shop.addProduct('Rice', '100');
  const phone = await openPhone(shop.owner, { route: '/sell' });

  await phone.tap(control(phone, 'radio', 'Drinks'));
  await expect.poll(() => tileNames(phone)).toEqual(['Cola']);
  await addTiles(phone, 'Cola');
  await phone.tap('Quantity of Cola: 1');
  await fillIn(phone, { Quantity: '2.5', Price: '4', Discount: '10' });
  await expect(tile(phone, 'Cola')).toContainText('Only 1 left');
  await phone.tap('Cash $9');

  expect(await salesOnServer(shop)).toMatchObject([{ lines: [{ discountPct: '10', unitCost: '3.00' }] }]);
  expect((await shop.onServer()).products).toContainEqual(expect.objectContaining({ stockQty: '-1.5' }));
});

test('a draft survives a restart, and takes the date on which it is saved', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  await shop.addProduct('Rice', '100');
  const phone = await openPhone(shop.owner, { route: '/sell' });
  await checkOut(phone, 'Rice', 'Rice');
  await fillIn(phone, { 'Amount paid': '500' }, 'Close');
  await phone.tap('Back');

  const tomorrow = shiftDay(shop.books.today(), 1);
  await phone.goOffline();
  await phone.page.clock.setSystemTime(`${tomorrow}T09:00:00Z`);
  await phone.open('/sell');
  await phone.tap('Checkout: 2 items');
  await phone.tap('Cash $200');
  await expect(phone.top).toContainText('Change due$300Saved on this phone');
  await expect(phone.page).toHaveURL(new RegExp(`date=${tomorrow}`));

  await phone.open('/sell');
  await expect(phone.button('Cash $0')).toBeDisabled();
});

test('when storage fails, neither saving nor parking loses the cart', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  await shop.addProduct('Rice', '100');
  const phone = await openPhone(shop.owner, { route: '/sell' });
  await expect(tile(phone, 'Rice')).toBeVisible();
  await phone.goOffline();
  await setStorageFull(phone, true);

  await checkOut(phone, 'Rice');
  await phone.tap('Park');
  await expect(phone.text(/^Not saved/)).toHaveCount(1);
  await phone.tap('Cash $100');
  await expect(phone.text(/^Not saved/)).toHaveCount(2);

  await setStorageFull(phone, false);
  await phone.tap('Cash $100');
  await expect(phone.text('Sale saved')).toBeVisible();
  await phone.goOnline();
  expect(await salesOnServer(shop)).toMatchObject([{ total: '100.00' }]);
});

test('parked sales survive a restart and take no number', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  await shop.addProduct('Rice', '100');
  await shop.addProduct('Beans', '40');
  const phone = await openPhone(shop.owner, { route: '/sell' });
  await checkOut(phone, 'Rice', 'Rice');
  await phone.tap('Park');
  await addTiles(phone, 'Beans');
  await phone.tap('Cash $40');
  await salesOnServer(shop);

  await phone.open('/sell');
  await addTiles(phone, 'Beans');
  await phone.tap('Parked: 1');
  await phone.checkScreen('sell-parked');
  await phone.tap(/Rice \$200/);
  await phone.tap('Cash $200');
  await phone.tap('Next sale');

  await phone.tap('Parked: 1');
  await expect(phone.button(/Beans \$40/)).toBeVisible();
  await phone.tap('Clear this sale');
  await phone.tap('Clear');
  await expect(phone.button('Cash $0')).toBeVisible();
  await expect(phone.button(/^Parked/)).toBeHidden();
  expect(await salesOnServer(shop, 2)).toMatchObject([
    { number: 'RCT-0001', total: '40.00' },
    { number: 'RCT-0002', total: '200.00' },
  ]);
});

test("a sale opened for a customer parks anyone else's, and clearing asks first", async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  const ada = await shop.addCustomer('Ada Obi');
  await shop.addProduct('Rice', '100');
  const phone = await openPhone(shop.owner, { route: '/sell' });
  await checkOut(phone, 'Rice', 'Rice');

  await phone.open(`/sell?customerId=${ada.id}`);
  await expect(phone.text('Ada Obi')).toBeVisible();
  await addTiles(phone, 'Rice');
  await phone.tap('Credit');
  expect(await salesOnServer(shop)).toMatchObject([{ customerId: ada.id, due: '100.00' }]);

  await phone.tap('Next sale');
  await phone.tap('Parked: 1');
  await phone.tap(/Walk-in customer Rice \$200/);
  await phone.tap('Checkout: 2 items');
  await phone.tap('Clear this sale');
  await phone.tap('Clear');
  await expect(phone.button('Cash $0')).toBeDisabled();
});

test('a wide screen has the checkout beside the tiles', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  await shop.addProduct('Rice', '100');
  const phone = await openPhone(shop.owner, { route: '/sell', width: 900 });
  await addTiles(phone, 'Rice');
  await phone.tap(control(phone, 'radio', 'Card'));
  await addTiles(phone, 'Rice');
  await phone.checkScreen('sell-wide');
  await phone.tap('Card $200');
  expect(await salesOnServer(shop)).toMatchObject([{ tenders: [{ method: 'card', amount: '200.00' }] }]);
});

test('a wide screen sells on credit with the same taps as a phone', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  await shop.addProduct('Rice', '100');
  const ada = await shop.addCustomer('Ada');
  const phone = await openPhone(shop.owner, { route: '/sell', width: 900 });
  await addTiles(phone, 'Rice');
  await phone.tap('Credit');
  await phone.tap(/^Ada/);
  expect(await salesOnServer(shop)).toMatchObject([{ customerId: ada.id, due: '100.00' }]);
});

test('long names and a twelve-digit amount fit a small phone in the dark', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ premium: true });
  const name = 'Alhaji Muhammadu Abdulrahman Oluwaseun and Sons Trading Company';
  await shop.addCustomer(name, { owes: '123456789012' });
  await shop.addProduct('Industrial diesel generator with soundproof canopy', '987654321098', { stock: '4' });
  await shop.addProduct('Rice', '100');
  const phone = await openPhone(shop.owner, { route: '/sell', width: 320, height: 568, dark: true });
  await addTiles(phone, 'Industrial.*');
  await phone.checkScreen('sell-small');
  await checkOut(phone);
  await phone.tap(control(phone, 'checkbox', name));
  await phone.field('Amount paid').fill('111111111111');
  await phone.checkScreen('sell-small-checkout');
  await phone.tap(/^Take /);
  await expect(phone.top).toContainText('now owes you$999,999,998,999');
  await phone.checkScreen('sell-small-saved');
});
