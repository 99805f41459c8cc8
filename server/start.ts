import type { Express } from 'express';

import { RateLimits } from './accounts/rate-limits';
import { sweepExpired } from './accounts/sweep';
import { createApp } from './app';
import { startChore } from './chore';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { listen } from './http/listen';
import { createProviders, type IdentityOptions } from './identity/providers';
import { revokeNextToken } from './identity/revocations';
import { createLog } from './log';
import { createMailer } from './mailer';
import type { PurchaseVerifier } from './premium/routes';
import type { Settings } from './settings';
import { mailNextInvitation } from './staff/invitation-mail';

export type { PurchaseVerifier };

const INVITATION_POLL_MS = 3_000;
const SWEEP_MS = 600_000;

export interface ServerOptions {
  settings: Settings;
  /** Without one, plans are not on sale. */
  purchases?: PurchaseVerifier;
  /** Without it, Apple and Google are the real ones, and their sign-in leads only to the app. */
  identity?: IdentityOptions;
  /** Adds an entry's own middleware and routes, ahead of the API and its headers. */
  mount?: (app: Express) => void;
}

export interface RunningServer {
  url: string;
  /** Takes no new calls, answers those in hand, then lets go of the database. */
  close(): Promise<void>;
}

export async function startServer({
  settings,
  purchases,
  identity,
  mount,
}: ServerOptions): Promise<RunningServer> {
  const log = createLog(settings.logLevel);
  const closers: (() => Promise<void> | void)[] = [];
  async function close(): Promise<void> {
    for (const closer of closers.splice(0).reverse()) await closer();
  }

  try {
    const db = await openDatabase(settings.databaseUrl, settings.poolSize);
    closers.push(() => db.close());
    await migrate(db.sequelize);

    const mailer = createMailer(settings);
    const invitationMail = startChore(log, INVITATION_POLL_MS, () => mailNextInvitation({ db, mailer, log }));
    const sweep = startChore(log, SWEEP_MS, () => sweepExpired(db));
    closers.push(mailer.close, invitationMail.stop, sweep.stop);

    const listener = await listen(settings);
    closers.push(listener.close);
    const publicUrl = (settings.publicUrl ?? listener.url).replace(/\/+$/, '');
    const providers = createProviders(settings, publicUrl, identity);
    const revocations = startChore(log, SWEEP_MS, () => revokeNextToken(db, providers));
    closers.push(revocations.stop);

    const services = {
      db,
      log,
      mailer,
      invitationMail,
      revocations,
      providers,
      identity,
      purchases,
      limits: new RateLimits(db),
    };
    listener.serve(createApp({ ...services, settings: { ...settings, publicUrl } }, mount));

    log.info({ url: listener.url }, 'listening');
    return { url: listener.url, close };
  } catch (error) {
    await close();
    throw error;
  }
}
