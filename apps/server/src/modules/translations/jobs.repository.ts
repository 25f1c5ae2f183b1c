import { queryOneRow, type Database } from '../../common/database.js';
import type { Limits } from '../../common/limits.js';
import type { LanguageCode, SourceLanguage } from '../../pipeline/languages.js';
import type { JobErrorCode, JobErrorDetails } from './translations.schema.js';

// Every transition names the status that it starts from. A worker, the sweep and a deletion may
// race, and only the first of them changes the row.

export interface JobLanguages {
  sourceLang: SourceLanguage;
  targetLang: LanguageCode;
}

export interface JobFailure {
  code: JobErrorCode;
  details: JobErrorDetails | null;
}

export interface QueueStatistics {
  queuedCount: number;
  processingCount: number;
  queueAgeSeconds: number;
}

/** Returns null unless the job was queued. */
export async function markProcessing(database: Database, id: string): Promise<JobLanguages | null> {
  const { rows } = await database.query<JobLanguages>(
    `UPDATE translations SET status = 'processing', status_changed_at = now()
     WHERE id = $1 AND status = 'queued'
     RETURNING source_lang AS "sourceLang", target_lang AS "targetLang"`,
    [id],
  );
  return rows[0] ?? null;
}

/** Returns false when the job is no longer processing. */
export async function updateProgress(
  database: Database,
  id: string,
  progressPercent: number,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `UPDATE translations SET progress_percent = greatest(progress_percent, $2)
     WHERE id = $1 AND status = 'processing'`,
    [id, progressPercent],
  );
  return rowCount === 1;
}

export async function markDone(
  database: Database,
  id: string,
  encryptedResult: Buffer,
): Promise<void> {
  await database.query(
    `UPDATE translations
     SET status = 'done', status_changed_at = now(), progress_percent = 100, encrypted_result = $2
     WHERE id = $1 AND status = 'processing'`,
    [id, encryptedResult],
  );
}

export async function markRequeued(database: Database, id: string): Promise<void> {
  await database.query(
    `UPDATE translations SET status = 'queued', status_changed_at = now(), progress_percent = 0
     WHERE id = $1 AND status = 'processing'`,
    [id],
  );
}

/** Returns the account to refund, or null unless the job was unfinished. */
export async function markRefunded(
  database: Database,
  id: string,
  failure: JobFailure | null,
): Promise<string | null> {
  const { rows } = await database.query<{ accountId: string }>(
    `UPDATE translations
     SET status = 'refunded', status_changed_at = now(), error_code = $2, error_details = $3
     WHERE id = $1 AND status IN ('queued', 'processing')
     RETURNING account_id AS "accountId"`,
    [id, failure?.code, failure?.details],
  );
  return rows[0]?.accountId ?? null;
}

export async function listTimedOutJobIds(
  database: Database,
  timeoutSeconds: Limits['timeoutSeconds'],
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT id FROM translations
     WHERE deleted_at IS NULL AND (
       status = 'queued' AND status_changed_at < now() - make_interval(secs => $1) OR
       status = 'processing' AND status_changed_at < now() - make_interval(secs => $2))`,
    [timeoutSeconds.queued, timeoutSeconds.processing],
  );
  return rows.map(({ id }) => id);
}

export function getQueueStatistics(database: Database): Promise<QueueStatistics> {
  return queryOneRow<QueueStatistics>(
    database,
    `SELECT count(*) FILTER (WHERE status = 'queued') AS "queuedCount",
       count(*) FILTER (WHERE status = 'processing') AS "processingCount",
       coalesce(date_part('epoch', now() - min(status_changed_at) FILTER (WHERE status = 'queued')), 0)
         AS "queueAgeSeconds"
     FROM translations WHERE status IN ('queued', 'processing') AND deleted_at IS NULL`,
  );
}
