import { expect, test } from './support';

test('the developer panel shows only when asked for, covers nothing and denies a permission', async ({
  openShop,
  openPhone,
}) => {
  const phone = await openPhone((await openShop()).owner);
  const panel = phone.page.getByRole('complementary', { name: 'Developer panel' });
  await expect(panel).toHaveCount(0);

  await phone.page.evaluate(() => localStorage.setItem('dev.panel', '1'));
  await phone.open();
  await panel.getByText('Developer panel').click();
  await panel.getByLabel('Deny camera').check();

  const [above, app] = [(await panel.boundingBox())!, (await phone.page.locator('#root').boundingBox())!];
  expect(app.y).toBeCloseTo(above.y + above.height);
  expect(app.y + app.height).toBeCloseTo(phone.page.viewportSize()!.height);
  expect(await phone.page.evaluate(() => localStorage.getItem('dev.deny.camera'))).not.toBeNull();
  await phone.checkScreen();
});
