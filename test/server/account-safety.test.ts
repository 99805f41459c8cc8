import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import type { AccountSafety, DeletionStatus } from '@/core/account';
import { openIdRoute, revokedTokens } from '@/dev/openid-stand-in';
import { OPENID_SERVER_OPTIONS, OpenIdClient } from '@/test/support/openid-client';
import {
  TEST_PASSWORD,
  TestUser,
  startTestServer,
  uniqueEmail,
  type TestServer,
} from '@/test/support/server';
import { oneOfEach, refusal, sale, times } from '@/test/support/server-writes';

const NEW_PASSWORD = 'a brand new password';
const POLL_OPTIONS = { timeout: 30_000 };

let server: TestServer;
/** How many of the next calls to Apple's revocation endpoint fail. */
let revocationFailureCount = 0;

beforeAll(async () => {
  server = await startTestServer({
    ...OPENID_SERVER_OPTIONS,
    mount(app) {
      app.post('/dev/openid/apple/revoke', (_request, response, next) => {
        if (revocationFailureCount === 0) return next();
        revocationFailureCount -= 1;
        response.sendStatus(503);
      });
      app.use(openIdRoute);
    },
  });
});
afterAll(() => server.close());

const getAccount = (user: TestUser) => user.call<AccountSafety>('GET', '/account');
const changePassword = (user: TestUser, confirmation: object = { currentPassword: TEST_PASSWORD }) =>
  user.call('POST', '/account/password', { password: NEW_PASSWORD, ...confirmation });
const deleteAccount = (user: TestUser, confirmation: object = { currentPassword: TEST_PASSWORD }) =>
  user.call('POST', '/account/deletion', confirmation);
const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

async function getDeletionStatus(uid: string, businessId: string = randomUUID()): Promise<DeletionStatus> {
  return (await server.call<DeletionStatus>('GET', `/account/deletion/${uid}?businessId=${businessId}`)).body;
}

async function getSessionId(user: TestUser): Promise<string | undefined> {
  return (await getAccount(user)).body.phones.find(({ current }) => current)?.id;
}

async function signInWithApple(fields?: Record<string, string>, proof?: object) {
  const client = new OpenIdClient(server);
  const { body: session } = await client.createSession(await client.fetchLogin('apple', fields), proof);
  const [identity] = await server.sql('SELECT refresh_token FROM identities WHERE uid = $1', [session.uid]);
  return { user: new TestUser(server, session), appleToken: identity?.refresh_token };
}

async function openShopWithCashier() {
  const owner = await server.openShop();
  await server.setPremium(owner.email);
  return { owner, cashier: await owner.hire() };
}

/** Searches every UUID column, so that a table added later is covered too. */
async function findColumnsContaining(ids: string[]): Promise<string[]> {
  const columns = await server.sql<{ table: string; column: string }>(
    `SELECT table_name AS table, column_name AS column FROM information_schema.columns
      WHERE table_schema = current_schema() AND data_type = 'uuid'`,
  );
  const selects = columns.map(
    ({ table, column }) => `SELECT '${table}.${column}' AS name FROM "${table}" WHERE "${column}" = ANY($1)`,
  );
  return (await server.sql<{ name: string }>(selects.join(' UNION '), [ids])).map(({ name }) => name);
}

describe('signed-in phones', () => {
  test('are listed by name, with the caller first', async () => {
    const user = await server.signUp();
    const login = {
      provider: 'email',
      email: user.email,
      password: TEST_PASSWORD,
      deviceName: 'Tecno Spark',
    };
    await server.call('POST', '/auth/session', login);
    expect((await getAccount(user)).body.phones).toMatchObject([
      { name: null, current: true },
      { name: 'Tecno Spark', current: false },
    ]);
  });

  test('lose both tokens on a remote sign-out', async () => {
    const user = await server.signUp();
    const lostPhone = await server.signIn(user.email);
    await user.call('DELETE', `/account/phones/${await getSessionId(lostPhone)}`);
    expect(refusal(await getAccount(lostPhone))).toBe('401 signed_out');
    expect(refusal(await server.call('POST', '/auth/refresh', lostPhone.session))).toBe('401 signed_out');
  });

  test('cannot be signed out by another account', async () => {
    const [user, otherUser] = [await server.signUp(), await server.signUp()];
    await otherUser.call('DELETE', `/account/phones/${await getSessionId(user)}`);
    expect((await getAccount(user)).status).toBe(200);
  });
});

