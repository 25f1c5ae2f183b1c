import type { Pool } from 'pg';

import { defineBatchedQuery } from '../../common/batched-query.repository.js';
import { queryOneRow, type Database } from '../../common/database.js';
import type { JobErrorCode, SubmitTranslationRequest, Translation } from './translations.schema.js';

export interface TranslationRow extends Omit<Translation, 'result'> {
  accountId: string;
  encryptedResult: Buffer | null;
  isDeleted: boolean;
}

const TRANSLATION_COLUMNS = `
  id, account_id AS "accountId", status, progress_percent AS "progressPercent",
  page_count AS "pageCount", profile_id AS "profileId", source_lang AS "sourceLang",
  target_lang AS "targetLang", encrypted_result AS "encryptedResult", error_code AS "errorCode",
  error_details AS "errorDetails", created_at AS "createdAt",
  deleted_at IS NOT NULL AS "isDeleted",
  (SELECT count(*) FROM translation_files WHERE translation_id = translations.id) AS "fileCount"`;

const selectTranslation = defineBatchedQuery<[id: string], TranslationRow>(
  'selectTranslation',
  `SELECT call_number, ${TRANSLATION_COLUMNS}
   FROM unnest($1::uuid[]) WITH ORDINALITY AS call (id, call_number)
   JOIN translations USING (id)`,
);

export async function findTranslation(pool: Pool, id: string): Promise<TranslationRow | null> {
  return (await selectTranslation(pool, id))[0] ?? null;
}

export async function listTranslations(
  database: Database,
  accountId: string,
): Promise<TranslationRow[]> {
  const { rows } = await database.query<TranslationRow>(
    `SELECT ${TRANSLATION_COLUMNS} FROM translations
     WHERE account_id = $1 AND deleted_at IS NULL ORDER BY created_at DESC`,
    [accountId],
  );
  return rows;
}

/** Creates a draft if `id` is new, and locks the row. It may belong to another account. */
export function lockOrCreateTranslation(
  transaction: Database,
  id: string,
  accountId: string,
): Promise<TranslationRow> {
  return queryOneRow<TranslationRow>(
    transaction,
    `INSERT INTO translations (id, account_id) VALUES ($1, $2)
     ON CONFLICT (id) DO UPDATE SET status = translations.status
     RETURNING ${TRANSLATION_COLUMNS}`,
    [id, accountId],
  );
}

export function updatePageCount(
  database: Database,
  id: string,
  pageCount: number,
): Promise<TranslationRow> {
  return queryOneRow<TranslationRow>(
    database,
    `UPDATE translations SET page_count = $2 WHERE id = $1 RETURNING ${TRANSLATION_COLUMNS}`,
    [id, pageCount],
  );
}

export function markQueued(
  database: Database,
  { id, sourceLang, targetLang, profileId }: SubmitTranslationRequest,
): Promise<TranslationRow> {
  return queryOneRow<TranslationRow>(
    database,
    `UPDATE translations
     SET status = 'queued', status_changed_at = now(), source_lang = $2, target_lang = $3,
       profile_id = $4
     WHERE id = $1
     RETURNING ${TRANSLATION_COLUMNS}`,
    [id, sourceLang, targetLang, profileId],
  );
}

/** Leaves a tombstone. It keeps `error_code`, so that deleting does not reset the refund quota. */
export async function eraseTranslation(transaction: Database, id: string): Promise<void> {
  await transaction.query(
    `UPDATE translations
     SET deleted_at = now(), encrypted_result = NULL, error_details = NULL, profile_id = NULL,
       source_lang = NULL, target_lang = NULL, page_count = 0
     WHERE id = $1 AND deleted_at IS NULL`,
    [id],
  );
  await transaction.query('DELETE FROM translation_files WHERE translation_id = $1', [id]);
  await transaction.query('DELETE FROM import_codes WHERE translation_id = $1', [id]);
}

export async function countDrafts(database: Database, accountId: string): Promise<number> {
  const { count } = await queryOneRow<{ count: number }>(
    database,
    `SELECT count(*) FROM translations
     WHERE account_id = $1 AND status = 'uploading' AND deleted_at IS NULL`,
    [accountId],
  );
  return count;
}

export async function countRefundsOfLastDay(
  database: Database,
  accountId: string,
  errorCodes: JobErrorCode[],
): Promise<number> {
  const { count } = await queryOneRow<{ count: number }>(
    database,
    `SELECT count(*) FROM translations
     WHERE account_id = $1 AND error_code = ANY($2) AND status_changed_at > now() - interval '1 day'`,
    [accountId, errorCodes],
  );
  return count;
}

export async function deleteDraftsOlderThan(database: Database, ageSeconds: number): Promise<void> {
  await database.query(
    `DELETE FROM translations
     WHERE status = 'uploading' AND deleted_at IS NULL
       AND status_changed_at < now() - make_interval(secs => $1)`,
    [ageSeconds],
  );
}
