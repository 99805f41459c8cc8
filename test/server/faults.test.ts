/** Two server processes on one database, killed and cut off from it while fifty phones write. */
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { Client } from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { countChanges } from '@/core/collections';
import type { PullPage, PushReply, WriteResult } from '@/core/protocol';
import { booksFrom, type Books, type TestUser } from '@/test/support/server-client';
import { startDeployment, type Deployment, type ServerProcess } from '@/test/support/server-process';
import {
  cash,
  customer,
  invoice,
  line,
  minutesAgo,
  payment,
  product,
  times,
} from '@/test/support/server-writes';

const WRITERS = 50;
const SALES_PER_BATCH = 4;
const OWN_CONNECTIONS = `FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'tillslate'`;

let deployment: Deployment;
let servers: ServerProcess[];
let owner: TestUser;

beforeAll(async () => {
  deployment = await startDeployment();
  // Both find an empty database, and both set out to migrate it.
  servers = await Promise.all(times(2, () => deployment.startServer()));
  owner = await servers[0]!.openShop();
  await deployment.sql(`UPDATE businesses SET premium_until = '2099-01-01'`);
});
afterAll(() => deployment.close());

const failures = { unanswered: 0, unavailable: 0 };

/** Tries the servers in turn, as a phone behind a load balancer would, until one answers. */
async function insist<Body>(first: number, method: string, path: string, body?: object): Promise<Body> {
  for (let turn = first; turn < first + 4_000; turn++) {
    const server = servers[turn % 2]!;
    if (turn > first) await sleep(20);
    // Another program may be given a dead server's port.
    if (server.process.killed) continue;
    const stamped = body && { ...body, sentAt: minutesAgo(0) };
    const reply = await server.call<Body>(method, path, stamped, owner.session.token).catch(() => null);
    if (reply?.status === 200) return reply.body;
    if (reply) expect([reply.status, reply.body.error?.code]).toEqual([503, 'unavailable']);
    failures[reply ? 'unavailable' : 'unanswered'] += 1;
  }
  throw new Error('No server answered');
}

/** Runs `fault` while some push holds the business's lock, has been planned, and is storing its records. */
async function midBatch(fault: () => unknown): Promise<void> {
  const blocker = new Client(deployment.settings.DATABASE_URL);
  await blocker.connect();
  await blocker.query('BEGIN; LOCK TABLE documents IN SHARE MODE');
  const waiting = () => deployment.sql(`SELECT ${OWN_CONNECTIONS} AND wait_event = 'relation'`);
  await expect.poll(waiting, { timeout: 60_000 }).toHaveLength(1);
  await fault();
  await blocker.end();
}

const toCents = (amount: string) => Number(amount.replace('.', ''));
const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);

function expectSoundBooks({
  businesses,
  customers,
  documents,
  payments,
  products,
  stockMovements,
}: Books): void {
  const numbers = documents
    .map(({ number }) => Number(number.slice(4)))
    .sort((first, second) => first - second);
  expect(numbers).toEqual(times(businesses[0]!.nextDocNumber - 1, (index) => index + 1));
  expect(stockMovements).toHaveLength(documents.length);
  expect(Number(products[0]!.stockQty) + 2 * documents.length).toBe(0);
  for (const { id, balance } of customers) {
    const [bills, paid] = [
      documents.filter((each) => each.customerId === id),
      payments.filter((each) => each.customerId === id),
    ];
    const recount =
      sum(bills.map(({ total }) => toCents(total) - 100)) - sum(paid.map(({ amount }) => toCents(amount)));
    expect(toCents(balance)).toBe(recount);
    expect(sum(bills.map(({ due }) => toCents(due)))).toBe(Math.max(recount, 0));
  }
}

test('no write is lost or doubled, and a polling reader misses nothing', async () => {
  const customers = times(25, () => customer());
  const rice = product({ trackStock: true });
  await owner.save(...customers, rice);

  const confirmed = new Map<string, WriteResult>();
  let isTrading = true;
  let isReading = true;

  async function trade(writer: number): Promise<void> {
    const deviceId = randomUUID();
    for (let batch = 0; isTrading; batch++) {
      const who = customers[(writer + batch * 7) % customers.length]!;
      const lines = [line('2', `${writer + 1}.37`, { productId: rice.data.id })];
      const writes = [
        ...times(SALES_PER_BATCH, () => invoice(who, '0', { lines, tenders: cash('1') })),
        payment(who, '199.99'),
      ];
      const { results } = await insist<PushReply>(writer, 'POST', '/sync', { deviceId, writes });
      writes.forEach(({ data }, index) => confirmed.set(data.id, results[index]!));
    }
  }

  const pages: PullPage[] = [];
  async function read(): Promise<void> {
    for (let isLast = false; !isLast || pages.at(-1)!.more; await sleep(25)) {
      isLast = !isReading;
      const page = await insist<PullPage>(
        pages.length,
        'GET',
        `/sync?limit=300&since=${pages.at(-1)?.cursor ?? ''}`,
      );
      expect(page.reset).toBeUndefined();
      pages.push(page);
      if (!page.more && countChanges(page.changes) > 0) expectSoundBooks(booksFrom(pages));
    }
  }

  async function breakThings(): Promise<void> {
    const dropConnections = () => deployment.sql(`SELECT pg_terminate_backend(pid) ${OWN_CONNECTIONS}`);
    const moreTrade = async () => {
      const target = confirmed.size + 100;
      await expect.poll(() => confirmed.size, { timeout: 60_000 }).toBeGreaterThan(target);
    };
    const kill = (index: number) => servers[index]!.process.kill('SIGKILL');
    const revive = async (index: number) => void (servers[index] = await deployment.startServer());

    await moreTrade();
    await midBatch(() => [0, 1].map(kill));
    await Promise.all([0, 1].map(revive));
    await moreTrade();
    await midBatch(dropConnections);
    await moreTrade();
    kill(0);
    await revive(0);
    for (let round = 0; round < 3; round++) {
      await dropConnections();
      await moreTrade();
    }
  }

  await Promise.all([
    breakThings().finally(() => (isTrading = false)),
    Promise.all(times(WRITERS, trade)).finally(() => (isReading = false)),
    read(),
  ]);

  const polled = booksFrom(pages);
  const fresh = await (await servers[1]!.signIn(owner.email)).pullAll();
  expectSoundBooks(fresh);
  for (const collection of ['customers', 'products', 'documents', 'payments', 'stockMovements'] as const) {
    const byId = (books: Books) => Object.fromEntries(books[collection].map((record) => [record.id, record]));
    expect(byId(polled)).toEqual(byId(fresh));
  }
  expect([...fresh.documents, ...fresh.payments].map(({ id }) => id).sort()).toEqual(
    [...confirmed.keys()].sort(),
  );
  for (const { id, number } of fresh.documents) expect(confirmed.get(id)).toMatchObject({ number });
  expect(Math.min(failures.unanswered, failures.unavailable)).toBeGreaterThan(0);
  console.info(
    `${confirmed.size} writes, each stored once, through ${failures.unanswered} unanswered calls and ${failures.unavailable} 503s`,
  );
});
