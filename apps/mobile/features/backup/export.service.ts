import { AppError } from '@/lib/app-error';
import { defineStoredValue } from '@/lib/database';
import { toLocalDate } from '@/lib/dates';
import type { Dependencies } from '@/lib/dependencies';

import { ArchiveError } from './archive/archive-error';
import { encryptArchive } from './archive/encryption';
import { encodeJson } from './archive/json';
import { encodeTables, getFileExtension } from './archive/table-entries';
import { MAX_ARCHIVE_BYTES, writeArchive, type ArchiveEntries } from './archive/zip-archive';
import { listStoredTranslationIds } from './merge.repository';
import { listExportedTables, readTable, type TableData } from './tables.repository';

export const storedLastExportDate = defineStoredValue<string>('last-export-date');

export interface ExportedArchive {
  bytes: Uint8Array;
  hasServerData: boolean;
}

/** Includes the pages that only the server has. Resolves with `null` when a request fails. */
async function fetchServerEntries({ api, database }: Dependencies): Promise<ArchiveEntries | null> {
  try {
    const accountExport = await api.request('get', '/account/export', {});
    const entries: ArchiveEntries = new Map([['server/account.json', encodeJson(accountExport)]]);
    const storedIds = await listStoredTranslationIds(database);
    for (const { id, fileCount, status } of accountExport.translations) {
      if (status !== 'done' || storedIds.has(id)) continue;
      for (let fileIndex = 0; fileIndex < fileCount; fileIndex += 1) {
        const { mediaType, bytes } = await api.downloadFile(id, fileIndex);
        entries.set(`server/${id}_${fileIndex}.${getFileExtension(mediaType)}`, bytes);
      }
    }
    return entries;
  } catch (error) {
    if (error instanceof AppError) return null;
    throw error;
  }
}

export async function createArchive(
  dependencies: Dependencies,
  now: Date,
): Promise<ExportedArchive> {
  const serverEntries = await fetchServerEntries(dependencies);
  const tables = await dependencies.database.runTransaction(async (transaction) => {
    const snapshot: TableData[] = [];
    for (const table of await listExportedTables(transaction)) {
      snapshot.push(await readTable(transaction, table));
    }
    return snapshot;
  });
  const bytes = await writeArchive(
    new Map([...encodeTables(tables), ...(serverEntries ?? [])]),
    now,
  );
  return { bytes, hasServerData: serverEntries !== null };
}

/** Opens the share sheet with the archive, which is encrypted unless `password` is `null`. */
export async function exportAllData(
  dependencies: Dependencies,
  password: string | null,
  now: Date,
): Promise<Pick<ExportedArchive, 'hasServerData'>> {
  const archive = await createArchive(dependencies, now);
  const bytes = password === null ? archive.bytes : await encryptArchive(archive.bytes, password);
  if (bytes.length > MAX_ARCHIVE_BYTES) {
    throw new ArchiveError('too_large', `${bytes.length} bytes exceed ${MAX_ARCHIVE_BYTES}`);
  }
  await dependencies.device.files.shareFile(
    { bytes, mediaType: password === null ? 'application/zip' : 'application/octet-stream' },
    `klarblatt-${toLocalDate(now)}.${password === null ? 'zip' : 'klarblatt'}`,
  );
  await storedLastExportDate.set(dependencies.database, toLocalDate(now));
  return { hasServerData: archive.hasServerData };
}
