import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { isErrorCode } from '@/core/errors';
import { WRITE_SCHEMAS, type WriteType } from '@/core/writes';
import { OPENID_SERVER_OPTIONS, createProviderLogin } from '@/test/support/openid-client';
import { startTestServer, uniqueEmail, type TestServer, type TestUser } from '@/test/support/server';
import { minutesAgo, oneOfEach, sale } from '@/test/support/server-writes';

const SEED = 5;
const RUNS = Number(process.env.BAD_INPUT_RUNS ?? 25);

/** Stand for JSON text that `JSON.stringify` cannot make. */
const RAW: Record<string, string> = {
  '<deep array>': '['.repeat(20_000) + ']'.repeat(20_000),
  '<deep object>': '{"a":'.repeat(9_000) + '1' + '}'.repeat(9_000),
  '<huge number>': '1e999',
  '<prototype>': '{"__proto__":{"role":"owner"},"constructor":null,"toString":1}',
};

const neighbours = oneOfEach(randomUUID()).groundwork;
const badValue = fc.oneof(
  fc.constantFrom(undefined, null, true, 0, -1, 1.5, 2 ** 53, [], {}, [null], [[]], ...Object.keys(RAW)),
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud83d',
    'a\ude00',
    'x'.repeat(3_000),
    `'; --`,
    '$1',
    'constructor',
  ),
  fc.constantFrom(
    '-0',
    '-1',
    '0',
    '1e3',
    'NaN',
    '0.0001',
    '9999999999999',
    '9999999999999.99',
    '9'.repeat(400),
    '١٢',
  ),
  fc.constantFrom(
    '0000-01-01',
    '1900-01-01',
    '2026-02-30',
    '1900-01-01T00:00+23:59',
    '2999-12-31T24:00-23:59',
  ),
  fc.constantFrom(...neighbours.map(({ data }) => (data as { id: string }).id)),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);
const damage = fc.noBias(fc.record({ place: fc.nat(), value: badValue }));

/** JSON text with one value, anywhere inside `part` or `part` itself, replaced. */
function damaged(body: object, part: object, { place, value }: { place: number; value: unknown }): string {
  const slotsIn = (holder: object): [object, string][] =>
    Object.entries(holder).flatMap(([key, inner]) => [
      [holder, key],
      ...(inner instanceof Object ? slotsIn(inner) : []),
    ]);
  const slots = slotsIn(part);
  const slot = slots[place % (slots.length + 1)];
  const text = JSON.stringify(body, function (this: object, key, inner) {
    return (slot ? this === slot[0] && key === slot[1] : inner === part) ? value : inner;
  });
  return (text ?? '').replace(/"(<[a-z ]+>)"/g, (whole, name: string) => RAW[name] ?? whole);
}

let server: TestServer;
let owner: TestUser;
let neighbour: TestUser;
let neighbourCursor: string;

beforeAll(async () => {
  server = await startTestServer({ ...OPENID_SERVER_OPTIONS, purchases: { verify: async () => null } });
  [owner, neighbour] = await Promise.all([server.openShop(), server.openShop()]);
  await server.setPremium(owner.email);
  await neighbour.save(...neighbours);
  neighbourCursor = (await neighbour.pullAll()).cursor;
});
afterAll(() => server.close());

/** Sends anything, and checks that the answer is a success or a clear refusal. */
async function send(method: string, path: string, body?: BodyInit, headers = {}, user = owner) {
  const response = await fetch(server.url + path, {
    method,
    body,
    headers: {
      'content-type': 'application/json',
      authorization: `Bearer ${user.session.token}`,
      ...headers,
    },
  });
  const answer = await response.json();
  expect(response.status).toBeLessThan(500);
  if (!response.ok) {
    const { code, message } = answer.error ?? answer.results[0].error;
    expect(isErrorCode(code)).toBe(true);
    expect(message).toMatch(/^.{10,400}$/s);
  }
  return response.status;
}

test.each(Object.keys(WRITE_SCHEMAS) as WriteType[])(
  'a damaged %s is taken whole or refused clearly',
  async (type) => {
    let { cursor } = await owner.pullAll();
    const everyField = Object.fromEntries(
      Object.keys(WRITE_SCHEMAS[type].shape).map((key) => [key, undefined]),
    );

    const property = fc.asyncProperty(damage, async (harm) => {
      const { groundwork, writes } = oneOfEach(owner.businessId);
      cursor = (await owner.push(groundwork, { cursor, pull: true })).body.page!.cursor;
      const data = { ...everyField, ...(writes[type].data as object) };
      const body = { sentAt: minutesAgo(0), writes: [{ ...writes[type], data }] };
      const status = await send('POST', '/sync', damaged(body, data, harm));

      const page = (await owner.pull(cursor)).body;
      if (status === 200) expect(page.included).toEqual([writes[type].id]);
      else expect([status, page.cursor]).toEqual([422, cursor]);
    });
    await fc.assert(property, { seed: SEED + type.length, numRuns: RUNS, endOnFailure: true });
    expect((await neighbour.pull(neighbourCursor)).body.cursor).toBe(neighbourCursor);
  },
);

