import { addTiles, salesOnServer } from '../selling/steps';
import { expect, test, type TestPhone, type TestShop } from '../support';
import { signIn } from '../support/sign-in';

const getRoleOption = (phone: TestPhone, name: RegExp) => phone.top.getByRole('radio', { name });

async function waitForMember(
  shop: TestShop,
  email: string,
  expected: Record<string, unknown>,
): Promise<void> {
  await expect
    .poll(async () => (await shop.onServer()).members.find((member) => member.email === email))
    .toMatchObject(expected);
}

/** Taps an action, then the button of the same name in its confirmation. */
async function confirmAction(phone: TestPhone, name: string): Promise<void> {
  await phone.tap(name);
  await expect(phone.button('Cancel')).toBeVisible();
  await phone.tap(name);
}

/** Every value in the phone's key-value storage, concatenated. */
function readStorage(phone: TestPhone): Promise<string> {
  return phone.page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        const openRequest = indexedDB.open('tillslate');
        openRequest.onsuccess = () => {
          const readRequest = openRequest.result.transaction('values').objectStore('values').getAll();
          readRequest.onsuccess = () => resolve(readRequest.result.join('\n'));
          openRequest.result.close();
        };
      }),
  );
}

async function sellRiceOffline(phone: TestPhone): Promise<void> {
  await addTiles(phone, 'Rice');
  await phone.goOffline();
  await phone.tap('Cash $100');
  await expect(phone.button('Next sale')).toBeVisible();
}

test('an invitation saved offline is mailed on reconnect', async ({ openShop, openPhone, server }) => {
  const shop = await openShop({ premium: true });
  const email = `bola.${shop.owner.email}`;
  const phone = await openPhone(shop.owner, { route: '/staff' });
  await phone.goOffline();
  await phone.tap('Invite someone');
  await phone.field('Email').fill(email.toUpperCase());
  await phone.field('Name').fill('Bola Ade');
  await phone.tap(getRoleOption(phone, /^Manager/));
  await phone.field('Discount limit').fill('12.5');
  await phone.tap(phone.top.getByRole('switch', { name: 'Can void' }));
  await phone.checkScreen('staff-invite');
  await phone.tap('Send invitation');
  await expect(phone.button(/^Bola Ade/)).toContainText(/Manager.*Invited.*Pending/);

  await phone.goOnline();
  await waitForMember(shop, email, { role: 'manager', maxDiscountPct: '12.5', canVoid: true });
  expect(await server.invitationCode(email)).toHaveLength(24);
});

test("an invitee signs in, joins with one tap and is on the owner's Home", async ({
  openShop,
  openPhone,
  server,
}) => {
  const shop = await openShop({ premium: true });
  await shop.addCustomer('Ada Obi', { owes: '70' });
  const invitee = await server.signUp();
  await shop.owner.invite({ email: invitee.email });

  const phone = await openPhone(null);
  await signIn(phone, invitee);
  await phone.tap('Join Corner Shop');
  await expect(phone.page).toHaveURL('/');
  await expect(phone.button(/Owed to you/)).toContainText('$70');
});

test('the form shows a duplicate email and an invalid limit beside their fields', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ premium: true });
  const { email } = await shop.owner.invite();
  const phone = await openPhone(shop.owner, { route: '/staff/edit', width: 320, height: 640 });
  await phone.field('Email').fill(email);
  await phone.field('Discount limit').fill('101');
  await phone.tap('Send invitation');
  await expect(phone.text('Enter a number from 0 to 100.')).toBeVisible();

  await phone.field('Discount limit').fill('10');
  await phone.tap('Send invitation');
  await expect(phone.text(`${email} is already on the staff list.`)).toBeVisible();
  await phone.checkScreen('staff-duplicate');
});

test('the list shows each role and status', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  await shop.owner.invite({ name: 'Amina Yusuf' });
  const cashier = await shop.hire('cashier', { name: 'Bola Ade' });
  await shop.add('member.save', { ...cashier.member, disabled: true });
  await shop.hire('manager', { name: 'Chukwuemeka Okonkwo-Adeyemi Oluwaseun' });

  const phone = await openPhone(shop.owner, { route: '/staff' });
  await expect(phone.page.getByTestId('member-row')).toHaveText([
    /Chukwuemeka.*ManagerActive/,
    /Amina.*CashierInvited/,
    /Bola.*CashierDisabled/,
  ]);
  await phone.checkScreen('staff-list');
});

test('joining instructions are shared with the shop name and the invited address', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ premium: true });
  const { id, email } = await shop.owner.invite();
  const phone = await openPhone(shop.owner, { route: `/staff/edit?id=${id}` });
  await expect(phone.button('Tell them how')).toBeVisible();
  await phone.checkScreen('staff-invited');
  await phone.tap('Tell them how');
  const [message] = (await phone.outside()).shared;
  expect(message?.text).toContain('Corner Shop');
  expect(message?.text).toContain(email);
});

