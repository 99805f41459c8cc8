/** The production entry as an operator meets it. */
import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { Client } from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { createScratchDatabase, runSql } from '@/dev/database';
import { readSettings } from '@/server/settings';
import { startServer } from '@/server/start';
import { TEST_PASSWORD, type TestUser } from '@/test/support/server-client';
import {
  runCommand,
  startDeployment,
  type Deployment,
  type ServerProcess,
} from '@/test/support/server-process';
import {
  customer,
  line,
  minutesAgo,
  outcomes,
  product,
  refusal,
  returnOf,
  sale,
  times,
} from '@/test/support/server-writes';

const PATIENTLY = { timeout: 60_000 };

let deployment: Deployment;
let server: ServerProcess;
let owner: TestUser;

beforeAll(async () => {
  deployment = await startDeployment();
  server = await deployment.startServer({ NODE_OPTIONS: '--max-old-space-size=512', LOG_LEVEL: 'debug' });
  owner = await server.openShop();
  await deployment.sql(`UPDATE businesses SET premium_until = '2099-01-01'`);
});
afterAll(() => deployment.close());

describe('settings', () => {
  test('npm run server names each missing or bad one, and exits', async () => {
    const command = runCommand('npm', ['run', '--silent', 'server'], {
      SMTP_URL: 'http://me:hunter2@mail',
      PORT: 'eighty',
    });
    expect(await command.exitCode).toBe(1);
    expect(command.output().trim().split('\n')).toEqual([
      'DATABASE_URL is not set.',
      'SMTP_URL must be an address that starts with smtp:// or smtps://.',
      'MAIL_FROM is not set.',
      'PUBLIC_URL is not set.',
      'PORT must be a whole number from 0 to 65535.',
    ]);
  });

  test.each([
    ['DATABASE_URL', 'mysql://localhost/books'],
    ['MAIL_FROM', 'nobody'],
    ['PUBLIC_URL', 'books.example.com'],
    ['PORT', '70000'],
    ['HOST', 'two words'],
    ['TRUST_PROXY', 'true'],
    ['DATABASE_POOL_SIZE', '0'],
    ['LOG_LEVEL', 'loud'],
  ])('%s=%s is named', (name, value) => {
    expect(() => readSettings({ ...deployment.settings, [name]: value })).toThrow(
      new RegExp(`^${name} must .*$`),
    );
  });

  test('a missing database and a port in use are named', async () => {
    const start = (change: object) =>
      startServer({ settings: readSettings({ ...deployment.settings, LOG_LEVEL: 'silent', ...change }) });
    await expect(start({ DATABASE_URL: `${deployment.settings.DATABASE_URL}_missing` })).rejects.toThrow(
      'DATABASE_URL',
    );
    await expect(start({ PORT: new URL(server.url).port })).rejects.toThrow(/PORT \d+ \(EADDRINUSE\)/);
  });
});

test('plans are not on sale', async () => {
  expect(refusal(await owner.call('POST', '/billing/purchase', { proof: 'local:2099-01-01' }))).toBe(
    '403 not_on_sale',
  );
});

test('replies are not to be cached, sniffed or read by other sites', async () => {
  const { headers } = await owner.pull();
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'strict-transport-security': expect.any(String),
  });
  for (const name of ['etag', 'x-powered-by', 'access-control-allow-origin'])
    expect(headers.has(name)).toBe(false);
});

describe('under a 512 MB heap', () => {
  async function post(body: BodyInit, headers = {}) {
    const authorization = `Bearer ${owner.session.token}`;
    const response = await fetch(`${server.url}/sync`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', authorization, ...headers },
      body,
    });
    const { error, results } = await response.json();
    return `${response.status} ${(error ?? results[0].error).message}`;
  }

  test('what is over a limit is refused by name', async () => {
    const tooLarge = '413 This upload is larger than the limit of 5 MB.';
    expect(await post(' '.repeat(5 * 2 ** 20 + 1))).toBe(tooLarge);
    expect(
      await post(new Uint8Array(gzipSync(Buffer.alloc(50 * 2 ** 20, ' '))), { 'content-encoding': 'gzip' }),
    ).toBe(tooLarge);

    const swarm = `[${'{},'.repeat(1_700_000)}{}]`;
    const around = (writes: unknown) =>
      JSON.stringify({ sentAt: minutesAgo(0), writes }).replace('"swarm"', swarm);
    const bodies = [around('swarm'), around([sale({ lines: 'swarm' })])];
    const refusals = [
      '413 writes: One upload holds at most 500 changes.',
      '422 lines: A document holds at most 2000 lines.',
    ];
    expect(await Promise.all(times(6, (index) => post(bodies[index % 2]!)))).toEqual(
      times(6, (index) => refusals[index % 2]),
    );
  });

  test('a batch that touches many of the longest documents is stored in parts, and counts once', async () => {
    const shop = await server.openShop();
    const lines = times(2000, () => line('2', '0', { name: 'n'.repeat(200) }));
    const sales = times(18, () => sale({ lines, tenders: [] }));
    await shop.save(...sales.slice(0, 9));
    await shop.save(...sales.slice(9));
    const { cursor } = await shop.pullAll();

    const returns = [...sales, sales[0]!, sales[0]!].map((sold) => returnOf(sold));
    const reply = await shop.push([...returns, returns[0]!], { cursor, pull: true });
    expect(outcomes(reply)).toEqual([...times(19, () => 'ok'), 'return_exceeds_sold', 'ok']);
    expect(reply.body.results.at(-1)).toEqual(reply.body.results[0]);
    expect(reply.body.page).toMatchObject({ more: true, current: false });
    const { documents, businesses } = await shop.pullAll(cursor);
    expect([documents.length, businesses[0]?.nextDocNumber]).toEqual([37, 38]);
  });
});

