import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { StartupError, type RunningProcess } from '../startup.js';

/** Above the 60 s of common proxies, so that the proxy is the one to close an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

export interface ListenAddress {
  port: number;
  /** Defaults to all interfaces. */
  host?: string;
}

export interface RunningHttpServer extends RunningProcess {
  port: number;
}

export async function startHttpServer(
  app: RequestListener,
  { port, host }: ListenAddress,
): Promise<RunningHttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app).listen(port, host);
  await once(server, 'listening').catch((cause: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot listen on port ${port} (${cause.code}).`, { cause });
  });
  return { port: (server.address() as AddressInfo).port, stop: () => drainServer(server) };
}

/** `close` alone would leave open the keep-alive connections that are busy at that moment. */
async function drainServer(server: Server): Promise<void> {
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(shutdownTimer);
}
