import { control, fillIn } from '../selling/steps';
import { expect, test, type TestPhone } from '../support';
import { expectRows, expectServerProduct } from './steps';

async function addProductInNewCategory(phone: TestPhone, productName: string, categoryName: string) {
  await phone.tap('Add product');
  await fillIn(phone, { Name: productName, Price: '2' }, 'Category: None');
  await fillIn(phone, { Name: categoryName }, 'Save');
  await expect(phone.button(`Category: ${categoryName}`)).toBeVisible();
  await phone.tap('Save');
}

test('a category is created and renamed', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const phone = await openPhone(shop.owner, { route: '/categories' });

  await phone.tap('New category');
  await fillIn(phone, { Name: 'Drnks' }, 'Save');
  await phone.tap(/Drnks/);
  await phone.checkScreen('category-rename');
  await fillIn(phone, { Name: 'Drinks' }, 'Save');

  await expect.poll(async () => (await shop.onServer()).categories).toMatchObject([{ name: 'Drinks' }]);
});

test('a duplicate category name is reported beside the field', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  await shop.add('category.save', { name: 'Drinks' });
  const phone = await openPhone(shop.owner, { route: '/categories' });

  await phone.tap('New category');
  await fillIn(phone, { Name: ' drinks' }, 'Save');

  await expect(phone.text('There is already a category called Drinks.')).toBeVisible();
});

test('deleting a category clears it from its products', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const categoryId = await shop.add('category.save', { name: 'Drinks' });
  await shop.addProduct('Cola', '2', { categoryId });
  const phone = await openPhone(shop.owner, { route: '/categories' });

  await phone.tap(/Drinks/);
  await phone.tap('Delete category');
  await expect(phone.text('Its 1 product stays, with no category.')).toBeVisible();
  await phone.tap('Delete');

  await expect(phone.text('No categories yet')).toBeVisible();
  await expectServerProduct(shop, { name: 'Cola', categoryId: null, deleted: false });
});

test('the same category created on two offline phones ends with the products of both', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ premium: true });
  const first = await openPhone(shop.owner, { route: '/products' });
  const second = await openPhone(shop.owner, { route: '/products' });
  await first.goOffline();
  await second.goOffline();
  await addProductInNewCategory(first, 'Cola', 'Drinks');
  await addProductInNewCategory(second, 'Malt', 'drinks');
  await second.tap(control(second, 'radio', 'drinks'));

  await first.goOnline();
  await expectServerProduct(shop, { name: 'Cola' });
  await second.goOnline();

  await expectRows(second, 'product-row', [/Cola Drinks \$2/, /Malt Drinks \$2/]);
  await expect(second.top.getByRole('radio')).toHaveText(['All', 'Drinks']);
  await expect(control(second, 'radio', 'Drinks')).toBeChecked();
});

test('the category filter lists only the products of that category', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  await shop.addProduct('Cola', '2', { categoryId: await shop.add('category.save', { name: 'Drinks' }) });
  await shop.addProduct('Rice', '10');
  const phone = await openPhone(shop.owner, { route: '/products' });

  await phone.tap(control(phone, 'radio', 'Drinks'));

  await expectRows(phone, 'product-row', [/Cola/]);
});
