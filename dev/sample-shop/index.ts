/** Fills a development server with the sample shop, through the app's own data layer. */
import { setTimeout as sleep } from 'node:timers/promises';

import { DAY_MS, instantAt } from '@/core/dates';
import { refuse } from '@/core/errors';
import type { Session } from '@/core/protocol';
import { createCall } from '@/src/api/http';
import type { Books } from '@/src/data/books';
import type { Intent } from '@/src/data/saving';

import { startPhone } from '../headless-phone';
import type { CaughtMail } from '../mail-catcher';
import { proofOf } from '../stand-ins/purchase-verifier';
import { SHELVES } from './catalog';
import { SAMPLE_LOGINS } from './logins';
import { KIOSK, STORE } from './people';
import { sampleStory } from './story';

interface DevServer {
  url: string;
  mails: readonly CaughtMail[];
}

const MAIL_WAIT_MS = 30_000;
const STAFF = [
  { role: 'manager', name: 'Kunle', maxDiscountPct: '20', canVoid: true },
  { role: 'cashier', name: 'Amaka', maxDiscountPct: '10', canVoid: false },
] as const;

/** Syncs, and throws if the server was not reached or refused anything. */
export async function syncFully(books: Books): Promise<void> {
  await books.sync();
  const { sync, refused } = books.store.getState();
  const problem = sync.trouble ?? refused[0]?.refusal;
  if (problem) throw new Error(`The books did not sync: ${problem.message}`);
}

async function codeMailedTo(email: string, mails: DevServer['mails']): Promise<string> {
  for (const end = Date.now() + MAIL_WAIT_MS; Date.now() < end; await sleep(20)) {
    const code = mails.flatMap(({ to, text }) => (to === email && text.match(/^\d{6}$/m)) || []).at(-1);
    if (code) return code;
  }
  throw new Error(`No code was mailed to ${email}`);
}

/** Accepts the account's invitation too, if it has one. */
async function signUp({ url, mails }: DevServer, who: keyof typeof SAMPLE_LOGINS): Promise<Session> {
  const call = createCall({ serverUrl: url });
  const { email, password } = SAMPLE_LOGINS[who];
  await call({ method: 'POST', url: '/auth/code', data: { email } });
  const code = await codeMailedTo(email, mails);
  const session = await call<Session>({
    method: 'POST',
    url: '/auth/password',
    data: { email, password, code },
  });
  const invitationId = session.invitations[0]?.id;
  const headers = { Authorization: `Bearer ${session.token}` };
  return invitationId
    ? call({ method: 'POST', url: '/auth/join', data: { invitationId }, headers })
    : session;
}

async function seedStore(server: DevServer): Promise<void> {
  // The phones' clocks run in the past while they save, and right while they sync, like phones that were offline.
  let past: number | null = null;
  const parts = { serverUrl: server.url, now: () => past ?? Date.now() };
  const { api, books: owner } = await startPhone({
    ...parts,
    session: await signUp(server, 'owner'),
    shop: STORE,
  });
  const proof = proofOf(instantAt(Date.now() + 365 * DAY_MS));
  await api.call({ method: 'POST', url: '/billing/purchase', data: { proof } });
  await syncFully(owner);

  for (const terms of STAFF) {
    const { email } = SAMPLE_LOGINS[terms.role];
    await owner.save([{ type: 'member.save', data: { ...terms, id: owner.newId(), email } }]);
  }
  await syncFully(owner);
  const booksOf = async (who: 'manager' | 'cashier'): Promise<Books> =>
    (await startPhone({ ...parts, session: await signUp(server, who) })).books;
  const phones = { owner, manager: await booksOf('manager'), cashier: await booksOf('cashier') };

  let inUse = owner;
  for (const { at, by, intent } of sampleStory(
    owner.store.getState().business ?? refuse('no_business'),
    Date.now(),
  )) {
    if (phones[by] !== inUse) {
      await syncFully(inUse);
      await syncFully((inUse = phones[by]));
    }
    past = at;
    await inUse.save([intent]);
    past = null;
  }
  await syncFully(inUse);
}

/** A shop on the free plan, with a short catalog and no trade yet. */
async function seedKiosk(server: DevServer): Promise<void> {
  const { books } = await startPhone({
    serverUrl: server.url,
    session: await signUp(server, 'free'),
    shop: KIOSK,
  });
  const shelves = SHELVES.filter(({ category }) => category === 'Drinks' || category === 'Snacks');
  const products = shelves.flatMap(({ items }) =>
    items.map(([name, price]): Intent => ({
      type: 'product.save',
      data: { id: books.newId(), name, price },
    })),
  );
  await books.save(products);
  await syncFully(books);
}

export async function seedSampleShops(server: DevServer): Promise<typeof SAMPLE_LOGINS> {
  await Promise.all([seedStore(server), seedKiosk(server)]);
  return SAMPLE_LOGINS;
}
