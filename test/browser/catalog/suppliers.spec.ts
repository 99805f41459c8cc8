import { fillIn } from '../selling/steps';
import { expect, test } from '../support';
import { expectRows } from './steps';

test('a supplier is created and edited', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const phone = await openPhone(shop.owner, { route: '/suppliers' });

  await phone.tap('New supplier');
  await fillIn(phone, { Name: 'Musa & Sons', Phone: '0803 555 0141', Note: 'Mondays' }, 'Save');
  await phone.tap(/^Musa & Sons/);
  await phone.checkScreen('supplier-edit');
  await fillIn(phone, { Note: 'Tuesdays' }, 'Save');

  await expect
    .poll(async () => (await shop.onServer()).suppliers)
    .toMatchObject([{ name: 'Musa & Sons', phone: '0803 555 0141', note: 'Tuesdays' }]);
});

test('a deleted supplier keeps its name on past deliveries', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const rice = await shop.addProduct('Rice', '10', { stock: '0' });
  const supplierId = await shop.add('supplier.save', { name: 'Musa & Sons' });
  await shop.add('stock.receive', { supplierId, lines: [{ productId: rice.id, qty: '24', unitCost: '6' }] });
  const phone = await openPhone(shop.owner, { route: '/suppliers' });

  await phone.tap(/^Musa & Sons/);
  await phone.tap('Delete supplier');
  await phone.tap('Delete');
  await expect(phone.text('No suppliers yet')).toBeVisible();

  await phone.open(`/inventory/${rice.id}`);
  await expectRows(phone, 'movement-row', [/Musa & Sons/]);
});
