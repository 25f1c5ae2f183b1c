import type { Database } from '@/lib/database';
import type { RandomAccessFile } from '@/lib/device';

import { ArchiveError } from './archive/archive-error';
import { isEncrypted, openEncrypted } from './archive/encryption';
import { decodeTables } from './archive/table-entries';
import { openArchive } from './archive/zip-archive';
import {
  enqueueUnsentRecords,
  mergePlaceholderProfiles,
  mergeRestoredReports,
} from './merge.repository';
import {
  insertMissingRows,
  listExportedTables,
  runWithoutTriggers,
  toRecords,
  type TableData,
  type TableRecord,
} from './tables.repository';

function getRecords(tables: TableData[], tableName: string): TableRecord[] {
  return tables.filter(({ table }) => table.name === tableName).flatMap(toRecords);
}

async function decryptIfNeeded(
  file: RandomAccessFile,
  password: string | null,
): Promise<RandomAccessFile> {
  if (!(await isEncrypted(file))) return file;
  if (password === null) throw new ArchiveError('password_required', 'The archive is encrypted');
  return openEncrypted(file, password);
}

/**
 * Adds the archive's records in one transaction, and returns how many were new. A record that the
 * phone already has keeps the phone's values.
 */
export async function importArchive(
  database: Database,
  file: RandomAccessFile,
  password: string | null,
): Promise<number> {
  const archive = await openArchive(await decryptIfNeeded(file, password));
  const tables = await decodeTables(archive, await listExportedTables(database));

  return database.runTransaction(async (transaction) => {
    await transaction.run('PRAGMA defer_foreign_keys = ON');
    await mergeRestoredReports(
      transaction,
      getRecords(tables, 'reports'),
      getRecords(tables, 'report_search_texts'),
    );
    // The archive already holds the triggers' effects, such as the stock after each dose.
    const insertedRowCount = await runWithoutTriggers(transaction, async () => {
      let rowCount = 0;
      for (const tableData of tables) {
        rowCount += await insertMissingRows(transaction, tableData, archive.readEntry);
      }
      return rowCount;
    });
    await mergePlaceholderProfiles(transaction, getRecords(tables, 'profiles'));
    await enqueueUnsentRecords(transaction);
    return insertedRowCount;
  });
}
