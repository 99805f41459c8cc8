import { fillIn } from '../selling/steps';
import { expect, test } from '../support';
import { addDeliveryLine, expectRows, expectServerProduct } from './steps';

test('a delivery raises the level, sets the cost and records the supplier', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ premium: true });
  await shop.addProduct('Rice', '10', { stock: '2', cost: '6' });
  await shop.addProduct('Sugar', '3', { stock: '0', cost: '2' });
  const supplierId = await shop.add('supplier.save', { name: 'Musa & Sons' });
  const phone = await openPhone(shop.owner, { route: '/inventory' });

  await phone.tap('Receive stock');
  await phone.checkScreen('receive-empty');
  await phone.tap('Supplier: None');
  await phone.tap('Musa & Sons');
  await addDeliveryLine(phone, 'Rice', { Quantity: '24', 'Cost of one': '6.25' });
  await addDeliveryLine(phone, 'Sugar', { Quantity: '10' });
  await phone.checkScreen('receive');
  await phone.tap('Add $170 to stock');

  await expectRows(phone, 'stock-row', [/Rice 26 in stock/, /Sugar 10 in stock/]);
  await expectServerProduct(shop, { name: 'Rice', stockQty: '26', cost: '6.25' });
  expect((await shop.onServer()).stockMovements).toContainEqual(
    expect.objectContaining({ qtyDelta: '24', supplierId }),
  );
});

test('a delivery draft survives a restart', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  await shop.addProduct('Rice', '10', { stock: '0', cost: '6' });
  const phone = await openPhone(shop.owner, { route: '/inventory/receive' });
  await addDeliveryLine(phone, 'Rice', { Quantity: '24' });
  await expect(phone.button('Add $144 to stock')).toBeVisible();

  await phone.open();

  await expectRows(phone, 'delivery-line', [/Rice 24 × \$6 \$144/]);
});

test('a twelve-digit unit cost stays on one line at 320 wide', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  await shop.addProduct('Rice', '10', { stock: '0' });
  const phone = await openPhone(shop.owner, { route: '/inventory/receive', width: 320 });
  await addDeliveryLine(phone, 'Rice', { Quantity: '2', 'Cost of one': '1234567890.12' });

  const lineCount = await phone
    .text('2 × $1,234,567,890.12')
    .evaluate((text) => text.clientHeight / parseFloat(getComputedStyle(text).lineHeight));
  expect(lineCount).toBe(1);
});

test('a double tap saves a delivery once', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const rice = await shop.addProduct('Rice', '10', { stock: '0', cost: '6' });
  const phone = await openPhone(shop.owner, { route: `/inventory/${rice.id}` });
  await phone.tap('Receive stock');
  await fillIn(phone, { Quantity: '24' }, 'Add to delivery');

  await phone.button('Add $144 to stock').dblclick();

  await expectServerProduct(shop, { stockQty: '24' });
  await phone.open('/backup');
  await expect(phone.text(/Nothing is waiting/)).toBeVisible();
  expect((await shop.onServer()).stockMovements).toHaveLength(1);
});

test('scanning a shared barcode asks which product was delivered', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  await shop.addProduct('Egg', '1', { barcode: '20000011', stock: '0' });
  await shop.addProduct('Crate of eggs', '25', { barcode: '20000011', stock: '0', cost: '20' });
  const phone = await openPhone(shop.owner, { route: '/inventory/receive', denied: ['camera'] });

  await phone.tap('Scan');
  await fillIn(phone, { Barcode: '20000011' }, 'Use this barcode');
  await phone.tap(/^Crate of eggs/);
  await phone.field('Quantity').fill('3');
  await phone.checkScreen('receive-line');
  await phone.tap('Add to delivery');
  await phone.tap('Done');

  await expectRows(phone, 'delivery-line', [/Crate of eggs 3 × \$20/]);
});

test('an unknown barcode in a delivery becomes a tracked product', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const phone = await openPhone(shop.owner, { route: '/inventory/receive', denied: ['camera'] });

  await phone.tap('Scan');
  await fillIn(phone, { Barcode: '20000011' }, 'Use this barcode');
  await phone.tap('Create the product');
  await fillIn(phone, { Name: 'Sardines', Price: '3' }, 'Add product');
  await fillIn(phone, { Quantity: '50', 'Cost of one': '2' }, 'Add to delivery');
  await phone.tap('Done');
  await phone.tap('Add $100 to stock');

  await expectServerProduct(shop, {
    name: 'Sardines',
    barcode: '20000011',
    trackStock: true,
    stockQty: '50',
  });
});