describe('changing the password', () => {
  test('replaces the old one', async () => {
    const user = await server.signUp();
    expect((await changePassword(user)).status).toBe(204);
    await expect(server.signIn(user.email)).rejects.toThrow('wrong_password');
    expect((await server.signIn(user.email, NEW_PASSWORD)).email).toBe(user.email);
  });

  test('signs out every phone except the caller', async () => {
    const user = await server.signUp();
    await server.signIn(user.email);
    await changePassword(user);
    expect((await getAccount(user)).body.phones).toMatchObject([{ current: true }]);
  });

  test('needs the current password', async () => {
    const reply = await changePassword(await server.signUp(), { currentPassword: 'incorrect' });
    expect(refusal(reply)).toBe('403 password_not_confirmed');
  });

  test('can be repeated after a lost reply', async () => {
    const user = await server.signUp();
    await changePassword(user);
    expect((await changePassword(user)).status).toBe(204);
  });

  test('takes a mailed code from an account that has no password', async () => {
    const { user } = await signInWithApple();
    expect((await getAccount(user)).body.hasPassword).toBe(false);
    await changePassword(user, { code: await server.requestCode(user.email) });
    expect((await getAccount(user)).body.hasPassword).toBe(true);
  });

  test('queues the revocation of an Apple link that was made by mailed code', async () => {
    const { email } = await server.signUp();
    const proof = { email, code: await server.requestCode(email) };
    const { user, appleToken } = await signInWithApple({ email, verified: '' }, proof);
    await changePassword(user);
    expect(await server.sql('SELECT refresh_token FROM revocations')).toContainEqual({
      refresh_token: appleToken,
    });
  });
});

describe.each([
  ['/account/password', changePassword],
  ['/account/deletion', deleteAccount],
])('guessing at %s', (_path, confirm) => {
  test('blocks the correct password after ten wrong ones', async () => {
    const user = await server.signUp();
    await Promise.all(times(10, (index) => confirm(user, { currentPassword: `guess ${index}` })));
    expect(refusal(await confirm(user))).toBe('429 rate_limited');
  });

  test('invalidates a code after five wrong ones', async () => {
    const user = await server.signUp();
    const code = await server.requestCode(user.email);
    await Promise.all(times(5, () => confirm(user, { code: getWrongCode(code) })));
    expect(refusal(await confirm(user, { code }))).toBe('403 code_not_confirmed');
  });
});

