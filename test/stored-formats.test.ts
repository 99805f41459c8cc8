/** Opens what each released version stored. `npm run fixture` writes the files. */
import { execFileSync } from 'node:child_process';
import { readFileSync, readdirSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { describe, expect, onTestFinished, test } from 'vitest';

import { startPhone } from '@/dev/headless-phone';
import { memorySecrets, memoryStorage } from '@/dev/stand-ins/memory-storage';

import { readPhoneRecords, readStockMovements } from './support/phone-records';
import { checkByRecount } from './support/recount';
import { startTestServer } from './support/server';

const FIXTURE_DIRECTORY = 'test/fixtures/stored';

function readFixture(version: string, name: string): string {
  return gunzipSync(readFileSync(`${FIXTURE_DIRECTORY}/${version}/${name}.gz`)).toString();
}

function startStoredPhone(version: string, options = {}) {
  const { values, secrets } = JSON.parse(readFixture(version, 'phone.json'));
  return startPhone({
    storage: memoryStorage(new Map(values)),
    secrets: memorySecrets(new Map(secrets)),
    ...options,
  });
}

/** The restart runs the migrations that the dump lacks. */
async function startStoredServer(version: string) {
  const server = await startTestServer();
  onTestFinished(server.close);
  const input = `DROP SCHEMA public CASCADE; CREATE SCHEMA public;\n${readFixture(version, 'database.sql')}`;
  const psqlArguments = ['--no-psqlrc', '--set=ON_ERROR_STOP=1', server.databaseUrl];
  await server.restart(async () => execFileSync('psql', psqlArguments, { input, stdio: 'pipe' }));
  return server;
}

describe.each(readdirSync(FIXTURE_DIRECTORY))('data stored by version %s', (version) => {
  const expected = JSON.parse(readFixture(version, 'expected.json'));

  test('the phone shows every record while offline', async () => {
    const { books } = await startStoredPhone(version);

    const records = { ...(await readPhoneRecords(books)), stockMovements: await readStockMovements(books) };

    expect(records).toMatchObject(expected.phoneRecords);
  });

  test('the phone keeps its unsent write and its refused write', async () => {
    const { books } = await startStoredPhone(version);

    expect(books.waitingWrites()).toMatchObject([{ data: { id: expected.unsentSaleId } }]);
    expect(books.store.getState().refused).toMatchObject([{ write: { type: 'return.create' } }]);
  });

  test('the server returns every record to the stored login', async () => {
    const server = await startStoredServer(version);

    const owner = await server.signIn(expected.email, expected.password);

    expect(await owner.pullAll()).toMatchObject(expected.serverRecords);
  });

  test('a statement link still opens', async () => {
    const server = await startStoredServer(version);

    const response = await fetch(server.url + expected.statementPath);

    expect(response.status).toBe(200);
  });

  test('the unsent sale reaches the server once', async () => {
    const server = await startStoredServer(version);
    const owner = await server.signIn(expected.email, expected.password);
    const { books } = await startStoredPhone(version, { serverUrl: server.url, session: owner.session });

    await books.sync();

    const records = await owner.pullAll();
    expect(records.documents).toHaveLength(expected.serverRecords.documents.length + 1);
    expect(records.documents).toContainEqual(expect.objectContaining({ id: expected.unsentSaleId }));
    checkByRecount(records);
  });
});
