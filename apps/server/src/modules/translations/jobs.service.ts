import { runInTransaction, type Database } from '../../common/database.js';
import { enqueueJob, type JobPayloads } from '../../common/job-queue.repository.js';
import type { Dependencies } from '../../dependencies.js';
import { PipelineError } from '../../pipeline/pipeline-error.js';
import * as ledgerRepository from '../credits/ledger.repository.js';
import * as filesRepository from './files.repository.js';
import { readStoredFile } from './files.service.js';
import * as jobsRepository from './jobs.repository.js';
import type { JobFailure, JobLanguages } from './jobs.repository.js';

const TIMEOUT_FAILURE: JobFailure = { code: 'timeout', details: null };

/** Ends with the job done or refunded. A shutdown returns it to the queue. */
export async function runTranslationJob(
  dependencies: Dependencies,
  { translationId }: JobPayloads['translate'],
  shutdownSignal: AbortSignal,
): Promise<void> {
  const { pool, logger, metrics, limits } = dependencies;
  const languages = await jobsRepository.markProcessing(pool, translationId);
  if (!languages) return;

  const recordDuration = metrics.jobDuration.startTimer();
  const timeoutSignal = AbortSignal.timeout(limits.timeoutSeconds.processing * 1000);
  const signal = AbortSignal.any([timeoutSignal, shutdownSignal]);
  try {
    await translateFiles(dependencies, translationId, languages, signal);
    recordDuration({ outcome: 'done' });
  } catch (error) {
    if (shutdownSignal.aborted) {
      return runInTransaction(pool, (transaction) => requeueJob(transaction, translationId));
    }
    recordDuration({ outcome: 'failed' });
    const failure = timeoutSignal.aborted ? TIMEOUT_FAILURE : describeFailure(error);
    logger.warn({ err: error, translationId, errorCode: failure.code }, 'Translation job failed');
    await failJob(dependencies, translationId, failure);
  }
}

/** Returns false unless the job was queued or processing. `failure` is null for a deletion. */
export async function refundJob(
  transaction: Database,
  translationId: string,
  failure: JobFailure | null,
): Promise<boolean> {
  const accountId = await jobsRepository.markRefunded(transaction, translationId, failure);
  if (accountId === null) return false;
  await ledgerRepository.insertTranslationEntry(transaction, 'refund', accountId, translationId);
  return true;
}

/** Covers jobs whose worker was killed, and jobs that no worker took. */
export async function refundTimedOutJobs(dependencies: Dependencies): Promise<void> {
  const { pool, limits } = dependencies;
  for (const id of await jobsRepository.listTimedOutJobIds(pool, limits.timeoutSeconds)) {
    await failJob(dependencies, id, TIMEOUT_FAILURE);
  }
}

async function failJob(
  { pool, metrics }: Dependencies,
  translationId: string,
  failure: JobFailure,
): Promise<void> {
  const isRefunded = await runInTransaction(pool, (transaction) =>
    refundJob(transaction, translationId, failure),
  );
  if (isRefunded) metrics.jobFailures.inc({ error_code: failure.code });
}

async function translateFiles(
  dependencies: Dependencies,
  translationId: string,
  languages: JobLanguages,
  signal: AbortSignal,
): Promise<void> {
  const { pool, logger, pipeline, encryption } = dependencies;
  const cancellation = new AbortController();

  function reportProgress(progressPercent: number): void {
    jobsRepository
      .updateProgress(pool, translationId, Math.floor(progressPercent))
      .then((isProcessing) => {
        if (!isProcessing) cancellation.abort();
      })
      .catch((err: unknown) => logger.warn({ err, translationId }, 'Progress update failed'));
  }

  const fileRows = await filesRepository.listFiles(pool, translationId);
  const { result } = await pipeline.translateDocument({
    ...languages,
    files: await Promise.all(fileRows.map((file) => readStoredFile(dependencies, file))),
    signal: AbortSignal.any([signal, cancellation.signal]),
    onProgress: reportProgress,
  });
  await jobsRepository.markDone(pool, translationId, encryption.encryptJson(result, translationId));
}

/** Adds a new queue entry, because a stopping worker may leave its own locked for hours. */
async function requeueJob(transaction: Database, translationId: string): Promise<void> {
  await jobsRepository.markRequeued(transaction, translationId);
  await enqueueJob(transaction, 'translate', { translationId });
}

function describeFailure(error: unknown): JobFailure {
  return error instanceof PipelineError
    ? { code: error.code, details: error.details }
    : { code: 'internal_error', details: null };
}
