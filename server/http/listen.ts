import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';

import { SetupError, type Settings } from '../settings';

/** Longer than the minute for which proxies usually keep an idle connection. */
const KEEP_ALIVE_MS = 65_000;
const DRAIN_MS = 20_000;
const DRAIN_POLL_MS = 25;

export interface Listener {
  url: string;
  serve(app: RequestListener): void;
  close(): Promise<void>;
}

function urlHost(host: string): string {
  if (host === '0.0.0.0' || host === '::') return '127.0.0.1';
  return isIPv6(host) ? `[${host}]` : host;
}

export async function listen({ host, port }: Settings): Promise<Listener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS });
  await once(server.listen(port, host), 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new SetupError(`Cannot listen on HOST ${host} and PORT ${port} (${code}).`);
  });

  return {
    url: `http://${urlHost(host)}:${(server.address() as AddressInfo).port}`,
    serve: (app) => server.on('request', app),
    async close() {
      server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
      const idle = setInterval(() => server.closeIdleConnections(), DRAIN_POLL_MS);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await once(server.close(), 'close');
      clearInterval(idle);
      clearTimeout(deadline);
    },
  };
}