test('a withdrawn invitation cannot be accepted', async ({ openShop, openPhone, server }) => {
  const shop = await openShop({ premium: true });
  const { email } = await shop.owner.invite({ name: 'Bola' });
  const code = await server.invitationCode(email);
  const phone = await openPhone(shop.owner, { route: '/staff' });
  await phone.tap(/^Bola/);
  await confirmAction(phone, 'Withdraw invitation');
  await expect(phone.text('No staff yet')).toBeVisible();

  await waitForMember(shop, email, { deleted: true });
  const invitee = await server.signUp(email);
  expect((await invitee.call('POST', '/auth/join', { code })).body).toMatchObject({
    error: { code: 'invitation_unknown' },
  });
});

test("costs and suppliers leave a demoted manager's storage", async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const rice = await shop.addProduct('Rice', '9000', { cost: '6173.29', stock: '5' });
  await shop.add('supplier.save', { name: 'Kano Mills' });
  await shop.addSale({ lines: [{ product: rice, qty: '1' }] });
  const manager = await shop.hire('manager', { name: 'Bola' });
  const managerPhone = await openPhone(manager, { route: '/sell' });
  await addTiles(managerPhone, 'Rice');
  await managerPhone.tap('Cash $9,000');
  await salesOnServer(shop, 2);
  await managerPhone.open('/more');
  await expect.poll(() => readStorage(managerPhone)).toContain('6173.29');
  await expect.poll(() => readStorage(managerPhone)).toContain('Kano Mills');

  const ownerPhone = await openPhone(shop.owner, { route: '/staff' });
  await ownerPhone.tap(/^Bola/);
  await ownerPhone.tap(getRoleOption(ownerPhone, /^Cashier/));
  await ownerPhone.tap('Save');
  await waitForMember(shop, manager.email, { role: 'cashier' });

  await managerPhone.sync();
  await expect(managerPhone.button(/^Account/)).toContainText('Cashier');
  await expect(managerPhone.button(/^Suppliers/)).toBeHidden();
  await expect.poll(() => readStorage(managerPhone)).not.toMatch(/6173\.29|Kano Mills/);
  expect(await readStorage(managerPhone)).toContain('Rice');
});

test("a disabled member's phone keeps an unsent sale and delivers it when enabled", async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ premium: true });
  await shop.addProduct('Rice', '100');
  const cashier = await shop.hire('cashier', { name: 'Bola' });
  const cashierPhone = await openPhone(cashier, { route: '/sell' });
  await sellRiceOffline(cashierPhone);

  const ownerPhone = await openPhone(shop.owner, { route: `/staff/edit?id=${cashier.member.id}` });
  await confirmAction(ownerPhone, 'Disable access');
  await waitForMember(shop, cashier.email, { status: 'disabled' });
  await cashierPhone.goOnline();
  await expect(cashierPhone.text(/^1 unsent change is kept on this phone/)).toBeVisible();
  await cashierPhone.checkScreen('staff-locked-out');
  await ownerPhone.checkScreen('staff-disabled');
  expect((await shop.onServer()).documents).toEqual([]);

  await ownerPhone.tap('Enable access');
  await waitForMember(shop, cashier.email, { status: 'active' });
  await cashierPhone.open('/sales');
  await expect(cashierPhone.button(/RCT-0001/)).toContainText('$100');
});

test('a removed member is sent to Setup', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const cashier = await shop.hire('cashier', { name: 'Bola' });
  const cashierPhone = await openPhone(cashier);
  const ownerPhone = await openPhone(shop.owner, { route: '/staff' });
  await ownerPhone.tap(/^Bola/);
  await confirmAction(ownerPhone, 'Remove from staff');
  await waitForMember(shop, cashier.email, { deleted: true });

  await cashierPhone.sync();
  await expect(cashierPhone.page).toHaveURL('/setup');
});

test('a lapse locks staff out, and their earlier offline sale still uploads', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ premium: true });
  await shop.addProduct('Rice', '100');
  const phone = await openPhone(await shop.hire('cashier'), { route: '/sell' });
  await sellRiceOffline(phone);
  await shop.lapse();

  await phone.goOnline();
  await expect(phone.text(/Premium has ended, so staff cannot use it/)).toBeVisible();
  expect(await salesOnServer(shop)).toMatchObject([{ total: '100.00' }]);
});

test('during a lapse the owner can disable a member, and cannot edit or enable one', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ premium: true });
  const cashier = await shop.hire('cashier', { name: 'Bola' });
  await shop.lapse();
  const phone = await openPhone(shop.owner, { route: '/staff', dark: true });
  await expect(phone.button(/^Bola/)).toContainText('Locked out');
  await phone.tap(/^Bola/);
  await expect(phone.field('Discount limit')).not.toBeEditable();
  await expect(phone.button('Save')).toBeHidden();
  await phone.checkScreen('staff-lapsed');

  await confirmAction(phone, 'Disable access');
  await waitForMember(shop, cashier.email, { status: 'disabled' });
  await phone.tap('Enable access');
  await expect(phone.text('Part of Premium')).toBeVisible();
});

test('a manager cannot open Staff or the activity log', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const phone = await openPhone(await shop.hire('manager'), { route: '/staff' });
  await expect(phone.text('You cannot open this')).toBeVisible();
  await phone.open('/activity');
  await expect(phone.text('You cannot open this')).toBeVisible();
});
