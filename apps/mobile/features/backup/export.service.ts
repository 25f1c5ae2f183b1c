import { AppError } from '@/lib/app-error';
import { defineStoredValue } from '@/lib/database';
import { toLocalDate } from '@/lib/dates';
import type { Dependencies } from '@/lib/dependencies';
import type { AppendBytes } from '@/lib/device';

import { writeEncrypted } from './archive/encryption';
import { encodeJson } from './archive/json';
import { getFileExtension, writeTables } from './archive/table-entries';
import { assertArchiveSize, writeArchive, type AddEntry } from './archive/zip-archive';
import { listStoredTranslationIds } from './merge.repository';

export const storedLastExportDate = defineStoredValue<string>('last-export-date');

export interface ExportResult {
  hasServerData: boolean;
}

/** Includes the pages that only the server has. Resolves with `false` when a request fails. */
async function writeServerEntries(
  { api, database }: Dependencies,
  addEntry: AddEntry,
): Promise<boolean> {
  try {
    const accountExport = await api.request('get', '/account/export', {});
    await addEntry('server/account.json', encodeJson(accountExport));
    const storedIds = await listStoredTranslationIds(database);
    for (const { id, fileCount, status } of accountExport.translations) {
      if (status !== 'done' || storedIds.has(id)) continue;
      for (let fileIndex = 0; fileIndex < fileCount; fileIndex += 1) {
        const { mediaType, bytes } = await api.downloadFile(id, fileIndex);
        await addEntry(`server/${id}_${fileIndex}.${getFileExtension(mediaType)}`, bytes);
      }
    }
    return true;
  } catch (error) {
    if (error instanceof AppError) return false;
    throw error;
  }
}

export function createArchive(
  dependencies: Dependencies,
  appendBytes: AppendBytes,
  now: Date,
): Promise<ExportResult> {
  return writeArchive(appendBytes, now, async (addEntry) => {
    const hasServerData = await writeServerEntries(dependencies, addEntry);
    await dependencies.database.runTransaction((transaction) => writeTables(transaction, addEntry));
    return { hasServerData };
  });
}

function limitArchiveSize(appendBytes: AppendBytes): AppendBytes {
  let byteCount = 0;
  return async (bytes) => {
    byteCount += bytes.length;
    assertArchiveSize(byteCount);
    await appendBytes(bytes);
  };
}

/** Opens the share sheet with the archive, which is encrypted unless `password` is `null`. */
export async function exportAllData(
  dependencies: Dependencies,
  password: string | null,
  now: Date,
): Promise<ExportResult> {
  const file = {
    fileName: `klarblatt-${toLocalDate(now)}.${password === null ? 'zip' : 'klarblatt'}`,
    mediaType: password === null ? 'application/zip' : 'application/octet-stream',
  };
  const result = await dependencies.device.files.writeAndShareFile(file, (appendToFile) => {
    const appendBytes = limitArchiveSize(appendToFile);
    if (password === null) return createArchive(dependencies, appendBytes, now);
    return writeEncrypted(appendBytes, password, (appendPlaintext) =>
      createArchive(dependencies, appendPlaintext, now),
    );
  });
  await storedLastExportDate.set(dependencies.database, toLocalDate(now));
  return result;
}
