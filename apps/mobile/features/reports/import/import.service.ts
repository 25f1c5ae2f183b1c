import type { Schemas } from '@/lib/api';
import { AppError } from '@/lib/app-error';
import type { Database, SqlExecutor } from '@/lib/database';
import type { Dependencies } from '@/lib/dependencies';
import type { BinaryFile } from '@/lib/device';
import { normalizeDigits } from '@/lib/text-normalization';

import { findJob, saveTranslationId } from '../jobs/jobs.repository';
import { findReport, insertReport, saveResult } from '../reports.repository';

type Translation = Schemas['Translation'];

export const IMPORT_CODE_LENGTH = 8;

/** Removes separators. The server resolves look-alike characters. */
export function normalizeImportCode(typedCode: string): string {
  return normalizeDigits(typedCode)
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

async function findStoredReportId(
  executor: SqlExecutor,
  translationId: string,
): Promise<string | undefined> {
  return ((await findJob(executor, translationId)) ?? (await findReport(executor, translationId)))
    ?.id;
}

/** The report takes the translation's id, so that a repeated call stores nothing twice. */
async function storeTranslation(
  database: Database,
  { id, result, createdAt }: Translation,
  { profileId, files, isOwned }: { profileId: string; files: BinaryFile[]; isOwned: boolean },
): Promise<string> {
  if (!result) throw new AppError('translation_not_done', `Translation ${id} has no result`);
  const { sourceLang, targetLang } = result;
  return database.runTransaction(async (transaction) => {
    const storedReportId = await findStoredReportId(transaction, id);
    if (storedReportId) return storedReportId;
    await insertReport(transaction, { id, profileId, sourceLang, targetLang, createdAt }, files);
    await saveResult(transaction, id, result);
    if (isOwned) await saveTranslationId(transaction, id, id);
    return id;
  });
}

/** Stores the result that `code` was issued for, and returns the report's id. */
export async function importTranslation(
  { api, database }: Dependencies,
  profileId: string,
  code: string,
): Promise<string> {
  const translation = await api.request('get', '/import/{code}', { path: { code } });
  return storeTranslation(database, translation, { profileId, files: [], isOwned: false });
}

/**
 * Stores a finished translation of this account with its files, unless the phone has it already,
 * and returns the report's id. Deleting that report deletes the translation on the server.
 */
export async function downloadTranslation(
  { api, database }: Dependencies,
  profileId: string,
  translation: Translation,
): Promise<string> {
  const storedReportId = await findStoredReportId(database, translation.id);
  if (storedReportId) return storedReportId;
  const files: BinaryFile[] = [];
  for (let fileIndex = 0; fileIndex < translation.fileCount; fileIndex += 1) {
    files.push(await api.downloadFile(translation.id, fileIndex));
  }
  return storeTranslation(database, translation, { profileId, files, isOwned: true });
}
