/** `npm run dev`: the database, a mail catcher, the API, the sample shop and Metro, until Ctrl-C. */
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import cors from 'cors';

import { SetupError, exitWith, readSettings } from '@/server/settings';
import { startServer } from '@/server/start';

import { ensureDatabase, runSql } from './database';
import { spawnExpo } from './expo';
import { INBOX_PATH, inboxRoute } from './inbox-route';
import { startMailCatcher, type CaughtMail } from './mail-catcher';
import { OPENID_CLIENTS } from './openid-stand-in';
import { closePdfPrinter } from './pdf-route';
import { seedSampleShops } from './sample-shop';
import { SAMPLE_LOGINS } from './sample-shop/logins';
import { devServerOptions } from './server';

interface Addresses {
  host: string;
  /** How a phone reaches this machine. */
  lanHost: string;
  apiPort: string;
  metroPort: string;
}

const EVERY_NETWORK = '0.0.0.0';

async function freePort(setting: string, port: string): Promise<string> {
  if (!/^[1-9]\d*$/.test(port) || Number(port) > 65_535)
    throw new SetupError(`${setting} must be a port number.`);
  const probe = createServer();
  await once(probe.listen(Number(port)), 'listening').catch(() => {
    throw new SetupError(`Port ${port} is not free: stop what is using it, or set ${setting} to another.`);
  });
  await once(probe.close(), 'close');
  return port;
}

async function findAddresses(): Promise<Addresses> {
  const host = process.env.HOST || EVERY_NETWORK;
  const networks = Object.values(networkInterfaces()).flat();
  const lan = networks.find((each) => each?.family === 'IPv4' && !each.internal)?.address ?? 'localhost';
  return {
    host,
    lanHost: process.env.LAN_HOST || (host === EVERY_NETWORK ? lan : host),
    apiPort: await freePort('PORT', process.env.PORT || '3000'),
    metroPort: await freePort('METRO_PORT', process.env.METRO_PORT || '8081'),
  };
}

async function hasSampleShop(databaseUrl: string): Promise<boolean> {
  const emails = Object.values(SAMPLE_LOGINS).map(({ email }) => email);
  return (await runSql(databaseUrl, 'SELECT id FROM users WHERE email = ANY($1)', [emails])).length > 0;
}

function printMail({ to, subject, text }: CaughtMail): void {
  console.log(`\nMail to ${to}: ${subject}\n${text.trim().replace(/^/gm, '  | ')}\n`);
}

function printWelcome({ lanHost, apiPort, metroPort }: Addresses): void {
  const { owner, manager, cashier, free } = SAMPLE_LOGINS;
  console.log(`
Tillslate is running. Ctrl-C stops it.

  In a browser   http://localhost:${metroPort}
  On a phone     http://${lanHost}:${metroPort}  (from a development build on the same network)
  API            http://localhost:${apiPort}
  Caught mail    http://localhost:${apiPort}${INBOX_PATH}

Test logins, all with the password ${owner.password}:

  Premium shop   ${owner.email}, ${manager.email}, ${cashier.email}
  Free shop      ${free.email}

The Apple and Google buttons lead to a local stand-in, which takes any address.
`);
}

/** Resolves when Metro has ended: by `stop`, or by itself, since in a terminal it reads Ctrl-C as a key. */
async function runMetro({ lanHost, apiPort, metroPort }: Addresses, stop: AbortSignal): Promise<void> {
  const metro = spawnExpo(['start', '--dev-client', '--scheme', 'tillslate', '--port', metroPort], {
    stdio: 'inherit',
    env: { EXPO_PUBLIC_SERVER_URL: `http://${lanHost}:${apiPort}`, REACT_NATIVE_PACKAGER_HOSTNAME: lanHost },
  });
  // The terminal may have signalled Metro too, and a different signal would cut its shutdown short.
  stop.addEventListener('abort', () => metro.kill(stop.reason));
  const [code] = await once(metro, 'exit');
  if (code && !stop.aborted) throw new SetupError('Metro stopped with an error, which is shown above.');
}

async function run(closers: (() => Promise<void>)[], stop: AbortSignal): Promise<void> {
  const addresses = await findAddresses();
  const databaseUrl = await ensureDatabase();
  let isSeeding = false;
  const mail = await startMailCatcher({ onMail: (caught) => isSeeding || printMail(caught) });
  closers.push(mail.close, closePdfPrinter);

  const settings = readSettings({
    MAIL_FROM: 'Tillslate <tillslate@example.com>',
    PUBLIC_URL: `http://${addresses.lanHost}:${addresses.apiPort}`,
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mail.url,
    HOST: addresses.host,
    PORT: addresses.apiPort,
  });
  // Metro serves the browser's pages from another port.
  const options = devServerOptions(cors({ maxAge: 3_600 }), inboxRoute(mail.mails));
  const server = await startServer({ ...options, settings: { ...settings, ...OPENID_CLIENTS } });
  closers.push(server.close);

  isSeeding = !(await hasSampleShop(databaseUrl));
  if (isSeeding) {
    // Ctrl-C waits for this, so that the database never holds half a shop.
    console.log('Filling the sample shop…');
    await seedSampleShops({ url: server.url, mails: mail.mails });
    mail.mails.length = 0;
    isSeeding = false;
  }

  if (stop.aborted) return;
  printWelcome(addresses);
  await runMetro(addresses, stop);
}

async function main(): Promise<void> {
  const stopping = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopping.abort(signal));
  const closers: (() => Promise<void>)[] = [];
  try {
    await run(closers, stopping.signal);
  } finally {
    for (const close of closers.reverse()) await close();
  }
}

main().catch(exitWith);
