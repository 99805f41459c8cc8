import { control, fillIn } from '../selling/steps';
import { expect, test as base, type TestPhone, type TestShop } from '../support';
import { addDeliveryLine, expectServerProduct } from './steps';

interface Fixtures {
  /** Uploads the phone's offline writes during a lapse, so that they are refused, and then renews Premium. */
  refusePremiumWrites: (shop: TestShop, phone: TestPhone) => Promise<void>;
}

const test = base.extend<Fixtures>({
  refusePremiumWrites: ({ server }, provide) =>
    provide(async (shop, phone) => {
      // `shop.lapse()` ends Premium now, so the server would still accept the earlier writes.
      await server.sql(`UPDATE businesses SET premium_until = '2000-01-01' WHERE id = $1`, [
        shop.books.store.getState().business?.id,
      ]);
      await phone.open('/backup');
      await phone.goOnline();
      await expect(phone.text(/This needs Premium/).first()).toBeVisible();
      await server.setPremium(shop.owner.email);
      await phone.sync();
    }),
});

async function expectEmptyOutbox(phone: TestPhone): Promise<void> {
  await phone.open('/backup');
  await expect(phone.text(/Nothing is waiting/)).toBeVisible();
}

test('a refused product is corrected, and its opening count applies once', async ({
  openShop,
  openPhone,
  server,
}) => {
  const shop = await openShop({ premium: true });
  const categoryId = await shop.add('category.save', { name: 'Grains' });
  const phone = await openPhone(shop.owner, { route: `/products/edit?categoryId=${categoryId}` });
  await phone.tap(control(phone, 'switch', 'Track stock'));
  await server.sql('DELETE FROM categories WHERE id = $1', [categoryId]);
  await fillIn(phone, { Name: 'Rice', Price: '10', 'How many you have now': '12' }, 'Save');
  await phone.tap('Review');

  await phone.tap(/That category is not in the catalog/);
  await phone.tap('Correct it');
  await expect(phone.field('How many you have now')).toHaveValue('12');
  await phone.checkScreen('product-correction');
  await phone.tap('Clear Category');
  await phone.tap('Save');

  await expectServerProduct(shop, { name: 'Rice', categoryId: null, stockQty: '12' });
  await expectEmptyOutbox(phone);
});

test('a refused delivery is corrected in Receive Stock', async ({
  openShop,
  openPhone,
  refusePremiumWrites,
}) => {
  const shop = await openShop({ premium: true });
  await shop.addProduct('Rice', '10', { stock: '0', cost: '6' });
  const phone = await openPhone(shop.owner, { route: '/inventory/receive' });
  await phone.goOffline();
  await addDeliveryLine(phone, 'Rice', { Quantity: '24' });
  await phone.tap('Add $144 to stock');
  await expect(phone.text('Received 1 product')).toBeVisible();
  await refusePremiumWrites(shop, phone);

  await phone.tap(/This needs Premium/);
  await phone.tap('Correct it');
  await phone.tap(/^Rice/);
  await fillIn(phone, { Quantity: '20' });
  await phone.tap('Add $120 to stock');

  await expectServerProduct(shop, { stockQty: '20' });
  await expectEmptyOutbox(phone);
});

test('a refused count is corrected by counting again', async ({
  openShop,
  openPhone,
  refusePremiumWrites,
}) => {
  const shop = await openShop({ premium: true });
  const rice = await shop.addProduct('Rice', '10', { stock: '10' });
  const phone = await openPhone(shop.owner, { route: `/products/edit?id=${rice.id}` });
  await phone.goOffline();
  await phone.tap('In stock: 10');
  await fillIn(phone, { 'How many you counted': '7' }, 'Save count');
  await expect(phone.button('In stock: 7')).toBeVisible();
  await refusePremiumWrites(shop, phone);

  await phone.tap(/This needs Premium/);
  await phone.tap('Correct it');
  await fillIn(phone, { 'How many you counted': '6' }, 'Save count');

  await expectServerProduct(shop, { stockQty: '6' });
  await expectEmptyOutbox(phone);
});

test('a rename to a name that another phone took is corrected in Categories', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ premium: true });
  await shop.add('category.save', { name: 'Soda' });
  const phone = await openPhone(shop.owner, { route: '/categories' });
  await phone.goOffline();
  await phone.tap(/Soda/);
  await fillIn(phone, { Name: 'Drinks' }, 'Save');
  await expect(phone.button(/Drinks/)).toBeVisible();
  await shop.add('category.save', { name: 'Drinks' });
  await phone.open('/backup');
  await phone.goOnline();

  await phone.tap(/already a category/);
  await phone.tap('Correct it');
  await fillIn(phone, { Name: 'Soft drinks' }, 'Save');

  await expect(phone.button(/Soft drinks/)).toBeVisible();
  await expectEmptyOutbox(phone);
});
