import type { SqlExecutor } from '@/lib/database';

import type { Report } from '../report.types';
import { SELECT_REPORTS } from '../reports.repository';

export type Job = Report & { translationId: string };
export type JobState = Pick<Report, 'status'> &
  Partial<Pick<Report, 'progressPercent' | 'errorCode' | 'errorPage'>>;

export async function findJob(executor: SqlExecutor, translationId: string): Promise<Job | null> {
  const [job] = await executor.getAll<Job>(`${SELECT_REPORTS} WHERE translation_id = ?`, [
    translationId,
  ]);
  return job ?? null;
}

export function listRunningJobs(executor: SqlExecutor): Promise<Job[]> {
  return executor.getAll(`${SELECT_REPORTS} WHERE status IN ('queued', 'processing')`);
}

export function listJobsWaitingForCredit(executor: SqlExecutor): Promise<Job[]> {
  return executor.getAll(
    `${SELECT_REPORTS} WHERE status = 'uploading' AND error_code = 'insufficient_credits'`,
  );
}

/** A job that one account did not know may belong to the account that the phone has now. */
export async function requeueUnknownJobs(executor: SqlExecutor): Promise<void> {
  await executor.run(
    `UPDATE reports SET status = 'queued', error_code = NULL
     WHERE status = 'failed' AND error_code = 'translation_deleted'`,
  );
}

/** Gives the report a job that the server has not seen. A trigger deletes the previous one. */
export async function assignTranslationId(
  executor: SqlExecutor,
  reportId: string,
  translationId: string,
): Promise<void> {
  await executor.run(
    `UPDATE reports
     SET translation_id = ?, status = 'uploading', uploaded_file_count = 0, progress_percent = 0,
         error_code = NULL, error_page = NULL
     WHERE id = ?`,
    [translationId, reportId],
  );
}

/** Links a finished report to its translation on the server. */
export async function saveTranslationId(
  executor: SqlExecutor,
  reportId: string,
  translationId: string,
): Promise<void> {
  await executor.run('UPDATE reports SET translation_id = ? WHERE id = ?', [
    translationId,
    reportId,
  ]);
}

export async function saveUploadedFileCount(
  executor: SqlExecutor,
  translationId: string,
  fileCount: number,
): Promise<void> {
  await executor.run('UPDATE reports SET uploaded_file_count = ? WHERE translation_id = ?', [
    fileCount,
    translationId,
  ]);
}

/** Writes only a state that differs, so that polling does not reload the report queries. */
export async function saveJobState(
  executor: SqlExecutor,
  translationId: string,
  { status, progressPercent = 0, errorCode = null, errorPage = null }: JobState,
): Promise<void> {
  await executor.run(
    `UPDATE reports SET status = ?1, progress_percent = ?2, error_code = ?3, error_page = ?4
     WHERE translation_id = ?5 AND (status, progress_percent, error_code) IS NOT (?1, ?2, ?3)`,
    [status, progressPercent, errorCode, errorPage, translationId],
  );
}
