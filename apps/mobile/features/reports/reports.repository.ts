import type { SqlExecutor } from '@/lib/database';
import type { BinaryFile } from '@/lib/device';

import type { Report, TranslationResult } from './report.types';
import { createResultSearchText } from './search-words';

export const SELECT_REPORTS = `
  SELECT id, profile_id AS profileId, folder_id AS folderId, translation_id AS translationId,
         source_lang AS sourceLang, target_lang AS targetLang, status,
         (SELECT count(*) FROM report_files WHERE report_id = reports.id) AS fileCount,
         uploaded_file_count AS uploadedFileCount, progress_percent AS progressPercent,
         error_code AS errorCode, error_page AS errorPage, title, document_kind AS documentKind,
         document_date AS documentDate, note, created_at AS createdAt
  FROM reports`;

export type NewReport = Pick<Report, 'id' | 'profileId' | 'sourceLang' | 'targetLang'> &
  Partial<Pick<Report, 'createdAt'>>;

export function listReports(executor: SqlExecutor, profileId: string): Promise<Report[]> {
  return executor.getAll(`${SELECT_REPORTS} WHERE profile_id = ? ORDER BY created_at DESC`, [
    profileId,
  ]);
}

export async function findReport(executor: SqlExecutor, reportId: string): Promise<Report | null> {
  const [report] = await executor.getAll<Report>(`${SELECT_REPORTS} WHERE id = ?`, [reportId]);
  return report ?? null;
}

export async function insertReport(
  executor: SqlExecutor,
  report: NewReport,
  files: BinaryFile[],
): Promise<void> {
  await executor.run(
    `INSERT INTO reports (id, profile_id, source_lang, target_lang, status, created_at)
     VALUES (?, ?, ?, ?, 'uploading', ?)`,
    [
      report.id,
      report.profileId,
      report.sourceLang,
      report.targetLang,
      report.createdAt ?? new Date().toISOString(),
    ],
  );
  await insertReportFiles(executor, report.id, files);
}

/** Replaces the files and languages of a report that has no result. */
export async function replaceReportInput(
  executor: SqlExecutor,
  report: Pick<Report, 'id' | 'sourceLang' | 'targetLang'>,
  files: BinaryFile[],
): Promise<void> {
  await executor.run('UPDATE reports SET source_lang = ?, target_lang = ? WHERE id = ?', [
    report.sourceLang,
    report.targetLang,
    report.id,
  ]);
  await executor.run('DELETE FROM report_files WHERE report_id = ?', [report.id]);
  await insertReportFiles(executor, report.id, files);
}

async function insertReportFiles(
  executor: SqlExecutor,
  reportId: string,
  files: BinaryFile[],
): Promise<void> {
  for (const [fileIndex, { mediaType, bytes }] of files.entries()) {
    await executor.run(
      'INSERT INTO report_files (report_id, file_index, media_type, bytes) VALUES (?, ?, ?, ?)',
      [reportId, fileIndex, mediaType, bytes],
    );
  }
}

/** A trigger queues the deletion of the server's copy. */
export async function deleteReport(executor: SqlExecutor, reportId: string): Promise<void> {
  await executor.run('DELETE FROM reports WHERE id = ?', [reportId]);
}

export async function getReportFile(
  executor: SqlExecutor,
  reportId: string,
  fileIndex: number,
): Promise<BinaryFile> {
  const [file] = await executor.getAll<BinaryFile>(
    'SELECT media_type AS mediaType, bytes FROM report_files WHERE report_id = ? AND file_index = ?',
    [reportId, fileIndex],
  );
  if (!file) throw new Error(`Report ${reportId} has no file with index ${fileIndex}`);
  return file;
}

export async function findResult(
  executor: SqlExecutor,
  reportId: string,
): Promise<TranslationResult | null> {
  const [row] = await executor.getAll<{ json: string }>(
    'SELECT json FROM report_results WHERE report_id = ?',
    [reportId],
  );
  return row ? (JSON.parse(row.json) as TranslationResult) : null;
}

/** Stores `result` and marks the report as done. Does nothing for a report that was deleted. */
export async function saveResult(
  executor: SqlExecutor,
  reportId: string,
  result: TranslationResult,
): Promise<void> {
  await executor.run(
    `UPDATE reports
     SET status = 'done', error_code = NULL, title = coalesce(title, ?), source_lang = ?,
         document_kind = ?, document_date = ?
     WHERE id = ?`,
    [result.title, result.sourceLang, result.documentKind, result.documentDate, reportId],
  );
  await executor.run(
    'INSERT OR REPLACE INTO report_results (report_id, json) SELECT id, ? FROM reports WHERE id = ?',
    [JSON.stringify(result), reportId],
  );
  await executor.run(
    `INSERT INTO report_search_texts (report_id, result_text) SELECT id, ? FROM reports WHERE id = ?
     ON CONFLICT (report_id) DO UPDATE SET result_text = excluded.result_text`,
    [createResultSearchText(result), reportId],
  );
}
