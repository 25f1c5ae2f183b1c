import { refreshAccount, sendConsent } from '@/features/account';
import { isPermanentRejection } from '@/lib/api';
import { hasErrorCode } from '@/lib/app-error';
import type { Dependencies, OutboxHandlers } from '@/lib/dependencies';
import type { OutboxEntry } from '@/lib/outbox';

import { getReportFile } from '../reports.repository';
import { findJob, saveJobState, saveUploadedFileCount, type Job } from './jobs.repository';
import { restartJob, saveServerState } from './jobs.service';
import { setUploadProgress } from './upload-progress';

async function uploadRemainingFiles(
  { api, database }: Dependencies,
  job: Job,
  signal: AbortSignal,
): Promise<void> {
  for (let fileIndex = job.uploadedFileCount; fileIndex < job.fileCount; fileIndex += 1) {
    await api.uploadFile(job.translationId, fileIndex, {
      file: await getReportFile(database, job.id, fileIndex),
      signal,
      onProgress: (fraction) => setUploadProgress(job.id, { fraction }),
    });
    await saveUploadedFileCount(database, job.translationId, fileIndex + 1);
    setUploadProgress(job.id, { fraction: 0 });
  }
}

async function submitJob(dependencies: Dependencies, job: Job, signal: AbortSignal): Promise<void> {
  const { translationId: id, sourceLang, targetLang, fileCount, profileId } = job;
  const translation = await dependencies.api.request('post', '/translations', {
    body: { id, sourceLang, targetLang, fileCount, profileId },
    signal,
  });
  await refreshAccount(dependencies);
  await saveServerState(dependencies.database, job, translation);
}

/** Settles a failure that another attempt cannot fix, and rethrows every other one. */
async function handleUploadError(
  dependencies: Dependencies,
  job: Job,
  error: unknown,
): Promise<void> {
  const { database } = dependencies;
  if (hasErrorCode(error, 'insufficient_credits')) {
    // A credit that arrived since the refusal gets a retry.
    if ((await refreshAccount(dependencies)).credits > 0) throw error;
    return saveJobState(database, job.translationId, {
      status: 'uploading',
      errorCode: error.code,
    });
  }
  // The server purges a draft after 24 hours.
  if (
    job.uploadedFileCount > 0 &&
    hasErrorCode(error, 'missing_files', 'not_found', 'translation_deleted')
  ) {
    return restartJob(database, job.id);
  }
  if (isPermanentRejection(error) || hasErrorCode(error, 'consent_required')) {
    return saveJobState(database, job.translationId, { status: 'failed', errorCode: error.code });
  }
  setUploadProgress(job.id, { fraction: 0, error });
  throw error;
}

/** Every step can be repeated, so an attempt may be interrupted at any point. */
async function uploadTranslation(
  dependencies: Dependencies,
  { subjectId }: OutboxEntry,
  signal: AbortSignal,
): Promise<void> {
  const job = await findJob(dependencies.database, subjectId);
  if (job?.status !== 'uploading') return;
  try {
    await sendConsent(dependencies);
    await uploadRemainingFiles(dependencies, job, signal);
    await submitJob(dependencies, job, signal);
  } catch (error) {
    await handleUploadError(dependencies, job, error);
  }
}

async function deleteTranslation(
  dependencies: Dependencies,
  { subjectId }: OutboxEntry,
): Promise<void> {
  try {
    await dependencies.api.request('delete', '/translations/{id}', { path: { id: subjectId } });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found', 'translation_deleted')) throw error;
  }
  // Deleting an unfinished job refunds it.
  await refreshAccount(dependencies);
}

export const REPORT_OUTBOX_HANDLERS: OutboxHandlers = {
  upload_translation: uploadTranslation,
  delete_translation: deleteTranslation,
};
