import type { SqlExecutor, SqlValue } from '@/lib/database';
import { enqueueMessage } from '@/lib/outbox';

import { listReferences, type TableRecord } from './tables.repository';

function getValues(record: TableRecord, columnNames: string[]): SqlValue[] {
  return columnNames.map((name) => record[name] ?? null);
}

/** A report that signing in restored has its translation's id, which the archive's may not have. */
async function findRestoredReportId(
  executor: SqlExecutor,
  archivedReport: TableRecord,
): Promise<string | undefined> {
  const [row] = await executor.getAll<{ id: string }>(
    `SELECT id FROM reports
     WHERE translation_id = ?1
       AND (id = ?1 AND id = ?2 OR NOT EXISTS (SELECT 1 FROM reports WHERE id = ?2))`,
    getValues(archivedReport, ['translation_id', 'id']),
  );
  return row?.id;
}

/**
 * Gives each restored report the archive's id and profile, and its folder and title unless the
 * user has chosen others. Keeps both notes. Foreign keys must be deferred.
 */
export async function mergeRestoredReports(
  transaction: SqlExecutor,
  archivedReports: TableRecord[],
  archivedSearchTexts: TableRecord[],
): Promise<void> {
  const userTextsById = new Map(archivedSearchTexts.map((row) => [row.report_id, row.user_text]));
  const references = [
    ...(await listReferences(transaction, 'reports')),
    { tableName: 'shared_records', columnName: 'record_id' },
  ];
  for (const report of archivedReports) {
    const restoredId = await findRestoredReportId(transaction, report);
    if (!restoredId) continue;
    const archivedId = report.id ?? null;
    for (const { tableName, columnName } of references) {
      await transaction.run(
        `UPDATE "${tableName}" SET "${columnName}" = ?1 WHERE "${columnName}" = ?2 AND ?1 <> ?2`,
        [archivedId, restoredId],
      );
    }
    await transaction.run(
      `UPDATE reports
       SET id = ?1, profile_id = ?2, created_at = ?6,
           folder_id = coalesce(CASE profile_id WHEN ?2 THEN folder_id END, ?3),
           title = CASE title
             WHEN (SELECT json_extract(json, '$.title') FROM report_results WHERE report_id = ?1)
             THEN coalesce(?4, title) ELSE title END,
           note = CASE WHEN instr(note, ?5) THEN note
                       WHEN instr(?5, note) THEN ?5
                       ELSE ?5 || char(10, 10) || note END
       WHERE id = ?7`,
      [
        ...getValues(report, ['id', 'profile_id', 'folder_id', 'title', 'note', 'created_at']),
        restoredId,
      ],
    );
    await transaction.run(
      `UPDATE report_search_texts SET user_text = user_text || ' ' || ?1
       WHERE report_id = ?2 AND NOT instr(user_text, ?1)`,
      [userTextsById.get(archivedId) ?? '', archivedId],
    );
  }
}

/**
 * First launch and signing in create profiles that have only a name. Fills in the details of one
 * with an archived id, and deletes an unused one with an archived name.
 */
export async function mergePlaceholderProfiles(
  transaction: SqlExecutor,
  archivedProfiles: TableRecord[],
): Promise<void> {
  const hasNoDetails = 'coalesce(birth_year, allergies, conditions, notes) IS NULL';
  const isUnused = (await listReferences(transaction, 'profiles'))
    .map(
      ({ tableName, columnName }) =>
        `NOT EXISTS (SELECT 1 FROM "${tableName}" WHERE "${columnName}" = profiles.id)`,
    )
    .join(' AND ');
  const archivedIdsJson = JSON.stringify(archivedProfiles.map(({ id }) => id));
  for (const profile of archivedProfiles) {
    await transaction.run(
      `UPDATE profiles SET birth_year = ?, allergies = ?, conditions = ?, notes = ?
       WHERE id = ? AND ${hasNoDetails}`,
      getValues(profile, ['birth_year', 'allergies', 'conditions', 'notes', 'id']),
    );
    await transaction.run(
      `DELETE FROM profiles
       WHERE display_name = ? COLLATE NOCASE AND id NOT IN (SELECT value FROM json_each(?))
         AND ${hasNoDetails} AND ${isUnused}`,
      [profile.display_name ?? null, archivedIdsJson],
    );
  }
}

/**
 * The outbox is not exported, so its uploads are derived from the records. This phone also takes
 * over each shared item and sends it again, since the import may have changed its record.
 */
export async function enqueueUnsentRecords(transaction: SqlExecutor): Promise<void> {
  await transaction.run('UPDATE shared_records SET is_version_certain = 0');
  const messages = await transaction.getAll<{ kind: string; subjectId: string }>(
    `SELECT kind, subjectId FROM (
       SELECT 'upload_translation' AS kind, translation_id AS subjectId
       FROM reports WHERE status = 'uploading' AND translation_id IS NOT NULL
       UNION ALL
       SELECT 'put_shared_item', item_id FROM shared_records
     )
     WHERE subjectId NOT IN (SELECT subject_id FROM outbox_entries)`,
  );
  for (const message of messages) await enqueueMessage(transaction, message);
}

/** Lists the translations that this phone has, or is about to delete on the server. */
export async function listStoredTranslationIds(executor: SqlExecutor): Promise<Set<string>> {
  const rows = await executor.getAll<{ id: string }>(
    `SELECT translation_id AS id FROM reports WHERE translation_id IS NOT NULL
     UNION SELECT id FROM reports
     UNION SELECT subject_id FROM outbox_entries WHERE kind = 'delete_translation'`,
  );
  return new Set(rows.map(({ id }) => id));
}
