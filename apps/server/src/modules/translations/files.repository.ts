import { queryOneRow, type Database } from '../../common/database.js';
import type { MediaType } from '../../pipeline/pipeline.types.js';

export interface FileRow {
  fileIndex: number;
  storageKey: string;
  mediaType: MediaType;
  pageCount: number;
  uploadedByteCount: number;
}

export async function listFiles(database: Database, translationId: string): Promise<FileRow[]> {
  const { rows } = await database.query<FileRow>(
    `SELECT file_index AS "fileIndex", storage_key AS "storageKey", media_type AS "mediaType",
       page_count AS "pageCount", uploaded_byte_count AS "uploadedByteCount"
     FROM translation_files WHERE translation_id = $1 ORDER BY file_index`,
    [translationId],
  );
  return rows;
}

/** Deleting a row schedules the deletion of its stored file, through a trigger. */
export async function replaceFile(
  transaction: Database,
  translationId: string,
  { fileIndex, storageKey, mediaType, pageCount, uploadedByteCount }: FileRow,
): Promise<void> {
  await transaction.query(
    'DELETE FROM translation_files WHERE translation_id = $1 AND file_index = $2',
    [translationId, fileIndex],
  );
  await transaction.query(
    `INSERT INTO translation_files
       (translation_id, file_index, storage_key, media_type, page_count, uploaded_byte_count)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [translationId, fileIndex, storageKey, mediaType, pageCount, uploadedByteCount],
  );
}

export async function deleteRefundedFilesOlderThan(
  database: Database,
  ageSeconds: number,
): Promise<void> {
  await database.query(
    `DELETE FROM translation_files USING translations
     WHERE translations.id = translation_id AND status = 'refunded' AND deleted_at IS NULL
       AND status_changed_at < now() - make_interval(secs => $1)`,
    [ageSeconds],
  );
}

export async function sumDraftBytesWithoutCredit(database: Database): Promise<number> {
  const { byteCount } = await queryOneRow<{ byteCount: number }>(
    database,
    `SELECT coalesce(sum(uploaded_byte_count), 0) AS "byteCount"
     FROM translations JOIN translation_files ON translation_id = translations.id
     WHERE status = 'uploading' AND deleted_at IS NULL
       AND (SELECT coalesce(sum(amount), 0) FROM ledger_entries
            WHERE account_id = translations.account_id) < 1`,
  );
  return byteCount;
}

export async function scheduleDeletionsInOneHour(
  database: Database,
  storageKeys: string[],
): Promise<void> {
  await database.query(
    `INSERT INTO file_deletions (storage_key, due_at)
     SELECT unnest($1::uuid[]), now() + interval '1 hour'`,
    [storageKeys],
  );
}

export async function listDueDeletions(database: Database): Promise<string[]> {
  const { rows } = await database.query<{ storageKey: string }>(
    'SELECT storage_key AS "storageKey" FROM file_deletions WHERE due_at <= now()',
  );
  return rows.map(({ storageKey }) => storageKey);
}

export async function unscheduleDeletion(database: Database, storageKey: string): Promise<void> {
  await database.query('DELETE FROM file_deletions WHERE storage_key = $1', [storageKey]);
}
