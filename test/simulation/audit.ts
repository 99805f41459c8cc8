/** What must hold once every phone has synced. */
import assert from 'node:assert/strict';

import { COLLECTIONS, factsIn } from '@/core/collections';
import { entryOf } from '@/core/entries';
import { visibleChanges } from '@/core/rights';

import { readPhoneRecords, readStockMovements } from '../support/phone-records';
import { checkByRecount } from '../support/recount';
import type { SimulatedPhone } from './phone';

const byId = (records = []) =>
  Object.fromEntries(JSON.parse(JSON.stringify(records)).map((record) => [record.id, record]));

/** The server's own word, past the phone's data layer: its records, and the writes that it took from this phone. */
async function askServer(phone: SimulatedPhone) {
  const records = {};
  const included = [];
  for (let page = { more: true, cursor: undefined }; page.more;) {
    page = await phone.api.call({ url: '/sync', params: { since: page.cursor, device: phone.deviceId } });
    for (const [name, some] of Object.entries(page.changes))
      records[name] = [...(records[name] ?? []), ...some];
    included.push(...(page.included ?? []));
  }
  return { records, included };
}

async function checkAgreement(phone: SimulatedPhone, truth) {
  const { history, store } = phone.books;
  const expected = visibleChanges(truth, store.getState().me);
  const actual = {
    ...(await readPhoneRecords(phone.books)),
    stockMovements: await readStockMovements(phone.books),
  };
  for (const name of COLLECTIONS) assert.deepEqual(byId(actual[name]), byId(expected[name]));

  const entries = factsIn(truth).map(entryOf);
  const ids = truth.customers.map(({ id }) => id);
  const ledgers = await Promise.all(ids.map((id) => history.ledger(id)));
  const open = [...(await history.openEntries(ids)).values()];
  const list = await history.latest('list', { limit: Infinity });
  assert.deepEqual(byId(ledgers.flat()), byId(entries.filter((entry) => entry.customerId)));
  assert.deepEqual(byId(open.flat()), byId(entries.filter((entry) => entry.open !== '0.00')));
  assert.deepEqual(byId(list.items), byId(entries.filter((entry) => entry.number)));
}

/** Answers with how many saved writes ended up on show as refused. */
export async function audit(phones: SimulatedPhone[]) {
  const { records: truth } = await askServer(phones[0]);
  let refusedCount = 0;

  for (const phone of phones) {
    const { included } = await askServer(phone);
    const { refused, waiting } = phone.books.store.getState();
    const fates = [...included, ...refused.map(({ write }) => write.id)];
    assert.deepEqual(phone.miscounts.slice(0, 3), [], 'a sale did not count exactly once on screen');
    assert.equal(waiting, 0, 'writes are still waiting');
    for (const id of phone.saved) {
      assert.equal(
        fates.filter((each) => each === id).length,
        1,
        'a saved write is neither on the server once nor on show',
      );
    }
    const witnessed = (truth.documents ?? []).filter(({ customerId }) => customerId === phone.witness.id);
    assert.equal(witnessed.length, phone.witness.sales, 'a sale was lost or doubled');
    await checkAgreement(phone, truth);
    refusedCount += refused.length;
  }
  checkByRecount(truth);
  return refusedCount;
}
