import { Logger as JobLogger, run, type TaskList } from 'graphile-worker';

import type { JobPayloads } from './common/job-queue.repository.js';
import type { RunningProcess } from './common/startup.js';
import type { Dependencies } from './dependencies.js';
import { consumePurchase } from './modules/purchases/purchases.service.js';
import { runTranslationJob } from './modules/translations/jobs.service.js';

/** The time that a running job gets to finish before a shutdown returns it to the queue. */
const SHUTDOWN_TIMEOUT_MS = 5000;

/** Starts running jobs. Any number of workers may share one database. */
export async function createWorker(
  dependencies: Dependencies,
  concurrency: number,
): Promise<RunningProcess> {
  const { pool, logger } = dependencies;
  const runner = await run({
    pgPool: pool,
    concurrency,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: SHUTDOWN_TIMEOUT_MS,
    parsedCronItems: [],
    taskList: createTaskList(dependencies),
    logger: new JobLogger(() => (level, message) => {
      logger[String(level) === 'error' ? 'error' : 'debug'](message);
    }),
  });

  // graphile-worker does not await its deletion of a finished job, so a dropped connection surfaces
  // here. The entry then runs again after 4 hours, which is harmless: every task is idempotent.
  const logRejection = (err: unknown): void => logger.error({ err }, 'Unhandled rejection');
  process.on('unhandledRejection', logRejection);

  let isStopping = false;
  void runner.promise.then(() => {
    if (isStopping) return;
    // The process would otherwise pass its health check and take no jobs.
    logger.fatal('The job runner stopped without a shutdown signal');
    process.exit(1);
  });

  return {
    async stop() {
      isStopping = true;
      await runner.stop();
      process.off('unhandledRejection', logRejection);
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
