import type { Database, SqlExecutor } from '@/lib/database';

import { findReport } from '../reports.repository';
import { createSearchText, splitSearchWords } from '../search-words';

export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 5_000;

/** Keeps the number of SQL conditions bounded when a long text is pasted. */
const MAX_SEARCH_WORD_COUNT = 20;
/** SQLite refuses a pattern of more than 50,000 bytes. */
const MAX_SEARCH_WORD_LENGTH = 1_000;

function updateUserText(
  database: Database,
  reportId: string,
  column: 'title' | 'note',
  text: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.run(`UPDATE reports SET ${column} = ? WHERE id = ?`, [text, reportId]);
    const report = await findReport(transaction, reportId);
    if (!report) return;
    await transaction.run('UPDATE report_search_texts SET user_text = ? WHERE report_id = ?', [
      createSearchText([report.title ?? '', report.note]),
      reportId,
    ]);
  });
}

export function renameReport(database: Database, reportId: string, title: string): Promise<void> {
  return updateUserText(database, reportId, 'title', title);
}

export function saveNote(database: Database, reportId: string, note: string): Promise<void> {
  return updateUserText(database, reportId, 'note', note);
}

/** A `folderId` of `null` is Unsorted. */
export async function moveReportToFolder(
  executor: SqlExecutor,
  reportId: string,
  folderId: string | null,
): Promise<void> {
  await executor.run('UPDATE reports SET folder_id = ? WHERE id = ?', [folderId, reportId]);
}

/** The report leaves its folder. Triggers move its lab values and questions. */
export async function moveReportToProfile(
  executor: SqlExecutor,
  reportId: string,
  profileId: string,
): Promise<void> {
  await executor.run(
    'UPDATE reports SET profile_id = ?1, folder_id = NULL WHERE id = ?2 AND profile_id <> ?1',
    [profileId, reportId],
  );
}

/** Returns the finished reports that contain every word of `query`, also as part of a word. */
export async function searchReportIds(
  executor: SqlExecutor,
  profileId: string,
  query: string,
): Promise<string[]> {
  // GLOB scans faster than instr(). A word holds none of its wildcards.
  const patterns = splitSearchWords(query)
    .slice(0, MAX_SEARCH_WORD_COUNT)
    .map((word) => `*${word.slice(0, MAX_SEARCH_WORD_LENGTH)}*`);
  const conditions = patterns.map(() => 'AND (user_text GLOB ? OR result_text GLOB ?)');
  const rows = await executor.getAll<{ id: string }>(
    `SELECT id FROM reports JOIN report_search_texts ON report_id = id
     WHERE profile_id = ? ${conditions.join(' ')}`,
    [profileId, ...patterns.flatMap((pattern) => [pattern, pattern])],
  );
  return rows.map(({ id }) => id);
}
