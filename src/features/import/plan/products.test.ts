import { expect, test } from 'vitest';

import { importingShop } from '@/test/support/importing';
import { refusalOf } from '@/test/support/test-shop';
import { workbook } from '@/test/support/workbook';

const FILE = [
  'Name,Price,Barcode,Cost,Categories,Track stock,In stock',
  'Tea,25.00,0012345678905,15.00,"Food > Drinks (7Y2QHF3CRRAJ3IYZKUQDAC5A), Sale",Y,1.000',
  'Cola,22.00,,,drinks,Y,-11.000',
  'Repair,40.00,,,,N,0',
].join('\n');

test('with Premium, costs, categories and stock come in', async () => {
  const shop = await importingShop();
  expect(await shop.bring('products', FILE)).toMatchObject({ questions: [], withheld: false });
  await shop.books.sync();
  expect(shop.list('products', 'name', 'price', 'barcode', 'cost', 'trackStock', 'stockQty')).toEqual([
    ['Tea', '25.00', '0012345678905', '15.00', true, '1'],
    ['Cola', '22.00', null, null, true, '-11'],
    ['Repair', '40.00', null, null, false, '0'],
  ]);
  const [drinks, ...others] = shop.standing('categories');
  expect([drinks.name, others]).toEqual(['Drinks', []]);
  expect(shop.list('products', 'categoryId').flat()).toEqual([drinks.id, drinks.id, null]);
});

test('without Premium they are left out, and the plan says so', async () => {
  const shop = await importingShop({ premium: false });
  expect((await shop.bring('products', FILE)).withheld).toBe(true);
  expect(shop.named('products', 'Tea')).toMatchObject({
    price: '25.00',
    cost: null,
    categoryId: null,
    stockQty: '0',
  });
});

test('a cashier cannot import products', async () => {
  const cashier = await (await importingShop()).hire('cashier');
  expect(await refusalOf(cashier.plan('products', FILE))).toBe('not_allowed');
});

test('a second import updates what changed, and leaves counted stock alone', async () => {
  const shop = await importingShop();
  await shop.bring('products', FILE);
  await shop.write('stock.adjust', { productId: shop.named('products', 'Tea').id, qtyDelta: '5' });
  expect(await shop.plan('products', FILE)).toMatchObject({ toSave: [], remarks: ['2 stockKept'] });

  const { rows } = await shop.bring('products', 'Name,Price,Barcode\nGreen tea,30,012345678905\nCola,,555');
  expect(rows.map(({ outcome, changed }) => [outcome, ...changed])).toEqual([
    ['update', 'name', 'price'],
    ['update', 'barcode'],
  ]);
  expect(shop.named('products', 'Green tea')).toMatchObject({ price: '30.00', cost: '15.00', stockQty: '6' });
  expect(shop.standing('products')).toHaveLength(3);
});

test('a deleted product comes back without its stock doubling', async () => {
  const shop = await importingShop();
  await shop.bring('products', FILE);
  await shop.write('product.save', { ...shop.named('products', 'Tea'), deleted: true });
  expect((await shop.bring('products', FILE)).groups.add).toHaveLength(1);
  expect(shop.named('products', 'Tea').stockQty).toBe('1');
});

test('variants take their name and category from their product', async () => {
  const shop = await importingShop();
  const file = [
    'Title,Category,Option1 Value,Option2 Value,Price,Image',
    'Shirt,Tops,Green,S,25,',
    ',,Green,M,26,',
    ',,,,,back.jpg',
    'Mug,,Default Title,,9,',
    'Hoodie,Tops,,,,',
    'Hoodie - Red,,Red,,45,',
  ];
  expect((await shop.bring('products', file.join('\n'))).remarks).toEqual(['4 noName', '6 noPrice']);
  const { id } = shop.named('categories', 'Tops');
  expect(shop.list('products', 'name', 'categoryId')).toEqual([
    ['Shirt - Green / S', id],
    ['Shirt - Green / M', id],
    ['Mug', null],
    ['Hoodie - Red', id],
  ]);
});

test('a barcode that is ruined or taken is dropped with a reason', async () => {
  const shop = await importingShop();
  const file = "Name;Price;Barcode\nA;1;4.6347E+11\nB;1;4,6347E+11\nC;1;'0042\nD;1;0042\nE;1;12E45";
  expect((await shop.bring('products', file)).remarks).toEqual(['2 ruined', '3 ruined', '5 barcodeTaken']);
  expect(shop.list('products', 'barcode').flat()).toEqual([null, null, '0042', null, '12E45']);
});

test("a workbook's numbers are exact and never in doubt", async () => {
  const shop = await importingShop();
  const file = workbook({
    Items: [
      ['Name', 'Price', 'Barcode', 'Stock'],
      ['Tea', 0.1 + 0.2, 5012345678900, 1.125],
      ['Cola', 1500, 463470000000, null],
    ],
  });
  expect(await shop.bring('products', file)).toMatchObject({ questions: [], remarks: ['3 ruined'] });
  expect(shop.list('products', 'price', 'barcode', 'stockQty')).toEqual([
    ['0.30', '5012345678900', '1.125'],
    ['1500.00', null, '0'],
  ]);
});

test('a quantity may have a unit', async () => {
  const shop = await importingShop();
  await shop.bring('products', 'Item,Price,Qty\nSoap,500,12 pcs\nBeans,300,2.5kg');
  expect(shop.list('products', 'stockQty').flat()).toEqual(['12', '2.5']);
});

test('a new product priced 0 is imported with a warning', async () => {
  const shop = await importingShop();
  expect((await shop.bring('products', 'Name,Price\nPen,0')).remarks).toEqual(['2 zeroPrice']);
  expect(shop.named('products', 'Pen').price).toBe('0.00');
});

test('a price of 0 does not overwrite an existing price', async () => {
  const shop = await importingShop();
  await shop.write('product.save', { name: 'Pen', price: '60' });
  expect((await shop.plan('products', 'Name,Price\nPen,0')).toSave).toEqual([]);
});
