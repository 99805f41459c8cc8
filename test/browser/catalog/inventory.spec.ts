import { control, fillIn } from '../selling/steps';
import { expect, test } from '../support';
import { expectRows, expectServerProduct, getRows } from './steps';

test('check 9: an item at stock 5 with reorder level 5 is listed under the low filter', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ premium: true });
  await shop.addProduct('Sugar', '3', { stock: '5', reorderLevel: '5' });
  await shop.addProduct('Rice', '10', { stock: '6', reorderLevel: '5' });
  const phone = await openPhone(shop.owner, { route: '/inventory' });

  await phone.tap(control(phone, 'radio', 'Low stock (1)'));

  await expectRows(phone, 'stock-row', [/Sugar Reorder at 5 Low stock 5 in stock/]);
  await phone.checkScreen('inventory-low');
});

test("Home's low-stock count opens the low filter", async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  await shop.addProduct('Sugar', '3', { stock: '0' });
  const phone = await openPhone(shop.owner);

  await phone.tap('1 product is low on stock');

  await expect(control(phone, 'radio', 'Low stock (1)')).toBeChecked();
});

test('the stock value names the products that it omits', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  await shop.addProduct('Sugar', '3', { stock: '2.5', cost: '2.01' });
  await shop.addProduct('Rice', '10', { stock: '6' });
  const phone = await openPhone(shop.owner, { route: '/inventory' });

  await expect(phone.page.getByTestId('stock-value')).toHaveText('$5.03');
  await expect(phone.text('Leaves out 1 product with no cost')).toBeVisible();
});

test("a manager's count is saved as its difference from the level", async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const rice = await shop.addProduct('Rice', '10', { stock: '10' });
  const phone = await openPhone(await shop.hire('manager'), { route: `/inventory/${rice.id}` });

  await phone.tap('Adjust stock');
  await phone.field('How many you counted').fill('7,5');
  await phone.checkScreen('inventory-count');
  await fillIn(phone, { Note: 'Torn bag' }, 'Save count');

  await expectRows(phone, 'movement-row', [/Counted.*Torn bag -2\.5 7\.5 in stock/, /\+10 10 in stock/]);
  await expectServerProduct(shop, { stockQty: '7.5' });
});

test('the history shows the level after each movement', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const rice = await shop.addProduct('Rice', '10', { stock: '2', reorderLevel: '30' });
  const supplierId = await shop.add('supplier.save', { name: 'Musa & Sons' });
  const sale = await shop.addSale({ lines: [{ product: rice, qty: '3' }] });
  await shop.add('stock.receive', { supplierId, lines: [{ productId: rice.id, qty: '24', unitCost: '6' }] });
  const creditNoteId = await shop.add('return.create', {
    refDocId: sale.id,
    lines: [{ index: 0, qty: '1' }],
    refundMethod: 'cash',
  });
  await shop.add('document.void', { id: creditNoteId });
  const phone = await openPhone(shop.owner, { route: `/inventory/${rice.id}` });

  await expectRows(phone, 'movement-row', [
    /Voided CN-0002 .* -1 23 in stock/,
    /Return CN-0002 .* \+1 24 in stock/,
    /Received .* Musa & Sons · \$6 each \+24 23 in stock/,
    /Sale RCT-0001 .* -3 -1 in stock/,
    /Counted .* \+2 2 in stock/,
  ]);
  await phone.checkScreen('inventory-history');
});

test('a movement opens its document', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const rice = await shop.addProduct('Rice', '10', { stock: '5' });
  const sale = await shop.addSale({ lines: [{ product: rice, qty: '3' }] });
  const phone = await openPhone(shop.owner, { route: '/inventory' });

  await phone.tap(/Rice/);
  await phone.tap(/Sale RCT-0001/);

  await expect(phone.page).toHaveURL(new RegExp(`/documents/${sale.id}`));
});

test('scrolling loads older movements, down to the first', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const rice = await shop.addProduct('Rice', '10', { stock: '500' });
  await shop.save(
    Array.from({ length: 60 }, () => ({
      type: 'stock.adjust' as const,
      data: { id: shop.books.newId(), productId: rice.id, qtyDelta: '-1' },
    })),
  );
  const phone = await openPhone(shop.owner, { route: `/inventory/${rice.id}` });

  await expect(async () => {
    await phone.page.getByTestId('movement-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(getRows(phone, 'movement-row').filter({ hasText: '500 in stock' })).toBeVisible({
      timeout: 500,
    });
  }).toPass({ timeout: 30_000 });
});

test('after a lapse the history is readable, and a change asks to renew', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  await shop.addProduct('Rice', '10', { stock: '10' });
  await shop.lapse();
  const phone = await openPhone(shop.owner, { route: '/inventory' });
  await phone.checkScreen('inventory-lapsed');

  await phone.tap(/Rice/);
  await expectRows(phone, 'movement-row', [/10 in stock/]);
  await phone.tap('Adjust stock');

  await expect(phone.text('Part of Premium')).toBeVisible();
});

const PREMIUM_ROUTES = ['/inventory', '/inventory/receive', '/categories', '/suppliers'];

test('a free shop gets the upgrade prompt on every Premium route', async ({ openShop, openPhone }) => {
  const phone = await openPhone((await openShop()).owner);
  for (const route of PREMIUM_ROUTES) {
    await phone.open(route);
    await expect(phone.button('Upgrade to Premium'), route).toBeVisible();
  }
});

test('a cashier cannot open any route that edits the catalog', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const { id } = await shop.addProduct('Rice', '10', { stock: '10' });
  const phone = await openPhone(await shop.hire('cashier'));
  for (const route of [...PREMIUM_ROUTES, `/inventory/${id}`, `/products/edit?id=${id}`]) {
    await phone.open(route);
    await expect(phone.text('You cannot open this'), route).toBeVisible();
  }
});
