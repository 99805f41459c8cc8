/**
 * The real server, in this process, on a scratch database and with a mail catcher of its own.
 *
 *     const server = await startTestServer();
 *     const owner = await server.openShop({ currency: 'NGN' });
 *     await server.setPremium(owner.email);
 *     const cashier = await owner.hire({ maxDiscountPct: '10' });
 *     await cashier.save(write('customer.save', { name: 'Ada' }));
 *     const { customers } = await owner.pullAll();
 *     await server.close();
 */
import type { Day } from '@/core/dates';
import { createScratchDatabase, runSql } from '@/dev/database';
import { startMailCatcher } from '@/dev/mail-catcher';
import { openDatabase } from '@/server/db/database';
import { setPremiumDay } from '@/server/premium/premium';
import type { Settings } from '@/server/settings';
import { startServer, type ServerOptions } from '@/server/start';

import { TestApi } from './server-client';

export * from './server-client';

export interface TestServerOptions extends Omit<ServerOptions, 'settings'> {
  settings?: Partial<Settings>;
}

export interface TestServer extends TestApi {
  databaseUrl: string;
  /** As the operator's command does: a past day ends Premium now. Left out, the day is far off. */
  setPremium(ownerEmail: string, day?: Day): Promise<void>;
  sql<Row extends object = Record<string, unknown>>(text: string, values?: unknown[]): Promise<Row[]>;
  /** Stops the server, runs `whileDown`, and starts it again at the same address. */
  restart(whileDown?: () => Promise<unknown>): Promise<void>;
  /** Also drops the database. */
  close(): Promise<void>;
}

export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const database = await createScratchDatabase();
  const mail = await startMailCatcher();
  const settings: Settings = {
    databaseUrl: database.url,
    smtpUrl: mail.url,
    mailFrom: 'Tillslate <tillslate@example.com>',
    host: '127.0.0.1',
    port: 0,
    poolSize: Number(process.env.DATABASE_POOL_SIZE ?? 4),
    logLevel: 'error',
    ...options.settings,
  };
  const release = async () => void (await Promise.all([mail.close(), database.drop()]));
  let server = await startServer({ ...options, settings }).catch(async (error: unknown) => {
    await release();
    throw error;
  });

  return Object.assign(new TestApi(server.url, mail.mails), {
    databaseUrl: database.url,
    sql: <Row extends object>(text: string, values?: unknown[]) => runSql<Row>(database.url, text, values),
    async setPremium(ownerEmail: string, day = '2099-12-31') {
      const db = await openDatabase(database.url, 1);
      await setPremiumDay(db, ownerEmail, day).finally(() => db.close());
    },
    async restart(whileDown?: () => Promise<unknown>) {
      await server.close();
      await whileDown?.();
      server = await startServer({
        ...options,
        settings: { ...settings, port: Number(new URL(server.url).port) },
      });
    },
    close: () => server.close().finally(release),
  });
}
