import { randomBytes, randomUUID } from 'node:crypto';

import request from 'supertest';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { LIMITS } from '@/core/limits';
import { PICTURE_ROOM } from '@/server/pictures/routes';
import { startTestServer, write, type TestServer, type TestUser } from '@/test/support/server';

let server: TestServer;
let owner: TestUser;
beforeAll(async () => {
  server = await startTestServer();
  owner = await server.openShop();
});
afterAll(() => server.close());

const starting = (hex: string, size = 500) =>
  Buffer.concat([Buffer.from(hex, 'hex'), randomBytes(size)], size);
const jpeg = (size?: number) => starting('ffd8ffe0', size);

const get = ({ session }: TestUser, id: string) =>
  request(server.url).get(`/pictures/${id}`).auth(session.token, { type: 'bearer' });

async function put({ session }: TestUser, id: string, bytes?: Buffer): Promise<string> {
  const call = request(server.url).put(`/pictures/${id}`).auth(session.token, { type: 'bearer' });
  const { status, body } = await call.type('image/jpeg').send(bytes);
  return `${status} ${body.error?.code ?? body.url}`;
}

test.each([
  ['image/jpeg', jpeg(LIMITS.bytesPerPicture)],
  ['image/png', starting('89504e470d0a1a0a')],
])('%s comes back as it was sent, typed by its content', async (type, bytes) => {
  const id = randomUUID();
  expect(await put(owner, id, bytes)).toBe(`200 /pictures/${id}`);
  const { headers, body } = await get(owner, id);
  expect(headers).toMatchObject({ 'content-type': type, 'x-content-type-options': 'nosniff' });
  expect(bytes.equals(body)).toBe(true);
});

test('a picture can be sent again but never changed', async () => {
  const [id, bytes] = [randomUUID(), jpeg()];
  expect(await Promise.all([put(owner, id, bytes), put(owner, id, bytes)])).toEqual([
    `200 /pictures/${id}`,
    `200 /pictures/${id}`,
  ]);
  expect(await put(owner, id, jpeg())).toBe('409 id_taken');
  expect((await get(owner, id)).body).toEqual(bytes);
});

test('anything else is refused', async () => {
  const id = randomUUID();
  expect(await put(owner, id, Buffer.from('<svg></svg>'))).toBe('415 bad_picture');
  expect(await put(owner, id)).toBe('415 bad_picture');
  expect(await put(owner, id, jpeg(LIMITS.bytesPerPicture + 1))).toBe('413 request_too_large');
  expect(await put(owner, 'logo', jpeg())).toBe('400 invalid');
  expect((await get(owner, id)).status).toBe(404);
});

test(`members see their shop's pictures, and those with the catalog add them`, async () => {
  await server.setPremium(owner.email);
  const [manager, cashier, neighbour] = await Promise.all([
    owner.hire({ role: 'manager' }),
    owner.hire(),
    server.openShop(),
  ]);
  const [id, bytes] = [randomUUID(), jpeg()];
  expect(await put(cashier, id, bytes)).toBe('403 not_allowed');
  expect(await put(manager, id, bytes)).toMatch(/^200/);
  expect((await get(neighbour, id)).status).toBe(404);
  expect(await put(neighbour, id, jpeg())).toMatch(/^200/);
  expect((await get(cashier, id)).body).toEqual(bytes);
  expect((await server.call('GET', `/pictures/${id}`)).status).toBe(401);

  await owner.save(write('member.save', { ...cashier.member, disabled: true }));
  expect((await get(cashier, id)).status).toBe(403);
});

test.each(['free', 'premium'] as const)('a %s shop has room for only so many', async (plan) => {
  const shop = await server.openShop();
  if (plan === 'premium') await server.setPremium(shop.email);
  await server.sql(
    `INSERT INTO pictures (business_id, id, type, bytes)
      SELECT $1, gen_random_uuid(), 'image/png', '' FROM generate_series(2, $2)`,
    [shop.businessId, PICTURE_ROOM[plan]],
  );
  const [last, bytes] = [randomUUID(), jpeg()];
  expect(await put(shop, last, bytes)).toMatch(/^200/);
  expect(await put(shop, randomUUID(), bytes)).toBe('409 too_many_pictures');
  expect(await put(shop, last, bytes)).toMatch(/^200/);
});
