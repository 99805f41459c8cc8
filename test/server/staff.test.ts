import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import type { Session } from '@/core/protocol';
import { startMailCatcher } from '@/dev/mail-catcher';
import {
  TEST_PASSWORD,
  TestApi,
  TestUser,
  shopSettings,
  startTestServer,
  uniqueEmail,
  write,
  type TestServer,
} from '@/test/support/server';
import { startDeployment } from '@/test/support/server-process';
import { minutesAgo, outcomes, refusal, sale, times } from '@/test/support/server-writes';

let server: TestServer;
let owner: TestUser;

async function premiumShop(name: string): Promise<TestUser> {
  const shop = await server.openShop({ name });
  await server.setPremium(shop.email);
  return shop;
}

beforeAll(async () => {
  server = await startTestServer();
  owner = await premiumShop('Mama <b>Nkechi</b> & Sons');
});
afterAll(() => server.close());

const tryJoin = (user: TestUser, claim: object) => user.call('POST', '/auth/join', claim);
const trySignIn = ({ email }: TestUser) =>
  server.call('POST', '/auth/session', { provider: 'email', email, password: TEST_PASSWORD });
const mailQueueEmpties = (on = server) =>
  expect
    .poll(() => on.sql('SELECT FROM invitations WHERE mail_due_at IS NOT NULL'), { timeout: 60_000 })
    .toEqual([]);

describe('invitations', () => {
  test('show in the session of their own address, which alone can accept them by id', async () => {
    const member = await owner.invite({ role: 'manager' });
    const invited = await server.signUp(member.email);
    const { invitations, token, uid } = invited.session;
    expect(invitations).toEqual([{ id: expect.any(String), businessName: 'Mama <b>Nkechi</b> & Sons' }]);
    const claim = { invitationId: invitations[0]!.id };
    expect(refusal(await tryJoin(await server.signUp(), claim))).toBe('404 invitation_unknown');

    const { cursor } = await owner.pullAll();
    await invited.join(claim);
    expect(invited.session).toMatchObject({ businessId: owner.businessId, role: 'manager', invitations: [] });
    expect((await server.call<Session>('GET', '/auth/session', undefined, token)).body.role).toBe('manager');
    expect((await owner.pullAll(cursor)).members).toMatchObject([{ id: member.id, uid, status: 'active' }]);
  });

  test('carry a code that works once, from any address, however it is typed', async () => {
    const code = await server.invitationCode((await owner.invite()).email);
    const rivals = await Promise.all(times(2, () => server.signUp()));
    const typed = ` ${code.toLowerCase().replace(/.{4}/g, '$& ')}`;
    const replies = await Promise.all(rivals.map((user) => tryJoin(user, { code: typed })));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 404]);
  });

  test('carry a code that expires', async () => {
    const { email } = await owner.invite();
    const code = await server.invitationCode(email);
    await server.sql(
      `UPDATE invitations SET code_expires_at = code_expires_at - interval '14 days' WHERE email = $1`,
      [email],
    );
    expect(refusal(await tryJoin(await server.signUp(), { code }))).toBe('404 invitation_unknown');
  });

  test.each([{ disabled: true }, { deleted: true }, { email: 'corrected@example.com' }])(
    'are withdrawn by %o',
    async (change) => {
      const member = await owner.invite();
      const code = await server.invitationCode(member.email);
      const invited = await server.signUp(member.email);
      await owner.save(write('member.save', { ...member, ...change }));
      for (const claim of [{ code }, { invitationId: invited.session.invitations[0]!.id }]) {
        expect(refusal(await tryJoin(invited, claim))).toBe('404 invitation_unknown');
      }
    },
  );

  test('are mailed once as plain text, however often the write is pushed or the member edited', async () => {
    const email = uniqueEmail();
    const invitation = write('member.save', { email, role: 'cashier', maxDiscountPct: '5', canVoid: false });
    await Promise.all(times(3, () => owner.save(invitation)));
    await owner.save(write('member.save', { ...invitation.data, canVoid: true }));
    await mailQueueEmpties();
    expect(server.mails.filter(({ to }) => to === email)).toMatchObject([
      { subject: 'Join Mama <b>Nkechi</b> & Sons on Tillslate' },
    ]);
  });

  test('keep a shop name from adding headers or placeholders', async () => {
    const shop = await premiumShop('A\r\nBcc: spy@example.com\r\n{{code}} $t(code.body) $&');
    const { email } = await shop.invite();
    await server.invitationCode(email);
    expect(server.mails.filter(({ to }) => to === 'spy@example.com')).toEqual([]);
    expect(server.mails.find(({ to }) => to === email)?.text).toContain(
      '{{code}} $t(code.body) $& has invited',
    );
  });

  test('outlast a server that is killed while mailing them', async () => {
    const silentSmtp = createServer((socket) => socket.resume().on('error', () => undefined)).listen(
      0,
      '127.0.0.1',
    );
    onTestFinished(() => void silentSmtp.close());
    const email = uniqueEmail();
    await mailQueueEmpties();

    await server.restart(async () => {
      const deployment = await startDeployment();
      onTestFinished(deployment.close);
      const SMTP_URL = `smtp://127.0.0.1:${(silentSmtp.address() as AddressInfo).port}`;
      const doomed = await deployment.startServer({ DATABASE_URL: server.databaseUrl, SMTP_URL });
      await Promise.all([
        once(silentSmtp, 'connection'),
        new TestUser(doomed, owner.session).invite({ email }),
      ]);
      doomed.process.kill('SIGKILL');
      await server.sql(`UPDATE invitations SET mail_due_at = mail_due_at - interval '2 minutes'`);
    });

    const invited = await server.signUp();
    await invited.join({ code: await server.invitationCode(email) });
    expect(invited.businessId).toBe(owner.businessId);
  });

  test('outlast a mail outage and a restart', async () => {
    const before = await startMailCatcher();
    const own = await startTestServer({ settings: { smtpUrl: before.url } });
    onTestFinished(() => own.close());
    const shop = await new TestApi(own.url, before.mails).openShop();
    await own.setPremium(shop.email);

    await before.close();
    const { email } = await shop.invite();
    expect(refusal(await own.call('POST', '/auth/code', { email }))).toBe('503 mail_failed');
    await own.restart();
    const after = await startMailCatcher({ port: Number(new URL(before.url).port) });
    onTestFinished(() => after.close());
    await mailQueueEmpties(own);
    expect(after.mails).toHaveLength(1);

    const api = new TestApi(own.url, after.mails);
    const invited = await api.signUp();
    await invited.join({ code: await api.invitationCode(email) });
    expect(invited.businessId).toBe(shop.businessId);
  });
});

