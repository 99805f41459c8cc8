import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import type { Session } from '@/core/protocol';
import { TEST_PASSWORD, startTestServer, uniqueEmail, type TestServer } from '@/test/support/server';
import { refusal, times } from '@/test/support/server-writes';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ settings: { trustProxy: 1 } })));
afterAll(() => server.close());

const setPassword = (email: string, code: string, password = TEST_PASSWORD) =>
  server.call<Session>('POST', '/auth/password', { email, code, password });
const signIn = (email: string, password = TEST_PASSWORD, more = {}) =>
  server.call<Session>('POST', '/auth/session', { provider: 'email', email, password, ...more });
const refresh = (refreshToken: string) => server.call<Session>('POST', '/auth/refresh', { refreshToken });
const another = (code: string) => String((Number(code) + 1) % 1e6).padStart(6, '0');

describe('mailed codes', () => {
  test('make an account, whatever the case and outer spaces of its email', async () => {
    const asked = await server.call('POST', '/auth/code', { email: '  Ada@Example.COM ', language: 'zu' });
    expect(asked.status).toBe(202);
    const { subject, text, from } = server.mails.at(-1)!;
    expect(from).toContain('tillslate@example.com');
    expect(`${subject} ${text}`.match(/\d{6}/g)).toHaveLength(1);

    const { status, body } = await setPassword('ADA@example.com', await server.mailedCode('ada@example.com'));
    expect(status).toBe(200);
    expect(body).toEqual({
      token: expect.any(String),
      refreshToken: expect.any(String),
      uid: expect.any(String),
      email: 'ada@example.com',
      businessId: null,
      role: null,
      invitations: [],
    });
    expect((await signIn(' ada@EXAMPLE.com')).body.uid).toBe(body.uid);
  });

  test('are answered alike for known and unknown addresses', async () => {
    const ask = async (email: string) => {
      const { status, body } = await server.call('POST', '/auth/code', { email });
      return { status, body };
    };
    expect(await ask((await server.signUp()).email)).toEqual(await ask(uniqueEmail()));
  });

  test('work once, even when sent several times at once', async () => {
    const email = uniqueEmail();
    const code = await server.requestCode(email);
    const replies = await Promise.all(times(3, () => setPassword(email, code)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries, the right code gets %i', async (wrong, status) => {
    const email = uniqueEmail();
    const code = await server.requestCode(email);
    const guesses = await Promise.all(times(wrong, () => setPassword(email, another(code))));
    expect(new Set(guesses.map(refusal))).toEqual(new Set(['401 wrong_code']));
    expect((await setPassword(email, code)).status).toBe(status);
  });

  test('expire, and belong to one address', async () => {
    const email = uniqueEmail();
    const code = await server.requestCode(email);
    expect(refusal(await setPassword(uniqueEmail(), code))).toBe('401 wrong_code');
    await server.sql(
      `UPDATE sign_in_codes SET expires_at = expires_at - interval '15 min' WHERE email = $1`,
      [email],
    );
    expect(refusal(await setPassword(email, code))).toBe('401 wrong_code');
  });

  test('are not spent on a password that is too short', async () => {
    const email = uniqueEmail();
    const code = await server.requestCode(email);
    expect((await setPassword(email, code, 'short')).body.error).toMatchObject({
      code: 'too_short',
      field: 'password',
    });
    expect((await setPassword(email, code)).status).toBe(200);
  });

  test('reset a password, end the other sessions and keep the business', async () => {
    const owner = await server.openShop();
    const again = await server.signUp(owner.email, 'a new password');
    expect(again.session).toMatchObject({
      uid: owner.session.uid,
      businessId: owner.businessId,
      role: 'owner',
    });
    expect(refusal(await owner.pull())).toBe('401 signed_out');
    expect(refusal(await refresh(owner.session.refreshToken))).toBe('401 signed_out');
    expect(refusal(await signIn(owner.email))).toBe('401 wrong_password');
    expect((await signIn(owner.email, 'a new password')).status).toBe(200);
  });
});

describe('sessions', () => {
  test('a wrong password, an unknown account and one with no password are refused alike', async () => {
    const { email } = await server.signUp();
    expect(refusal(await signIn(email, 'wrong'))).toBe('401 wrong_password');
    expect(refusal(await signIn(uniqueEmail()))).toBe('401 wrong_password');
    await server.sql('UPDATE users SET password_hash = NULL WHERE email = $1', [email]);
    expect(refusal(await signIn(email))).toBe('401 wrong_password');
  });

  test('a provider that is not set up signs nobody in', async () => {
    const reply = await server.call('POST', '/auth/session', {
      provider: 'google',
      idToken: 'a.b.c',
      nonce: 'n',
    });
    expect(refusal(reply)).toBe('401 provider_off');
  });

  test('the same token goes on working once its user has a business', async () => {
    const user = await server.signUp();
    const businessId = await user.foundShop();
    const { uid, email } = user.session;
    expect((await user.call('GET', '/auth/session')).body).toEqual({
      uid,
      email,
      businessId,
      role: 'owner',
      invitations: [],
    });
  });

  test('only a live access token opens a call', async () => {
    const { session } = await server.signUp();
    for (const token of [undefined, 'made-up', session.refreshToken]) {
      expect(refusal(await server.call('GET', '/sync', undefined, token))).toBe('401 signed_out');
    }
    expect(refusal(await refresh(session.token))).toBe('401 signed_out');

    await server.sql(
      `UPDATE session_tokens SET expires_at = expires_at - interval '1 hour'
        WHERE session_id IN (SELECT id FROM sessions WHERE uid = $1)`,
      [session.uid],
    );
    expect(refusal(await server.call('GET', '/sync', undefined, session.token))).toBe('401 signed_out');
    const { token } = (await refresh(session.refreshToken)).body;
    expect((await server.call('GET', '/sync', undefined, token)).status).toBe(200);
  });

  test('a refresh token works until its successor is used', async () => {
    const first = (await server.signUp()).session.refreshToken;
    const lost = (await refresh(first)).body.refreshToken;
    const second = (await refresh(first)).body.refreshToken;
    const third = (await refresh(second)).body.refreshToken;
    expect(refusal(await refresh(first))).toBe('401 signed_out');
    expect(refusal(await refresh(lost))).toBe('401 signed_out');
    expect((await refresh(second)).status).toBe(200);
    expect((await refresh(third)).status).toBe(200);
  });

  test('signing out ends that phone and no other', async () => {
    const phone = await server.signUp();
    const other = await server.signIn(phone.email);
    expect((await phone.call('DELETE', '/auth/session')).status).toBe(204);
    expect((await phone.pull()).status).toBe(401);
    expect((await refresh(phone.session.refreshToken)).status).toBe(401);
    expect((await other.pull()).status).toBe(200);
  });

  test('a phone has a name, and a last-seen time that is not written on every call', async () => {
    const { token } = (await signIn((await server.signUp()).email, TEST_PASSWORD, { deviceName: 'Tecno' }))
      .body;
    const seenAfterCall = async () => {
      await server.call('GET', '/sync', undefined, token);
      const [row] = await server.sql<{ at: Date }>(
        `SELECT last_seen_at AS at FROM sessions WHERE device_name = 'Tecno'`,
      );
      return row!.at.getTime();
    };
    const first = await seenAfterCall();
    expect(await seenAfterCall()).toBe(first);
    await server.sql(
      `UPDATE sessions SET last_seen_at = now() - interval '1 day' WHERE device_name = 'Tecno'`,
    );
    expect(await seenAfterCall()).toBeGreaterThan(first);
  });

  test('passwords, codes and tokens are stored only as hashes', async () => {
    const { session, email } = await server.signUp();
    const code = await server.requestCode(email);
    const rows = await server.sql(
      `SELECT u.password_hash, c.code_hash, encode(k.access_hash || k.refresh_hash, 'escape') AS tokens
        FROM users u JOIN sign_in_codes c USING (email)
        JOIN sessions s ON s.uid = u.id JOIN session_tokens k ON k.session_id = s.id WHERE email = $1`,
      [email],
    );
    const argon = expect.stringMatching(/^\$argon2id\$/);
    expect(rows).toMatchObject([{ password_hash: argon, code_hash: argon }]);
    for (const secret of [TEST_PASSWORD, code, session.token, session.refreshToken]) {
      expect(JSON.stringify(rows)).not.toContain(secret);
    }
  });
});

describe('rate limits', () => {
  test('guessing locks that account alone, across a restart, until its owner resets it', async () => {
    const [target, bystander] = [await server.signUp(), await server.signUp()];
    const guesses = await Promise.all(times(12, () => signIn(target.email, 'a guess')));
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    await server.restart();
    expect(refusal(await signIn(target.email))).toBe('429 rate_limited');
    expect((await signIn(bystander.email)).status).toBe(200);
    expect((await target.pull()).status).toBe(200);
    await server.signUp(target.email);
    expect((await signIn(target.email)).status).toBe(200);
  });

  test('right passwords lock nobody out', async () => {
    const { email } = await server.signUp();
    const replies = await Promise.all(times(15, () => signIn(email)));
    expect(replies.map(({ status }) => status)).toEqual(times(15, () => 200));
  });

  test('one inbox cannot be flooded with codes', async () => {
    const email = uniqueEmail();
    const replies = await Promise.all(times(12, () => server.call('POST', '/auth/code', { email })));
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(2);
    expect(server.mails.filter(({ to }) => to === email)).toHaveLength(10);
  });

  test('asking for new codes does not buy guesses without end', async () => {
    const email = uniqueEmail();
    for (let round = 0; round < 4; round++) {
      const code = await server.requestCode(email);
      await Promise.all(times(5, () => setPassword(email, another(code))));
    }
    expect(refusal(await setPassword(email, await server.requestCode(email)))).toBe('429 rate_limited');
  });

  test('one address may make over 300 sign-in calls a minute, but not any number', async () => {
    const from = async (address: string) => {
      const headers = { 'content-type': 'application/json', 'x-forwarded-for': address };
      const response = await fetch(`${server.url}/auth/session`, { method: 'POST', headers, body: '{}' });
      await response.text();
      return response.status;
    };
    for (let call = 0; call < 310; call++) expect(await from('192.0.2.1')).toBe(400);
    await server.sql('UPDATE rate_limits SET points = 3000 WHERE points = 310');
    expect(await from('192.0.2.1')).toBe(429);
    expect(await from('192.0.2.2')).toBe(400);
  });
});
