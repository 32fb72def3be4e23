import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

import type { AppEnv } from '../services';
import type { Settings } from '../settings';
import { StartError } from '../start-error';

// Longer than the apps' and proxies' own idle time, so that it is never the server that hangs up first.
const KEEP_ALIVE_MS = 65_000;
const SHUTDOWN_GRACE_MS = 10_000;
const IDLE_SWEEP_MS = 50;

export interface Listener {
  url: string;
  /** Takes no new requests and lets those under way finish. */
  close: () => Promise<void>;
}

export async function listen(app: Hono<AppEnv>, { host, port }: Settings): Promise<Listener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, getRequestListener(app.fetch));
  await once(server.listen(port, host), 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    const reason = code === 'EADDRINUSE' ? 'another program is using it' : code;
    throw new StartError(`Cannot listen on port ${port} of ${host}: ${reason}. Set PORT to another number.`);
  });
  const address = server.address() as AddressInfo;
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`,
    close: async () => {
      const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
      const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
