import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { StartupError, type RunningProcess } from './common/startup.js';
import type { Dependencies } from './dependencies.js';
import { createWorker } from './worker.js';

export interface ServerOptions {
  app: RequestListener;
  port: number;
  /** Defaults to all interfaces. */
  host?: string;
  workerConcurrency: number;
}

export interface RunningServer extends RunningProcess {
  port: number;
}

/** Starts the API and the worker. `stop` also closes the pool and the text extractor. */
export async function startServer(
  dependencies: Dependencies,
  { app, port, host, workerConcurrency }: ServerOptions,
): Promise<RunningServer> {
  const httpServer = createServer(app).listen(port, host);
  await once(httpServer, 'listening').catch((cause: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot listen on PORT ${port} (${cause.code}).`, { cause });
  });
  const worker = await createWorker(dependencies, workerConcurrency);

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await Promise.all([once(httpServer.close(), 'close'), worker.stop()]);
      await Promise.all([dependencies.pool.end(), dependencies.textExtractor.close()]);
    },
  };
}