test.each<[string, () => object]>([
  ['/auth/code', () => ({ email: uniqueEmail(), language: 'en' })],
  [
    '/auth/password',
    () => ({ email: uniqueEmail(), code: '123456', password: 'long enough', deviceName: 'A' }),
  ],
  [
    '/auth/session',
    () => ({ provider: 'email', email: uniqueEmail(), password: 'long enough', deviceName: 'A' }),
  ],
  ['/auth/session', () => ({ provider: 'apple', idToken: 'a.b.c', nonce: 'n' })],
  ['/auth/oauth/token', () => ({ code: 'code', codeVerifier: 'verifier' })],
  ['/account/password', () => ({ currentPassword: 'incorrect', code: null, password: 'long enough' })],
  ['/account/deletion', () => ({ currentPassword: null, code: '123456' })],
  ['/auth/refresh', () => ({ refreshToken: 'token' })],
  ['/auth/join', () => ({ invitationId: randomUUID() })],
  ['/auth/join', () => ({ code: 'CODE' })],
  ['/billing/purchase', () => ({ proof: 'proof' })],
  [
    '/sync',
    () => ({
      businessId: null,
      deviceId: null,
      cursor: null,
      pull: false,
      sentAt: minutesAgo(0),
      writes: [],
    }),
  ],
  [
    '/sync',
    () => ({
      sentAt: minutesAgo(0),
      writes: [{ ...sale(), type: 'customer.save', data: { id: randomUUID(), name: 'A' } }],
    }),
  ],
])('a damaged body for %s is never a server error (%#)', async (path, makeBody) => {
  const user = path === '/auth/join' || path.startsWith('/account/') ? await server.signUp() : owner;
  const property = fc.asyncProperty(damage, async (harm) => {
    const body = makeBody();
    await send('POST', path, damaged(body, body, harm), {}, user);
  });
  await fc.assert(property, { seed: SEED, numRuns: RUNS, endOnFailure: true });
});

test('a valid ID token in a damaged body is never a server error', async () => {
  const property = fc.asyncProperty(damage, async (mutation) => {
    const login = await createProviderLogin('google', { email: uniqueEmail() });
    const body = { ...login, retryKey: 'key', email: uniqueEmail(), code: '123456', deviceName: 'A' };
    await send('POST', '/auth/session', damaged(body, body, mutation));
  });
  await fc.assert(property, { seed: SEED, numRuns: RUNS, endOnFailure: true });
});

test.each([
  ['/auth/oauth/apple/callback', { state: 'state', code: 'code', error: '' }],
  ['/delete-account', { email: 'nobody@example.com', code: '123456', sure: 'on' }],
])('a damaged form for %s is never a server error', async (path, fields) => {
  const property = fc.asyncProperty(
    fc.constantFrom(...Object.keys(fields)),
    badValue,
    async (name, value) => {
      const body = new URLSearchParams(Object.entries(fields));
      body.set(name, typeof value === 'string' ? value : JSON.stringify(value));
      const response = await fetch(server.url + path, { method: 'POST', body, redirect: 'manual' });
      expect([303, 400, 401]).toContain(response.status);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: RUNS, endOnFailure: true });
});

test('a cursor with any character changed is refused or answered', async () => {
  const { cursor } = await neighbour.pullAll();
  for (let place = 0; place < cursor.length; place++) {
    for (const character of 'A_') {
      const since = cursor.slice(0, place) + character + cursor.slice(place + 1);
      expect([200, 400]).toContain(await send('GET', `/sync?since=${since}`, undefined, {}, neighbour));
    }
  }
});

test('a password may hold any text', async () => {
  const password = 'nul \0 half \ud83d cafe\u0301';
  const { email } = await server.signUp(undefined, password);
  expect((await server.signIn(email, password.normalize('NFC'))).email).toBe(email);
});

test.each<[number, string, string, BodyInit?, object?]>([
  [400, 'POST', '/sync'],
  [400, 'POST', '/sync', '{"writes":'],
  [400, 'POST', '/sync', new Uint8Array([0xff, 0xfe, 0])],
  [400, 'POST', '/sync', 'a=1', { 'content-type': 'application/x-www-form-urlencoded' }],
  [400, 'POST', '/sync', '{}', { 'content-type': 'application/json; charset=koi8-r' }],
  [400, 'POST', '/sync', '{}', { 'content-type': ';;' }],
  [400, 'POST', '/sync', '{}', { 'content-encoding': 'gzip' }],
  [400, 'POST', '/sync', '{}', { 'content-encoding': 'rot13' }],
  [413, 'POST', '/auth/code', JSON.stringify({ email: 'a'.repeat(100_000) })],
  [400, 'GET', '/sync?since=%00%ff'],
  [400, 'GET', '/pictures/%E0%A4%A'],
  [400, 'GET', '/pictures/%00'],
  [401, 'GET', '/sync', undefined, { authorization: 'Basic YTpi' }],
  [400, 'GET', '/auth/oauth/google/start'],
  [400, 'GET', '/auth/oauth/apple/start?state=%00&nonce=a&nonce=b&code_challenge=c'],
  [404, 'GET', '/auth/oauth/constructor/start'],
  [404, 'POST', '/auth/oauth/%00/callback'],
  [400, 'POST', '/auth/oauth/token'],
  [401, 'GET', '/account', undefined, { authorization: 'Bearer unknown' }],
  [400, 'DELETE', '/account/phones/%00'],
  [400, 'POST', '/account/password'],
  [400, 'POST', '/account/deletion', '{}'],
  [400, 'GET', '/account/deletion/1'],
  [400, 'GET', '/account/deletion/00000000-0000-4000-8000-000000000000?businessId=%00'],
  [
    400,
    'POST',
    '/delete-account',
    'email=a&email=b',
    { 'content-type': 'application/x-www-form-urlencoded' },
  ],
  [404, 'PATCH', '/sync'],
  [404, 'GET', '/nothing/here'],
])('answers %i to %s %s (%#)', async (status, method, path, body, headers) => {
  expect(await send(method, path, body, headers)).toBe(status);
});
