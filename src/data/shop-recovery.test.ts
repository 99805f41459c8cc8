import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startPhone } from '@/dev/headless-phone';
import { dumpDatabase } from '@/test/support/database-dump';
import { startTestServer, uniqueEmail } from '@/test/support/server';
import { SHOP, cash, line, saleData } from '@/test/support/test-shop';

import { findRecoverableShop, recoverShop } from './shop-recovery';

const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0x00]);

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

function saveSale(books) {
  const data = saleData([line('1', '5')], { id: books.newId(), date: books.today(), tenders: cash('5') });
  return books.save([{ type: 'sale.create', data }]);
}

/** Sets up a shop with a logo, one synced sale and one unsent sale, and restores a dump from before it. */
async function createLostShop(email: string) {
  const restoreDump = dumpDatabase(server);
  const { session } = await server.signUp(email);
  const { parts, api, books } = await startPhone({ serverUrl: server.url, session, shop: SHOP });
  const businessId = books.store.getState().business.id;
  const logoUrl = await books.pictures.add(JPEG_BYTES);
  await books.save([{ type: 'business.save', data: { ...SHOP, id: businessId, logoUrl } }]);
  await saveSale(books);
  await books.sync();
  await saveSale(books);
  await books.close();
  await restoreDump();
  return { parts, api, logoUrl, candidates: [{ uid: session.uid, businessId }] };
}

async function signUpAndRecover(email: string, { parts, api, candidates }) {
  const owner = await server.signUp(email);
  await api.begin(owner.session);
  const { uid } = owner.session;
  const shop = await findRecoverableShop(parts, email, candidates);
  await recoverShop({ ...parts, uid, email, businessId: shop.businessId, call: api.callAs(uid) }, shop);
  return owner;
}

describe.each([
  { accountInDump: true, description: 'the dump has the account' },
  { accountInDump: false, description: 'the account is created again' },
])('when $description', ({ accountInDump }) => {
  let lostShop;
  let owner;

  beforeAll(async () => {
    const email = uniqueEmail();
    if (accountInDump) await server.signUp(email);
    lostShop = await createLostShop(email);
    owner = await signUpAndRecover(email, lostShop);
  });

  test('the synced sale and the unsent sale are each stored once', async () => {
    const { documents } = await owner.pullAll();
    expect(documents.map(({ number }) => number).sort()).toEqual(['INV-0001', 'INV-0002']);
  });

  test('the logo is uploaded again', async () => {
    const bytes = await lostShop.api.call({ url: lostShop.logoUrl, responseType: 'arraybuffer' });
    expect(new Uint8Array(bytes)).toEqual(JPEG_BYTES);
  });
});

test("a shop is not offered to another account on the owner's phone", async () => {
  const { parts, candidates } = await createLostShop(uniqueEmail());
  expect(await findRecoverableShop(parts, uniqueEmail(), candidates)).toBeNull();
});
