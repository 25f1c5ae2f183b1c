import type { RunningProcess } from '../../common/startup.js';
import type { Dependencies } from '../../dependencies.js';
import { deleteScheduledFiles, purgeExpiredUploads } from '../translations/files.service.js';
import { refundTimedOutJobs } from '../translations/jobs.service.js';
import { deleteExpiredRows } from './sweep.repository.js';

const SWEEP_INTERVAL_MS = 15_000;

const SWEEP_STEPS: Record<string, (dependencies: Dependencies) => Promise<void>> = {
  refundTimedOutJobs,
  purgeExpiredUploads,
  deleteScheduledFiles,
  deleteExpiredRows: ({ pool }) => deleteExpiredRows(pool),
};

/** Every step is idempotent. A failed step does not stop the others, and the next sweep repeats it. */
export async function runSweep(dependencies: Dependencies): Promise<void> {
  for (const [step, runStep] of Object.entries(SWEEP_STEPS)) {
    try {
      await runStep(dependencies);
    } catch (err) {
      dependencies.metrics.sweepFailures.inc({ step });
      dependencies.logger.error({ err, step }, 'Sweep step failed');
    }
  }
}

/** A timer, not a queued job: the sweep must also run while every job slot is blocked. */
export function startSweepTimer(dependencies: Dependencies): RunningProcess {
  let runningSweep: Promise<void> | undefined;
  const timer = setInterval(() => {
    runningSweep ??= runSweep(dependencies).finally(() => (runningSweep = undefined));
  }, SWEEP_INTERVAL_MS);
  return {
    async stop() {
      clearInterval(timer);
      await runningSweep;
    },
  };
}
