import { dumpDatabase } from '@/test/support/database-dump';

import { expect, test } from './support';

test('a shop that a restored server lacks is put back from the phone', async ({ server, openPhone }) => {
  const owner = await server.signUp();
  const phone = await openPhone(owner);
  const restoreDump = dumpDatabase(server);
  await phone.field('Shop name').fill('Ada Stores');
  await phone.tap('Open the shop');
  await phone.page.getByTestId('sales-today').waitFor();

  await restoreDump();
  await phone.open('/');
  await expect(phone.text('Ada Stores is still on this phone')).toBeVisible();
  await phone.checkScreen('shop-recovery');
  await phone.tap('Put my shop back');

  await expect(phone.page.getByTestId('sales-today')).toBeVisible();
  expect((await owner.pullAll()).businesses).toMatchObject([{ name: 'Ada Stores' }]);
});