describe('membership', () => {
  test('is of one business, until the owner removes the member', async () => {
    const staff = await owner.hire();
    const other = await premiumShop('Other Shop');
    await mailQueueEmpties();
    await other.invite({ email: staff.email });
    await mailQueueEmpties();
    const claim = { code: await server.invitationCode(staff.email) };
    expect(refusal(await tryJoin(staff, claim))).toBe('409 already_in_business');
    expect(refusal(await tryJoin(owner, claim))).toBe('409 already_in_business');

    const { cursor } = await staff.pullAll();
    await owner.save(write('member.save', { ...staff.member, deleted: true }));
    const { changes, reset } = (await staff.pull(cursor)).body;
    expect({ changes, reset }).toEqual({ changes: {}, reset: true });
    const outbox = { businessId: owner.businessId, cursor };
    expect(refusal(await staff.push([sale()], outbox))).toBe('409 other_business');

    await staff.join(claim);
    expect(refusal(await staff.push([sale()], outbox))).toBe('409 other_business');
    expect((await staff.pull(cursor)).body).toMatchObject({
      reset: true,
      changes: { businesses: [{ name: 'Other Shop' }] },
    });
  });

  test('goes to only one of joining and founding, when they race', async () => {
    const user = await server.signUp((await owner.invite()).email);
    const replies = await Promise.all([
      tryJoin(user, { invitationId: user.session.invitations[0]!.id }),
      user.push([write('business.save', shopSettings())]),
    ]);
    expect(replies.map(({ status }) => Math.floor(status / 100)).sort()).toEqual([2, 4]);
  });

  test('a disabled member is shut out, and delivers their writes once enabled again', async () => {
    const staff = await owner.hire();
    const unsent = sale();
    await owner.save(write('member.save', { ...staff.member, disabled: true }));
    for (const reply of [await trySignIn(staff), await staff.pull(), await staff.push([unsent])]) {
      expect(refusal(reply)).toBe('403 member_disabled');
    }
    await owner.save(write('member.save', { ...staff.member, disabled: false }));
    expect(outcomes(await staff.push([unsent]))).toEqual(['ok']);
  });

  test('in a lapse staff cannot sign in, join or read, but refresh and upload earlier work for 30 days', async () => {
    const shop = await premiumShop('Lapsing');
    const staff = await shop.hire();
    const invited = await server.signUp((await shop.invite()).email);
    await server.setPremium(shop.email, '2020-01-01');

    const joined = await tryJoin(invited, { invitationId: invited.session.invitations[0]!.id });
    for (const reply of [await trySignIn(staff), await staff.pull(), joined]) {
      expect(refusal(reply)).toBe('403 premium_lapsed');
    }
    staff.session = (await server.call<Session>('POST', '/auth/refresh', staff.session)).body;
    const pushed = await staff.push([sale({}, minutesAgo(5)), sale()], { pull: true });
    expect(outcomes(pushed)).toEqual(['ok', 'premium_lapsed']);
    expect(pushed.body.page).toBeUndefined();

    const daysAgo = (days: number) => minutesAgo(days * 24 * 60);
    await server.setPremium(shop.email, daysAgo(29).slice(0, 10));
    expect(outcomes(await staff.push([sale({}, daysAgo(40))]))).toEqual(['ok']);
    await server.setPremium(shop.email, daysAgo(32).slice(0, 10));
    expect(refusal(await staff.push([sale({}, daysAgo(40))]))).toBe('403 premium_lapsed');
  });
});
