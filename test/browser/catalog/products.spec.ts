import { control, fillIn } from '../selling/steps';
import { expect, test } from '../support';
import { expectRows, expectServerProduct, getRows } from './steps';

const UPC_A = '036000291452';

test('a product added offline is pending until it syncs', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const phone = await openPhone(shop.owner, { route: '/products' });
  await phone.checkScreen('products-empty');
  await phone.goOffline();

  await phone.tap('Add product');
  await fillIn(phone, { Name: 'Rice', Price: '12,5' }, 'Save');
  await expectRows(phone, 'product-row', [/Rice.*Pending \$12\.50/]);
  await phone.checkScreen('products-free');

  await phone.goOnline();
  await expectRows(phone, 'product-row', [/Rice \$12\.50/]);
  await expectServerProduct(shop, { name: 'Rice', price: '12.50' });
});

test('a new product saves every Premium field and its opening count', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const phone = await openPhone(shop.owner, { route: '/products' });

  await phone.tap('Add product');
  await fillIn(phone, { Name: 'Rice', Price: '10', Cost: '6' }, 'Category: None');
  await fillIn(phone, { Name: 'Grains' }, 'Save');
  await expect(phone.button('Category: Grains')).toBeVisible();
  await phone.checkScreen('product-form');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose picture');
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(phone.button('Remove picture')).toBeVisible();
  await phone.tap(control(phone, 'switch', 'Track stock'));
  await fillIn(phone, { 'How many you have now': '4.5', 'Reorder level': '5' }, 'Save');

  await expectRows(phone, 'product-row', [/Rice Grains Low stock \$10 4\.5 in stock/]);
  await expect(getRows(phone, 'product-row').locator('img')).toBeAttached();
  await expectServerProduct(shop, { cost: '6.00', trackStock: true, stockQty: '4.5', reorderLevel: '5' });
});

test('"Save, add next" opens an empty form in the same category', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const categoryId = await shop.add('category.save', { name: 'Drinks' });
  const phone = await openPhone(shop.owner, {
    route: `/products/edit?categoryId=${categoryId}&barcode=${UPC_A}`,
  });

  await fillIn(phone, { Name: 'Cola', Price: '2' }, 'Save, add next');
  await expect(phone.field('Name')).toHaveValue('');
  await fillIn(phone, { Name: 'Malt', Price: '3' }, 'Save');

  await expectServerProduct(shop, { name: 'Cola', categoryId, barcode: UPC_A });
  await expectServerProduct(shop, { name: 'Malt', categoryId, barcode: null });
});

test('a search finds a product by name, or by its barcode with a leading zero', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  await shop.addProduct('Cola', '2', { barcode: UPC_A });
  await shop.addProduct('Crème soda', '3');
  const phone = await openPhone(shop.owner, { route: '/products' });

  await phone.field('Name or barcode').fill('creme');
  await expectRows(phone, 'product-row', [/Crème soda/]);
  await phone.field('Name or barcode').fill(`0${UPC_A}`);
  await expectRows(phone, 'product-row', [/Cola/]);
});

test('a scanned barcode with no match is carried into a new product', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  await shop.addProduct('Cola', '2');
  const phone = await openPhone(shop.owner, { route: '/products', denied: ['camera'] });

  await phone.tap('Scan');
  await fillIn(phone, { Barcode: 'AB+12/7' }, 'Use this barcode');
  await expect(phone.text('Nothing found')).toBeVisible();
  await phone.tap('Add product');

  await expect(phone.field('Barcode')).toHaveValue('AB+12/7');
});

test('with the camera denied, a typed barcode that is shared warns and still saves', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  await shop.addProduct('Cola', '2', { barcode: `0${UPC_A}` });
  const phone = await openPhone(shop.owner, { route: '/products/edit', denied: ['camera'] });

  await phone.tap('Scan');
  await expect(phone.text(/^The camera is not allowed/)).toBeVisible();
  await fillIn(phone, { Barcode: UPC_A }, 'Use this barcode');
  await expect(phone.text('Cola has this barcode too')).toBeVisible();
  await phone.checkScreen('product-form-free');
  await fillIn(phone, { Name: 'Cold cola', Price: '3' }, 'Save');

  await expectServerProduct(shop, { name: 'Cold cola', barcode: UPC_A });
});

test('a Premium field opens the upgrade prompt on the free tier', async ({ openShop, openPhone }) => {
  const phone = await openPhone((await openShop()).owner, { route: '/products/edit' });
  await phone.tap(/^Track stock/);
  await expect(phone.button('Upgrade to Premium')).toBeVisible();
});

test('editing after a lapse leaves the Premium fields unchanged', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const categoryId = await shop.add('category.save', { name: 'Grains' });
  const premiumFields = { cost: '6.00', categoryId, reorderLevel: '2', trackStock: true };
  const rice = await shop.addProduct('Rice', '10', { ...premiumFields, stock: '9' });
  await shop.lapse();
  const phone = await openPhone(shop.owner, { route: `/products/edit?id=${rice.id}` });
  await phone.checkScreen('product-form-lapsed');

  await fillIn(phone, { Price: '11' }, 'Save');

  await expectServerProduct(shop, { ...premiumFields, price: '11.00', stockQty: '9' });
});

test('invalid text in a hidden stock field does not block saving', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const phone = await openPhone(shop.owner, { route: '/products/edit' });

  await phone.tap(control(phone, 'switch', 'Track stock'));
  await phone.field('Reorder level').fill('few');
  await phone.tap(control(phone, 'switch', 'Track stock'));
  await fillIn(phone, { Name: 'Rice', Price: '10' }, 'Save');

  await expectServerProduct(shop, { name: 'Rice', trackStock: false, reorderLevel: null });
});

test('a deleted product leaves the list, and its sales keep its name', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const product = await shop.addProduct('Sardines', '3');
  const sale = await shop.addSale({ lines: [{ product, qty: '1' }] });
  const phone = await openPhone(shop.owner, { route: '/products' });

  await phone.tap(/Sardines/);
  await phone.tap('Delete product');
  await phone.tap('Delete');
  await expect(phone.text('No products yet')).toBeVisible();

  await phone.open(`/documents/${sale.id}`);
  await expect(phone.text('Sardines')).toBeVisible();
});

test('a cashier can view a product, without its cost or a way to edit it', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ premium: true });
  await shop.addProduct('Rice', '10', { cost: '6.37', stock: '9', barcode: UPC_A });
  const phone = await openPhone(await shop.hire('cashier'), { route: '/products' });

  await expectRows(phone, 'product-row', [/Rice \$10 9 in stock/]);
  await expect(phone.button(/Add product|Inventory|Categories|Import/)).toHaveCount(0);
  await phone.tap(/Rice/);
  await expect(phone.top).toContainText(UPC_A);
  await expect(phone.top).not.toContainText('6.37');
  await phone.checkScreen('product-cashier');
});
