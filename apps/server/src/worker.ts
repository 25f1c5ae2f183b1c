import { Logger as JobLogger, run, type TaskList } from 'graphile-worker';

import type { JobPayloads } from './common/job-queue.repository.js';
import type { RunningProcess } from './common/startup.js';
import type { Dependencies } from './dependencies.js';
import { consumePurchase } from './modules/purchases/purchases.service.js';
import { runSweep } from './modules/system/sweep.service.js';
import { runTranslationJob } from './modules/translations/jobs.service.js';

const SWEEP_INTERVAL_MS = 15_000;

/** Starts running jobs and the sweep. Any number of workers may share one database. */
export async function createWorker(
  dependencies: Dependencies,
  concurrency: number,
): Promise<RunningProcess> {
  const { pool, logger } = dependencies;
  const runner = await run({
    pgPool: pool,
    concurrency,
    noHandleSignals: true,
    parsedCronItems: [],
    taskList: createTaskList(dependencies),
    logger: new JobLogger(() => (level, message) => {
      logger[String(level) === 'error' ? 'error' : 'debug'](message);
    }),
  });

  // A timer, not a queued job: the sweep must also run while every job slot is blocked.
  let lastSweep = Promise.resolve();
  const sweepTimer = setInterval(() => {
    lastSweep = lastSweep.then(() => runSweep(dependencies));
  }, SWEEP_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(sweepTimer);
      await Promise.all([runner.stop(), lastSweep]);
    },
  };
}

function createTaskList(dependencies: Dependencies): TaskList {
  return {
    translate: (payload, { abortSignal }) =>
      runTranslationJob(dependencies, payload as JobPayloads['translate'], abortSignal),
    consume_purchase: (payload) =>
      consumePurchase(dependencies, payload as JobPayloads['consume_purchase']),
  };
}
