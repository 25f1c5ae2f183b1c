import type { RequestListener } from 'node:http';

import { startHttpServer, type ListenAddress } from './common/http/http-server.js';
import type { RunningProcess } from './common/startup.js';
import type { ServerRole } from './config.js';
import type { Dependencies } from './dependencies.js';
import { startSweepTimer } from './modules/system/sweep.service.js';
import { createMonitoringApp } from './monitoring-app.js';
import { createWorker } from './worker.js';

export interface ServerOptions extends ListenAddress {
  app: RequestListener;
  workerConcurrency: number;
  role?: ServerRole;
  /** Without it, the process serves no metrics. */
  metricsAddress?: ListenAddress;
}

export interface RunningServer extends RunningProcess {
  /** Undefined for the role `worker`. */
  port: number | undefined;
  metricsPort: number | undefined;
}

/** Starts the parts that `role` names. `stop` also closes the pool and the text extractor. */
export async function startServer(
  dependencies: Dependencies,
  { app, port, host, workerConcurrency, role = 'all', metricsAddress }: ServerOptions,
): Promise<RunningServer> {
  const api = role === 'worker' ? undefined : await startHttpServer(app, { port, host });
  const monitoring =
    metricsAddress && (await startHttpServer(createMonitoringApp(dependencies), metricsAddress));
  const worker = role === 'api' ? undefined : await createWorker(dependencies, workerConcurrency);
  // In every role, so that jobs are refunded even while no worker runs.
  const sweep = startSweepTimer(dependencies);

  return {
    port: api?.port,
    metricsPort: monitoring?.port,
    async stop() {
      await Promise.all([api, monitoring, worker, sweep].map((part) => part?.stop()));
      await Promise.all([dependencies.pool.end(), dependencies.textExtractor.close()]);
    },
  };
}
