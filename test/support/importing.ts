/** A shop's real books on the in-memory server, and the way from a file's bytes into them. */
import { randomUUID } from 'node:crypto';

import { startPhone } from '@/dev/headless-phone';
import { SyncServer } from '@/dev/stand-ins/sync-server';
import { readSheets } from '@/src/features/import/file/read-file';
import { planImport } from '@/src/features/import/plan/plan-import';
import { saveRows } from '@/src/features/import/plan/save-plan';
import { summarise } from '@/src/features/import/plan/summary';
import { guessColumns } from '@/src/features/import/table/guess-columns';
import { findTables } from '@/src/features/import/table/table';

import { SHOP, TODAY } from './test-shop';

const OWNER = 'owner@example.com';
const now = () => Date.parse(`${TODAY}T08:00:00Z`);

export async function requestFor(kind, file, answers = {}) {
  const [table] = await findTables(await readSheets(Buffer.from(file)), kind);
  return { kind, table, columns: guessColumns(table, kind), answers };
}

function importerOn(books) {
  const review = async (request) => {
    const plan = await planImport(books, request);
    const remarks = plan.rows.flatMap((row) => row.remarks.map(({ code }) => `${row.number} ${code}`));
    return { ...plan, ...summarise(plan.rows), remarks };
  };
  const save = async (plan) => saveRows(books, plan.toSave).then(() => plan);
  const plan = async (...input) => review(await requestFor(...input));
  const standing = (kind) =>
    books.store
      .getState()
      [kind].all()
      .filter(({ deleted }) => !deleted);
  return {
    ...{ books, review, save, plan, standing },
    bring: async (...input) => save(await plan(...input)),
    named: (kind, name) => standing(kind).find((record) => record.name === name),
    /** Each record as the list of these fields' values. */
    list: (kind, ...fields) => standing(kind).map((record) => fields.map((field) => record[field])),
    write: (type, data) => books.save([{ type, data: { id: randomUUID(), date: TODAY, ...data } }]),
  };
}

export async function importingShop({ premium = true } = {}) {
  const server = new SyncServer(randomUUID, now);
  const open = async (session, shop) => {
    const { books } = await startPhone({ adapter: server.adapter, now, session, shop });
    if (premium) server.setPremium(OWNER, '2028-01-01T00:00:00.000Z');
    await books.sync();
    return importerOn(books);
  };
  const owner = await open(server.signIn(OWNER), { ...SHOP, country: 'NG' });
  const hire = async (role) => {
    await owner.write('member.save', {
      email: 'staff@example.com',
      role,
      maxDiscountPct: '0',
      canVoid: false,
    });
    await owner.books.sync();
    return open(server.join('staff@example.com'));
  };
  return { ...owner, hire, otherPhone: () => open(server.signIn(OWNER)) };
}