describe('deleting an account', () => {
  test('needs the password', async () => {
    const user = await server.signUp();
    expect(refusal(await deleteAccount(user, { currentPassword: 'incorrect' }))).toBe(
      '403 password_not_confirmed',
    );
    expect((await getAccount(user)).status).toBe(200);
  });

  test('leaves no row of an owner or their business', async () => {
    const { owner } = await openShopWithCashier();
    const { groundwork, writes } = oneOfEach(owner.businessId);
    await owner.save(...groundwork, ...Object.values(writes));
    const ids = [owner.session.uid, owner.businessId];
    expect(await findColumnsContaining(ids)).toContain('documents.business_id');

    expect((await deleteAccount(owner)).status).toBe(200);
    expect(await findColumnsContaining(ids)).toEqual([]);
  });

  test('leaves no row of sales that are uploading concurrently', async () => {
    const { owner, cashier } = await openShopWithCashier();
    const deletion = deleteAccount(owner);
    let reply = await cashier.push([sale()]);
    while (reply.status === 200) reply = await cashier.push([sale()]);
    await deletion;
    expect(reply.status).toBeLessThan(500);
    expect(await findColumnsContaining([owner.businessId])).toEqual([]);
  });

  test('does not affect another business', async () => {
    const [owner, otherOwner] = [await server.openShop(), await server.openShop()];
    await otherOwner.save(sale());
    await deleteAccount(owner);
    expect((await otherOwner.pullAll()).documents).toHaveLength(1);
  });

  test("frees an owner's staff to join another shop", async () => {
    const { owner, cashier } = await openShopWithCashier();
    await deleteAccount(owner);
    expect((await server.signIn(cashier.email)).session.businessId).toBeNull();
  });

  test("removes a cashier from the staff and keeps their sales in the owner's books", async () => {
    const { owner, cashier } = await openShopWithCashier();
    await cashier.save(sale());
    await deleteAccount(cashier);
    const { documents, members } = await owner.pullAll();
    expect(documents).toMatchObject([{ createdBy: cashier.session.uid }]);
    expect(members.find(({ id }) => id === cashier.member.id)?.deleted).toBe(true);
  });

  test('revokes its Apple token', async () => {
    const { user, appleToken } = await signInWithApple();
    await deleteAccount(user, { code: await server.requestCode(user.email) });
    await expect.poll(() => revokedTokens, POLL_OPTIONS).toContain(appleToken);
  });

  test('retries the revocation after an outage at Apple', async () => {
    const { user, appleToken } = await signInWithApple();
    revocationFailureCount = 1;
    await deleteAccount(user, { code: await server.requestCode(user.email) });
    await expect.poll(() => revocationFailureCount, POLL_OPTIONS).toBe(0);
    expect(revokedTokens).not.toContain(appleToken);

    await server.restart(() => server.sql('UPDATE revocations SET due_at = now()'));
    await expect.poll(() => revokedTokens, POLL_OPTIONS).toContain(appleToken);
  });
});

describe('the deletion status', () => {
  test('reports a deleted account', async () => {
    const user = await server.signUp();
    await deleteAccount(user);
    expect(await getDeletionStatus(user.session.uid)).toEqual({
      accountDeleted: true,
      businessDeleted: false,
    });
  });

  test('reports a deleted business to its staff', async () => {
    const { owner, cashier } = await openShopWithCashier();
    await deleteAccount(owner);
    const status = await getDeletionStatus(cashier.session.uid, owner.businessId);
    expect(status).toEqual({ accountDeleted: false, businessDeleted: true });
  });

  test('does not report ids that are only unknown, as after a restore', async () => {
    expect(await getDeletionStatus(randomUUID())).toEqual({ accountDeleted: false, businessDeleted: false });
  });
});

describe('the web deletion page', () => {
  async function submitForm(fields: Record<string, string>) {
    const response = await fetch(`${server.url}/delete-account`, {
      method: 'POST',
      body: new URLSearchParams(fields),
    });
    return { status: response.status, html: await response.text() };
  }

  test('does not reveal whether an address has an account', async () => {
    const [knownEmail, unknownEmail] = [(await server.signUp()).email, uniqueEmail()];
    const knownPage = await submitForm({ email: knownEmail });
    const unknownPage = await submitForm({ email: unknownEmail });
    expect(knownPage.html.replaceAll(knownEmail, unknownEmail)).toBe(unknownPage.html);
  });

  test('deletes nothing unless the confirmation box is checked', async () => {
    const user = await server.signUp();
    const page = await submitForm({ email: user.email, code: await server.requestCode(user.email) });
    expect([page.status, (await getAccount(user)).status]).toEqual([400, 200]);
  });

  test('invalidates a code after five wrong ones', async () => {
    const user = await server.signUp();
    const form = { email: user.email, code: await server.requestCode(user.email), sure: 'on' };
    await Promise.all(times(5, () => submitForm({ ...form, code: getWrongCode(form.code) })));
    expect((await submitForm(form)).html).toContain('That code is wrong or has expired.');
    expect((await getAccount(user)).status).toBe(200);
  });

  test('limits the codes mailed to one address', async () => {
    const email = uniqueEmail();
    await Promise.all(times(10, () => submitForm({ email })));
    expect((await submitForm({ email })).status).toBe(429);
  });

  test('escapes the address', async () => {
    const { html } = await submitForm({ email: '"><b>Ada</b>' });
    expect(html).toContain('Ada');
    expect(html).not.toContain('<b>');
  });
});