test('a lost database is a 503, and the server recovers by itself', async () => {
  const name = new URL(deployment.settings.DATABASE_URL).pathname.slice(1);
  // A database cannot be closed from inside itself.
  const outside = await createScratchDatabase();
  onTestFinished(outside.drop);
  await runSql(outside.url, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await runSql(
    outside.url,
    'SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = $1',
    [name],
  );

  const sold = sale();
  const replies = [
    await server.call('GET', '/health'),
    await server.call('POST', '/auth/code', { email: owner.email }),
    await owner.pull(),
    await owner.push([sold]),
  ];
  await runSql(outside.url, `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  expect(replies.map(refusal)).toEqual(times(4, () => '503 unavailable'));
  expect((await server.call('GET', '/health')).status).toBe(200);
  expect(outcomes(await owner.push([sold]))).toEqual(['ok']);
});

test('a failed statement stores nothing, and the log holds no secrets or customer data', async () => {
  const staff = await owner.hire();
  const linkToken = randomUUID();
  await owner.call('GET', `/statements/${linkToken}?since=${linkToken}`);
  await owner.call('GET', `/pictures/${linkToken}`);
  await server.signIn(owner.email);

  // PostgreSQL quotes the failing row in its error.
  await deployment.sql(`ALTER TABLE customers ADD CONSTRAINT planted CHECK (phone <> '08015550199')`);
  const { cursor } = await owner.pullAll();
  const failed = await owner.push([product(), customer({ name: 'Ngozi Private', phone: '08015550199' })]);
  expect(refusal(failed)).toBe('500 server_error');
  expect((await owner.pull(cursor)).body.cursor).toBe(cursor);

  await expect.poll(server.output, PATIENTLY).toContain('"constraint":"planted"');
  const { token, refreshToken } = owner.session;
  const secrets = [token, refreshToken, TEST_PASSWORD, linkToken, await server.invitationCode(staff.email)];
  for (const text of [...secrets, 'Ngozi', '08015550199', '@example.com', 'postgres://']) {
    expect(server.output()).not.toContain(text);
  }
  expect(server.output()).not.toMatch(new RegExp(`(?<!"pid":)\\b${await server.mailedCode(owner.email)}\\b`));
});

test("the log never holds a statement link's token", async () => {
  const ada = customer();
  await owner.save(ada);
  const { body } = await owner.call<{ url: string }>('POST', `/customers/${ada.data.id}/link`);
  const token = body.url.split('/').at(-1)!;
  await fetch(`${server.url}/s/${token}`);
  await fetch(`${server.url}/s/${token}/logo`);

  await expect.poll(server.output, PATIENTLY).toContain('"route":"/:token/logo"');
  expect(server.output()).not.toContain(token);
});

test('on SIGTERM it answers the push in hand, takes no more, and exits cleanly', async () => {
  const blocker = new Client(deployment.settings.DATABASE_URL);
  await blocker.connect();
  await blocker.query('BEGIN; SELECT FROM businesses FOR UPDATE');
  const sold = sale();
  const inHand = owner.push([sold]);
  const waiting = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await expect.poll(() => deployment.sql(waiting), PATIENTLY).toHaveLength(1);

  server.process.kill('SIGTERM');
  await expect
    .poll(
      () =>
        server.call('GET', '/').then(
          () => 'open',
          () => 'closed',
        ),
      PATIENTLY,
    )
    .toBe('closed');
  await blocker.end();
  expect(outcomes(await inHand)).toEqual(['ok']);
  expect(await server.exitCode).toBe(0);
  expect(await deployment.sql('SELECT FROM documents WHERE id = $1', [sold.data.id])).toHaveLength(1);
});

test('a signal sent to npm run server reaches the server', async () => {
  const command = runCommand('npm', ['run', 'server'], deployment.settings);
  onTestFinished(() => void command.process.kill('SIGTERM'));
  await expect.poll(command.output, PATIENTLY).toContain('listening');
  command.process.kill('SIGTERM');
  expect(await command.exitCode).toBe(0);
});
