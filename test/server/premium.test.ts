import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { startTestServer, type TestServer, type TestUser } from '@/test/support/server';
import { runCommand } from '@/test/support/server-process';
import { refusal } from '@/test/support/server-writes';

const PLANS: Record<string, string> = { month: '2090-02-01T00:00:00.000Z', year: '2091-01-01T00:00:00.000Z' };

const verify = vi.fn(async (proof: string) => (PLANS[proof] ? { premiumUntil: PLANS[proof] } : null));

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ purchases: { verify } });
});
afterAll(() => server.close());

const businessOf = async (owner: TestUser, since?: string) => (await owner.pullAll(since)).businesses[0]!;

describe(`the operator's command`, () => {
  async function premium(...args: string[]) {
    const command = runCommand('npm', ['run', '--silent', 'premium', '--', ...args], {
      DATABASE_URL: server.databaseUrl,
    });
    return { code: await command.exitCode, output: command.output() };
  }

  test('reaches a polling phone', async () => {
    const owner = await server.openShop({ timeZone: 'Africa/Lagos' });
    const { cursor } = await owner.pullAll();
    expect((await premium(owner.email.toUpperCase(), '2090-06-30')).code).toBe(0);
    expect(await businessOf(owner, cursor)).toMatchObject({
      premium: true,
      premiumUntil: '2090-06-30T22:59:59.999Z',
    });
  });

  test('names what is wrong, and fails', async () => {
    const { email } = await server.signUp();
    const failure = (text: string) => ({ code: 1, output: expect.stringContaining(text) });
    expect(
      await Promise.all([premium('nobody@example.com', '2090-01-01'), premium(email, '2090-02-30')]),
    ).toEqual([failure('nobody@example.com'), failure('2090-02-30')]);
    await expect(server.setPremium(email)).rejects.toThrow(`${email} does not own a business.`);
  });

  test.each([
    ['Pacific/Kiritimati', '2090-01-01', '2090-01-01T09:59:59.999Z'],
    ['Pacific/Pago_Pago', '2090-01-01', '2090-01-02T10:59:59.999Z'],
    ['Asia/Kathmandu', '2090-01-01', '2090-01-01T18:14:59.999Z'],
    ['America/New_York', '2024-11-03', '2024-11-04T04:59:59.999Z'],
  ])('in %s, %s ends at %s', async (timeZone, day, premiumUntil) => {
    const owner = await server.openShop({ timeZone });
    await server.setPremium(owner.email, day);
    expect((await businessOf(owner)).premiumUntil).toBe(premiumUntil);
  });

  test('a past day ends a running Premium now', async () => {
    const owner = await server.openShop();
    await server.setPremium(owner.email);
    const before = Date.now();
    await server.setPremium(owner.email, '2020-01-01');
    const business = await businessOf(owner);
    expect(business.premium).toBe(false);
    expect(Date.parse(business.premiumUntil!)).toBeGreaterThanOrEqual(before);
  });
});

describe('a purchase', () => {
  const buy = (user: TestUser, proof: string) => user.call('POST', '/billing/purchase', { proof });

  test('that the verifier confirms gives Premium, and never shortens it', async () => {
    const owner = await server.openShop();
    expect(refusal(await buy(owner, 'forged'))).toBe('422 purchase_refused');
    expect((await businessOf(owner)).premium).toBe(false);
    const year = { premium: true, premiumUntil: PLANS.year };
    expect((await buy(owner, 'year')).body).toEqual(year);
    expect((await buy(owner, 'month')).body).toEqual(year);
    expect(await businessOf(owner)).toMatchObject(year);
  });

  test(`is the owner's to make`, async () => {
    const owner = await server.openShop();
    await buy(owner, 'month');
    expect(refusal(await buy(await owner.hire({ role: 'manager' }), 'year'))).toBe('403 not_allowed');
    expect(refusal(await buy(await server.signUp(), 'year'))).toBe('403 no_business');
  });
});

test("the verifier receives the buyer's business id", async () => {
  const owner = await server.openShop();
  await owner.call('POST', '/billing/purchase', { proof: 'receipt' });
  expect(verify).toHaveBeenLastCalledWith('receipt', owner.businessId);
});
